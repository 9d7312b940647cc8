import { MAX_FILE_BYTES } from '@lintel/spreadsheet';
import { act, screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';

import { selectChildren, selectHomes, selectVisibleProjects } from '../../lib/store/recordSelectors';
import { createKitchenApp, createSignedInApp, launchApp } from '../../test/appFixture';
import { importRows, listTitlesByProject } from '../../test/importFixture';
import { acceptPurchases, createAppAtFreeLimits } from '../../test/premiumFixture';
import { fillField, finishAnimations, pressButton, pressRadio, renderApp } from '../../test/renderApp';

const TWO_ITEMS = 'Item,Budget,Actual\nTiles,500,450\nPlumber,1200,';
const FOUR_PROJECTS =
  'Project,Item,Budget\nLoft,Stairs,110\nPorch,Door,230\nGarage,Roof,370\nGarden,Fence,490';
const AMBIGUOUS_DATES = 'Item,Budget,Due date\nTiles,500,03/04/2027';
const UNREADABLE_ROW = `${TWO_ITEMS}\nGrout,12abc34,`;

const listItems = (app) =>
  selectVisibleProjects(app.getState()).flatMap(({ id }) => selectChildren(app.getState(), 'item', id));

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await finishAnimations();
  }
}

async function chooseFile(app, content, name = 'Budget.csv') {
  app.device.documents.pickedFile = { name, bytes: new Uint8Array(Buffer.from(content)) };
  await pressButtons('Choose a file');
}

async function renderImport(existingApp?) {
  const app = existingApp ?? (await createKitchenApp());
  await renderApp(app, `/import?homeId=${app.homeId}`);
  return app;
}

async function renderPreview(content, existingApp?) {
  const app = await renderImport(existingApp);
  await chooseFile(app, content);
  return app;
}

describe('from the empty Homes screen', () => {
  async function renderFirstPreview() {
    const app = await createSignedInApp();
    await renderApp(app);
    await pressButtons('Import a spreadsheet');
    await chooseFile(app, TWO_ITEMS);
    return app;
  }

  it('imports a clean file in three taps and opens the new home', async () => {
    await renderFirstPreview();

    await pressButtons('Import 2 items');

    expect(screen.getByRole('heading', { name: 'My home' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget: $1,700.00')).toBeOnTheScreen();
  });

  it('gives the home the name that the user types', async () => {
    const app = await renderFirstPreview();

    await pressButtons(/New home/);
    await fillField('Name', 'Lake cabin');
    await pressButtons('Save', 'Import 2 items');

    expect(selectHomes(app.getState())).toMatchObject([{ name: 'Lake cabin' }]);
  });

  it('returns to the empty Homes screen after an undo', async () => {
    await renderFirstPreview();

    await pressButtons('Import 2 items', 'Undo import', 'Remove 2 items');

    expect(screen.getByRole('button', { name: 'Add your first home' })).toBeOnTheScreen();
  });
});

describe('reading', () => {
  it('previews pasted cells', async () => {
    const app = await renderImport();
    app.device.documents.clipboardText = 'Skip hire\t280\nPlastering\t1150';

    await pressButtons('Paste cells');

    expect(screen.getByLabelText('Budget: $1,430.00')).toBeOnTheScreen();
  });

  it('says what to do when the clipboard is empty', async () => {
    await renderImport();

    await pressButtons('Paste cells');

    expect(screen.getByText(/Copy the cells in your spreadsheet first/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const app = await renderImport();
    const readBytes = jest.fn();
    app.device.documents.pickDocument = async () => ({
      name: 'Big.csv',
      sizeBytes: MAX_FILE_BYTES + 1,
      readBytes,
    });

    await pressButtons('Choose a file');

    expect(screen.getByText(/more than the 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('says how to save a file that it cannot decode', async () => {
    await renderPreview(Buffer.from('Item,Budget\nFaçade,10', 'latin1'));

    expect(screen.getByText(/Save As, then CSV UTF-8/)).toBeOnTheScreen();
  });

  it('offers the choice again after a read is cancelled', async () => {
    const app = await renderImport();
    const readBytes = () => new Promise((resolve) => setTimeout(resolve, 800, Buffer.from(TWO_ITEMS)));
    app.device.documents.pickDocument = async () => ({ name: 'Slow.csv', sizeBytes: 1, readBytes });

    await pressButtons('Choose a file', 'Cancel');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the preview', () => {
  it('saves nothing before the confirmation', async () => {
    const app = await renderPreview(TWO_ITEMS);

    expect(screen.getByLabelText('Actual: $450.00')).toBeOnTheScreen();
    expect(listTitlesByProject(app)).toEqual({ Kitchen: [] });
  });

  it('mounts only a window of a long sheet', async () => {
    const lines = Array.from({ length: 500 }, (_, index) => `Part ${index},${1000 + index}`);

    await renderPreview(['Item,Budget', ...lines].join('\n'));

    expect(screen.getAllByText(/^Part \d+$/).length).toBeLessThan(50);
  });

  it('groups the digits of a large item count', async () => {
    const lines = Array.from({ length: 1000 }, (_, index) => `Part ${index},5`);

    await renderPreview(['Item,Budget', ...lines].join('\n'));

    expect(screen.getByRole('radio', { name: 'Items 1,000' })).toBeOnTheScreen();
  });

  it('recalculates when a column gets another role', async () => {
    await renderPreview(TWO_ITEMS);

    await pressButtons(/Check columns/, /“500”, “1200”/, 'Actual cost', 'Done');

    expect(screen.getByLabelText('Actual: $1,700.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget: $0.00')).toBeOnTheScreen();
  });

  it('keeps summing labour and materials when another column changes', async () => {
    await renderPreview('Item,Labour,Materials,Colour\nTiling,500,300,Sand\nPainting,400,70,Grey');

    await pressButtons(/Check columns/, /“Sand”/, 'Supplier', 'Done');

    expect(screen.getByLabelText('Forecast: $1,270.00')).toBeOnTheScreen();
  });

  it('blocks the import while a format question is open', async () => {
    await renderPreview(AMBIGUOUS_DATES);

    expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeDisabled();
  });

  it('reads a column in the format that the user picks', async () => {
    const app = await renderPreview(AMBIGUOUS_DATES);

    await pressRadio('Apr 3, 2027');
    await pressButtons('Import 1 item');

    expect(listItems(app)[0].dueAt).toMatch(/^2027-04-03/);
  });

  it('says when the file’s total disagrees with its rows', async () => {
    await renderPreview(`${TWO_ITEMS}\nTotal,1800,450`);

    expect(
      screen.getByText(/budget total is \$1,800\.00, but its rows add up to \$1,700\.00/),
    ).toBeOnTheScreen();
  });

  it('shows an unreadable row with its reason', async () => {
    await renderPreview(UNREADABLE_ROW);

    await pressButtons('Show');

    expect(screen.getByText(/^Row 4 · An amount can’t be read/)).toBeOnTheScreen();
  });

  it('imports a skipped row that the user overrules', async () => {
    await renderPreview(`${TWO_ITEMS}\nTotal,1700,450`);

    await pressRadio(/^Skipped/);
    await pressButtons(/A total, which would count costs twice/, 'Import as an item');

    expect(screen.getByLabelText('Budget: $3,400.00')).toBeOnTheScreen();
  });

  it('leaves out an item that the user overrules', async () => {
    await renderPreview(TWO_ITEMS);

    await pressButtons(/Plumber/, 'Leave out');

    expect(screen.getByLabelText('Budget: $500.00')).toBeOnTheScreen();
  });

  it('asks before the user’s choices are discarded', async () => {
    await renderPreview(TWO_ITEMS);

    await pressButtons(/Plumber/, 'Leave out', 'Back');

    expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });
});

describe('amounts that may be planned or spent', () => {
  const EXPENSE_LOG = 'Date,Description,Amount,Store\n2026-03-14,Studs,84.12,Timber yard\n,Primer,45.99,';

  it('blocks the import until the user says which', async () => {
    await renderPreview(EXPENSE_LOG);

    expect(screen.getByText('Are these amounts planned or already spent?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();
  });

  it('saves a planned amount as a budget', async () => {
    const app = await renderPreview(EXPENSE_LOG);

    await pressRadio('Planned');
    await pressButtons('Import 2 items');

    expect(listItems(app)[0]).toMatchObject({ budgetMinor: 8412, actualMinor: null });
  });

  it('saves a spent amount as an actual cost that was paid on its date', async () => {
    const app = await renderPreview(EXPENSE_LOG);

    await pressRadio('Already spent');
    await pressButtons('Import 2 items');

    const [item] = listItems(app);
    expect(item).toMatchObject({ budgetMinor: 0, actualMinor: 8412, dueAt: null });
    expect(selectChildren(app.getState(), 'payment', item.id)).toMatchObject([
      { status: 'paid', amountMinor: 8412, date: '2026-03-14' },
    ]);
  });

  it('still asks after another column gets a role', async () => {
    await renderPreview(EXPENSE_LOG);

    await pressButtons(/Check columns/, /“Timber yard”/, 'Notes', 'Done');

    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();
  });

  it('keeps the answer after another column gets a role', async () => {
    await renderPreview(EXPENSE_LOG);

    await pressRadio('Already spent');
    await pressButtons(/Check columns/, /“Timber yard”/, 'Notes', 'Done');

    expect(screen.getByLabelText('Paid: $130.11')).toBeOnTheScreen();
  });

  it('keeps the answer after the amount column gets the role that it has', async () => {
    await renderPreview(EXPENSE_LOG);

    await pressRadio('Already spent');
    await pressButtons(/Check columns/, /“84.12”/, 'Actual cost', 'Done');

    expect(screen.getByLabelText('Paid: $130.11')).toBeOnTheScreen();
  });

  it('keeps planned amounts as the budget after another column becomes Paid', async () => {
    await renderPreview('Date,Description,Amount,So far\n2026-03-14,Studs,700,250');

    await pressRadio('Planned');
    await pressButtons(/Check columns/, /“250”/, 'Paid', 'Done');

    expect(screen.getByLabelText('Paid: $250.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget: $700.00')).toBeOnTheScreen();
  });

  it('stops asking after the amount column gets a role', async () => {
    await renderPreview(EXPENSE_LOG);

    await pressButtons(/Check columns/, /“84.12”/, 'Actual cost', 'Done');

    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  });
});

describe('saving', () => {
  it('imports once after a double tap', async () => {
    const app = await renderPreview(TWO_ITEMS);
    const { onClick } = screen.getByRole('button', { name: 'Import 2 items' }).props;

    await act(() => {
      onClick({});
      onClick({});
    });
    await finishAnimations();

    expect(listItems(app)).toHaveLength(2);
  });

  it('adds the items to the project that the user picks', async () => {
    const app = await renderPreview(TWO_ITEMS);

    await pressButtons(/Project: Budget/, 'Kitchen', 'Import 2 items');

    expect(listTitlesByProject(app)).toEqual({ Kitchen: ['Tiles', 'Plumber'] });
  });

  it('keeps the preview when the write fails', async () => {
    const app = await renderPreview(TWO_ITEMS);
    jest.spyOn(app.device.storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Import 2 items');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  });
});

describe('rows that the home already has', () => {
  async function renderRepeatedPreview() {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Tiles', budgetMinor: 50_000 });
    return renderPreview(TWO_ITEMS, app);
  }

  it('asks before importing them again', async () => {
    const app = await renderRepeatedPreview();

    await pressButtons('Import 2 items');

    expect(screen.getByText('Import 1 item again?')).toBeOnTheScreen();
    expect(listItems(app)).toHaveLength(1);
  });

  it('skips them on request', async () => {
    const app = await renderRepeatedPreview();

    await pressButtons('Skip repeats', 'Import 1 item');

    expect(listTitlesByProject(app)).toEqual({ Kitchen: ['Tiles'], Budget: ['Plumber'] });
  });
});

describe('past the free limit', () => {
  it('imports as one project', async () => {
    const app = await renderPreview(FOUR_PROJECTS);

    await pressButtons('Import as one project');

    expect(listTitlesByProject(app)).toEqual({ Kitchen: [], Budget: ['Stairs', 'Door', 'Roof', 'Fence'] });
  });

  it('offers an existing project when no new one is left', async () => {
    const app = await renderPreview(FOUR_PROJECTS, await createAppAtFreeLimits());

    await pressButtons('Import as one project', 'Hallway');

    expect(listTitlesByProject(app).Hallway).toHaveLength(4);
  });

  it('imports every project after a purchase', async () => {
    const app = await renderPreview(FOUR_PROJECTS);
    acceptPurchases(app.server);

    await pressButtons('Buy Premium', /^Buy Premium · /);
    await finishAnimations();

    expect(selectVisibleProjects(app.getState())).toHaveLength(5);
  });
});

it('undoes an import from the home’s menu a day and a restart later', async () => {
  const app = await createKitchenApp();
  await importRows(app, [['Kitchen', 'Tiles', 500]]);
  app.runtime.stop();
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  const runtime = await launchApp(app.device);
  await renderApp({ runtime }, `/homes/${app.homeId}`);

  await pressButtons('More actions', 'Undo last import', 'Remove 1 item');

  expect(listTitlesByProject(runtime.store)).toEqual({ Kitchen: [] });
});

it('restores an undone import from one row of Recently deleted', async () => {
  const app = await createKitchenApp();
  const titles = ['Tiles', 'Grout', 'Sink', 'Tap'];
  await app.actions.undoImport(
    await importRows(
      app,
      titles.map((title) => ['Kitchen', title, 10]),
    ),
  );
  await renderApp(app, '/recently-deleted');

  await pressButtons('Restore Tiles and 3 more');

  expect(listTitlesByProject(app)).toEqual({ Kitchen: titles });
});

describe('amounts that may be miscounted', () => {
  const TWO_PAYERS = 'Item,Cost,Paid Anna,Paid Ben\nSofa,1000,600,300';

  it('names a number column that the totals leave out', async () => {
    await renderPreview(TWO_PAYERS);

    expect(screen.getByText(/numbers under “Paid Ben” go in the notes/)).toBeOnTheScreen();
  });

  it('adds a second column to an amount', async () => {
    await renderPreview(TWO_PAYERS);

    await pressButtons(/Check columns/, /“300”/, 'Add to Paid', 'Done');

    expect(screen.getByLabelText('Paid: $900.00')).toBeOnTheScreen();
  });

  it('says that a lone amount beside a quantity is not multiplied', async () => {
    await renderPreview('Item,Qty,Cost\nStuds,20,4.25');

    expect(screen.getByText(/read as the total for its row/)).toBeOnTheScreen();
  });
});
