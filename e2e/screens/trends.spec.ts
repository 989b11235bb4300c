import { expect } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { defineScreenState } from '../support/define-screen-state';

const EMPTY_TRENDS = { path: '/trends', sampleDayCount: 0 };
const SAMPLE_TRENDS = { path: '/trends', sampleDayCount: 90 };

async function logHeartRate(app: AppDriver, heartRateText: string) {
  await app.pressButton('Log Heart rate');
  await app.fillField('Heart rate, bpm', heartRateText);
  await app.pressButton('Save');
}

defineScreenState('trends-empty', EMPTY_TRENDS);
defineScreenState('trends-one-reading', EMPTY_TRENDS, (app) => logHeartRate(app, '72'));
defineScreenState('trends-two-readings', EMPTY_TRENDS, async (app) => {
  await logHeartRate(app, '72');
  await logHeartRate(app, '108');
});

defineScreenState('trends-7-days', SAMPLE_TRENDS, (app) => app.selectRadio('7 days'));
defineScreenState('trends-30-days', SAMPLE_TRENDS, (app) =>
  app.getControl('img', /^Heart rate chart/).click(),
);
defineScreenState('trends-90-days', SAMPLE_TRENDS, async (app) => {
  await app.selectRadio('90 days');
  await app.getControl('img', /^Heart rate chart, Oct 12/).waitFor();
});

defineScreenState('trends-activity-and-imported', SAMPLE_TRENDS, async (app) => {
  const heading = app.getControl('heading', 'Exercise');
  await app.getControl('img', /^Heart rate chart/).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 300);
    await expect(heading).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await heading.evaluate((element) => element.scrollIntoView());
});

defineScreenState('trends-position-filter', EMPTY_TRENDS, (app) =>
  app.pressButton(/^All positions/),
);
defineScreenState('trends-symptom-selector', EMPTY_TRENDS, (app) =>
  app.pressButton(/choose a symptom$/),
);

defineScreenState('trends-longest-name', EMPTY_TRENDS, async (app) => {
  await app.pressButton('Log Dizziness');
  await app.pressButton(/^Add.*symptom/);
  await app.fillField(/name/i, 'Coat-hanger pain in neck and shoulders 2');
  await app.page.keyboard.press('Enter');
  await app.selectRadio(/^6 of 10/);
  await app.pressButton('Save');
});

defineScreenState('trends-loading', { sampleDayCount: 0 }, async (app) => {
  // Trends computes after the next animation frame.
  await app.page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await app.openTab('Trends');
});
