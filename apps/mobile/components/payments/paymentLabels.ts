import { hasItemActual } from '@lintel/budget';

import type { Item, Payment } from '../../lib/api/generated/client';
import type { FormatDate } from '../common/useFormatDate';

export const PAYMENT_KIND_LABELS: Record<Payment['kind'], string> = { payment: 'Payment', refund: 'Refund' };

export const PAYMENT_STATUS_LABELS: Record<Payment['kind'], Record<Payment['status'], string>> = {
  payment: { paid: 'Paid', scheduled: 'Scheduled' },
  refund: { paid: 'Received', scheduled: 'Expected' },
};

export const EXCESS_REFUND_MESSAGE = 'Refunds would be more than you paid. Change or delete a refund first.';

export function getOutstandingLabel(item: Item, outstandingMinor: number): string {
  if (outstandingMinor < 0) return 'Refund due';
  return hasItemActual(item) ? 'Owed' : 'Still estimated';
}

/** Returns "Paid Jan 4", "Due Jan 22", "Overdue since Jan 6" or "Refund expected Feb 1". */
export function describePaymentDate(
  { kind, status, date }: Payment,
  today: string,
  formatDate: FormatDate,
): { text: string; tone?: 'warning' } {
  const dateText = date === today ? 'today' : formatDate(date, 'date');
  if (status === 'paid') return { text: `${kind === 'refund' ? 'Refunded' : 'Paid'} ${dateText}` };
  const tone = date < today ? 'warning' : undefined;
  if (kind === 'refund') return { text: `Refund expected ${dateText}`, tone };
  return { text: `${tone ? 'Overdue since' : 'Due'} ${dateText}`, tone };
}
