import { unzipSync } from 'fflate';

import { createKitchenApp, launchApp } from '../../test/appFixture';
import { JPEG_BYTES } from '../../test/fakePhotoPicker';
import { createPhotoApp, syncPhotos } from '../../test/photoFixture';
import { ENTITIES } from '../store/entities';

const OPTIONS = { onProgress: () => {}, signal: new AbortController().signal };

const decodeText = (bytes) => new TextDecoder().decode(bytes);

async function exportCsv({ actions, device }, target) {
  await actions.exportItems(target, 'csv', OPTIONS);
  return decodeText(device.documents.sharedFiles[0].bytes);
}

async function exportJson({ actions, device }) {
  await actions.exportAccountRecords(OPTIONS);
  return JSON.parse(decodeText(device.documents.sharedFiles[0].bytes));
}

async function exportArchive({ actions, device }) {
  await actions.exportAccountArchive(OPTIONS);
  const files = unzipSync(device.documents.sharedFiles[0].bytes);
  return { files, data: JSON.parse(decodeText(files['data.json'])) };
}

async function createTwoProjectApp() {
  const app = await createKitchenApp();
  const bathroomId = await app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null });
  const itemId = await app.addItem({ title: 'Wiring' });
  await app.addItem({ title: 'Tiles' }, bathroomId);
  return { ...app, bathroomId, itemId };
}

describe('exportItems', () => {
  it('exports every project of a home, in order', async () => {
    const app = await createTwoProjectApp();

    expect(await exportCsv(app, { homeId: app.homeId })).toMatch(/"Kitchen","Wiring"[^]*"Bathroom","Tiles"/);
  });

  it('exports only the chosen project', async () => {
    const app = await createTwoProjectApp();

    expect((await exportCsv(app, { projectId: app.bathroomId })).match(/Wiring|Tiles/g)).toEqual(['Tiles']);
  });

  it('leaves out a deleted project', async () => {
    const app = await createTwoProjectApp();
    await app.actions.deleteRecord('project', app.bathroomId);

    expect((await exportCsv(app, { homeId: app.homeId })).match(/Wiring|Tiles/g)).toEqual(['Wiring']);
  });

  it('rejects a project whose home is deleted', async () => {
    const app = await createKitchenApp();
    await app.actions.deleteRecord('home', app.homeId);

    await expect(exportCsv(app, { projectId: app.projectId })).rejects.toMatchObject({ reason: 'deleted' });
  });
});

describe('exportAccountRecords', () => {
  it('writes the user and the records of every entity', async () => {
    const app = await createTwoProjectApp();
    const { account, tables } = app.getState();

    expect(await exportJson(app)).toEqual({
      format: 'lintel-account',
      version: 1,
      exportedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      user: account.user,
      usage: account.usage,
      records: Object.fromEntries(ENTITIES.map((entity) => [entity, tables[entity].listRecords()])),
    });
  });

  it('includes edits made offline, across batches', async () => {
    const app = await createKitchenApp();
    app.device.setOnline(false);
    for (let index = 0; index < 60; index += 1) await app.addItem({ title: `Item ${index}` });

    expect((await exportJson(app)).records.item).toHaveLength(60);
  });

  it('includes a deleted record with its deletion time', async () => {
    const app = await createKitchenApp();
    await app.actions.deleteRecord('project', app.projectId);

    expect((await exportJson(app)).records.project).toMatchObject([
      { name: 'Kitchen', deletedAt: expect.any(String) },
    ]);
  });
});

describe('exportAccountArchive', () => {
  it('includes a photo that has not been uploaded', async () => {
    const app = await createPhotoApp();
    app.device.setOnline(false);
    const photoId = await app.addPhoto();

    expect((await exportArchive(app)).files[`photos/${photoId}.jpg`]).toEqual(JPEG_BYTES);
  });

  it('downloads a photo from another device', async () => {
    const app = await createPhotoApp();
    const photoId = await app.addPhoto();
    await syncPhotos(app);

    const { files } = await exportArchive(await app.openSecondDevice());

    expect(files[`photos/${photoId}.jpg`]).toEqual(JPEG_BYTES);
  });

  it('lists only the photos that the device lacks while offline', async () => {
    const app = await createPhotoApp();
    const remotePhotoId = await app.addPhoto();
    const cachedPhotoId = await app.addPhoto();
    await syncPhotos(app);
    const secondApp = await app.openSecondDevice();
    await secondApp.actions.loadPhoto(cachedPhotoId);
    secondApp.device.setOnline(false);

    expect((await exportArchive(secondApp)).data.missingPhotoIds).toEqual([remotePhotoId]);
  });
});

describe('an exported file', () => {
  it('is deleted at the next launch', async () => {
    const app = await createKitchenApp();
    await exportJson(app);
    await app.runtime.stop();
    expect(app.device.documents.sharedFiles).toHaveLength(1);

    await launchApp(app.device);

    expect(app.device.documents.sharedFiles).toEqual([]);
  });

  it('is deleted at sign-out', async () => {
    const app = await createKitchenApp();
    await exportJson(app);

    await app.actions.signOut();

    expect(app.device.documents.sharedFiles).toEqual([]);
  });
});
