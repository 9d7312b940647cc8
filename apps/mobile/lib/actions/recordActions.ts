import type { EntityRecord } from '../store/deletedSelectors';
import { buildDeleteEdit, buildUpdateEdit } from '../store/edits';
import { getParentId, type Entity, type FieldsOf, type OrderedEntity } from '../store/entities';
import { selectChildren } from '../store/recordSelectors';
import type { ActionContext } from './actionContext';
import { buildMoveEdits } from './sortIndexes';

/** What a user can do to a record of any entity. */
export interface RecordActions {
  /** `changes` holds only what the user changed, so that another device's edits to other fields stand. */
  updateRecord<E extends Exclude<Entity, 'item'>>(
    entity: E,
    id: string,
    changes: Partial<FieldsOf<E>>,
  ): Promise<void>;
  deleteRecord(entity: Entity, id: string): Promise<void>;
  restoreRecord(entity: Entity, id: string): Promise<void>;
  restoreRecords(records: readonly EntityRecord[]): Promise<void>;
  /** Moves a record to the position of its sibling `targetId`. Siblings that a filter hides keep their order. */
  reorderRecord(entity: OrderedEntity, id: string, targetId: string): Promise<void>;
}

export function createRecordActions({ store, saveEdits, getTimestamp }: ActionContext): RecordActions {
  return {
    async updateRecord(entity, id, changes) {
      if (Object.keys(changes).length > 0) await saveEdits([buildUpdateEdit(entity, id, changes)]);
    },
    deleteRecord: (entity, id) => saveEdits([buildDeleteEdit(entity, id, getTimestamp())]),
    restoreRecord: (entity, id) => saveEdits([buildUpdateEdit(entity, id, {})]),
    restoreRecords: (records) =>
      saveEdits(records.map(({ entity, record }) => buildUpdateEdit(entity, record.id, {}))),
    async reorderRecord(entity, id, targetId) {
      const state = store.getState();
      const record = state.tables[entity].getRecord(id);
      if (!record) return;
      const siblings = selectChildren(state, entity, getParentId(entity, record));
      await saveEdits(buildMoveEdits(entity, siblings, id, targetId));
    },
  };
}
