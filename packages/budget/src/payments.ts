import { MAX_AMOUNT_MINOR } from './amount';
import {
  calculateItemForecast,
  calculateUnscheduledBalance,
  isImplicitlyPaid,
  sumPayments,
  type PaymentFields,
} from './forecast';
import { calculateExpectedCost, hasItemActual } from './itemCost';
import type { BudgetItem } from './totals';

export interface DatedPayment extends PaymentFields {
  /** An ISO date. */
  date: string;
}

export interface ReturnAmounts {
  actualMinor: number;
  /** What had been paid beyond the new actual, and therefore comes back. */
  refundMinor: number;
  /** What no longer has to be paid out of the scheduled payments. */
  scheduleReductionMinor: number;
}

export interface ScheduleReduction<Payment> {
  payment: Payment;
  /** 0 when the scheduled payment is covered in full. */
  remainingMinor: number;
}

function clampAmount(amountMinor: number, maximumMinor: number): number {
  return Math.max(0, Math.min(amountMinor, maximumMinor));
}

/** Returns the payments that are still to be made. Expected refunds are not among them. */
export function listScheduledPayments<Payment extends PaymentFields>(
  payments: readonly Payment[],
): Payment[] {
  return payments.filter(({ kind, status }) => kind === 'payment' && status === 'scheduled');
}

/** Returns paid payments − refunds, expected ones included, since each of those is one tap from received. */
export function calculateRetainedAmount(payments: readonly PaymentFields[]): number {
  return sumPayments(payments) - sumPayments(listScheduledPayments(payments));
}

/** Returns the largest new refund that cannot make paid negative. */
export function calculateRefundableAmount(item: BudgetItem, payments: readonly PaymentFields[]): number {
  if (isImplicitlyPaid(item, payments)) return calculateExpectedCost(item);
  return Math.max(0, calculateRetainedAmount(payments));
}

/** Returns how far the refunds, expected ones included, exceed the paid payments. */
export function calculateExcessRefund(payments: readonly PaymentFields[]): number {
  return Math.max(0, -calculateRetainedAmount(payments));
}

/** Returns whether a change from `payments` to `nextPayments` takes refunds (further) past what was paid. */
export function causesExcessRefund(
  payments: readonly PaymentFields[],
  nextPayments: readonly PaymentFields[],
): boolean {
  return calculateExcessRefund(nextPayments) > calculateExcessRefund(payments);
}

/** Returns the amount to offer for a new payment: the unscheduled balance, or else the scheduled one. */
export function calculateOfferedAmount(item: BudgetItem, payments: readonly PaymentFields[]): number {
  // The first record of a bought material replaces the assumption that it was paid in full.
  if (isImplicitlyPaid(item, payments)) return calculateExpectedCost(item);
  const balanceMinor =
    calculateUnscheduledBalance(item, payments) || calculateItemForecast(item, payments).outstandingMinor;
  return clampAmount(balanceMinor, MAX_AMOUNT_MINOR);
}

/**
 * Returns the amount that "Paid in full" records on a done item, or 0 where it is not offered. While a
 * refund is expected, only the user knows whether it was set off against the balance.
 */
export function calculateFinalBalance(item: BudgetItem, payments: readonly PaymentFields[]): number {
  const expectsRefund = payments.some(({ kind, status }) => kind === 'refund' && status === 'scheduled');
  if (item.status !== 'done' || expectsRefund) return 0;
  return calculateItemForecast(item, payments).outstandingMinor;
}

/**
 * Returns the part of a new paid payment that is already scheduled and would otherwise count twice. A
 * payment that fits in the unscheduled balance, such as a deposit, has no such part.
 */
export function calculateScheduledOverlap(
  item: BudgetItem,
  payments: readonly PaymentFields[],
  amountMinor: number,
): number {
  const excessMinor = amountMinor - calculateUnscheduledBalance(item, payments);
  const scheduled = listScheduledPayments(payments);
  if (excessMinor > 0 && scheduled.some((payment) => payment.amountMinor === amountMinor)) return amountMinor;
  return clampAmount(excessMinor, sumPayments(scheduled));
}

/**
 * Takes `reductionMinor` off the scheduled payment of exactly that amount, or else off the earliest ones.
 * Returns only the payments that change.
 */
export function reduceScheduledPayments<Payment extends DatedPayment>(
  payments: readonly Payment[],
  reductionMinor: number,
): ScheduleReduction<Payment>[] {
  const scheduled = listScheduledPayments(payments).sort((first, second) =>
    first.date.localeCompare(second.date),
  );
  const exactMatch = scheduled.find(({ amountMinor }) => amountMinor === reductionMinor);
  const changes = [];
  let unappliedMinor = reductionMinor;
  for (const payment of exactMatch ? [exactMatch] : scheduled) {
    if (unappliedMinor === 0) break;
    const appliedMinor = Math.min(unappliedMinor, payment.amountMinor);
    changes.push({ payment, remainingMinor: payment.amountMinor - appliedMinor });
    unappliedMinor -= appliedMinor;
  }
  return changes;
}

/** Returns the effect of sending back goods worth `valueMinor`, which is capped at the expected cost. */
export function calculateReturn(
  item: BudgetItem,
  payments: readonly PaymentFields[],
  valueMinor: number,
): ReturnAmounts {
  const returnedMinor = Math.min(valueMinor, calculateExpectedCost(item));
  const actualMinor = calculateExpectedCost(item) - returnedMinor;
  const excessMinor = clampAmount(sumPayments(payments) - actualMinor, returnedMinor);
  const scheduleReductionMinor = Math.min(excessMinor, sumPayments(listScheduledPayments(payments)));
  return { actualMinor, refundMinor: excessMinor - scheduleReductionMinor, scheduleReductionMinor };
}

/** Returns what a cancelled job has cost: what was paid, less any refund that is still expected. */
export function calculateCancelledActual(item: BudgetItem, payments: readonly PaymentFields[]): number {
  return Math.min(calculateRefundableAmount(item, payments), MAX_AMOUNT_MINOR);
}

/** Returns the payments' total once it passes the item's actual, or reaches the budget of an item without one. */
export function findRaisedActual(item: BudgetItem, payments: readonly PaymentFields[]): number | null {
  const totalMinor = Math.min(sumPayments(payments), MAX_AMOUNT_MINOR);
  if (totalMinor > calculateExpectedCost(item)) return totalMinor;
  return !hasItemActual(item) && totalMinor > 0 && totalMinor === item.budgetMinor ? totalMinor : null;
}
