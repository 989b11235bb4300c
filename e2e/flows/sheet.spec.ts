import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const SMALL_PHONE_VIEWPORT = { width: 375, height: 667 };
// The preview has no keyboard. A shorter window shortens the sheet in the same way.
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 420 };
const DOUBLE_TAP_DELAY_MS = 100;
const ANIMATION_SETTLE_MS = 500;

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sampleDayCount: 0 });
});

test('scrolls to an expanded section after the sheet has grown', async ({ app }) => {
  await app.pressButton('Salt/Fluid');

  await app.pressButton('Save as preset, add note');

  await expect(app.getControl('textbox', 'Note')).toBeInViewport({ ratio: 1 });
});

test('keeps the focused input visible when the sheet gets shorter', async ({ app, page }) => {
  await app.pressButton('Symptom');
  await app.pressButton('Duration and note');
  await expect(app.getControl('textbox', 'Note')).toBeInViewport({ ratio: 1 });
  await app.getControl('textbox', 'Note').click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(app.getControl('textbox', 'Note')).toBeInViewport({ ratio: 1 });
});

test('scrolls back to the time shortcuts in a form that is scrolled down', async ({ app }) => {
  await app.pressButton('Symptom');
  await app.pressButton('Duration and note');
  await expect(app.getControl('textbox', 'Note')).toBeInViewport({ ratio: 1 });

  await app.pressButton('Now, change time');

  await expect(app.getControl('button', '15 minutes ago')).toBeInViewport({ ratio: 1 });
});

test('stays open after a double tap on a quick-add button', async ({ app, page }) => {
  await app.getControl('button', 'Vitals').dblclick({ delay: DOUBLE_TAP_DELAY_MS });
  await page.waitForTimeout(ANIMATION_SETTLE_MS);

  await expect(app.getControl('dialog', 'Vitals')).toBeInViewport();
});
