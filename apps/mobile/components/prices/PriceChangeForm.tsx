import { zodResolver } from '@hookform/resolvers/zod';
import { calculateItemActual, type PriceOperation } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Item } from '../../lib/api/generated/client';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useUndoToast } from '../common/useUndoToast';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { SheetForm } from '../forms/SheetForm';
import { SegmentedControl, type SegmentOption } from '../ui';
import { createPriceChangeSchema, type PriceChangeInput, type PriceChangeValues } from './priceChangeSchema';

const OPERATION_OPTIONS: SegmentOption<PriceOperation>[] = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Take off' },
  { value: 'replace', label: 'New price' },
];

const AMOUNT_LABELS: Record<PriceOperation, string> = {
  add: 'Amount to add',
  subtract: 'Amount to take off',
  replace: 'Full price',
};

export function PriceChangeForm({ item, onDone }: { item: Item; onDone(): void }): ReactElement {
  // A pull can change the price while the sheet is open, and an extra belongs on top of that price.
  const currentMinor = useAppStore((state) =>
    calculateItemActual(state.tables.item.getRecord(item.id) ?? item),
  );
  const { setItemPrices } = useActions();
  const money = useMoney();
  const showUndoToast = useUndoToast();
  const schema = createPriceChangeSchema(currentMinor, money);
  const form = useForm<PriceChangeValues, unknown, PriceChangeInput>({
    resolver: zodResolver(schema),
    defaultValues: { operation: 'add', amountMinor: '', reason: '' },
  });
  const [operation, amountMinor] = useWatch({ control: form.control, name: ['operation', 'amountMinor'] });
  const preview = schema.safeParse({ operation, amountMinor, reason: '' }).data;
  const hint = preview
    ? `The price goes from ${money.formatAmount(currentMinor)} to ${money.formatAmount(preview.actualMinor)}.`
    : `The price is now ${money.formatAmount(currentMinor)}.`;

  function changeOperation(newOperation: PriceOperation): void {
    form.setValue('operation', newOperation);
    form.clearErrors('amountMinor');
  }

  async function savePrice({ actualMinor, reason }: PriceChangeInput): Promise<void> {
    const undo = await setItemPrices([{ itemId: item.id, actualMinor }], reason);
    showUndoToast(`Price changed to ${money.formatAmount(actualMinor)}`, undo);
  }

  return (
    <SheetForm form={form} submitLabel="Save" hasPinnedButton onSubmit={savePrice} onDone={onDone}>
      {(submit) => (
        <>
          <SegmentedControl
            label="Kind of change"
            options={OPERATION_OPTIONS}
            value={operation}
            onChange={changeOperation}
          />
          <FormAmountField
            control={form.control}
            name="amountMinor"
            label={AMOUNT_LABELS[operation]}
            hint={hint}
            autoFocus
            {...getNextKeyProps(form, 'reason')}
          />
          <FormTextField
            control={form.control}
            name="reason"
            label="Reason"
            placeholder="Optional"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </>
      )}
    </SheetForm>
  );
}
