import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { lightTheme } from '../../constants/theme';
import { createKitchenApp, launchApp } from '../../test/appFixture';
import { pressButton, pressRadio, renderApp } from '../../test/renderApp';
import { dropRow, runAccessibilityAction, swipeRow } from '../../test/rowEvents';
import { ItemRow } from '../items/ItemRow';

// The real row, wrapped so that its renders can be counted.
jest.mock('../items/ItemRow', () => ({ ItemRow: jest.fn(jest.requireActual('../items/ItemRow').ItemRow) }));

const MIXED_ITEMS = ['T1', 'M1', 'T2', 'M2', 'M3'].map((title) => ({
  title,
  kind: title.startsWith('M') ? 'material' : 'task',
}));

async function renderProject(items) {
  const app = await createKitchenApp();
  const itemIds = [];
  for (const item of items) itemIds.push(await app.addItem(item));
  await app.actions.requestSync();
  await renderApp(app, `/projects/${app.projectId}`);
  await screen.findByRole('heading', { name: 'Kitchen' });
  return { ...app, itemIds };
}

function getRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) });
}

function listTitles() {
  return screen
    .queryAllByLabelText(/, (Task|Material), /)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function expectTitles(titles) {
  return waitFor(() => expect(listTitles()).toEqual(titles));
}

describe('content', () => {
  it('shows the totals of the project', async () => {
    await renderProject([
      { title: 'Demolition', budgetMinor: 25_000, actualMinor: 23_000, status: 'done' },
      { title: 'Tile', kind: 'material', budgetMinor: 75_000, quantity: 4, unitPriceMinor: 2550 },
    ]);

    expect(screen.getByLabelText('Budget: $1,000.00')).toBeVisible();
    expect(screen.getByLabelText('Actual: $332.00')).toBeVisible();
    expect(screen.getByLabelText('$668.00 under budget')).toBeVisible();
    expect(screen.getByText('25% done')).toBeVisible();
  });

  it('shows the cost of an item, with an overrun in red', async () => {
    await renderProject([
      { title: 'Wiring', budgetMinor: 50_000, actualMinor: 65_000 },
      { title: 'Paint', budgetMinor: 100 },
    ]);

    expect(screen.getByText('$650.00 of $500.00')).toBeVisible();
    expect(screen.getByText('+$150.00')).toHaveStyle({ color: lightTheme.colors.danger });
  });

  it('shows the due date and checklist progress of an item', async () => {
    const app = await renderProject([{ title: 'Wiring', dueAt: new Date(2020, 0, 6, 9).toISOString() }]);

    await act(() => app.actions.createChecklistEntry(app.itemIds[0], 'Measure'));

    expect(screen.getByText('Overdue since Jan 6, 2020 · 0 of 1 step')).toBeVisible();
  });

  it('opens an item', async () => {
    await renderProject([{ title: 'Wiring' }]);

    await fireEvent.press(getRow('Wiring'));

    expect(await screen.findByRole('heading', { name: 'Wiring' })).toBeVisible();
  });

  it('says so when the project is deleted while it is open', async () => {
    const app = await renderProject([]);

    await act(() => app.actions.deleteRecord('project', app.projectId));

    expect(screen.getByText('This project was deleted')).toBeVisible();
  });

  it('re-renders only the row of the edited item', async () => {
    const app = await renderProject(MIXED_ITEMS);
    ItemRow.mockClear();

    await act(() => app.actions.updateItem(app.itemIds[2], { budgetMinor: 100, status: 'done' }));

    expect(ItemRow.mock.calls.map(([props]) => props.item.title)).toEqual(['T2']);
  });

  it('mounts only the first rows of a long list', async () => {
    await renderProject(Array.from({ length: 200 }, (_, index) => ({ title: `Item ${index}` })));

    expect(listTitles()).toHaveLength(10);
  });
});

describe('filter', () => {
  it.each([
    ['All 3', ['Demolition', 'Wiring', 'Tile']],
    ['Tasks 2', ['Demolition', 'Wiring']],
    ['Materials 1', ['Tile']],
    ['Done 2', ['Demolition', 'Tile']],
  ])('lists the items of "%s"', async (name, expectedTitles) => {
    await renderProject([
      { title: 'Demolition', status: 'done' },
      { title: 'Wiring' },
      { title: 'Tile', kind: 'material', status: 'done' },
    ]);

    await pressRadio(name);

    await expectTitles(expectedTitles);
  });

  it('shows no totals or filter before the first item', async () => {
    await renderProject([]);

    expect(screen.getByRole('button', { name: 'Add your first item' })).toBeVisible();
    expect(screen.queryByLabelText(/^(Budget:|All 0)/)).toBeNull();
  });

  it('shows no figures for an item without a budget or a cost', async () => {
    await renderProject([{ title: 'Deep clean' }]);

    expect(getRow('Deep clean')).toHaveAccessibleName('Deep clean, Task, To do, No budget or cost yet');
  });

  it.each([
    ['Tasks 0', 'No tasks yet', 'material'],
    ['Materials 0', 'No materials yet', 'task'],
    ['Done 0', 'Nothing done yet', 'task'],
  ])('has an empty state for "%s"', async (name, expectedHeading, kind) => {
    await renderProject([{ title: 'Tile', kind }]);

    await pressRadio(name);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  it('starts a new item as a material under Materials', async () => {
    await renderProject([{ title: 'Demolition' }]);
    await pressRadio('Materials 0');

    await pressButton('Add item');

    expect(await screen.findByRole('radio', { name: 'Material' })).toBeChecked();
  });
});

describe('order', () => {
  it('keeps a drag under a filter, and the order of the hidden items, after a restart', async () => {
    const app = await renderProject(MIXED_ITEMS);
    await pressRadio('Materials 3');

    await dropRow(getRow('M3'), { from: 2, to: 1 });
    await expectTitles(['M1', 'M3', 'M2']);

    await screen.unmount();
    await renderApp({ runtime: await launchApp(app.device) }, `/projects/${app.projectId}`);
    await expectTitles(['T1', 'M1', 'T2', 'M3', 'M2']);
  });

  it('shows the new order while it is being saved', async () => {
    const app = await renderProject(MIXED_ITEMS);
    jest.spyOn(app.device.storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await runAccessibilityAction(getRow('T1'), 'Move down');

    expect(listTitles()).toEqual(['M1', 'T1', 'T2', 'M2', 'M3']);
    expect(app.getState().queue).toEqual([]);
  });

  it('returns to the old order when the save fails', async () => {
    const app = await renderProject(MIXED_ITEMS);
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await dropRow(getRow('T1'), { from: 0, to: 3 });

    expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
    await expectTitles(['T1', 'M1', 'T2', 'M2', 'M3']);
  });

  it('moves an item past its visible neighbour with the "Move up" action', async () => {
    await renderProject(MIXED_ITEMS);
    await pressRadio('Materials 3');

    await runAccessibilityAction(getRow('M2'), 'Move up');

    await expectTitles(['M2', 'M1', 'M3']);
  });

  it('opens the menu of an item that is dropped at the same index', async () => {
    await renderProject(MIXED_ITEMS);

    await dropRow(getRow('T1'), { from: 0, to: 0 });
    await pressButton('Move down');

    await expectTitles(['M1', 'T1', 'T2', 'M2', 'M3']);
  });

  it('offers a screen reader every action that applies to the first row', async () => {
    await renderProject(MIXED_ITEMS);

    const labels = getRow('T1').props.accessibilityActions.map((action) => action.label);

    expect(labels).toEqual(['Mark done', 'Edit item', 'Move down', 'Delete item']);
  });
});

describe('swipes', () => {
  it.each([
    ['todo', 'done'],
    ['done', 'todo'],
  ])('changes the status from %s to %s on a right swipe', async (status, expectedStatus) => {
    const app = await renderProject([{ title: 'Wiring', status }]);

    await swipeRow(getRow('Wiring'), 'right');

    await waitFor(() => expect(app.getItem(app.itemIds[0]).status).toBe(expectedStatus));
  });

  it('restores the earlier status on Undo', async () => {
    const app = await renderProject([{ title: 'Wiring', status: 'in_progress' }]);
    await swipeRow(getRow('Wiring'), 'right');

    await pressButton('Undo');

    expect(app.getItem(app.itemIds[0]).status).toBe('in_progress');
  });

  it.each([
    ['Delete', ['Paint']],
    ['Cancel', ['Wiring', 'Paint']],
  ])('asks after a left swipe, and obeys "%s"', async (buttonName, expectedTitles) => {
    await renderProject([{ title: 'Wiring' }, { title: 'Paint' }]);
    await swipeRow(getRow('Wiring'), 'left');

    await pressButton(buttonName);

    expect(await screen.findByRole('radio', { name: `All ${expectedTitles.length}` })).toBeVisible();
    expect(listTitles()).toEqual(expectedTitles);
  });
});

describe('moving to another project', () => {
  async function moveToBathroom(title) {
    const app = await renderProject(MIXED_ITEMS);
    const bathroomId = await act(() =>
      app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null }),
    );
    await runAccessibilityAction(getRow(title), 'Move to another project');
    await pressButton('Bathroom');
    await screen.findByText('Moved to Bathroom');
    return { ...app, bathroomId };
  }

  it('takes the item out of this project', async () => {
    const app = await moveToBathroom('T1');

    await expectTitles(['M1', 'T2', 'M2', 'M3']);
    expect(app.getItem(app.itemIds[0]).projectId).toBe(app.bathroomId);
  });

  it('returns the item to its index on Undo', async () => {
    await moveToBathroom('M1');

    await pressButton('Undo');

    await expectTitles(['T1', 'M1', 'T2', 'M2', 'M3']);
  });
});
