import { readJournalData } from './journal-tasks';
import { createBackupText } from '../../../dev/sample-data/sample-files';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, MIDODRINE } from '../../../tests/support/entry-fixtures';
import { restoreBackup } from '../../../tests/support/file-actions';
import { listAllEntries } from '../../../tests/support/health-fixtures';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';
import { deriveId } from '../../domain/ids';
import { completeTask } from '../../domain/tasks/task';

const WRITE_COUNT = 16;
const WRITE_INDEXES = Array.from({ length: WRITE_COUNT }, (_, index) => index);

function createNote(note: string, day: number) {
  return createEntryFixture('note', {
    id: deriveId(note),
    note,
    occurredAt: `2027-01-0${day}T08:00:00-08:00`,
  });
}

/** The backup changes every collection, and adds, edits and moves entries. */
function arrangeRestore() {
  const { stores: oldStores, services: oldServices } = createTestStores();
  const updatedAt = '2027-01-09T00:00:00.000Z';
  oldStores.symptoms.saveItem({ id: deriveId('tremor'), name: 'Tremor', isArchived: false });
  oldStores.medications.saveItem(MIDODRINE);
  oldStores.presets.saveItem({ id: deriveId('broth'), name: 'Broth', fluidMl: 250 });
  oldStores.reminders.setValue([createMedicationReminder({ id: deriveId('reminder') })]);
  oldStores.settings.updateSettings({ fluidTargetMl: 3000 });
  oldStores.stepTotals.saveTotals([{ date: '2027-01-05', stepCount: 1200, updatedAt }]);
  oldStores.deletedSamples.mergeIds(['deleted-sample']);
  oldStores.journal.applyBatch([
    createNote('added', 1),
    { ...createNote('edited', 2), updatedAt },
    { ...createNote('moved', 4), updatedAt },
    createEntryFixture('vitals', {
      id: deriveId('vo2'),
      source: 'health',
      vo2: 31,
      healthSampleId: 'sample',
    }),
  ]);

  const device = createTestStores();
  device.stores.journal.applyBatch([
    createNote('local', 1),
    createNote('edited', 2),
    createNote('moved', 3),
  ]);
  return {
    device,
    keyValueStore: device.services.keyValueStore,
    text: createBackupText(oldServices),
  };
}

/** Resolves to the restarted device, whose disk has free space again. */
async function interruptRestore(writeIndex: number) {
  const { device, keyValueStore, text } = arrangeRestore();
  keyValueStore.failWritesAfter(writeIndex);
  const state = await restoreBackup(device, text);
  keyValueStore.failWritesAfter(Infinity);
  return { device: createTestStores(device.services), text, state };
}

test('needs exactly WRITE_COUNT writes', async () => {
  expect((await interruptRestore(WRITE_COUNT - 1)).state.status).toBe('failed');
  expect((await interruptRestore(WRITE_COUNT)).state.status).toBe('done');
});

test.each(WRITE_INDEXES)(
  'keeps each stored entry exactly once if write %i fails',
  async (writeIndex) => {
    const { device } = await interruptRestore(writeIndex);

    const notes = listAllEntries(device.stores).map((entry) => entry.note);

    expect(notes.filter((note) => note !== '' && note !== 'added')).toEqual([
      'moved',
      'edited',
      'local',
    ]);
  },
);

test.each(WRITE_INDEXES)(
  'is completed by a second restore after write %i fails',
  async (writeIndex) => {
    const { device: referenceDevice } = await interruptRestore(WRITE_COUNT);
    const { device, text } = await interruptRestore(writeIndex);

    await restoreBackup(device, text);

    expect(completeTask(readJournalData(createTestStores(device.services).stores))).toEqual(
      completeTask(readJournalData(referenceDevice.stores)),
    );
  },
);
