import clamp from 'lodash/clamp';

import { MAX_AMOUNT_MINOR } from './amount';
import { isImplicitlyPaid, sumPayments, type PaymentFields } from './forecast';
import { calculateExpectedCost } from './itemCost';
import { listScheduledPayments } from './payments';
import type { BudgetItem } from './totals';

interface ReturnAmounts {
  actualMinor: number;
  /** What had been paid beyond the new actual. */
  refundMinor: number;
  /** What no longer has to be paid out of the scheduled payments. */
  scheduleReductionMinor: number;
}

/** Returns paid payments − refunds, scheduled refunds included, since those can be marked received at any time. */
function calculateRetainedAmount(payments: readonly PaymentFields[]): number {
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

/** Returns the effect of a return of goods worth `valueMinor`, which is capped at the expected cost. */
export function calculateReturn(
  item: BudgetItem,
  payments: readonly PaymentFields[],
  valueMinor: number,
): ReturnAmounts {
  const returnedMinor = Math.min(valueMinor, calculateExpectedCost(item));
  const actualMinor = calculateExpectedCost(item) - returnedMinor;
  const excessMinor = clamp(sumPayments(payments) - actualMinor, 0, returnedMinor);
  const scheduleReductionMinor = Math.min(excessMinor, sumPayments(listScheduledPayments(payments)));
  return { actualMinor, refundMinor: excessMinor - scheduleReductionMinor, scheduleReductionMinor };
}

/** Returns what a cancelled job has cost: what was paid, less any refund that is still expected. */
export function calculateCancelledActual(item: BudgetItem, payments: readonly PaymentFields[]): number {
  return Math.min(calculateRefundableAmount(item, payments), MAX_AMOUNT_MINOR);
}
