import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/find-chromium-path';

const PREVIEW_PORT = 4173;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREEN_TEST_PATTERN = 'screens/*.spec.ts';

/** The address of a preview that is already running, such as `npm run dev`. */
const externalUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    viewport: PHONE_VIEWPORT,
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    { name: 'light', testMatch: SCREEN_TEST_PATTERN, use: { colorScheme: 'light' } },
    { name: 'dark', testMatch: SCREEN_TEST_PATTERN, use: { colorScheme: 'dark' } },
    {
      name: 'large-text',
      testMatch: SCREEN_TEST_PATTERN,
      metadata: { textScale: 2 },
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: externalUrl
    ? undefined
    : {
        command: `serve --single --no-clipboard --listen tcp://localhost:${PREVIEW_PORT} dev/dist`,
        port: PREVIEW_PORT,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
