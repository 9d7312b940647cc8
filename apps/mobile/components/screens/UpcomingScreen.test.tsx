import { act, screen } from '@testing-library/react-native';

import { createKitchenApp } from '../../test/appFixture';
import { pressButton, renderApp } from '../../test/renderApp';

const toTimestamp = (localTime: string) => new Date(localTime).toISOString();

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T12:00')));

it.each([
  ['2027-01-06T09:00', 'Overdue', /Overdue since Jan 6/],
  ['2027-01-08T11:59', 'Overdue', /Overdue since 11:59\sAM/],
  ['2027-01-08T23:59', 'Today', /Due today, 11:59\sPM/],
  ['2027-01-09T00:00', 'This week', /Due tomorrow, 12:00\sAM/],
  ['2027-01-14T23:59', 'This week', /Due Thu, Jan 14/],
  ['2027-01-15T00:00', 'Later', /Due Fri, Jan 15/],
])('lists an item due at %s under %s', async (localTime, expectedSection, expectedCaption) => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', dueAt: toTimestamp(localTime) });

  await renderApp(app, '/upcoming');

  expect(await screen.findByRole('heading', { name: `${expectedSection} · 1` })).toBeOnTheScreen();
  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it('orders the items of every home by due time', async () => {
  const app = await createKitchenApp({ premium: true });
  const cabinId = await app.actions.createHome('Lake cabin');
  const deckId = await app.actions.createProject(cabinId, { name: 'Deck', startDate: null });
  await app.addItem({ title: 'Wiring', dueAt: toTimestamp('2027-02-02T09:00') });
  await app.addItem({ title: 'Staining', dueAt: toTimestamp('2027-02-01T09:00') }, deckId);

  await renderApp(app, '/upcoming');

  const paths = await screen.findAllByText(/^(Deck|Kitchen)/);
  expect(paths.map((path) => path.props.children)).toEqual(['Deck · Lake cabin', 'Kitchen · Main house']);
});

it('omits a done item', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', status: 'done', dueAt: toTimestamp('2027-01-06T09:00') });

  await renderApp(app, '/upcoming');

  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
});

it('omits the items of a deleted project', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', dueAt: toTimestamp('2027-01-06T09:00') });
  await app.actions.deleteRecord('project', app.projectId);

  await renderApp(app, '/upcoming');

  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
});

it('regroups when the app returns to the foreground on the next day', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', dueAt: toTimestamp('2027-01-09T15:00') });
  await renderApp(app, '/upcoming');
  await screen.findByRole('heading', { name: 'This week · 1' });

  jest.setSystemTime(new Date('2027-01-09T08:00'));
  await act(() => app.device.setForeground(true));

  expect(await screen.findByRole('heading', { name: 'Today · 1' })).toBeOnTheScreen();
});

it('opens an item', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', dueAt: toTimestamp('2027-01-09T15:00') });
  await renderApp(app, '/upcoming');

  await pressButton(/Wiring/);

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});
