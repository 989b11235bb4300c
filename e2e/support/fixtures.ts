import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Provides `app`, and fails the test on an uncaught error or a console error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture, testInfo) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });

    const app = new AppDriver(page, testInfo.project.metadata.textScale ?? 1);
    await provideFixture(app);

    expect(errorMessages.filter((message) => !app.expectedErrorPattern?.test(message))).toEqual([]);
  },
});
