import { CREDENTIALS, launchApp } from '../../test/appFixture';
import { createSyncedApp, listKeys, restartOffline } from '../../test/syncFixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const OTHER_SIGN_UP = { email: 'other@example.com', password: 'another password', currency: 'USD' };

describe('launch', () => {
  it('opens the local copy while every request hangs', async () => {
    const { device, runtime, itemId } = await createSyncedApp();
    await runtime.stop();
    device.networkFault = 'hang';

    const state = (await launchApp(device)).store.getState();

    expect(state.launchStatus).toBe('ready');
    expect(state.tables.item.getRecord(itemId).title).toBe('Tiles');
  });

  it('discards a token that outlived an uninstall', async () => {
    const app = await createSyncedApp();
    app.device.storage.values.clear();

    await restartOffline(app);

    expect(await app.device.services.tokenStore.readToken()).toBeNull();
  });
});

describe('a 401', () => {
  async function createExpiredApp() {
    const app = await createSyncedApp();
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 });
    app.server.endAllSessions();
    await app.actions.requestSync();
    return app;
  }

  it('clears the token and signs the user out', async () => {
    const { device, getState } = await createExpiredApp();

    expect(getState()).toMatchObject({ account: null, hasSessionExpired: true, syncFailure: null });
    expect(await device.services.tokenStore.readToken()).toBeNull();
  });

  it('delivers the queue when the same user signs in after a restart', async () => {
    const app = await createExpiredApp();
    const { actions } = await restartOffline(app);
    app.device.setOnline(true);

    await actions.signIn(CREDENTIALS);
    await actions.requestSync();

    expect(app.getServerItem().budgetMinor).toBe(200);
  });

  it('neither shows nor sends the queue for another user', async () => {
    const { actions, server, getState } = await createExpiredApp();
    const pushSpy = jest.spyOn(server.routes, 'POST /sync');

    await actions.signUp(OTHER_SIGN_UP);
    await actions.requestSync();

    expect(getState().queue).toEqual([]);
    expect(getState().tables.item.listRecords()).toEqual([]);
    expect(pushSpy).not.toHaveBeenCalled();
  });

  it("keeps the queue through another user's sign-out", async () => {
    const { actions, getServerItem } = await createExpiredApp();
    await actions.signUp(OTHER_SIGN_UP);
    await actions.signOut();

    await actions.signIn(CREDENTIALS);
    await actions.requestSync();

    expect(getServerItem().budgetMinor).toBe(200);
  });
});

describe('sign-in', () => {
  it('drops a record that a restored database no longer has', async () => {
    const app = await createSyncedApp();
    await app.device.services.tokenStore.deleteToken();
    const { actions, store } = await restartOffline(app);
    app.account.rows.delete(app.itemId);
    app.device.setOnline(true);

    await actions.signIn(CREDENTIALS);
    await actions.requestSync();

    expect(store.getState().tables.item.listRecords()).toEqual([]);
    expect(store.getState().tables.project.listRecords()).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('erases the records, the queue and the token without a connection', async () => {
    const { actions, device, itemId } = await createSyncedApp();
    device.setOnline(false);
    await actions.updateItem(itemId, { budgetMinor: 200 });

    await actions.signOut();

    expect([...device.storage.values.keys()]).toEqual([]);
    expect(await device.services.tokenStore.readToken()).toBeNull();
  });

  it('erases the local copy when the keychain fails', async () => {
    const { actions, device } = await createSyncedApp();
    jest.spyOn(device.services.tokenStore, 'deleteToken').mockRejectedValueOnce(new Error('Keychain error'));

    await actions.signOut();

    expect([...device.storage.values.keys()]).toEqual([]);
  });

  it("ignores a pull that is answered after the next user's sign-in", async () => {
    const { account, actions, device, server, getState, itemId } = await createSyncedApp();
    await actions.updateItem(itemId, { budgetMinor: 200 });
    const pullChanges = server.routes['GET /sync'];
    jest.spyOn(server.routes, 'GET /sync').mockImplementationOnce(async (request) => {
      await actions.signOut();
      await actions.signUp(OTHER_SIGN_UP);
      return pullChanges(request);
    });

    await actions.requestSync();

    expect(getState().account.user.email).toBe(OTHER_SIGN_UP.email);
    expect(getState().tables.item.listRecords()).toEqual([]);
    expect(listKeys(device, account.user.id)).toEqual([]);
  });
});
