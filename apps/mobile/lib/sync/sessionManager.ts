import { Mutex } from 'async-mutex';

import { createApiClient, type ApiClient } from '../api/apiClient';
import { ConnectionError, isAccountDeletedError } from '../api/apiErrors';
import type { User } from '../api/generated/client';
import { openSessionPhotos, type SessionPhotos } from '../photos/sessionPhotos';
import type { Services } from '../services/services';
import { readJson, StorageWriteError } from '../storage/keyValueStorage';
import { ACCOUNT_KEY, EXPIRED_SESSION_EMAIL_KEY } from '../storage/storageKeys';
import { SIGNED_OUT_STATE, type Account, type AppStore, type SyncFailure } from '../store/appStore';
import { LocalCopy, SessionEndedError } from './localCopy';
import { runSync } from './runSync';
import { SyncScheduler } from './syncScheduler';

export interface Session {
  /** Bound to this session's token, so a late request can never reach another user's account. */
  api: ApiClient;
  localCopy: LocalCopy;
  photos: SessionPhotos;
  scheduler: SyncScheduler;
}

/** Opens and closes the signed-in user's session. The stored account is what marks a user as signed in. */
export class SessionManager {
  private readonly mutex = new Mutex();
  private session: Session | null = null;

  constructor(
    private readonly services: Services,
    private readonly store: AppStore,
  ) {}

  findSession(): Session | null {
    return this.session;
  }

  getSession(): Session {
    if (!this.session) throw new SessionEndedError();
    return this.session;
  }

  /** Opens the stored session, if there is one, without waiting for any request. */
  restoreSession(): Promise<void> {
    const { storage, tokenStore } = this.services;
    return this.mutex.runExclusive(async () => {
      if (this.session) return;
      const [account, token] = await Promise.all([
        readJson<Account>(storage, ACCOUNT_KEY),
        tokenStore.readToken(),
      ]);
      if (account && token) return this.openSession(token, account.user, await this.createLocalCopy(account));
      // The iOS keychain outlives an uninstall, so a token without an account is an earlier installation's.
      if (token) await tokenStore.deleteToken();
      // Android reads a token that it can no longer decrypt as null, which leaves an account without one.
      const expiredSessionEmail = account?.user.email ?? (await storage.getItem(EXPIRED_SESSION_EMAIL_KEY));
      this.store.setState({ expiredSessionEmail });
    });
  }

  /** Keeps the user's queue but downloads the records again, since the server may have been restored. */
  startSession(token: string, user: User): Promise<void> {
    const { storage, tokenStore } = this.services;
    return this.mutex.runExclusive(async () => {
      await this.closeSession();
      const account: Account = { user, usage: null, limits: null };
      const localCopy = await this.createLocalCopy(account);
      // A crash in between must not leave this token beside another user's account.
      await storage.multiRemove([ACCOUNT_KEY, EXPIRED_SESSION_EMAIL_KEY]);
      await localCopy.eraseRecords();
      await tokenStore.writeToken(token);
      await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      this.store.setState({ storageFailure: null, expiredSessionEmail: null });
      await this.openSession(token, user, localCopy);
    });
  }

  /** An expired session keeps its queue for the same user's next sign-in; a sign-out erases it. */
  endSession(session: Session, reason: 'signOut' | 'expired'): Promise<void> {
    const { storage, tokenStore } = this.services;
    return this.mutex.runExclusive(async () => {
      if (session === this.session) {
        await this.closeSession();
        const { account } = this.store.getState();
        const expiredSessionEmail = account && reason === 'expired' ? account.user.email : null;
        this.store.setState({ ...SIGNED_OUT_STATE, expiredSessionEmail });
        // A keychain failure must not stop the erasing. The next launch deletes a token without an account.
        await tokenStore.deleteToken().catch(() => undefined);
        await storage.removeItem(ACCOUNT_KEY);
        await session.localCopy.eraseRecords();
        if (expiredSessionEmail) await storage.setItem(EXPIRED_SESSION_EMAIL_KEY, expiredSessionEmail);
      }
      if (reason === 'signOut') {
        await session.localCopy.eraseQueue();
        await session.photos.files.eraseFiles();
      }
    });
  }

  /** Stops syncing and leaves storage as it is. */
  suspendSession(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeSession());
  }

  private async createLocalCopy(account: Account): Promise<LocalCopy> {
    return new LocalCopy(this.services, this.store, account, await this.services.storage.getAllKeys());
  }

  private async openSession(token: string, user: User, localCopy: LocalCopy): Promise<void> {
    await localCopy.loadFromStorage();
    const acceptedIds = new Set<string>();
    const api = createApiClient(this.services, {
      getToken: () => token,
      onUnauthorized: (error) => {
        // The code alone must not erase the queue: a server on an incomplete database sends it too.
        const isDeletionConfirmed = isAccountDeletedError(error) && localCopy.isDeletionRequested();
        return this.endSession(session, isDeletionConfirmed ? 'signOut' : 'expired');
      },
    });
    const session: Session = {
      api,
      localCopy,
      photos: await openSessionPhotos(this.services, this.store, api, user.id),
      scheduler: new SyncScheduler(() => this.attemptSync(session, acceptedIds)),
    };
    this.session = session;
    localCopy.publishState();
    void session.scheduler.requestSync();
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    this.session = null;
    session?.scheduler.stop();
    session?.photos.uploader.stop();
    await session?.localCopy.close();
  }

  private async attemptSync(session: Session, acceptedIds: Set<string>): Promise<boolean> {
    const { store } = this;
    store.setState({ isSyncing: true });
    try {
      await runSync({ ...session, acceptedIds, getTime: this.services.getTime });
    } catch (error) {
      if (session === this.session)
        store.setState({ isSyncing: false, syncFailure: classifySyncError(error) });
      return false;
    }
    if (session === this.session) store.setState({ isSyncing: false, syncFailure: null });
    session.photos.uploader.requestUploads();
    return true;
  }
}

function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof ConnectionError) return 'connection';
  return error instanceof StorageWriteError ? 'storage' : 'server';
}
