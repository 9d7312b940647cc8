import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { selectRejectedChanges } from '../../lib/store/queueSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { useSyncRefresh } from '../common/useSyncRefresh';
import { goBack } from '../navigation/routes';
import { RejectedChangeCard } from '../sync/RejectedChangeCard';
import { StatusBanner } from '../sync/StatusBanner';
import { contentStyles, EmptyState, Text } from '../ui';

export function RejectedChangesScreen(): ReactElement {
  const changes = useAppStore(selectRejectedChanges);
  const refreshProps = useSyncRefresh();

  return (
    <AppScreen title="Rejected changes" onBack={goBack} banner={<StatusBanner hidesRejections />}>
      <FlatList
        {...refreshProps}
        data={changes}
        keyExtractor={({ edit }) => edit.id}
        renderItem={({ item }) => <RejectedChangeCard change={item} />}
        contentContainerStyle={contentStyles.stack}
        ListHeaderComponent={
          changes.length > 0 ? (
            <Text color="textSecondary">
              These changes are only on this phone. They stay here until they sync or you discard them.
            </Text>
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="No rejected changes"
            message="If a change can’t be synced, it’s kept here with the reason."
            actionLabel="Go back"
            onAction={goBack}
          />
        }
      />
    </AppScreen>
  );
}
