import { useState } from 'react';

import { useActions } from '../app/runtimeContext';

/** Returns the props that give a list pull-to-refresh. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { requestSync } = useActions();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await requestSync();
      setRefreshing(false);
    },
  };
}
