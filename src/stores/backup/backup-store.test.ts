import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';

test('offers one versioned JSON file that holds the journal', async () => {
  const { stores, services } = createTestStores();
  const entry = createEntryFixture('symptom');
  stores.journal.saveEntry(entry);

  void stores.backup.shareBackup();
  await jest.advanceTimersByTimeAsync(0);

  const { sheetFiles } = services.fileSharing;
  expect(sheetFiles).toMatchObject([
    { name: 'journal-backup-2027-01-09.json', mimeType: 'application/json' },
  ]);
  expect(JSON.parse(sheetFiles[0].content)).toMatchObject({ version: 1, entries: [entry] });
});

test.each([
  ['shared', '2027-01-09T09:41:00-08:00'],
  ['cancelled', undefined],
])('after a %s backup, stores the last backup time %s', async (shareResult, expectedTime) => {
  const { stores, services } = createTestStores();
  const sharing = stores.backup.shareBackup();
  await jest.advanceTimersByTimeAsync(0);

  services.fileSharing.closeShareSheet(shareResult);
  await sharing;

  expect(createTestStores(services).stores.backup.lastBackupAt.value).toBe(expectedTime);
});

test('opens one share sheet after a double tap', async () => {
  const { stores, services } = createTestStores();

  void stores.backup.shareBackup();
  void stores.backup.shareBackup();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.fileSharing.cachedFileNames).toHaveLength(1);
});

test('reports a file that cannot be written', async () => {
  const { stores, services } = createTestStores();
  services.fileSharing.state.updateValue({ isWriteFailing: true });

  await stores.backup.shareBackup();

  expect(stores.backup.state).toMatchObject({
    status: 'failed',
    title: 'Couldn’t make the backup',
  });
});
