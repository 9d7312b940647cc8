import { lockUser, type User } from '../account/user';
import type { Database, Transaction } from '../db/client';
import { findAcceptedEditIds, saveAcceptedEditIds } from './acceptedEdits';
import { applyEdit, type Batch } from './batch';
import { EditRejection } from './editRejection';
import { ENTITY_NAMES, getParentReference, mapEntities } from './entities';
import { hasFreeLimit } from './freeLimits';
import { createRecordMaps, getRecordCount, saveRecords, selectRecords, type RecordMaps } from './recordStore';
import type { Edit, RejectedEdit, UnparsedEdit } from './schemas';
import { parseEdit } from './validation';

/** Reads the edits' records, their parents and what the free limits count, in one query per table. */
async function loadRecords(transaction: Transaction, owner: User, edits: Edit[]): Promise<RecordMaps> {
  const recordIds = mapEntities(() => new Set<string>());
  for (const edit of edits) {
    recordIds[edit.entity].add(edit.recordId);
    const parent = getParentReference(edit.entity, edit.fields);
    if (parent) recordIds[parent.entity].add(parent.id);
  }

  const checksFreeLimits = !owner.premium && edits.some((edit) => hasFreeLimit(edit.entity));
  const records = createRecordMaps();
  for (const entity of ENTITY_NAMES) {
    const isCounted = checksFreeLimits && hasFreeLimit(entity);
    if (recordIds[entity].size === 0 && !isCounted) continue;
    const filter = { ownerId: owner.id, ids: [...recordIds[entity]], includeUndeleted: isCounted };
    const rows = await selectRecords(transaction, entity, filter);
    records[entity] = new Map(rows.map((record) => [record.id, record]));
  }
  return records;
}

async function loadBatch(transaction: Transaction, owner: User, edits: Edit[]): Promise<Batch> {
  const hasCreate = edits.some((edit) => edit.operation === 'create');
  return {
    owner,
    now: new Date(),
    records: await loadRecords(transaction, owner, edits),
    changedRecords: createRecordMaps(),
    storedCount: hasCreate ? await getRecordCount(transaction, owner.id) : 0,
    createdCount: 0,
  };
}

function describeRejection(editId: string, error: unknown): RejectedEdit {
  if (!(error instanceof EditRejection)) throw error;
  return { id: editId, code: error.code, message: error.message };
}

async function applyEdits(transaction: Transaction, ownerId: string, edits: Edit[]): Promise<RejectedEdit[]> {
  const owner = await lockUser(transaction, ownerId);
  const editIds = edits.map((edit) => edit.id);
  const previousIds = await findAcceptedEditIds(transaction, ownerId, editIds);
  const batch = await loadBatch(transaction, owner, edits);

  const acceptedIds = new Set<string>();
  const rejectedEdits: RejectedEdit[] = [];
  for (const edit of edits) {
    // PostgreSQL returns UUIDs in lower case, while a rejection repeats the id as it was sent.
    const id = edit.id.toLowerCase();
    if (previousIds.has(id) || acceptedIds.has(id)) continue;
    try {
      applyEdit(batch, edit);
      acceptedIds.add(id);
    } catch (error) {
      rejectedEdits.push(describeRejection(edit.id, error));
    }
  }

  await saveRecords(transaction, ownerId, batch.changedRecords, batch.createdCount);
  await saveAcceptedEditIds(transaction, ownerId, [...acceptedIds]);
  return rejectedEdits;
}

/** Applies the edits in order, in one transaction, and returns those that it refused. */
export async function pushEdits(
  database: Database,
  ownerId: string,
  unparsedEdits: UnparsedEdit[],
): Promise<RejectedEdit[]> {
  const edits: Edit[] = [];
  const invalidEdits: RejectedEdit[] = [];
  for (const unparsedEdit of unparsedEdits) {
    try {
      edits.push(parseEdit(unparsedEdit));
    } catch (error) {
      invalidEdits.push(describeRejection(unparsedEdit.id, error));
    }
  }
  if (edits.length === 0) return invalidEdits;

  const rejectedEdits = await database.transaction((transaction) => applyEdits(transaction, ownerId, edits));
  return [...invalidEdits, ...rejectedEdits];
}
