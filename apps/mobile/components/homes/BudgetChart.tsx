import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { spacing, useTheme } from '../../constants/theme';
import type { ChartRow } from '../../lib/store/chartSelectors';
import { useMoney, type Money } from '../common/useMoney';
import { Row, Text } from '../ui';

export const CHART_SERIES = [
  { yKey: 'budgetMinor', label: 'Budget', colorName: 'chartBudget' },
  { yKey: 'actualMinor', label: 'Actual', colorName: 'accent' },
] as const;

/** `BarChart` reserves this padding even when its axes are hidden, and has no prop to change it. */
const CHART_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

function describeChart(rows: readonly ChartRow[], money: Money): string {
  const sentences = rows.map(
    (row) =>
      `${row.name}: budget ${money.formatAmount(row.budgetMinor)}, actual ${money.formatAmount(row.actualMinor)}.`,
  );
  return ['Bar chart.', ...sentences].join(' ');
}

export function BudgetChart({ rows }: { rows: ChartRow[] }): ReactElement {
  const { colors } = useTheme();
  const money = useMoney();
  const [plotLayout, setPlotLayout] = useState<LayoutRectangle>();

  return (
    <Row accessible role="img" aria-label={describeChart(rows, money)} align="stretch" gap="md">
      {/* `BarChart` estimates the width of its own labels, which clips capitals and wide scripts. */}
      <View aria-hidden style={styles.labels}>
        {rows.map(({ id, name }) => (
          <Text key={id} variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
            {name}
          </Text>
        ))}
      </View>
      <View aria-hidden style={styles.plot} onLayout={(event) => setPlotLayout(event.nativeEvent.layout)}>
        {plotLayout && (
          <View style={styles.chart}>
            <BarChart
              data={rows}
              xKey="id"
              formatXLabel={() => ''}
              series={CHART_SERIES.map(({ yKey, label, colorName }) => ({
                yKey,
                label,
                color: colors[colorName],
              }))}
              mode="grouped"
              orientation="horizontal"
              yDomain={{ includeZero: true, nice: false }}
              width={plotLayout.width + CHART_PADDING.left + CHART_PADDING.right}
              height={plotLayout.height + CHART_PADDING.top + CHART_PADDING.bottom}
              barRadius={spacing.xxs}
              legend={false}
              showXAxisLabels={false}
              showHorizontalGridLines={false}
              theme={{ background: colors.surface, plotBackground: colors.surface }}
            />
          </View>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { maxWidth: '38%' },
  label: { paddingVertical: spacing.xs + spacing.xxs },
  plot: { flex: 1, overflow: 'hidden' },
  chart: { position: 'absolute', top: -CHART_PADDING.top, left: -CHART_PADDING.left },
});
