import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a check-in for yesterday appears in the calendar', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 0 });
  await app.pressButton('Daily check-in');
  await app.pressButton('Today, change day');
  await app.selectRadio('Yesterday');
  await app.selectRadio('8 of 10, Fatigue');
  await app.pressButton('Save');

  await app.openTab('History');
  await app.pressButton('Calendar');

  await expect(app.getControl('radio', '8, Friday, Worst symptom 8 of 10')).toBeVisible();
});

test('an episode appears on Today after three taps', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 0 });

  await app.pressButton('Episode');
  await app.selectRadio('Near-faint');
  await app.pressButton('Save');

  await expect(app.getControl('button', /^Near-faint, 2:4/)).toBeVisible();
});
