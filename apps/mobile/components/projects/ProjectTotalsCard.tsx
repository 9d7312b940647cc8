import type { ReactElement } from 'react';

import { selectProjectTotals } from '../../lib/store/totalsSelectors';
import { openChat } from '../chat/chatRoutes';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney } from '../common/useMoney';
import { VarianceBadge } from '../common/VarianceBadge';
import { ProjectForecastBanner } from '../money/ProjectForecastBanner';
import { Button, Card, ProgressBar, Row, StatGrid, StatTile, Text } from '../ui';

export function ProjectTotalsCard({ projectId }: { projectId: string }): ReactElement {
  const totals = useFocusedAppStore((state) => selectProjectTotals(state, projectId));
  const money = useMoney();
  return (
    <Card>
      <StatGrid>
        <StatTile label="Budget" value={money.formatAmount(totals.budgetMinor)} />
        <StatTile label="Actual" value={money.formatAmount(totals.actualMinor)} />
      </StatGrid>
      <Row wrap>
        <ProgressBar fill label="Project progress" progress={totals.percentDone / 100} />
        <Text variant="caption" color="textSecondary">
          {totals.percentDone}% done
        </Text>
        <VarianceBadge varianceMinor={totals.varianceMinor} />
      </Row>
      <ProjectForecastBanner projectId={projectId} />
      <Button
        variant="outline"
        icon="sparkles-outline"
        label="Ask assistant"
        onPress={() => openChat(projectId)}
      />
    </Card>
  );
}
