import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { saveReadingAfter, startStanding } from '../support/standing-test-actions';

test('completes a standing test across a restart', async ({ app, page }) => {
  await app.launchApp({ sampleDayCount: 0 });
  await app.pressButton('Standing test');
  await startStanding(app);
  await saveReadingAfter(app, 1, '95');
  await saveReadingAfter(app, 2, '104');
  await app.getControl('button', /^104, 3 min/).waitFor();

  await page.goto('/');
  await app.pressButton(/^Standing test in progress/);
  await saveReadingAfter(app, 2, '102');
  await saveReadingAfter(app, 5, '100');

  await expect(app.getText('At 3, 5 and 10 minutes')).toBeVisible();
});

test('lists a finished test on Today', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 0 });
  await app.pressButton('Standing test');
  await app.pressButton('Enter a finished test');
  await app.fillField('Heart rate, Lying', '70');
  await app.fillField('Heart rate, 5 min', '101');

  await app.pressButton('Save');
  await app.pressButton('Done');

  await expect(app.getControl('button', /^Standing test \+31 bpm/)).toBeVisible();
});
