import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../services';

/** Reports whether the server at `apiUrl` is reachable. NetInfo's default would poll a Google host. */
export function addConnectivityListener(apiUrl: string, listener: (isOnline: boolean) => void): Unsubscribe {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A Wi-Fi portal answers 200 too, but with HTML.
    reachabilityTest: async (response) =>
      response.ok && (response.headers.get('content-type') ?? '').includes('json'),
    useNativeReachability: false,
  });
  // null means "not known yet", which must not show as offline.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
