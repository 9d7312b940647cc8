import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectIsPremium } from '../../lib/store/premiumSelectors';
import { selectVisibleProjects } from '../../lib/store/recordSelectors';
import { createErrorResponse } from '../../test/memoryServer';
import { createAppAtFreeLimits } from '../../test/premiumFixture';
import { fillField, finishAnimations, pressButton, renderApp } from '../../test/renderApp';
import { rejectEdits } from '../../test/syncFixture';

const BUY_LABEL = 'Buy Premium · $9.99';
const PROJECT_LIMIT_TITLE = 'You’ve used your 3 free projects';

async function openPurchaseSheet(configureApp = () => undefined) {
  const app = await createAppAtFreeLimits();
  configureApp(app);
  await renderApp(app, `/homes/${app.homeId}`);
  await pressButton('Add project');
  await screen.findByRole('heading', { name: PROJECT_LIMIT_TITLE });
  return app;
}

async function createAppWithRejectedProject() {
  const app = await createAppAtFreeLimits();
  await app.actions.deleteRecord('project', app.projectId);
  await app.actions.requestSync();
  rejectEdits(app.server, 'limit_reached', (edit) => edit.entity === 'project' && !app.billing.purchase);
  const itemId = await app.addItem({ title: 'Insulation' }, await app.addProject('Attic'));
  await app.actions.requestSync();
  return { ...app, itemId };
}

describe('purchase sheet', () => {
  it('acceptance check 11: a fourth project opens the sheet and can be created after a purchase', async () => {
    await openPurchaseSheet();

    await pressButton(BUY_LABEL);
    await fillField('Name', 'Attic');
    await pressButton('Save');
    await finishAnimations();

    expect(screen.getByRole('heading', { name: 'Attic' })).toBeOnTheScreen();
  });

  it('opens for a second home', async () => {
    await renderApp(await createAppAtFreeLimits());

    await pressButton('Add home');

    expect(await screen.findByRole('heading', { name: 'You’ve used your free home' })).toBeOnTheScreen();
  });

  it('saves a form that reached the limit while it was open', async () => {
    const app = await createAppAtFreeLimits();
    await app.actions.deleteRecord('project', app.projectId);
    await renderApp(app, `/homes/${app.homeId}`);
    await pressButton('Add project');
    await fillField('Name', 'Attic');
    await act(() => app.addProject('Garage'));

    await pressButton('Save');
    // The form hides the screens from queries, and with them the Modal, which on a device is its own window.
    await fireEvent.press(await screen.findByLabelText(BUY_LABEL, { includeHiddenElements: true }));
    await finishAnimations();

    expect(selectVisibleProjects(app.getState()).map(({ name }) => name)).toEqual([
      'Bathroom',
      'Hallway',
      'Garage',
      'Attic',
    ]);
  });

  it.each([
    ['Not now', () => pressButton('Not now')],
    ['Android back', () => fireEvent(screen.getByLabelText('Premium'), 'requestClose')],
  ])('closes on %s without continuing the action', async (_controlName, dismissSheet) => {
    await openPurchaseSheet();

    await dismissSheet();
    await finishAnimations();

    expect(screen.queryByText(PROJECT_LIMIT_TITLE)).toBeNull();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('stays open without an error after a canceled checkout', async () => {
    await openPurchaseSheet(({ billing }) => (billing.checkoutOutcome = 'cancel'));

    await pressButton(BUY_LABEL);
    await finishAnimations();

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a failed checkout', async () => {
    await openPurchaseSheet(({ billing }) => (billing.checkoutOutcome = 'failure'));

    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('alert', { name: /The store couldn’t complete that/ })).toBeOnTheScreen();
  });

  it('shows that a purchase belongs to another account', async () => {
    const { server } = await openPurchaseSheet();
    server.routes['POST /billing/verify'] = () =>
      createErrorResponse(409, 'purchase_owned_by_another_account');

    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('alert', { name: /belongs to another Lintel account/ })).toBeOnTheScreen();
  });

  it('continues the action when a pending payment completes', async () => {
    const app = await openPurchaseSheet(({ billing }) => (billing.checkoutOutcome = 'pending'));
    await pressButton(BUY_LABEL);
    await screen.findByRole('alert', { name: /Your payment is pending/ });

    await act(async () => app.billing.completePendingPurchase());

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('closes during a checkout, which still unlocks Premium', async () => {
    const app = await openPurchaseSheet();
    const { buy } = app.billing;
    let finishCheckout;
    app.billing.buy = (buyer) => new Promise((resolve) => (finishCheckout = () => resolve(buy(buyer))));
    await pressButton(BUY_LABEL);

    await pressButton('Close');
    await finishAnimations();
    expect(screen.queryByText(PROJECT_LIMIT_TITLE)).toBeNull();

    await act(async () => finishCheckout());
    expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await openPurchaseSheet(({ device }) => device.setOnline(false));

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  it('loads the price again after a failure', async () => {
    const app = await openPurchaseSheet(({ billing }) => (billing.displayPrice = null));
    await screen.findByText('Couldn’t get the price from the store.');
    app.billing.displayPrice = '9,99 €';

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Buy Premium · 9,99 €' })).toBeEnabled();
  });

  it('closes when the session ends', async () => {
    const app = await openPurchaseSheet();
    app.server.endAllSessions();

    await act(() => app.actions.requestSync());

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText(PROJECT_LIMIT_TITLE)).toBeNull();
  });
});

describe('Settings', () => {
  it('buys Premium and shows the new plan', async () => {
    await renderApp(await createAppAtFreeLimits(), '/settings');

    await pressButton('Buy Premium');
    await pressButton(BUY_LABEL);
    await finishAnimations();

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy Premium/ })).toBeNull();
  });

  it('lifts the limits without a restart when Restore succeeds', async () => {
    const app = await createAppAtFreeLimits();
    app.billing.purchase = { token: 'fake-receipt:1', state: 'finished' };
    await renderApp(app, '/settings');

    await pressButton('Restore purchase');
    await screen.findByText('Premium is unlocked');
    await act(() => app.addProject('Attic'));

    expect(selectVisibleProjects(app.getState())).toHaveLength(4);
  });

  it('says when Restore finds nothing', async () => {
    await renderApp(await createAppAtFreeLimits(), '/settings');

    await pressButton('Restore purchase');

    expect(await screen.findByText(/No purchase was found/)).toBeOnTheScreen();
  });

  it('keeps Premium from another store when Restore finds nothing', async () => {
    const app = await createAppAtFreeLimits();
    await app.setServerPremium(true);
    await renderApp(app, '/settings');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your account already has Premium.')).toBeOnTheScreen();
    expect(selectIsPremium(app.getState())).toBe(true);
  });

  it('says what deleting the account does to Premium', async () => {
    const app = await createAppAtFreeLimits();
    await app.setServerPremium(true);
    await renderApp(app, '/settings');

    await pressButton('Delete account');

    expect(await screen.findByText(/Premium isn’t refunded/)).toBeOnTheScreen();
  });
});

describe('Rejected changes', () => {
  it('sends a project that the limit rejected, with its items, after a purchase', async () => {
    const app = await createAppWithRejectedProject();
    await renderApp(app, '/rejected-changes');

    await pressButton('Get Premium');
    await pressButton(BUY_LABEL);

    expect(await screen.findByText('No rejected changes')).toBeOnTheScreen();
    expect(app.account.rows.has(app.itemId)).toBe(true);
  });

  it('does not offer Premium to a premium account', async () => {
    const app = await createAppWithRejectedProject();
    await app.setServerPremium(true);
    await renderApp(app, '/rejected-changes');

    expect(await screen.findByRole('button', { name: 'Discard Attic' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
  });
});
