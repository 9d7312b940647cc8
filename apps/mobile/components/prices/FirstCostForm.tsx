import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useActions } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useUndoToast } from '../common/useUndoToast';
import { createRequiredAmountSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { SheetForm } from '../forms/SheetForm';
import { FULL_PRICE_HINT } from './priceLabels';

export function FirstCostForm({ itemId, onDone }: { itemId: string; onDone(): void }): ReactElement {
  const { setItemPrices } = useActions();
  const money = useMoney();
  const showUndoToast = useUndoToast();
  const form = useForm({
    resolver: zodResolver(z.object({ actualMinor: createRequiredAmountSchema(money) })),
    defaultValues: { actualMinor: '' },
  });

  async function saveCost({ actualMinor }: { actualMinor: number }): Promise<void> {
    showUndoToast('Cost recorded', await setItemPrices([{ itemId, actualMinor }], ''));
  }

  return (
    <SheetForm form={form} submitLabel="Save" onSubmit={saveCost} onDone={onDone}>
      {(submit) => (
        <FormAmountField
          control={form.control}
          name="actualMinor"
          label="Actual cost"
          hint={FULL_PRICE_HINT}
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </SheetForm>
  );
}
