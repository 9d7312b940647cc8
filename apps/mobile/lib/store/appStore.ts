import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Limits, Usage, User } from '../api/generated/client';
import type { ExactAlarmPermission, NotificationPermission } from '../services/notifier';
import type { QueuedEdit } from './edits';
import { EMPTY_TABLES, type Tables } from './tables';

export interface Account {
  user: User;
  /** Null until the first pull. */
  usage: Usage | null;
  /** The free limits. Null until the first pull. */
  limits: Limits | null;
  /** Whether the user has asked on this device to delete the account. */
  isDeletionRequested?: boolean;
}

export type SyncFailure = 'connection' | 'storage' | 'server';

export type ChatRequestStatus = 'pending' | 'noResponse' | 'timeout' | 'unavailable' | 'limitReached';

/** Every status but `waiting` is a refusal by the server. */
export type PhotoUploadStatus = 'waiting' | 'quotaExceeded' | 'tooLarge' | 'corrupt';

export interface SessionState {
  /** Null while nobody is signed in. */
  account: Account | null;
  /** The server's records with the queue applied on top. */
  tables: Tables;
  queue: readonly QueuedEdit[];
  /** Null until the records have been downloaded in full. */
  lastSyncedAt: string | null;
  isSyncing: boolean;
  syncFailure: SyncFailure | null;
  storageFailure: 'write' | 'unreadableEdits' | null;
  /** Running and failed requests for a reply, by the id of the user's message. Not persisted. */
  chatRequests: Readonly<Record<string, ChatRequestStatus | undefined>>;
  /** The photos whose file this device has yet to upload, by photo id. */
  photoUploads: Readonly<Record<string, PhotoUploadStatus | undefined>>;
}

export interface AppState extends SessionState {
  launchStatus: 'loading' | 'ready' | 'failed';
  /** The user of the last session, if it ended without a sign-out. */
  expiredSessionEmail: string | null;
  isOnline: boolean;
  /** Null until it has been read from the system. */
  notificationPermission: NotificationPermission | null;
  exactAlarmPermission: ExactAlarmPermission;
  /** Whether the system refused a change in the last reconciliation of reminders. */
  hasReminderFailure: boolean;
}

export type AppStore = StoreApi<AppState>;

export const SIGNED_OUT_STATE: SessionState = {
  account: null,
  tables: EMPTY_TABLES,
  queue: [],
  lastSyncedAt: null,
  isSyncing: false,
  syncFailure: null,
  storageFailure: null,
  chatRequests: {},
  photoUploads: {},
};

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    ...SIGNED_OUT_STATE,
    launchStatus: 'loading',
    expiredSessionEmail: null,
    isOnline: true,
    notificationPermission: null,
    exactAlarmPermission: 'notApplicable',
    hasReminderFailure: false,
  }));
}
