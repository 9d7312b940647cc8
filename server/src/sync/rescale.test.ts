import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildCreate, buildUpdate, createSyncFixture, createTimestamp } from '../../test/sync';
import { ENTITIES, ENTITY_NAMES } from './entities';

const database = await createTestDatabase();
const server = createTestServer(database);

/** Found by name, so that a field missing from its entity's `moneyFields` fails a test. */
const MONEY_FIELDS = ENTITY_NAMES.flatMap((entity) =>
  Object.keys(ENTITIES[entity].fieldsSchema.shape)
    .filter((field) => field.endsWith('Minor'))
    .map((field) => [entity, field]),
);

describe('a currency change', () => {
  it('keeps the face value from USD through JPY to KWD', async () => {
    const { client, item } = await createSyncFixture(server);

    await client.changeCurrency('JPY');
    expect(await client.pullRecord(item)).toMatchObject({ budgetMinor: 1_000, actualMinor: null });

    await client.changeCurrency('KWD');
    expect(await client.pullRecord(item)).toMatchObject({ budgetMinor: 1_000_000, actualMinor: null });
  });

  it('rounds half up', async () => {
    const { client, item } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(item, { budgetMinor: 249, actualMinor: 250, unitPriceMinor: 50 }));

    await client.changeCurrency('JPY');

    expect(await client.pullRecord(item)).toMatchObject({
      budgetMinor: 2,
      actualMinor: 3,
      unitPriceMinor: 1,
    });
  });

  it.each(MONEY_FIELDS)('rescales %s.%s', async (entity, field) => {
    const { client, [entity]: record } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(record, { [field]: 150_000 }));

    await client.changeCurrency('JPY');

    expect(await client.pullRecord(record)).toMatchObject({ [field]: 1_500 });
  });

  it('rescales suggested tasks', async () => {
    const { client, chatMessage } = await createSyncFixture(server);
    const task = { title: 'Tiles', kind: 'material', budgetMinor: 5_000 };
    await client.pushEdits(buildUpdate(chatMessage, { suggestedTasks: [task] }));

    await client.changeCurrency('JPY');

    expect((await client.pullRecord(chatMessage)).suggestedTasks).toEqual([{ ...task, budgetMinor: 50 }]);
  });

  it('rescales deleted records', async () => {
    const { client, item } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(item, { deletedAt: createTimestamp('09:00') }));

    await client.changeCurrency('JPY');

    expect(await client.pullRecord(item)).toMatchObject({ budgetMinor: 1_000 });
  });

  it('rescales each of more than 500 items once', async () => {
    const { client, item } = await createSyncFixture(server);
    await client.pushEdits(...Array.from({ length: 500 }, () => buildCreate('item', item.fields)));

    await client.changeCurrency('JPY');

    const { records } = await client.pullPage();
    expect(records.item.map((record) => record.budgetMinor)).toEqual(Array(501).fill(1_000));
  });

  it('gives rescaled records new revisions and the same timestamps', async () => {
    const { client, item, payment, quote, priceChange } = await createSyncFixture(server);
    const { cursor } = await client.pullPage();

    await client.changeCurrency('JPY');

    const { records } = await client.pullPage(cursor);
    expect(Object.values(records).flat()).toMatchObject(
      [item, payment, quote, priceChange].map(({ recordId, updatedAt }) => ({ id: recordId, updatedAt })),
    );
  });

  it.each([{ actualMinor: 100_000_000 }, { quantity: 100, unitPriceMinor: 1_000_000 }])(
    'is refused and changes nothing when %j would pass the maximum',
    async (fields) => {
      const { client, item } = await createSyncFixture(server);
      await client.pushEdits(buildCreate('item', { ...item.fields, ...fields }));
      const { user, records } = await client.pullPage();

      const response = await client.changeCurrency('KWD');

      expect(response).toMatchObject({ status: 409, body: { error: { code: 'amount_too_large' } } });
      expect(await client.pullPage()).toMatchObject({ user, records });
    },
  );
});

describe('an edit made in another currency', () => {
  it("is rescaled to the account's currency", async () => {
    const { client, item } = await createSyncFixture(server, { currency: 'JPY' });

    await client.pushEdits(buildUpdate(item, { actualMinor: 8_650 }, { currency: 'USD' }));

    expect(await client.pullRecord(item)).toMatchObject({ budgetMinor: 1_000, actualMinor: 87 });
  });

  it('is invalid when rescaling takes it past the maximum', async () => {
    const { client, item } = await createSyncFixture(server, { currency: 'KWD' });

    const rejectedEdits = await client.pushEdits(
      buildUpdate(item, { budgetMinor: 999_999_999 }, { currency: 'JPY' }),
    );

    expect(rejectedEdits).toMatchObject([
      { code: 'invalid', message: expect.stringContaining('budgetMinor') },
    ]);
  });
});
