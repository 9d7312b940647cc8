import type { AppState } from '../store/appStore';
import { buildDeleteEdit, type EditDraft } from '../store/edits';
import type { Entity } from '../store/entities';
import { selectChildren, selectVisibleRecord } from '../store/recordSelectors';

/** What an import created. The device keeps the latest one, so that it can be undone. */
export interface SavedImport {
  homeId: string;
  isHomeCreated: boolean;
  createdProjectIds: string[];
  itemIds: string[];
  /** By the device clock, in milliseconds since the epoch. */
  importTime: number;
}

export function selectRemainingItemCount(state: AppState, { itemIds }: SavedImport): number {
  return itemIds.filter((id) => selectVisibleRecord(state, 'item', id)).length;
}

/**
 * Returns the fewest deletes that hide the imported records. A created home or project stays if it now
 * holds anything that the import did not create.
 */
export function buildUndoEdits(state: AppState, savedImport: SavedImport, deletedAt: string): EditDraft[] {
  const { homeId, isHomeCreated, createdProjectIds, itemIds } = savedImport;
  const hasOnlyChildren = (entity: Entity, parentId: string, ids: ReadonlySet<string>): boolean =>
    selectChildren(state, entity, parentId).every((child) => ids.has(child.id));

  const importedItemIds = new Set(itemIds);
  const removedProjectIds = new Set(
    createdProjectIds.filter(
      (id) => selectVisibleRecord(state, 'project', id) && hasOnlyChildren('item', id, importedItemIds),
    ),
  );
  const itemEdits = itemIds.flatMap((id) => {
    const item = selectVisibleRecord(state, 'item', id);
    return item && !removedProjectIds.has(item.projectId) ? [buildDeleteEdit('item', id, deletedAt)] : [];
  });
  const parentEdits =
    isHomeCreated && hasOnlyChildren('project', homeId, removedProjectIds)
      ? [buildDeleteEdit('home', homeId, deletedAt)]
      : [...removedProjectIds].map((id) => buildDeleteEdit('project', id, deletedAt));
  return [...parentEdits, ...itemEdits];
}
