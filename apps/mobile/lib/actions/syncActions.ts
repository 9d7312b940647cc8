import type { ActionContext } from './actionContext';

export interface SyncActions {
  /** Resolves to whether the sync succeeded; a failure is in the store's `syncFailure`. */
  requestSync(): Promise<boolean>;
  /** Removes a rejected edit from the queue, with the edits that depend on it. */
  discardEdit(editId: string): Promise<void>;
  dismissStorageFailure(): Promise<void>;
}

export function createSyncActions({ store, sessions }: ActionContext): SyncActions {
  return {
    requestSync: () => sessions.getSession().scheduler.requestSync(),
    discardEdit: (editId) => sessions.getSession().localCopy.discardEdit(editId),
    async dismissStorageFailure() {
      if (store.getState().storageFailure === 'unreadableEdits') {
        await sessions.getSession().localCopy.discardUnreadableEdits();
      }
      store.setState({ storageFailure: null });
    },
  };
}
