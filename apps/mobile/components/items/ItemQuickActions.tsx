import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '../../lib/api/generated/client';
import { hasAgreedPrice } from '../../lib/store/priceHistory';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { usePaymentSheet } from '../payments/usePaymentSheet';
import { usePriceSheet } from '../prices/usePriceSheet';
import { useQuoteSheet } from '../quotes/useQuoteSheet';
import { Chip, Row, type IconName } from '../ui';

interface QuickActionProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

function QuickAction(props: QuickActionProps): ReactElement {
  return <Chip {...props} style={styles.action} />;
}

/** The ways to start each optional section. A section that has records has its own button instead. */
export function ItemQuickActions({ item }: { item: Item }): ReactElement {
  const hasPayments = useAppStore((state) => selectChildren(state, 'payment', item.id).length > 0);
  const hasQuotes = useAppStore((state) => selectChildren(state, 'quote', item.id).length > 0);
  const { addPayment } = usePaymentSheet();
  const openPriceSheet = usePriceSheet();
  const openQuoteSheet = useQuoteSheet();
  return (
    <Row wrap align="stretch">
      <QuickAction
        label={hasAgreedPrice(item) ? 'Change price' : 'Record cost'}
        icon="pricetag-outline"
        onPress={() => openPriceSheet(item)}
      />
      {!hasPayments && (
        <QuickAction label="Add payment" icon="cash-outline" onPress={() => addPayment(item)} />
      )}
      {!hasQuotes && (
        <QuickAction label="Add quote" icon="document-text-outline" onPress={() => openQuoteSheet(item)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: '40%' } });
