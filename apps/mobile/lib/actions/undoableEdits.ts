import pick from 'lodash/pick';

import { buildDeleteEdit, type EditDraft } from '../store/edits';
import type { ActionContext } from './actionContext';

export type UndoEdits = () => Promise<void>;

/** Saves `drafts`, and resolves to a function that deletes what they created and restores what they changed. */
export async function saveUndoableEdits(
  { store, saveEdits, getTimestamp }: ActionContext,
  drafts: readonly EditDraft[],
): Promise<UndoEdits> {
  const { tables } = store.getState();
  const inverseDrafts = drafts.map(({ entity, operation, recordId, fields }): EditDraft => {
    if (operation === 'create') return buildDeleteEdit(entity, recordId, getTimestamp());
    const previousFields = pick(tables[entity].getRecord(recordId), Object.keys(fields));
    return { entity, operation, recordId, fields: previousFields };
  });
  await saveEdits(drafts);
  return () => saveEdits(inverseDrafts);
}
