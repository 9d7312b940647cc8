import { File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from './deviceFileStore';

// jest-expo backs expo-file-system with the library's own in-memory mock of its native module.

const BYTES = Uint8Array.of(1, 2, 3);
const PATH = 'photos/user/receipt.jpg';

const fileStore = createDeviceFileStore('document');

afterEach(() => fileStore.deleteDirectory('photos'));

it('reads back a file written into a new directory', async () => {
  await fileStore.writeFile(PATH, BYTES);

  expect(await fileStore.readFile(PATH)).toEqual(BYTES);
});

it('replaces an existing file', async () => {
  await fileStore.writeFile(PATH, Uint8Array.of(9));
  await fileStore.writeFile(PATH, BYTES);

  expect(await fileStore.readFile(PATH)).toEqual(BYTES);
});

it('leaves no temporary file', async () => {
  await fileStore.writeFile(PATH, BYTES);

  expect(await fileStore.listFileNames('photos/user')).toEqual(['receipt.jpg']);
});

it('leaves nothing at the path when a write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space'));

  await expect(fileStore.writeFile(PATH, BYTES)).rejects.toThrow('No space');
  expect(await fileStore.findFileUri(PATH)).toBeNull();
});

it.each(['document', 'cache'])('resolves a path against the %s directory', async (root) => {
  const rootStore = createDeviceFileStore(root);
  await rootStore.writeFile(PATH, BYTES);

  expect(await rootStore.findFileUri(PATH)).toBe(Paths.join(Paths[root], PATH));
});

it.each([
  ['deleteFile', PATH],
  ['deleteDirectory', 'photos/user'],
])('%s deletes and can be repeated', async (method, path) => {
  await fileStore.writeFile(PATH, BYTES);

  await fileStore[method](path);
  await fileStore[method](path);

  expect(await fileStore.listFileNames('photos/user')).toEqual([]);
});
