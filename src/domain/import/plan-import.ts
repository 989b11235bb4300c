import {
  planMerge,
  type EntriesWithLists,
  type EntryPair,
  type MergePlan,
} from '../backup/plan-merge';
import { getEntryDate } from '../entries/entry';
import type { NamedItem } from '../lists/named-item';
import type { Task } from '../tasks/task';
import { addDays, type LocalDate } from '../time/local-date';

export interface ImportPlan extends MergePlan {
  addedSymptoms: readonly NamedItem[];
  addedMedications: readonly NamedItem[];
  /** The parsed entries that are not added, by cause. */
  omittedCounts: { alreadyImported: number; existingCheckIn: number; future: number };
}

function isOtherCheckIn({ entry, storedEntry }: EntryPair): boolean {
  if (entry.kind !== 'dailyCheckIn' || !storedEntry) return false;
  // Both entries come from `entrySchema`, so their keys are in the same order.
  return JSON.stringify({ ...storedEntry, createdAt: entry.createdAt }) !== JSON.stringify(entry);
}

/** An import only adds: its records carry EPOCH_TIMESTAMP, so every stored record wins the merge. */
export function* planImport(
  file: EntriesWithLists,
  stored: EntriesWithLists,
  today: LocalDate,
): Task<ImportPlan> {
  // After westward travel, a valid entry can be dated tomorrow.
  const maxDate = addDays(today, 1);
  const entries = file.entries.filter((entry) => getEntryDate(entry) <= maxDate);
  const plan = yield* planMerge({ ...file, entries }, stored);
  const existingCheckInCount = plan.rejectedPairs.filter(isOtherCheckIn).length;
  return {
    ...plan,
    addedSymptoms: plan.symptoms.slice(stored.symptoms.length),
    addedMedications: plan.medications.slice(stored.medications.length),
    omittedCounts: {
      alreadyImported: plan.rejectedPairs.length - existingCheckInCount,
      existingCheckIn: existingCheckInCount,
      future: file.entries.length - entries.length,
    },
  };
}
