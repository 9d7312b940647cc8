import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenScrollView, TextButton } from '../ui';

/** Replaces a screen that threw. The runtime lives above the router, so the queue keeps syncing. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="construct-outline"
          title="This screen ran into a problem"
          message="Everything you’ve saved is safe."
          actionLabel="Try again"
          onAction={retry}
        >
          <TextButton label="Go to Homes" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
