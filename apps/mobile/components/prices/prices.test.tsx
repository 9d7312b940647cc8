import { act, screen } from '@testing-library/react-native';

import { selectChildren } from '../../lib/store/recordSelectors';
import { createKitchenApp, createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { fillField, pressButton, pressRadio, renderApp } from '../../test/renderApp';

const TILE = { kind: 'material', title: 'Tile', actualMinor: null, quantity: 4, unitPriceMinor: 2_500 };

async function createPricedItem(fields = {}) {
  const app = await createKitchenApp();
  const itemId = await app.addItem({
    title: 'Wiring',
    budgetMinor: 320_000,
    actualMinor: 360_000,
    ...fields,
  });
  return { ...app, itemId, listChanges: () => selectChildren(app.getState(), 'priceChange', itemId) };
}

async function renderItemDetail(fields = {}) {
  const app = await createPricedItem(fields);
  await renderApp(app, `/items/${app.itemId}`);
  return app;
}

async function addExtraCircuit() {
  await pressButton('Change price');
  await fillField('Amount to add', '250');
  await fillField('Reason', 'Extra circuit');
  await pressButton('Save');
}

async function changePrice(operation: string, label: string, text: string) {
  await pressButton('Change price');
  await pressRadio(operation);
  await fillField(label, text);
  await pressButton('Save');
}

describe('the price sheet', () => {
  it('opens for a first cost with the full price focused', async () => {
    await renderItemDetail({ actualMinor: null });

    await pressButton('Record cost');

    expect(screen.getByLabelText('Actual cost')).toHaveProp('autoFocus', true);
    expect(screen.getByText('The full price, not what you’ve paid so far.')).toBeOnTheScreen();
  });

  it('records a first cost without starting a history', async () => {
    const app = await renderItemDetail({ actualMinor: null });

    await pressButton('Record cost');
    await fillField('Actual cost', '3600');
    await pressButton('Save');

    expect(await screen.findByLabelText('Actual: $3,600.00')).toBeOnTheScreen();
    expect(app.listChanges()).toEqual([]);
  });

  it.each([
    ['Add', 'Amount to add', 385_000],
    ['Take off', 'Amount to take off', 335_000],
    ['New price', 'Full price', 25_000],
  ])('applies 250 as "%s"', async (operation, label, expectedMinor) => {
    const app = await renderItemDetail();

    await changePrice(operation, label, '250');

    expect(app.getItem(app.itemId).actualMinor).toBe(expectedMinor);
  });

  it.each([
    ['Add', 'Amount to add', '9999999', 'The price can’t be more than $9,999,999.99.'],
    ['Take off', 'Amount to take off', '3600.01', 'You can’t take off more than $3,600.00.'],
    ['New price', 'Full price', '3600', 'That leaves the price as it is.'],
    ['Add', 'Amount to add', '', 'Enter an amount.'],
  ])('refuses "%s" when %s is "%s"', async (operation, label, text, message) => {
    await renderItemDetail();

    await changePrice(operation, label, text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('adds to a price that changed while the sheet was open', async () => {
    const app = await renderItemDetail();
    await pressButton('Change price');
    await fillField('Amount to add', '250');

    await act(() => app.actions.updateItem(app.itemId, { actualMinor: 370_000 }));
    await pressButton('Save');

    expect(app.getItem(app.itemId).actualMinor).toBe(395_000);
  });

  it('restores the price and the history on Undo', async () => {
    const app = await renderItemDetail();
    await addExtraCircuit();

    await pressButton('Undo');

    expect(await screen.findByLabelText('Actual: $3,600.00')).toBeOnTheScreen();
    expect(app.listChanges()).toEqual([]);
  });
});

describe('the price history', () => {
  it('shows the original price and the dated change', async () => {
    await renderItemDetail();

    await addExtraCircuit();

    expect(await screen.findByRole('button', { name: /^Extra circuit/ })).toHaveTextContent(
      /\w{3} \d+ · to \$3,850\.00\+\$250\.00$/,
    );
    expect(screen.getByText('$3,600.00')).toBeOnTheScreen();
  });

  it('marks the change that lost to another offline phone’s', async () => {
    const app = await createPricedItem();
    await app.actions.requestSync();
    const secondApp = await createSignedOutApp(app.server);
    await secondApp.actions.signIn(CREDENTIALS);
    await secondApp.actions.requestSync();
    await app.actions.updateItem(app.itemId, { actualMinor: 385_000 }, 'Extra circuit');
    jest.setSystemTime(Date.now() + 60_000);
    await secondApp.actions.updateItem(app.itemId, { actualMinor: 370_000 }, 'Extra outlet');
    for (const { actions } of [app, secondApp, app]) await actions.requestSync();

    await renderApp(app, `/items/${app.itemId}`);

    expect(await screen.findByLabelText('Actual: $3,700.00')).toBeOnTheScreen();
    expect(screen.getByText('+$250.00 not counted: another edit replaced it')).toBeOnTheScreen();
    expect(screen.getByText('+$100.00')).toBeOnTheScreen();
  });

  it('keeps the price when a change is deleted from it', async () => {
    const app = await renderItemDetail();
    await addExtraCircuit();

    await pressButton(/^Extra circuit/);
    await pressButton('Delete from history');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Actual: $3,850.00')).toBeOnTheScreen();
    expect(app.listChanges()).toEqual([]);
  });

  it('records a change made on the item form with its reason', async () => {
    const app = await createPricedItem();
    await renderApp(app, `/items/${app.itemId}/edit`);

    await fillField('Actual cost', '3850');
    await fillField('Reason for the new price', 'Extra circuit');
    await pressButton('Save');

    expect(app.listChanges()).toMatchObject([
      { previousMinor: 360_000, amountMinor: 385_000, reason: 'Extra circuit' },
    ]);
  });

  it('asks for no reason with a first cost on the item form', async () => {
    const app = await createPricedItem({ actualMinor: null });
    await renderApp(app, `/items/${app.itemId}/edit`);

    await fillField('Actual cost', '3850');

    expect(screen.queryByLabelText('Reason for the new price')).toBeNull();
  });

  it.each([
    ['in_progress', [{ previousMinor: 10_000, amountMinor: 12_000 }]],
    ['todo', []],
  ])(
    'records a unit price corrected on Shopping only for an ordered material (%s)',
    async (status, expectedChanges) => {
      const app = await createPricedItem({ ...TILE, status });
      await renderApp(app, '/shopping');

      await pressButton(/^Tile/);
      await fillField('Unit price', '30');
      await pressButton('Save');

      expect(app.listChanges()).toMatchObject(expectedChanges);
    },
  );
});
