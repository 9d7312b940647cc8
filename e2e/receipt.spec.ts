import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { reconnectAndPushEdits } from './support/push';

const MATERIAL_TITLES = ['Tile', 'Grout', 'Sealant'];

test('a receipt entered offline after a restart reaches a second device to the cent', async ({
  account,
  openDevice,
}) => {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  const materials = MATERIAL_TITLES.map((title, sortIndex) =>
    buildItemEdit(project, { kind: 'material', title, quantity: 2, unitPriceMinor: 1_000, sortIndex }),
  );
  await account.pushEdits([home, project, ...materials]);
  const page = await openDevice(account);
  await page.getByLabel('Shopping', { exact: true }).click();
  await expect(page.getByLabel('To buy: 3 items')).toBeVisible();
  const receiptButton = page.getByRole('button', { name: 'Enter receipt (3 items)' });

  await goOffline(page);
  for (const title of MATERIAL_TITLES) {
    await page.getByRole('checkbox', { name: `Mark ${title} as bought` }).click();
  }
  await expect(receiptButton).toBeVisible();
  await page.reload();
  await receiptButton.click();
  await page.getByLabel('Receipt total').fill('65');
  await expect(page.getByText(/^\$21\.6\d$/)).toHaveText(['$21.67', '$21.67', '$21.66']);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Receipt saved for 3 items')).toBeVisible();
  await reconnectAndPushEdits(page);

  const secondPage = await openDevice(account);
  await expect(secondPage.getByLabel('Actual: $65.00', { exact: true })).toBeVisible();
});

test('Save stays in view on a long receipt', async ({ account, openDevice }) => {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  const titles = ['Tile', 'Grout', 'Spacers', 'Sealant', 'Primer', 'Paint', 'Tape'];
  const materials = titles.map((title, sortIndex) =>
    buildItemEdit(project, { kind: 'material', title, sortIndex }),
  );
  await account.pushEdits([home, project, ...materials]);
  const page = await openDevice(account, { viewport: { width: 320, height: 568 } });
  await page.goto('/shopping');
  for (const title of titles) await page.getByRole('checkbox', { name: `Mark ${title} as bought` }).click();

  await page.getByRole('button', { name: 'Enter receipt (7 items)' }).click();

  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport({ ratio: 1 });
});

test('the first tick does not move the rows above it', async ({ account, openDevice }) => {
  const home = buildHomeEdit();
  const project = buildProjectEdit(home);
  const materials = MATERIAL_TITLES.map((title) => buildItemEdit(project, { kind: 'material', title }));
  await account.pushEdits([home, project, ...materials]);
  const page = await openDevice(account, { viewport: { width: 320, height: 568 } });
  await page.goto('/shopping');
  const tileCheckbox = page.getByRole('checkbox', { name: 'Mark Tile as bought' });
  const initialBox = await tileCheckbox.boundingBox();

  await page.getByRole('checkbox', { name: 'Mark Grout as bought' }).click();

  await expect(page.getByRole('button', { name: 'Enter receipt (1 item)' })).toBeVisible();
  expect(await tileCheckbox.boundingBox()).toEqual(initialBox);
});
