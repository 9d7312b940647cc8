import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_AMOUNT_MINOR, type SupplierBalance } from '@lintel/budget';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import type { SupplierPaymentInput } from '../../lib/actions/supplierPaymentActions';
import type { Home, Item } from '../../lib/api/generated/client';
import { toIsoDate } from '../../lib/format/dates';
import { selectSupplierBalance } from '../../lib/store/forecastSelectors';
import { useActions, useAppStore, useServices } from '../app/runtimeContext';
import { useMoney, type Money } from '../common/useMoney';
import { useUndoToast } from '../common/useUndoToast';
import type { FieldSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormDateField } from '../forms/FormDateField';
import { SheetForm } from '../forms/SheetForm';
import { createPositiveAmountSchema } from '../payments/paymentFormSchema';
import { FieldRow } from '../ui';
import { SplitPreview } from './SplitPreview';

/** Refuses an overpayment, because only the user knows which item's price went up. */
function createSupplierAmountSchema(payableMinor: number, money: Money): FieldSchema<number> {
  const overpaymentMessage = `You only owe ${money.formatAmount(payableMinor)}. If a price went up, change it on that item first.`;
  return createPositiveAmountSchema(money).pipe(z.number().max(payableMinor, overpaymentMessage));
}

interface SupplierPaymentFormProps {
  home: Home;
  initialSupplier: SupplierBalance<Item>;
  onDone(): void;
}

export function SupplierPaymentForm({
  home,
  initialSupplier,
  onDone,
}: SupplierPaymentFormProps): ReactElement {
  const { paySupplier } = useActions();
  const { getTime } = useServices();
  const money = useMoney();
  const showUndoToast = useUndoToast();

  // A sync can bring another device's payment while the sheet is open.
  const currentSupplier = useAppStore((state) => selectSupplierBalance(state, home, initialSupplier.key));
  // Keeps the balances from before the payment on screen while the sheet closes.
  const [submittedSupplier, setSubmittedSupplier] = useState<SupplierBalance<Item>>();
  const settledSupplier = { ...initialSupplier, owedMinor: 0, payableMinor: 0, balances: [] };
  const supplier = submittedSupplier ?? currentSupplier ?? settledSupplier;

  const amountSchema = createSupplierAmountSchema(supplier.payableMinor, money);
  const form = useForm({
    resolver: zodResolver(z.object({ amountMinor: amountSchema, date: z.string() })),
    defaultValues: {
      amountMinor: money.formatAmount(Math.min(initialSupplier.payableMinor, MAX_AMOUNT_MINOR)),
      date: toIsoDate(getTime()),
    },
  });
  const amountText = useWatch({ control: form.control, name: 'amountMinor' });
  const amountMinor = amountSchema.safeParse(amountText).data;

  async function savePayment(input: SupplierPaymentInput): Promise<void> {
    const undoEdits = await paySupplier(supplier, input);
    setSubmittedSupplier(supplier);
    showUndoToast(`${money.formatAmount(input.amountMinor)} paid to ${supplier.name}`, undoEdits);
  }

  return (
    <SheetForm form={form} submitLabel="Save" hasPinnedButton onSubmit={savePayment} onDone={onDone}>
      {() => (
        <>
          <FieldRow>
            {/* No autofocus: the amount is prefilled, and the keyboard would cover the preview. */}
            <FormAmountField
              control={form.control}
              name="amountMinor"
              label="Amount"
              hint={`You owe ${money.formatAmount(supplier.payableMinor)}.`}
            />
            <FormDateField control={form.control} name="date" label="Paid on" mode="date" isRequired />
          </FieldRow>
          {amountMinor !== undefined && <SplitPreview supplier={supplier} amountMinor={amountMinor} />}
        </>
      )}
    </SheetForm>
  );
}
