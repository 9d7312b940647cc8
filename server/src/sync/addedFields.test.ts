import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildCreate, buildUpdate, createSyncFixture, createTimestamp } from '../../test/sync';

const database = await createTestDatabase();
const server = createTestServer(database);

describe.each([
  {
    entity: 'home',
    defaults: { spendingLimitMinor: null, contingencyPercent: null },
    values: { spendingLimitMinor: 4_000_000, contingencyPercent: 15 },
  },
  { entity: 'item', defaults: { supplier: '', unit: '' }, values: { supplier: 'Tile & Co', unit: 'box' } },
  { entity: 'priceChange', defaults: { kind: 'adjustment' }, values: { kind: 'return' } },
])('a $entity create without the added fields', ({ entity, defaults, values }) => {
  function buildEarlierCreate(fields: object, overrides = {}) {
    const entries = Object.entries(fields).filter(([field]) => !(field in defaults));
    return buildCreate(entity, {}, { fields: Object.fromEntries(entries), ...overrides });
  }

  it('stores their defaults', async () => {
    const { client, [entity]: existing } = await createSyncFixture(server, { premium: true });
    const create = buildEarlierCreate(existing.fields);

    await client.pushEdits(create);

    expect(await client.pullRecord(create)).toMatchObject(defaults);
  });

  it('keeps their values on an existing record', async () => {
    const { client, [entity]: existing } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(existing, values, { updatedAt: createTimestamp('09:00') }));
    const updatedAt = createTimestamp('10:00');

    await client.pushEdits(buildEarlierCreate(existing.fields, { recordId: existing.recordId, updatedAt }));

    expect(await client.pullRecord(existing)).toMatchObject({ ...values, updatedAt });
  });
});
