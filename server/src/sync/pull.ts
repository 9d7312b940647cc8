import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import { serializeUser } from '../account/user';
import { createAccountDeletedError } from '../auth/sessionErrors';
import { usageCounters, users, type UserRow } from '../db/accounts';
import type { Database, Transaction } from '../db/client';
import { definePreparedQuery } from '../db/preparedQuery';
import { syncStates } from '../db/records';
import { ENTITIES, ENTITY_NAMES, mapEntities, type EntityName, type Fields } from './entities';
import { FREE_LIMITS, getUsageMonth, MAX_RECORDS_PER_PAGE } from './limits';
import { recordSchemas, type SyncPage } from './schemas';

interface AccountState {
  user: UserRow;
  latestRevisions: Record<string, number> | null;
  aiMessages: number | null;
}

interface Change {
  entity: EntityName;
  revision: number;
  record: Fields;
}

/** For each entity, the columns that its record schema exposes. */
const recordColumns = mapEntities((entity) => {
  const columns = Object.entries(getTableColumns(ENTITIES[entity].table));
  return Object.fromEntries(columns.filter(([field]) => field in recordSchemas[entity].shape));
});

const getAccountQuery = definePreparedQuery((database) =>
  database
    .select({
      user: users,
      latestRevisions: syncStates.latestRevisions,
      aiMessages: usageCounters.aiMessages,
    })
    .from(users)
    .leftJoin(syncStates, eq(syncStates.ownerId, users.id))
    .leftJoin(
      usageCounters,
      and(eq(usageCounters.userId, users.id), eq(usageCounters.month, sql.placeholder('month'))),
    )
    .where(eq(users.id, sql.placeholder('ownerId')))
    .prepare('select_account_state'),
);

async function readAccount(
  database: Database | Transaction,
  ownerId: string,
  month: string,
): Promise<AccountState> {
  const [account] = await getAccountQuery(database).execute({ ownerId, month });
  if (!account) throw createAccountDeletedError();
  return account;
}

function listChangedEntities(account: AccountState, since: number): EntityName[] {
  return ENTITY_NAMES.filter((entity) => (account.latestRevisions?.[entity] ?? 0) > since);
}

/** Returns the first revision after this page, if there is one, so that no table is read beyond it. */
async function findNextPageRevision(
  transaction: Transaction,
  account: AccountState,
  since: number,
): Promise<number | undefined> {
  const revisionQueries = listChangedEntities(account, since).map((entity) => {
    const { table } = ENTITIES[entity];
    return transaction
      .select({ revision: table.revision })
      .from(table)
      .where(and(eq(table.ownerId, account.user.id), gt(table.revision, since)))
      .orderBy(table.revision)
      .limit(MAX_RECORDS_PER_PAGE + 1);
  });
  const [row] = await transaction
    .select({ revision: sql`revision`.mapWith(Number) })
    .from(sql`(${sql.join(revisionQueries, sql` union all `)}) as revisions`)
    .orderBy(sql`revision`)
    .offset(MAX_RECORDS_PER_PAGE)
    .limit(1);
  return row?.revision;
}

/** Returns changes in revision order: a whole page, and one more if more exist. */
async function selectChanges(
  transaction: Transaction,
  account: AccountState,
  since: number,
): Promise<Change[]> {
  const maxRevision = (await findNextPageRevision(transaction, account, since)) ?? Number.MAX_SAFE_INTEGER;
  const changes: Change[] = [];
  for (const entity of listChangedEntities(account, since)) {
    const { table } = ENTITIES[entity];
    const rows = await transaction
      .select({ ...recordColumns[entity], revision: table.revision })
      .from(table)
      .where(
        and(eq(table.ownerId, account.user.id), gt(table.revision, since), lte(table.revision, maxRevision)),
      );
    for (const { revision, ...record } of rows) {
      changes.push({ entity, revision: revision as number, record });
    }
  }
  return changes.sort((first, second) => first.revision - second.revision);
}

function buildPage(account: AccountState, month: string, since: number, changes: Change[]): SyncPage {
  const pageChanges = changes.slice(0, MAX_RECORDS_PER_PAGE);
  const records = mapEntities((): Fields[] => []);
  for (const { entity, record } of pageChanges) records[entity].push(record);

  return {
    user: serializeUser(account.user),
    usage: { month, aiMessages: account.aiMessages ?? 0 },
    limits: FREE_LIMITS,
    records,
    cursor: pageChanges.at(-1)?.revision ?? since,
    hasMore: changes.length > MAX_RECORDS_PER_PAGE,
    serverTime: new Date().toISOString(),
  };
}

export async function pullChanges(database: Database, ownerId: string, since: number): Promise<SyncPage> {
  const month = getUsageMonth(new Date());
  const account = await readAccount(database, ownerId, month);
  if (listChangedEntities(account, since).length === 0) return buildPage(account, month, since, []);

  // The account is read again because it must share the records' snapshot. Otherwise a push
  // that commits between two queries could leave a change behind the cursor.
  return database.transaction(
    async (transaction) => {
      const snapshot = await readAccount(transaction, ownerId, month);
      return buildPage(snapshot, month, since, await selectChanges(transaction, snapshot, since));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
