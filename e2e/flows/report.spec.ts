import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const LETTER_CONTENT_HEIGHT_PX = 960;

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

test('fits the summary of the sample journal on one Letter page', async ({ app, page }) => {
  await app.launchApp({ sampleDayCount: 90, path: '/report' });
  await app.pressButton(/^PDF/);

  const [printPage] = await Promise.all([
    page.waitForEvent('popup'),
    app.pressDialogButton('Open symptom-report-2026-12-11-to-2027-01-09.pdf.html'),
  ]);
  await printPage.emulateMedia({ media: 'print' });
  const summaryHeight = await printPage
    .locator('footer')
    .first()
    .evaluate((footer) => footer.getBoundingClientRect().bottom);

  expect(summaryHeight).toBeLessThan(LETTER_CONTENT_HEIGHT_PX);
});
