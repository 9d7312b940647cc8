import pick from 'lodash/pick';

import { buildDeleteEdit, type EditDraft } from '../store/edits';
import type { ActionContext } from './actionContext';

export type Undo = () => Promise<void>;

/** Saves `drafts`. The result deletes the records that they created and restores the fields that they set. */
export async function saveReversibleEdits(
  context: ActionContext,
  drafts: readonly EditDraft[],
): Promise<Undo> {
  const { tables } = context.store.getState();
  const inverseDrafts = drafts.map((draft) =>
    draft.operation === 'create'
      ? buildDeleteEdit(draft.entity, draft.recordId, context.getTimestamp())
      : { ...draft, fields: pick(tables[draft.entity].getRecord(draft.recordId), Object.keys(draft.fields)) },
  );
  await context.saveEdits(drafts);
  return () => context.saveEdits(inverseDrafts);
}
