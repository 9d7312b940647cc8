import { EditRejection } from './editRejection';
import { ENTITIES, getParentReference, type EntityName } from './entities';
import { findFreeLimitError } from './freeLimits';
import { MAX_RECORDS_PER_ACCOUNT } from './limits';
import { mergeEdit } from './merge';
import type { RecordMaps } from './recordStore';
import { rescaleFields } from './rescale';
import type { Edit } from './schemas';
import { findRecordError } from './validation';

/** The in-memory state of one push, between reading the records and writing them back. */
export interface Batch {
  owner: { currency: string; premium: boolean };
  now: Date;
  /** The records that the edits depend on, with the edits so far applied. */
  records: RecordMaps;
  changedRecords: RecordMaps;
  /** The account's record count before the push. Only read when the push has a `create`. */
  storedCount: number;
  createdCount: number;
}

function assertRecordExists(batch: Batch, entity: EntityName, id: string): void {
  if (!batch.records[entity].has(id)) {
    throw new EditRejection('not_found', `The ${ENTITIES[entity].label} was not found in your account.`);
  }
}

function assertBelowRecordLimit(batch: Batch): void {
  if (batch.storedCount + batch.createdCount >= MAX_RECORDS_PER_ACCOUNT) {
    const limit = MAX_RECORDS_PER_ACCOUNT.toLocaleString('en-US');
    throw new EditRejection('limit_reached', `An account holds at most ${limit} records.`);
  }
}

/**
 * Applies `edit` to `batch`, or throws an `EditRejection` and leaves `batch` as it was.
 * A `create` for a record that exists is merged like an `update`.
 */
export function applyEdit(batch: Batch, edit: Edit): void {
  const { entity, recordId } = edit;
  if (edit.operation === 'update') assertRecordExists(batch, entity, recordId);
  const parent = getParentReference(entity, edit.fields);
  if (parent) assertRecordExists(batch, parent.entity, parent.id);

  const current = batch.records[entity].get(recordId);
  const fields = rescaleFields(entity, edit.fields, edit.currency, batch.owner.currency);
  const merged = mergeEdit(current, { ...edit, fields }, batch.now);
  if (!merged) return;

  const recordError = findRecordError(entity, merged);
  if (recordError) throw new EditRejection('invalid', recordError);
  const limitError = batch.owner.premium ? undefined : findFreeLimitError(batch.records, entity, merged);
  if (limitError) throw new EditRejection('limit_reached', limitError);

  if (!current) {
    assertBelowRecordLimit(batch);
    batch.createdCount += 1;
  }
  batch.records[entity].set(recordId, merged);
  batch.changedRecords[entity].set(recordId, merged);
}
