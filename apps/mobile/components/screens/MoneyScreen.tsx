import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Home } from '../../lib/api/generated/client';
import { selectMoneySummary } from '../../lib/store/forecastSelectors';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { GroupedList } from '../common/GroupedList';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { MoneyRow } from '../money/MoneyRow';
import { buildMoneySections, collapseSections } from '../money/moneySections';
import { MoneySummaryCard } from '../money/MoneySummaryCard';
import { goBack } from '../navigation/routes';
import { EmptyState } from '../ui';
import { MissingRecordScreen } from './MissingRecordScreen';

export function MoneyScreen(): ReactElement {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const home = useAppStore((state) => selectVisibleRecord(state, 'home', homeId));
  return home ? <HomeMoney home={home} /> : <MissingRecordScreen noun="home" />;
}

function HomeMoney({ home }: { home: Home }): ReactElement {
  const summary = useFocusedAppStore((state) => selectMoneySummary(state, home));
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);
  const money = useMoney();
  const formatDate = useFormatDate();
  const sections = collapseSections(buildMoneySections(summary, money, formatDate), expandedKeys);
  const expandSection = (sectionKey: string): void => setExpandedKeys((keys) => [...keys, sectionKey]);

  return (
    <AppScreen title={`Money · ${home.name}`} onBack={goBack}>
      <GroupedList
        sections={sections}
        getSectionTitle={({ title }) => title}
        renderItem={({ item: row }) => <MoneyRow home={home} row={row} onExpand={expandSection} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <MoneySummaryCard home={home} summary={summary} />
          </View>
        }
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState
              icon="wallet-outline"
              title="Nothing paid or owed yet"
              message="Add a cost or a payment to an item, and you’ll see who you owe and what is due."
            />
          </FirstDownloadGate>
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
