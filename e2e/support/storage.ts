import { expect, type Page } from '@playwright/test';

/** Returns everything that the app has stored on the device, the token included, by key. */
export function readDeviceStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const { storage } = window.lintelDev;
    const values = { ...localStorage };
    for (const key of await storage.getAllKeys()) values[key] = await storage.getItem(key);
    return values;
  });
}

export async function waitUntilQueueIsEmpty(page: Page) {
  const listQueueKeys = async () =>
    Object.keys(await readDeviceStorage(page)).filter((key) => key.includes('/queue/'));
  await expect.poll(listQueueKeys).toEqual([]);
}
