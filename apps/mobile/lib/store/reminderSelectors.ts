import { weakMapMemoize } from 'reselect';

import type { Item } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectVisibleBatches } from './batchSelectors';
import type { ItemBatch } from './itemBatches';
import { selectScheduledPayments } from './paymentSelectors';

const isOpenWithDueDate = (item: Item): boolean => item.status !== 'done' && item.dueAt !== null;

const hasOpenDueDate = weakMapMemoize(({ items }: ItemBatch) => items.some(isOpenWithDueDate));

const hasOpenReminder = weakMapMemoize(({ items }: ItemBatch) =>
  items.some((item) => isOpenWithDueDate(item) && item.reminderOffsetMin !== null),
);

export function selectHasOpenDueDate(state: AppState): boolean {
  if (selectScheduledPayments(state).length > 0) return true;
  return selectVisibleBatches(state).some((batch) => hasOpenDueDate(batch));
}

export function selectHasOpenReminder(state: AppState): boolean {
  if (selectScheduledPayments(state).length > 0) return true;
  return selectVisibleBatches(state).some((batch) => hasOpenReminder(batch));
}
