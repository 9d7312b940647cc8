import { act, screen } from '@testing-library/react-native';

import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { createErrorResponse } from '../../test/memoryServer';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { createSyncedApp, failWrites, rejectEdits } from '../../test/syncFixture';

const DAY_MS = 86_400_000;
const PAYMENT_FIELDS = { amountMinor: 150_000, date: '2027-01-04', status: 'paid' };

/** Returns an app that has pulled a deleted child of its item. */
async function createAppWithDeletedRecord(entity, fields) {
  const app = await createSyncedApp();
  const id = crypto.randomUUID();
  const now = new Date().toISOString();
  const record = { ...fields, id, itemId: app.itemId, createdAt: now, updatedAt: now, deletedAt: now };
  app.account.revision += 1;
  app.account.rows.set(id, { entity, revision: app.account.revision, record });
  await app.actions.requestSync();
  return { ...app, recordId: id };
}

async function createAppWithRejectedProject() {
  const app = await createSyncedApp();
  rejectEdits(app.server, 'limit_reached', (edit) => edit.entity === 'project');
  const atticId = await app.actions.createProject(app.homeId, { name: 'Attic', startDate: null });
  await app.addItem({ title: 'Insulation' }, atticId);
  await app.addItem({ title: 'Ladder' }, atticId);
  await app.actions.requestSync();
  return app;
}

it('acceptance check 12: an offline budget edit shows at once and reaches a second device', async () => {
  const app = await createSyncedApp();
  const secondApp = await createSignedOutApp(app.server);
  await secondApp.actions.signIn(CREDENTIALS);
  app.device.setOnline(false);
  await renderApp(app, `/items/${app.itemId}`);

  await pressButton('Edit item');
  await fillField('Budget', '750');
  await pressButton('Save');

  expect(await screen.findByLabelText('Budget: $750.00')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. 1 change waiting to sync.')).toBeOnTheScreen();

  await act(async () => app.device.setOnline(true));
  await secondApp.actions.requestSync();
  await secondApp.runtime.stop();

  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expect(secondApp.getState().tables.item.getRecord(app.itemId).budgetMinor).toBe(75_000);
});

it('keeps an unsent edit when a screen crashes', async () => {
  const app = await createSyncedApp();
  app.device.setOnline(false);
  await app.actions.updateItem(app.itemId, { budgetMinor: 75_000 });
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // Formatting an amount throws with an invalid locale.
  const locale = jest.replaceProperty(app.runtime.services, 'locale', '!');
  await renderApp(app, `/items/${app.itemId}`);
  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
  locale.restore();
  errorSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Budget: $750.00')).toBeOnTheScreen();
  expect(app.getState().queue).toHaveLength(1);
});

describe('the status banner', () => {
  it('stays unchanged during a retry', async () => {
    const app = await createSyncedApp();
    app.server.routes['GET /sync'] = () => createErrorResponse(500, 'internal');
    await app.actions.requestSync();
    await renderApp(app, '/recently-deleted');
    app.device.networkFault = 'hang';

    await act(async () => void app.actions.requestSync());

    expect(app.getState().isSyncing).toBe(true);
    expect(screen.getByRole('alert')).toHaveTextContent('Can’t sync right now. You can keep working.');
  });

  it('shows a failed write before rejected changes, and those before being offline', async () => {
    const app = await createAppWithRejectedProject();
    app.device.setOnline(false);
    failWrites(app.device);
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 }).catch(() => undefined);
    await renderApp(app, '/recently-deleted');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save to this phone/);

    await pressButton('Dismiss');

    expect(screen.getByRole('alert')).toHaveTextContent('1 change couldn’t be synced.');
  });
});

describe('Settings', () => {
  it('sends waiting changes on Sync now', async () => {
    const app = await createSyncedApp();
    app.device.networkFault = 'unreachable';
    await app.actions.updateItem(app.itemId, { budgetMinor: 200 });
    await app.actions.requestSync();
    await renderApp(app, '/settings');
    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
    app.device.networkFault = null;

    await pressButton('Sync now');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('links to Rejected changes when there are some', async () => {
    await renderApp(await createAppWithRejectedProject(), '/settings');

    await pressButton(/Rejected changes/);

    expect(await screen.findByRole('button', { name: 'Discard Attic' })).toBeOnTheScreen();
  });
});

describe('Rejected changes', () => {
  it('opens from the banner and shows one entry, with its reason, for a project and its items', async () => {
    await renderApp(await createAppWithRejectedProject());

    await pressButton('Review');

    expect(await screen.findByText('New project, with 2 items')).toBeOnTheScreen();
    expect(screen.getByText(/The free plan has no room for this project/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Discard/ })).toHaveLength(1);
  });

  it('names the fields of a rejected update', async () => {
    const app = await createSyncedApp();
    rejectEdits(app.server, 'invalid', () => true);
    await app.actions.updateItem(app.itemId, { budgetMinor: 200, notes: 'Matte' });
    await app.actions.requestSync();

    await renderApp(app, '/rejected-changes');

    expect(screen.getByText('Item edited: budget, notes')).toBeOnTheScreen();
  });

  it('discards a change only after confirmation', async () => {
    const app = await createAppWithRejectedProject();
    await renderApp(app, '/rejected-changes');
    await pressButton('Discard Attic');
    expect(app.getState().queue).toHaveLength(3);

    await pressButton('Discard');

    expect(await screen.findByText('No rejected changes')).toBeOnTheScreen();
    expect(app.getState().queue).toEqual([]);
  });
});

describe('Recently deleted', () => {
  it('restores a project with its items', async () => {
    const app = await createSyncedApp();
    await app.actions.deleteRecord('project', app.projectId);
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Kitchen');

    expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
    expect(selectVisibleRecord(app.getState(), 'item', app.itemId)).toBeDefined();
  });

  it.each([
    ['payment', { ...PAYMENT_FIELDS, kind: 'payment', note: 'Deposit' }, 'Deposit'],
    [
      'quote',
      { supplier: 'Tile & Co', amountMinor: 100, phone: '', note: '', acceptedAt: null },
      'Tile & Co',
    ],
    ['photo', { kind: 'receipt', width: 3, height: 4 }, 'Photo'],
  ])('restores a %s', async (entity, fields, expectedName) => {
    const app = await createAppWithDeletedRecord(entity, fields);
    await renderApp(app, '/recently-deleted');

    await pressButton(`Restore ${expectedName}`);

    expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
    expect(selectVisibleRecord(app.getState(), entity, app.recordId)).toBeDefined();
  });

  it('identifies a refund by its amount and item', async () => {
    const app = await createAppWithDeletedRecord('payment', { ...PAYMENT_FIELDS, kind: 'refund', note: '' });

    await renderApp(app, '/recently-deleted');

    expect(screen.getByText('Refund of $1,500.00 in “Tiles”')).toBeOnTheScreen();
  });

  it('restores the deleted project of an item too, after confirmation', async () => {
    const app = await createSyncedApp();
    await app.actions.deleteRecord('item', app.itemId);
    await app.actions.deleteRecord('project', app.projectId);
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Tiles');
    await pressButton('Restore both');

    expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
    expect(selectVisibleRecord(app.getState(), 'item', app.itemId)).toBeDefined();
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('has, %i days after a delete, %i records to restore', async (dayCount, expectedCount) => {
    const app = await createSyncedApp();
    await app.actions.deleteRecord('item', app.itemId);
    app.device.clockSkewMs = dayCount * DAY_MS;

    await renderApp(app, '/recently-deleted');

    expect(screen.queryAllByRole('button', { name: 'Restore Tiles' })).toHaveLength(expectedCount);
  });
});

it('does not say "You can keep working" when the first download has failed', async () => {
  const app = await createSignedOutApp();
  app.server.routes['GET /sync'] = () => createErrorResponse(503, 'unavailable');
  await app.actions.signUp({ ...CREDENTIALS, currency: 'USD' });

  await renderApp(app);

  expect(await screen.findByText('Your plans haven’t loaded yet')).toBeOnTheScreen();
  expect(screen.queryByText(/You can keep working/)).toBeNull();
});
