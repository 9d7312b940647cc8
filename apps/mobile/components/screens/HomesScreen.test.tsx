import { screen, within } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createKitchenApp, createSignedInApp, createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { createMemoryServer } from '../../test/memoryServer';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

it('opens a new home', async () => {
  await renderApp(await createSignedInApp());

  await pressButton('Add your first home');
  await fillField('Name', ' Main house ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Main house' })).toBeOnTheScreen();
});

it.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name "%s"', async (name, expectedError) => {
  await renderApp(await createSignedInApp());

  await pressButton('Add your first home');
  await fillField('Name', name);
  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('shows the totals of a home on its card', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', budgetMinor: 50_000, actualMinor: 65_000, status: 'in_progress' });

  await renderApp(app);

  const card = within(await screen.findByRole('button', { name: /Main house/ }));
  expect(card.getByLabelText('Budget: $500.00')).toBeOnTheScreen();
  expect(card.getByLabelText('Actual: $650.00')).toBeOnTheScreen();
  expect(card.getByText('+$150.00')).toBeOnTheScreen();
  expect(card.getByText('1 project · 50% done')).toBeOnTheScreen();
});

it('does not offer a first home while the first download has failed', async () => {
  const server = createMemoryServer();
  const app = await createSignedOutApp({
    ...server,
    adapter: (config) =>
      config.url === '/sync' ? Promise.reject(new AxiosError('Network Error')) : server.adapter(config),
  });
  await app.actions.signUp({ ...CREDENTIALS, currency: 'USD' });

  await renderApp(app);

  expect(await screen.findByText('Your plans haven’t loaded yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add your first home' })).toBeNull();
});

describe('Next up', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 12)));

  it('shows the open item that is due first', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Demolition', status: 'done', dueAt: new Date(2027, 0, 10).toISOString() });
    await app.addItem({ title: 'Countertops', dueAt: new Date(2027, 1, 9).toISOString() });
    const bathroomId = await app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null });
    const itemId = await app.addItem(
      { title: 'Wiring', dueAt: new Date(2027, 0, 15).toISOString() },
      bathroomId,
    );
    await app.actions.createChecklistEntry(itemId, 'Book the inspection');

    await renderApp(app);

    expect(await screen.findByText('Next up · Bathroom')).toBeOnTheScreen();
    expect(screen.getByText('Wiring')).toBeOnTheScreen();
    expect(screen.getByText('Due Fri, Jan 15 · 0 of 1 step done')).toBeOnTheScreen();
  });

  it('is absent when no item has a due date', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Wiring' });

    await renderApp(app);

    await screen.findByText('Main house');
    expect(screen.queryByText(/Next up/)).toBeNull();
  });
});
