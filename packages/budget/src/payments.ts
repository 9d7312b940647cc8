import clamp from 'lodash/clamp';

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

export interface ScheduleReduction<Payment> {
  payment: Payment;
  /** 0 when the scheduled payment is covered in full. */
  remainingMinor: number;
}

/** Returns the payments that are still to be made. Expected refunds are not among them. */
export function listScheduledPayments<Payment extends PaymentFields>(
  payments: readonly Payment[],
): Payment[] {
  return payments.filter(({ kind, status }) => kind === 'payment' && status === 'scheduled');
}

/** Returns the amount to offer for a new payment: the unscheduled balance, or else the scheduled one. */
export function calculateOfferedAmount(item: BudgetItem, payments: readonly PaymentFields[]): number {
  // The first record of a bought material replaces the assumption that it was paid in full.
  if (isImplicitlyPaid(item, payments)) return calculateExpectedCost(item);
  const balanceMinor =
    calculateUnscheduledBalance(item, payments) || calculateItemForecast(item, payments).outstandingMinor;
  return clamp(balanceMinor, 0, MAX_AMOUNT_MINOR);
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
  return clamp(excessMinor, 0, sumPayments(scheduled));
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
  const reductions: ScheduleReduction<Payment>[] = [];
  let unappliedMinor = reductionMinor;
  for (const payment of exactMatch ? [exactMatch] : scheduled) {
    if (unappliedMinor === 0) break;
    const appliedMinor = Math.min(unappliedMinor, payment.amountMinor);
    reductions.push({ payment, remainingMinor: payment.amountMinor - appliedMinor });
    unappliedMinor -= appliedMinor;
  }
  return reductions;
}

/** Returns the payments' total once it passes the item's actual, or reaches the budget of an item without one. */
export function findRaisedActual(item: BudgetItem, payments: readonly PaymentFields[]): number | null {
  const totalMinor = Math.min(sumPayments(payments), MAX_AMOUNT_MINOR);
  if (totalMinor > calculateExpectedCost(item)) return totalMinor;
  return !hasItemActual(item) && totalMinor > 0 && totalMinor === item.budgetMinor ? totalMinor : null;
}
