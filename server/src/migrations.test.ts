import { describe, expect, it } from 'vitest';
import { createTestDatabase, getDatabaseUrl } from '../test/database';
import { MIGRATION_0000_DUMP, restoreDump } from '../test/databaseDump';
import previousPage from '../test/fixtures/migration0000/syncPage.json';
import { createTestServer, TEST_PASSWORD } from '../test/server';
import { buildCreate, buildUpdate } from '../test/sync';
import { applyMigrations } from './migrations';

const database = await createTestDatabase();
const { sendRequest } = createTestServer(database);
const itemId = previousPage.records.item[0].id;

async function openMigratedAccount() {
  await database.execute('drop schema public, drizzle cascade; create schema public');
  await restoreDump(getDatabaseUrl(database), MIGRATION_0000_DUMP);
  await applyMigrations(getDatabaseUrl(database));

  const credentials = { email: previousPage.user.email, password: TEST_PASSWORD };
  const { token } = (await sendRequest('POST', '/auth/login', { body: credentials })).body;
  return {
    pushEdits: (...edits: object[]) => sendRequest('POST', '/sync', { token, body: { edits } }),
    pullPage: async (since: number) => (await sendRequest('GET', `/sync?since=${since}`, { token })).body,
  };
}

describe('a database written at migration 0000', () => {
  it('returns the same user, records and cursor', async () => {
    const { pullPage } = await openMigratedAccount();
    const { user, records, cursor } = previousPage;

    expect(await pullPage(0)).toMatchObject({ user, records, cursor });
  });

  it('returns the defaults of the added fields', async () => {
    const { pullPage } = await openMigratedAccount();

    const { records } = await pullPage(0);

    expect(records.home).toMatchObject([{ spendingLimitMinor: null, contingencyPercent: null }]);
    expect(records.item).toMatchObject(Array(3).fill({ supplier: '', unit: '' }));
  });

  it('accepts a value for an added field of an existing item', async () => {
    const { pushEdits, pullPage } = await openMigratedAccount();

    await pushEdits(buildUpdate(buildCreate('item'), { supplier: 'Bright Electric' }, { recordId: itemId }));

    const { records } = await pullPage(previousPage.cursor);
    expect(records.item).toMatchObject([{ id: itemId, supplier: 'Bright Electric' }]);
  });

  it('accepts a payment on an existing item', async () => {
    const { pushEdits, pullPage } = await openMigratedAccount();

    await pushEdits(buildCreate('payment', { itemId }));

    expect((await pullPage(previousPage.cursor)).records.payment).toMatchObject([{ itemId }]);
  });
});
