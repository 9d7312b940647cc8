import type { ReactElement } from 'react';

import type { Home } from '../../lib/api/generated/client';
import { selectHomeTotals } from '../../lib/store/totalsSelectors';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney } from '../common/useMoney';
import { getVarianceTone } from '../common/VarianceBadge';
import { ForecastBanner } from '../money/ForecastBanner';
import { useHomeForecastNotice } from '../money/useForecastNotice';
import { Card, StatGrid, StatTile } from '../ui';

export function HomeSummaryCard({ home }: { home: Home }): ReactElement {
  const totals = useFocusedAppStore((state) => selectHomeTotals(state, home.id));
  const notice = useHomeForecastNotice(home);
  const money = useMoney();
  return (
    <Card>
      <StatGrid>
        <StatTile label="Budget" value={money.formatAmount(totals.budgetMinor)} />
        <StatTile label="Actual" value={money.formatAmount(totals.actualMinor)} />
        <StatTile
          label="Variance"
          value={money.formatVariance(totals.varianceMinor)}
          color={getVarianceTone(totals.varianceMinor)}
        />
        <StatTile label="Done" value={`${totals.percentDone}%`} />
      </StatGrid>
      {notice && <ForecastBanner homeId={home.id} notice={notice} />}
    </Card>
  );
}
