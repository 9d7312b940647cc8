import { eq } from 'drizzle-orm';
import { deleteEmailCounters } from '../auth/rateLimiter';
import { users } from '../db/accounts';
import type { Database } from '../db/client';
import type { User } from './user';

/** Every table with user data cascades from `users`, except the rate-limit counters. */
export async function deleteAccount(database: Database, user: Pick<User, 'id' | 'email'>): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.delete(users).where(eq(users.id, user.id));
    await deleteEmailCounters(transaction, user.email);
  });
}
