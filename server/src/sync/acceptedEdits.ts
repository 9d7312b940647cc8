import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { definePreparedQuery } from '../db/preparedQuery';
import { acceptedEdits } from '../db/records';

// The lateral join with a limit makes one index lookup for each id. For `id = any(...)`, PostgreSQL
// scans the account's whole history whenever its statistics underestimate the account.
const getSelectQuery = definePreparedQuery((database) => {
  const match = database
    .select({ id: acceptedEdits.id })
    .from(acceptedEdits)
    .where(and(eq(acceptedEdits.ownerId, sql.placeholder('ownerId')), eq(acceptedEdits.id, sql`edit_id`)))
    .limit(1)
    .as('match');
  return database
    .select({ id: match.id })
    .from(sql`unnest(${sql.placeholder('editIds')}::uuid[]) as edit_id`)
    .crossJoinLateral(match)
    .prepare('select_accepted_edits');
});

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(acceptedEdits)
    .select(sql`select ${sql.placeholder('ownerId')}::uuid, unnest(${sql.placeholder('editIds')}::uuid[])`)
    .prepare('insert_accepted_edits'),
);

/** Returns those of `editIds` that an earlier push accepted, in lower case. */
export async function findAcceptedEditIds(
  transaction: Transaction,
  ownerId: string,
  editIds: string[],
): Promise<Set<string>> {
  const rows = await getSelectQuery(transaction).execute({ ownerId, editIds });
  return new Set(rows.map((row) => row.id));
}

export async function saveAcceptedEditIds(
  transaction: Transaction,
  ownerId: string,
  editIds: string[],
): Promise<void> {
  if (editIds.length > 0) await getInsertQuery(transaction).execute({ ownerId, editIds });
}
