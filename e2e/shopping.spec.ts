import type { Page } from '@playwright/test';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { expect, test } from './support/fixtures';
import { pauseClock, tapCenter } from './support/touch';

const MATERIAL_TITLES = ['Tile', 'Grout', 'Sealant', 'Primer', 'Paint'];

test.beforeEach(async ({ account }) => {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  const materials = MATERIAL_TITLES.map((title, sortIndex) =>
    buildItemEdit(project, { kind: 'material', title, quantity: 2, unitPriceMinor: 1_000, sortIndex }),
  );
  await account.pushEdits([home, project, ...materials]);
});

async function openShoppingTab(page: Page) {
  await page.getByLabel('Shopping', { exact: true }).click();
}

test('a price is corrected without leaving the list', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openShoppingTab(page);

  await page.getByRole('button', { name: /^Tile/ }).click();
  await page.getByLabel('Unit price').fill('12.50');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('Expected cost: $105.00')).toBeVisible();
});

test('the second tap of a double tap does not buy the next material', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await page.clock.install();
  await openShoppingTab(page);
  await expect(page.getByLabel('To buy: 5 items')).toBeVisible();
  await pauseClock(page);

  await tapCenter(page.getByRole('checkbox', { name: 'Mark Tile as bought' }));
  await expect(page.getByLabel('To buy: 4 items')).toBeVisible();
  await tapCenter(page.getByRole('checkbox', { name: 'Mark Grout as bought' }));

  await page.clock.resume();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByLabel('To buy: 5 items')).toBeVisible();
});

test('Undo puts a bought material back', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openShoppingTab(page);

  await page.getByRole('checkbox', { name: 'Mark Grout as bought' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByLabel('To buy: 5 items')).toBeVisible();
});
