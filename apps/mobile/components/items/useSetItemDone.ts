import type { Item } from '../../lib/api/generated/client';
import { truncateText } from '../../lib/format/truncateText';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useUndoableAction } from '../common/useUndoableAction';
import { useUndoToast } from '../common/useUndoToast';
import { usePaidInFullPrompt } from '../payments/usePaidInFullPrompt';
import { playHaptic } from '../ui';

const MAX_TOAST_TITLE_LENGTH = 40;
const DONE_MESSAGES: Record<Item['kind'], string> = { task: 'marked as done', material: 'marked as bought' };

/** The returned function completes or reopens an item, and offers an Undo that restores its status. */
export function useSetItemDone(): (item: Item, isDone: boolean) => Promise<void> {
  const { updateItem, payItemInFull } = useActions();
  const askPaidInFull = usePaidInFullPrompt();
  const runAction = useRunAction();
  const runUndoableAction = useUndoableAction();
  const showUndoToast = useUndoToast();

  return async (item, isDone) => {
    const restoreStatus = (): Promise<void> => updateItem(item.id, { status: item.status });

    if (!(await runAction(() => updateItem(item.id, { status: isDone ? 'done' : 'todo' })))) return;
    playHaptic(isDone ? 'success' : 'light');
    const title = truncateText(item.title, MAX_TOAST_TITLE_LENGTH);
    if (isDone && (await askPaidInFull(item))) {
      return runUndoableAction(`${title} is done and paid`, async () => {
        const undoPayment = await payItemInFull(item.id);
        return () => undoPayment().then(restoreStatus);
      });
    }
    showUndoToast(`${title} ${isDone ? DONE_MESSAGES[item.kind] : 'reopened'}`, restoreStatus);
  };
}
