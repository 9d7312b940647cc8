import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { definePreparedQuery } from '../db/preparedQuery';
import { NEXT_REVISION, syncStates } from '../db/records';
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

/** PostgreSQL plans an unnamed statement for each call's values, instead of caching one plan for all. */
const UNNAMED_STATEMENT = '';

const selectQueryGetters = mapEntities((entity) =>
  definePreparedQuery((database) => {
    const { table } = ENTITIES[entity];
    const isSelected = or(
      sql`${table.id} = any(${sql.placeholder('ids')})`,
      and(sql`${sql.placeholder('includeUndeleted')}`, isNull(table.deletedAt)),
    );
    return database
      .select()
      .from(table)
      .where(and(eq(table.ownerId, sql.placeholder('ownerId')), isSelected))
      .prepare(UNNAMED_STATEMENT);
  }),
);

/** Takes one array for each column, so the statement is the same for any number of records. */
const upsertQueryGetters = mapEntities((entity) =>
  definePreparedQuery((database) => {
    const { table } = ENTITIES[entity];
    const columns = Object.entries(getTableColumns(table));
    const insertedValues = columns.map(([field, column]) =>
      column === table.revision
        ? NEXT_REVISION
        : sql`unnest(${sql.placeholder(field)}::${sql.raw(column.getSQLType())}[])`,
    );
    const assignments = columns
      .filter(([, column]) => column !== table.ownerId && column !== table.id)
      .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`] as const);

    return database
      .insert(table)
      .select(sql`select ${sql.join(insertedValues, sql`, `)}`)
      .onConflictDoUpdate({ target: [table.ownerId, table.id], set: Object.fromEntries(assignments) })
      .returning({ revision: table.revision })
      .prepare(`upsert_${entity}`);
  }),
);

const getSyncStateUpsertQuery = definePreparedQuery((database) =>
  database
    .insert(syncStates)
    .values({
      ownerId: sql.placeholder('ownerId'),
      recordCount: sql.placeholder('createdCount'),
      latestRevisions: sql.placeholder('latestRevisions'),
    })
    .onConflictDoUpdate({
      target: syncStates.ownerId,
      set: {
        recordCount: sql`${syncStates.recordCount} + excluded.record_count`,
        latestRevisions: sql`${syncStates.latestRevisions} || excluded.latest_revisions`,
      },
    })
    .prepare('upsert_sync_state'),
);

/** Returns the records with `ids` and, if `includeUndeleted` is set, every record that is not deleted. */
export async function selectRecords(
  transaction: Transaction,
  entity: EntityName,
  filter: { ownerId: string; ids: string[]; includeUndeleted: boolean },
): Promise<StoredRecord[]> {
  return (await selectQueryGetters[entity](transaction).execute(filter)) as StoredRecord[];
}

export async function getRecordCount(transaction: Transaction, ownerId: string): Promise<number> {
  const [state] = await transaction
    .select({ recordCount: syncStates.recordCount })
    .from(syncStates)
    .where(eq(syncStates.ownerId, ownerId));
  return state?.recordCount ?? 0;
}

function buildColumnArrays(entity: EntityName, rows: Fields[]): Record<string, unknown[]> {
  return Object.fromEntries(
    Object.entries(getTableColumns(ENTITIES[entity].table)).map(([field, column]) => [
      field,
      rows.map((row) => (row[field] === null ? null : column.mapToDriverValue(row[field]))),
    ]),
  );
}

/**
 * Writes `records` with new revisions and updates the account's sync state. `createdCount` of them
 * are new.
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
    const rows = [...records[entity].values()].map((record) => ({ ...record, ownerId }));
    const savedRows = await upsertQueryGetters[entity](transaction).execute(buildColumnArrays(entity, rows));
    latestRevisions[entity] = Math.max(...savedRows.map((row) => row.revision as number));
  }
  if (Object.keys(latestRevisions).length === 0) return;

  await getSyncStateUpsertQuery(transaction).execute({ ownerId, createdCount, latestRevisions });
}
