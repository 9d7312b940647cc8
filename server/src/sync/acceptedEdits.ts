import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../db/preparedQuery';
import { acceptedEdits } from '../db/records';

const getSelectQuery = definePreparedQuery((database) =>
  database
    .select({ id: acceptedEdits.id })
    .from(acceptedEdits)
    .where(
      and(
        eq(acceptedEdits.ownerId, sql.placeholder('ownerId')),
        sql`${acceptedEdits.id} = any(${sql.placeholder('editIds')})`,
      ),
    )
    .prepare(UNNAMED_STATEMENT),
);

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
