import { formatCount } from '../../lib/format/counts';
import type { AppState } from '../../lib/store/appStore';

/** Ignores `isSyncing`, so that the status does not change during each retry. */
export function selectSyncProblem({ isOnline, syncFailure }: AppState): 'offline' | 'failing' | null {
  if (!isOnline || syncFailure === 'connection') return 'offline';
  return syncFailure === null ? null : 'failing';
}

export const SYNC_PROBLEM_LABELS = { offline: 'You’re offline', failing: 'Can’t sync right now' } as const;

export function describeWaitingEdits(count: number): string {
  return `${formatCount(count, 'change')} waiting to sync`;
}
