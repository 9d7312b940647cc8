import type { Page } from '@playwright/test';

import {
  buildChecklistEntryEdit,
  buildHomeEdit,
  buildItemEdit,
  buildProjectEdit,
} from '../integration/support/testEdits';
import { test as baseTest, expect } from './support/fixtures';
import { dragRow } from './support/touch';

const ENTRY_TEXTS = ['Mark outlets', 'Run the circuit', 'Wire the lights', 'Book the inspection'];
const HANDLE_HOLD_MS = 250;

const test = baseTest.extend<{ openTask(entryTexts: string[]): Promise<Page> }>({
  openTask: ({ account, openDevice }, use) =>
    use(async (entryTexts) => {
      const home = buildHomeEdit();
      const project = buildProjectEdit(home);
      const item = buildItemEdit(project, { title: 'Electrical rough-in' });
      const entries = entryTexts.map((text) => buildChecklistEntryEdit(item, { text }));
      await account.pushEdits([home, project, item, ...entries]);
      const page = await openDevice(account);
      await page.goto(`/items/${item.recordId}`);
      return page;
    }),
});

function expectOrder(page: Page, entryTexts: string[]) {
  const listLabels = () =>
    page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
  return expect.poll(listLabels).toEqual(entryTexts);
}

test('acceptance check 6: ticks move the progress and the status, and the last one asks "Mark done?"', async ({
  openTask,
}) => {
  const page = await openTask(ENTRY_TEXTS);

  await page.getByRole('checkbox', { name: 'Mark outlets' }).tap();
  await page.getByRole('checkbox', { name: 'Run the circuit' }).tap();
  await expect(page.getByRole('progressbar', { name: 'Item progress' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await expect(page.getByText('In progress')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Wire the lights' }).tap();
  await page.getByRole('checkbox', { name: 'Book the inspection' }).tap();
  await page.getByRole('dialog', { name: 'Mark done?' }).getByRole('button', { name: 'Mark done' }).tap();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
});

test('several steps can be typed without leaving the keyboard', async ({ openTask }) => {
  const page = await openTask([]);
  const field = page.getByRole('textbox', { name: 'Step' });
  await page.getByRole('button', { name: 'Add step' }).tap();

  for (const text of ENTRY_TEXTS) {
    await expect(field).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
    await expect(field).toBeEmpty();
  }
  await page.getByRole('button', { name: 'Done', exact: true }).tap();

  await expectOrder(page, ENTRY_TEXTS);
});

test('a step can be dragged by its handle', async ({ openTask }) => {
  const page = await openTask(ENTRY_TEXTS);

  await dragRow(
    page.getByLabel('Drag Mark outlets'),
    page.getByLabel('Drag Wire the lights'),
    HANDLE_HOLD_MS,
  );

  await expectOrder(page, ['Run the circuit', 'Wire the lights', 'Mark outlets', 'Book the inspection']);
});
