import { Keyboard } from 'react-native';

import type { FreeLimit } from '../../lib/actions/freeLimits';
import { selectIsPremium } from '../../lib/store/premiumSelectors';
import { useRuntime } from '../app/runtimeContext';
import { usePurchaseSheetStore } from './purchaseSheetStore';

/** The returned function opens the sheet and, once it has closed, resolves to whether the account is premium. */
export function usePurchaseSheet(): (limit: FreeLimit | null) => Promise<boolean> {
  const { store } = useRuntime();
  const sheetStore = usePurchaseSheetStore();

  return async (limit) => {
    // The second tap of a double tap must not repeat its action after the purchase as well.
    if (sheetStore.getState().request) return false;
    if (selectIsPremium(store.getState())) return true;
    Keyboard.dismiss();
    await new Promise<void>((resolve) => sheetStore.setState({ request: { limit, onClosed: resolve } }));
    return selectIsPremium(store.getState());
  };
}
