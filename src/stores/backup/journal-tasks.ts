import type { JournalData } from '../../domain/backup/backup-file';
import { mergeById } from '../../domain/backup/merge-records';
import type { EntryPair, MergePlan } from '../../domain/backup/plan-merge';
import { getEntryDate, type Entry } from '../../domain/entries/entry';
import { groupItems } from '../../domain/lists/group-items';
import { visitItems, type Task } from '../../domain/tasks/task';
import type { JournalStore } from '../journal/journal-store';
import type { PersistedValue } from '../persisted-value';
import type { RootStore } from '../root-store';

/** The stores that backup, restore and import work with. */
export type DataStores = Pick<
  RootStore,
  | 'services'
  | 'storageStatus'
  | 'device'
  | 'feedback'
  | 'journal'
  | 'settings'
  | 'symptoms'
  | 'medications'
  | 'presets'
  | 'reminders'
  | 'stepTotals'
  | 'deletedSamples'
  | 'health'
>;

/** Reads every day of the journal. Entries are newest first. */
export function* readJournalData(stores: DataStores): Task<JournalData> {
  const { journal } = stores;
  const entries: Entry[] = [];
  yield* visitItems(journal.listDates(), (date) => {
    for (const entry of journal.getEntries(date)) entries.push(entry);
  });
  return {
    settings: stores.settings.value,
    symptoms: stores.symptoms.value,
    medications: stores.medications.value,
    presets: stores.presets.value,
    reminders: stores.reminders.value,
    stepTotals: stores.stepTotals.listTotals(),
    deletedHealthSampleIds: stores.deletedSamples.value,
    entries,
  };
}

export function writeIfChanged<Value>(store: PersistedValue<Value>, value: Value): void {
  if (value !== store.value) store.setValue(value);
}

/** Skips each entry whose stored version has changed since the plan was made. */
function writeDay(journal: JournalStore, date: string, pairs: readonly EntryPair[]): void {
  const dayEntriesById = new Map(journal.getEntries(date).map((entry) => [entry.id, entry]));
  const savedEntries: Entry[] = [];
  for (const { entry, storedEntry } of pairs) {
    if (storedEntry && getEntryDate(storedEntry) !== date) {
      const isCurrent = journal.findEntry(getEntryDate(storedEntry), entry.id) === storedEntry;
      if (isCurrent) journal.moveEntry(storedEntry, entry);
    } else if (dayEntriesById.get(entry.id) === storedEntry) {
      savedEntries.push(entry);
    }
  }
  journal.applyBatch(savedEntries);
}

/**
 * Writes the lists first, so that an interruption leaves no entry without its symptom or
 * medication. Each write is complete in itself, and a new plan continues where this one stopped.
 */
export function* writeMergePlan(stores: DataStores, plan: MergePlan): Task {
  writeIfChanged(stores.symptoms, mergeById(stores.symptoms.value, plan.symptoms));
  writeIfChanged(stores.medications, mergeById(stores.medications.value, plan.medications));
  const pairsByDate = groupItems(plan.acceptedPairs, ({ entry }) => getEntryDate(entry));
  yield* visitItems([...pairsByDate], ([date, pairs]) => writeDay(stores.journal, date, pairs));
}
