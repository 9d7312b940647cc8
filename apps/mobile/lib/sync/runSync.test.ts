import { createErrorResponse } from '../../test/memoryServer';
import { createSyncedApp, rejectEdits, restartOffline } from '../../test/syncFixture';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import { selectRejectedChanges, selectWaitingEditCount } from '../store/queueSelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('keeps the identity of the tables when a sync only confirms an edit', async () => {
  const { actions, getState, itemId } = await createSyncedApp();
  await jest.advanceTimersByTimeAsync(1_000);
  await actions.updateItem(itemId, { budgetMinor: 200 });
  const { tables } = getState();

  await actions.requestSync();

  expect(getState().queue).toEqual([]);
  expect(getState().tables).toBe(tables);
});

describe('network faults', () => {
  it.each(['unreachable', 'portal', 'lostResponse', 'hang'])(
    'keeps and shows the queued edit after the fault "%s"',
    async (fault) => {
      const { actions, device, getItem, getState, itemId } = await createSyncedApp();
      await actions.updateItem(itemId, { budgetMinor: 200 });
      device.networkFault = fault;

      const sync = actions.requestSync();
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

      expect(await sync).toBe(false);
      expect(getState()).toMatchObject({ syncFailure: 'connection', queue: [{ recordId: itemId }] });
      expect(getItem(itemId).budgetMinor).toBe(200);
    },
  );

  it('saves an edit while a request hangs', async () => {
    const { actions, device, getItem, getState, itemId } = await createSyncedApp();
    device.networkFault = 'hang';
    void actions.requestSync();
    await jest.advanceTimersByTimeAsync(1_000);

    await actions.updateItem(itemId, { budgetMinor: 200 });

    expect(getState().isSyncing).toBe(true);
    expect(getItem(itemId).budgetMinor).toBe(200);
  });

  it.each([
    ['JSON of another shape', { status: 200, data: { login: 'required' } }],
    ['a 401 from a proxy', { status: 401, data: 'Proxy login' }],
    ['a server error', createErrorResponse(500, 'internal')],
  ])('keeps the session and the queue when a push is answered with %s', async (_description, response) => {
    const { actions, server, getState, itemId } = await createSyncedApp();
    await actions.updateItem(itemId, { budgetMinor: 200 });
    server.routes['POST /sync'] = () => response;

    expect(await actions.requestSync()).toBe(false);

    expect(getState().account).not.toBeNull();
    expect(getState().queue).toHaveLength(1);
  });

  it('resends an identical edit after a lost response', async () => {
    const { actions, device, server, getState, itemId } = await createSyncedApp();
    const pushSpy = jest.spyOn(server.routes, 'POST /sync');
    await actions.updateItem(itemId, { budgetMinor: 200 });
    device.networkFault = 'lostResponse';
    await actions.requestSync();
    device.networkFault = null;

    await actions.requestSync();

    expect(pushSpy.mock.calls[1][0].body).toEqual(pushSpy.mock.calls[0][0].body);
    expect(getState().queue).toEqual([]);
  });

  it('keeps showing an accepted edit when the pull fails', async () => {
    const { actions, server, getItem, itemId } = await createSyncedApp();
    await actions.updateItem(itemId, { budgetMinor: 200 });
    server.routes['GET /sync'] = () => createErrorResponse(503, 'unavailable');

    await actions.requestSync();

    expect(getItem(itemId).budgetMinor).toBe(200);
  });

  it('keeps an edit made during a sync in the queue', async () => {
    const { actions, server, getItem, getState, itemId } = await createSyncedApp();
    await actions.updateItem(itemId, { budgetMinor: 200 });
    const pullChanges = server.routes['GET /sync'];
    server.routes['GET /sync'] = async (request) => {
      await actions.updateItem(itemId, { budgetMinor: 300 });
      return pullChanges(request);
    };

    await actions.requestSync();

    expect(getState().queue).toMatchObject([{ fields: { budgetMinor: 300 } }]);
    expect(getItem(itemId).budgetMinor).toBe(300);
  });

  it('delivers a backlog of two pushes over a connection that drops after each request', async () => {
    const { actions, device, server, getServerItem, itemId } = await createSyncedApp();
    for (let budgetMinor = 1; budgetMinor <= 501; budgetMinor += 1)
      await actions.updateItem(itemId, { budgetMinor });
    const pushEdits = server.routes['POST /sync'];
    server.routes['POST /sync'] = (request) => {
      device.networkFault = 'unreachable';
      return pushEdits(request);
    };
    await actions.requestSync();
    expect(getServerItem().budgetMinor).toBe(500);

    device.networkFault = null;
    await actions.requestSync();

    expect(getServerItem().budgetMinor).toBe(501);
  });
});

describe('rejections', () => {
  async function createRejectedProject() {
    const app = await createSyncedApp();
    const stopRejecting = rejectEdits(app.server, 'limit_reached', (edit) => edit.entity === 'project');
    const atticId = await app.actions.createProject(app.homeId, { name: 'Attic', startDate: null });
    const insulationId = await app.addItem({ title: 'Insulation' }, atticId);
    await app.actions.requestSync();
    return { ...app, stopRejecting, insulationId };
  }

  it("shows the server's value instead of a rejected one, and applies the other edits", async () => {
    const { actions, server, getItem, itemId } = await createSyncedApp();
    rejectEdits(server, 'invalid', (edit) => 'budgetMinor' in edit.fields);
    await actions.updateItem(itemId, { budgetMinor: 200 });
    await actions.updateItem(itemId, { title: 'Floor tiles' });

    await actions.requestSync();

    expect(getItem(itemId)).toMatchObject({ title: 'Floor tiles', budgetMinor: 100 });
  });

  it('does not resend an invalid edit', async () => {
    const { actions, server, itemId } = await createSyncedApp();
    rejectEdits(server, 'invalid', () => true);
    await actions.updateItem(itemId, { budgetMinor: 200 });
    await actions.requestSync();
    const pushSpy = jest.spyOn(server.routes, 'POST /sync');

    await actions.requestSync();

    expect(pushSpy).not.toHaveBeenCalled();
  });

  it('keeps a rejected record and its reason across a restart', async () => {
    const app = await createRejectedProject();

    const state = (await restartOffline(app)).store.getState();

    expect(state.tables.item.getRecord(app.insulationId).title).toBe('Insulation');
    expect(selectRejectedChanges(state)).toMatchObject([{ rejection: { code: 'limit_reached' } }]);
  });

  it('delivers a rejected edit and its dependents once the limit lifts', async () => {
    const { account, actions, getState, stopRejecting, insulationId } = await createRejectedProject();

    stopRejecting();
    await actions.requestSync();

    expect(account.rows.has(insulationId)).toBe(true);
    expect(getState().queue).toEqual([]);
  });

  it('stops listing an edit as rejected once it is accepted, even if the pull fails', async () => {
    const { actions, server, getState, stopRejecting } = await createRejectedProject();
    server.routes['GET /sync'] = () => createErrorResponse(503, 'unavailable');

    stopRejecting();
    await actions.requestSync();

    expect(selectRejectedChanges(getState())).toEqual([]);
  });

  it('does not count the dependents of a rejected edit as waiting', async () => {
    const { actions, getState, insulationId, itemId } = await createRejectedProject();

    await actions.updateItem(insulationId, { budgetMinor: 200 });
    await actions.updateItem(itemId, { budgetMinor: 200 });

    expect(selectWaitingEditCount(getState())).toBe(1);
  });

  it('discards a rejected edit with its dependents and nothing else', async () => {
    const { actions, getState, insulationId, itemId } = await createRejectedProject();
    await actions.createChecklistEntry(insulationId, 'Measure');
    await actions.updateItem(itemId, { budgetMinor: 200 });

    await actions.discardEdit(selectRejectedChanges(getState())[0].edit.id);

    expect(getState().queue).toMatchObject([{ recordId: itemId }]);
  });
});
