import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenScrollView } from '../ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Lintel">
      <ScreenScrollView>
        <EmptyState
          icon="link-outline"
          title="This link doesn’t lead anywhere"
          message="It may have been mistyped or cut short."
          actionLabel="Go to Homes"
          onAction={() => router.replace('/')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
