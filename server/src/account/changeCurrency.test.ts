import { expect, it } from 'vitest';
import { pushReply } from '../../test/chat';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildUpdate, createSyncFixture } from '../../test/sync';
import { createSession } from '../auth/sessions';
import { MAX_AMOUNT_MINOR } from '../money/amount';

const database = await createTestDatabase();
const server = createTestServer(database);

const patchCurrency = (token, currency) =>
  server.sendRequest('PATCH', '/account', { token, body: { currency } });
const getSyncStatus = async (token) => (await server.sendRequest('GET', '/sync?since=0', { token })).status;

it('returns the user with the new currency', async () => {
  const { token, user } = await server.signUp();

  expect((await patchCurrency(token, 'EUR')).body).toEqual({ user: { ...user, currency: 'EUR' } });
});

it('names an unknown currency', async () => {
  const { token } = await server.signUp();

  expect((await patchCurrency(token, 'ABC')).body.error.message).toMatch(/^currency: /);
});

it('keeps the face value from USD through JPY to KWD', async () => {
  const { client, item } = await createSyncFixture(server);

  await patchCurrency(client.token, 'JPY');
  expect((await client.pullRecord(item)).budgetMinor).toBe(1_000);

  await patchCurrency(client.token, 'KWD');
  expect((await client.pullRecord(item)).budgetMinor).toBe(1_000_000);
});

it('rescales once for parallel identical requests', async () => {
  const { client, item } = await createSyncFixture(server);

  await Promise.all([1, 2, 3].map(() => patchCurrency(client.token, 'JPY')));

  expect((await client.pullRecord(item)).budgetMinor).toBe(1_000);
});

it('changes nothing when an amount would exceed the maximum', async () => {
  const { client, item } = await createSyncFixture(server);
  await client.pushEdits(buildUpdate(item, { actualMinor: MAX_AMOUNT_MINOR }));
  const { user, records } = await client.pullPage();

  const response = await patchCurrency(client.token, 'KWD');

  expect(response.body.error.code).toBe('amount_too_large');
  expect(await client.pullPage()).toMatchObject({ user, records });
});

it('succeeds when only a suggested budget would pass the maximum', async () => {
  const { client } = await createSyncFixture(server);
  await pushReply(client, {
    suggestedTasks: [{ title: 'Roof', kind: 'task', budgetMinor: MAX_AMOUNT_MINOR }],
  });

  expect(await patchCurrency(client.token, 'KWD')).toMatchObject({ status: 200 });
});

it('ends the other sessions when the exponent changes', async () => {
  const { token, user } = await server.signUp();
  const otherToken = await createSession(database, user.id);

  await patchCurrency(token, 'JPY');

  expect(await getSyncStatus(otherToken)).toBe(401);
  expect(await getSyncStatus(token)).toBe(200);
});

it('keeps the other sessions when the exponent is the same', async () => {
  const { token, user } = await server.signUp();
  const otherToken = await createSession(database, user.id);

  await patchCurrency(token, 'EUR');

  expect(await getSyncStatus(otherToken)).toBe(200);
});
