import { z } from '@hono/zod-openapi';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../auth/sessionErrors';
import { users, type UserRow } from '../db/accounts';
import type { Transaction } from '../db/client';
import { definePreparedQuery } from '../db/preparedQuery';
import { currencySchema } from '../money/currency';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    currency: currencySchema,
    premium: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .openapi('User');

export type User = z.infer<typeof userSchema>;

export function serializeUser({ id, email, currency, premium, createdAt }: UserRow): User {
  return { id, email, currency, premium, createdAt: createdAt.toISOString() };
}

const getLockQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Takes the row lock that serializes an account's writes, and returns the user as of that lock. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const [row] = await getLockQuery(transaction).execute({ userId });
  if (!row) throw createAccountDeletedError();
  return serializeUser(row);
}
