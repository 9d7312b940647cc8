import type { Page } from '@playwright/test';

import { buildHomeEdit, buildItemEdit, buildProjectEdit } from '../integration/support/testEdits';
import { expect, test } from './support/fixtures';
import { clickButton, pickDueDate, pickReminder, saveForm } from './support/itemForm';

const NOW = Date.parse('2027-03-01T09:00:00-05:00');
const LOCAL_DUE_TIME = '2027-03-01T09:02';
const DUE_TIME = NOW + 2 * 60_000;

async function openTaskForm({ account, openDevice }): Promise<Page> {
  const home = buildHomeEdit();
  const project = buildProjectEdit(home);
  const task = buildItemEdit(project, { title: 'Call the plumber' });
  await account.pushEdits([home, project, task]);
  const page = await openDevice(account);
  await page.clock.setSystemTime(NOW);
  await page.goto(`/items/${task.recordId}`);
  await clickButton(page, 'Edit item');
  return page;
}

const listScheduledReminders = (page: Page) => page.evaluate(() => window.lintelDev.notifier.scheduled);

async function saveReminder(page: Page) {
  await pickDueDate(page, LOCAL_DUE_TIME);
  await pickReminder(page, 'At due time');
  await saveForm(page);
  await expect.poll(() => listScheduledReminders(page)).toHaveLength(1);
}

function deliverDueReminders(page: Page) {
  return page.evaluate((time) => {
    window.lintelDev.notifier.fireRemindersUntil(time);
    return window.lintelDev.notifier.delivered;
  }, DUE_TIME);
}

test('acceptance check 7: a notification with the task’s title arrives at the due time', async ({
  account,
  openDevice,
}) => {
  const page = await openTaskForm({ account, openDevice });

  await saveReminder(page);

  expect(await deliverDueReminders(page)).toMatchObject([{ title: 'Call the plumber', fireAt: DUE_TIME }]);
});

test('acceptance check 7: none arrives when the task is marked done first', async ({
  account,
  openDevice,
}) => {
  const page = await openTaskForm({ account, openDevice });
  await saveReminder(page);

  await clickButton(page, 'Mark done');

  await expect.poll(() => listScheduledReminders(page)).toEqual([]);
  expect(await deliverDueReminders(page)).toEqual([]);
});

test('acceptance check 8: with notifications denied, the due date is saved and the banner shows', async ({
  account,
  openDevice,
}) => {
  const page = await openTaskForm({ account, openDevice });
  await page.evaluate(() => {
    window.lintelDev.notifier.permission = 'denied';
  });

  await pickDueDate(page, LOCAL_DUE_TIME);
  await saveForm(page);

  await expect(page.getByText(/Mar 1, 9:02/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'Notifications are off' })).toBeVisible();
});

test('a tap on the notification opens the item', async ({ account, openDevice }) => {
  const page = await openTaskForm({ account, openDevice });
  await saveReminder(page);
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Edit item' })).toBeHidden();
  const [reminder] = await deliverDueReminders(page);

  await page.evaluate((reminderId) => window.lintelDev.notifier.tapNotification(reminderId), reminder.id);

  await expect(page.getByRole('button', { name: 'Edit item' })).toBeVisible();
});
