import { millisecondsInDay } from 'date-fns/constants';

import { CREDENTIALS, launchApp } from '../../test/appFixture';
import { JPEG_BYTES } from '../../test/fakePhotoPicker';
import { createErrorResponse } from '../../test/memoryServer';
import { createPhotoApp, syncPhotos } from '../../test/photoFixture';
import { StorageWriteError } from '../storage/keyValueStorage';

const PORTAL_RESPONSE = { status: 200, data: new TextEncoder().encode('<html></html>').buffer };

const listJpegPaths = ({ files }) => [...files.keys()].filter((path) => path.endsWith('.jpg'));

async function restartApp({ runtime, device }) {
  await runtime.stop();
  return launchApp(device);
}

async function createUploadedPhoto() {
  const app = await createPhotoApp();
  const photoId = await app.addPhoto();
  await syncPhotos(app);
  return { ...app, photoId };
}

describe('adding', () => {
  it('saves no record when the file cannot be written', async () => {
    const { addPhoto, device, getState } = await createPhotoApp();
    jest.spyOn(device.photoPicker, 'pickImages').mockImplementation(async () => {
      device.documentFiles.isFull = true;
      return device.photoPicker.pickedUris;
    });

    await expect(addPhoto()).rejects.toThrow(StorageWriteError);
    expect(getState().queue).toEqual([]);
  });

  it('leaves no file when the record cannot be saved', async () => {
    const { addPhoto, device } = await createPhotoApp();
    for (const method of ['setItem', 'multiSet'])
      jest.spyOn(device.storage, method).mockRejectedValue(new Error());

    await expect(addPhoto()).rejects.toThrow(StorageWriteError);
    expect(listJpegPaths(device.documentFiles)).toEqual([]);
  });
});

describe('uploading', () => {
  it('sends the bytes', async () => {
    const { server, photoId } = await createUploadedPhoto();

    expect(new Uint8Array(server.photos.files.get(photoId))).toEqual(JPEG_BYTES);
  });

  it('moves an uploaded file to the cache', async () => {
    const { device } = await createUploadedPhoto();

    expect(listJpegPaths(device.documentFiles)).toEqual([]);
    expect(listJpegPaths(device.cacheFiles)).toHaveLength(1);
  });

  it('resumes after a restart', async () => {
    const app = await createPhotoApp();
    const photoId = await app.addPhoto();

    await syncPhotos(await restartApp(app));

    expect(app.server.photos.files.has(photoId)).toBe(true);
  });

  it('waits while the server rejects the record', async () => {
    const app = await createPhotoApp();
    app.server.routes['POST /sync'] = ({ body }) => ({
      status: 200,
      data: { rejectedEdits: body.edits.map(({ id }) => ({ id, code: 'not_found', message: '' })) },
    });
    const photoId = await app.addPhoto();

    const runtime = await restartApp(app);
    await syncPhotos(runtime);

    expect(app.server.photos.requestMethods).toEqual([]);
    expect(runtime.store.getState().photoUploads).toEqual({ [photoId]: 'waiting' });
  });

  it.each([
    ['a server error', createErrorResponse(503, 'unavailable')],
    ["a portal's page", PORTAL_RESPONSE],
    ["a portal's JSON", { status: 200, data: { login: true } }],
  ])('retries with the next sync after %s', async (_description, response) => {
    const app = await createPhotoApp();
    const photoId = await app.addPhoto();
    app.server.photos.respond = () => response;
    await syncPhotos(app);
    app.server.photos.respond = null;

    await syncPhotos(app);

    expect(app.server.photos.files.has(photoId)).toBe(true);
  });

  it('does not resend a refused file with each sync', async () => {
    const app = await createPhotoApp();
    app.server.photos.respond = () => createErrorResponse(409, 'quota_exceeded');
    await app.addPhoto();

    await syncPhotos(app);
    await syncPhotos(app);

    expect(app.server.photos.requestMethods).toEqual(['put']);
  });

  it('syncs edits while an upload hangs', async () => {
    const app = await createPhotoApp();
    app.server.photos.respond = () => new Promise(() => undefined);
    await app.addPhoto();
    await syncPhotos(app);
    await app.actions.createChecklistEntry(app.itemId, 'Book the inspection');

    await app.actions.requestSync();

    expect(app.getState().queue).toEqual([]);
  });
});

describe('a photo deleted before its upload', () => {
  async function createDeletedPhoto(elapsedDayCount) {
    const app = await createPhotoApp();
    const photoId = await app.addPhoto();
    await app.actions.deleteRecord('photo', photoId);
    await syncPhotos(app);
    jest.setSystemTime(Date.now() + elapsedDayCount * millisecondsInDay);
    const { actions } = await restartApp(app);
    await syncPhotos({ actions });
    return { ...app, actions, photoId };
  }

  it('is not uploaded', async () => {
    const { server } = await createDeletedPhoto(0);

    expect(server.photos.files.size).toBe(0);
  });

  it('is uploaded after a restore on day 29', async () => {
    const app = await createDeletedPhoto(29);

    await app.actions.restoreRecord('photo', app.photoId);
    await syncPhotos(app);

    expect(app.server.photos.files.has(app.photoId)).toBe(true);
  });

  it('is erased from the device after 30 days', async () => {
    const { device } = await createDeletedPhoto(31);

    expect(listJpegPaths(device.documentFiles)).toEqual([]);
  });
});

describe('downloading', () => {
  it('requests a photo once', async () => {
    const { server, photoId, openSecondDevice } = await createUploadedPhoto();
    const { actions } = await openSecondDevice();

    await Promise.all([actions.loadPhoto(photoId), actions.loadPhoto(photoId)]);

    expect(await actions.loadPhoto(photoId)).toMatchObject({ status: 'ready' });
    expect(server.photos.requestMethods).toEqual(['put', 'get']);
  });

  it.each([
    ['offline', PORTAL_RESPONSE],
    ['notUploaded', createErrorResponse(404, 'not_found')],
    ['erased', createErrorResponse(410, 'erased')],
    ['server', createErrorResponse(503, 'unavailable')],
  ])('reports %s and caches nothing', async (status, response) => {
    const { server, photoId, openSecondDevice } = await createUploadedPhoto();
    const { actions, device } = await openSecondDevice();
    server.photos.respond = () => response;

    expect(await actions.loadPhoto(photoId)).toEqual({ status });
    expect(device.cacheFiles.files.size).toBe(0);
  });
});

describe('ending the session', () => {
  async function createExpiredSession() {
    const app = await createPhotoApp();
    const photoId = await app.addPhoto();
    app.server.endAllSessions();
    await syncPhotos(app);
    return { ...app, photoId };
  }

  it('uploads a pending photo when the same user signs in after a 401', async () => {
    const app = await createExpiredSession();

    await app.actions.signIn(CREDENTIALS);
    await syncPhotos(app);

    expect(app.server.photos.files.has(app.photoId)).toBe(true);
  });

  it("neither uploads nor erases a pending photo in another user's session", async () => {
    const app = await createExpiredSession();

    await app.actions.signUp({ ...CREDENTIALS, email: 'other@example.com', currency: 'USD' });
    await syncPhotos(app);
    await app.actions.signOut();

    expect(app.server.photos.requestMethods).toEqual([]);
    expect(listJpegPaths(app.device.documentFiles)).toHaveLength(1);
  });

  it('uploads a pending photo in the flush before sign-out', async () => {
    const app = await createPhotoApp();
    await app.addPhoto();

    await app.actions.flushQueue();

    expect(app.getState().photoUploads).toEqual({});
  });

  it.each(['signOut', 'deleteAccount'])('erases pending and cached files on %s', async (actionName) => {
    const { actions, addPhoto, device } = await createUploadedPhoto();
    await addPhoto();

    await actions[actionName]();

    expect([...device.documentFiles.files, ...device.cacheFiles.files]).toEqual([]);
  });

  it('discards a download that completes after sign-out', async () => {
    const { server, photoId, openSecondDevice } = await createUploadedPhoto();
    const { actions, device } = await openSecondDevice();
    server.photos.respond = async () => {
      await actions.signOut();
      return { status: 200, data: JPEG_BYTES.buffer };
    };

    await actions.loadPhoto(photoId);

    expect(device.cacheFiles.files.size).toBe(0);
  });
});
