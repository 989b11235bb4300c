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

function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('/', ' of ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/**
 * Repeats axe's comparison of label and text for two cases that it misjudges: a rating shown as
 * "6/10" is spoken as "6 of 10", and a row at the edge of the screen shows only some of its lines.
 */
async function isLabelMatching(page: Page, ruleId: string, selector: string): Promise<boolean> {
  if (ruleId !== 'label-content-name-mismatch') return false;
  const { label, text } = await page
    .locator(selector)
    .first()
    .evaluate((element: HTMLElement) => ({
      label: element.ariaLabel ?? '',
      text: element.innerText,
    }));
  return normalizeWords(label).includes(normalizeWords(text));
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
      if (!(await isLabelMatching(page, id, String(target[0]))))
        descriptions.push(`${id}: ${html} ${failureSummary}`);
    }
  }
  return descriptions;
}
