import { createKitchenApp, createSignedInApp } from '../../test/appFixture';
import { importRows, listTitlesByProject, previewItems } from '../../test/importFixture';
import { toIsoDate } from '../format/dates';
import { planSingleProject } from '../import/importPlan';
import { selectRecentlyDeleted } from '../store/deletedSelectors';
import { selectChildren, selectHomes } from '../store/recordSelectors';
import { LimitReachedError } from './freeLimits';

describe('saveImport', () => {
  it('appends to the project of the same name, whatever its letter case', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Demolition' });

    await importRows(app, [
      ['KITCHEN', 'Tiles', 500],
      ['Loft', 'Stairs', 900],
    ]);

    expect(listTitlesByProject(app)).toEqual({ Kitchen: ['Demolition', 'Tiles'], Loft: ['Stairs'] });
  });

  it('saves a paid amount as a payment on its date', async () => {
    const app = await createKitchenApp();

    const { itemIds } = await importRows(app, [['Kitchen', 'Plumber', 500, 120, '2027-03-14']]);

    expect(selectChildren(app.getState(), 'payment', itemIds[0])).toMatchObject([
      { amountMinor: 12_000, date: '2027-03-14', status: 'paid' },
    ]);
  });

  it('dates a payment today when the sheet gives no date', async () => {
    const app = await createKitchenApp();

    const { itemIds } = await importRows(app, [['Kitchen', 'Plumber', 500, 120]]);

    expect(selectChildren(app.getState(), 'payment', itemIds[0])).toMatchObject([
      { date: toIsoDate(Date.now()) },
    ]);
  });

  it('saves a checklist in order', async () => {
    const app = await createKitchenApp();

    const { itemIds } = await importRows(app, [['Kitchen', 'Plumber', 500, '', '', '[x] Call\n[ ] Book']]);

    expect(selectChildren(app.getState(), 'checklistEntry', itemIds[0])).toMatchObject([
      { text: 'Call', done: true },
      { text: 'Book', done: false },
    ]);
  });

  it('queues every record in one write', async () => {
    const app = await createSignedInApp();
    const multiSet = jest.spyOn(app.device.storage, 'multiSet');

    await importRows(app, [['Kitchen', 'Plumber', 500, 120, '', '[ ] Book']]);

    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(app.getState().queue.map((edit) => edit.entity)).toEqual([
      'home',
      'project',
      'item',
      'checklistEntry',
      'payment',
    ]);
  });

  it('saves nothing past the free limit', async () => {
    const app = await createKitchenApp();
    const rows = ['Kitchen', 'Loft', 'Porch', 'Garage'].map((project) => [project, 'Paint', 40]);

    await expect(importRows(app, rows)).rejects.toBeInstanceOf(LimitReachedError);

    expect(listTitlesByProject(app)).toEqual({ Kitchen: [] });
  });

  it('leaves nothing in storage after a sign-out', async () => {
    const app = await createKitchenApp();
    await importRows(app, [['Kitchen', 'Tiles', 500]]);

    await app.actions.signOut();

    expect(await app.device.storage.getAllKeys()).toEqual([]);
  });
});

describe('undoImport', () => {
  it('keeps what the home had before', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Demolition' });
    const savedImport = await importRows(app, [
      ['Kitchen', 'Tiles', 500],
      ['Loft', 'Stairs', 900],
    ]);

    await app.actions.undoImport(savedImport);

    expect(listTitlesByProject(app)).toEqual({ Kitchen: ['Demolition'] });
  });

  it('keeps an imported project to which the user has added an item', async () => {
    const app = await createSignedInApp();
    const savedImport = await importRows(app, [['Loft', 'Stairs', 900]]);
    await app.actions.createItem(savedImport.createdProjectIds[0], { kind: 'task', title: 'Skylight' });

    await app.actions.undoImport(savedImport);

    expect(listTitlesByProject(app)).toEqual({ Loft: ['Skylight'] });
  });

  it('removes an imported item that has moved to another project', async () => {
    const app = await createKitchenApp();
    const savedImport = await importRows(app, [['Loft', 'Stairs', 900]]);
    await app.actions.moveItemToProject(savedImport.itemIds[0], app.projectId);

    await app.actions.undoImport(savedImport);

    expect(listTitlesByProject(app)).toEqual({ Kitchen: [] });
  });

  it('removes the home that the import created', async () => {
    const app = await createSignedInApp();

    await app.actions.undoImport(await importRows(app, [['Loft', 'Stairs', 900]]));

    expect(selectHomes(app.getState())).toEqual([]);
  });

  it('adds one entry for each project to Recently deleted', async () => {
    const app = await createKitchenApp();
    const rows = Array.from({ length: 200 }, (_, index) => [
      index % 2 ? 'Kitchen' : 'Loft',
      `Part ${index}`,
      1000 + index,
    ]);

    await app.actions.undoImport(await importRows(app, rows));

    expect(selectRecentlyDeleted(app.getState(), Date.now())).toHaveLength(2);
  });
});

it('keeps each section’s name in the notes of a single project', () => {
  const project = planSingleProject(previewItems([['Loft', 'Stairs', 900]]), {
    id: null,
    name: 'Renovation',
  });

  expect(project.items).toMatchObject([{ notes: 'Section: Loft' }]);
});
