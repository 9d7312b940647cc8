import { expect, type Page } from '@playwright/test';

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Presses Save, and waits until the form has closed. */
export async function saveForm(page: Page) {
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
}

/** `localTime` is YYYY-MM-DDTHH:mm in the browser's time zone. */
export async function pickDueDate(page: Page, localTime: string) {
  await clickButton(page, /^Due:/);
  await page.getByLabel('Date picker').fill(localTime);
  await clickButton(page, 'Set date');
}

export async function pickReminder(page: Page, label: string) {
  await clickButton(page, /^Reminder:/);
  await clickButton(page, label);
}
