import { createBackupText } from '../../../dev/sample-data/sample-files';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { DIZZINESS_ID, FATIGUE_ID, MIDODRINE } from '../../../tests/support/entry-fixtures';
import { restoreBackup } from '../../../tests/support/file-actions';
import { listAllEntries } from '../../../tests/support/health-fixtures';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';
import { createRandomId } from '../../domain/ids';

const TODAY = '2027-01-09';

function saveCheckIn(stores, values) {
  stores.checkIns.saveCheckIn(TODAY, {
    symptomRatings: [],
    triggerTags: [],
    hasPostExertionalMalaise: false,
    note: '',
    ...values,
  });
}

/** Gives the medication a new id, as each phone does. Returns the first dose of today. */
function scheduleMidodrine(stores, time = '09:00') {
  const medicationId = createRandomId();
  stores.medications.saveItem({ ...MIDODRINE, id: medicationId });
  stores.reminders.saveReminder(createMedicationReminder({ medicationId, times: [time] }));
  return { medicationId, date: TODAY, time };
}

describe.each([
  ['the backup', ([earlierDevice, laterDevice]) => [laterDevice, earlierDevice]],
  ['the phone', (devices) => devices],
])('with the later change in %s', (_location, orderDevices) => {
  /** Applies each change on its own device, then restores one device's backup on the other. */
  async function mergeDevices(applyEarlierChange, applyLaterChange) {
    const earlierDevice = createTestStores();
    applyEarlierChange(earlierDevice.stores);
    const laterDevice = createTestStores();
    laterDevice.services.clock.advanceTime(60_000);
    applyLaterChange(laterDevice.stores);
    const [sourceDevice, device] = orderDevices([earlierDevice, laterDevice]);
    const text = createBackupText(sourceDevice.services);
    await restoreBackup(device, text);
    return { ...device, text };
  }

  test('combines two check-ins of one day, with the later answer where both have one', async () => {
    const { stores } = await mergeDevices(
      (stores) =>
        saveCheckIn(stores, {
          symptomRatings: [
            { symptomId: FATIGUE_ID, severity: 2 },
            { symptomId: DIZZINESS_ID, severity: 4 },
          ],
          sleepQuality: 1,
          physicalEffort: 3,
          hasPostExertionalMalaise: true,
        }),
      (stores) =>
        saveCheckIn(stores, {
          symptomRatings: [{ symptomId: FATIGUE_ID, severity: 8 }],
          physicalEffort: 0,
        }),
    );

    expect(listAllEntries(stores)).toMatchObject([
      {
        symptomRatings: [
          { symptomId: FATIGUE_ID, severity: 8 },
          { symptomId: DIZZINESS_ID, severity: 4 },
        ],
        sleepQuality: 1,
        physicalEffort: 0,
        hasPostExertionalMalaise: true,
      },
    ]);
  });

  test('keeps the notes of both check-ins', async () => {
    const { stores } = await mergeDevices(
      (stores) => saveCheckIn(stores, { note: 'Slow morning' }),
      (stores) => saveCheckIn(stores, { note: 'Better after lunch' }),
    );

    expect(
      Object.fromEntries(listAllEntries(stores).map(({ kind, note }) => [kind, note])),
    ).toEqual({
      dailyCheckIn: 'Better after lunch',
      note: 'Slow morning',
    });
  });

  test('keeps the later entry of a scheduled dose that both phones logged', async () => {
    const { stores } = await mergeDevices(
      (stores) => stores.doses.logDose(scheduleMidodrine(stores), 'skip'),
      (stores) => stores.doses.logDose(scheduleMidodrine(stores), 'take'),
    );

    expect(listAllEntries(stores)).toMatchObject([{ doseStatus: 'taken' }]);
  });

  test('counts a scheduled dose as logged if one phone logged it', async () => {
    const { stores } = await mergeDevices(
      (stores) => stores.doses.logDose(scheduleMidodrine(stores), 'take'),
      scheduleMidodrine,
    );

    expect(stores.doses.dueDoses).toMatchObject([{ entry: { scheduledDose: { time: '09:00' } } }]);
  });

  test.each([
    ['09:00', 1],
    ['13:00', 2],
  ])('makes reminders at 09:00 and %s into %i', async (time, expectedCount) => {
    const { stores } = await mergeDevices(scheduleMidodrine, (stores) =>
      scheduleMidodrine(stores, time),
    );

    expect(stores.reminders.value).toHaveLength(expectedCount);
  });

  test('disables the reminder of a medication that was archived later', async () => {
    const { stores } = await mergeDevices(scheduleMidodrine, (stores) =>
      stores.medications.saveItem({ ...MIDODRINE, isArchived: true }),
    );

    expect(stores.reminders.value).toMatchObject([{ isEnabled: false }]);
  });

  test('keeps a target and its unit when only the theme was changed later', async () => {
    const { stores } = await mergeDevices(
      (stores) => stores.settings.updateSettings({ fluidTargetMl: 3000, fluidUnit: 'oz' }),
      (stores) => stores.settings.updateSettings({ theme: 'dark' }),
    );

    expect(stores.settings.value).toMatchObject({
      fluidTargetMl: 3000,
      fluidUnit: 'oz',
      theme: 'dark',
    });
  });

  test('writes nothing in a second restore after it has combined records', async () => {
    const { services, text } = await mergeDevices(
      (stores) => {
        saveCheckIn(stores, { sleepQuality: 1, note: 'Slow morning' });
        stores.doses.logDose(scheduleMidodrine(stores), 'skip');
        stores.settings.updateSettings({ fluidTargetMl: 3000 });
      },
      (stores) => {
        saveCheckIn(stores, { note: 'Better after lunch' });
        stores.doses.logDose(scheduleMidodrine(stores), 'take');
        stores.settings.updateSettings({ theme: 'dark' });
      },
    );
    services.keyValueStore.failWritesAfter(0);

    const state = await restoreBackup(createTestStores(services), text);

    expect(state).toMatchObject({ status: 'done', addedCount: 0, updatedCount: 0 });
  });
});
