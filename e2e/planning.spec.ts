import type { Page } from '@playwright/test';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields, saveForm } from './support/itemForm';

const DANGER_COLOR = 'rgb(185, 28, 28)';

const getTile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const getItemRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title},`) });

async function openKitchen({ account, openDevice }, items = []): Promise<Page> {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  await account.pushEdits([home, project, ...items.map((fields) => buildItemEdit(project, fields))]);
  const page = await openDevice(account);
  await clickButton(page, /^Main house/);
  await clickButton(page, /^Kitchen/);
  return page;
}

test('acceptance check 1: a new account starts with the empty state', async ({ account, openDevice }) => {
  const page = await openDevice(account);

  await expect(page.getByRole('button', { name: 'Add your first home' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Budget:/ })).toHaveCount(0);
});

test('acceptance check 2: a task’s budget shows in the project, home and list totals', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);

  await clickButton(page, 'Add your first home');
  await fillFields(page, { Name: 'Main house' });
  await saveForm(page);
  await clickButton(page, 'Add project');
  await fillFields(page, { Name: 'Kitchen' });
  await saveForm(page);
  await clickButton(page, 'Add your first item');
  await fillFields(page, { Title: 'Demolition', Budget: '1,000.00' });
  await saveForm(page);

  for (const screenTitle of ['Kitchen', 'Main house']) {
    await expect(page.getByRole('heading', { name: screenTitle })).toBeVisible();
    await expect(getTile(page, 'Budget: $1,000.00')).toBeVisible();
    await clickButton(page, 'Back');
  }
  await expect(page.getByRole('button', { name: /^Main house/ })).toContainText('Budget$1,000.00');
});

test('acceptance check 3: a material’s quantity × unit price counts in the project’s actual', async ({
  account,
  openDevice,
}) => {
  const page = await openKitchen({ account, openDevice }, [{ title: 'Demolition', actualMinor: 50_000 }]);

  await clickButton(page, 'Add item');
  await page.getByRole('radio', { name: 'Material', exact: true }).click();
  await fillFields(page, { Title: 'Tile', Quantity: '4', 'Unit price': '25.50' });
  await saveForm(page);

  await expect(getItemRow(page, 'Tile')).toContainText('$102.00');
  await expect(getTile(page, 'Actual: $602.00')).toBeVisible();
});

test('acceptance check 4: an overrun shows as +150 in red, and at once in the home’s variance', async ({
  account,
  openDevice,
}) => {
  const page = await openKitchen({ account, openDevice });

  await clickButton(page, 'Add your first item');
  await fillFields(page, { Title: 'Wiring', Budget: '500', 'Actual cost': '650' });
  await saveForm(page);

  await expect(getItemRow(page, 'Wiring').getByText('+$150.00')).toHaveCSS('color', DANGER_COLOR);
  await clickButton(page, 'Back');
  await expect(getTile(page, 'Variance: +$150.00')).toBeVisible();
});

test('acceptance check 5: the Materials filter lists only the material', async ({ account, openDevice }) => {
  const page = await openKitchen({ account, openDevice }, [
    { title: 'Demolition', kind: 'task' },
    { title: 'Wiring', kind: 'task' },
    { title: 'Tile', kind: 'material' },
  ]);

  await page.getByRole('radio', { name: /^Materials/ }).click();

  await expect(page.getByRole('button', { name: /^(Demolition|Wiring|Tile),/ })).toHaveText([/Tile/]);
});

test('a plan of 30 items, typed in a row, is on a second device', async ({ account, openDevice }) => {
  const page = await openKitchen({ account, openDevice });
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await clickButton(page, 'Add your first item');

  for (let itemNumber = 1; itemNumber <= 30; itemNumber += 1) {
    await expect(titleField).toBeFocused();
    await page.keyboard.insertText(`Task ${itemNumber}`);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Budget' })).toBeFocused();
    await page.keyboard.insertText('100.10');
    await clickButton(page, 'Save and add another');
  }
  const secondPage = await openDevice(account);

  // The first device may still be pushing its last item during the second one's first pull.
  await expect(async () => {
    await secondPage.reload();
    await expect(secondPage.getByRole('button', { name: /^Main house/ })).toContainText('Budget$3,003.00');
  }).toPass();
});
