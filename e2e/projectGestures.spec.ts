import type { Page } from '@playwright/test';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { test as baseTest, expect } from './support/fixtures';
import { waitForPush } from './support/push';
import {
  dragRow,
  LONG_PRESS_DURATION_MS,
  pauseClock,
  performTouch,
  swipeRow,
  tapCenter,
} from './support/touch';

const TITLES = ['T1', 'M1', 'T2', 'M2', 'M3'];
const DOUBLE_TAP_INTERVAL_MS = 250;

const test = baseTest.extend<{ projectPage: Page }>({
  projectPage: async ({ account, openDevice }, use) => {
    const home = buildHomeEdit();
    const project = buildProjectEdit(home);
    const items = TITLES.map((title) =>
      buildItemEdit(project, { title, kind: title.startsWith('M') ? 'material' : 'task' }),
    );
    await account.pushEdits([home, project, ...items]);
    const page = await openDevice(account);
    await page.goto(`/projects/${project.recordId}`);
    await use(page);
  },
});

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

function expectOrder(page: Page, titles: string[]) {
  return expect(page.getByRole('button', { name: /^[TM]\d+,/ })).toHaveText(
    titles.map((title) => new RegExp(title)),
  );
}

test('a drag under a filter keeps the hidden items in order, after a restart too', async ({
  projectPage: page,
}) => {
  await page.getByRole('radio', { name: 'Materials 3' }).tap();

  // The list shows the new order before it is stored, whereas a push follows the write.
  await Promise.all([waitForPush(page, '"sortIndex"'), dragRow(getRow(page, 'M3'), getRow(page, 'M2'))]);

  await expectOrder(page, ['M1', 'M3', 'M2']);
  await page.reload();
  await expectOrder(page, ['T1', 'M1', 'T2', 'M3', 'M2']);
});

test('a right swipe completes an item, and a second one reopens it', async ({ projectPage: page }) => {
  const row = getRow(page, 'T1');

  await swipeRow(row, 'right');
  await expect(row).toHaveAccessibleName(/Done/);

  await swipeRow(row, 'right');
  await expect(row).toHaveAccessibleName(/To do/);
});

test('a left swipe deletes an item after confirmation', async ({ projectPage: page }) => {
  await swipeRow(getRow(page, 'T2'), 'left');
  await page.getByRole('dialog', { name: 'Delete this item?' }).getByRole('button', { name: 'Delete' }).tap();

  await expectOrder(page, ['T1', 'M1', 'M2', 'M3']);
});

test('the second tap of a double tap does not confirm a delete', async ({ projectPage: page }) => {
  const dialog = page.getByRole('dialog', { name: 'Delete this item?' });
  await performTouch(getRow(page, 'T2'), { holdMs: LONG_PRESS_DURATION_MS });
  const menuOption = page.getByRole('dialog', { name: 'T2' }).getByRole('button', { name: /^Delete/ });
  await menuOption.hover({ trial: true });
  await page.clock.install();
  await pauseClock(page);

  await tapCenter(menuOption);
  await dialog.waitFor({ state: 'attached' });
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await tapCenter(dialog.getByRole('button', { name: 'Delete' }));

  await page.clock.resume();
  await dialog.getByRole('button', { name: 'Cancel' }).tap();
  await expectOrder(page, TITLES);
});

test('a vertical swipe scrolls the list and keeps the order', async ({ projectPage: page }) => {
  await page.setViewportSize({ width: 320, height: 480 });

  await performTouch(getRow(page, 'T1'), { deltaY: -250 });

  await expect(getRow(page, 'M3')).toBeInViewport();
  await expectOrder(page, TITLES);
});

test('a long press without a drag opens the menu of the item', async ({ projectPage: page }) => {
  await performTouch(getRow(page, 'T1'), { holdMs: LONG_PRESS_DURATION_MS });
  await page.getByRole('dialog', { name: 'T1' }).getByRole('button', { name: 'Move down' }).tap();

  await expectOrder(page, ['M1', 'T1', 'T2', 'M2', 'M3']);
});

test('a row released between two rows takes the nearest index', async ({ projectPage: page }) => {
  const { height } = await getRow(page, 'T1').boundingBox();

  await performTouch(getRow(page, 'T1'), { deltaY: 2.25 * height, holdMs: LONG_PRESS_DURATION_MS });

  await expectOrder(page, ['M1', 'T2', 'T1', 'M2', 'M3']);
});
