import { calculateRefundableAmount, causesExcessRefund } from '@lintel/budget';
import * as z from 'zod';

import type { PaymentInput } from '../../lib/actions/paymentEdits';
import { MAX_PAYMENT_NOTE_LENGTH } from '../../lib/api/fieldLimits';
import type { Item, Payment } from '../../lib/api/generated/client';
import type { Money } from '../common/useMoney';
import {
  createRequiredAmountSchema,
  createTextSchema,
  type FieldSchema,
  type FormSchema,
} from '../forms/fieldSchemas';
import { EXCESS_REFUND_MESSAGE } from './paymentLabels';

export interface PaymentFormValues extends Pick<PaymentInput, 'kind' | 'date' | 'note'> {
  amountMinor: string;
  /** Null while the status follows the date. */
  status: PaymentInput['status'] | null;
}

interface PaymentFormContext {
  item: Item;
  payments: readonly Payment[];
  /** Undefined for a new payment. */
  paymentId: string | undefined;
  today: string;
  money: Money;
}

export function resolvePaymentStatus(
  { status, date }: Pick<PaymentFormValues, 'status' | 'date'>,
  today: string,
): PaymentInput['status'] {
  return status ?? (date > today ? 'scheduled' : 'paid');
}

export function createPositiveAmountSchema(money: Money): FieldSchema<number> {
  return createRequiredAmountSchema(money).pipe(z.number().positive('Enter an amount above zero.'));
}

function findRefundError(
  input: PaymentInput,
  { item, payments, paymentId, money }: PaymentFormContext,
): string | null {
  if (paymentId !== undefined) {
    const nextPayments = payments.map((payment) => (payment.id === paymentId ? input : payment));
    return causesExcessRefund(payments, nextPayments) ? EXCESS_REFUND_MESSAGE : null;
  }
  const refundableMinor = calculateRefundableAmount(item, payments);
  if (input.kind === 'payment' || input.amountMinor <= refundableMinor) return null;
  return `A refund can’t be more than the ${money.formatAmount(refundableMinor)} you’ve paid.`;
}

export function createPaymentFormSchema(
  formContext: PaymentFormContext,
): FormSchema<PaymentInput, PaymentFormValues> {
  return z
    .object({
      kind: z.enum(['payment', 'refund']),
      amountMinor: createPositiveAmountSchema(formContext.money),
      date: z.string(),
      status: z.enum(['paid', 'scheduled']).nullable(),
      note: createTextSchema(MAX_PAYMENT_NOTE_LENGTH),
    })
    .transform((values, context) => {
      const input = { ...values, status: resolvePaymentStatus(values, formContext.today) };
      const message = findRefundError(input, formContext);
      if (message) context.addIssue({ code: 'custom', path: ['amountMinor'], message });
      return input;
    });
}
