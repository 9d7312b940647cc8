import type { Bytes, FileStore } from '../lib/services/fileStore';

export function createMemoryFileStore(rootName: string) {
  const files = new Map<string, Bytes>();
  const controls = { files, isFull: false };
  const listPaths = (directoryPath: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  const fileStore: FileStore = {
    async writeFile(path, bytes) {
      if (controls.isFull) throw new Error('No space left on device');
      files.set(path, bytes);
    },
    async readFile(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`File ${path} does not exist`);
      return bytes;
    },
    findFileUri: async (path) => (files.has(path) ? `file:///${rootName}/${path}` : null),
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => files.delete(path)),
  };
  return Object.assign(controls, fileStore);
}
