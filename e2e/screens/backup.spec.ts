import BACKUP_FIXTURE from '../../tests/formats/backup-v1.json';
import type { AppDriver } from '../support/app-driver';
import { defineScreenState } from '../support/define-screen-state';

const BACKUP = { sampleDayCount: 7, path: '/backup' };
const RESTORE = { sampleDayCount: 0, path: '/restore' };
const IMPORT = { sampleDayCount: 7, path: '/import' };

async function chooseSample(app: AppDriver, label: string) {
  await app.pressButton(/^Choose a/);
  await app.pressDialogButton(label);
  await app.getControl('progressbar', /./).waitFor({ state: 'hidden' });
}

async function chooseFile(app: AppDriver, text: string, overrides = {}) {
  await app.pressButton(/^Choose a/);
  await app.page.evaluate(
    ([fileText, fields]) =>
      window.preview.services.filePicker.selectFile({
        name: 'file.csv',
        sizeBytes: 1,
        readText: async () => fileText,
        ...fields,
      }),
    [text, overrides],
  );
}

async function importSample(app: AppDriver, label: string) {
  await chooseSample(app, label);
  await app.pressButton(/^Import \d+/);
  await app.getText(/entries imported$/).waitFor();
}

async function reopenAfterImport(app: AppDriver) {
  await app.pressButton('Import from another app');
  await importSample(app, 'OMRON');
  await app.pressButton('Done');
  await app.pressButton('Import from another app');
}

/** Ends the next task's time slice after `stepCount` steps, and drops the timer that resumes it. */
function pauseTask(app: AppDriver, stepCount: number) {
  return app.page.evaluate((maxReadCount) => {
    const { clock } = window.preview.services;
    const startMs = clock.getEpochMs();
    const startTimer = window.setTimeout;
    let readCount = 0;
    clock.getEpochMs = () => startMs + (++readCount > maxReadCount ? 1000 : 0);
    window.setTimeout = (callback, delayMs) => {
      if (delayMs !== 0 || readCount <= maxReadCount) return startTimer(callback, delayMs);
      window.setTimeout = startTimer;
      return 0;
    };
  }, stepCount);
}

defineScreenState('backup', BACKUP);
defineScreenState('backup-shared', BACKUP, async (app) => {
  await app.pressButton('Back up now');
  await app.pressDialogButton('Done');
});
defineScreenState('backup-progress', { ...BACKUP, sampleDayCount: 90 }, async (app) => {
  await pauseTask(app, 50);
  await app.pressButton('Back up now');
});
defineScreenState('backup-failed', BACKUP, async (app) => {
  await app.page.evaluate(() =>
    window.preview.services.fileSharing.state.updateValue({ isWriteFailing: true }),
  );
  await app.pressButton('Back up now');
});
defineScreenState('backup-onboarding', {}, (app) => app.pressButton('I understand'));
defineScreenState('backup-erase', { sampleDayCount: 0, path: '/erase' });

defineScreenState('restore', RESTORE);
defineScreenState('restore-preview', RESTORE, (app) => chooseSample(app, '90-day backup'));
defineScreenState('restore-progress', RESTORE, async (app) => {
  await chooseSample(app, '90-day backup');
  await pauseTask(app, 1000);
  await app.pressButton('Restore this backup');
});
defineScreenState('restore-done', RESTORE, async (app) => {
  await chooseSample(app, '90-day backup');
  await app.pressButton('Restore this backup');
  await app.getText('Backup restored').waitFor();
});
defineScreenState('restore-reminder-limit', RESTORE, async (app) => {
  const times = Array.from({ length: 12 }, (_, index) => `${10 + index}:00`);
  const reminder = { ...BACKUP_FIXTURE.reminders[0], times, weekdays: [0, 1, 2, 3, 4, 5] };
  const settings = { ...BACKUP_FIXTURE.settings, theme: 'system' };
  await chooseFile(app, JSON.stringify({ ...BACKUP_FIXTURE, settings, reminders: [reminder] }));
  await app.pressButton('Restore this backup');
});
defineScreenState('restore-no-entries', RESTORE, (app) =>
  chooseFile(app, JSON.stringify({ ...BACKUP_FIXTURE, entries: [] }), {
    name: 'journal-backup-2027-01-09.json',
  }),
);
defineScreenState('restore-interrupted', RESTORE, async (app) => {
  await chooseSample(app, '90-day backup');
  await app.page.evaluate(() => window.preview.services.keyValueStore.failWritesAfter(5));
  await app.pressButton('Restore this backup');
});
defineScreenState('restore-truncated', RESTORE, (app) =>
  chooseFile(app, '{"format":"symptom-vitals-backup","ver'),
);
defineScreenState('restore-too-large', RESTORE, (app) =>
  chooseFile(app, '', { sizeBytes: 200_000_000 }),
);

defineScreenState('import', IMPORT);
defineScreenState('import-picker', IMPORT, (app) => app.pressButton('Choose a CSV file'));
defineScreenState('import-visible', IMPORT, (app) => chooseSample(app, 'Visible'));
defineScreenState('import-bearable', IMPORT, (app) => chooseSample(app, 'Bearable'));
defineScreenState('import-date-order', IMPORT, (app) => chooseSample(app, 'Spreadsheet'));
defineScreenState('import-spreadsheet', IMPORT, async (app) => {
  await chooseSample(app, 'Spreadsheet');
  await app.pressButton(/The day comes first$/);
});
defineScreenState('import-long-text', IMPORT, (app) =>
  chooseFile(
    app,
    `Date,Pulse\n2026-02-03,70\n${'Averages for the whole of the month '.repeat(4)},70`,
    {
      name: `${'Blood pressure readings for the cardiology clinic '.repeat(2)}(copy 2).csv`,
    },
  ),
);
defineScreenState('import-unrecognized', IMPORT, (app) => chooseFile(app, 'Name,City\nAda,London'));
defineScreenState('import-missing-column', IMPORT, (app) =>
  chooseFile(app, 'Date,Weight\n2026-02-03,61'),
);
defineScreenState('import-done', IMPORT, (app) => importSample(app, 'Visible'));
defineScreenState('import-history', BACKUP, reopenAfterImport);
defineScreenState('import-nothing-new', BACKUP, async (app) => {
  await reopenAfterImport(app);
  await chooseSample(app, 'OMRON');
});
