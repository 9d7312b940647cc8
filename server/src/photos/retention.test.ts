import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createPhotoFixture } from '../../test/photos';
import { createTestServer } from '../../test/server';
import { buildUpdate } from '../../test/sync';
import { photoFiles } from '../db/photoFiles';
import { createLogger } from '../logger';
import { runMaintenanceJobs } from '../maintenance/jobs';

const database = await createTestDatabase();
const server = createTestServer(database);

async function runMaintenance() {
  expect(await runMaintenanceJobs(database, createLogger('silent'))).toEqual([]);
}

async function createRetentionFixture() {
  const fixture = await createPhotoFixture(server);
  const { client, photoId } = fixture;
  await fixture.uploadPhoto(photoId);

  /** Simulates `dayCount` days, with a maintenance run before and after. */
  async function advanceDays(dayCount) {
    await runMaintenance();
    await database
      .update(photoFiles)
      .set({ deletionSeenAt: sql`${photoFiles.deletionSeenAt} - make_interval(days => ${dayCount})` })
      .where(eq(photoFiles.photoId, photoId));
    await runMaintenance();
  }

  return {
    ...fixture,
    advanceDays,
    deleteRecord: (entity, deletedAt = new Date().toISOString()) =>
      client.pushEdits(buildUpdate(fixture[entity], { deletedAt })),
    restoreRecord: (entity) => client.pushEdits(buildUpdate(fixture[entity], { deletedAt: null })),
    getDownloadStatus: async () => (await fixture.downloadPhoto(photoId)).status,
  };
}

it('keeps the file of a visible photo', async () => {
  const { advanceDays, getDownloadStatus } = await createRetentionFixture();

  await advanceDays(365);

  expect(await getDownloadStatus()).toBe(200);
});

it.each(['photo', 'item', 'project', 'home'])(
  'erases the file 30 days after its %s is deleted',
  async (entity) => {
    const { deleteRecord, advanceDays, getDownloadStatus } = await createRetentionFixture();
    await deleteRecord(entity);

    await advanceDays(30);

    expect(await getDownloadStatus()).toBe(410);
  },
);

it.each(['2001-01-01T00:00:00.000Z', '2999-01-01T00:00:00.000Z'])(
  'keeps the file for 30 days when deletedAt is %s',
  async (deletedAt) => {
    const { deleteRecord, advanceDays, getDownloadStatus } = await createRetentionFixture();
    await deleteRecord('photo', deletedAt);

    await advanceDays(29);
    expect(await getDownloadStatus()).toBe(200);
    await advanceDays(1);
    expect(await getDownloadStatus()).toBe(410);
  },
);

it('keeps the file of a restored photo', async () => {
  const { deleteRecord, restoreRecord, advanceDays, getDownloadStatus } = await createRetentionFixture();
  await deleteRecord('project');
  await advanceDays(29);
  await restoreRecord('project');

  await advanceDays(60);

  expect(await getDownloadStatus()).toBe(200);
});

it('restarts the period after a restore and a second deletion between two runs', async () => {
  const { deleteRecord, restoreRecord, advanceDays, getDownloadStatus } = await createRetentionFixture();
  await deleteRecord('photo');
  await advanceDays(29);
  await restoreRecord('photo');
  await deleteRecord('photo');

  await advanceDays(29);

  expect(await getDownloadStatus()).toBe(200);
});

it("does not extend a deleted photo's period when its item is deleted later", async () => {
  const { deleteRecord, advanceDays, getDownloadStatus } = await createRetentionFixture();
  await deleteRecord('photo');
  await advanceDays(20);
  await deleteRecord('item');

  await advanceDays(10);

  expect(await getDownloadStatus()).toBe(410);
});

it('releases the bytes and the quota of an erased file', async () => {
  const { photoId, deleteRecord, advanceDays } = await createRetentionFixture();
  await deleteRecord('photo');

  await advanceDays(30);

  expect(await database.select().from(photoFiles).where(eq(photoFiles.photoId, photoId))).toMatchObject([
    { content: null, byteCount: 0 },
  ]);
});
