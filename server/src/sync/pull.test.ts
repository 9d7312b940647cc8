import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildCreate, buildUpdate, createSyncClient, createSyncFixture } from '../../test/sync';
import { usageCounters } from '../db/accounts';
import { ENTITY_NAMES } from './entities';

const database = await createTestDatabase();
const server = createTestServer(database);

it('returns an empty page for a new account', async () => {
  const client = await createSyncClient(server);

  expect(await client.pullPage()).toEqual({
    user: client.user,
    usage: { month: expect.stringMatching(/^\d{4}-\d{2}$/), aiMessages: 0 },
    limits: { homes: 1, projects: 3, aiMessages: 20 },
    records: {
      home: [],
      project: [],
      item: [],
      checklistEntry: [],
      payment: [],
      quote: [],
      priceChange: [],
      photo: [],
      chatThread: [],
      chatMessage: [],
    },
    cursor: 0,
    hasMore: false,
    serverTime: expect.stringMatching(/Z$/),
  });
});

it('returns each record with exactly its public fields', async () => {
  const { client, ...tree } = await createSyncFixture(server);

  const { records } = await client.pullPage();

  for (const { entity, recordId, fields, updatedAt } of Object.values(tree)) {
    const ownerId = entity === 'home' ? client.user.id : undefined;
    expect(records[entity]).toEqual([{ id: recordId, ownerId, ...fields, updatedAt, deletedAt: null }]);
  }
});

it('returns only the records that changed after the cursor', async () => {
  const { client, project, item } = await createSyncFixture(server);
  await client.pushEdits(buildCreate('item', { projectId: project.recordId }));
  const { cursor } = await client.pullPage();

  await client.pushEdits(buildUpdate(item, { title: 'Grout' }));

  const { records } = await client.pullPage(cursor);
  expect(Object.values(records).flat()).toMatchObject([{ id: item.recordId, title: 'Grout' }]);
});

it('reports the usage of the current month only', async () => {
  const client = await createSyncClient(server);
  const { month } = (await client.pullPage()).usage;
  await database.insert(usageCounters).values([
    { userId: client.user.id, month: '2020-01', aiMessages: 20 },
    { userId: client.user.id, month, aiMessages: 7 },
  ]);

  expect((await client.pullPage()).usage).toEqual({ month, aiMessages: 7 });
});

it('splits records of several entities into pages of 2,000', async () => {
  const { client, item } = await createSyncFixture(server);
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
    const pairs = Array.from({ length: 250 }, () => [
      buildCreate('checklistEntry', { itemId: item.recordId }),
      buildCreate('chatThread'),
    ]);
    await client.pushEdits(...pairs.flat());
  }

  const firstPage = await client.pullPage();
  const secondPage = await client.pullPage(firstPage.cursor);

  const [firstIds, secondIds] = [firstPage, secondPage].map((page) =>
    Object.values(page.records)
      .flat()
      .map((record) => record.id),
  );
  expect([firstIds.length, firstPage.hasMore]).toEqual([2_000, true]);
  expect([secondIds.length, secondPage.hasMore]).toEqual([ENTITY_NAMES.length, false]);
  expect(new Set([...firstIds, ...secondIds]).size).toBe(2_000 + ENTITY_NAMES.length);
});

it('misses no record while pushes run concurrently with pulls', async () => {
  const client = await createSyncClient(server, { premium: true });
  const batches = Array.from({ length: 40 }, () => [buildCreate('home'), buildCreate('chatThread')]);
  const expectedIds = new Set(batches.flat().map((edit) => edit.recordId));
  const pulledIds = new Set();
  let cursor = 0;
  async function pullNextPage() {
    const page = await client.pullPage(cursor);
    for (const record of Object.values(page.records).flat()) pulledIds.add(record.id);
    cursor = page.cursor;
  }
  async function pushAllBatches() {
    while (batches.length > 0) await client.pushEdits(...batches.pop());
  }
  async function pullWhilePushing() {
    while (batches.length > 0) await pullNextPage();
  }

  await Promise.all([pushAllBatches(), pushAllBatches(), pullWhilePushing()]);
  await pullNextPage();

  expect(pulledIds).toEqual(expectedIds);
});

it.each(['-1', '1.5', 'abc', '1e30'])('refuses since=%s with an error that names it', async (since) => {
  const { token } = await server.signUp();

  const response = await server.sendRequest('GET', `/sync?since=${since}`, { token });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('since') } },
  });
});
