import { and, eq } from 'drizzle-orm';
import { serializeUser } from '../account/user';
import { users, type UserRow } from '../db/accounts';
import type { Database } from '../db/client';
import { ApiError } from '../http/errors';
import { deleteEmailCounters } from './rateLimiter';
import type { LogInRequest, Session, SignUpRequest } from './schemas';
import { hashSecret, verifySecret } from './secretHash';
import { createSession } from './sessions';

function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
}

export async function signUp(
  database: Database,
  { email, password, currency }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, currency })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw new ApiError(409, 'email_taken', 'email: an account with this address already exists');
    return { token: await createSession(transaction, user.id), user: serializeUser(user) };
  });
}

/** Throws the same `ApiError` for an unknown `email` and a wrong `password`. */
export async function verifyCredentials(
  database: Database,
  { email, password }: LogInRequest,
): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw createInvalidCredentialsError();
  return user;
}

export async function logIn(database: Database, credentials: LogInRequest): Promise<Session> {
  const { id, passwordHash } = await verifyCredentials(database, credentials);
  return database.transaction(async (transaction) => {
    // A password reset may have committed during verification. The old password must not outlive it.
    const [user] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (!user) throw createInvalidCredentialsError();
    await deleteEmailCounters(transaction, user.email, ['logIn']);
    return { token: await createSession(transaction, user.id), user: serializeUser(user) };
  });
}
