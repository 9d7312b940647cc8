import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';

/** 3,000 × 2,000 px. Its EXIF segment holds a quarter turn and GPS coordinates with the datum WGS-84. */
const GEOTAGGED_PHOTO_PATH = path.join(import.meta.dirname, 'fixtures/geotagged.jpg');
const METADATA_PATTERN = /Exif|WGS-84/;

test('a photo added offline reaches a second device without its location', async ({
  account,
  openDevice,
  server,
}) => {
  const home = buildHomeEdit({ name: 'Main house' });
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  const item = buildItemEdit(project, { title: 'Wiring' });
  await account.pushEdits([home, project, item]);
  const firstPage = await openDevice(account);
  await firstPage.goto(`/items/${item.recordId}`);
  await firstPage.getByRole('button', { name: 'Add photo' }).click();
  await goOffline(firstPage);

  await firstPage.getByRole('radio', { name: 'Receipt' }).click();
  const fileChooser = firstPage.waitForEvent('filechooser');
  await firstPage.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(GEOTAGGED_PHOTO_PATH);
  const thumbnail = firstPage.getByRole('button', { name: /^Receipt photo/ });
  await expect(thumbnail).toContainText('Waiting to upload');
  await firstPage.reload();
  await expect(thumbnail).toContainText('Waiting to upload');
  await expect(thumbnail.locator('img')).toBeAttached();
  await goOnline(firstPage);
  await expect(thumbnail).not.toContainText('Waiting to upload');

  const secondPage = await openDevice(account);
  await secondPage.goto(`/items/${item.recordId}`);
  await secondPage.getByRole('button', { name: /^Receipt photo/ }).click();
  const image = secondPage.getByAltText('Receipt photo');
  await expect(image).toHaveJSProperty('naturalWidth', 1365);
  await expect(image).toHaveJSProperty('naturalHeight', 2048);

  const photoId = new URL(secondPage.url()).searchParams.get('photoId');
  const response = await fetch(`${server.apiUrl}/photos/${photoId}`, {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  expect(response.status).toBe(200);
  expect(await readFile(GEOTAGGED_PHOTO_PATH, 'utf8')).toMatch(METADATA_PATTERN);
  expect(await response.text()).not.toMatch(METADATA_PATTERN);
});
