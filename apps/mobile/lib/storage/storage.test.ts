import { createMemoryStorage, type MemoryStorage } from '../../test/memoryStorage';
import { failWrites } from '../../test/syncFixture';
import { mapEntities } from '../store/entities';
import { QueueStorage } from './queueStorage';
import { INITIAL_CURSOR, RecordStorage } from './recordStorage';
import { getUserKeys } from './storageKeys';

const KEYS = getUserKeys('user');

function buildRecords(name: string) {
  return { ...mapEntities(() => []), home: [{ id: 'home', name }] };
}

async function openRecords(storage: MemoryStorage) {
  const recordStorage = new RecordStorage(storage, KEYS, await storage.getAllKeys());
  return { recordStorage, ...(await recordStorage.readShards()) };
}

async function storeTwoVersions() {
  const storage = createMemoryStorage();
  const { recordStorage } = await openRecords(storage);
  await recordStorage.appendRecords(buildRecords('Old'));
  await recordStorage.appendRecords(buildRecords('New'));
  await recordStorage.writeCursor({ ...INITIAL_CURSOR, revision: 2 });
  return { storage, recordStorage };
}

describe('RecordStorage', () => {
  it.each([0, 1, 2])('keeps the latest record when a compaction stops after write %i', async (writeCount) => {
    const { storage, recordStorage } = await storeTwoVersions();
    failWrites({ storage }, writeCount);

    await expect(recordStorage.compactShards(buildRecords('New'))).rejects.toThrow();

    expect((await openRecords(storage)).shards.at(-1).records).toMatchObject([{ name: 'New' }]);
  });

  it('erases the cursor before any shard', async () => {
    const { storage, recordStorage } = await storeTwoVersions();
    failWrites({ storage }, 1);

    await expect(recordStorage.eraseRecords()).rejects.toThrow();

    expect((await openRecords(storage)).cursor.revision).toBe(0);
  });
});

describe('QueueStorage', () => {
  const largeAction = Array.from({ length: 200 }, (_value, id) => ({
    id,
    fields: { notes: '€'.repeat(4_000) },
  }));

  it('splits a large action into ordered values under 1 MB', async () => {
    const storage = createMemoryStorage();
    await new QueueStorage(storage, KEYS, []).appendEdits(largeAction);

    const queueStorage = new QueueStorage(storage, KEYS, await storage.getAllKeys());
    await queueStorage.readEdits();

    expect(queueStorage.listEdits()).toEqual(largeAction);
    expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
      1_000_000,
    );
  });

  it('leaves no part of a large action whose second write fails', async () => {
    const storage = createMemoryStorage();
    storage.beforeWrite = jest
      .fn()
      .mockReturnValueOnce(undefined)
      .mockImplementationOnce(() => {
        throw new Error('Disk full');
      });

    await expect(new QueueStorage(storage, KEYS, []).appendEdits(largeAction)).rejects.toThrow('Disk full');

    expect(storage.values.size).toBe(0);
  });
});
