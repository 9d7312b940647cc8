import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  groupByDuePeriod,
  selectDueItems,
  type DueItem,
  type DuePeriod,
  type DueSection,
} from '../../lib/store/upcomingSelectors';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { GroupedList } from '../common/GroupedList';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useNow } from '../common/useNow';
import { EmptyState } from '../ui';
import { UpcomingItemRow } from '../upcoming/UpcomingItemRow';

const PERIOD_TITLES: Record<DuePeriod, string> = {
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  later: 'Later',
};

export function UpcomingScreen(): ReactElement {
  const dueItems = useFocusedAppStore(selectDueItems);
  const now = useNow();
  return (
    <AppScreen title="Upcoming">
      <GroupedList<DueItem, DueSection<DueItem>>
        sections={groupByDuePeriod(dueItems, now)}
        getSectionTitle={({ key, data }) => `${PERIOD_TITLES[key]} · ${data.length}`}
        renderItem={({ item }) => <UpcomingItemRow item={item} now={now} />}
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState
              icon="calendar-outline"
              title="Nothing is due"
              message="Give a task or material a due date and it will show up here."
              actionLabel="Go to your homes"
              onAction={() => router.navigate('/')}
            />
          </FirstDownloadGate>
        }
      />
    </AppScreen>
  );
}
