import { buildCreateEdit } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';
import { getNextSortIndex } from './sortIndexes';

export type ProjectInput = Pick<FieldsOf<'project'>, 'name' | 'startDate'>;

export const HOME_DEFAULTS = { spendingLimitMinor: null, contingencyPercent: null };

export interface HomeActions {
  /** Resolves to the new home's id. */
  createHome(name: string): Promise<string>;
  /** Resolves to the new project's id. */
  createProject(homeId: string, input: ProjectInput): Promise<string>;
}

export function createHomeActions({ services, store, saveEdits, getTimestamp }: ActionContext): HomeActions {
  return {
    async createHome(name) {
      const id = services.createId();
      const sortIndex = getNextSortIndex(store.getState(), 'home', null);
      await saveEdits([
        buildCreateEdit('home', id, { ...HOME_DEFAULTS, name, sortIndex, createdAt: getTimestamp() }),
      ]);
      return id;
    },
    async createProject(homeId, input) {
      const id = services.createId();
      const sortIndex = getNextSortIndex(store.getState(), 'project', homeId);
      await saveEdits([
        buildCreateEdit('project', id, { ...input, homeId, sortIndex, createdAt: getTimestamp() }),
      ]);
      return id;
    },
  };
}
