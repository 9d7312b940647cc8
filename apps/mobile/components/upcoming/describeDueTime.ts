import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { FormatDate } from '../common/useFormatDate';

/** Returns "Due today, 9:00 AM", "Due Fri, Jan 15" or "Overdue since Jan 6". */
export function describeDueTime(
  dueAt: string,
  now: number,
  formatDate: FormatDate,
): { text: string; tone?: 'warning' } {
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (Date.parse(dueAt) < now) {
    return { text: `Overdue since ${formatDate(dueAt, dayCount === 0 ? 'time' : 'date')}`, tone: 'warning' };
  }
  if (dayCount === 0) return { text: `Due today, ${formatDate(dueAt, 'time')}` };
  if (dayCount === 1) return { text: `Due tomorrow, ${formatDate(dueAt, 'time')}` };
  return { text: `Due ${formatDate(dueAt, 'weekdayDate')}` };
}
