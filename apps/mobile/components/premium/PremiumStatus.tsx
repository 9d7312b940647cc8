import type { ReactElement } from 'react';

import { selectFreeLimits, selectIsPremium } from '../../lib/store/premiumSelectors';
import { useAppStore } from '../app/runtimeContext';
import { Badge, Button, ListRow, Stack } from '../ui';
import { describeFreePlan } from './premiumLabels';
import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';
import { usePurchaseFlow } from './usePurchaseFlow';
import { usePurchaseSheet } from './usePurchaseSheet';

/** The account's plan in Settings, with Buy and Restore. */
export function PremiumStatus(): ReactElement {
  const isPremium = useAppStore(selectIsPremium);
  // The key discards a notice such as "payment is pending" when the plan changes.
  return <PlanDetails key={String(isPremium)} isPremium={isPremium} />;
}

function PlanDetails({ isPremium }: { isPremium: boolean }): ReactElement {
  const isOnline = useAppStore((state) => state.isOnline);
  const limits = useAppStore(selectFreeLimits);
  const openPurchaseSheet = usePurchaseSheet();
  const { runningOperation, notice, runOperation } = usePurchaseFlow();

  return (
    <Stack gap="sm">
      {isPremium ? (
        <ListRow
          icon="star-outline"
          title="Lintel Premium"
          captions={['Unlimited homes, projects and assistant messages']}
          trailing={<Badge label="Active" tone="success" />}
        />
      ) : (
        <ListRow icon="star-outline" title="Free plan" captions={limits ? [describeFreePlan(limits)] : []} />
      )}
      <PurchaseNoticeBanner notice={notice} />
      {!isPremium && (
        <Button
          label="Buy Premium"
          isDisabled={!isOnline || runningOperation !== null}
          onPress={() => void openPurchaseSheet(null)}
        />
      )}
      <Button
        label="Restore purchase"
        variant="outline"
        isBusy={runningOperation === 'restore'}
        isDisabled={!isOnline}
        onPress={() => void runOperation('restore')}
      />
    </Stack>
  );
}
