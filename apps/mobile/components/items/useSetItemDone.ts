import type { Item } from '../../lib/api/generated/client';
import { truncateText } from '../../lib/format/truncateText';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { playHaptic, useToast } from '../ui';

const MAX_TOAST_TITLE_LENGTH = 40;
const DONE_MESSAGES: Record<Item['kind'], string> = { task: 'marked as done', material: 'marked as bought' };

/** The returned function completes or reopens an item, and offers an Undo that restores its status. */
export function useSetItemDone(): (item: Item, isDone: boolean) => Promise<void> {
  const { updateItem } = useActions();
  const runAction = useRunAction();
  const showToast = useToast();

  return async (item, isDone) => {
    const saveStatus = (status: Item['status']): Promise<boolean> =>
      runAction(() => updateItem(item.id, { status }));

    if (!(await saveStatus(isDone ? 'done' : 'todo'))) return;
    playHaptic(isDone ? 'success' : 'light');
    showToast(
      `${truncateText(item.title, MAX_TOAST_TITLE_LENGTH)} ${isDone ? DONE_MESSAGES[item.kind] : 'reopened'}`,
      {
        actionLabel: 'Undo',
        onAction: () => saveStatus(item.status),
      },
    );
  };
}
