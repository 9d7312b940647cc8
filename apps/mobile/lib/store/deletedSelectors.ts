import { millisecondsInDay } from 'date-fns/constants';
import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import { ENTITY_DEFINITIONS, getParentId, type AnyRecord, type Entity } from './entities';
import type { Tables } from './tables';

export const RESTORE_PERIOD_DAYS = 30;

const RESTORABLE_ENTITIES: readonly Entity[] = [
  'home',
  'project',
  'item',
  'checklistEntry',
  'payment',
  'quote',
  'photo',
  'chatThread',
];

export interface EntityRecord {
  entity: Entity;
  record: AnyRecord;
}

export interface DeletedRecord extends EntityRecord {
  deletedAt: string;
  /** From the parent up. */
  ancestors: readonly EntityRecord[];
}

/** Returns the ancestors from the parent up, deleted or not, or null when the device lacks one of them. */
export function findAncestors(tables: Tables, entity: Entity, record: AnyRecord): EntityRecord[] | null {
  const { parent } = ENTITY_DEFINITIONS[entity];
  const parentId = getParentId(entity, record);
  if (!parent || parentId === null) return [];
  const parentRecord = tables[parent.entity].getRecord(parentId);
  if (!parentRecord) return null;
  const ancestors = findAncestors(tables, parent.entity, parentRecord);
  return ancestors && [{ entity: parent.entity, record: parentRecord }, ...ancestors];
}

const listRecentlyDeleted = weakMapMemoize((tables: Tables, now: number) => {
  const earliestTime = now - RESTORE_PERIOD_DAYS * millisecondsInDay;
  const deletedRecords: DeletedRecord[] = [];
  for (const entity of RESTORABLE_ENTITIES) {
    for (const record of tables[entity].listRecords()) {
      const { deletedAt } = record;
      if (deletedAt === null || Date.parse(deletedAt) < earliestTime) continue;
      const ancestors = findAncestors(tables, entity, record);
      if (ancestors) deletedRecords.push({ entity, record, deletedAt, ancestors });
    }
  }
  return deletedRecords.sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
});

/** Returns the records deleted within the restore period before `now`, latest first. */
export function selectRecentlyDeleted(state: AppState, now: number): readonly DeletedRecord[] {
  return listRecentlyDeleted(state.tables, now);
}
