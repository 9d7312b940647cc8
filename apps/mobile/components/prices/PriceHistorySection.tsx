import { buildPriceHistory, calculateItemActual, hasItemActual } from '@lintel/budget';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../lib/api/generated/client';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { ListRow, SectionHeader } from '../ui';
import { PriceHistoryRow } from './PriceHistoryRow';

export function PriceHistorySection({ item }: { item: Item }): ReactElement | null {
  const changes = useAppStore((state) => selectChildren(state, 'priceChange', item.id));
  const money = useMoney();
  if (changes.length === 0 || !hasItemActual(item)) return null;

  const { originalMinor, entries } = buildPriceHistory(calculateItemActual(item), changes);
  return (
    <View>
      <SectionHeader title="Price history" />
      <ListRow title="Original price" value={money.formatAmount(originalMinor)} />
      {entries.map((entry, index) => (
        <PriceHistoryRow key={entry.change?.id ?? index} entry={entry} />
      ))}
    </View>
  );
}
