import { useState } from 'react';

import { formatCount } from '../../lib/format/counts';
import type { ImportPlan } from '../../lib/import/importPlan';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSingleFlight } from '../forms/useSingleFlight';
import { useConfirm, useToast } from '../ui';
import { useSlicedTask } from './useSlicedTask';

/** The part of the progress bar for building the edits. The write, which reports nothing, takes the rest. */
const BUILD_PROGRESS_SHARE = 0.8;

interface SaveImportState {
  /** Null before a save and after a failed one. It stays at 1 while the screen closes. */
  saveProgress: number | null;
  savePlan(plan: ImportPlan, duplicateCount: number): Promise<void>;
}

export function useSaveImport(onSaved: (homeId: string) => void): SaveImportState {
  const { saveImport } = useActions();
  const { progress, runTask } = useSlicedTask();
  const [isSaved, setIsSaved] = useState(false);
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmDuplicates({ home }: ImportPlan, duplicateCount: number): Promise<boolean> {
    return confirm({
      title: `Import ${formatCount(duplicateCount, 'item')} again?`,
      message: `What “${home.name}” already has would be counted twice in its totals.`,
      confirmLabel: 'Import anyway',
    });
  }

  async function writePlan(plan: ImportPlan): Promise<void> {
    const savedImport = await runTask(async (options) => {
      const result = await saveImport(plan, options);
      setIsSaved(true);
      return result;
    });
    if (!savedImport) return;
    onSaved(savedImport.homeId);
    showToast(`Imported ${formatCount(savedImport.itemIds.length, 'item')}`);
  }

  const buildProgress = progress === null ? null : progress * BUILD_PROGRESS_SHARE;

  return {
    saveProgress: isSaved ? 1 : buildProgress,
    savePlan: (plan, duplicateCount) =>
      runOnce(async () => {
        if (duplicateCount === 0 || (await confirmDuplicates(plan, duplicateCount)))
          await runAction(() => writePlan(plan));
      }),
  };
}
