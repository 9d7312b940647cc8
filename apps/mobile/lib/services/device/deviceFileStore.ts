import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

export function createDeviceFileStore(root: 'document' | 'cache'): FileStore {
  const getFile = (path: string): File => new File(Paths[root], path);
  const getDirectory = (path: string): Directory => new Directory(Paths[root], path);

  return {
    async writeFile(path, bytes) {
      const temporaryFile = getFile(`${path}.tmp`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      await temporaryFile.write(bytes);
      await temporaryFile.move(getFile(path), { overwrite: true });
    },
    readFile: async (path) => getFile(path).bytes(),
    async findFileUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    async listFileNames(directoryPath) {
      const directory = getDirectory(directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(directoryPath) {
      const directory = getDirectory(directoryPath);
      if (directory.exists) directory.delete();
    },
  };
}
