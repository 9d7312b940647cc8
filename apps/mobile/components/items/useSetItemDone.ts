import type { Item } from '../../lib/api/generated/client';
import { truncateText } from '../../lib/format/truncateText';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { usePaidInFullPrompt } from '../payments/usePaidInFullPrompt';
import { useUndoableAction } from '../payments/useUndoableAction';
import { playHaptic, useToast } from '../ui';

const MAX_TOAST_TITLE_LENGTH = 40;
const DONE_MESSAGES: Record<Item['kind'], string> = { task: 'marked as done', material: 'marked as bought' };

/** The returned function completes or reopens an item, and offers an Undo that restores its status. */
export function useSetItemDone(): (item: Item, isDone: boolean) => Promise<void> {
  const { updateItem, payItemInFull } = useActions();
  const askPaidInFull = usePaidInFullPrompt();
  const runAction = useRunAction();
  const runUndoableAction = useUndoableAction();
  const showToast = useToast();

  return async (item, isDone) => {
    const saveStatus = (status: Item['status']): Promise<boolean> =>
      runAction(() => updateItem(item.id, { status }));

    if (!(await saveStatus(isDone ? 'done' : 'todo'))) return;
    playHaptic(isDone ? 'success' : 'light');
    const title = truncateText(item.title, MAX_TOAST_TITLE_LENGTH);
    if (isDone && (await askPaidInFull(item))) {
      return runUndoableAction(`${title} is done and paid`, async () => {
        const undoPayment = await payItemInFull(item.id);
        return () => undoPayment().then(() => updateItem(item.id, { status: item.status }));
      });
    }
    showToast(`${title} ${isDone ? DONE_MESSAGES[item.kind] : 'reopened'}`, {
      actionLabel: 'Undo',
      onAction: () => saveStatus(item.status),
    });
  };
}
