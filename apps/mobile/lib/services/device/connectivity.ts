import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../services';

/** Reports whether the server at `apiUrl` is reachable. NetInfo's default would poll a Google host. */
export function addConnectivityListener(apiUrl: string, listener: (isOnline: boolean) => void): Unsubscribe {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    async reachabilityTest(response) {
      // A Wi-Fi portal answers 200 too, but with HTML.
      const isReachable = response.ok && (response.headers.get('content-type') ?? '').includes('json');
      // On Android each native event carries the system's own result, which is false where Google is
      // blocked. NetInfo would not correct it, because it emits this test's result only when that changes.
      if (isReachable) listener(true);
      return isReachable;
    },
    useNativeReachability: false,
  });
  // null means "not known yet", which must not show as offline.
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
  // iOS reports no network change to a suspended app, which would resume with its old state.
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
