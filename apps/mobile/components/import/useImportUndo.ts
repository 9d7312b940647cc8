import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { formatCount } from '../../lib/format/counts';
import { selectRemainingItemCount, type SavedImport } from '../../lib/import/savedImport';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useFormatDate } from '../common/useFormatDate';
import { useRunAction } from '../common/useRunAction';
import { useConfirm, useToast } from '../ui';

const UNDO_PERIOD_MS = 7 * millisecondsInDay;
const RECENT_PERIOD_MS = 15 * millisecondsInMinute;

export interface ImportUndo {
  description: string;
  /** Whether the offer is still worth a banner. */
  isRecent: boolean;
  confirmUndo(): Promise<void>;
}

/** Returns the offer to undo this device's latest import, if that went to `homeId` and any of it is left. */
export function useImportUndo(homeId: string, now: number): ImportUndo | null {
  const { actions, store } = useRuntime();
  const isFocused = useIsFocused();
  const [lastImport, setLastImport] = useState<SavedImport | null>(null);
  const formatDate = useFormatDate();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();

  useEffect(() => {
    if (isFocused) actions.readLastImport().then(setLastImport, () => setLastImport(null));
  }, [actions, isFocused]);

  const isOffered = lastImport?.homeId === homeId && now - lastImport.importTime < UNDO_PERIOD_MS;
  const itemCount = useFocusedAppStore((state) =>
    isOffered ? selectRemainingItemCount(state, lastImport) : 0,
  );
  if (!isOffered || itemCount === 0) return null;

  const importedAt = formatDate(new Date(lastImport.importTime).toISOString(), 'dateTime');
  return {
    description: `${formatCount(itemCount, 'item')} imported ${importedAt}`,
    isRecent: now - lastImport.importTime < RECENT_PERIOD_MS,
    async confirmUndo() {
      const isConfirmed = await confirm({
        title: 'Undo this import?',
        message: `This moves the ${formatCount(itemCount, 'imported item')} to Recently deleted, with any changes made since. Everything else stays.`,
        confirmLabel: `Remove ${formatCount(itemCount, 'item')}`,
        isDestructive: true,
      });
      if (!isConfirmed || !(await runAction(() => actions.undoImport(lastImport)))) return;
      if (!selectVisibleRecord(store.getState(), 'home', homeId)) router.dismissTo('/');
      showToast('Import undone');
    },
  };
}
