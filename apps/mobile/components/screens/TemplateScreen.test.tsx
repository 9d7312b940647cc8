import { allocateTemplateBudgets, PROJECT_TEMPLATES } from '@lintel/budget';
import { fireEvent, screen } from '@testing-library/react-native';

import { selectChildren, selectVisibleProjects } from '../../lib/store/recordSelectors';
import { createSignedInApp } from '../../test/appFixture';
import { createAppAtFreeLimits } from '../../test/premiumFixture';
import { delayWrites } from '../../test/memoryStorage';
import { fillField, finishAnimations, pressButton, pressCheckbox, renderApp } from '../../test/renderApp';

const listProjects = (app) => selectVisibleProjects(app.getState());
const listNewItems = (app) => selectChildren(app.getState(), 'item', listProjects(app).at(-1).id);

async function createEmptyHome() {
  const app = await createSignedInApp();
  return { ...app, homeId: await app.actions.createHome('Main house') };
}

async function renderHomeDetail() {
  const app = await createEmptyHome();
  await renderApp(app, `/homes/${app.homeId}`);
  return app;
}

async function openTemplate(name = 'Kitchen') {
  const app = await renderHomeDetail();
  await pressButton('Add project');
  await pressButton(`${name} template`);
  await finishAnimations();
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('creates a budgeted kitchen in at most 4 taps from Home detail', async () => {
  await renderHomeDetail();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Add project');
  await pressButton('Kitchen template');
  await fillField('Total budget', '30,000.01');
  await pressButton('Create project');

  expect(await screen.findByLabelText('Budget: $30,000.01')).toBeOnTheScreen();
  expect(pressSpy).toHaveBeenCalledTimes(3);
});

it('focuses the total, so typing it needs no tap', async () => {
  await openTemplate();

  expect(screen.getByLabelText('Total budget')).toHaveProp('autoFocus', true);
});

it('labels the budgets as estimates while the total is typed', async () => {
  await openTemplate();

  await fillField('Total budget', '30000');

  expect(screen.getByRole('checkbox', { name: /^Appliances/ })).toHaveTextContent(/est\. \$4,200\.00/);
});

it('omits an unticked item and keeps the total', async () => {
  const app = await openTemplate();
  await fillField('Total budget', '30000');

  await pressCheckbox(/^Appliances/);
  await pressButton('Create project');

  expect(await screen.findByLabelText('Budget: $30,000.00')).toBeOnTheScreen();
  expect(listNewItems(app).map((item) => item.title)).not.toContain('Appliances');
});

it('saves the items and their checklists in template order', async () => {
  const app = await openTemplate('Bathroom');

  await pressButton('Create project');

  const savedItems = listNewItems(app).map(({ id, kind, title }) => ({
    kind,
    title,
    checklist: selectChildren(app.getState(), 'checklistEntry', id).map((entry) => entry.text),
  }));
  expect(PROJECT_TEMPLATES.bathroom.items).toMatchObject(savedItems);
});

it('saves the whole plan in one storage write', async () => {
  const app = await createEmptyHome();
  const writeSpy = jest.spyOn(app.device.storage, 'setItem');
  const items = allocateTemplateBudgets(PROJECT_TEMPLATES.basement, 100_000);

  await app.actions.createProjectFromTemplate(app.homeId, { name: 'Basement', startDate: null }, items);

  expect(writeSpy).toHaveBeenCalledTimes(1);
});

it('keeps the name and start date entered before the template was chosen', async () => {
  const app = await renderHomeDetail();
  app.device.pickedDate = new Date(2027, 2, 1);
  await pressButton('Add project');
  await fillField('Name', 'Bath #2 & 100% new');
  await pressButton(/^Start date/);

  await pressButton('Bathroom template');
  await pressButton('Create project');

  expect(listProjects(app)).toMatchObject([{ name: 'Bath #2 & 100% new', startDate: '2027-03-01' }]);
});

it('creates one project on a double tap', async () => {
  const app = await openTemplate();
  delayWrites(app.device.storage, 50);

  await pressButton('Create project');
  await pressButton('Create project');
  await finishAnimations();

  expect(listProjects(app)).toHaveLength(1);
});

it('removes the project and returns to Home detail on Undo', async () => {
  await openTemplate();
  await pressButton('Create project');
  await finishAnimations();

  await pressButton('Undo');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('rejects an invalid total', async () => {
  const app = await openTemplate();
  await fillField('Total budget', '30k');

  await pressButton('Create project');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, using digits only.');
  expect(listProjects(app)).toEqual([]);
});

it('rejects an empty selection', async () => {
  await openTemplate('Room refresh');
  for (const checkbox of screen.getAllByRole('checkbox')) await fireEvent.press(checkbox);

  await pressButton('Create project');

  expect(screen.getByRole('alert')).toHaveTextContent('Tick at least one item.');
});

it('asks before discarding a typed total', async () => {
  await openTemplate();
  await fillField('Total budget', '100');

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('opens the purchase sheet at the free limit, and saves the plan after the purchase', async () => {
  const app = await createAppAtFreeLimits();
  await renderApp(app, `/templates/basement?homeId=${app.homeId}`);
  await fillField('Total budget', '40000');

  await pressButton('Create project');
  await pressButton(/^Buy Premium/);
  await finishAnimations();

  expect(await screen.findByLabelText('Budget: $40,000.00')).toBeOnTheScreen();
});

it('shows Not found for an unknown template', async () => {
  const app = await createEmptyHome();

  await renderApp(app, `/templates/garage?homeId=${app.homeId}`);

  expect(await screen.findByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
});
