import { createHash, randomBytes } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { serializeUser, type User } from '../account/user';
import { sessions, users } from '../db/accounts';
import type { Database, Transaction } from '../db/client';
import { definePreparedQuery } from '../db/preparedQuery';
import { createAccountDeletedError, createUnauthorizedError } from './sessionErrors';

const DAY_MS = 24 * 60 * 60 * 1000;
export const IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Renewing at most daily keeps authentication to one read-only query.
const RENEWAL_INTERVAL_MS = DAY_MS;
const TOKEN_BYTE_COUNT = 32;

interface SessionEnv {
  Variables: { user: User; tokenHash: string };
}

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, sql.placeholder('idleCutoff')),
      ),
    )
    .prepare('select_session'),
);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

async function isAccountDeleted(database: Database, token: string): Promise<boolean> {
  const { data: userId } = z.uuid().safeParse(token.split('.')[0]);
  return userId !== undefined && (await database.$count(users, eq(users.id, userId))) === 0;
}

/**
 * Returns the bearer token. Only its hash is stored. It starts with `userId`, because a deleted account
 * leaves no row by which its token could be told from an expired one.
 */
export async function createSession(database: Database | Transaction, userId: string): Promise<string> {
  const token = `${userId}.${randomBytes(TOKEN_BYTE_COUNT).toString('base64url')}`;
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: new Date() });
  return token;
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteAllSessions(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteOtherSessions(
  transaction: Transaction,
  userId: string,
  currentTokenHash: string,
): Promise<void> {
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, currentTokenHash)));
}

/** Sets `context.var.user` and `context.var.tokenHash`, or responds with 401. */
export function requireSession(database: Database): MiddlewareHandler<SessionEnv> {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw createUnauthorizedError();

    const now = Date.now();
    const tokenHash = hashToken(token);
    const [session] = await getSessionQuery(database).execute({
      tokenHash,
      idleCutoff: new Date(now - IDLE_TIMEOUT_MS),
    });
    if (!session) {
      throw (await isAccountDeleted(database, token))
        ? createAccountDeletedError()
        : createUnauthorizedError();
    }

    if (now - session.lastUsedAt.getTime() > RENEWAL_INTERVAL_MS) {
      await database
        .update(sessions)
        .set({ lastUsedAt: new Date(now) })
        .where(eq(sessions.tokenHash, tokenHash));
    }

    context.set('user', serializeUser(session.user));
    context.set('tokenHash', tokenHash);
    await next();
  };
}
