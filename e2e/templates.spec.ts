import { buildHomeEdit } from '../integration/support/testEdits';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields, saveForm } from './support/itemForm';

test('a kitchen planned offline, with a calculated quantity, reaches a second device', async ({
  account,
  openDevice,
}) => {
  await account.pushEdits([buildHomeEdit({ name: 'Main house' })]);
  const page = await openDevice(account);
  await clickButton(page, /^Main house/);
  await goOffline(page);

  await clickButton(page, 'Add project');
  await clickButton(page, 'Kitchen template');
  await expect(page.getByRole('textbox', { name: 'Total budget' })).toBeFocused();
  await page.keyboard.insertText('30000');
  await page.getByRole('checkbox', { name: /^Appliances/ }).click();
  await clickButton(page, 'Create project');
  await expect(page.getByRole('group', { name: 'Budget: $30,000.00' })).toBeVisible();

  await clickButton(page, /^Flooring,/);
  await clickButton(page, 'Edit item');
  await clickButton(page, 'Work out quantity');
  await fillFields(page, { 'Length in feet': '16', 'Width in feet': '12', 'Width, extra inches': '6' });
  await clickButton(page, 'Use 11 boxes');
  await saveForm(page);
  await goOnline(page);

  const secondPage = await openDevice(account);
  await secondPage.goto('/shopping');
  // The first device may still be pushing during the second one's first pull.
  await expect(async () => {
    await secondPage.reload();
    await expect(secondPage.getByText('11 boxes')).toBeVisible();
  }).toPass();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('button', { name: /^Main house/ })).toContainText('Budget$30,000.00');
});
