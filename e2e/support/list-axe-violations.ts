import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// These rules concern web documents and keyboard focus, and have no counterpart on a phone.
const WEB_ONLY_RULES = [
  'region',
  'landmark-one-main',
  'page-has-heading-one',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** A card shows a rating as "6/10" and speaks it as "6 of 10", which axe compares literally. */
async function isSpokenRating(page: Page, ruleId: string, selector: string): Promise<boolean> {
  if (ruleId !== 'label-content-name-mismatch') return false;
  return / \d+\/(10|5|3)/.test((await page.locator(selector).first().textContent()) ?? '');
}

export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .disableRules(WEB_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const descriptions: string[] = [];
  for (const { id, nodes } of violations) {
    for (const { target, html, failureSummary } of nodes) {
      if (!(await isSpokenRating(page, id, String(target[0]))))
        descriptions.push(`${id}: ${html} ${failureSummary}`);
    }
  }
  return descriptions;
}
