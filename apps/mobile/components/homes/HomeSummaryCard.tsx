import type { ReactElement } from 'react';

import { selectHomeTotals } from '../../lib/store/totalsSelectors';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney } from '../common/useMoney';
import { getVarianceTone } from '../common/VarianceBadge';
import { Card, StatGrid, StatTile } from '../ui';

export function HomeSummaryCard({ homeId }: { homeId: string }): ReactElement {
  const totals = useFocusedAppStore((state) => selectHomeTotals(state, homeId));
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
    </Card>
  );
}
