import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { TestAccount } from '../integration/support/testAccount';
import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields } from './support/itemForm';
import { waitForResetCode } from './support/mail';
import { readDeviceStorage } from './support/storage';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

function pushBudget(account: TestAccount, budgetMinor: number) {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  return account.pushEdits([home, project, buildItemEdit(project, { title: 'Cabinets', budgetMinor })]);
}

async function changeCurrency(page: Page, code: string) {
  await openTab(page, 'Settings');
  await clickButton(page, /^Currency/);
  await fillFields(page, { 'Search currencies': code });
  await page.getByRole('radio', { name: code }).click();
  await clickButton(page, 'Change currency');
}

async function expectHomeBudget(page: Page, amount: string) {
  await openTab(page, 'Homes');
  await expect(page.getByText(amount, { exact: true })).toBeVisible();
}

test('a new account signs out and signs in again', async ({ page }) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
  await page.goto('/');
  await clickButton(page, 'Create account');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await fillFields(page, { Email: credentials.email, Password: credentials.password });
  await clickButton(page, 'Create account');

  await openTab(page, 'Settings');
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await fillFields(page, { Email: credentials.email });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeFocused();
  await page.keyboard.type(credentials.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Add your first home' })).toBeVisible();
});

test('a resent reset code sets the password and signs in', async ({ page, account, server, openDevice }) => {
  const password = 'another password';
  await pushBudget(account, 100_000);
  await page.goto('/');
  await fillFields(page, { Email: account.email });
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await waitForResetCode(server, account.email);
  await clickButton(page, 'Send a new code');
  const code = await waitForResetCode(server, account.email, 2);

  await fillFields(page, { Code: ` ${code.slice(0, 4)} ${code.slice(4)} `, 'New password': password });
  await clickButton(page, 'Change password');

  await expectHomeBudget(page, '$1,000.00');
  await expectHomeBudget(await openDevice({ ...account, password }), '$1,000.00');
});

test('a budget keeps its face value from USD to JPY to KWD', async ({ account, openDevice }) => {
  await pushBudget(account, 100_000);
  const page = await openDevice(account);
  await expectHomeBudget(page, '$1,000.00');

  await changeCurrency(page, 'JPY');
  await expectHomeBudget(page, '¥1,000');

  await changeCurrency(page, 'KWD');
  await expectHomeBudget(page, 'KWD 1,000.000');
});

test('a currency change past the money maximum is refused', async ({ account, openDevice }) => {
  await pushBudget(account, 999_999_999);
  const page = await openDevice(account);

  await changeCurrency(page, 'KWD');

  await expect(page.getByText('over the limit of KWD 999,999.999')).toBeVisible();
  await clickButton(page, 'Back');
  await expectHomeBudget(page, '$9,999,999.99');
});

test('a change of exponent makes a second device sign in again', async ({ account, openDevice }) => {
  await pushBudget(account, 100_000);
  const firstDevice = await openDevice(account);
  const secondDevice = await openDevice(account);
  await expectHomeBudget(secondDevice, '$1,000.00');

  await changeCurrency(firstDevice, 'JPY');
  await expectHomeBudget(firstDevice, '¥1,000');
  await secondDevice.reload();

  await expect(secondDevice.getByText('You’ve been signed out')).toBeVisible();
  await signIn(secondDevice, account);
  await expectHomeBudget(secondDevice, '¥1,000');
});

test('deleting the account erases the local copy and the credentials', async ({ account, openDevice }) => {
  await pushBudget(account, 100_000);
  const page = await openDevice(account);
  const readStorage = async () => JSON.stringify(await readDeviceStorage(page));
  await expect.poll(readStorage).toContain('Cabinets');

  await openTab(page, 'Settings');
  await clickButton(page, 'Delete account');
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await clickButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(readStorage).toBe('{}');
  await fillFields(page, { Email: account.email, Password: account.password });
  await clickButton(page, 'Sign in');
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
