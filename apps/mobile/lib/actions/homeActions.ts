import { buildCreateEdit, type EditDraft } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';
import { getNextSortIndex } from './sortIndexes';

export type ProjectInput = Pick<FieldsOf<'project'>, 'name' | 'startDate'>;

const HOME_DEFAULTS = { spendingLimitMinor: null, contingencyPercent: null };

export interface HomeActions {
  /** Resolves to the new home's id. */
  createHome(name: string): Promise<string>;
  /** Resolves to the new project's id. */
  createProject(homeId: string, input: ProjectInput): Promise<string>;
}

export function buildHomeCreateEdit(
  { services, store, getTimestamp }: ActionContext,
  name: string,
): EditDraft {
  return buildCreateEdit('home', services.createId(), {
    ...HOME_DEFAULTS,
    name,
    sortIndex: getNextSortIndex(store.getState(), 'home', null),
    createdAt: getTimestamp(),
  });
}

/** `sortOffset` orders projects that are created in one write. */
export function buildProjectCreateEdit(
  { services, store, getTimestamp }: ActionContext,
  homeId: string,
  input: ProjectInput,
  sortOffset = 0,
): EditDraft {
  return buildCreateEdit('project', services.createId(), {
    ...input,
    homeId,
    sortIndex: getNextSortIndex(store.getState(), 'project', homeId) + sortOffset,
    createdAt: getTimestamp(),
  });
}

export function createHomeActions(context: ActionContext): HomeActions {
  async function saveCreateEdit(edit: EditDraft): Promise<string> {
    await context.saveEdits([edit]);
    return edit.recordId;
  }

  return {
    createHome: (name) => saveCreateEdit(buildHomeCreateEdit(context, name)),
    createProject: (homeId, input) => saveCreateEdit(buildProjectCreateEdit(context, homeId, input)),
  };
}
