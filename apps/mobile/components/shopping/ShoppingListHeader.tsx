import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount } from '../../lib/format/counts';
import { selectHomes } from '../../lib/store/recordSelectors';
import type { ShoppingList } from '../../lib/store/shoppingSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { Card, SegmentedControl, Stack, StatGrid, StatTile, Text } from '../ui';
import { RecordPickerField } from './RecordPickerField';

const MAX_SEGMENT_COUNT = 3;

function showHome(homeId: string): void {
  router.setParams({ homeId });
}

function HomeSwitcher({ homeId }: { homeId: string }): ReactElement | null {
  const homes = useAppStore(selectHomes);
  if (homes.length < 2) return null;
  if (homes.length > MAX_SEGMENT_COUNT) {
    return <RecordPickerField label="Home" records={homes} selectedId={homeId} onChange={showHome} />;
  }
  const options = homes.map(({ id, name }) => ({ value: id, label: name }));
  return <SegmentedControl label="Home" options={options} value={homeId} onChange={showHome} />;
}

export function ShoppingListHeader({ homeId, list }: { homeId: string; list: ShoppingList }): ReactElement {
  const money = useMoney();
  return (
    <Stack style={styles.header}>
      <HomeSwitcher homeId={homeId} />
      {list.sections.length > 0 && (
        <Card>
          <StatGrid>
            <StatTile label="To buy" value={formatCount(list.toBuyCount, 'item')} />
            <StatTile label="Expected cost" value={money.formatAmount(list.expectedCostMinor)} />
          </StatGrid>
          {list.orderedCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {`Not counting ${formatCount(list.orderedCount, 'item')} already ordered`}
            </Text>
          )}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
