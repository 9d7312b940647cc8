import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { weakMapMemoize } from 'reselect';

import type { Item } from '../api/generated/client';
import type { Reminder } from '../services/notifier';
import type { AppState } from '../store/appStore';
import { selectChildren, selectVisibleProjects } from '../store/recordSelectors';

const DUE_TEXT_BY_OFFSET: Record<NonNullable<Item['reminderOffsetMin']>, string> = {
  0: 'Due now',
  60: 'Due in 1 hour',
  1440: 'Due in 1 day',
  10080: 'Due in 1 week',
};

/** The offset is elapsed time: 1,440 minutes is 24 hours, also across a daylight saving change. */
export function calculateReminderTime(dueAt: string, offsetMin: number): number {
  return Date.parse(dueAt) - minutesToMilliseconds(offsetMin);
}

const listItemReminders = weakMapMemoize((items: readonly Item[], projectName: string): Reminder[] =>
  items.flatMap(({ id, title, status, dueAt, reminderOffsetMin }) => {
    if (status === 'done' || dueAt === null || reminderOffsetMin === null) return [];
    return {
      id,
      itemId: id,
      title,
      body: `${DUE_TEXT_BY_OFFSET[reminderOffsetMin]} · ${projectName}`,
      fireAt: calculateReminderTime(dueAt, reminderOffsetMin),
    };
  }),
);

/** Returns every reminder that the visible records define, past ones too, in no order. */
export function listExpectedReminders(state: AppState): Reminder[] {
  return selectVisibleProjects(state).flatMap((project) =>
    listItemReminders(selectChildren(state, 'item', project.id), project.name),
  );
}
