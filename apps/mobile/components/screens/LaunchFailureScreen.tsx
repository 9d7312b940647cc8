import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenScrollView } from '../ui';

export function LaunchFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          title="Lintel couldn’t open your plans"
          message="Nothing has been erased. Check that your phone has free storage, then try again."
          actionLabel="Try again"
          onAction={onRetry}
        />
      </ScreenScrollView>
    </Screen>
  );
}
