import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('leads from Trends to the exercise entry behind a delayed pattern', async ({ app }) => {
  await app.launchApp({ path: '/trends', sampleDayCount: 90 });

  await app.pressButton(/^Insights/);
  await app.pressButton('See the days, Fatigue was higher 2 days after unpaced exercise');
  await app.pressButton(/Fatigue \d+ of 10, \d+ entries/);

  await expect(app.getControl('button', /^Walking.*Not paced/)).toBeVisible();
});
