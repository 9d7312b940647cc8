import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../lib/api/generated/client';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { Row, SectionHeader, useIsLargeText } from '../ui';
import { QuoteCard } from './QuoteCard';
import { useQuoteSheet } from './useQuoteSheet';

/** A longer amount does not fit half of a 320-point screen. */
const MAX_HALF_WIDTH_AMOUNT_LENGTH = 11;

export function QuotesSection({ item }: { item: Item }): ReactElement | null {
  const quotes = useAppStore((state) => selectChildren(state, 'quote', item.id));
  const isLargeText = useIsLargeText();
  const money = useMoney();
  const openQuoteSheet = useQuoteSheet();
  if (quotes.length === 0) return null;

  const hasLongAmount = quotes.some(
    ({ amountMinor }) => money.formatAmount(amountMinor).length > MAX_HALF_WIDTH_AMOUNT_LENGTH,
  );
  return (
    <View>
      <SectionHeader
        title="Quotes"
        actionLabel="Add another"
        actionAriaLabel="Add another quote"
        onAction={() => openQuoteSheet(item)}
      />
      <Row wrap align="stretch">
        {quotes.map((quote) => (
          <QuoteCard
            key={quote.id}
            item={item}
            quote={quote}
            style={isLargeText || hasLongAmount ? styles.fullWidth : styles.halfWidth}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
