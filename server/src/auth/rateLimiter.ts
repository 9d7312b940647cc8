import { createHash } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimitCounters } from '../db/accounts';
import type { Database, Transaction } from '../db/client';
import { ApiError } from '../http/errors';

const ACTIONS = [
  'signUp',
  'logIn',
  'requestPasswordReset',
  'confirmPasswordReset',
  'verifyPurchase',
] as const;
type Action = (typeof ACTIONS)[number];

export interface RateLimit {
  maxPerAddress: number;
  maxPerEmail: number;
  windowSeconds: number;
}

export type RateLimits = Record<Action, RateLimit>;

export const PRODUCTION_RATE_LIMITS: RateLimits = {
  signUp: { maxPerAddress: 20, maxPerEmail: 5, windowSeconds: 60 * 60 },
  logIn: { maxPerAddress: 60, maxPerEmail: 10, windowSeconds: 15 * 60 },
  requestPasswordReset: { maxPerAddress: 20, maxPerEmail: 5, windowSeconds: 60 * 60 },
  confirmPasswordReset: { maxPerAddress: 60, maxPerEmail: 15, windowSeconds: 60 * 60 },
  // Each Android verification uses the Play Developer API's quota, which all users share.
  verifyPurchase: { maxPerAddress: 60, maxPerEmail: 20, windowSeconds: 15 * 60 },
};

export interface RateLimiter {
  /** Throws a 429 `ApiError` when `clientAddress` or `email` is over its limit for `action`. */
  consumeAttempt(action: Action, clientAddress: string, email: string): Promise<void>;
}

function getEmailKey(action: Action, email: string): string {
  return `${action}:email:${createHash('sha256').update(email).digest('hex')}`;
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(429, 'rate_limited', `Too many attempts. Retry after ${retryAfterSeconds} seconds.`, {
      'Retry-After': String(retryAfterSeconds),
    });
  }
}

export function createRateLimiter(database: Database, rateLimits: RateLimits): RateLimiter {
  const createLimiter = (points: number, duration: number) =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: 'rate_limit_counters',
      tableCreated: true,
      keyPrefix: '',
      points,
      duration,
    });
  const createActionLimiters = ({ maxPerAddress, maxPerEmail, windowSeconds }: RateLimit) => ({
    address: createLimiter(maxPerAddress, windowSeconds),
    email: createLimiter(maxPerEmail, windowSeconds),
  });
  const limiters = {
    signUp: createActionLimiters(rateLimits.signUp),
    logIn: createActionLimiters(rateLimits.logIn),
    requestPasswordReset: createActionLimiters(rateLimits.requestPasswordReset),
    confirmPasswordReset: createActionLimiters(rateLimits.confirmPasswordReset),
    verifyPurchase: createActionLimiters(rateLimits.verifyPurchase),
  };

  return {
    async consumeAttempt(action, clientAddress, email) {
      // The address goes first, so that a blocked client cannot exhaust other users' e-mail limits.
      await consumePoint(limiters[action].address, `${action}:address:${clientAddress}`);
      await consumePoint(limiters[action].email, getEmailKey(action, email));
    },
  };
}

export async function deleteEmailCounters(
  transaction: Transaction,
  email: string,
  actions: readonly Action[] = ACTIONS,
): Promise<void> {
  const keys = actions.map((action) => getEmailKey(action, email));
  await transaction.delete(rateLimitCounters).where(inArray(rateLimitCounters.key, keys));
}
