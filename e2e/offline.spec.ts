import type { Page } from '@playwright/test';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { waitUntilQueueIsEmpty } from './support/storage';

/** Screens under the current one stay mounted, each with its own banner. */
function findVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('acceptance check 12: an offline budget edit shows at once and reaches a second device', async ({
  account,
  openDevice,
}) => {
  const home = buildHomeEdit();
  const project = buildProjectEdit(home);
  const item = buildItemEdit(project, { budgetMinor: 50_000 });
  await account.pushEdits([home, project, item]);
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await expect(secondPage.getByLabel('Budget: $500.00')).toBeVisible();
  await page.goto(`/items/${item.recordId}`);
  await page.getByRole('button', { name: 'Edit item' }).click();
  await goOffline(page);

  await page.getByRole('textbox', { name: 'Budget' }).fill('750');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByLabel('Budget: $750.00').filter({ visible: true })).toBeVisible();
  await expect(findVisibleText(page, 'You’re offline. 1 change waiting to sync.')).toBeVisible();

  await goOnline(page);
  await waitUntilQueueIsEmpty(page);
  await secondPage.reload();

  await expect(findVisibleText(page, 'You’re offline')).toBeHidden();
  await expect(secondPage.getByLabel('Budget: $750.00')).toBeVisible();
});

test('materials ticked offline survive a restart and reach a second device', async ({
  account,
  openDevice,
}) => {
  const home = buildHomeEdit();
  const project = buildProjectEdit(home);
  const titles = ['Tiles', 'Grout', 'Spacers', 'Primer', 'Sealant'];
  await account.pushEdits([
    home,
    project,
    ...titles.map((title) => buildItemEdit(project, { kind: 'material', title })),
  ]);
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await page.goto('/shopping');
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await goOffline(page);

  for (const title of titles.slice(0, 3)) {
    await page.getByRole('checkbox', { name: `Mark ${title} as bought` }).click();
  }
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.reload();

  await expect(findVisibleText(page, 'You’re offline. 3 changes waiting to sync.')).toBeVisible();
  await expect(page.getByLabel('To buy: 2 items')).toBeVisible();

  await goOnline(page);
  await waitUntilQueueIsEmpty(page);
  await secondPage.goto('/shopping');

  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(secondPage.getByRole('checkbox')).toHaveCount(2);
  await expect(secondPage.getByLabel('To buy: 2 items')).toBeVisible();
});
