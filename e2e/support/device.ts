import { expect, type Page } from '@playwright/test';

/** Opens the app and signs in through its form. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.goto('/');
  const emailField = page.getByRole('textbox', { name: /^E-?mail/ });
  await emailField.fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(emailField).toBeHidden();
}

function isAppFileUrl(url: URL) {
  return url.origin === process.env.E2E_APP_URL;
}

/** Cuts the device's network. The app's own files still load, as they do on a phone, so a reload works. */
export async function goOffline(page: Page) {
  await page.context().route(isAppFileUrl, async (route) => route.fulfill({ response: await route.fetch() }));
  // Chromium treats a fulfilled page as a public site, which needs this permission to reach the server.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.context().unroute(isAppFileUrl);
}
