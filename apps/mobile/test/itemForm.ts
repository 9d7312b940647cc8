import { selectChildren } from '../lib/store/recordSelectors';
import { createKitchenApp, type AppFixture } from './appFixture';
import { pressButton, renderApp } from './renderApp';

/** Renders the form for a new item in an empty kitchen. */
export async function renderNewItemForm({ kind = 'task', currency = 'USD', locale = 'en-US' } = {}) {
  const app = await createKitchenApp({ currency });
  app.runtime.services.locale = locale;
  await renderApp(app, `/items/new?projectId=${app.projectId}&kind=${kind}`);
  return { ...app, listItems: () => selectChildren(app.getState(), 'item', app.projectId) };
}

export async function pickDueDate({ device }: AppFixture, dueAt: number): Promise<void> {
  device.pickedDate = new Date(dueAt);
  await pressButton(/^Due:/);
}

export async function pickReminder(label: string): Promise<void> {
  await pressButton(/^Reminder:/);
  await pressButton(label);
}
