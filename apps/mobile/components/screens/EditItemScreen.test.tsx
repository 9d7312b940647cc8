import { act, screen } from '@testing-library/react-native';

import { createKitchenApp, createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

async function renderEditForm(fields = {}) {
  const app = await createKitchenApp();
  const itemId = await app.addItem({
    kind: 'material',
    title: 'Tile',
    budgetMinor: 150_000,
    quantity: 4,
    unitPriceMinor: 2550,
    ...fields,
  });
  await app.actions.requestSync();
  await renderApp(app, `/items/${itemId}/edit`);

  async function pullRemoteChange(applyChange) {
    const { actions } = await createSignedOutApp(app.server);
    await actions.signIn(CREDENTIALS);
    await actions.requestSync();
    await applyChange(actions);
    await actions.requestSync();
    await act(() => app.actions.requestSync());
  }

  const listQueuedFields = () => app.getState().queue.map((edit) => edit.fields);
  return { ...app, itemId, pullRemoteChange, listQueuedFields };
}

it('sends only the changed field', async () => {
  const app = await renderEditForm();

  await fillField('Budget', '200');
  await pressButton('Save');

  expect(app.listQueuedFields()).toEqual([{ budgetMinor: 20_000, deletedAt: null }]);
});

it('sends nothing when nothing changed', async () => {
  const app = await renderEditForm();

  await pressButton('Save');

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(app.listQueuedFields()).toEqual([]);
});

it('saves an actual cost of 0 as an override', async () => {
  const app = await renderEditForm();

  await fillField('Actual cost', '0');
  await pressButton('Save');

  expect(app.getItem(app.itemId).actualMinor).toBe(0);
});

it('brings quantity × unit price back when the actual cost is cleared', async () => {
  await renderEditForm({ actualMinor: 0 });

  await fillField('Actual cost', '');
  await pressButton('Save');

  expect(await screen.findByLabelText('Actual: $102.00')).toBeOnTheScreen();
});

it('removes the reminder with the due date', async () => {
  const app = await renderEditForm({ dueAt: '2099-01-30T09:00:00.000Z', reminderOffsetMin: 60 });

  await pressButton('Clear Due');
  await pressButton('Save');

  expect(app.getItem(app.itemId)).toMatchObject({ dueAt: null, reminderOffsetMin: null });
});

it.each([
  ['   ', 'Enter a title.'],
  ['x'.repeat(121), 'Use 120 characters or fewer.'],
])('refuses an invalid title (%#)', async (title, message) => {
  await renderEditForm();

  await fillField('Title', title);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('says so when a link leads to a missing item', async () => {
  await renderApp(await createKitchenApp(), `/items/${crypto.randomUUID()}/edit`);

  expect(screen.getByText('This item was deleted')).toBeOnTheScreen();
});

describe('with a pull while the form is open', () => {
  it('keeps both the typed title and the other device’s budget', async () => {
    const app = await renderEditForm();
    await fillField('Title', 'Wall tile');

    await app.pullRemoteChange((actions) =>
      actions.updateItem(app.itemId, { title: 'Floor tile', budgetMinor: 900 }),
    );
    await pressButton('Save');

    expect(app.getItem(app.itemId)).toMatchObject({ title: 'Wall tile', budgetMinor: 900 });
  });

  it('saves a new quantity with the unit price that the form shows', async () => {
    const app = await renderEditForm();
    await fillField('Quantity', '5');

    await app.pullRemoteChange((actions) =>
      actions.updateItem(app.itemId, { quantity: 1, unitPriceMinor: 10_000 }),
    );
    await pressButton('Save');

    expect(app.getItem(app.itemId)).toMatchObject({ quantity: 5, unitPriceMinor: 2550 });
  });

  it.each([
    ['item', /^This item was deleted on another device/],
    ['project', /^This item’s project was deleted on another device/],
  ])('warns and keeps the text when the %s is deleted', async (entity, warning) => {
    const app = await renderEditForm();
    await fillField('Title', 'Wall tile');

    await app.pullRemoteChange((actions) => actions.deleteRecord(entity, app[`${entity}Id`]));

    expect(screen.getByRole('alert')).toHaveTextContent(warning);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wall tile');
  });

  it('restores a deleted item on Save', async () => {
    const app = await renderEditForm();
    await app.pullRemoteChange((actions) => actions.deleteRecord('item', app.itemId));

    await pressButton('Save');

    expect(app.getItem(app.itemId).deletedAt).toBeNull();
  });
});
