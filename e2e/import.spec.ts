import type { Page } from '@playwright/test';
import path from 'node:path';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { reconnectAndPushEdits } from './support/push';

const DEPOSITS_PATH = path.join(import.meta.dirname, '../packages/spreadsheet/test/fixtures/deposits.csv');
/** Saved by LibreOffice. Its sheet "Costs" has the sections Kitchen and Laundry, with a budget of 5,810. */
const WORKBOOK_PATH = path.join(import.meta.dirname, 'fixtures/renovation.xlsx');

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getTile = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

async function chooseFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(filePath);
}

test('a CSV imported offline into an empty account reaches a second device with its payments', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await getButton(page, 'Import a spreadsheet').click();
  await goOffline(page);

  await chooseFile(page, DEPOSITS_PATH);
  await expect(getTile(page, 'Paid: $4,110.00')).toBeVisible();
  await getButton(page, 'Import 3 items').dblclick();
  await expect(getButton(page, 'Undo import')).toBeVisible();
  await page.reload();
  await expect(getTile(page, 'Budget: $9,600.00')).toBeVisible();
  await reconnectAndPushEdits(page);

  const secondPage = await openDevice(account);
  await secondPage.getByText('My home').click();
  // The card on Homes has the same figures, and stays visible until Home detail has opened.
  await expect(secondPage.getByRole('heading', { name: 'My home' })).toBeVisible();
  await expect(getTile(secondPage, 'Actual: $7,750.00')).toBeVisible();
  await getButton(secondPage, /^Heading for \$9,550\.00/).click();
  await expect(secondPage.getByLabel(/^Paid.*: \$4,110\.00$/)).toBeVisible();
});

test.describe('a workbook imported offline into a home', () => {
  let page: Page;

  async function previewCostsSheet() {
    await getButton(page, 'More actions').click();
    await getButton(page, 'Import items').click();
    await chooseFile(page, WORKBOOK_PATH);
    await getButton(page, /Costs/).click();
  }

  test.beforeEach(async ({ account, openDevice }) => {
    const home = buildHomeEdit({ name: 'Maple Street' });
    const project = buildProjectEdit(home, { name: 'Kitchen' });
    await account.pushEdits([home, project, buildItemEdit(project, { title: 'Tiles', budgetMinor: 50_000 })]);
    page = await openDevice(account);
    await page.getByText('Maple Street').click();
    await goOffline(page);
    await previewCostsSheet();
    await getButton(page, 'Import 4 items').click();
    await expect(getButton(page, 'Undo import')).toBeVisible();
  });

  test('reaches a second device, in the project that the home had', async ({ account, openDevice }) => {
    await reconnectAndPushEdits(page);

    const secondPage = await openDevice(account);

    await expect(secondPage.getByText('$6,310.00', { exact: true })).toBeVisible();
    await expect(secondPage.getByText(/^2 projects/)).toBeVisible();
  });

  test('warns when it is chosen again', async () => {
    await previewCostsSheet();

    await expect(page.getByText('“Maple Street” already has 4 of these items.')).toBeVisible();
  });

  test('can be undone after a restart', async () => {
    await page.reload();

    await getButton(page, 'Undo import').click();
    await getButton(page, 'Remove 4 items').click();

    await expect(getTile(page, 'Budget: $500.00')).toBeVisible();
    await expect(page.getByText('Laundry')).toBeHidden();
  });
});
