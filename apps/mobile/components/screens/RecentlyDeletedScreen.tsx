import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { RESTORE_PERIOD_DAYS, selectRecentlyDeleted } from '../../lib/store/deletedSelectors';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useNow } from '../common/useNow';
import { useSyncRefresh } from '../common/useSyncRefresh';
import { goBack } from '../navigation/routes';
import { DeletedRecordRow } from '../sync/DeletedRecordRow';
import { contentStyles, EmptyState, Text } from '../ui';

const HELP_TEXT = `You can restore anything you delete for ${RESTORE_PERIOD_DAYS} days, with everything that was in it.`;

export function RecentlyDeletedScreen(): ReactElement {
  const now = useNow();
  const deletedRecords = useFocusedAppStore((state) => selectRecentlyDeleted(state, now));
  const refreshProps = useSyncRefresh();

  return (
    <AppScreen title="Recently deleted" onBack={goBack}>
      <FlatList
        {...refreshProps}
        data={deletedRecords}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <DeletedRecordRow deletedRecord={item} />}
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={
          deletedRecords.length > 0 ? (
            <Text color="textSecondary" style={styles.help}>
              {HELP_TEXT}
            </Text>
          ) : undefined
        }
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState icon="trash-outline" title="Nothing deleted recently" message={HELP_TEXT} />
          </FirstDownloadGate>
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({ help: { paddingBottom: spacing.sm } });
