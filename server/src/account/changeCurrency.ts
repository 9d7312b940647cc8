import { eq } from 'drizzle-orm';
import { deleteOtherSessions } from '../auth/sessions';
import { users } from '../db/accounts';
import type { Database } from '../db/client';
import { getCurrencyExponent } from '../money/currency';
import { rescaleRecords } from '../sync/rescaleRecords';
import { lockUser, type User } from './user';

interface CurrencyChange {
  userId: string;
  currency: string;
  currentTokenHash: string;
}

/** Amounts keep their face value: USD 1,000.00 becomes JPY 1,000. No exchange rate applies. */
export function changeCurrency(
  database: Database,
  { userId, currency, currentTokenHash }: CurrencyChange,
): Promise<User> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (getCurrencyExponent(user.currency) !== getCurrencyExponent(currency)) {
      await rescaleRecords(transaction, userId, user.currency, currency);
      // Other devices hold amounts in the old minor unit. Signing in makes them download the records again.
      await deleteOtherSessions(transaction, userId, currentTokenHash);
    }
    await transaction.update(users).set({ currency }).where(eq(users.id, userId));
    return { ...user, currency };
  });
}
