import type { QueuedEdit } from '../store/edits';
import { getParentId } from '../store/entities';

/** Returns the edit with id `editId`, and every later edit that needs a record which those create. */
export function findEditWithDependents(queue: readonly QueuedEdit[], editId: string): QueuedEdit[] {
  const createdIds = new Set<string | null>();
  return queue.filter((edit) => {
    const isIncluded =
      edit.id === editId ||
      createdIds.has(edit.recordId) ||
      createdIds.has(getParentId(edit.entity, edit.fields));
    if (isIncluded && edit.operation === 'create') createdIds.add(edit.recordId);
    return isIncluded;
  });
}
