import { act, screen } from '@testing-library/react-native';

import { createTextFile } from '../../dev/fakes/fake-file-picker-service';
import { createBackupText } from '../../dev/sample-data/sample-files';
import { createTestStores } from '../support/create-test-stores';
import { createEntryFixture } from '../support/entry-fixtures';
import { VISIBLE_HEADER } from '../support/import-fixtures';
import { renderApp } from '../support/render-app';
import { settleApp } from '../support/settle-app';
import { listAnnouncements, pressButton } from '../support/user-actions';

const VISIBLE_TEXT = `${VISIBLE_HEADER}\n2026-02-03,Tremor,Muscles,2\n2026-02-03,HRV,Measurement,55`;

function createDizzinessBackup() {
  const { stores, services } = createTestStores();
  stores.journal.saveEntry(createEntryFixture('symptom'));
  return createBackupText(services);
}

async function chooseFile(app, text: string) {
  await pressButton(/^Choose a/);
  await act(() => app.services.filePicker.selectFile(createTextFile('file', text)));
  await settleApp();
}

test('Settings shows the date of a shared backup', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressButton('Back up and restore');
  await pressButton('Back up now');
  await act(() => app.services.fileSharing.closeShareSheet('shared'));

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Back up and restore, Jan 9' })).toBeOnTheScreen();
});

test('the Erase screen leads to a backup, with its privacy warning', async () => {
  await renderApp({ url: '/erase' });

  await pressButton('Back up first, No backup yet');

  expect(screen.getByText('Whoever gets the file can read it')).toBeOnTheScreen();
});

test('restore is unavailable until the notice is accepted', async () => {
  await renderApp({ url: '/restore', isOnboarded: false });

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore from a backup' })).toBeNull();
});

test('a backup restored during onboarding appears on Today', async () => {
  const app = await renderApp({ isOnboarded: false });
  await pressButton('I understand');
  await pressButton('Restore from a backup');
  await chooseFile(app, createDizzinessBackup());
  await pressButton('Restore this backup');

  await pressButton('Done');
  await pressButton('Not now');
  await pressButton('Not now');

  expect(screen.getByText('Dizziness 6/10')).toBeOnTheScreen();
});

test('the error of a truncated backup is announced', async () => {
  const app = await renderApp({ url: '/restore' });

  await chooseFile(app, createDizzinessBackup().slice(0, -20));

  expect(listAnnouncements()).toContainEqual(expect.stringContaining('incomplete or damaged'));
});

test('the import preview shows additions, conversions and skipped rows', async () => {
  const app = await renderApp({ url: '/import' });

  await chooseFile(app, VISIBLE_TEXT);

  expect(screen.getByText('Tremor')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('0 becomes 0, 1 becomes 3, 2 becomes 7, 3 becomes 10'),
  ).toBeOnTheScreen();
  expect(screen.getByText('HRV Row 3')).toBeOnTheScreen();
});

test('an import uses the date order that the user chooses', async () => {
  const app = await renderApp({ url: '/import' });
  await chooseFile(app, 'Date,Pulse\n03/02/2026,70');

  await pressButton('Feb 3, 2026, The day comes first');
  await pressButton('Import 1 entry');

  expect(app.stores.journal.listDates()).toEqual(['2026-02-03']);
});

test('an import can be undone from its result', async () => {
  const app = await renderApp({ url: '/import' });
  await chooseFile(app, VISIBLE_TEXT);
  await pressButton('Import 1 entry');

  await pressButton(/^Undo import from Visible/);
  await app.pressDialogButton('Undo import');

  expect(screen.getByText('1 entry removed')).toBeOnTheScreen();
});
