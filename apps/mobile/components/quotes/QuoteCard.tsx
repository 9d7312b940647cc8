import { calculateItemVariance } from '@lintel/budget';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Item, Quote } from '../../lib/api/generated/client';
import { buildPhoneUrl } from '../../lib/format/phone';
import { selectAcceptedQuote, selectHasHadPrice } from '../../lib/store/quoteSelectors';
import { useActions, useAppStore, useServices } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useRunAction } from '../common/useRunAction';
import { describeVariance, getVarianceTone } from '../common/VarianceBadge';
import { useUndoableAction } from '../common/useUndoableAction';
import { Badge, Card, Row, Stack, Text, TextButton } from '../ui';
import { QuoteMenuButton } from './QuoteMenuButton';

function QuotePhone({ quote: { phone, supplier } }: { quote: Quote }): ReactElement {
  const { openUrl } = useServices();
  const runAction = useRunAction();
  const phoneUrl = buildPhoneUrl(phone);
  if (phoneUrl === null) return <Text variant="caption">{phone}</Text>;
  return (
    <TextButton
      label={phone}
      aria-label={`Call ${supplier}, ${phone}`}
      onPress={() => runAction(() => openUrl(phoneUrl))}
    />
  );
}

interface QuoteCardProps {
  item: Item;
  quote: Quote;
  style: ViewProps['style'];
}

export function QuoteCard({ item, quote, style }: QuoteCardProps): ReactElement {
  // A quote whose amount was edited after its acceptance has to be accepted again.
  const isAccepted = useAppStore(
    (state) =>
      selectAcceptedQuote(state, item.id)?.id === quote.id &&
      selectHasHadPrice(state, item, quote.amountMinor),
  );
  const { acceptQuote } = useActions();
  const money = useMoney();
  const runUndoableAction = useUndoableAction();
  const varianceMinor = calculateItemVariance({ ...item, actualMinor: quote.amountMinor });

  return (
    <Card tone={isAccepted ? 'info' : undefined} style={[styles.card, style]}>
      <Stack gap="xxs" style={styles.details}>
        <Text variant="rowTitle">{quote.supplier}</Text>
        <Text variant="amount">{money.formatAmount(quote.amountMinor)}</Text>
        {item.budgetMinor > 0 && (
          <Text variant="captionStrong" color={getVarianceTone(varianceMinor)}>
            {describeVariance(varianceMinor, money)}
          </Text>
        )}
        {quote.note !== '' && (
          <Text variant="caption" color="textSecondary">
            {quote.note}
          </Text>
        )}
      </Stack>
      {quote.phone !== '' && (
        <Row>
          <QuotePhone quote={quote} />
        </Row>
      )}
      <Row gap="xxs" justify="space-between">
        {isAccepted ? (
          <Badge label="Accepted" tone="success" aria-label={`Quote from ${quote.supplier} accepted`} />
        ) : (
          <TextButton
            label="Accept"
            aria-label={`Accept quote from ${quote.supplier}`}
            onPress={() => runUndoableAction('Quote accepted', () => acceptQuote(quote))}
          />
        )}
        <QuoteMenuButton quote={quote} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xxs },
  details: { flexGrow: 1 },
});
