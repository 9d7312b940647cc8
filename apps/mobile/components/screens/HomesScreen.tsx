import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { selectHomes } from '../../lib/store/recordSelectors';
import { selectNextUpcomingRow } from '../../lib/store/upcomingSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useSyncRefresh } from '../common/useSyncRefresh';
import { HomeCard } from '../homes/HomeCard';
import { useAddHome } from '../homes/useAddHome';
import { openImport } from '../import/importRoutes';
import { openHome } from '../navigation/routes';
import {
  contentStyles,
  EmptyState,
  FloatingAddButton,
  IconButton,
  SectionHeader,
  Stack,
  TextButton,
} from '../ui';
import { NextUpCard } from '../upcoming/NextUpCard';

function HomesListHeader(): ReactElement {
  const nextRow = useFocusedAppStore(selectNextUpcomingRow);
  return (
    <Stack>
      {nextRow && <NextUpCard row={nextRow} />}
      <SectionHeader title="Your homes" />
    </Stack>
  );
}

export function HomesScreen(): ReactElement {
  const homes = useAppStore(selectHomes);
  const addHome = useAddHome(openHome);
  const refreshProps = useSyncRefresh();
  const hasHomes = homes.length > 0;
  return (
    <AppScreen
      title="Lintel"
      actions={
        hasHomes && (
          <IconButton icon="search-outline" label="Search" onPress={() => router.navigate('/search')} />
        )
      }
    >
      <FlatList
        data={homes}
        contentContainerStyle={[contentStyles.stack, hasHomes && contentStyles.aboveAddButton]}
        renderItem={({ item: home }) => <HomeCard home={home} />}
        ListHeaderComponent={hasHomes ? HomesListHeader : undefined}
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState
              icon="home-outline"
              title="Plan your renovation"
              message="Start with a home, then add its projects, tasks and materials. Lintel adds up the budget as you go."
              actionLabel="Add your first home"
              onAction={addHome}
            >
              <TextButton label="Import a spreadsheet" onPress={() => openImport()} />
            </EmptyState>
          </FirstDownloadGate>
        }
        {...refreshProps}
      />
      {hasHomes && <FloatingAddButton label="Add home" onPress={addHome} />}
    </AppScreen>
  );
}
