import { getStatusAfterTick } from '@lintel/budget';
import { Mutex } from 'async-mutex';

import type { ChecklistEntry } from '../api/generated/client';
import { buildCreateEdit, buildUpdateEdit } from '../store/edits';
import type { ActionContext } from './actionContext';
import { getNextSortIndex } from './sortIndexes';

export interface ChecklistActions {
  createChecklistEntry(itemId: string, text: string): Promise<void>;
  /** Ticking an entry also starts an item that is still to do. */
  setChecklistEntryDone(entry: ChecklistEntry, done: boolean): Promise<void>;
}

export function createChecklistActions({ services, store, saveEdits }: ActionContext): ChecklistActions {
  const creationMutex = new Mutex();

  return {
    createChecklistEntry(itemId, text) {
      // `sortIndex` follows the previous entry, which is in the store only once its write has finished.
      return creationMutex.runExclusive(() => {
        const sortIndex = getNextSortIndex(store.getState(), 'checklistEntry', itemId);
        return saveEdits([
          buildCreateEdit('checklistEntry', services.createId(), { itemId, text, done: false, sortIndex }),
        ]);
      });
    },
    setChecklistEntryDone(entry, done) {
      const edits = [buildUpdateEdit('checklistEntry', entry.id, { done })];
      const item = store.getState().tables.item.getRecord(entry.itemId);
      if (item && done) {
        const status = getStatusAfterTick(item.status);
        if (status !== item.status) edits.push(buildUpdateEdit('item', item.id, { status }));
      }
      return saveEdits(edits);
    },
  };
}
