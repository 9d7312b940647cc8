import { createCheckpoint, type SliceOptions } from '@lintel/slices';
import type { ImportedItem } from '@lintel/spreadsheet';
import sumBy from 'lodash/sumBy';

import { toIsoDate } from '../format/dates';
import type { ImportPlan } from '../import/importPlan';
import { buildCreateEdit, type EditDraft } from '../store/edits';
import type { ActionContext } from './actionContext';
import { buildHomeCreateEdit, buildProjectCreateEdit } from './homeActions';
import { buildPaymentCreateEdit } from './paymentEdits';
import { getNextSortIndex } from './sortIndexes';

function buildImportedItemEdits(
  context: ActionContext,
  item: ImportedItem,
  position: { projectId: string; sortIndex: number },
): EditDraft[] {
  const { createId, getTime } = context.services;
  const itemId = createId();
  return [
    buildCreateEdit('item', itemId, {
      ...position,
      kind: item.kind,
      title: item.title,
      notes: item.notes,
      supplier: item.supplier,
      budgetMinor: item.budgetMinor,
      actualMinor: item.actualMinor,
      quantity: item.quantity,
      unit: item.unit,
      unitPriceMinor: item.unitPriceMinor,
      status: item.status,
      dueAt: item.dueAt,
      reminderOffsetMin: item.reminderOffsetMin,
    }),
    ...item.checklist.map(({ text, done }, sortIndex) =>
      buildCreateEdit('checklistEntry', createId(), { itemId, text, done, sortIndex }),
    ),
    ...item.payments.map(({ kind, amountMinor, status, date }) =>
      buildPaymentCreateEdit(context, itemId, {
        kind,
        amountMinor,
        status,
        date: date ?? toIsoDate(getTime()),
        note: '',
      }),
    ),
  ];
}

/** Returns the edits that create what `plan` describes, each parent before its children. */
export async function buildImportEdits(
  context: ActionContext,
  { home, projects }: ImportPlan,
  options: SliceOptions,
): Promise<{ homeId: string; edits: EditDraft[] }> {
  const state = context.store.getState();
  const checkpoint = createCheckpoint(options);
  const itemCount = sumBy(projects, (project) => project.items.length);
  const edits: EditDraft[] = [];

  function addCreateEdit(edit: EditDraft): string {
    edits.push(edit);
    return edit.recordId;
  }

  const homeId = home.id ?? addCreateEdit(buildHomeCreateEdit(context, home.name));
  let builtItemCount = 0;
  for (const [projectIndex, { id, name, items }] of projects.entries()) {
    const projectId =
      id ?? addCreateEdit(buildProjectCreateEdit(context, homeId, { name, startDate: null }, projectIndex));
    const firstSortIndex = getNextSortIndex(state, 'item', projectId);
    for (const [itemIndex, item] of items.entries()) {
      edits.push(
        ...buildImportedItemEdits(context, item, { projectId, sortIndex: firstSortIndex + itemIndex }),
      );
      builtItemCount += 1;
      await checkpoint(builtItemCount / itemCount);
    }
  }
  return { homeId, edits };
}
