import { randomUUID } from 'node:crypto';
import { and, eq, isNull, lte, not, sql, type SQL } from 'drizzle-orm';
import { lockUser, type User } from '../account/user';
import { usageCounters } from '../db/accounts';
import { chatRequests } from '../db/chatRequests';
import type { Database, Transaction } from '../db/client';
import { ApiError } from '../http/errors';
import { FREE_LIMITS, getUsageMonth } from '../sync/limits';
import { rescaleReply } from './reply';
import type { ChatReply } from './schemas';

// Longer than MAX_ASSISTANT_TIMEOUT_MS, so only the reservation of a dead or stalled instance expires.
const RESERVATION_TTL = '30 seconds';
const STORED_REPLY_TTL = '7 days';

// The database's clock is the one that all instances share. now() would predate the wait for the user lock.
const isExpired = lte(chatRequests.expiresAt, sql`statement_timestamp()`);

function buildExpiry(ttl: string): SQL {
  return sql`statement_timestamp() + ${ttl}::interval`;
}

type ReservationResult =
  | { status: 'reserved'; reservationId: string }
  | { status: 'answered'; reply: ChatReply }
  /** The outcome depends on a running request, which has the same `messageId` or the last free message. */
  | { status: 'blocked' };

/** The request and response name no currency, so after a change their minor units would be ambiguous. */
async function lockUserInSameCurrency(transaction: Transaction, user: User): Promise<User> {
  const lockedUser = await lockUser(transaction, user.id);
  if (lockedUser.currency !== user.currency) {
    throw new ApiError(409, 'currency_changed', "The account's currency changed during the request.");
  }
  return lockedUser;
}

async function readUsedCount(transaction: Transaction, userId: string): Promise<number> {
  const [counter] = await transaction
    .select()
    .from(usageCounters)
    .where(and(eq(usageCounters.userId, userId), eq(usageCounters.month, getUsageMonth(new Date()))));
  return counter?.aiMessages ?? 0;
}

/** Reserves one message without counting it. A free account's count plus reservations stays within the limit. */
export function reserveMessage(
  database: Database,
  user: User,
  messageId: string,
): Promise<ReservationResult> {
  return database.transaction(async (transaction) => {
    const { id: userId, currency, premium } = await lockUserInSameCurrency(transaction, user);
    const belongsToUser = eq(chatRequests.userId, userId);
    await transaction.delete(chatRequests).where(and(belongsToUser, isExpired));

    const [existing] = await transaction
      .select()
      .from(chatRequests)
      .where(and(belongsToUser, eq(chatRequests.messageId, messageId)));
    if (existing?.reply) {
      return { status: 'answered', reply: rescaleReply(existing.reply, existing.currency, currency) };
    }
    if (existing) return { status: 'blocked' };

    if (!premium) {
      const remainingCount = FREE_LIMITS.aiMessages - (await readUsedCount(transaction, userId));
      if (remainingCount <= 0) {
        const message = `The free plan includes ${FREE_LIMITS.aiMessages} assistant messages a month.`;
        throw new ApiError(402, 'limit_reached', message);
      }
      const reservedCount = await transaction.$count(
        chatRequests,
        and(belongsToUser, isNull(chatRequests.reply)),
      );
      if (reservedCount >= remainingCount) return { status: 'blocked' };
    }

    const reservationId = randomUUID();
    await transaction
      .insert(chatRequests)
      .values({ id: reservationId, userId, messageId, currency, expiresAt: buildExpiry(RESERVATION_TTL) });
    return { status: 'reserved', reservationId };
  });
}

/** Stores `reply` and counts the message, atomically. */
export async function completeReservation(
  database: Database,
  user: User,
  reservationId: string,
  reply: ChatReply,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUserInSameCurrency(transaction, user);
    const { rowCount } = await transaction
      .update(chatRequests)
      .set({ reply, expiresAt: buildExpiry(STORED_REPLY_TTL) })
      .where(and(eq(chatRequests.id, reservationId), not(isExpired)));
    if (rowCount === 0) {
      throw new ApiError(504, 'assistant_timeout', 'The reservation expired before the reply.');
    }

    await transaction
      .insert(usageCounters)
      .values({ userId: user.id, month: getUsageMonth(new Date()), aiMessages: 1 })
      .onConflictDoUpdate({
        target: [usageCounters.userId, usageCounters.month],
        set: { aiMessages: sql`${usageCounters.aiMessages} + 1` },
      });
  });
}

/** Leaves a stored reply in place: a commit can succeed although its acknowledgement is lost. */
export async function releaseReservation(database: Database, reservationId: string): Promise<void> {
  await database
    .delete(chatRequests)
    .where(and(eq(chatRequests.id, reservationId), isNull(chatRequests.reply)));
}

/** Deletes the expired replies and reservations of all accounts, and returns their number. */
export async function deleteExpiredChatRequests(database: Database): Promise<number> {
  const { rowCount } = await database.delete(chatRequests).where(isExpired);
  return rowCount ?? 0;
}
