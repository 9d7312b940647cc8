import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { selectIsPremium } from '../../lib/store/premiumSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useToast } from '../ui';
import { PurchaseSheet } from './PurchaseSheet';
import { endPurchaseRequest, usePurchaseSheetStore } from './purchaseSheetStore';

/** Renders the requested purchase sheet, and announces Premium also when it arrives with the sheet closed. */
export function PurchaseSheetHost(): ReactElement | null {
  const { store } = useRuntime();
  const showToast = useToast();
  const sheetStore = usePurchaseSheetStore();
  const request = useStore(sheetStore, (state) => state.request);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const wasFree = previousState.account?.user.premium === false;
        if (wasFree && selectIsPremium(state)) showToast('Premium is unlocked');
      }),
    [store, showToast],
  );

  // A request must not outlive its session and open for the next user.
  useEffect(() => () => endPurchaseRequest(sheetStore), [sheetStore]);

  return request && <PurchaseSheet limit={request.limit} onClosed={() => endPurchaseRequest(sheetStore)} />;
}
