import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount } from '../../lib/format/counts';
import { selectRejectedChangeCount, selectWaitingEditCount } from '../../lib/store/queueSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useNotificationBanner } from '../reminders/useNotificationBanner';
import { Banner, type BannerProps } from '../ui';
import { describeWaitingEdits, selectSyncProblem, SYNC_PROBLEM_LABELS } from './syncStatus';

const STORAGE_MESSAGES = {
  write: 'Lintel couldn’t save to this phone. Free up some storage.',
  unreadableEdits: 'Some unsynced changes on this phone couldn’t be read. Check your latest edits.',
};

function useStorageBanner(): BannerProps | null {
  const { dismissStorageFailure } = useActions();
  const runAction = useRunAction();
  const failure = useAppStore((state) => state.storageFailure);
  if (!failure) return null;
  return {
    tone: 'danger',
    message: STORAGE_MESSAGES[failure],
    actionLabel: 'Dismiss',
    onAction: () => runAction(dismissStorageFailure),
  };
}

function useRejectionBanner(): BannerProps | null {
  const count = useAppStore(selectRejectedChangeCount);
  if (count === 0) return null;
  return {
    tone: 'warning',
    message: `${formatCount(count, 'change')} couldn’t be synced.`,
    actionLabel: 'Review',
    onAction: () => router.navigate('/rejected-changes'),
  };
}

function useSyncProblemBanner(): BannerProps | null {
  const problem = useAppStore(selectSyncProblem);
  const waitingCount = useAppStore((state) => (problem ? selectWaitingEditCount(state) : 0));
  // Before the first download there is nothing to keep working on, and `FirstDownloadGate` says why.
  const hasSynced = useAppStore((state) => state.lastSyncedAt !== null);
  if (!problem || (!hasSynced && waitingCount === 0)) return null;
  const detail = waitingCount > 0 ? describeWaitingEdits(waitingCount) : 'You can keep working';
  return {
    tone: problem === 'offline' ? 'info' : 'warning',
    icon: 'cloud-offline-outline',
    message: `${SYNC_PROBLEM_LABELS[problem]}. ${detail}.`,
  };
}

/** Shows the most urgent status, if there is one. */
export function StatusBanner({
  hidesRejections = false,
}: {
  hidesRejections?: boolean;
}): ReactElement | null {
  const storageBanner = useStorageBanner();
  const rejectionBanner = useRejectionBanner();
  const syncProblemBanner = useSyncProblemBanner();
  const notificationBanner = useNotificationBanner();
  const banner =
    storageBanner ?? (hidesRejections ? null : rejectionBanner) ?? syncProblemBanner ?? notificationBanner;
  return banner ? <Banner {...banner} /> : null;
}
