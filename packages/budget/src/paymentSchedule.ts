import { getSignedAmount } from './forecast';
import type { DatedPayment } from './payments';

export interface RecordedPayment extends DatedPayment {
  /** ISO timestamp. */
  createdAt: string;
}

export interface DueMonth<Payment> {
  /** YYYY-MM. */
  month: string;
  /** Payments − refunds. */
  totalMinor: number;
  payments: Payment[];
}

/** Orders payments from the earliest to the latest. */
function comparePaymentDates(first: RecordedPayment, second: RecordedPayment): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return 0;
}

/** Groups the scheduled ones of `payments` by calendar month, earliest first. */
export function groupDuePayments<Payment extends RecordedPayment>(
  payments: readonly Payment[],
): DueMonth<Payment>[] {
  const dueMonths: DueMonth<Payment>[] = [];
  for (const payment of payments.filter(({ status }) => status === 'scheduled').sort(comparePaymentDates)) {
    const month = payment.date.slice(0, 'YYYY-MM'.length);
    let dueMonth = dueMonths.at(-1);
    if (dueMonth?.month !== month) {
      dueMonth = { month, totalMinor: 0, payments: [] };
      dueMonths.push(dueMonth);
    }
    dueMonth.totalMinor += getSignedAmount(payment);
    dueMonth.payments.push(payment);
  }
  return dueMonths;
}

/** Returns the latest `maxCount` paid ones of `payments`, latest first, without sorting them all. */
export function listRecentPayments<Payment extends RecordedPayment>(
  payments: readonly Payment[],
  maxCount: number,
): Payment[] {
  let recentPayments: Payment[] = [];
  for (const payment of payments) {
    if (payment.status !== 'paid') continue;
    const cutoffPayment = recentPayments[maxCount - 1];
    if (cutoffPayment && comparePaymentDates(payment, cutoffPayment) <= 0) continue;
    recentPayments = [...recentPayments, payment]
      .sort((first, second) => comparePaymentDates(second, first))
      .slice(0, maxCount);
  }
  return recentPayments;
}
