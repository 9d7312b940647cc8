import type { ReactElement } from 'react';

import { useAppStore } from '../app/runtimeContext';
import { Banner, Button, Stack } from '../ui';
import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';
import { usePremiumPrice } from './usePremiumPrice';
import { usePurchaseFlow } from './usePurchaseFlow';

export function PurchaseButtons({ onDismiss }: { onDismiss(): void }): ReactElement {
  const isOnline = useAppStore((state) => state.isOnline);
  const { price, reloadPrice } = usePremiumPrice();
  const { runningOperation, notice, runOperation } = usePurchaseFlow();

  return (
    <Stack gap="sm">
      <PurchaseNoticeBanner notice={notice} />
      {isOnline && price.status === 'failed' && (
        <Banner
          isInline
          tone="warning"
          message="Couldn’t get the price from the store."
          actionLabel="Try again"
          onAction={reloadPrice}
        />
      )}
      <Button
        label={price.status === 'loaded' ? `Buy Premium · ${price.displayPrice}` : 'Buy Premium'}
        isBusy={runningOperation === 'buy' || (isOnline && price.status === 'loading')}
        isDisabled={!isOnline || price.status === 'failed' || runningOperation === 'restore'}
        onPress={() => void runOperation('buy')}
      />
      <Button
        label="Restore purchase"
        variant="outline"
        isBusy={runningOperation === 'restore'}
        isDisabled={!isOnline || runningOperation === 'buy'}
        onPress={() => void runOperation('restore')}
      />
      {/* Closing does not cancel a payment, which "Not now" would suggest. */}
      <Button label={runningOperation || notice ? 'Close' : 'Not now'} variant="ghost" onPress={onDismiss} />
    </Stack>
  );
}
