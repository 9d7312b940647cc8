import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createPhotoFixture } from '../../test/photos';
import { createTestServer } from '../../test/server';
import {
  buildCreate,
  buildUpdate,
  createSyncClient,
  createSyncFixture,
  createTimestamp,
} from '../../test/sync';
import { syncStates } from '../db/records';
import { MAX_AMOUNT_MINOR } from '../money/amount';

const database = await createTestDatabase();
const server = createTestServer(database);
const deletedAt = createTimestamp('09:00');

async function pullRecordIds(client) {
  const { records } = await client.pullPage();
  return Object.values(records).flatMap((entityRecords) => entityRecords.map(({ id }) => id));
}

describe('a currency change that would take an amount past the maximum', () => {
  it.each([
    ['home', 'spendingLimitMinor'],
    ['item', 'budgetMinor'],
    ['payment', 'amountMinor'],
    ['quote', 'amountMinor'],
    ['priceChange', 'previousMinor'],
  ])('erases a deleted %s with that %s', async (entity, field) => {
    const { client, [entity]: record } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(record, { [field]: MAX_AMOUNT_MINOR, deletedAt }));

    expect(await client.changeCurrency('KWD')).toMatchObject({ status: 200 });
    expect(await client.pullRecord(record)).toBeUndefined();
  });

  it('erases the nearest deleted ancestor with all its descendants, and nothing else', async () => {
    const { client, home, project, payment } = await createSyncFixture(server);
    const otherProject = buildCreate('project', project.fields);
    await client.pushEdits(
      otherProject,
      buildUpdate(payment, { amountMinor: MAX_AMOUNT_MINOR }),
      buildUpdate(project, { deletedAt }),
      buildUpdate(home, { deletedAt }),
    );

    await client.changeCurrency('KWD');

    expect(await pullRecordIds(client)).toEqual([home.recordId, otherProject.recordId]);
  });

  it("erases a deleted item's payments that are within the maximum too", async () => {
    const { client, item, payment } = await createSyncFixture(server);
    await client.pushEdits(
      buildCreate('payment', { ...payment.fields, amountMinor: MAX_AMOUNT_MINOR }),
      buildUpdate(item, { deletedAt }),
    );

    await client.changeCurrency('KWD');

    expect(await client.pullRecord(payment)).toBeUndefined();
  });

  it("erases a deleted item's photo files", async () => {
    const { client, item, photoId, uploadPhoto, downloadPhoto } = await createPhotoFixture(server);
    await uploadPhoto(photoId);
    await client.pushEdits(buildUpdate(item, { budgetMinor: MAX_AMOUNT_MINOR, deletedAt }));

    await client.changeCurrency('KWD');

    expect((await downloadPhoto(photoId)).status).toBe(404);
  });

  it("lowers the account's record count", async () => {
    const { client, home } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(home, { spendingLimitMinor: MAX_AMOUNT_MINOR, deletedAt }));

    await client.changeCurrency('KWD');

    const states = await database.select().from(syncStates).where(eq(syncStates.ownerId, client.user.id));
    expect(states).toMatchObject([{ recordCount: 0 }]);
  });

  it('makes a later restore of the erased record fail', async () => {
    const { client, item } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(item, { budgetMinor: MAX_AMOUNT_MINOR, deletedAt }));
    await client.changeCurrency('KWD');

    const rejectedEdits = await client.pushEdits(buildUpdate(item, { deletedAt: null }));

    expect(rejectedEdits).toMatchObject([{ code: 'not_found' }]);
  });

  it("keeps another account's record with the same id", async () => {
    const { client, home } = await createSyncFixture(server);
    const otherClient = await createSyncClient(server);
    await otherClient.pushEdits(home);
    await client.pushEdits(buildUpdate(home, { spendingLimitMinor: MAX_AMOUNT_MINOR, deletedAt }));

    await client.changeCurrency('KWD');

    expect(await pullRecordIds(otherClient)).toEqual([home.recordId]);
  });

  it('is refused and erases nothing while a visible price change has such an amount', async () => {
    const { client, payment, priceChange } = await createSyncFixture(server);
    await client.pushEdits(
      buildUpdate(payment, { amountMinor: MAX_AMOUNT_MINOR, deletedAt }),
      buildUpdate(priceChange, { previousMinor: MAX_AMOUNT_MINOR }),
    );
    const { user, records } = await client.pullPage();

    expect(await client.changeCurrency('KWD')).toMatchObject({ status: 409 });
    expect(await client.pullPage()).toMatchObject({ user, records });
  });
});
