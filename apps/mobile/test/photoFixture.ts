import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { AppRuntime } from '../lib/runtime';
import { selectItemPhotos } from '../lib/store/photoSelectors';
import { createSignedOutApp, CREDENTIALS } from './appFixture';
import { createErrorResponse, createMemoryServer, type MemoryResponse } from './memoryServer';

/** Adds the binary photo routes to the in-memory API. */
function createPhotoServer() {
  const server = createMemoryServer();
  const photos = {
    files: new Map<string, ArrayBuffer>(),
    requestMethods: [] as string[],
    /** While set, it answers every photo request. */
    respond: null as (() => MemoryResponse | Promise<MemoryResponse>) | null,
  };

  async function handleRequest({ method, url, data }: InternalAxiosRequestConfig): Promise<MemoryResponse> {
    const photoId = url!.replace('/photos/', '');
    photos.requestMethods.push(method!);
    if (photos.respond) return photos.respond();
    if (method === 'put') {
      photos.files.set(photoId, data);
      return { status: 200, data: { photoId } };
    }
    const file = photos.files.get(photoId);
    return file ? { status: 200, data: file } : createErrorResponse(404, 'not_found');
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!config.url?.startsWith('/photos/')) return server.adapter(config);
    const { status, data } = await handleRequest(config);
    const response = { status, statusText: '', config, ...encodeBody(data, config) };
    if (status === 200) return response;
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  };

  return { ...server, adapter, photos };
}

function encodeBody(data: unknown, { responseType }: InternalAxiosRequestConfig) {
  if ('byteLength' in Object(data)) return { headers: {}, data };
  const json = JSON.stringify(data);
  return {
    headers: { 'content-type': 'application/json' },
    data: responseType === 'arraybuffer' ? new TextEncoder().encode(json).buffer : json,
  };
}

/** Syncs, then lets the uploads that the sync started run. */
export async function syncPhotos({ actions }: Pick<AppRuntime, 'actions'>): Promise<void> {
  await actions.requestSync();
  await jest.advanceTimersByTimeAsync(1);
}

/** Returns a signed-in, synced app with the task "Wiring". */
export async function createPhotoApp() {
  const server = createPhotoServer();
  const app = await createSignedOutApp(server);
  const { actions, getState } = app;
  await actions.signUp({ ...CREDENTIALS, currency: 'USD' });
  const homeId = await actions.createHome('Main house');
  const projectId = await actions.createProject(homeId, { name: 'Kitchen', startDate: null });
  await actions.createItem(projectId, { kind: 'task', title: 'Wiring' });
  const itemId = getState().tables.item.listChildren(projectId)[0]!.id;
  await syncPhotos(app);

  /** Resolves to the new photo's id. */
  async function addPhoto(kind: 'receipt' | 'progress' = 'receipt'): Promise<string> {
    jest.advanceTimersByTime(1);
    await actions.addPhotos({ itemId, kind }, 'library');
    return selectItemPhotos(getState(), itemId)[0]!.id;
  }

  async function openSecondDevice() {
    const secondApp = await createSignedOutApp(server);
    await secondApp.actions.signIn(CREDENTIALS);
    await syncPhotos(secondApp);
    return secondApp;
  }

  return { ...app, server, itemId, addPhoto, openSecondDevice };
}
