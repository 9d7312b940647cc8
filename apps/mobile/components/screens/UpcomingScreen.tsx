import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatInteger } from '../../lib/format/counts';
import {
  groupByDuePeriod,
  selectUpcomingRows,
  type DuePeriod,
  type DueSection,
  type UpcomingRow,
} from '../../lib/store/upcomingSelectors';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { GroupedList } from '../common/GroupedList';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useNow } from '../common/useNow';
import { PaymentRow } from '../payments/PaymentRow';
import { EmptyState } from '../ui';
import { UpcomingItemRow } from '../upcoming/UpcomingItemRow';

const PERIOD_TITLES: Record<DuePeriod, string> = {
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  later: 'Later',
};

export function UpcomingScreen(): ReactElement {
  const rows = useFocusedAppStore(selectUpcomingRows);
  const now = useNow();
  return (
    <AppScreen title="Upcoming">
      <GroupedList<UpcomingRow, DueSection<UpcomingRow>>
        sections={groupByDuePeriod(rows, now)}
        getSectionTitle={({ key, data }) => `${PERIOD_TITLES[key]} · ${formatInteger(data.length)}`}
        renderItem={({ item: row }) =>
          'payment' in row ? <PaymentRow payment={row.payment} /> : <UpcomingItemRow item={row} now={now} />
        }
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState
              icon="calendar-outline"
              title="Nothing is due"
              message="Give a task or material a due date, or schedule a payment, and it will show up here."
              actionLabel="Go to your homes"
              onAction={() => router.navigate('/')}
            />
          </FirstDownloadGate>
        }
      />
    </AppScreen>
  );
}
