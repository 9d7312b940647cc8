import type { ChecklistEntry } from '../../lib/api/generated/client';
import { selectCompletableItem } from '../../lib/store/itemSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSetItemDone } from '../items/useSetItemDone';
import { useConfirm } from '../ui';

/** The returned function ticks or unticks an entry, and offers to complete the item after the last tick. */
export function useSetEntryDone(): (entry: ChecklistEntry, done: boolean) => Promise<void> {
  const { store, actions } = useRuntime();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const setItemDone = useSetItemDone();

  return async (entry, done) => {
    if (!(await runAction(() => actions.setChecklistEntryDone(entry, done)))) return;
    const item = selectCompletableItem(store.getState(), entry.itemId);
    if (!item) return;
    const isConfirmed = await confirm({
      title: 'Mark done?',
      message: `Every step of “${item.title}” is ticked.`,
      confirmLabel: 'Mark done',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) await setItemDone(item, true);
  };
}
