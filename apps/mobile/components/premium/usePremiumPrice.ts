import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '../app/runtimeContext';

type PriceState = { status: 'loading' | 'failed' } | { status: 'loaded'; displayPrice: string };

/** Asks the store for the price as soon as the device is online. */
export function usePremiumPrice(): { price: PriceState; reloadPrice(): void } {
  const { billing } = useServices();
  const isOnline = useAppStore((state) => state.isOnline);
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });
  const shouldLoad = isOnline && price.status === 'loading';

  useEffect(() => {
    if (!shouldLoad) return;
    let isCurrent = true;
    billing.getProduct().then(
      ({ displayPrice }) => isCurrent && setPrice({ status: 'loaded', displayPrice }),
      () => isCurrent && setPrice({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, shouldLoad]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
