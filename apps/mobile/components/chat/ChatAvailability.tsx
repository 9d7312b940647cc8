import type { ReactElement } from 'react';

import { selectRemainingMessageCount } from '../../lib/store/chatSelectors';
import { useAppStore } from '../app/runtimeContext';
import { NEEDS_CONNECTION_MESSAGE } from '../common/describeError';
import { useNow } from '../common/useNow';
import { Text } from '../ui';

/** Shows that sending needs a connection, or else the free messages left. Premium has no count. */
export function ChatAvailability(): ReactElement | null {
  const now = useNow();
  const isOnline = useAppStore((state) => state.isOnline);
  const limit = useAppStore((state) => state.account?.limits?.aiMessages);
  const remainingCount = useAppStore((state) => selectRemainingMessageCount(state, now));

  if (!isOnline) {
    return (
      <Text variant="captionStrong" color="warning">
        {NEEDS_CONNECTION_MESSAGE}
      </Text>
    );
  }
  if (remainingCount === null) return null;
  return (
    <Text variant="caption" color={remainingCount === 0 ? 'warning' : 'textSecondary'}>
      {remainingCount} of {limit} free messages left this month
    </Text>
  );
}
