import { createCheckpoint, type SliceOptions } from '@lintel/slices';

import type { ImportPlan } from '../import/importPlan';
import { buildUndoEdits, type SavedImport } from '../import/savedImport';
import { readJson } from '../storage/keyValueStorage';
import { getUserKeys } from '../storage/storageKeys';
import type { EditDraft } from '../store/edits';
import type { Entity } from '../store/entities';
import type { ActionContext } from './actionContext';
import { buildImportEdits } from './importEdits';

export interface ImportActions {
  /** Saves all of `plan` or none of it. Once `options.signal` aborts, a write that has not begun never does. */
  saveImport(plan: ImportPlan, options?: SliceOptions): Promise<SavedImport>;
  /** Resolves to the latest import on this device, or null. */
  readLastImport(): Promise<SavedImport | null>;
  undoImport(savedImport: SavedImport): Promise<void>;
}

function listRecordIds(edits: readonly EditDraft[], entity: Entity): string[] {
  return edits.filter((edit) => edit.entity === entity).map((edit) => edit.recordId);
}

export function createImportActions(context: ActionContext): ImportActions {
  const { services, store, saveEdits, getTimestamp, getUser } = context;
  const getLastImportKey = (): string => getUserKeys(getUser().id).lastImportKey;

  return {
    async saveImport(plan, options = {}) {
      const key = getLastImportKey();
      const { homeId, edits } = await buildImportEdits(context, plan, options);
      const checkpoint = createCheckpoint({});
      await saveEdits(edits);
      // Indexing the records and rendering the next screen must not add up to one long task.
      await checkpoint(1);
      const savedImport = {
        homeId,
        isHomeCreated: plan.home.id === null,
        createdProjectIds: listRecordIds(edits, 'project'),
        itemIds: listRecordIds(edits, 'item'),
        importTime: services.getTime(),
      };
      // The records are saved by now. A rejection would make the user import them a second time.
      await services.storage.setItem(key, JSON.stringify(savedImport)).catch(() => undefined);
      return savedImport;
    },
    readLastImport: async () => readJson<SavedImport>(services.storage, getLastImportKey()),
    undoImport: (savedImport) => saveEdits(buildUndoEdits(store.getState(), savedImport, getTimestamp())),
  };
}
