import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';
import { fillVisitDetails, LONGEST_NAME, LONGEST_QUESTIONS } from '../support/report-actions';

/** The 960 px within the margins of a Letter page, less two lines for a wider font. */
const MAX_SUMMARY_HEIGHT_PX = 930;

async function measureSummaryHeightPx(app: AppDriver) {
  await app.pressButton(/^PDF/);
  const [printPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.pressDialogButton('Open symptom-report-2026-12-11-to-2027-01-09.pdf.html'),
  ]);
  await printPage.emulateMedia({ media: 'print' });
  return printPage
    .locator('footer')
    .first()
    .evaluate((footer) => footer.getBoundingClientRect().bottom);
}

test('downloads the CSV file from the share sheet', async ({ app, page }) => {
  await app.launchApp({ sampleDayCount: 10 });
  await app.pressButton('Report');
  await app.pressButton(/^Text and CSV/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressDialogButton('Download symptom-report-2026-12-11-to-2027-01-09.csv'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(',Medication,Midodrine,');
});

test('fits the summary of the sample journal on one Letter page', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 90, path: '/report' });

  expect(await measureSummaryHeightPx(app)).toBeLessThan(MAX_SUMMARY_HEIGHT_PX);
});

test('fits the summary on one Letter page with the longest name and questions', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 90, path: '/report' });
  await fillVisitDetails(app, LONGEST_NAME, LONGEST_QUESTIONS);
  await app.pressButton('Save');

  expect(await measureSummaryHeightPx(app)).toBeLessThan(MAX_SUMMARY_HEIGHT_PX);
});
