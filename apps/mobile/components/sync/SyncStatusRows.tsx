import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { formatCount, formatInteger } from '../../lib/format/counts';
import { selectUnsentPhotoCount } from '../../lib/store/photoSelectors';
import { selectRejectedChangeCount, selectWaitingEditCount } from '../../lib/store/queueSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { Badge, ListRow, TextButton, useIsLargeText, useToast } from '../ui';
import { describeWaitingEdits, selectSyncProblem, SYNC_PROBLEM_LABELS } from './syncStatus';

function SyncNowButton(): ReactElement {
  const { requestSync } = useActions();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    const hasSucceeded = await requestSync();
    setIsBusy(false);
    showToast(hasSucceeded ? 'Sync finished' : 'Couldn’t sync. Lintel will keep trying.');
  }

  return <TextButton label={isBusy ? 'Syncing…' : 'Sync now'} isDisabled={isBusy} onPress={handlePress} />;
}

/** The sync section of Settings. */
export function SyncStatusRows(): ReactElement {
  const formatDate = useFormatDate();
  const isLargeText = useIsLargeText();
  const problem = useAppStore(selectSyncProblem);
  const waitingCount = useAppStore(selectWaitingEditCount);
  const rejectedCount = useAppStore(selectRejectedChangeCount);
  const unsentPhotoCount = useAppStore(selectUnsentPhotoCount);
  const lastSyncedAt = useAppStore((state) => state.lastSyncedAt);

  function getTitle(): string {
    if (problem) return SYNC_PROBLEM_LABELS[problem];
    if (waitingCount > 0 || !lastSyncedAt) return 'Syncing';
    return rejectedCount + unsentPhotoCount > 0 ? 'Partly synced' : 'Up to date';
  }

  return (
    <>
      <ListRow
        icon={problem ? 'cloud-offline-outline' : 'cloud-done-outline'}
        title={getTitle()}
        captions={[
          waitingCount > 0 && describeWaitingEdits(waitingCount),
          unsentPhotoCount > 0 && `${formatCount(unsentPhotoCount, 'photo')} not uploaded yet`,
          lastSyncedAt ? `Last synced ${formatDate(lastSyncedAt, 'dateTime')}` : 'Not synced yet',
        ]}
        trailingAction={<SyncNowButton />}
        isActionBelow={isLargeText}
      />
      {rejectedCount > 0 && (
        <ListRow
          icon="warning-outline"
          title="Rejected changes"
          trailing={<Badge label={formatInteger(rejectedCount)} tone="warning" />}
          hasChevron
          onPress={() => router.navigate('/rejected-changes')}
        />
      )}
    </>
  );
}
