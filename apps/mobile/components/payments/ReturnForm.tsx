import { zodResolver } from '@hookform/resolvers/zod';
import { calculateExpectedCost, RETURN_REASON_PREFIX } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { MAX_PAYMENT_NOTE_LENGTH, MAX_PRICE_REASON_LENGTH } from '../../lib/api/fieldLimits';
import type { Item } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useUndoToast } from '../common/useUndoToast';
import { createTextSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';
import { createPositiveAmountSchema } from './paymentFormSchema';

/** The note is saved on both the price change and the refund. */
const MAX_NOTE_LENGTH =
  Math.min(MAX_PAYMENT_NOTE_LENGTH, MAX_PRICE_REASON_LENGTH) - RETURN_REASON_PREFIX.length;

export function ReturnForm({ item, onDone }: { item: Item; onDone(): void }): ReactElement {
  const { recordReturn } = useActions();
  const money = useMoney();
  const showUndoToast = useUndoToast();
  const costMinor = calculateExpectedCost(item);
  const costText = money.formatAmount(costMinor);
  const schema = z.object({
    valueMinor: createPositiveAmountSchema(money).pipe(
      z.number().max(costMinor, `This can’t be more than the ${costText} it cost.`),
    ),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { valueMinor: '', note: '' } });

  async function saveReturn({ valueMinor, note }: z.output<typeof schema>): Promise<void> {
    const undoEdits = await recordReturn(item.id, valueMinor, note);
    showUndoToast(`Return of ${money.formatAmount(valueMinor)} recorded`, undoEdits);
  }

  return (
    <SheetForm form={form} submitLabel="Save" hasPinnedButton onSubmit={saveReturn} onDone={onDone}>
      {(submit) => (
        <>
          <FormAmountField
            control={form.control}
            name="valueMinor"
            label="Value returned"
            hint={`Comes off the cost of ${costText}. Anything you’ve overpaid counts as refunded.`}
            autoFocus
          />
          <FormTextField
            control={form.control}
            name="note"
            label="Note"
            placeholder="Two spare boxes…"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </>
      )}
    </SheetForm>
  );
}
