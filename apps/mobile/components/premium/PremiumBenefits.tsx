import type { ReactElement } from 'react';

import type { FreeLimit } from '../../lib/actions/freeLimits';
import { selectFreeLimits } from '../../lib/store/premiumSelectors';
import { useAppStore } from '../app/runtimeContext';
import { Icon, Row, Stack, Text } from '../ui';
import { describePurchaseReason } from './premiumLabels';

const BENEFITS = ['Unlimited homes', 'Unlimited projects', 'Unlimited assistant messages'];

export function PremiumBenefits({ limit }: { limit: FreeLimit | null }): ReactElement {
  const limits = useAppStore(selectFreeLimits);
  return (
    <Stack gap="md">
      <Stack gap="sm">
        <Text role="heading" variant="title">
          {describePurchaseReason(limit, limits)}
        </Text>
        <Text color="textSecondary">
          Everything you’ve added stays as it is. Pay once for Premium on all your devices.
        </Text>
      </Stack>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark-circle" color="success" size="lg" />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Stack>
  );
}
