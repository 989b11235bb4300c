import type { JournalData } from './backup-file';
import { replaceReferencedIds } from './item-references';
import { isNewerRecord, mergeNamedItems, type IdReplacements } from './merge-records';
import type { Entry } from '../entries/entry';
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

function isUneditedSample(entry: Entry): boolean {
  return entry.source === 'health' && entry.updatedAt === entry.createdAt;
}

/**
 * The `updatedAt` of an unedited health sample is only the time of its sync. On a new phone that is
 * later than any edit in the backup, and it must not win against the user's note.
 */
function isNewerEntry(entry: Entry, storedEntry: Entry | undefined): boolean {
  if (storedEntry && isUneditedSample(entry) !== isUneditedSample(storedEntry))
    return isUneditedSample(storedEntry);
  return isNewerRecord(entry, storedEntry);
}

/** Decides what a restore or an import writes. The later `updatedAt` wins; nothing is deleted. */
export function* planMerge(incoming: EntriesWithLists, stored: EntriesWithLists): Task<MergePlan> {
  const symptoms = mergeNamedItems(stored.symptoms, incoming.symptoms);
  const medications = mergeNamedItems(stored.medications, incoming.medications);
  const idReplacements = new Map([...symptoms.idReplacements, ...medications.idReplacements]);
  const storedEntriesById = new Map<string, Entry>();
  const acceptedPairsById = new Map<string, EntryPair>();
  const rejectedPairs: EntryPair[] = [];

  function compareEntry(entry: Entry): void {
    const storedEntry = storedEntriesById.get(entry.id);
    const pair = { entry: replaceReferencedIds(entry, idReplacements), storedEntry };
    const latestEntry = acceptedPairsById.get(entry.id)?.entry ?? storedEntry;
    if (isNewerEntry(entry, latestEntry)) acceptedPairsById.set(entry.id, pair);
    else rejectedPairs.push(pair);
  }

  const indexTask = visitItems(stored.entries, (entry) => storedEntriesById.set(entry.id, entry));
  yield* runSubtask(0, 0.3, indexTask);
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
