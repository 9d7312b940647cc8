import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Home } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { selectHomeTotals } from '../../lib/store/totalsSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney } from '../common/useMoney';
import { VarianceBadge } from '../common/VarianceBadge';
import { ForecastLink } from '../money/ForecastLink';
import { useHomeForecastNotice } from '../money/useForecastNotice';
import { openHome } from '../navigation/routes';
import { Card, ProgressBar, Row, StatGrid, StatTile, Text, Touchable, useMenu } from '../ui';
import { useHomeMenuOptions } from './useHomeMenuOptions';

export function HomeCard({ home }: { home: Home }): ReactElement {
  const totals = useFocusedAppStore((state) => selectHomeTotals(state, home.id));
  const projectCount = useAppStore((state) => selectChildren(state, 'project', home.id).length);
  const notice = useHomeForecastNotice(home);
  const money = useMoney();
  const showMenu = useMenu();
  const options = useHomeMenuOptions(home);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openHome(home.id)}
        onLongPress={() => showMenu({ title: home.name, options })}
        style={styles.summary}
      >
        <Row wrap justify="space-between">
          <Text variant="cardTitle">{home.name}</Text>
          <VarianceBadge varianceMinor={totals.varianceMinor} />
        </Row>
        <StatGrid>
          <StatTile label="Budget" value={money.formatAmount(totals.budgetMinor)} />
          <StatTile label="Actual" value={money.formatAmount(totals.actualMinor)} />
        </StatGrid>
        <ProgressBar label="Progress" progress={totals.percentDone / 100} />
        <Text variant="caption" color="textSecondary">
          {projectCount === 0
            ? 'No projects yet'
            : `${formatCount(projectCount, 'project')} · ${totals.percentDone}% done`}
        </Text>
      </Touchable>
      {notice && <ForecastLink homeId={home.id} notice={notice} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.sm, padding: spacing.md },
});
