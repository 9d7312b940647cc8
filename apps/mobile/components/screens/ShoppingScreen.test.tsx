import { screen, waitFor } from '@testing-library/react-native';

import { selectChildren } from '../../lib/store/recordSelectors';
import { createKitchenApp, createSignedInApp } from '../../test/appFixture';
import { fillField, pressButton, pressCheckbox, pressRadio, renderApp } from '../../test/renderApp';

async function createShoppingApp() {
  const app = await createKitchenApp({ premium: true });
  const bathroomId = await app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null });
  await app.addItem({ title: 'Wiring', budgetMinor: 90_000 });
  await app.addItem({ kind: 'material', title: 'Grout', actualMinor: 1_200, status: 'done' });
  const tileId = await app.addItem({
    kind: 'material',
    title: 'Tile',
    quantity: 4,
    unitPriceMinor: 2_550,
    notes: 'Matte\nwhite',
  });
  const cabinetsId = await app.addItem({
    kind: 'material',
    title: 'Cabinets',
    actualMinor: 800_000,
    status: 'in_progress',
  });
  await app.addItem({ kind: 'material', title: 'Mirror', budgetMinor: 24_000 }, bathroomId);
  return { ...app, bathroomId, tileId, cabinetsId };
}

async function renderShoppingList() {
  const app = await createShoppingApp();
  await renderApp(app, '/shopping');
  return app;
}

async function markBought(title: string) {
  await pressCheckbox(`Mark ${title} as bought`);
}

it('groups the open materials by project', async () => {
  await renderShoppingList();

  const titles = await screen.findAllByText(/^(Kitchen|Bathroom|Wiring|Grout|Tile|Cabinets|Mirror)$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Kitchen',
    'Tile',
    'Cabinets',
    'Bathroom',
    'Mirror',
  ]);
});

it('shows the quantity and the notes on one line', async () => {
  await renderShoppingList();

  expect(await screen.findByText('4 × $25.50 · Matte white')).toBeOnTheScreen();
});

it('labels an ordered material and omits it from the expected cost', async () => {
  await renderShoppingList();

  expect(await screen.findByRole('button', { name: /^Cabinets.*Ordered/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('To buy: 2 items')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expected cost: $342.00')).toBeOnTheScreen();
});

it('marks a material as bought in one tap', async () => {
  const app = await renderShoppingList();

  await markBought('Tile');

  expect(await screen.findByLabelText('Expected cost: $240.00')).toBeOnTheScreen();
  expect(app.getItem(app.tileId).status).toBe('done');
});

it('restores the earlier status on Undo', async () => {
  const app = await renderShoppingList();

  await markBought('Cabinets');
  await pressButton('Undo');

  expect(await screen.findByText('Ordered')).toBeOnTheScreen();
  expect(app.getItem(app.cabinetsId).status).toBe('in_progress');
});

it.each([
  ['Unit price', '30', '$360.00'],
  ['Actual cost', '0', '$240.00'],
])('updates the expected cost when %s is corrected to %s', async (label, text, expectedCost) => {
  await renderShoppingList();

  await pressButton(/^Tile/);
  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByLabelText(`Expected cost: ${expectedCost}`)).toBeOnTheScreen();
});

it('refuses a quantity × unit price above the money maximum', async () => {
  const app = await renderShoppingList();

  await pressButton(/^Tile/);
  await fillField('Unit price', '9999999');
  await pressButton('Save');

  expect(await screen.findByText(/more than \$9,999,999\.99/)).toBeOnTheScreen();
  expect(app.getItem(app.tileId).unitPriceMinor).toBe(2_550);
});

it('adds a material to the chosen project', async () => {
  const app = await renderShoppingList();

  await pressButton('Add material');
  await fillField('Title', 'Sealant');
  await fillField('Quantity', '4');
  await fillField('Unit price', '8,50');
  await pressButton('Project: Kitchen');
  await pressButton('Bathroom');
  await pressButton('Save');

  expect(await screen.findByText('4 × $8.50')).toBeOnTheScreen();
  expect(selectChildren(app.getState(), 'item', app.bathroomId).at(-1)?.title).toBe('Sealant');
});

it('counts a unit price without a quantity as one unit', async () => {
  await renderApp(await createKitchenApp(), '/shopping');

  await pressButton('Add material');
  await fillField('Title', 'Sealant');
  await fillField('Unit price', '8.50');
  await pressButton('Save');

  expect(await screen.findByLabelText('Expected cost: $8.50')).toBeOnTheScreen();
});

it('shares the list as text', async () => {
  const app = await renderShoppingList();

  await pressButton('Share list');

  await waitFor(() => expect(app.device.sharedTexts).toHaveLength(1));
  expect(app.device.sharedTexts[0].split('\n')).toEqual([
    'Shopping list for Main house',
    '',
    'Kitchen',
    '• Tile · 4 × $25.50 · $102.00 · Matte white',
    '• Cabinets (ordered) · $8,000.00',
    '',
    'Bathroom',
    '• Mirror · est. $240.00',
    '',
    'Expected cost: $342.00',
  ]);
});

it('switches to another home', async () => {
  const app = await createShoppingApp();
  await app.actions.createHome('Lake cabin');
  await renderApp(app, '/shopping');

  await pressRadio('Lake cabin');

  expect(await screen.findByText('Nothing to buy yet')).toBeOnTheScreen();
});

it('leads an empty account through a home and a project to its first material', async () => {
  await renderApp(await createSignedInApp(), '/shopping');

  await pressButton('Add home');
  await fillField('Name', 'Main house');
  await pressButton('Save');
  await pressButton('Add project');
  await fillField('Name', 'Kitchen');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Add material' })).toBeOnTheScreen();
});
