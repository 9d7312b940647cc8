import { act, screen } from '@testing-library/react-native';

import { createKitchenApp, launchApp } from '../../test/appFixture';
import { DEPOSIT } from '../../test/paymentFixture';
import { fillField, pressButton, pressCheckbox, renderApp } from '../../test/renderApp';

const FOUR_DAYS_MS = 4 * 24 * 60 * 60 * 1000;

/** Renders Shopping and ticks Tile ($100.00) and Grout. */
async function buyMaterials(groutFields = { actualMinor: 5_000 }) {
  const app = await createKitchenApp();
  await app.addItem({ kind: 'material', title: 'Sink', actualMinor: 30_000, status: 'done' });
  const itemIds = [
    await app.addItem({ kind: 'material', title: 'Tile', quantity: 4, unitPriceMinor: 2_500 }),
    await app.addItem({ kind: 'material', title: 'Grout', ...groutFields }),
  ];
  await renderApp(app, '/shopping');
  await pressCheckbox('Mark Tile as bought');
  await pressCheckbox('Mark Grout as bought');
  await screen.findByRole('button', { name: 'Enter receipt (2 items)' });
  return { ...app, itemIds, listActuals: () => itemIds.map((id) => app.getItem(id).actualMinor) };
}

async function enterReceiptTotal(text: string) {
  await pressButton(/^Enter receipt/);
  await fillField('Receipt total', text);
}

it('previews the spread before it is saved', async () => {
  const app = await buyMaterials();

  await enterReceiptTotal('135');

  expect(screen.getByText('$15.00 off, shared out by price.')).toBeOnTheScreen();
  expect(screen.getByText('$90.00')).toBeOnTheScreen();
  expect(app.listActuals()).toEqual([null, 5_000]);
});

it('spreads tax over the items just bought', async () => {
  const app = await buyMaterials();

  await enterReceiptTotal('162.01');
  await pressButton('Save');

  expect(app.listActuals()).toEqual([10_801, 5_400]);
});

it('gives an item without a price the rest of the total', async () => {
  const app = await buyMaterials({});

  await enterReceiptTotal('118');
  await pressButton('Save');

  expect(app.listActuals()).toEqual([10_000, 1_800]);
});

it('spreads a second receipt only over the item that the first left out', async () => {
  const app = await buyMaterials();
  await enterReceiptTotal('108');
  await pressCheckbox('Grout is on this receipt');
  await pressButton('Save');

  await enterReceiptTotal('45');
  await pressButton('Save');

  expect(app.listActuals()).toEqual([10_800, 4_500]);
});

it('refuses a receipt without items', async () => {
  await buyMaterials();

  await enterReceiptTotal('108');
  await pressCheckbox('Tile is on this receipt');
  await pressCheckbox('Grout is on this receipt');
  await pressButton('Save');

  expect(await screen.findByText('Tick at least one item.')).toBeOnTheScreen();
});

it('restores the prices and the offer on Undo', async () => {
  const app = await buyMaterials();
  await enterReceiptTotal('162');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Enter receipt (2 items)' })).toBeOnTheScreen();
  expect(app.listActuals()).toEqual([null, 5_000]);
});

it('leaves out a material whose tick was undone', async () => {
  await buyMaterials();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Enter receipt (1 item)' })).toBeOnTheScreen();
});

it('leaves out a material that has a deposit', async () => {
  const app = await buyMaterials();

  await act(() => app.actions.createPayment(app.itemIds[0], { ...DEPOSIT, amountMinor: 3_000 }));

  expect(screen.getByRole('button', { name: 'Enter receipt (1 item)' })).toBeOnTheScreen();
});

it('keeps a return that was recorded before the receipt', async () => {
  const app = await buyMaterials();
  await act(() => app.actions.recordReturn(app.itemIds[0], 2_500, 'Spare box'));

  await enterReceiptTotal('162');
  await pressButton('Save');

  expect(app.listActuals()).toEqual([8_300, 5_400]);
});

it.each(['Return', 'Return: second visit'])(
  'does not count the typed reason %j as a return',
  async (reason) => {
    const app = await buyMaterials();
    await act(() => app.actions.setItemPrices([{ itemId: app.itemIds[0], actualMinor: 7_500 }], reason));

    await enterReceiptTotal('135');
    await pressButton('Save');

    expect(app.listActuals()).toEqual([8_100, 5_400]);
  },
);

it('keeps the offer after a restart', async () => {
  const app = await buyMaterials();
  await screen.unmount();

  await renderApp({ runtime: await launchApp(app.device) }, '/shopping');

  expect(await screen.findByRole('button', { name: 'Enter receipt (2 items)' })).toBeOnTheScreen();
});

it('withdraws the offer when it is skipped', async () => {
  await buyMaterials();
  await pressButton(/^Enter receipt/);

  await pressButton('Skip receipt');

  expect(screen.queryByRole('button', { name: /^Enter receipt/ })).toBeNull();
});

it('withdraws the offer after three days', async () => {
  const { device } = await buyMaterials();

  device.clockSkewMs = FOUR_DAYS_MS;
  await act(() => device.setForeground(true));

  expect(screen.queryByRole('button', { name: /^Enter receipt/ })).toBeNull();
});
