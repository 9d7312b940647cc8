import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import { ENTITY_DEFINITIONS, getParentId, type Entity, type RecordOf } from './entities';
import type { Tables } from './tables';

/** Returns the ordered children of a parent that are not deleted. Homes are under null. */
export function selectChildren<E extends Entity>(
  state: AppState,
  entity: E,
  parentId: string | null,
): readonly RecordOf<E>[] {
  return state.tables[entity].listChildren(parentId);
}

export function selectHomes(state: AppState): readonly RecordOf<'home'>[] {
  return selectChildren(state, 'home', null);
}

/** Returns the record while it and all its ancestors are present and not deleted. */
export function selectVisibleRecord<E extends Entity>(
  state: AppState,
  entity: E,
  id: string,
): RecordOf<E> | undefined {
  const record = state.tables[entity].getRecord(id);
  return record?.deletedAt === null && isParentVisible(state, entity, record) ? record : undefined;
}

export function isParentVisible<E extends Entity>(state: AppState, entity: E, record: RecordOf<E>): boolean {
  const { parent } = ENTITY_DEFINITIONS[entity];
  const parentId = getParentId(entity, record);
  return !parent || parentId === null || selectVisibleRecord(state, parent.entity, parentId) !== undefined;
}

const listVisibleProjects = weakMapMemoize((homes: Tables['home'], projects: Tables['project']) =>
  homes.listChildren(null).flatMap((home) => projects.listChildren(home.id)),
);

/** Returns the visible projects of every home, in order. */
export function selectVisibleProjects(state: AppState): readonly RecordOf<'project'>[] {
  return listVisibleProjects(state.tables.home, state.tables.project);
}
