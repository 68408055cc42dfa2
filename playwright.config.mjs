import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './scripts/preview/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
  },
});
