import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import type { QueuedEdit, Rejection } from './edits';
import { getParentId } from './entities';

/** A rejected edit that does not follow from an earlier one. */
export interface RejectedChange {
  edit: QueuedEdit;
  rejection: Rejection;
  /** The later edits that need a record which `edit` creates, directly or through each other. */
  dependentEdits: QueuedEdit[];
}

const summarizeQueue = weakMapMemoize((queue: readonly QueuedEdit[]) => {
  const rejectedChanges: RejectedChange[] = [];
  const changesByCreatedId = new Map<string | null, RejectedChange>();
  let waitingEditCount = 0;

  for (const edit of queue) {
    let change =
      changesByCreatedId.get(edit.recordId) ?? changesByCreatedId.get(getParentId(edit.entity, edit.fields));
    if (change) {
      change.dependentEdits.push(edit);
    } else if (edit.rejection) {
      change = { edit, rejection: edit.rejection, dependentEdits: [] };
      rejectedChanges.push(change);
    } else {
      waitingEditCount += 1;
    }
    if (change && edit.operation === 'create') changesByCreatedId.set(edit.recordId, change);
  }
  return { rejectedChanges, waitingEditCount };
});

export function selectRejectedChanges(state: AppState): readonly RejectedChange[] {
  return summarizeQueue(state.queue).rejectedChanges;
}

export function selectRejectedChangeCount(state: AppState): number {
  return selectRejectedChanges(state).length;
}

/** Counts the queued edits that need only a successful sync. */
export function selectWaitingEditCount(state: AppState): number {
  return summarizeQueue(state.queue).waitingEditCount;
}
