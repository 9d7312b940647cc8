import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../db/client';
import { photoFiles } from '../db/photoFiles';
import { syncStates } from '../db/records';
import { ENTITIES, ENTITY_NAMES, type EntityName } from './entities';
import { selectRecords, type StoredRecord } from './recordStore';

/** Binds `ids` as one array. `inArray` binds a parameter for each, and a statement takes at most 65,535. */
function buildIdCondition(column: PgColumn, ids: unknown[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

/** Erases the records that match `condition`, with their descendants and photo files. */
async function eraseRecords(
  transaction: Transaction,
  ownerId: string,
  entity: EntityName,
  condition: SQL,
): Promise<void> {
  const { table } = ENTITIES[entity];
  const rows = await transaction
    .delete(table)
    .where(and(eq(table.ownerId, ownerId), condition))
    .returning({ id: table.id });
  const ids = rows.map((row) => row.id);
  if (ids.length === 0) return;

  await transaction
    .update(syncStates)
    .set({ recordCount: sql`${syncStates.recordCount} - ${ids.length}` })
    .where(eq(syncStates.ownerId, ownerId));
  if (entity === 'photo') {
    await transaction
      .delete(photoFiles)
      .where(and(eq(photoFiles.ownerId, ownerId), buildIdCondition(photoFiles.photoId, ids)));
  }
  for (const childEntity of ENTITY_NAMES) {
    const { parent, table: childTable } = ENTITIES[childEntity];
    const parentIdColumn = parent?.entity === entity && getTableColumns(childTable)[parent.field];
    if (!parentIdColumn) continue;
    await eraseRecords(transaction, ownerId, childEntity, buildIdCondition(parentIdColumn, ids));
  }
}

/**
 * Erases each of `records` that is deleted, or else its nearest deleted ancestor, so that a restore cannot
 * bring back a record with a part missing. Returns false if one of them is visible and therefore remains.
 *
 * A pull does not report erased records, so every device must download its records again.
 * The caller must hold the owner's user row lock.
 */
export async function eraseDeletedRecords(
  transaction: Transaction,
  ownerId: string,
  entity: EntityName,
  records: StoredRecord[],
): Promise<boolean> {
  const { table, parent } = ENTITIES[entity];
  const deletedIds = records.filter((record) => record.deletedAt).map((record) => record.id);
  if (deletedIds.length > 0) {
    await eraseRecords(transaction, ownerId, entity, buildIdCondition(table.id, deletedIds));
  }

  const remainingRecords = records.filter((record) => !record.deletedAt);
  if (remainingRecords.length === 0) return true;
  if (!parent) return false;
  const ids = remainingRecords.map((record) => record[parent.field] as string);
  const parents = await selectRecords(transaction, parent.entity, { ownerId, ids, includeUndeleted: false });
  return eraseDeletedRecords(transaction, ownerId, parent.entity, parents);
}
