import type { ChecklistEntry, Item } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import type { FormatDate } from '../common/useFormatDate';
import type { IconName } from '../ui';

export const KIND_LABELS: Record<Item['kind'], string> = { task: 'Task', material: 'Material' };

export const KIND_ICONS: Record<Item['kind'], IconName> = {
  task: 'hammer-outline',
  material: 'cube-outline',
};

export const STATUS_LABELS: Record<Item['status'], string> = {
  todo: 'To do',
  in_progress: 'In progress',
  done: 'Done',
};

export const REMINDER_LABELS: Record<NonNullable<Item['reminderOffsetMin']>, string> = {
  0: 'At due time',
  60: '1 hour before',
  1440: '1 day before',
  10080: '1 week before',
};

export function isItemOverdue({ dueAt, status }: Item, now: number): boolean {
  return dueAt !== null && status !== 'done' && Date.parse(dueAt) < now;
}

/** Returns "Due Jan 15" or "Overdue since Jan 6", or null for an item that is done or has no due date. */
export function describeDueDate(
  item: Item,
  now: number,
  formatDate: FormatDate,
): { text: string; tone?: 'warning' } | null {
  if (item.dueAt === null || item.status === 'done') return null;
  const date = formatDate(item.dueAt, 'date');
  return isItemOverdue(item, now)
    ? { text: `Overdue since ${date}`, tone: 'warning' }
    : { text: `Due ${date}` };
}

/** Returns "2 of 4 steps", or null for an empty checklist. */
export function describeChecklist(entries: readonly ChecklistEntry[]): string | null {
  if (entries.length === 0) return null;
  return `${entries.filter((entry) => entry.done).length} of ${formatCount(entries.length, 'step')}`;
}
