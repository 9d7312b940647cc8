import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { syncStates } from '../db/records';
import { ENTITIES, ENTITY_NAMES, mapEntities, type EntityName, type Fields } from './entities';

export interface StoredRecord extends Fields {
  id: string;
  updatedAt: string;
  fieldTimestamps: Record<string, number>;
}

/** Records of each entity, by id. */
export type RecordMaps = Record<EntityName, Map<string, StoredRecord>>;

export function createRecordMaps(): RecordMaps {
  return mapEntities(() => new Map<string, StoredRecord>());
}

/** For each table, the `SET` list that replaces every non-key column with the inserted value. */
const upsertAssignments = mapEntities((entity) => {
  const { table } = ENTITIES[entity];
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => column !== table.ownerId && column !== table.id)
      .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]),
  );
});

export async function selectRecords(
  transaction: Transaction,
  ownerId: string,
  entity: EntityName,
  condition: SQL | undefined,
): Promise<StoredRecord[]> {
  const { table } = ENTITIES[entity];
  const rows = await transaction
    .select()
    .from(table)
    .where(and(eq(table.ownerId, ownerId), condition));
  return rows as StoredRecord[];
}

export async function getRecordCount(transaction: Transaction, ownerId: string): Promise<number> {
  const [state] = await transaction
    .select({ recordCount: syncStates.recordCount })
    .from(syncStates)
    .where(eq(syncStates.ownerId, ownerId));
  return state?.recordCount ?? 0;
}

/**
 * Writes `records` with new revisions and updates the account's sync state. `createdCount` of them
 * are new. Pass at most `MAX_EDITS_PER_PUSH` records, which keeps a statement well below
 * PostgreSQL's 65,535 parameters.
 *
 * The caller must hold the owner's user row lock. It makes an account's revisions commit in order,
 * without which a pull could move its cursor past a revision that is not yet visible.
 */
export async function saveRecords(
  transaction: Transaction,
  ownerId: string,
  records: RecordMaps,
  createdCount = 0,
): Promise<void> {
  const latestRevisions: Record<string, number> = {};
  for (const entity of ENTITY_NAMES) {
    if (records[entity].size === 0) continue;
    const { table } = ENTITIES[entity];
    const rows = await transaction
      .insert(table)
      .values([...records[entity].values()].map((record) => ({ ...record, ownerId, revision: sql`default` })))
      .onConflictDoUpdate({ target: [table.ownerId, table.id], set: upsertAssignments[entity] })
      .returning({ revision: table.revision });
    latestRevisions[entity] = Math.max(...rows.map((row) => row.revision as number));
  }
  if (Object.keys(latestRevisions).length === 0) return;

  await transaction
    .insert(syncStates)
    .values({ ownerId, recordCount: createdCount, latestRevisions })
    .onConflictDoUpdate({
      target: syncStates.ownerId,
      set: {
        recordCount: sql`${syncStates.recordCount} + excluded.record_count`,
        latestRevisions: sql`${syncStates.latestRevisions} || excluded.latest_revisions`,
      },
    });
}
