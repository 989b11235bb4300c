import type { JournalData } from './backup-file';
import { replaceReferencedIds } from './item-references';
import { mergeEntries } from './merge-entries';
import { mergeNamedItems, type IdReplacements } from './merge-records';
import type { Entry } from '../entries/entry';
import { getDoseKey } from '../reminders/scheduled-dose';
import { runSubtask, visitItems, type Task } from '../tasks/task';

export type EntriesWithLists = Pick<JournalData, 'entries' | 'symptoms' | 'medications'>;

/** An incoming entry, and the entry with its id on the phone, which can be on another day. */
export interface EntryPair {
  entry: Entry;
  storedEntry: Entry | undefined;
}

/** A list that the merge does not change keeps its identity. */
export interface MergePlan extends Pick<JournalData, 'symptoms' | 'medications'> {
  idReplacements: IdReplacements;
  /** The entries to write. */
  acceptedPairs: EntryPair[];
  /** The entries whose stored version is as new, or newer. */
  rejectedPairs: EntryPair[];
}

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

function getScheduledDoseKey(entry: Entry): string | undefined {
  if (entry.kind !== 'medication' || !entry.scheduledDose) return undefined;
  return getDoseKey({ medicationId: entry.medicationId, ...entry.scheduledDose });
}

/** Decides what a restore or an import writes. The later `updatedAt` wins; nothing is deleted. */
export function* planMerge(incoming: EntriesWithLists, stored: EntriesWithLists): Task<MergePlan> {
  const symptoms = mergeNamedItems(stored.symptoms, incoming.symptoms);
  const medications = mergeNamedItems(stored.medications, incoming.medications);
  const idReplacements = new Map([...symptoms.idReplacements, ...medications.idReplacements]);
  const incomingDoseIds = new Set(incoming.entries.filter(getScheduledDoseKey).map(({ id }) => id));
  // By id and by scheduled dose, because two phones can log the same dose under different ids.
  const storedEntriesByKey = new Map<string, Entry>();
  const acceptedPairsById = new Map<string, EntryPair>();
  const rejectedPairs: EntryPair[] = [];

  function indexEntry(entry: Entry): void {
    const doseKey = getScheduledDoseKey(entry);
    storedEntriesByKey.set(entry.id, entry);
    if (doseKey && !incomingDoseIds.has(entry.id)) storedEntriesByKey.set(doseKey, entry);
  }

  function findStoredEntry(entry: Entry): Entry | undefined {
    const key = storedEntriesByKey.has(entry.id) ? entry.id : getScheduledDoseKey(entry);
    return key === undefined ? undefined : storedEntriesByKey.get(key);
  }

  function compareEntry(incomingEntry: Entry): void {
    let entry = replaceReferencedIds(incomingEntry, idReplacements);
    const storedEntry = findStoredEntry(entry);
    if (storedEntry && storedEntry.id !== entry.id) entry = { ...entry, id: storedEntry.id };

    const latestEntry = acceptedPairsById.get(entry.id)?.entry ?? storedEntry;
    const { mergedEntry, noteEntry } = mergeEntries(entry, latestEntry);
    if (mergedEntry === latestEntry) rejectedPairs.push({ entry, storedEntry });
    else acceptedPairsById.set(entry.id, { entry: mergedEntry, storedEntry });
    if (noteEntry && !findStoredEntry(noteEntry))
      acceptedPairsById.set(noteEntry.id, { entry: noteEntry, storedEntry: undefined });
  }

  yield* runSubtask(0, 0.3, visitItems(stored.entries, indexEntry));
  yield* runSubtask(0.3, 1, visitItems(incoming.entries, compareEntry));
  return {
    symptoms: symptoms.items,
    medications: medications.items,
    idReplacements,
    acceptedPairs: [...acceptedPairsById.values()],
    rejectedPairs,
  };
}

export function countMergeChanges({ acceptedPairs, rejectedPairs }: MergePlan): MergeCounts {
  const updatedCount = acceptedPairs.filter((pair) => pair.storedEntry).length;
  return {
    addedCount: acceptedPairs.length - updatedCount,
    updatedCount,
    unchangedCount: rejectedPairs.length,
  };
}
