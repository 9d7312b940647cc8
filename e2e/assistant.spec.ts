import type { Page } from '@playwright/test';

import { buildHomeEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/itemForm';
import { waitForPush } from './support/push';

test.beforeEach(async ({ account }) => {
  const home = buildHomeEdit({ name: 'Main house' });
  await account.pushEdits([home, buildProjectEdit(home, { name: 'Kitchen' })]);
});

async function openKitchenChat(page: Page) {
  await clickButton(page, /Main house/);
  await clickButton(page, /^Kitchen/);
  await clickButton(page, 'Ask assistant');
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}

async function addSuggestions(page: Page, titles: string[]) {
  for (const name of titles) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, `Add selected (${titles.length})`);
}

test('acceptance check 9: only the 3 selected suggestions become items', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openKitchenChat(page);
  const titles = ['Apply for permits', 'Remove old fittings', 'Primer and wall paint'];

  await clickButton(page, 'Generate task list');
  await addSuggestions(page, titles);
  await expect(page.getByText('19 of 20 free messages left this month')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('radio', { name: /^All/ })).toHaveText(/3/);
  for (const name of titles) await expect(page.getByRole('button', { name }).first()).toBeVisible();
  await expect(page.getByText('Patch and paint the walls')).toHaveCount(0);
});

test('acceptance check 10: a failed message offers Retry and is not counted', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openKitchenChat(page);

  await sendMessage(page, 'Where do I start? [fail once]');

  await expect(page.getByRole('alert')).toContainText('The assistant isn’t available right now.');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  const secondPage = await openDevice(account);
  await openKitchenChat(secondPage);
  await expect(secondPage.getByText('20 of 20 free messages left this month')).toBeVisible();
});

test('Retry answers a failed message after a restart', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openKitchenChat(page);
  await sendMessage(page, 'Where do I start? [fail once]');
  await expect(page.getByRole('alert')).toBeVisible();

  await page.reload();
  await clickButton(page, 'Retry');

  await expect(page.getByText('Most renovations go in this order:')).toBeVisible();
  await expect(page.getByText('Where do I start?')).toHaveCount(1);
  await expect(page.getByText('19 of 20 free messages left this month')).toBeVisible();
});

test('a request without a response times out after 30 seconds', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openKitchenChat(page);
  await page.clock.install();
  await page.route('**/chat', () => undefined);
  const request = page.waitForRequest('**/chat');
  await sendMessage(page, 'Where do I start?');
  await request;

  await page.clock.fastForward(20_000);
  await expect(page.getByLabel('The assistant is typing')).toBeVisible();
  await page.clock.fastForward(10_000);

  await expect(page.getByText('The assistant didn’t answer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a reply can be reported as soon as it arrives', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openKitchenChat(page);
  await clickButton(page, 'Design ideas');

  await clickButton(page, 'Report reply');
  await clickButton(page, 'Send report');

  await expect(page.getByText('Reply reported. Thank you.')).toBeVisible();
});

test('a conversation and its added suggestions sync to a second device', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openKitchenChat(page);
  await clickButton(page, 'Generate task list');
  await Promise.all([waitForPush(page, '"entity":"item"'), addSuggestions(page, ['Apply for permits'])]);

  const secondPage = await openDevice(account);
  await secondPage.getByLabel('Assistant', { exact: true }).click();
  await clickButton(secondPage, /^Kitchen.*Here is a plan/);

  await expect(secondPage.getByLabel('Apply for permits, added')).toBeVisible();
  await expect(secondPage.getByRole('checkbox')).toHaveCount(5);
});

test('a stale device that adds the same suggestion keeps the other device’s edit', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openKitchenChat(page);
  await Promise.all([waitForPush(page, '"role":"assistant"'), clickButton(page, 'Generate task list')]);
  const stalePage = await openDevice(account);
  await openKitchenChat(stalePage);
  await goOffline(stalePage);
  await addSuggestions(page, ['Apply for permits']);
  await clickButton(page, 'Back');
  await clickButton(page, /^Apply for permits/);
  await clickButton(page, 'Edit item');
  await page.getByRole('textbox', { name: 'Actual cost' }).fill('310');
  await Promise.all([waitForPush(page, '"actualMinor":31000'), clickButton(page, 'Save')]);

  await addSuggestions(stalePage, ['Apply for permits']);
  await Promise.all([waitForPush(stalePage, '"entity":"item"'), goOnline(stalePage)]);
  await clickButton(stalePage, 'Back');

  await expect(stalePage.getByRole('button', { name: /^Apply for permits/ })).toContainText('$310.00');
});
