import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { AppState } from '../../lib/store/appStore';
import { useRuntime } from '../app/runtimeContext';

function subscribeToNothing(): () => void {
  return () => undefined;
}

/**
 * Like `useAppStore`, but ignores changes while the screen is hidden. Tabs stay mounted, and a
 * selector that walks the whole account would otherwise slow down every edit made elsewhere.
 */
export function useFocusedAppStore<Value>(selector: (state: AppState) => Value): Value {
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () =>
    selector(store.getState()),
  );
}
