import type { AppState } from '../store/appStore';
import { buildReorderEdit, type EditDraft } from '../store/edits';
import type { OrderedEntity } from '../store/entities';
import { selectChildren } from '../store/recordSelectors';

interface OrderedRecord {
  id: string;
  sortIndex: number;
}

/** Returns the sort index that puts a new record after the children of `parentId`. */
export function getNextSortIndex(state: AppState, entity: OrderedEntity, parentId: string | null): number {
  const lastChild = selectChildren(state, entity, parentId).at(-1);
  return lastChild ? Math.floor(lastChild.sortIndex) + 1 : 0;
}

/**
 * Returns the edits that move `recordId` to the position of `targetId`. That is one edit, halfway
 * between the new neighbours, unless no number lies between them and the siblings are renumbered.
 */
export function buildMoveEdits(
  entity: OrderedEntity,
  siblings: readonly OrderedRecord[],
  recordId: string,
  targetId: string,
): EditDraft[] {
  const targetIndex = siblings.findIndex((sibling) => sibling.id === targetId);
  const otherSiblings = siblings.filter((sibling) => sibling.id !== recordId);
  if (targetIndex === -1 || otherSiblings.length === siblings.length || recordId === targetId) return [];

  const previousSortIndex = otherSiblings[targetIndex - 1]?.sortIndex;
  const nextSortIndex = otherSiblings[targetIndex]?.sortIndex;
  const lowerBound = previousSortIndex ?? (nextSortIndex ?? 0) - 2;
  const upperBound = nextSortIndex ?? lowerBound + 2;
  const sortIndex = (lowerBound + upperBound) / 2;
  if (lowerBound < sortIndex && sortIndex < upperBound)
    return [buildReorderEdit(entity, recordId, sortIndex)];

  const orderedIds = otherSiblings.map((sibling) => sibling.id);
  orderedIds.splice(targetIndex, 0, recordId);
  return orderedIds.map((id, index) => buildReorderEdit(entity, id, index));
}
