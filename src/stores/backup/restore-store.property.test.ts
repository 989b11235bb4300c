import * as fc from 'fast-check';

import { readJournalData } from './journal-tasks';
import { createBackupText } from '../../../dev/sample-data/sample-files';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { restoreBackup } from '../../../tests/support/file-actions';
import { journalDataArbitrary } from '../../../tests/support/journal-arbitraries';
import { completeTask } from '../../domain/tasks/task';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 40 };

function createDeviceWithData(data) {
  const device = createTestStores();
  const { stores } = device;
  stores.journal.applyBatch(data.entries);
  stores.symptoms.setValue(data.symptoms);
  stores.medications.setValue(data.medications);
  stores.presets.setValue(data.presets);
  stores.reminders.setValue(data.reminders);
  stores.settings.setValue(data.settings);
  stores.stepTotals.saveTotals(data.stepTotals);
  stores.deletedSamples.setValue(data.deletedHealthSampleIds);
  return device;
}

function sortCollections(data) {
  return {
    ...data,
    entries: [...data.entries].sort((left, right) => left.id.localeCompare(right.id)),
    stepTotals: [...data.stepTotals].sort((left, right) => left.date.localeCompare(right.date)),
  };
}

test('restores any journal unchanged on a new phone', async () => {
  await fc.assert(
    fc.asyncProperty(journalDataArbitrary, async (data) => {
      const newDevice = createTestStores();

      await restoreBackup(newDevice, createBackupText(createDeviceWithData(data).services));

      const { stores } = createTestStores(newDevice.services);
      expect(sortCollections(completeTask(readJournalData(stores)))).toEqual(sortCollections(data));
    }),
    PROPERTY_OPTIONS,
  );
});

test('writes nothing when any backup is restored a second time into any journal', async () => {
  await fc.assert(
    fc.asyncProperty(journalDataArbitrary, journalDataArbitrary, async (backupData, storedData) => {
      const text = createBackupText(createDeviceWithData(backupData).services);
      const device = createDeviceWithData(storedData);
      await restoreBackup(device, text);
      device.services.keyValueStore.failWritesAfter(0);

      const state = await restoreBackup(createTestStores(device.services), text);

      expect(state).toMatchObject({ status: 'done', addedCount: 0, updatedCount: 0 });
    }),
    PROPERTY_OPTIONS,
  );
});
