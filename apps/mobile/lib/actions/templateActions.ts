import type { BudgetedTemplateItem } from '@lintel/budget';

import { buildCreateEdit } from '../store/edits';
import type { ActionContext } from './actionContext';
import { buildProjectCreateEdit, type ProjectInput } from './homeActions';
import { buildItemCreateEdits } from './itemActions';

export interface TemplateActions {
  /** Saves the project, `items` and their checklists in one write. Resolves to the new project's id. */
  createProjectFromTemplate(
    homeId: string,
    input: ProjectInput,
    items: readonly BudgetedTemplateItem[],
  ): Promise<string>;
}

export function createTemplateActions(context: ActionContext): TemplateActions {
  const { services, saveEdits } = context;
  return {
    async createProjectFromTemplate(homeId, input, items) {
      const projectEdit = buildProjectCreateEdit(context, homeId, input);
      const projectId = projectEdit.recordId;
      const itemInputs = items.map(({ kind, title, budgetMinor }) => ({ kind, title, budgetMinor }));
      const itemEdits = buildItemCreateEdits(context, projectId, itemInputs);
      const checklistEdits = itemEdits.flatMap(({ recordId: itemId }, itemIndex) =>
        (items[itemIndex]?.checklist ?? []).map((text, sortIndex) =>
          buildCreateEdit('checklistEntry', services.createId(), { itemId, text, done: false, sortIndex }),
        ),
      );
      await saveEdits([projectEdit, ...itemEdits, ...checklistEdits]);
      return projectId;
    },
  };
}
