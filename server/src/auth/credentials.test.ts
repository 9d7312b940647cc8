import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer, TEST_PASSWORD } from '../../test/server';
import { users } from '../db/accounts';
import { hashSecret } from './secretHash';

const database = await createTestDatabase();
const { getSyncStatus, sendRequest, signUp } = createTestServer(database);

const postSignUp = (body) =>
  sendRequest('POST', '/auth/signup', {
    body: { email: `${crypto.randomUUID()}@example.com`, password: TEST_PASSWORD, currency: 'USD', ...body },
  });
const postLogIn = (email, password = TEST_PASSWORD) =>
  sendRequest('POST', '/auth/login', { body: { email, password } });

describe('POST /auth/signup', () => {
  it('returns a free user without the password hash', async () => {
    const response = await postSignUp({ email: 'new@example.com', currency: 'EUR', premium: true });

    expect(response.status).toBe(201);
    expect(response.body.user).toEqual({
      id: expect.any(String),
      email: 'new@example.com',
      currency: 'EUR',
      premium: false,
      createdAt: expect.any(String),
    });
  });

  it('returns a token that authenticates', async () => {
    const { token } = (await postSignUp({})).body;

    expect(await getSyncStatus(token)).toBe(200);
  });

  it('stores the password as an argon2id hash', async () => {
    const { user } = (await postSignUp({})).body;

    const [row] = await database.select().from(users).where(eq(users.id, user.id));
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses an address that differs only in case and surrounding spaces', async () => {
    await signUp({ email: 'taken@example.com' });

    const response = await postSignUp({ email: ' Taken@Example.com ' });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  it.each([
    'tom&ann@example.com',
    "o'brien+house@example.com",
    'a/b=c#1@example.com',
    'owner@example.xn--p1ai',
  ])('accepts the address %s', async (email) => {
    expect(await postSignUp({ email })).toMatchObject({ status: 201, body: { user: { email } } });
  });

  it('creates one account from parallel requests', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => postSignUp({ email: 'parallel@example.com' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    ['email', 'not an address'],
    ['email', 'owner@example'],
    ['email', 'tom..ann@example.com'],
    ['email', 'tom,ann@example.com'],
    ['email', 'nul\0@example.com'],
    ['email', `${'a'.repeat(250)}@example.com`],
    ['password', 'x'.repeat(7)],
    ['password', 'x'.repeat(129)],
    ['password', undefined],
    ['currency', 'ABC'],
  ])('names an invalid %s (case %#)', async (field, value) => {
    const response = await postSignUp({ [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.error).toEqual({ code: 'invalid', message: expect.stringMatching(`^${field}: `) });
  });
});

describe('POST /auth/login', () => {
  it('ignores the case and surrounding spaces of the address', async () => {
    const { user } = await signUp();

    const response = await postLogIn(` ${user.email.toUpperCase()} `);

    expect(response.body).toEqual({ token: expect.any(String), user });
  });

  it('accepts a password in another Unicode composition', async () => {
    const { user } = (await postSignUp({ password: 'caf\u00e9 au lait' })).body;

    expect((await postLogIn(user.email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { user } = await signUp();

    const wrongPassword = await postLogIn(user.email, 'wrong password');
    const unknownAddress = await postLogIn('unknown@example.com');

    expect(wrongPassword).toMatchObject({ status: 401, body: { error: { code: 'invalid_credentials' } } });
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('refuses a password that is replaced during verification', async () => {
    const { user } = await signUp();
    const lockWaitQuery =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    let pendingResponse;

    await database.transaction(async (transaction) => {
      await transaction
        .update(users)
        .set({ passwordHash: await hashSecret('new password') })
        .where(eq(users.id, user.id));
      pendingResponse = postLogIn(user.email);
      await vi.waitUntil(async () => (await database.execute(lockWaitQuery)).rowCount > 0, 30_000);
    });

    expect((await pendingResponse).status).toBe(401);
  });
});
