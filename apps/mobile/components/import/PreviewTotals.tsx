import type { ImportTotals } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';

import { useMoney } from '../common/useMoney';
import { Card, StatGrid, StatTile } from '../ui';

export function PreviewTotals({ totals }: { totals: ImportTotals }): ReactElement {
  const { formatAmount } = useMoney();
  return (
    <Card>
      <StatGrid>
        <StatTile label="Budget" value={formatAmount(totals.budgetMinor)} />
        <StatTile label="Actual" value={formatAmount(totals.actualMinor)} />
        <StatTile label="Paid" value={formatAmount(totals.paidMinor)} />
        <StatTile label="Forecast" value={formatAmount(totals.forecastMinor)} />
      </StatGrid>
    </Card>
  );
}
