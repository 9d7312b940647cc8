import { createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { createSyncedApp, failWrites, listKeys, restartOffline } from '../../test/syncFixture';
import type { AppRuntime } from '../runtime';
import { StorageWriteError } from '../storage/keyValueStorage';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 3_600_000;

function getItem({ store }: AppRuntime, itemId: string) {
  return store.getState().tables.item.getRecord(itemId);
}

describe('saving', () => {
  it('shows an unsent edit after a restart', async () => {
    const app = await createSyncedApp();
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 });

    const runtime = await restartOffline(app);

    expect(getItem(runtime, app.itemId).budgetMinor).toBe(200);
  });

  it('writes the edits of one action to one key', async () => {
    const { actions, device, getState, itemId } = await createSyncedApp();
    await actions.createChecklistEntry(itemId, 'Measure');
    await actions.requestSync();

    await actions.setChecklistEntryDone(getState().tables.checklistEntry.listChildren(itemId)[0], true);

    expect(getState().queue).toHaveLength(2);
    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });

  it('reports a failed write and does not show the edit', async () => {
    const app = await createSyncedApp();
    failWrites(app.device);

    await expect(app.actions.updateItem(app.itemId, { budgetMinor: 200 })).rejects.toThrow(StorageWriteError);

    expect(app.getState()).toMatchObject({ storageFailure: 'write', queue: [] });
    expect(app.getItem(app.itemId).budgetMinor).toBe(100);
  });

  it('clears the write failure when an edit is saved', async () => {
    const { actions, device, getState, itemId } = await createSyncedApp();
    failWrites(device);
    await actions.updateItem(itemId, { budgetMinor: 200 }).catch(() => undefined);
    device.storage.beforeWrite = () => undefined;

    await actions.updateItem(itemId, { budgetMinor: 200 });

    expect(getState().storageFailure).toBeNull();
  });

  it.each([0, 1, 2])('keeps an edit when the app crashes after write %i of a sync', async (writeCount) => {
    const app = await createSyncedApp();
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 });
    failWrites(app.device, writeCount);
    expect(await app.actions.requestSync()).toBe(false);

    const runtime = await restartOffline(app);

    expect(getItem(runtime, app.itemId).budgetMinor).toBe(200);
  });

  it.each([0, 1])(
    "receives another device's edit after a crash after write %i of a pull",
    async (writeCount) => {
      const app = await createSyncedApp();
      const otherApp = await createSignedOutApp(app.server);
      await otherApp.actions.signIn(CREDENTIALS);
      await otherApp.actions.updateItem(app.itemId, { budgetMinor: 300 });
      await otherApp.actions.requestSync();
      failWrites(app.device, writeCount);
      await app.actions.requestSync();
      const runtime = await restartOffline(app);

      app.device.setOnline(true);
      await runtime.actions.requestSync();

      expect(getItem(runtime, app.itemId).budgetMinor).toBe(300);
    },
  );
});

describe('timestamps', () => {
  it('corrects a fast clock by the stored offset', async () => {
    const app = await createSyncedApp();
    app.device.clockSkewMs = HOUR_MS;
    await app.actions.requestSync();
    const runtime = await restartOffline(app);
    jest.setSystemTime(Date.now() + 1_000);

    await runtime.actions.updateItem(app.itemId, { budgetMinor: 200 });

    expect(runtime.store.getState().queue[0].updatedAt).toBe(new Date().toISOString());
  });

  it('dates an edit after the queued ones when the clock is set back', async () => {
    const { actions, device, getState, itemId } = await createSyncedApp();
    await actions.updateItem(itemId, { budgetMinor: 200 });
    device.clockSkewMs = -HOUR_MS;

    await actions.updateItem(itemId, { budgetMinor: 300 });

    const [firstTime, secondTime] = getState().queue.map((edit) => Date.parse(edit.updatedAt));
    expect(secondTime).toBeGreaterThan(firstTime);
  });
});

describe('damaged storage', () => {
  function failReads({ storage }, failingKey: string) {
    return jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      if (key === failingKey) throw new Error('Read failed');
      return storage.values.get(key) ?? null;
    });
  }

  describe.each([
    ['is not JSON', (device, key) => device.storage.values.set(key, '{"trunc')],
    ['fails to read', failReads],
  ])('a value that %s', (_description, damageKey) => {
    it('is downloaded again when it is a shard, and the queue is kept', async () => {
      const app = await createSyncedApp();
      await app.actions.updateRecord('project', app.projectId, { name: 'Galley' });
      damageKey(app.device, listKeys(app.device, '/records/').at(-1));
      const runtime = await restartOffline(app);
      expect(getItem(runtime, app.itemId)).toBeUndefined();

      app.device.setOnline(true);
      await runtime.actions.requestSync();

      expect(getItem(runtime, app.itemId).title).toBe('Tiles');
      expect(app.account.rows.get(app.projectId).record.name).toBe('Galley');
    });

    it('does not hide the records when it is the cursor', async () => {
      const app = await createSyncedApp();
      damageKey(app.device, listKeys(app.device, '/cursor')[0]);

      const runtime = await restartOffline(app);

      expect(getItem(runtime, app.itemId).title).toBe('Tiles');
    });

    it('is reported when it holds edits, and the other edits are kept', async () => {
      const app = await createSyncedApp();
      await app.actions.updateItem(app.itemId, { title: 'Lost' });
      await app.actions.updateItem(app.itemId, { budgetMinor: 200 });
      damageKey(app.device, listKeys(app.device, '/queue/')[0]);

      const runtime = await restartOffline(app);

      expect(runtime.store.getState().storageFailure).toBe('unreadableEdits');
      expect(getItem(runtime, app.itemId)).toMatchObject({ title: 'Tiles', budgetMinor: 200 });
    });

    it('is removed when it holds edits and the user dismisses the report', async () => {
      const app = await createSyncedApp();
      await app.actions.updateItem(app.itemId, { title: 'Lost' });
      damageKey(app.device, listKeys(app.device, '/queue/')[0]);
      const runtime = await restartOffline(app);

      await runtime.actions.dismissStorageFailure();

      expect(listKeys(app.device, '/queue/')).toEqual([]);
    });
  });

  it('recovers edits whose read failed once, although the user dismissed the report', async () => {
    const app = await createSyncedApp();
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 });
    const readSpy = failReads(app.device, listKeys(app.device, '/queue/')[0]);
    const runtime = await restartOffline(app);
    readSpy.mockRestore();
    await runtime.actions.dismissStorageFailure();

    const nextRuntime = await restartOffline({ ...app, runtime });

    expect(getItem(nextRuntime, app.itemId).budgetMinor).toBe(200);
  });
});

describe('storage size', () => {
  it('keeps every value under 1 MB', async () => {
    const app = await createSyncedApp();
    for (let index = 0; index < 200; index += 1)
      await app.addItem({ title: 'Tiles', notes: '€'.repeat(4_000) });

    await app.actions.requestSync();

    const byteCounts = [...app.device.storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect((await restartOffline(app)).store.getState().tables.item.listRecords()).toHaveLength(201);
  });

  it('compacts the shards of many small syncs', async () => {
    const app = await createSyncedApp();

    for (let budgetMinor = 1; budgetMinor <= 300; budgetMinor += 1) {
      await app.actions.updateItem(app.itemId, { budgetMinor });
      await app.actions.requestSync();
    }

    expect(listKeys(app.device, '/records/').length).toBeLessThan(100);
    expect(getItem(await restartOffline(app), app.itemId).budgetMinor).toBe(300);
  });
});

describe('a currency with another exponent', () => {
  it('downloads the records again instead of rescaling them', async () => {
    const app = await createSyncedApp();
    app.getServerItem().budgetMinor = 7;

    await app.actions.changeCurrency('JPY');

    expect(app.getItem(app.itemId).budgetMinor).toBe(7);
  });

  it('never shows old amounts in the new currency when the download fails', async () => {
    const app = await createSyncedApp();
    const pullChanges = app.server.routes['GET /sync'];
    app.server.routes['GET /sync'] = (request) => {
      if (app.account.user.currency === 'JPY') app.device.networkFault = 'unreachable';
      return pullChanges(request);
    };

    await app.actions.changeCurrency('JPY');

    expect(app.getState().account.user.currency).toBe('JPY');
    expect(app.getState().tables.item.listRecords()).toEqual([]);
  });
});
