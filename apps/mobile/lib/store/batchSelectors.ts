import { weakMapMemoize } from 'reselect';

import type { Project } from '../api/generated/client';
import type { AppState } from './appStore';
import type { ItemBatch } from './itemBatches';
import { selectChildren, selectVisibleProjects } from './recordSelectors';
import type { Tables } from './tables';

const listBatches = weakMapMemoize((projects: readonly Project[], batches: Tables['itemBatch']) =>
  projects.flatMap((project) => batches.listChildren(project.id)),
);

export function selectProjectBatches(state: AppState, projectId: string): readonly ItemBatch[] {
  return state.tables.itemBatch.listChildren(projectId);
}

export function selectHomeBatches(state: AppState, homeId: string): readonly ItemBatch[] {
  return listBatches(selectChildren(state, 'project', homeId), state.tables.itemBatch);
}

/** Returns the batches of every home, in order. */
export function selectVisibleBatches(state: AppState): readonly ItemBatch[] {
  return listBatches(selectVisibleProjects(state), state.tables.itemBatch);
}
