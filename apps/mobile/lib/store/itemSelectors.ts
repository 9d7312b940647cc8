import { weakMapMemoize } from 'reselect';

import type { Item } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectChildren, selectVisibleRecord } from './recordSelectors';

export const ITEM_FILTERS = ['all', 'task', 'material', 'done'] as const;

export type ItemFilter = (typeof ITEM_FILTERS)[number];
export type ItemsByFilter = Record<ItemFilter, readonly Item[]>;

const groupItemsByFilter = weakMapMemoize((items: readonly Item[]): ItemsByFilter => ({
  all: items,
  task: items.filter((item) => item.kind === 'task'),
  material: items.filter((item) => item.kind === 'material'),
  done: items.filter((item) => item.status === 'done'),
}));

export function selectItemsByFilter(state: AppState, projectId: string): ItemsByFilter {
  return groupItemsByFilter(selectChildren(state, 'item', projectId));
}

/** Returns the item if it is still open although every entry of its checklist is ticked. */
export function selectCompletableItem(state: AppState, itemId: string): Item | undefined {
  const item = selectVisibleRecord(state, 'item', itemId);
  const entries = selectChildren(state, 'checklistEntry', itemId);
  const isChecklistComplete = entries.length > 0 && entries.every((entry) => entry.done);
  return isChecklistComplete && item?.status !== 'done' ? item : undefined;
}
