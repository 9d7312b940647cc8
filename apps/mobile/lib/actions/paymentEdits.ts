import { reduceScheduledPayments } from '@lintel/budget';

import type { Payment } from '../api/generated/client';
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdit, type EditDraft } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';

/** The fields of a payment that the user enters. */
export type PaymentInput = Omit<FieldsOf<'payment'>, 'itemId' | 'createdAt'>;

export function buildPaymentCreateEdit(
  { services, getTimestamp }: ActionContext,
  itemId: string,
  input: PaymentInput,
): EditDraft {
  return buildCreateEdit('payment', services.createId(), { ...input, itemId, createdAt: getTimestamp() });
}

/** Returns the edits that take `reductionMinor` off the scheduled ones among an item's `payments`. */
export function buildScheduleReductionEdits(
  { getTimestamp }: ActionContext,
  payments: readonly Payment[],
  reductionMinor: number,
): EditDraft[] {
  return reduceScheduledPayments(payments, reductionMinor).map(({ payment, remainingMinor }) =>
    remainingMinor > 0
      ? buildUpdateEdit('payment', payment.id, { amountMinor: remainingMinor })
      : buildDeleteEdit('payment', payment.id, getTimestamp()),
  );
}

/**
 * Returns the edits for a paid payment of which `overlapMinor` was scheduled. It takes over the record of a
 * scheduled payment that it covers, so another device marking that one paid cannot add a second payment.
 */
export function buildOverlappingPaymentEdits(
  context: ActionContext,
  itemId: string,
  input: PaymentInput,
  overlapMinor: number,
): EditDraft[] {
  const payments = context.store.getState().tables.payment.listChildren(itemId);
  const covered = reduceScheduledPayments(payments, overlapMinor).find(
    ({ remainingMinor }) => remainingMinor === 0,
  )?.payment;
  const otherPayments = payments.filter((payment) => payment !== covered);
  return [
    covered
      ? buildUpdateEdit('payment', covered.id, { ...input, note: input.note || covered.note })
      : buildPaymentCreateEdit(context, itemId, input),
    ...buildScheduleReductionEdits(context, otherPayments, overlapMinor - (covered?.amountMinor ?? 0)),
  ];
}
