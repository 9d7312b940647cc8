import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { buildJpeg, createPhotoClient, createPhotoFixture } from '../../test/photos';
import { createTestServer } from '../../test/server';
import { buildCreate } from '../../test/sync';
import { photoFiles } from '../db/photoFiles';

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

const database = await createTestDatabase();
const server = createTestServer(database);

const readBytes = async (response) => Buffer.from(await response.arrayBuffer());
const readError = async (response) => [response.status, (await response.json()).error.code];

it('returns the uploaded bytes', async () => {
  const { photoId, uploadPhoto, downloadPhoto } = await createPhotoFixture(server);
  const content = Buffer.concat([buildJpeg(), Buffer.from(Array.from({ length: 256 }, (_, byte) => byte))]);

  expect(await (await uploadPhoto(photoId, content)).json()).toEqual({ photoId });
  expect(await readBytes(await downloadPhoto(photoId))).toEqual(content);
});

it('serves image/jpeg whatever type the upload declared', async () => {
  const { photoId, uploadPhoto, downloadPhoto } = await createPhotoFixture(server);
  await uploadPhoto(photoId, buildJpeg(), { 'Content-Type': 'text/html' });

  expect(Object.fromEntries((await downloadPhoto(photoId)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('keeps the first file when an upload is repeated', async () => {
  const { photoId, uploadPhoto, downloadPhoto } = await createPhotoFixture(server);
  await uploadPhoto(photoId, buildJpeg(100));

  expect((await uploadPhoto(photoId, buildJpeg(200))).status).toBe(200);
  expect(await readBytes(await downloadPhoto(photoId))).toHaveLength(100);
});

it.each([
  ['an empty body', ''],
  ['HTML', '<html></html>'],
  ['a PNG', '\x89PNG\r\n\x1a\n'],
])('refuses %s', async (_description, text) => {
  const { photoId, uploadPhoto } = await createPhotoFixture(server);

  expect(await readError(await uploadPhoto(photoId, Buffer.from(text, 'latin1')))).toEqual([415, 'not_jpeg']);
});

it('refuses an id that is not a UUID', async () => {
  const { downloadPhoto } = await createPhotoFixture(server);

  expect(await readError(await downloadPhoto('receipt.jpg'))).toEqual([400, 'invalid']);
});

it('responds with 404 until the file is uploaded', async () => {
  const { photoId, downloadPhoto } = await createPhotoFixture(server);

  expect(await readError(await downloadPhoto(photoId))).toEqual([404, 'not_found']);
});

describe.each(['uploadPhoto', 'downloadPhoto'])('%s', (operation) => {
  it('requires a session', async () => {
    const { photoId } = await createPhotoFixture(server);

    expect((await createPhotoClient(server, 'unknown')[operation](photoId)).status).toBe(401);
  });

  it("treats another account's photo as missing", async () => {
    const owner = await createPhotoFixture(server);
    const otherAccount = await createPhotoFixture(server);
    await owner.uploadPhoto(owner.photoId);

    expect(await readError(await otherAccount[operation](owner.photoId))).toEqual([404, 'not_found']);
  });
});

describe('file limit', () => {
  it.each([
    [200, 5 * MEGABYTE],
    [413, 5 * MEGABYTE + 1],
  ])('responds with %i to %i bytes', async (status, byteCount) => {
    const { photoId, uploadPhoto } = await createPhotoFixture(server);

    expect((await uploadPhoto(photoId, buildJpeg(byteCount))).status).toBe(status);
  });

  it('refuses on Content-Length alone', async () => {
    const { photoId, uploadPhoto } = await createPhotoFixture(server);

    const response = await uploadPhoto(photoId, buildJpeg(), { 'Content-Length': String(6 * MEGABYTE) });

    expect(await readError(response)).toEqual([413, 'too_large']);
  });
});

describe('account quota', () => {
  async function createQuotaFixture(freeByteCount) {
    const fixture = await createPhotoFixture(server);
    await database.insert(photoFiles).values({
      ownerId: fixture.client.user.id,
      photoId: randomUUID(),
      content: buildJpeg(),
      byteCount: GIGABYTE - freeByteCount,
    });
    return fixture;
  }

  it('refuses a file one byte past it', async () => {
    const { photoId, uploadPhoto } = await createQuotaFixture(100);

    expect(await readError(await uploadPhoto(photoId, buildJpeg(101)))).toEqual([409, 'quota_exceeded']);
  });

  it('accepts a repeat of the upload that filled it', async () => {
    const { photoId, uploadPhoto } = await createQuotaFixture(100);
    await uploadPhoto(photoId, buildJpeg(100));

    expect((await uploadPhoto(photoId, buildJpeg(100))).status).toBe(200);
  });

  it('accepts exactly the parallel uploads that fit', async () => {
    const { client, item, uploadPhoto } = await createQuotaFixture(300);
    const edits = Array.from({ length: 9 }, () => buildCreate('photo', { itemId: item.recordId }));
    await client.pushEdits(...edits);

    const responses = await Promise.all(edits.map((edit) => uploadPhoto(edit.recordId, buildJpeg(100))));

    expect(responses.filter((response) => response.ok)).toHaveLength(3);
  });

  it("ignores another account's files", async () => {
    await createQuotaFixture(0);
    const { photoId, uploadPhoto } = await createPhotoFixture(server);

    expect((await uploadPhoto(photoId)).status).toBe(200);
  });
});
