import { expect, it } from 'vitest';
import { pushReply } from '../../test/chat';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { createSyncClient, createSyncFixture } from '../../test/sync';
import { createSession } from '../auth/sessions';
import { MAX_AMOUNT_MINOR } from '../money/amount';

const database = await createTestDatabase();
const server = createTestServer(database);

it('returns the user with the new currency', async () => {
  const client = await createSyncClient(server);

  expect((await client.changeCurrency('EUR')).body).toEqual({ user: { ...client.user, currency: 'EUR' } });
});

it('names an unknown currency', async () => {
  const client = await createSyncClient(server);

  expect((await client.changeCurrency('ABC')).body.error.message).toMatch(/^currency: /);
});

it('rescales once for parallel identical requests', async () => {
  const { client, item } = await createSyncFixture(server);

  await Promise.all([1, 2, 3].map(() => client.changeCurrency('JPY')));

  expect((await client.pullRecord(item)).budgetMinor).toBe(1_000);
});

it('succeeds when only a suggested budget would pass the maximum', async () => {
  const { client } = await createSyncFixture(server);
  await pushReply(client, {
    suggestedTasks: [{ title: 'Roof', kind: 'task', budgetMinor: MAX_AMOUNT_MINOR }],
  });

  expect(await client.changeCurrency('KWD')).toMatchObject({ status: 200 });
});

it('ends the other sessions when the exponent changes', async () => {
  const client = await createSyncClient(server);
  const otherToken = await createSession(database, client.user.id);

  await client.changeCurrency('JPY');

  expect(await server.getSyncStatus(otherToken)).toBe(401);
  expect(await server.getSyncStatus(client.token)).toBe(200);
});

it('keeps the other sessions when the exponent is the same', async () => {
  const client = await createSyncClient(server);
  const otherToken = await createSession(database, client.user.id);

  await client.changeCurrency('EUR');

  expect(await server.getSyncStatus(otherToken)).toBe(200);
});
