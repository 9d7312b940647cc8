import { screen, within } from '@testing-library/react-native';

import { lightTheme } from '../../constants/theme';
import { createKitchenApp, createSignedInApp } from '../../test/appFixture';
import { fillField, pressButton, pressRadio, renderApp } from '../../test/renderApp';

async function openKitchen(app) {
  await renderApp(app, `/homes/${app.homeId}`);
  await pressButton(/^Kitchen/);
}

it('acceptance check 1: a new account starts with the empty state', async () => {
  await renderApp(await createSignedInApp());

  expect(await screen.findByRole('button', { name: 'Add your first home' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Budget:/)).toBeNull();
});

it('acceptance check 2: a task’s budget shows in the project, home and list totals', async () => {
  await renderApp(await createSignedInApp());

  await pressButton('Add your first home');
  await fillField('Name', 'Main house');
  await pressButton('Save');
  await pressButton('Add project');
  await screen.findByText('New project');
  await fillField('Name', 'Kitchen');
  await pressButton('Save');
  await pressButton('Add your first item');
  await fillField('Title', 'Demolition');
  await fillField('Budget', '1,000.00');
  await pressButton('Save');

  for (const screenTitle of ['Kitchen', 'Main house']) {
    expect(await screen.findByRole('heading', { name: screenTitle })).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget: $1,000.00')).toBeOnTheScreen();
    await pressButton('Back');
  }
  expect(await screen.findByText('Your homes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Budget: $1,000.00')).toBeOnTheScreen();
});

it('acceptance check 3: a material’s quantity × unit price counts in the project’s actual', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Demolition', actualMinor: 50_000 });
  await openKitchen(app);

  await pressButton('Add item');
  await pressRadio('Material');
  await fillField('Title', 'Tile');
  await fillField('Quantity', '4');
  await fillField('Unit price', '25.50');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Tile, .*\$102\.00/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Actual: $602.00')).toBeOnTheScreen();
});

it('acceptance check 4: an overrun shows as +150 in red, and at once in the home’s variance', async () => {
  const app = await createKitchenApp();
  app.device.setOnline(false);
  await openKitchen(app);

  await pressButton('Add your first item');
  await fillField('Title', 'Wiring');
  await fillField('Budget', '500');
  await fillField('Actual cost', '650');
  await pressButton('Save');

  const row = await screen.findByRole('button', { name: /^Wiring,/ });
  expect(within(row).getByText('+$150.00')).toHaveStyle({ color: lightTheme.colors.danger });
  await pressButton('Back');
  expect(screen.getByLabelText('Variance: +$150.00')).toBeOnTheScreen();
});

it('acceptance check 5: the Materials filter lists only the material', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Demolition' });
  await app.addItem({ title: 'Wiring' });
  await app.addItem({ title: 'Tile', kind: 'material' });
  await openKitchen(app);

  await pressRadio(/^Materials/);

  expect(screen.getByText('Tile')).toBeOnTheScreen();
  expect(screen.queryByText(/Demolition|Wiring/)).toBeNull();
});
