import type { Services } from '../services/services';
import type { AppStore } from '../store/appStore';
import type { EditDraft } from '../store/edits';
import type { SessionManager } from '../sync/sessionManager';
import { assertEditsWithinFreeLimits } from './freeLimits';

export interface ActionContext {
  services: Services;
  store: AppStore;
  sessions: SessionManager;
  /** Returns the current time by the server's clock, as an ISO string. */
  getTimestamp(): string;
  /**
   * Saves one user action's edits in one durable write. Screens show them when it resolves. It rejects
   * with `LimitReachedError`, and saves none of them, if they would exceed a free limit.
   */
  saveEdits(drafts: readonly EditDraft[]): Promise<void>;
}

export function createActionContext(
  services: Services,
  store: AppStore,
  sessions: SessionManager,
): ActionContext {
  return {
    services,
    store,
    sessions,
    getTimestamp: () => new Date(sessions.getSession().localCopy.getServerTime()).toISOString(),
    async saveEdits(drafts) {
      if (drafts.length === 0) return;
      const { localCopy, scheduler } = sessions.getSession();
      assertEditsWithinFreeLimits(store.getState(), drafts);
      await localCopy.enqueueEdits(drafts);
      if (store.getState().storageFailure === 'write') store.setState({ storageFailure: null });
      if (store.getState().isOnline) scheduler.scheduleSyncAfterEdit();
    },
  };
}
