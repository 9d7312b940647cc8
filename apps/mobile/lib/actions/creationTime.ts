import { selectChildren } from '../store/recordSelectors';
import type { ActionContext } from './actionContext';

/** Returns a `createdAt` that sorts a new record after the item's others, whatever the clock says. */
export function getNextCreatedAt(
  { store, getTimestamp }: ActionContext,
  entity: 'priceChange' | 'quote',
  itemId: string,
): string {
  const lastSibling = selectChildren(store.getState(), entity, itemId).at(-1);
  const earliestTime = lastSibling ? Date.parse(lastSibling.createdAt) + 1 : 0;
  return new Date(Math.max(Date.parse(getTimestamp()), earliestTime)).toISOString();
}
