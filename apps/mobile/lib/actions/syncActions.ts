import { findAncestors } from '../store/deletedSelectors';
import type { EditDraft } from '../store/edits';
import { selectRejectedChanges, type RejectedChange } from '../store/queueSelectors';
import type { Tables } from '../store/tables';
import type { ActionContext } from './actionContext';

export interface SyncActions {
  /** Resolves to whether the sync succeeded; a failure is in the store's `syncFailure`. */
  requestSync(): Promise<boolean>;
  /** Removes a rejected edit from the queue, with the edits that depend on it. */
  discardEdit(editId: string): Promise<void>;
  dismissStorageFailure(): Promise<void>;
}

/**
 * A record that was created under the rejected one and then moved elsewhere must outlive the discard.
 * Its original `create` names the discarded parent, so it gets a new one with the fields as shown.
 */
function buildReplacementEdits(tables: Tables, { edit, dependentEdits }: RejectedChange): EditDraft[] {
  return dependentEdits.flatMap(({ entity, operation, recordId }) => {
    const record = tables[entity].getRecord(recordId);
    if (operation !== 'create' || !record) return [];
    const ancestors = findAncestors(tables, entity, record);
    if (!ancestors || ancestors.some((ancestor) => ancestor.record.id === edit.recordId)) return [];
    const { id: _id, updatedAt: _updatedAt, ...fields } = record;
    return [{ entity, operation, recordId, fields }];
  });
}

export function createSyncActions({ store, sessions }: ActionContext): SyncActions {
  return {
    requestSync: async () => sessions.findSession()?.scheduler.requestSync() ?? false,
    async discardEdit(editId) {
      const { localCopy, scheduler } = sessions.getSession();
      const state = store.getState();
      const change = selectRejectedChanges(state).find(({ edit }) => edit.id === editId);
      // A sync may have delivered the edit while the confirmation was open.
      if (!change) return;
      await localCopy.enqueueEdits(buildReplacementEdits(state.tables, change));
      await localCopy.removeEdits(new Set([editId, ...change.dependentEdits.map((edit) => edit.id)]));
      scheduler.scheduleSyncAfterEdit();
    },
    async dismissStorageFailure() {
      if (store.getState().storageFailure === 'unreadableEdits') {
        await sessions.getSession().localCopy.discardUnreadableEdits();
      }
      store.setState({ storageFailure: null });
    },
  };
}
