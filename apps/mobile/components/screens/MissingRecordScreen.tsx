import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RESTORE_PERIOD_DAYS } from '../../lib/store/deletedSelectors';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { goBack } from '../navigation/routes';
import { EmptyState, ScreenScrollView, TextButton } from '../ui';

/** Replaces a screen whose record is not visible. */
export function MissingRecordScreen({ noun }: { noun: string }): ReactElement {
  return (
    <AppScreen title="Lintel" onBack={goBack}>
      <ScreenScrollView>
        <FirstDownloadGate>
          <EmptyState
            icon="trash-outline"
            title={`This ${noun} was deleted`}
            message={`You can restore anything from the last ${RESTORE_PERIOD_DAYS} days.`}
            actionLabel="Go back"
            onAction={goBack}
          >
            <TextButton label="Open Recently deleted" onPress={() => router.navigate('/recently-deleted')} />
          </EmptyState>
        </FirstDownloadGate>
      </ScreenScrollView>
    </AppScreen>
  );
}
