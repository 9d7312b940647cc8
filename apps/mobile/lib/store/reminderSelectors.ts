import { weakMapMemoize } from 'reselect';

import type { Item } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectScheduledPayments } from './paymentSelectors';
import { selectChildren, selectVisibleProjects } from './recordSelectors';

const isOpenWithDueDate = (item: Item): boolean => item.status !== 'done' && item.dueAt !== null;

const hasOpenDueDate = weakMapMemoize((items: readonly Item[]) => items.some(isOpenWithDueDate));

const hasOpenReminder = weakMapMemoize((items: readonly Item[]) =>
  items.some((item) => isOpenWithDueDate(item) && item.reminderOffsetMin !== null),
);

export function selectHasOpenDueDate(state: AppState): boolean {
  if (selectScheduledPayments(state).length > 0) return true;
  return selectVisibleProjects(state).some(({ id }) => hasOpenDueDate(selectChildren(state, 'item', id)));
}

export function selectHasOpenReminder(state: AppState): boolean {
  if (selectScheduledPayments(state).length > 0) return true;
  return selectVisibleProjects(state).some(({ id }) => hasOpenReminder(selectChildren(state, 'item', id)));
}
