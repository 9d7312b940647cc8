import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { FreeLimit } from '../../lib/actions/freeLimits';

interface PurchaseRequest {
  /** Null when the user asked for Premium without reaching a limit. */
  limit: FreeLimit | null;
  onClosed(): void;
}

type PurchaseSheetStore = StoreApi<{ request: PurchaseRequest | null }>;

export function createPurchaseSheetStore(): PurchaseSheetStore {
  return createStore<{ request: PurchaseRequest | null }>(() => ({ request: null }));
}

export function endPurchaseRequest(store: PurchaseSheetStore): void {
  const { request } = store.getState();
  store.setState({ request: null });
  request?.onClosed();
}

/** Provide it above `OverlayProvider`, since forms inside sheets reach limits too. */
export const PurchaseSheetContext = createContext<PurchaseSheetStore | null>(null);

export function usePurchaseSheetStore(): PurchaseSheetStore {
  const store = use(PurchaseSheetContext);
  if (!store) throw new Error('usePurchaseSheetStore requires a PurchaseSheetContext ancestor.');
  return store;
}
