import { reduceScheduledPayments, type ScheduleReduction } from '@lintel/budget';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Payment } from '../api/generated/client';
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdit, type EditDraft } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';

/** The fields of a payment that the user enters. */
export type PaymentInput = Omit<FieldsOf<'payment'>, 'itemId' | 'createdAt'>;

/**
 * Returns an id that every device derives alike for the item's next record with `idempotencyKey`. The
 * server merges two creates of one id, so an action that two offline devices both take counts once.
 */
export function derivePaymentId({ store }: ActionContext, itemId: string, idempotencyKey: string): string {
  for (let index = 0; ; index += 1) {
    const paymentId = createNameBasedUuid(`payment/${idempotencyKey}/${index}`, itemId);
    if (!store.getState().tables.payment.getRecord(paymentId)) return paymentId;
  }
}

export function buildPaymentCreateEdit(
  { services, getTimestamp }: ActionContext,
  itemId: string,
  input: PaymentInput,
  paymentId = services.createId(),
): EditDraft {
  return buildCreateEdit('payment', paymentId, { ...input, itemId, createdAt: getTimestamp() });
}

export function buildScheduleReductionEdit(
  { getTimestamp }: ActionContext,
  { payment, remainingMinor }: ScheduleReduction<Payment>,
): EditDraft {
  return remainingMinor > 0
    ? buildUpdateEdit('payment', payment.id, { amountMinor: remainingMinor })
    : buildDeleteEdit('payment', payment.id, getTimestamp());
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
  const reductions = reduceScheduledPayments(payments, overlapMinor);
  const coveredPayment = reductions.find(({ remainingMinor }) => remainingMinor === 0)?.payment;
  return [
    coveredPayment
      ? buildUpdateEdit('payment', coveredPayment.id, { ...input, note: input.note || coveredPayment.note })
      : buildPaymentCreateEdit(context, itemId, input),
    ...reductions
      .filter(({ payment }) => payment !== coveredPayment)
      .map((reduction) => buildScheduleReductionEdit(context, reduction)),
  ];
}
