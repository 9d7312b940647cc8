import { ConnectionError } from '../api/apiErrors';
import type { User } from '../api/generated/client';
import type { Services } from '../services/services';
import type { AppStore } from '../store/appStore';
import type { EditDraft } from '../store/edits';
import { SessionEndedError } from '../sync/localCopy';
import type { SessionManager } from '../sync/sessionManager';
import { assertEditsWithinFreeLimits } from './freeLimits';

export interface ActionContext {
  services: Services;
  store: AppStore;
  sessions: SessionManager;
  /** Throws `SessionEndedError` while nobody is signed in. */
  getUser(): User;
  /** Returns the current time by the server's clock, as an ISO string. */
  getTimestamp(): string;
  /**
   * Saves one user action's edits in one durable write. Screens show them when it resolves. It rejects
   * with `LimitReachedError`, and saves none of them, if they would exceed a free limit.
   */
  saveEdits(drafts: readonly EditDraft[]): Promise<void>;
  /** Throws `ConnectionError` if the last sync did not reach the server. */
  assertServerReachable(): void;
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
    getUser() {
      const { account } = store.getState();
      if (!account) throw new SessionEndedError();
      return account.user;
    },
    getTimestamp: () => new Date(sessions.getSession().localCopy.getServerTime()).toISOString(),
    async saveEdits(drafts) {
      if (drafts.length === 0) return;
      const { localCopy, scheduler } = sessions.getSession();
      assertEditsWithinFreeLimits(store.getState(), drafts);
      await localCopy.enqueueEdits(drafts);
      if (store.getState().storageFailure === 'write') store.setState({ storageFailure: null });
      if (store.getState().isOnline) scheduler.scheduleSyncAfterEdit();
    },
    assertServerReachable() {
      if (store.getState().syncFailure === 'connection') throw new ConnectionError();
    },
  };
}
