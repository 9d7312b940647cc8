import { afterEach, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { sessions } from '../db/accounts';
import { createSession } from './sessions';

const database = await createTestDatabase();
const { getSyncStatus, sendRequest, signUp } = createTestServer(database);

const advanceDays = (dayCount) => vi.setSystemTime(Date.now() + dayCount * 86_400_000);

afterEach(() => vi.useRealTimers());

it.each([undefined, 'unknown-token'])('refuses the token %s', async (token) => {
  expect(await getSyncStatus(token)).toBe(401);
});

it('refuses a token that has only the user id right', async () => {
  const { user } = await signUp();

  expect(await getSyncStatus(`${user.id}.unknown-secret`)).toBe(401);
});

it('does not store the token', async () => {
  const { token } = await signUp();
  const [, secret] = token.split('.');

  expect(JSON.stringify(await database.select().from(sessions))).not.toContain(secret);
});

it('expires a session after 180 idle days', async () => {
  const { token } = await signUp();

  advanceDays(180);

  expect(await getSyncStatus(token)).toBe(401);
});

it('renews a session that is in use', async () => {
  const { token } = await signUp();
  advanceDays(179);
  await getSyncStatus(token);

  advanceDays(179);

  expect(await getSyncStatus(token)).toBe(200);
});

it('ends only the current session on sign-out', async () => {
  const { token, user } = await signUp();
  const otherToken = await createSession(database, user.id);

  await sendRequest('POST', '/auth/logout', { token });

  expect(await getSyncStatus(token)).toBe(401);
  expect(await getSyncStatus(otherToken)).toBe(200);
});
