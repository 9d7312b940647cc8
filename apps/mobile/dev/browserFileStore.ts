import type { FileStore } from '../lib/services/fileStore';

/** Keeps files in the Cache Storage cache `cacheName`, which survives a reload. */
export function createBrowserFileStore(cacheName: string): FileStore {
  const objectUrls = new Map<string, string>();
  const openCache = (): Promise<Cache> => caches.open(cacheName);
  const findResponse = async (path: string): Promise<Response | undefined> =>
    (await openCache()).match(`/${path}`);

  async function listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = `${location.origin}/${directoryPath}/`;
    const requests = await (await openCache()).keys();
    return requests.filter(({ url }) => url.startsWith(prefix)).map(({ url }) => url.slice(prefix.length));
  }

  async function deleteFile(path: string): Promise<void> {
    await (await openCache()).delete(`/${path}`);
  }

  return {
    listFileNames,
    deleteFile,
    async writeFile(path, bytes) {
      await (await openCache()).put(`/${path}`, new Response(bytes));
      objectUrls.delete(path);
    },
    async readFile(path) {
      const response = await findResponse(path);
      if (!response) throw new Error(`File ${path} does not exist in ${cacheName}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    async findFileUri(path) {
      const response = await findResponse(path);
      if (!response) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async deleteDirectory(directoryPath) {
      for (const name of await listFileNames(directoryPath)) await deleteFile(`${directoryPath}/${name}`);
    },
  };
}
