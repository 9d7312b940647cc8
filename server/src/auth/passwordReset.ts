import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { resetCodes, users } from '../db/accounts';
import type { Database } from '../db/client';
import { ApiError } from '../http/errors';
import type { Mailer, MailMessage } from '../mail/mailer';
import { deleteEmailCounters } from './rateLimiter';
import { RESET_CODE_DIGIT_COUNT, type PasswordResetConfirmation } from './schemas';
import { hashSecret, verifySecret } from './secretHash';
import { deleteAllSessions } from './sessions';

const CODE_LIFETIME_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;
// Counting an attempt writes to disk only for an existing account. This minimum masks that write.
const MIN_ATTEMPT_DURATION_MS = 100;

function createInvalidCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', 'code: incorrect, expired or already used');
}

function createResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Lintel password',
    text: [
      `Your Lintel code is ${code}`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      "If you didn't ask for this, ignore it. Your password stays the same.",
    ].join('\n\n'),
  };
}

/** Replaces any earlier code. Does nothing when `email` has no account. */
export async function sendResetCode(database: Database, mailer: Mailer, email: string): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_DIGIT_COUNT)).padStart(RESET_CODE_DIGIT_COUNT, '0');
  const codeHash = await hashSecret(code);
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return;

  const resetCode = {
    codeHash,
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(resetCodes)
    .values({ userId: user.id, ...resetCode })
    .onConflictDoUpdate({ target: resetCodes.userId, set: resetCode });
  await mailer.sendMail(createResetMessage(email, code));
}

/** Counts the attempt in one statement before verification, so parallel requests cannot exceed the maximum. */
async function consumeCodeAttempt(database: Database, email: string) {
  const [resetCode] = await database
    .update(resetCodes)
    .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, resetCodes.userId),
        eq(users.email, email),
        lt(resetCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(resetCodes.expiresAt, new Date()),
      ),
    )
    .returning({ userId: resetCodes.userId, codeHash: resetCodes.codeHash });
  return resetCode;
}

/** Sets the password and ends every session of the account. */
export async function resetPassword(
  database: Database,
  { email, code, password }: PasswordResetConfirmation,
): Promise<void> {
  const [resetCode] = await Promise.all([
    consumeCodeAttempt(database, email),
    setTimeout(MIN_ATTEMPT_DURATION_MS),
  ]);
  const isCodeValid = await verifySecret(resetCode?.codeHash, code);
  if (!resetCode || !isCodeValid) throw createInvalidCodeError();

  const { userId, codeHash } = resetCode;
  const passwordHash = await hashSecret(password);
  await database.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    // Of parallel requests with the correct code, one deletes it and the others roll back.
    const { rowCount } = await transaction
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();
    await deleteAllSessions(transaction, userId);
    await deleteEmailCounters(transaction, email, ['logIn']);
  });
}
