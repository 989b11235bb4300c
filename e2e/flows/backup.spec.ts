import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a downloaded backup brings the journal back after an erase', async ({ app, page }) => {
  await app.launchApp({ sampleDayCount: 7, path: '/erase' });
  await app.pressButton(/^Back up first/);
  await app.pressButton('Back up now');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressDialogButton('Download journal-backup-2027-01-09.json'),
  ]);
  await app.pressDialogButton('Done');
  await app.pressButton('Back');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Erase everything');
  await app.pressButton('I understand');

  await app.pressButton('Restore from a backup');
  await app.pressButton('Choose a backup file');
  await page.getByLabel('File on this computer').setInputFiles(await download.path());
  await app.pressButton('Restore this backup');
  await app.pressButton('Done');
  await app.pressButton('Not now');
  await app.pressButton('Not now');

  await expect(app.getText('Midodrine 5 mg').first()).toBeVisible();
});

test('readings from a spreadsheet appear in History', async ({ app, page }) => {
  await app.launchApp({ sampleDayCount: 0, path: '/settings' });
  await app.pressButton('Import from another app');
  await app.pressButton('Choose a CSV file');
  await page.getByLabel('File on this computer').setInputFiles({
    name: 'readings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Date;BP;BPM\r\n13.02.2024 08:05;112/72;68\r\n'),
  });

  await app.pressButton('Import 1 entry');
  await app.pressButton('Done');
  await app.openTab('History');

  await expect(app.getText('68 bpm · 112/72')).toBeVisible();
});
