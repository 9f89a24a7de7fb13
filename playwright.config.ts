import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const BASE_URL = 'http://127.0.0.1:4173';

export default defineConfig({
  fullyParallel: true,
  // Headless Chromium occasionally crashes while loading a page.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts' },
    { name: 'screenshots', testMatch: 'scripts/captureScreenshots.ts' },
  ],
  webServer: {
    command: `serve dist/preview --single --no-request-logging --no-clipboard --listen ${BASE_URL.replace('http', 'tcp')}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: BASE_URL,
  },
});
