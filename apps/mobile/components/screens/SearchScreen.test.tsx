import { act, screen } from '@testing-library/react-native';

import { createKitchenApp, type AppFixture } from '../../test/appFixture';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

async function searchItems(app: AppFixture, query: string) {
  await renderApp(app);
  await pressButton('Search');
  await fillField('Search items', query);
}

it('requires every word, in any field', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Floor tile', notes: 'Grey' });
  await app.addItem({ title: 'Wall tile', notes: 'Crème' });

  await searchItems(app, 'creme TILE');

  expect(await screen.findByText('Wall tile')).toBeOnTheScreen();
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

it('shows the part of long notes that matched', async () => {
  const app = await createKitchenApp();
  await app.addItem({
    title: 'Wiring',
    notes: `${'Check the panel. '.repeat(20)}Then call Michał on Monday`,
  });

  await searchItems(app, 'michal');

  expect(await screen.findByText('Notes: …panel. Then call Michał on Monday')).toBeOnTheScreen();
});

it('shows the checklist entry that matched', async () => {
  const app = await createKitchenApp();
  const itemId = await app.addItem({ title: 'Wiring' });
  await app.actions.createChecklistEntry(itemId, 'Mark the outlets');
  await app.actions.createChecklistEntry(itemId, 'Book the inspection');

  await searchItems(app, 'inspect');

  expect(await screen.findByText('Checklist: Book the inspection')).toBeOnTheScreen();
});

it('finds an item by its supplier', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', supplier: 'Bright Electric' });

  await searchItems(app, 'bright');

  expect(await screen.findByText('Supplier: Bright Electric')).toBeOnTheScreen();
});

it('lists title matches first', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Grout', notes: 'For the tile' });
  await app.addItem({ title: 'Tile' });

  await searchItems(app, 'tile');

  const titles = await screen.findAllByText(/^(Grout|Tile)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Tile', 'Grout']);
});

it('omits the items of a deleted project', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Tile' });
  await app.actions.deleteRecord('project', app.projectId);

  await searchItems(app, 'tile');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('finds an item by its new title after an edit', async () => {
  const app = await createKitchenApp();
  const itemId = await app.addItem({ title: 'Tile' });
  await searchItems(app, 'marble');
  await screen.findByText('No matches');

  await act(() => app.actions.updateItem(itemId, { title: 'Marble tile' }));

  expect(await screen.findByText('Marble tile')).toBeOnTheScreen();
});

it('opens a result', async () => {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring' });
  await searchItems(app, 'wir');

  await pressButton(/Wiring/);

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});
