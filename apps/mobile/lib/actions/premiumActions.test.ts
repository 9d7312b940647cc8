import { CREDENTIALS, launchApp } from '../../test/appFixture';
import { createErrorResponse } from '../../test/memoryServer';
import { acceptPurchases, createAppAtFreeLimits } from '../../test/premiumFixture';
import { restartOffline } from '../../test/syncFixture';
import { ConnectionError } from '../api/apiErrors';
import { selectIsPremium } from '../store/premiumSelectors';
import { selectVisibleProjects } from '../store/recordSelectors';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function listProjectNames(app) {
  return selectVisibleProjects(app.getState()).map((project) => project.name);
}

async function createRefundedAppWithFourProjects() {
  const app = await createAppAtFreeLimits();
  await app.setServerPremium(true);
  await app.addProject('Attic');
  await app.setServerPremium(false);
  return app;
}

async function createAppWithUnverifiedPurchase() {
  const app = await createAppAtFreeLimits();
  app.server.routes['POST /billing/verify'] = () => createErrorResponse(503, 'store_unavailable');
  await expect(app.actions.buyPremium()).rejects.toMatchObject({ code: 'unverified' });
  acceptPurchases(app.server);
  return app;
}

describe('free limits', () => {
  it('refuses a second home', async () => {
    const app = await createAppAtFreeLimits();

    await expect(app.actions.createHome('Cabin')).rejects.toMatchObject({ limit: 'homes' });
  });

  it('refuses a fourth project offline and queues nothing', async () => {
    const app = await createAppAtFreeLimits();
    app.device.setOnline(false);

    await expect(app.addProject('Attic')).rejects.toMatchObject({ limit: 'projects' });
    expect(app.getState().queue).toEqual([]);
  });

  it('refuses to restore a project that another one has replaced', async () => {
    const app = await createAppAtFreeLimits();
    await app.actions.deleteRecord('project', app.projectId);
    await app.addProject('Attic');

    await expect(app.actions.restoreRecord('project', app.projectId)).rejects.toMatchObject({
      limit: 'projects',
    });
  });

  it('does not count the projects of a deleted home', async () => {
    const app = await createAppAtFreeLimits();
    await app.actions.deleteRecord('home', app.homeId);

    await app.addProject('Deck', await app.actions.createHome('Cabin'));

    expect(listProjectNames(app)).toEqual(['Deck']);
  });

  it('counts the projects that restoring a home makes visible', async () => {
    const app = await createRefundedAppWithFourProjects();
    await app.actions.deleteRecord('home', app.homeId);

    await expect(app.actions.restoreRecord('home', app.homeId)).rejects.toMatchObject({ limit: 'projects' });
  });

  it('keeps data over a limit editable', async () => {
    const app = await createRefundedAppWithFourProjects();

    await app.actions.updateRecord('project', app.projectId, { name: 'Galley' });
    const itemId = await app.addItem({ title: 'Tiles' });

    expect(listProjectNames(app)).toEqual(['Galley', 'Bathroom', 'Hallway', 'Attic']);
    expect(app.getItem(itemId).title).toBe('Tiles');
  });
});

describe('buyPremium', () => {
  it('starts no checkout when another device has bought Premium', async () => {
    const app = await createAppAtFreeLimits();
    app.account.user.premium = true;

    expect(await app.actions.buyPremium()).toBe(true);
    expect(app.billing.purchase).toBeNull();
  });

  it('starts no checkout while the server is unreachable', async () => {
    const app = await createAppAtFreeLimits();
    app.device.networkFault = 'portal';

    await expect(app.actions.buyPremium()).rejects.toThrow(ConnectionError);
    expect(app.billing.purchase).toBeNull();
  });

  it('stores Premium when the sync after the verification fails', async () => {
    const app = await createAppAtFreeLimits();
    app.server.routes['GET /sync'] = () => createErrorResponse(503, 'unavailable');

    await app.actions.buyPremium();

    expect(selectIsPremium((await restartOffline(app)).store.getState())).toBe(true);
  });
});

describe('a purchase that was paid but not verified', () => {
  it('leaves the account free', async () => {
    const app = await createAppWithUnverifiedPurchase();

    expect(selectIsPremium(app.getState())).toBe(false);
  });

  it('is recovered at launch', async () => {
    const app = await createAppWithUnverifiedPurchase();
    await app.runtime.stop();

    const runtime = await launchApp(app.device);
    await flushPromises();

    expect(selectIsPremium(runtime.store.getState())).toBe(true);
  });

  it.each([
    ['sign-in', ({ actions }) => actions.signOut().then(() => actions.signIn(CREDENTIALS))],
    ['foreground', ({ device }) => device.setForeground(true)],
    ['reconnect', ({ device }) => [false, true].forEach(device.setOnline)],
  ])('is recovered on %s', async (_eventName, triggerEvent) => {
    const app = await createAppWithUnverifiedPurchase();

    await triggerEvent(app);
    await flushPromises();

    expect(selectIsPremium(app.getState())).toBe(true);
  });
});
