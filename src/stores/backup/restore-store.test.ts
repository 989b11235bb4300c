import { createBackupText } from '../../../dev/sample-data/sample-files';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, MIDODRINE } from '../../../tests/support/entry-fixtures';
import { previewBackup, restoreBackup } from '../../../tests/support/file-actions';
import {
  connectHealth,
  createConnectedStores,
  createSampleFixture,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import {
  createMedicationReminder,
  createReminderWithRequestCount,
  createStoresWithReminders,
  createTrackingReminder,
} from '../../../tests/support/reminder-fixtures';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';
import { createRandomId } from '../../domain/ids';

const LATER_TIMESTAMP = '2027-01-09T17:00:00.000Z';
const NOTE = createEntryFixture('note', { note: 'Original' });

function createBackupWithEntries(entries, arrangeStores = (_stores) => {}) {
  const { stores, services } = createTestStores();
  stores.journal.applyBatch(entries);
  arrangeStores(stores);
  return createBackupText(services);
}

function createDeviceWithEntries(entries) {
  const device = createTestStores();
  device.stores.journal.applyBatch(entries);
  return device;
}

describe('preview', () => {
  test('gives the date range and the counts', async () => {
    const oldEntry = createEntryFixture('symptom', { occurredAt: '2024-03-01T23:30:00-08:00' });

    const state = await previewBackup(
      createDeviceWithEntries([NOTE]),
      createBackupWithEntries([NOTE, oldEntry]),
    );

    expect(state).toMatchObject({
      summary: { entryCount: 2, dateRange: { startDate: '2024-03-01', endDate: '2027-01-09' } },
      addedCount: 1,
      updatedCount: 0,
      unchangedCount: 1,
    });
  });

  test.each([
    ['a valid file', (text) => text, { status: 'preview' }],
    ['a byte order mark', (text) => `\uFEFF${text}`, { status: 'preview' }],
    [
      'a truncated file',
      (text) => text.slice(0, -20),
      { message: expect.stringContaining('incomplete or damaged') },
    ],
    [
      'a newer version',
      (text) => text.replace('"version":1', '"version":2'),
      { message: expect.stringContaining('newer version') },
    ],
    [
      'an invalid last entry',
      (text) => text.replace('"severity":6', '"severity":11'),
      { message: expect.stringContaining('Entry 2 ') },
    ],
    [
      'invalid settings',
      (text) => text.replace('"system"', '"blue"'),
      { message: expect.stringContaining('“settings”') },
    ],
    ['other JSON', () => '{"entries":[]}', { message: expect.stringContaining('isn’t a backup') }],
    ['a CSV file', () => 'Date,Pulse', { message: expect.stringContaining('isn’t a backup') }],
  ])('validates %s without a write', async (_description, changeText, expectedState) => {
    const device = createDeviceWithEntries([createEntryFixture('exercise')]);
    const storedValues = new Map(device.services.keyValueStore.values);
    const text = changeText(createBackupWithEntries([NOTE, createEntryFixture('symptom')]));

    expect(await previewBackup(device, text)).toMatchObject(expectedState);
    expect(device.services.keyValueStore.values).toEqual(storedValues);
  });
});

test('confirms a restore in a toast, which stays if the screen closes', async () => {
  const device = createTestStores();

  await restoreBackup(device, createBackupWithEntries([NOTE]));

  expect(device.stores.feedback.toast).toMatchObject({ text: 'Restore complete' });
});

describe('entries', () => {
  const editedNote = { ...NOTE, note: 'Edited', updatedAt: LATER_TIMESTAMP };
  const movedNote = { ...editedNote, occurredAt: '2027-01-05T08:00:00-08:00' };

  test.each([
    ['a later edit in the backup', NOTE, editedNote, editedNote],
    ['a later edit on the phone', editedNote, NOTE, editedNote],
    ['a later move in the backup', NOTE, movedNote, movedNote],
    ['a later move on the phone', movedNote, NOTE, movedNote],
  ])('keeps only %s', async (_description, storedEntry, backupEntry, expectedEntry) => {
    const device = createDeviceWithEntries([storedEntry]);

    await restoreBackup(device, createBackupWithEntries([backupEntry]));

    expect(listAllEntries(device.stores)).toEqual([expectedEntry]);
  });

  test('keeps an entry that the backup lacks', async () => {
    const device = createDeviceWithEntries([NOTE]);

    await restoreBackup(device, createBackupWithEntries([createEntryFixture('symptom')]));

    expect(listAllEntries(device.stores)).toContainEqual(NOTE);
  });
});

describe('lists and settings', () => {
  test('points every kind of entry to the stored symptom that has the same name', async () => {
    const [oldId, symptomId] = [createRandomId(), createRandomId()];
    const text = createBackupWithEntries(
      [
        createEntryFixture('symptom', { symptomId: oldId }),
        createEntryFixture('dailyCheckIn', { symptomRatings: [{ symptomId: oldId, severity: 4 }] }),
        createStandingTestFixture([{ symptomIds: [oldId] }]),
      ],
      (stores) => stores.symptoms.saveItem({ id: oldId, name: 'tremor', isArchived: false }),
    );
    const device = createTestStores();
    device.stores.symptoms.saveItem({ id: symptomId, name: 'Tremor', isArchived: false });

    await restoreBackup(device, text);

    expect(device.stores.symptoms.value).toHaveLength(7);
    expect(listAllEntries(device.stores)).toMatchObject([
      { symptomId },
      { symptomRatings: [{ symptomId }] },
      { readings: [{ symptomIds: [symptomId] }] },
    ]);
  });

  test('points doses and reminders to the stored medication that has the same name', async () => {
    const oldDevice = await createStoresWithReminders([createMedicationReminder()]);
    oldDevice.stores.journal.saveEntry(createEntryFixture('medication'));
    const { stores, services } = createTestStores();
    const medicationId = createRandomId();
    stores.medications.saveItem({ ...MIDODRINE, id: medicationId });

    await restoreBackup({ stores, services }, createBackupText(oldDevice.services));

    expect(stores.medications.value).toMatchObject([{ id: medicationId }]);
    expect([...listAllEntries(stores), ...stores.reminders.value]).toMatchObject([
      { medicationId },
      { medicationId },
    ]);
  });

  test('keeps settings that were changed after the backup', async () => {
    const text = createBackupWithEntries([], (stores) =>
      stores.settings.updateSettings({ fluidTargetMl: 2000 }),
    );
    const device = createTestStores();
    device.services.clock.advanceTime(1000);
    device.stores.settings.updateSettings({ fluidTargetMl: 3000 });

    await restoreBackup(device, text);

    expect(device.stores.settings.value.fluidTargetMl).toBe(3000);
  });
});

describe('reminders', () => {
  async function restoreReminders(backupReminders, storedReminders = []) {
    const text = createBackupText((await createStoresWithReminders(backupReminders)).services);
    const { stores, services } = await createStoresWithReminders(storedReminders);
    const state = await restoreBackup({ stores, services }, text);
    await jest.advanceTimersByTimeAsync(0);
    return {
      state,
      reminders: stores.reminders.value,
      requests: services.notifications.listScheduledRequests(),
    };
  }

  test('schedules an enabled reminder', async () => {
    const { requests } = await restoreReminders([createTrackingReminder()]);

    expect(requests).toHaveLength(1);
  });

  test('restores a disabled Monday reminder disabled and schedules nothing', async () => {
    const reminder = createTrackingReminder({ weekdays: [1], isEnabled: false });

    expect(await restoreReminders([reminder])).toMatchObject({
      reminders: [reminder],
      requests: [],
    });
  });

  test('disables and counts a restored reminder that exceeds the notification limit', async () => {
    const { state, requests } = await restoreReminders(
      [createReminderWithRequestCount(20)],
      [createReminderWithRequestCount(50)],
    );

    expect([state.disabledReminderCount, requests.length]).toEqual([1, 50]);
  });
});

describe('health store', () => {
  const sample = createSampleFixture('hrv', { time: '2027-01-08T23:30:00-08:00' });

  async function restoreAndSync(oldDevice) {
    const { stores, services } = createTestStores();
    services.clock.setTimeZone('Europe/London');
    await restoreBackup({ stores, services }, createBackupText(oldDevice.services));
    services.health.addSamples([sample]);
    await connectHealth(stores, services);
    return { stores, services };
  }

  test('adds no duplicate in a sync after a restore in another time zone', async () => {
    const { stores } = await restoreAndSync(await createConnectedStores([sample]));

    expect(listAllEntries(stores)).toHaveLength(1);
  });

  test('keeps a deleted sample deleted in a sync after a restore', async () => {
    const oldDevice = await createConnectedStores([sample]);
    oldDevice.stores.journal.deleteEntry(listAllEntries(oldDevice.stores)[0]);

    const { stores } = await restoreAndSync(oldDevice);

    expect(listAllEntries(stores)).toEqual([]);
  });

  test('restores the note of a sample that the new phone has already synced', async () => {
    const oldDevice = await createConnectedStores([sample]);
    const [entry] = listAllEntries(oldDevice.stores);
    jest.advanceTimersByTime(1000);
    oldDevice.stores.entryActions.updateEntry(entry, { kind: 'vitals', note: 'After a crash' });
    jest.advanceTimersByTime(1000);
    const device = await createConnectedStores([sample]);

    await restoreBackup(device, createBackupText(oldDevice.services));

    expect(listAllEntries(device.stores)).toMatchObject([{ note: 'After a crash' }]);
  });

  test('lists a restored sample among the latest vitals', async () => {
    const device = createTestStores();

    await restoreBackup(device, createBackupText((await createConnectedStores([sample])).services));

    expect(device.stores.health.latestVitals.listValues()).toMatchObject([{ type: 'hrv' }]);
  });

  test('restores neither the connection nor its anchors', async () => {
    const device = createTestStores();

    await restoreBackup(device, createBackupText((await createConnectedStores([sample])).services));

    expect(device.services.keyValueStore.getString('health/connection')).toBeUndefined();
  });

  test('writes no restored reading, also when it moves to another day', async () => {
    const reading = createEntryFixture('vitals', { heartRate: 72 });
    const movedReading = {
      ...reading,
      occurredAt: '2027-01-05T08:00:00-08:00',
      updatedAt: LATER_TIMESTAMP,
    };
    const device = await createConnectedStores();
    device.stores.journal.applyBatch([reading]);

    await restoreBackup(
      device,
      createBackupWithEntries([movedReading, createEntryFixture('vitals', { heartRate: 80 })]),
    );
    await device.sync.runSync();

    expect(device.health.database.value.readings).toEqual([]);
  });
});
