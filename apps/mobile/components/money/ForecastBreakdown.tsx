import type { ForecastTotals } from '@lintel/budget';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme, type ColorName } from '../../constants/theme';
import { useMoney } from '../common/useMoney';
import { Row, Stack, Text } from '../ui';

interface Segment {
  label: string;
  amountMinor: number;
  colorName: ColorName;
}

/** Shows the three parts that add up to the forecast, as a stacked bar with its legend. */
export function ForecastBreakdown({ totals }: { totals: ForecastTotals }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const money = useMoney();
  const segments: Segment[] = [
    { label: 'Paid', amountMinor: totals.paidMinor, colorName: 'primary' },
    { label: 'Owed', amountMinor: totals.owedMinor, colorName: 'accent' },
    { label: 'Still estimated', amountMinor: totals.estimatedMinor, colorName: 'borderStrong' },
  ];

  return (
    <Stack gap="sm" style={styles.container}>
      <Row aria-hidden gap="xxs" align="stretch" style={styles.bar}>
        {segments
          .filter(({ amountMinor }) => amountMinor > 0)
          .map(({ label, amountMinor, colorName }) => (
            <View key={label} style={{ flexGrow: amountMinor, backgroundColor: colors[colorName] }} />
          ))}
      </Row>
      {segments.map(({ label, amountMinor, colorName }) => (
        <Row
          key={label}
          wrap
          justify="space-between"
          accessible
          role="group"
          aria-label={`${label}: ${money.formatAmount(amountMinor)}`}
        >
          <Row>
            <View style={[styles.marker, { backgroundColor: colors[colorName] }]} />
            <Text color="textSecondary">{label}</Text>
          </Row>
          <Text variant="rowAmount">{money.formatAmount(amountMinor)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { marginVertical: spacing.xs },
  bar: {
    height: spacing.sm,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
  },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: spacing.xxs },
}));
