import { defineConfig } from '@playwright/test';

import { findChromiumPath, PHONE_OPTIONS } from './support/browser';

// Playwright empties its output directory at startup, so overlapping runs each need their own.
// Workers load this file again and inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: ['./support/serverSetup.ts', './support/webBuildSetup.ts'],
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    ...PHONE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
