/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectChildren } from '../../lib/store/recordSelectors';
import { createKitchenApp } from '../../test/appFixture';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

type KitchenApp = Awaited<ReturnType<typeof createKitchenApp>>;

const renderHome = (app: KitchenApp) => renderApp(app, `/homes/${app.homeId}`);
const listProjects = (app: KitchenApp) => selectChildren(app.getState(), 'project', app.homeId);
const listProjectNames = (app: KitchenApp) => listProjects(app).map(({ name }) => name);
const addProject = (app: KitchenApp, name: string) =>
  app.actions.createProject(app.homeId, { name, startDate: null });

describe('summary', () => {
  it('sums the projects', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Wiring', budgetMinor: 50_000, actualMinor: 65_000, status: 'done' });
    await app.addItem({ title: 'Tiling', budgetMinor: 150_000 }, await addProject(app, 'Bathroom'));

    await renderHome(app);

    expect(await screen.findByLabelText('Budget: $2,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Actual: $650.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Variance: −$1,350.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done: 25%')).toBeOnTheScreen();
  });

  it('describes the chart to a screen reader', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Wiring', budgetMinor: 50_000, actualMinor: 65_000 });

    await renderHome(app);

    expect(
      await screen.findByLabelText('Bar chart. Kitchen: budget $500.00, actual $650.00.'),
    ).toBeOnTheScreen();
  });

  it('has no chart while every amount is 0', async () => {
    await renderHome(await createKitchenApp());

    await screen.findByText('No items yet');
    expect(screen.queryByText('Budget vs actual')).toBeNull();
  });

  it('charts only the largest of many projects', async () => {
    const app = await createKitchenApp({ premium: true });
    for (let roomNumber = 1; roomNumber <= 8; roomNumber += 1) {
      await app.addItem(
        { title: 'Paint', budgetMinor: roomNumber * 100 },
        await addProject(app, `Room ${roomNumber}`),
      );
    }

    await renderHome(app);

    expect(await screen.findByText('The 6 largest of 9 projects')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Bar chart\. Room 3:.*Room 8:/)).toBeOnTheScreen();
  });
});

describe('home', () => {
  it('is renamed', async () => {
    await renderHome(await createKitchenApp());

    await pressButton('More actions');
    await pressButton('Rename home');
    await fillField('Name', 'Maple Street');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Maple Street' })).toBeOnTheScreen();
  });

  it('returns to Homes after a confirmed delete', async () => {
    await renderHome(await createKitchenApp());

    await pressButton('More actions');
    await pressButton('Delete home');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Add your first home' })).toBeOnTheScreen();
  });

  it('is reported as deleted when a link opens it', async () => {
    const app = await createKitchenApp();
    await app.actions.deleteRecord('home', app.homeId);

    await renderHome(app);

    expect(await screen.findByText('This home was deleted')).toBeOnTheScreen();
  });

  it('opens its own shopping list', async () => {
    const app = await createKitchenApp({ premium: true });
    await renderApp(app, `/homes/${await app.actions.createHome('Lake cabin')}`);

    await pressButton('Shopping list');

    expect(await screen.findByRole('radio', { name: 'Lake cabin' })).toBeChecked();
  });
});

describe('project', () => {
  it('opens after it is created', async () => {
    await renderHome(await createKitchenApp());

    await pressButton('Add project');
    await fillField('Name', 'Bathroom');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Bathroom' })).toBeOnTheScreen();
  });

  it('sends only the name when it is renamed', async () => {
    const app = await createKitchenApp();
    app.device.setOnline(false);
    await renderHome(app);

    await pressButton('Actions for Kitchen');
    await pressButton('Edit project');
    await fillField('Name', 'Galley');
    await pressButton('Save');

    await screen.findByText('Galley');
    expect(app.getState().queue.at(-1)?.fields).toEqual({ name: 'Galley', deletedAt: null });
  });

  it('keeps the start date that was picked in Los Angeles', async () => {
    jest.setSystemTime(new Date(2027, 0, 8));
    const app = await createKitchenApp();
    app.device.pickedDate = new Date('2027-08-01T23:30:00-07:00');
    await renderHome(app);

    await pressButton('Actions for Kitchen');
    await pressButton('Edit project');
    await pressButton('Start date: None');
    await pressButton('Save');

    expect(await screen.findByText(/starts Aug 1$/)).toBeOnTheScreen();
    expect(listProjects(app)[0].startDate).toBe('2027-08-01');
  });

  it('takes its items out of the totals when it is deleted', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Wiring', budgetMinor: 50_000 });
    await app.addItem({ title: 'Tiling', budgetMinor: 150_000 }, await addProject(app, 'Bathroom'));
    await renderHome(app);

    await pressButton('Actions for Bathroom');
    await pressButton('Delete project');
    await screen.findByText('“Bathroom” and its 1 item will be deleted.');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Budget: $500.00')).toBeOnTheScreen();
  });

  it('moves through its menu', async () => {
    const app = await createKitchenApp();
    await addProject(app, 'Bathroom');
    await renderHome(app);

    await pressButton('Actions for Bathroom');
    await pressButton('Move up');

    await waitFor(() => expect(listProjectNames(app)).toEqual(['Bathroom', 'Kitchen']));
  });

  it('moves through an accessibility action', async () => {
    const app = await createKitchenApp();
    await addProject(app, 'Bathroom');
    await renderHome(app);

    await fireEvent(await screen.findByRole('button', { name: /^Kitchen/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move down' },
    });

    await waitFor(() => expect(listProjectNames(app)).toEqual(['Bathroom', 'Kitchen']));
  });
});
