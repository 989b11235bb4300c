import { expect } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';

const SWIPE_STEP_COUNT = 10;

test.use({ hasTouch: true });

test.beforeEach(({ app }) => app.launchApp({ path: '/trends', sampleDayCount: 30 }));

/** Swipes from the center of the heart-rate chart. */
async function swipeChart(app: AppDriver, deltaX: number, deltaY: number) {
  const box = await app.getControl('img', /^Heart rate chart/).boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const x = box.x + box.width / 2 + (deltaX * stepIndex) / SWIPE_STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * stepIndex) / SWIPE_STEP_COUNT;
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a horizontal drag shows the date under the finger', async ({ app }) => {
  await swipeChart(app, -160, 0);

  await expect(app.getText(/^Dec 11, 2026/)).toBeVisible();
});

test('a vertical drag that starts on a chart scrolls the list', async ({ app }) => {
  await swipeChart(app, 0, -250);

  await expect(app.getControl('button', /^Insights/)).not.toBeInViewport();
});
