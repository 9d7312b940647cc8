import type { TestServer } from './server';
import { createSyncFixture } from './sync';

/** Returns `byteCount` bytes that start with the JPEG signature. */
export function buildJpeg(byteCount = 100) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff])], byteCount);
}

export function createPhotoClient({ app }: TestServer, token: string) {
  const authorization = { Authorization: `Bearer ${token}` };
  return {
    uploadPhoto: async (photoId: string, body = buildJpeg(), headers = {}) =>
      app.request(`/photos/${photoId}`, {
        method: 'PUT',
        headers: { ...authorization, 'Content-Type': 'image/jpeg', ...headers },
        body,
      }),
    downloadPhoto: async (photoId: string) => app.request(`/photos/${photoId}`, { headers: authorization }),
  };
}

/** Creates an account with a photo record whose file is not uploaded yet. */
export async function createPhotoFixture(server: TestServer) {
  const fixture = await createSyncFixture(server);
  return { ...fixture, ...createPhotoClient(server, fixture.client.token), photoId: fixture.photo.recordId };
}
