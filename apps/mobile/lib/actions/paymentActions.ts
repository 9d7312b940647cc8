import {
  buildReturnReason,
  calculateCancelledActual,
  calculateExpectedCost,
  calculateItemForecast,
  calculateReturn,
  calculateScheduledOverlap,
  calculateUnscheduledBalance,
  hasItemActual,
  isImplicitlyPaid,
  listScheduledPayments,
  MAX_AMOUNT_MINOR,
  reduceScheduledPayments,
} from '@lintel/budget';

import type { Item, Payment } from '../api/generated/client';
import { toIsoDate } from '../format/dates';
import { buildDeleteEdit, buildUpdateEdit, type EditDraft } from '../store/edits';
import type { ActionContext } from './actionContext';
import {
  buildOverlappingPaymentEdits,
  buildPaymentCreateEdit,
  buildScheduleReductionEdit,
  derivePaymentId,
  type PaymentInput,
} from './paymentEdits';
import { buildPriceEdits } from './priceEdits';
import { saveReversibleEdits, type Undo } from './reversibleEdits';

export interface PaymentActions {
  /** Unless `keepsSchedule` is set, a paid payment replaces the scheduled amounts that it covers. */
  createPayment(itemId: string, input: PaymentInput, options?: { keepsSchedule: boolean }): Promise<Undo>;
  /** Also moves the payment's date to today. */
  markPaymentPaid(paymentId: string): Promise<Undo>;
  /** Pays what is scheduled and what is not. An item without an actual gets the total as its actual. */
  payItemInFull(itemId: string): Promise<Undo>;
  recordReturn(itemId: string, valueMinor: number, reason: string): Promise<Undo>;
  cancelJob(itemId: string): Promise<Undo>;
  raiseActual(itemId: string, actualMinor: number): Promise<Undo>;
}

export function createPaymentActions(context: ActionContext): PaymentActions {
  const getToday = (): string => toIsoDate(context.services.getTime());

  function getItemWithPayments(itemId: string): { item: Item; payments: readonly Payment[] } {
    const { tables } = context.store.getState();
    const item = tables.item.getRecord(itemId);
    if (!item) throw new Error(`No item has itemId ${itemId}`);
    return { item, payments: tables.payment.listChildren(itemId) };
  }

  /** Returns no edit when `amountMinor` is 0. */
  function buildPaidTodayEdits(
    itemId: string,
    idempotencyKey: string,
    input: Omit<PaymentInput, 'date' | 'status'>,
  ): EditDraft[] {
    if (input.amountMinor === 0) return [];
    const paymentId = derivePaymentId(context, itemId, idempotencyKey);
    return [
      buildPaymentCreateEdit(context, itemId, { ...input, date: getToday(), status: 'paid' }, paymentId),
    ];
  }

  function buildRefundEdits(item: Item, payments: readonly Payment[], input: PaymentInput): EditDraft[] {
    // A first record ends the assumption that the material was paid for, so the purchase is recorded too.
    const amountMinor = isImplicitlyPaid(item, payments) ? calculateExpectedCost(item) : 0;
    // The key has every entered field, so that a merge cannot overwrite another device's values.
    const idempotencyKey = `refund/${input.amountMinor}/${input.date}/${input.status}/${input.note}`;
    const refundId = derivePaymentId(context, item.id, idempotencyKey);
    return [
      ...buildPaidTodayEdits(item.id, 'purchase', { kind: 'payment', amountMinor, note: 'Purchase' }),
      buildPaymentCreateEdit(context, item.id, input, refundId),
    ];
  }

  function buildMarkPaidEdit(paymentId: string): EditDraft {
    return buildUpdateEdit('payment', paymentId, { status: 'paid', date: getToday() });
  }

  return {
    async createPayment(itemId, input, options) {
      const { item, payments } = getItemWithPayments(itemId);
      if (input.kind === 'refund')
        return saveReversibleEdits(context, buildRefundEdits(item, payments, input));
      const reducesSchedule = input.status === 'paid' && !options?.keepsSchedule;
      const overlapMinor = reducesSchedule ? calculateScheduledOverlap(item, payments, input.amountMinor) : 0;
      return saveReversibleEdits(context, buildOverlappingPaymentEdits(context, itemId, input, overlapMinor));
    },

    markPaymentPaid: (paymentId) => saveReversibleEdits(context, [buildMarkPaidEdit(paymentId)]),

    async payItemInFull(itemId) {
      const { item, payments } = getItemWithPayments(itemId);
      const amountMinor = Math.min(calculateUnscheduledBalance(item, payments), MAX_AMOUNT_MINOR);
      const actualMinor = Math.min(calculateItemForecast(item, payments).forecastMinor, MAX_AMOUNT_MINOR);
      return saveReversibleEdits(context, [
        ...listScheduledPayments(payments).map(({ id }) => buildMarkPaidEdit(id)),
        ...buildPaidTodayEdits(itemId, 'balance', { kind: 'payment', amountMinor, note: 'Balance' }),
        ...(hasItemActual(item) ? [] : buildPriceEdits(context, item, actualMinor, '')),
      ]);
    },

    async recordReturn(itemId, valueMinor, reason) {
      const { item, payments } = getItemWithPayments(itemId);
      const { actualMinor, refundMinor, scheduleReductionMinor } = calculateReturn(
        item,
        payments,
        valueMinor,
      );
      const note = buildReturnReason(reason);
      return saveReversibleEdits(context, [
        ...buildPriceEdits(context, item, actualMinor, note, 'return'),
        // Of two concurrent returns the later one sets the actual, so it must also set the refund.
        ...buildPaidTodayEdits(itemId, 'return', { kind: 'refund', amountMinor: refundMinor, note }),
        ...reduceScheduledPayments(payments, scheduleReductionMinor).map((reduction) =>
          buildScheduleReductionEdit(context, reduction),
        ),
      ]);
    },

    async cancelJob(itemId) {
      const { item, payments } = getItemWithPayments(itemId);
      const deletedAt = context.getTimestamp();
      return saveReversibleEdits(context, [
        ...buildPriceEdits(context, item, calculateCancelledActual(item, payments), 'Cancelled'),
        ...listScheduledPayments(payments).map(({ id }) => buildDeleteEdit('payment', id, deletedAt)),
        buildUpdateEdit('item', itemId, { status: 'done' }),
      ]);
    },

    async raiseActual(itemId, actualMinor) {
      const { item } = getItemWithPayments(itemId);
      return saveReversibleEdits(
        context,
        buildPriceEdits(context, item, actualMinor, 'Raised to match payments'),
      );
    },
  };
}
