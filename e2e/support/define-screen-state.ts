import { expect, type Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from './app-driver';
import { test } from './fixtures';
import { listAxeViolations } from './list-axe-violations';

const ANIMATION_SETTLE_MS = 500;
const SCROLL_SETTLE_MS = 150;
const MAX_SCROLL_PAGE_COUNT = Number(process.env.MAX_SCROLL_PAGE_COUNT ?? 6);

/** Scrolls the frontmost vertical scroll view by most of its height. Returns false at its end. */
function scrollOnePage(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const scrollView = [...document.querySelectorAll('#root div')].findLast(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"], [inert]'),
    );
    if (!scrollView) return false;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop += scrollView.clientHeight * 0.9;
    return scrollView.scrollTop > previousOffset + 20;
  });
}

async function captureScrollPages(page: Page, pathPrefix: string) {
  for (let pageNumber = 1; pageNumber <= MAX_SCROLL_PAGE_COUNT; pageNumber++) {
    await page.screenshot({
      path: `${pathPrefix}-${pageNumber}.png`,
      style: '.dev-panel-toggle { display: none }',
    });
    if (!(await scrollOnePage(page))) return;
    await page.waitForTimeout(SCROLL_SETTLE_MS);
  }
}

/**
 * Registers a test that reaches one state of a screen, saves it under `screenshots/<project>/`
 * with one image per scroll page, and checks it with axe.
 */
export function defineScreenState(
  name: string,
  launchOptions: LaunchOptions,
  reachState?: (app: AppDriver) => Promise<unknown>,
) {
  test(name, async ({ app, page }, testInfo) => {
    await app.launchApp(launchOptions);
    await reachState?.(app);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await captureScrollPages(page, `screenshots/${testInfo.project.name}/${name}`);

    expect(await listAxeViolations(page)).toEqual([]);
  });
}
