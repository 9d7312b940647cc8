import chunk from 'lodash/chunk';

import type { ChecklistEntry, Item, Payment } from '../api/generated/client';

export const MAX_BATCH_SIZE = 100;

/**
 * Consecutive items of one project. A batch keeps its identity until one of its items, their checklist
 * entries or their payments changes. A selector that is memoized by batch therefore recalculates one
 * batch after an edit, whatever the size of the project or the account.
 */
export interface ItemBatch {
  items: readonly Item[];
  getEntries(item: Item): readonly ChecklistEntry[];
  getPayments(item: Item): readonly Payment[];
}

/** Splits `content.items` into batches, and reuses each of `previousBatches` that is still current. */
export function splitIntoBatches(
  content: ItemBatch,
  previousBatches: readonly ItemBatch[],
  itemsWithChangedChildren: ReadonlySet<Item>,
): ItemBatch[] {
  return chunk(content.items, MAX_BATCH_SIZE).map((items, batchIndex) => {
    const batch = previousBatches[batchIndex];
    const isCurrent =
      batch?.items.length === items.length &&
      items.every((item, index) => item === batch.items[index] && !itemsWithChangedChildren.has(item));
    return isCurrent ? batch : { ...content, items };
  });
}
