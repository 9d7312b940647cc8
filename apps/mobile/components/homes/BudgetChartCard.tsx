import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../constants/theme';
import { selectChartRows } from '../../lib/store/chartSelectors';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { Card, Row, Text } from '../ui';
import { BudgetChart, CHART_SERIES } from './BudgetChart';

/** Renders nothing until a project has an amount to draw. */
export function BudgetChartCard({ homeId }: { homeId: string }): ReactElement | null {
  const { colors } = useTheme();
  const projectCount = useAppStore((state) => selectChildren(state, 'project', homeId).length);
  const rows = useFocusedAppStore((state) => selectChartRows(state, homeId));
  if (rows.length === 0) return null;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="section" color="textSecondary">
          Budget vs actual
        </Text>
        <Row aria-hidden>
          {CHART_SERIES.map(({ label, colorName }) => (
            <Row key={label} gap="xs">
              <View style={[styles.legendMarker, { backgroundColor: colors[colorName] }]} />
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <BudgetChart rows={rows} />
      {rows.length < projectCount && (
        <Text variant="caption" color="textSecondary">
          {`The ${rows.length} largest of ${projectCount} projects`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legendMarker: { width: spacing.sm, height: spacing.sm, borderRadius: spacing.xxs },
});
