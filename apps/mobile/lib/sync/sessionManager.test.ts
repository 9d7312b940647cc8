import { CREDENTIALS, launchApp } from '../../test/appFixture';
import { createErrorResponse } from '../../test/memoryServer';
import { createSyncedApp, listKeys, restartOffline } from '../../test/syncFixture';
import { ApiError, ConnectionError } from '../api/apiErrors';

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

  it('treats a token that the secure store has lost as an expired session', async () => {
    const app = await createSyncedApp();
    await app.device.services.tokenStore.deleteToken();

    const { store } = await restartOffline(app);

    expect(store.getState().expiredSessionEmail).toBe(CREDENTIALS.email);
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

    expect(getState()).toMatchObject({
      account: null,
      expiredSessionEmail: CREDENTIALS.email,
      syncFailure: null,
    });
    expect(await device.services.tokenStore.readToken()).toBeNull();
  });

  it('is still reported after a restart', async () => {
    const { store } = await restartOffline(await createExpiredApp());

    expect(store.getState().expiredSessionEmail).toBe(CREDENTIALS.email);
  });

  it('is no longer reported after a sign-in and a sign-out', async () => {
    const app = await createExpiredApp();
    await app.actions.signIn(CREDENTIALS);
    await app.actions.signOut();

    const { store } = await restartOffline(app);

    expect(store.getState().expiredSessionEmail).toBeNull();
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

describe('account deletion', () => {
  /** Returns an app with one unsent edit and one photo file that has not been uploaded. */
  async function createAppWithUnsentData() {
    const app = await createSyncedApp();
    const photoDirectory = `photos/${app.account.user.id}`;
    await app.device.documentFiles.writeFile(`${photoDirectory}/receipt.jpg`, new Uint8Array(1));
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 });
    return { ...app, listPhotoFiles: () => app.device.documentFiles.listFileNames(photoDirectory) };
  }

  async function deleteWithLostResponse({ actions, server }) {
    const deleteAccount = server.routes['DELETE /account'];
    jest.spyOn(server.routes, 'DELETE /account').mockImplementationOnce(async (request) => {
      await deleteAccount(request);
      throw new Error('Connection reset');
    });
    await expect(actions.deleteAccount()).rejects.toThrow(ConnectionError);
  }

  it('erases the queue and the photos at the next sync when the response was lost', async () => {
    const app = await createAppWithUnsentData();
    await deleteWithLostResponse(app);
    const { actions } = await restartOffline(app);

    app.device.setOnline(true);
    await actions.requestSync();

    expect([...app.device.storage.values.keys()]).toEqual([]);
    expect(await app.listPhotoFiles()).toEqual([]);
  });

  it('succeeds on a retry when the response was lost', async () => {
    const app = await createAppWithUnsentData();
    await deleteWithLostResponse(app);

    await app.actions.deleteAccount();

    expect(app.getState()).toMatchObject({ account: null, expiredSessionEmail: null });
  });

  it('keeps the queue when the session had already expired', async () => {
    const { actions, device, server } = await createAppWithUnsentData();
    server.endAllSessions();

    await expect(actions.deleteAccount()).rejects.toThrow(ApiError);

    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });

  it('keeps the queue on a later 401 when the device was offline', async () => {
    const { actions, device, server } = await createAppWithUnsentData();
    device.setOnline(false);
    await expect(actions.deleteAccount()).rejects.toThrow(ConnectionError);
    server.endAllSessions();

    device.setOnline(true);
    await actions.requestSync();

    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });

  it('keeps the queue on a later 401 when the server refused', async () => {
    const { actions, device, server } = await createAppWithUnsentData();
    server.routes['DELETE /account'] = () => createErrorResponse(500, 'internal');
    await expect(actions.deleteAccount()).rejects.toThrow(ApiError);
    server.endAllSessions();

    await actions.requestSync();

    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });

  it('keeps the queue on a later 401 when the request was dropped', async () => {
    const { actions, device, server } = await createAppWithUnsentData();
    server.routes['DELETE /account'] = () => Promise.reject(new Error('Connection reset'));
    await expect(actions.deleteAccount()).rejects.toThrow(ConnectionError);
    server.endAllSessions();

    await actions.requestSync();

    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });

  it('keeps the queue when the server lacks an account that it refused to delete', async () => {
    const { actions, device, server } = await createAppWithUnsentData();
    server.routes['DELETE /account'] = () => createErrorResponse(500, 'internal');
    await expect(actions.deleteAccount()).rejects.toThrow(ApiError);
    server.accounts.clear();

    await actions.requestSync();

    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });

  it('keeps the queue when the server lacks an account that this device did not delete', async () => {
    const { actions, device, server } = await createAppWithUnsentData();
    server.accounts.clear();

    await actions.requestSync();

    expect(listKeys(device, '/queue/')).toHaveLength(1);
  });
});
