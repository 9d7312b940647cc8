import type { ReactElement } from 'react';

import type { Home } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { selectHomeTotals } from '../../lib/store/totalsSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney } from '../common/useMoney';
import { VarianceBadge } from '../common/VarianceBadge';
import { useHomeForecastNotice } from '../money/useForecastNotice';
import { openHome } from '../navigation/routes';
import { Card, ProgressBar, Row, StatGrid, StatTile, Text, useMenu } from '../ui';
import { useHomeMenuOptions } from './useHomeMenuOptions';

export function HomeCard({ home }: { home: Home }): ReactElement {
  const totals = useFocusedAppStore((state) => selectHomeTotals(state, home.id));
  const projectCount = useAppStore((state) => selectChildren(state, 'project', home.id).length);
  const notice = useHomeForecastNotice(home);
  const money = useMoney();
  const showMenu = useMenu();
  const options = useHomeMenuOptions(home);
  return (
    <Card onPress={() => openHome(home.id)} onLongPress={() => showMenu({ title: home.name, options })}>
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
      {notice && (
        <Text variant="captionStrong" color={notice.status.tone}>
          {`${notice.title} · ${notice.status.text}`}
        </Text>
      )}
    </Card>
  );
}
