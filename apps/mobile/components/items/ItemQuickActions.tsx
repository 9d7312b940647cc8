import { hasAgreedPrice } from '@lintel/budget';
import type { ReactElement } from 'react';

import { createStyles } from '../../constants/theme';
import type { Item } from '../../lib/api/generated/client';
import { usePaymentSheet } from '../payments/usePaymentSheet';
import { useAddPhoto } from '../photos/useAddPhoto';
import { usePriceSheet } from '../prices/usePriceSheet';
import { useQuoteSheet } from '../quotes/useQuoteSheet';
import { Icon, Row, Text, Touchable, useIsLargeText, type IconName } from '../ui';

interface QuickActionProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

function QuickAction({ label, icon, onPress }: QuickActionProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      onPress={onPress}
      style={[styles.action, isLargeText && styles.halfRow]}
    >
      <Icon name={icon} color="accent" />
      <Text variant="caption" color="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** One button for each optional section. They do not move as the sections fill. */
export function ItemQuickActions({ item }: { item: Item }): ReactElement {
  const { addPayment } = usePaymentSheet();
  const addPhoto = useAddPhoto();
  const openPriceSheet = usePriceSheet();
  const openQuoteSheet = useQuoteSheet();
  return (
    <Row wrap gap="xs" align="stretch">
      <QuickAction
        label={hasAgreedPrice(item) ? 'Change price' : 'Record cost'}
        icon="pricetag-outline"
        onPress={() => openPriceSheet(item)}
      />
      <QuickAction label="Add payment" icon="cash-outline" onPress={() => addPayment(item)} />
      <QuickAction label="Add quote" icon="document-text-outline" onPress={() => openQuoteSheet(item)} />
      <QuickAction label="Add photo" icon="camera-outline" onPress={() => addPhoto(item)} />
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  action: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  halfRow: { flexBasis: '40%' },
}));
