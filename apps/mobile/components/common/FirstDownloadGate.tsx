import type { ReactElement } from 'react';

import { useActions, useAppStore } from '../app/runtimeContext';
import { EmptyState, LoadingState } from '../ui';

/** Wraps an empty state, which would be untrue while the records have not been downloaded yet. */
export function FirstDownloadGate({ children }: { children: ReactElement }): ReactElement {
  const { requestSync } = useActions();
  const hasDownloaded = useAppStore((state) => state.lastSyncedAt !== null);
  const hasFailed = useAppStore((state) => state.syncFailure !== null);

  if (hasDownloaded) return children;
  if (!hasFailed) return <LoadingState label="Loading your plans" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your plans haven’t loaded yet"
      message="The first download needs a connection. After that, Lintel works offline."
      actionLabel="Try again"
      onAction={requestSync}
    />
  );
}
