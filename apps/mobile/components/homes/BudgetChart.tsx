import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { spacing, typography, useTheme } from '../../constants/theme';
import { truncateText } from '../../lib/format/truncateText';
import type { ChartRow } from '../../lib/store/chartSelectors';
import { useMoney, type Money } from '../common/useMoney';
import { MAX_FONT_SCALE } from '../ui/fontScale';

export const CHART_SERIES = [
  { yKey: 'budgetMinor', label: 'Budget', colorName: 'chartBudget' },
  { yKey: 'actualMinor', label: 'Actual', colorName: 'accent' },
] as const;

/** `BarChart` reserves this padding even when its value axis is hidden, and has no prop to change it. */
const CHART_PADDING = { top: 18, right: 14, bottom: 34 };
const MAX_LABEL_WIDTH_RATIO = 0.33;
const CHARACTER_WIDTH_RATIO = 0.56;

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
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The initial value, the window less the screen and card padding, avoids an empty first frame.
  const [width, setWidth] = useState(windowWidth - 2 * (spacing.lg + spacing.md));

  // SVG text neither follows the system text size nor truncates by itself.
  const fontSize = typography.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const maxLabelLength = Math.floor((width * MAX_LABEL_WIDTH_RATIO) / (fontSize * CHARACTER_WIDTH_RATIO));
  const height = rows.length * (fontSize + spacing.lg);

  return (
    <View
      style={[styles.viewport, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.chart}>
        <BarChart
          accessibilityLabel={describeChart(rows, money)}
          data={rows}
          // Two projects with the same name would otherwise share one pair of bars.
          xKey="id"
          formatXLabel={(_id, index) => truncateText(rows[index]?.name ?? '', maxLabelLength)}
          series={CHART_SERIES.map(({ yKey, label, colorName }) => ({
            yKey,
            label,
            color: colors[colorName],
          }))}
          mode="grouped"
          orientation="horizontal"
          labelStrategy="show"
          yDomain={{ includeZero: true, nice: false }}
          width={width + CHART_PADDING.right}
          height={height + CHART_PADDING.top + CHART_PADDING.bottom}
          barRadius={spacing.xxs}
          legend={false}
          showXAxisLabels={false}
          showHorizontalGridLines={false}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            mutedText: colors.textSecondary,
            typography: { axisLabelSize: fontSize },
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  chart: { position: 'absolute', top: -CHART_PADDING.top },
});
