import { shallow } from 'zustand/vanilla/shallow';

import type { RecordsByEntity } from '../storage/recordStorage';
import { addMissingFields } from '../storage/schemaChanges';
import type { QueuedEdit } from '../store/edits';
import { ENTITIES, mapEntities, type AnyRecord, type Entity } from '../store/entities';
import { RecordIndex, type Tables } from '../store/tables';

/** Returns the record as screens show it. A rejected edit applies only while the server lacks the record. */
function applyQueuedEdits(
  serverRecord: AnyRecord | undefined,
  edits: readonly QueuedEdit[],
): AnyRecord | undefined {
  let record = serverRecord;
  for (const edit of edits) {
    if (edit.rejection && serverRecord) continue;
    if (!record && edit.operation === 'update') continue;
    const updatedAt = record && record.updatedAt > edit.updatedAt ? record.updatedAt : edit.updatedAt;
    // A `create` that an earlier version queued is sent as it is, and completed only for display.
    const fields = record ? edit.fields : addMissingFields(edit.entity, edit.fields);
    record = { ...record, ...fields, id: edit.recordId, updatedAt } as AnyRecord;
  }
  return record;
}

/** The server's records and the queued edits in memory, and the tables that result from both. */
export class Replica {
  private readonly entities = mapEntities((entity) => ({
    serverRecords: new Map<string, AnyRecord>(),
    editsByRecordId: new Map<string, QueuedEdit[]>(),
    /** The records whose row in `index` is out of date. */
    staleIds: [] as string[],
  }));
  private readonly index = new RecordIndex();

  setServerRecords(entity: Entity, records: readonly AnyRecord[]): void {
    const { serverRecords, staleIds } = this.entities[entity];
    for (const record of records) {
      serverRecords.set(record.id, record);
      staleIds.push(record.id);
    }
  }

  clearServerRecords(): void {
    for (const { serverRecords, staleIds } of Object.values(this.entities)) {
      for (const id of serverRecords.keys()) staleIds.push(id);
      serverRecords.clear();
    }
  }

  listServerRecords(): RecordsByEntity {
    return mapEntities((entity) => Array.from(this.entities[entity].serverRecords.values()));
  }

  countServerRecords(): number {
    return ENTITIES.reduce((count, entity) => count + this.entities[entity].serverRecords.size, 0);
  }

  appendEdits(edits: readonly QueuedEdit[]): void {
    for (const edit of edits) {
      const { editsByRecordId, staleIds } = this.entities[edit.entity];
      const recordEdits = editsByRecordId.get(edit.recordId);
      if (recordEdits) recordEdits.push(edit);
      else editsByRecordId.set(edit.recordId, [edit]);
      staleIds.push(edit.recordId);
    }
  }

  clearEdits(): void {
    for (const { editsByRecordId, staleIds } of Object.values(this.entities)) {
      for (const id of editsByRecordId.keys()) staleIds.push(id);
      editsByRecordId.clear();
    }
  }

  /**
   * Brings the tables up to date. An unchanged record or table keeps its identity, so the sync that
   * confirms an edit does not render it a second time.
   */
  refreshTables(): Tables {
    this.index.applyChanges(mapEntities((entity) => this.collectChanges(entity)));
    return this.index.getTables();
  }

  /** Empties `staleIds`, and returns those of its records that differ from the index. */
  private collectChanges(entity: Entity): Map<string, AnyRecord | undefined> {
    const { serverRecords, editsByRecordId, staleIds } = this.entities[entity];
    const table = this.index.getTables()[entity];
    const changes = new Map<string, AnyRecord | undefined>();
    for (const id of staleIds.splice(0)) {
      const record = applyQueuedEdits(serverRecords.get(id), editsByRecordId.get(id) ?? []);
      if (!shallow(record, table.getRecord(id))) changes.set(id, record);
    }
    return changes;
  }
}
