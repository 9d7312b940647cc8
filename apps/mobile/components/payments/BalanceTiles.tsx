import { calculateItemForecast } from '@lintel/budget';
import type { ReactElement } from 'react';

import type { Item } from '../../lib/api/generated/client';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { StatTile } from '../ui';
import { getOutstandingLabel } from './paymentLabels';

/** Children of `StatGrid`, shown once the item has a payment record. */
export function BalanceTiles({ item }: { item: Item }): ReactElement | null {
  const payments = useAppStore((state) => selectItemPayments(state, item.id));
  const money = useMoney();
  if (payments.length === 0) return null;

  const { paidMinor, outstandingMinor } = calculateItemForecast(item, payments);
  return (
    <>
      <StatTile label="Paid" value={money.formatAmount(paidMinor)} />
      <StatTile
        label={getOutstandingLabel(item, outstandingMinor)}
        value={money.formatAmount(Math.abs(outstandingMinor))}
      />
    </>
  );
}
