import upperFirst from 'lodash/upperFirst';

import type { Entity } from '../../lib/store/entities';
import { useActions } from '../app/runtimeContext';
import { useConfirm } from '../ui';
import { useRunAction } from './useRunAction';
import { useUndoToast } from './useUndoToast';

interface DeleteRequest {
  entity: Entity;
  id: string;
  /** What the user calls this kind of record, in lower case. */
  noun: string;
  /** Names the record and says what goes with it. */
  message: string;
}

/** The returned function asks, deletes and offers Undo. It resolves to whether the record was deleted. */
export function useDeleteRecord(): (request: DeleteRequest) => Promise<boolean> {
  const { deleteRecord, restoreRecord } = useActions();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showUndoToast = useUndoToast();

  return async ({ entity, id, noun, message }) => {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await runAction(() => deleteRecord(entity, id)))) return false;
    showUndoToast(`${upperFirst(noun)} deleted`, () => restoreRecord(entity, id));
    return true;
  };
}
