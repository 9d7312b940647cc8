import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateItemForecast,
  calculateOfferedAmount,
  calculateRefundableAmount,
  calculateScheduledOverlap,
  isImplicitlyPaid,
  listScheduledPayments,
  parseAmount,
  sumPayments,
} from '@lintel/budget';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { PaymentInput } from '../../lib/actions/paymentEdits';
import type { Item, Payment } from '../../lib/api/generated/client';
import { toIsoDate } from '../../lib/format/dates';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useMoney, type Money } from '../common/useMoney';
import { useNow } from '../common/useNow';
import { FormAmountField } from '../forms/FormAmountField';
import { FormDateField } from '../forms/FormDateField';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';
import { Checkbox, FieldRow, SegmentedControl, TextButton } from '../ui';
import { createPaymentFormSchema, resolvePaymentStatus, type PaymentFormValues } from './paymentFormSchema';
import { getOutstandingLabel, PAYMENT_KIND_LABELS, PAYMENT_STATUS_LABELS } from './paymentLabels';

const KINDS = ['payment', 'refund'] as const;
const STATUSES = ['paid', 'scheduled'] as const;
const REFUND_HINT = 'Lowers what you’ve paid. If the price went down too, change it, or this shows as owed.';

function describeBalance(item: Item, payments: readonly Payment[], money: Money): string | undefined {
  if (isImplicitlyPaid(item, payments)) return 'Once you add a payment, only payments count as paid.';
  const { outstandingMinor } = calculateItemForecast(item, payments);
  if (outstandingMinor <= 0) return undefined;
  const scheduledMinor = sumPayments(listScheduledPayments(payments));
  const balanceText = `${getOutstandingLabel(item, outstandingMinor)}: ${money.formatAmount(outstandingMinor)}`;
  return scheduledMinor > 0
    ? `${balanceText} · ${money.formatAmount(scheduledMinor)} scheduled`
    : balanceText;
}

function buildFormValues(input: PaymentInput, today: string, money: Money): PaymentFormValues {
  const { kind, amountMinor, date, status, note } = input;
  return {
    kind,
    amountMinor: amountMinor > 0 ? money.formatAmount(amountMinor) : '',
    date,
    // Moving a scheduled payment to an earlier date must not mark it paid.
    status: status === 'paid' && date <= today ? null : status,
    note,
  };
}

interface PaymentFormProps {
  item: Item;
  /** Omitted for a new payment. */
  payment?: Payment;
  onSubmit(input: PaymentInput, options: { keepsSchedule: boolean }): Promise<unknown>;
  /** Deletes `payment`. */
  onDelete?(): void;
  onDone(): void;
}

export function PaymentForm({ item, payment, onSubmit, onDelete, onDone }: PaymentFormProps): ReactElement {
  const payments = useAppStore((state) => selectItemPayments(state, item.id));
  const money = useMoney();
  const today = toIsoDate(useNow());
  const [keepsSchedule, setKeepsSchedule] = useState(false);

  const amountMinor = calculateOfferedAmount(item, payments);
  const newInput: PaymentInput = { kind: 'payment', amountMinor, date: today, status: 'paid', note: '' };
  const defaultValues = buildFormValues(payment ?? newInput, today, money);
  const form = useForm({
    resolver: zodResolver(createPaymentFormSchema({ item, payments, paymentId: payment?.id, today, money })),
    defaultValues,
  });
  const { control } = form;
  const [kind, amountText, date, selectedStatus] = useWatch({
    control,
    name: ['kind', 'amountMinor', 'date', 'status'],
  });

  const status = resolvePaymentStatus({ status: selectedStatus, date }, today);
  const parsedAmount = parseAmount(amountText, money);
  const overlapMinor =
    !payment && kind === 'payment' && status === 'paid' && parsedAmount.ok
      ? calculateScheduledOverlap(item, payments, parsedAmount.amountMinor)
      : 0;
  const canBeRefund = payment ? payments.length > 1 : calculateRefundableAmount(item, payments) > 0;

  function selectKind(newKind: Payment['kind']): void {
    form.setValue('kind', newKind, { shouldDirty: true });
    const isOfferedAmount = !payment && amountText === defaultValues.amountMinor;
    if (newKind === 'refund' && isOfferedAmount) form.setValue('amountMinor', '');
  }

  return (
    <SheetForm
      form={form}
      submitLabel="Save"
      hasPinnedButton
      onSubmit={(input) => onSubmit(input, { keepsSchedule })}
      onDone={onDone}
    >
      {(submit) => (
        <>
          {canBeRefund && (
            <SegmentedControl
              label="Kind"
              options={KINDS.map((value) => ({ value, label: PAYMENT_KIND_LABELS[value] }))}
              value={kind}
              onChange={selectKind}
            />
          )}
          <FormAmountField
            control={control}
            name="amountMinor"
            label="Amount"
            hint={kind === 'refund' ? REFUND_HINT : describeBalance(item, payments, money)}
            autoFocus={!payment}
          />
          {overlapMinor > 0 && (
            <Checkbox
              isLabelVisible
              label={`Take ${money.formatAmount(overlapMinor)} off what’s scheduled`}
              isChecked={!keepsSchedule}
              onChange={(isChecked) => setKeepsSchedule(!isChecked)}
            />
          )}
          <FieldRow>
            <FormDateField control={control} name="date" label="Date" mode="date" isRequired />
            <SegmentedControl
              isLabelVisible
              label="Status"
              options={STATUSES.map((value) => ({ value, label: PAYMENT_STATUS_LABELS[kind][value] }))}
              value={status}
              onChange={(newStatus) => form.setValue('status', newStatus, { shouldDirty: true })}
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="note"
            label="Note"
            placeholder={kind === 'refund' ? 'Overcharge, deposit back…' : 'Deposit, balance…'}
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          {payment && <TextButton label={`Delete ${payment.kind}`} color="danger" onPress={onDelete} />}
        </>
      )}
    </SheetForm>
  );
}
