import { createBackupText } from '../../../dev/sample-data/sample-files';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, FATIGUE_ID } from '../../../tests/support/entry-fixtures';
import { importCsv, previewImport, restoreBackup } from '../../../tests/support/file-actions';
import { createConnectedStores, listAllEntries } from '../../../tests/support/health-fixtures';
import { VISIBLE_HEADER } from '../../../tests/support/import-fixtures';
import { deriveCheckInId } from '../../domain/check-in/check-in-entry';

const READING_LINES = ['Date,Pulse', '2021-05-01,70', '2021-05-02,71'];
const VISIBLE_LINES = [
  VISIBLE_HEADER,
  '2027-01-08,Tremor,Muscles,1',
  '2027-01-09,FATIGUE,General,2',
];
const OWN_CHECK_IN = createEntryFixture('dailyCheckIn', {
  id: deriveCheckInId('2027-01-09'),
  sleepQuality: 3,
});

async function createDeviceWithImport(lines: string[]) {
  const device = createTestStores();
  await importCsv(device, lines);
  device.services.clock.advanceTime(1000);
  return device;
}

async function undoLatestImport({ stores, services }, buttonLabel = 'Undo import') {
  const undoing = stores.imports.confirmAndUndoImport(stores.imports.records.value.at(-1));
  services.dialogs.pressButton(buttonLabel);
  await undoing;
}

test('writes nothing for a preview', async () => {
  const device = createTestStores();

  await previewImport(device, VISIBLE_LINES);

  expect(device.services.keyValueStore.getAllKeys()).toEqual(['schemaVersion']);
});

test('adds entries that are older than seven days', async () => {
  const { stores } = await createDeviceWithImport(READING_LINES);

  expect(stores.journal.listDates()).toEqual(['2021-05-02', '2021-05-01']);
});

test.each([[READING_LINES], [VISIBLE_LINES]])(
  'finds nothing to add in a second import of %j',
  async (lines) => {
    const device = await createDeviceWithImport(lines);

    const state = await previewImport(createTestStores(device.services), lines);

    expect(state).toMatchObject({
      summary: { entryCount: 0 },
      plan: { addedSymptoms: [], omittedCounts: { alreadyImported: 2 } },
    });
  },
);

test('uses the stored symptom that has the same name', async () => {
  const { stores } = await createDeviceWithImport(VISIBLE_LINES);

  expect(stores.journal.getEntries('2027-01-09')).toMatchObject([
    { symptomRatings: [{ symptomId: FATIGUE_ID }] },
  ]);
});

test('adds only unknown symptoms to the list', async () => {
  const { stores } = await createDeviceWithImport(VISIBLE_LINES);

  expect(stores.symptoms.value.slice(6)).toMatchObject([{ name: 'Tremor' }]);
});

test('does not overwrite the user’s own check-in', async () => {
  const device = createTestStores();
  device.stores.journal.saveEntry(OWN_CHECK_IN);

  await importCsv(device, VISIBLE_LINES);

  expect(device.stores.journal.getEntries('2027-01-09')).toEqual([OWN_CHECK_IN]);
});

test('counts existing check-ins and future entries in the preview', async () => {
  const device = createTestStores();
  device.stores.journal.saveEntry(OWN_CHECK_IN);

  const { plan } = await previewImport(device, [...VISIBLE_LINES, '2072-01-09,Fatigue,General,2']);

  expect(plan.omittedCounts).toEqual({ alreadyImported: 0, existingCheckIn: 1, future: 1 });
});

test('gives way to the user’s own check-in in a later restore', async () => {
  const oldDevice = createTestStores();
  oldDevice.stores.journal.saveEntry(OWN_CHECK_IN);
  const device = await createDeviceWithImport(VISIBLE_LINES);

  await restoreBackup(device, createBackupText(oldDevice.services));

  expect(device.stores.journal.getEntries('2027-01-09')).toEqual([OWN_CHECK_IN]);
});

test('writes no reading to the health store', async () => {
  const device = await createConnectedStores();

  await importCsv(device, READING_LINES);
  await device.sync.runSync();

  expect(device.health.database.value.readings).toEqual([]);
});

test('completes an interrupted import as one import on retry', async () => {
  const device = createTestStores();
  device.services.keyValueStore.failWritesAfter(2);
  const { onRetry } = await importCsv(device, READING_LINES);
  device.services.keyValueStore.failWritesAfter(Infinity);
  device.services.clock.advanceTime(1000);

  onRetry();

  expect(device.stores.imports.records.value).toMatchObject([{ entryCount: 2 }]);
});

describe('undo', () => {
  test('removes the entries, the added symptoms and the record after a restart', async () => {
    const { stores, services } = createTestStores(
      (await createDeviceWithImport(VISIBLE_LINES)).services,
    );

    await undoLatestImport({ stores, services });

    expect([
      ...listAllEntries(stores),
      ...stores.symptoms.value.slice(6),
      ...stores.imports.records.value,
    ]).toEqual([]);
  });

  test('changes nothing when it is cancelled', async () => {
    const device = await createDeviceWithImport(READING_LINES);

    await undoLatestImport(device, 'Cancel');

    expect(listAllEntries(device.stores)).toHaveLength(2);
  });

  test('keeps the entries that an earlier import of the same rows added', async () => {
    const device = await createDeviceWithImport(READING_LINES);
    await importCsv(device, [...READING_LINES, '2021-05-03,72']);

    await undoLatestImport(device);

    expect(listAllEntries(device.stores)).toMatchObject([{ heartRate: 71 }, { heartRate: 70 }]);
  });

  test('keeps an entry that the user has edited', async () => {
    const device = await createDeviceWithImport(READING_LINES);
    const [entry] = listAllEntries(device.stores);
    device.stores.entryActions.updateEntry(entry, { kind: 'vitals', note: 'After coffee' });

    await undoLatestImport(device);

    expect(listAllEntries(device.stores)).toMatchObject([{ note: 'After coffee' }]);
  });

  test('keeps an added symptom that the user has logged since', async () => {
    const device = await createDeviceWithImport(VISIBLE_LINES);
    const tremor = device.stores.symptoms.value.at(-1);
    device.stores.journal.saveEntry(createEntryFixture('symptom', { symptomId: tremor.id }));

    await undoLatestImport(device);

    expect(device.stores.symptoms.value).toContainEqual(tremor);
  });

  test('removes the entries of an interrupted import', async () => {
    const device = createTestStores();
    device.services.keyValueStore.failWritesAfter(2);
    await importCsv(device, READING_LINES);
    device.services.keyValueStore.failWritesAfter(Infinity);

    await undoLatestImport(device);

    expect(device.stores.feedback.toast.text).toBe('1 entry removed');
  });
});
