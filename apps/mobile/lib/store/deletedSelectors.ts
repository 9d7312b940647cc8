import { millisecondsInDay } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import { compareRecords, ENTITY_DEFINITIONS, getParentId, type AnyRecord, type Entity } from './entities';
import type { Tables } from './tables';

export const RESTORE_PERIOD_DAYS = 30;

/** From this many siblings deleted by one action, they share an entry. Other entities are never grouped. */
const MIN_GROUP_SIZES: Partial<Record<Entity, number>> = {
  item: 4,
  // A project's threads are one conversation.
  chatThread: 2,
};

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
  /** The siblings that the same action deleted, which this entry also stands for. */
  groupedRecords: readonly EntityRecord[];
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

/** Undoing an import deletes up to thousands of a project's items with one timestamp. */
function groupBulkDeletes(deletedRecords: readonly DeletedRecord[]): DeletedRecord[] {
  const groups = groupBy(
    deletedRecords,
    ({ entity, record, deletedAt }) => `${entity}/${getParentId(entity, record)}/${deletedAt}`,
  );
  return Object.values(groups).flatMap((group) => {
    const minGroupSize = group[0] && MIN_GROUP_SIZES[group[0].entity];
    if (!minGroupSize || group.length < minGroupSize) return group;
    const [firstRecord, ...groupedRecords] = group.sort((first, second) =>
      compareRecords(first.entity, first.record, second.record),
    );
    return firstRecord ? { ...firstRecord, groupedRecords } : [];
  });
}

const listRecentlyDeleted = weakMapMemoize((tables: Tables, now: number) => {
  const earliestTime = now - RESTORE_PERIOD_DAYS * millisecondsInDay;
  const deletedRecords: DeletedRecord[] = [];
  for (const entity of RESTORABLE_ENTITIES) {
    for (const record of tables[entity].listRecords()) {
      const { deletedAt } = record;
      if (deletedAt === null || Date.parse(deletedAt) < earliestTime) continue;
      const ancestors = findAncestors(tables, entity, record);
      if (ancestors) deletedRecords.push({ entity, record, deletedAt, ancestors, groupedRecords: [] });
    }
  }
  return groupBulkDeletes(deletedRecords).sort(
    (first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt),
  );
});

/** Returns the records deleted within the restore period before `now`, latest first. */
export function selectRecentlyDeleted(state: AppState, now: number): readonly DeletedRecord[] {
  return listRecentlyDeleted(state.tables, now);
}
