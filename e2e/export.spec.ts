import { readFile } from 'node:fs/promises';
import { readSheet } from 'read-excel-file/node';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline } from './support/device';
import { expect, test } from './support/fixtures';

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

test('exports a home and the account while offline', async ({ account, openDevice }) => {
  const home = buildHomeEdit({ name: 'Maple Street' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  await account.pushEdits([home, project, buildItemEdit(project, { title: '=1+1', budgetMinor: 165_984 })]);
  const page = await openDevice(account);
  await page.getByText('Maple Street').click();
  await goOffline(page);

  await page.getByRole('button', { name: 'More actions', exact: true }).click();
  await page.getByRole('button', { name: 'Export home' }).click();
  const [, itemRow] = await readSheet(await downloadFile(page, 'Excel spreadsheet'));
  expect(itemRow.filter(Boolean)).toEqual(['Maple Street', 'Kitchen', '=1+1', 'Task', 'To do', 1659.84]);

  await page.getByRole('tab', { name: /Settings/ }).click();
  await page.getByRole('button', { name: 'Export all my data' }).click();
  const data = JSON.parse(String(await downloadFile(page, 'Data only')));
  expect(data).toMatchObject({ user: { email: account.email }, records: { item: [{ title: '=1+1' }] } });
});
