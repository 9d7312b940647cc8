import type { Locator, Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields, saveForm } from './support/itemForm';
import { waitUntilQueueIsEmpty } from './support/storage';

async function saveSheet(page: Page, textsByLabel: Record<string, string>) {
  await fillFields(page, textsByLabel);
  await saveForm(page);
}

/** Screens under the current one stay mounted, and show the same figures. */
function expectVisibleMatch(locator: Locator) {
  return expect(locator.filter({ visible: true }).first()).toBeVisible();
}

async function expectFigures(page: Page, ...names: string[]) {
  for (const name of names) await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

async function expectFiguresOnEveryScreen(page: Page) {
  const forecastBanner = page.getByRole('button', {
    name: /^Heading for \$3,850\.00\s*\$650\.00 over budget · \$2,350\.00 to pay/,
  });

  await test.step('Homes', async () => {
    await page.goto('/');
    await expectFigures(page, 'Budget: $3,200.00', 'Actual: $3,850.00');
    await expectVisibleMatch(page.getByText('+$650.00'));
  });
  await test.step('Home detail', async () => {
    await clickButton(page, /^Main house/);
    await expectFigures(page, 'Variance: +$650.00', 'Actual: $3,850.00');
    await expect(forecastBanner).toBeVisible();
  });
  await test.step('Project detail', async () => {
    await clickButton(page, /^Kitchen/);
    await expectVisibleMatch(
      page.getByRole('button', { name: /^Rewiring.*\$3,850\.00 of \$3,200\.00, \$650\.00 over/ }),
    );
    await expectFigures(page, 'Actual: $3,850.00');
    await expect(forecastBanner).toBeVisible();
  });
  await test.step('Money', async () => {
    await forecastBanner.click();
    await expectFigures(page, 'Heading for: $3,850.00', 'Paid: $1,500.00', 'Owed: $2,350.00');
  });
  await test.step('Upcoming', async () => {
    await page.goto('/upcoming');
    await clickButton(page, /^Rewiring, \$2,350\.00, Due .*Balance · Bright Electric/);
  });
  await test.step('Item detail', async () => {
    await expectFigures(page, 'Actual: $3,850.00', 'Paid: $1,500.00', 'Owed: $2,350.00');
    await expectVisibleMatch(page.getByText('+$650.00'));
    await expectVisibleMatch(page.getByText('Extra circuit'));
  });
}

test('Save stays in view on the payment sheet at the viewport height above a keyboard', async ({
  account,
  openDevice,
}) => {
  const home = buildHomeEdit();
  const project = buildProjectEdit(home);
  const item = buildItemEdit(project);
  await account.pushEdits([home, project, item]);
  const page = await openDevice(account, { viewport: { width: 320, height: 315 } });
  await page.goto(`/items/${item.recordId}`);

  await clickButton(page, 'Add payment');

  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport({ ratio: 1 });
});

test('a quote, a deposit, an extra and a scheduled balance agree offline and on a second device', async ({
  account,
  openDevice,
}) => {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  const item = buildItemEdit(project, { kind: 'task', title: 'Rewiring', budgetMinor: 320_000 });
  await account.pushEdits([home, project, item]);
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await page.goto(`/items/${item.recordId}`);
  await expectFigures(page, 'Budget: $3,200.00');
  await goOffline(page);

  await clickButton(page, 'Add quote');
  await saveSheet(page, { Supplier: 'Bright Electric', Amount: '3,600' });
  await clickButton(page, 'Add quote');
  await saveSheet(page, { Supplier: 'City Wiring', Amount: '4,100' });
  await clickButton(page, 'Accept quote from Bright Electric');
  await clickButton(page, 'Add payment');
  await saveSheet(page, { Amount: '1,500', Note: 'Deposit' });
  await clickButton(page, 'Change price');
  await saveSheet(page, { 'Amount to add': '250', Reason: 'Extra circuit' });
  await clickButton(page, 'Add payment');
  await clickButton(page, /^Date:/);
  await page.getByLabel('Date picker').fill(lightFormat(addDays(Date.now(), 14), 'yyyy-MM-dd'));
  await clickButton(page, 'Set date');
  await saveSheet(page, { Note: 'Balance' });

  await test.step('offline', () => expectFiguresOnEveryScreen(page));

  await goOnline(page);
  await waitUntilQueueIsEmpty(page);

  await test.step('synced', () => expectFiguresOnEveryScreen(page));
  await test.step('second device', () => expectFiguresOnEveryScreen(secondPage));
});
