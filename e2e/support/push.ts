import { expect, type Page } from '@playwright/test';

import { goOnline } from './device';

/** Resolves to the response of the next `POST /sync` whose body contains `bodyText`. */
export function waitForPush(page: Page, bodyText = '') {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/sync') && Boolean(response.request().postData()?.includes(bodyText)),
  );
}

/** Fails if the server rejects an edit of the first push. */
export async function reconnectAndPushEdits(page: Page) {
  const [response] = await Promise.all([waitForPush(page), goOnline(page)]);
  expect(await response.json()).toEqual({ rejectedEdits: [] });
}
