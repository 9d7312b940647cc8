import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { buildHomeEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields, saveForm } from './support/itemForm';

const BUY_LABEL = 'Buy Premium · $9.99';

async function seedProjects(account, projectNames: string[]) {
  const home = buildHomeEdit({ name: 'Main house' });
  await account.pushEdits([home, ...projectNames.map((name) => buildProjectEdit(home, { name }))]);
}

async function readServerState(account) {
  const { user, records } = await account.sendRequest('GET', '/sync?since=0');
  return {
    premium: user.premium,
    projectNames: records.project.map(({ name }) => name).sort(),
    itemTitles: records.item.map(({ title }) => title).sort(),
  };
}

async function clickAddProject(page: Page) {
  await clickButton(page, /^Main house/);
  await clickButton(page, 'Add project');
}

/** Waits until the sheet has slid in, since a click misses a button that moves between press and release. */
async function clickPurchaseSheetButton(page: Page, name: string) {
  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport({ ratio: 1 });
  await clickButton(page, name);
}

async function addProjectOffline(page: Page, projectName: string, itemTitle: string) {
  await clickAddProject(page);
  await goOffline(page);
  await fillFields(page, { Name: projectName });
  await saveForm(page);
  await clickButton(page, 'Add your first item');
  await fillFields(page, { Title: itemTitle });
  await saveForm(page);
}

test('acceptance check 11: a fourth project opens the purchase sheet and can be created after a purchase', async ({
  account,
  openDevice,
}) => {
  await seedProjects(account, ['Bathroom', 'Hallway', 'Kitchen']);
  const page = await openDevice(account);

  await clickAddProject(page);
  await expect(page.getByRole('heading', { name: 'You’ve used your 3 free projects' })).toBeVisible();
  await clickPurchaseSheetButton(page, BUY_LABEL);
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await fillFields(page, { Name: 'Attic' });
  await saveForm(page);

  await expect(page.getByRole('heading', { name: 'Attic' })).toBeVisible();
  await expect
    .poll(() => readServerState(account))
    .toMatchObject({ premium: true, projectNames: ['Attic', 'Bathroom', 'Hallway', 'Kitchen'] });
});

test('Premium bought in another store stays when Restore finds nothing', async ({ account, openDevice }) => {
  const purchaseToken = `fake-receipt:${randomUUID()}`;
  await account.sendRequest('POST', '/billing/verify', { platform: 'android', purchaseToken });
  const page = await openDevice(account);
  await page.goto('/settings');

  await clickButton(page, 'Restore purchase');

  await expect(page.getByText('Your account already has Premium.')).toBeVisible();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  expect(await readServerState(account)).toMatchObject({ premium: true });
});

test('a successful Restore lifts the limits without a restart', async ({ account, openDevice }) => {
  await seedProjects(account, []);
  const page = await openDevice(account);
  await page.evaluate((token) => {
    window.lintelDev.billing.purchase = { token, state: 'finished' };
  }, `fake-receipt:${randomUUID()}`);

  await clickButton(page, 'Add home');
  await clickPurchaseSheetButton(page, 'Restore purchase');
  await fillFields(page, { Name: 'Lake cabin' });
  await saveForm(page);

  await expect(page.getByRole('heading', { name: 'Lake cabin' })).toBeVisible();
});

test('of two third projects added offline, one syncs and the other follows with its items after a purchase', async ({
  account,
  openDevice,
}) => {
  await seedProjects(account, ['Bathroom', 'Kitchen']);
  const firstPage = await openDevice(account);
  const secondPage = await openDevice(account);
  await addProjectOffline(firstPage, 'Attic', 'Insulation');
  await addProjectOffline(secondPage, 'Garage', 'Shelves');

  await goOnline(firstPage);
  await expect.poll(() => readServerState(account)).toMatchObject({ itemTitles: ['Insulation'] });
  await goOnline(secondPage);
  await clickButton(secondPage, 'Review');

  await expect(secondPage.getByText('New project, with 1 item')).toBeVisible();
  expect(await readServerState(account)).toMatchObject({ projectNames: ['Attic', 'Bathroom', 'Kitchen'] });

  await clickButton(secondPage, 'Get Premium');
  await clickPurchaseSheetButton(secondPage, BUY_LABEL);

  await expect(secondPage.getByText('No rejected changes')).toBeVisible();
  expect(await readServerState(account)).toEqual({
    premium: true,
    projectNames: ['Attic', 'Bathroom', 'Garage', 'Kitchen'],
    itemTitles: ['Insulation', 'Shelves'],
  });
});
