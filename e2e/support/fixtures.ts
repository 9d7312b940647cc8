import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { createTestAccount, type TestAccount } from '../../integration/support/testAccount';
import type { ServerInfo } from '../../integration/support/testServer';
import { signIn } from './device';

interface Fixtures {
  server: ServerInfo;
  /** A new account without records. */
  account: TestAccount;
  /** Returns a signed-in page in a new browser context, which has its own storage and network state. */
  openDevice(account: TestAccount, options?: BrowserContextOptions): Promise<Page>;
  /** The uncaught errors of every page. The test fails unless the array is empty when it ends. */
  pageErrors: string[];
}

async function configureContext(context: BrowserContext, server: ServerInfo, pageErrors: string[]) {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack || webError.error().message));
  await context.addInitScript((apiUrl) => Object.assign(window, { lintelApiUrl: apiUrl }), server.apiUrl);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),

  server: ({}, use) => use(JSON.parse(process.env.E2E_SERVER)),

  account: async ({ server }, use) => use(await createTestAccount(server)),

  pageErrors: async ({}, use) => {
    const pageErrors: string[] = [];
    await use(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, server, pageErrors }, use) => {
    await configureContext(context, server, pageErrors);
    await use(context);
  },

  openDevice: async ({ browser, server, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await configureContext(context, server, pageErrors);
      const page = await context.newPage();
      await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
