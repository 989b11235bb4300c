// Every release must open backup-v1.json and storage-v1.json. Never edit or regenerate them.
import BACKUP from './backup-v1.json';
import STORAGE_SNAPSHOT from './storage-v1.json';
import { createFakeServices } from '../../dev/fakes/create-fake-services';
import { FakeKeyValueStore } from '../../dev/fakes/fake-key-value-store';
import { ENTRY_KINDS } from '../../src/domain/entries/entry';
import { completeTask } from '../../src/domain/tasks/task';
import { SampleDateIndex } from '../../src/storage/sample-date-index';
import { readJournalData } from '../../src/stores/backup/journal-tasks';
import { createTestStores } from '../support/create-test-stores';
import { previewImport, restoreBackup } from '../support/file-actions';
import { BEARABLE_HEADER } from '../support/import-fixtures';

// Both fixtures hold this journal.
const { format, version, createdAt, ...JOURNAL_DATA } = BACKUP;

function openSnapshot() {
  const values = Object.entries(STORAGE_SNAPSHOT).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return createTestStores({
    ...createFakeServices(),
    keyValueStore: new FakeKeyValueStore(new Map(values)),
  });
}

test('the fixtures hold every entry kind', () => {
  expect(new Set(BACKUP.entries.map((entry) => entry.kind))).toEqual(new Set(ENTRY_KINDS));
});

test('restores every field of the backup', async () => {
  const device = createTestStores();

  await restoreBackup(device, JSON.stringify(BACKUP));

  expect(completeTask(readJournalData(device.stores))).toMatchObject(JOURNAL_DATA);
});

test('reads every field of the journal in the storage snapshot', () => {
  expect(completeTask(readJournalData(openSnapshot().stores))).toMatchObject(JOURNAL_DATA);
});

test.each([
  ['onboarding', (stores) => stores.onboarding.value],
  ['lastBackupAt', (stores) => stores.backup.lastBackupAt.value],
  ['imports', (stores) => stores.imports.records.value],
  ['standingTestSession', (stores) => stores.standingTest.session],
  ['health/connection', (stores) => stores.health.connection.value],
])('reads the key %s', (key, readValue) => {
  expect(readValue(openSnapshot().stores)).toEqual(STORAGE_SNAPSHOT[key]);
});

test('reads the health export queue', () => {
  expect(openSnapshot().stores.health.exporter.pendingWrites).toMatchObject([
    { operation: 'save', reading: { heartRate: 96 } },
  ]);
});

test('reads the latest vitals', () => {
  const values = openSnapshot().stores.health.latestVitals.listValues();

  expect(values.map((value) => value.type)).toEqual([
    'restingHeartRate',
    'hrv',
    'vo2',
    'ecgClass',
    'steps',
  ]);
});

test('reads the sample date index', () => {
  const index = new SampleDateIndex(openSnapshot().stores.storageStatus.storage);

  expect(index.listDates(BACKUP.entries[0].healthSampleId)).toEqual(['2027-01-09']);
});

test.each([
  [BEARABLE_HEADER, '2026-02-03,am,Symptom,2,Tinnitus (Moderate)'],
  [BEARABLE_HEADER, '2026-02-03,8:00,Meds/Supplements,2.5,Midodrine (mg)'],
  [BEARABLE_HEADER, '2026-02-03,pm,Mood,7,'],
  ['Date,BP,Pulse', '2026-02-03 08:05,112/72,68'],
])('still derives the stored id from %s / %s', async (header, row) => {
  const { plan } = await previewImport(openSnapshot(), [header, row]);

  expect(plan.omittedCounts.alreadyImported).toBe(1);
});
