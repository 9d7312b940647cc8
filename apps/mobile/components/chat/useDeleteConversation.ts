import { RESTORE_PERIOD_DAYS } from '../../lib/store/deletedSelectors';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { useConfirm } from '../ui';

/** The returned function asks, deletes every thread of the conversation and offers Undo. */
export function useDeleteConversation(projectId: string | null): () => Promise<void> {
  const { store, actions } = useRuntime();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showUndoToast = useUndoToast();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Delete this conversation?',
      message: `Items you added from it stay. You can restore it for ${RESTORE_PERIOD_DAYS} days in Settings, under Recently deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const threads = selectChildren(store.getState(), 'chatThread', projectId);
    if (!isConfirmed || !(await runAction(() => actions.deleteConversation(projectId)))) return;
    showUndoToast('Conversation deleted', () =>
      actions.restoreRecords(threads.map((record) => ({ entity: 'chatThread', record }))),
    );
  };
}
