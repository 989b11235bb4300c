import type { ImportedEntry } from './imported-entry';
import { getEntryDate, type Entry } from '../entries/entry';
import { deriveId } from '../ids';
import type { LocalDate } from '../time/local-date';

export interface SampleChanges {
  importedEntries: readonly ImportedEntry[];
  deletedSampleIds: readonly string[];
}

interface SyncPlan {
  savedEntries: Entry[];
  deletedEntries: Entry[];
  moves: { entry: Entry; storedDate: LocalDate }[];
  /** The resulting entry of every imported sample, changed or not. */
  currentEntries: ImportedEntry[];
}

/** Keeps the user's note, and the local day of an unchanged instant after travel. */
function mergeEntry(storedEntry: ImportedEntry, importedEntry: ImportedEntry): ImportedEntry {
  const { id, note, createdAt, occurredAt } = storedEntry;
  const isSameInstant = Date.parse(occurredAt) === Date.parse(importedEntry.occurredAt);
  return { ...importedEntry, id, note, createdAt, ...(isSameInstant && { occurredAt }) };
}

function hasChanges(storedEntry: ImportedEntry, entry: ImportedEntry): boolean {
  const storedFields: Record<string, unknown> = storedEntry;
  return Object.entries(entry).some(
    ([key, value]) => key !== 'updatedAt' && value !== storedFields[key],
  );
}

function extractNote(entry: ImportedEntry): Entry {
  const { healthSampleId, occurredAt, note, createdAt, updatedAt } = entry;
  const id = deriveId(`healthSampleNote/${healthSampleId}/${updatedAt}`);
  return { id, kind: 'note', source: 'manual', occurredAt, note, createdAt, updatedAt };
}

/**
 * Lists the journal writes that apply the health store's changes to `storedEntries`. The user's
 * note on a deleted sample becomes a note entry.
 */
export function planSync(
  { importedEntries, deletedSampleIds }: SampleChanges,
  storedEntries: readonly ImportedEntry[],
): SyncPlan {
  const storedBySampleId = new Map(storedEntries.map((entry) => [entry.healthSampleId, entry]));
  const importedBySampleId = new Map(importedEntries.map((entry) => [entry.healthSampleId, entry]));
  const plan: SyncPlan = { savedEntries: [], deletedEntries: [], moves: [], currentEntries: [] };

  for (const [sampleId, importedEntry] of importedBySampleId) {
    const storedEntry = storedBySampleId.get(sampleId);
    const entry = storedEntry ? mergeEntry(storedEntry, importedEntry) : importedEntry;
    const storedDate = getEntryDate(storedEntry ?? entry);
    plan.currentEntries.push(entry);
    if (storedDate !== getEntryDate(entry)) plan.moves.push({ entry, storedDate });
    else if (!storedEntry || hasChanges(storedEntry, entry)) plan.savedEntries.push(entry);
  }

  for (const sampleId of deletedSampleIds) {
    const storedEntry = storedBySampleId.get(sampleId);
    // A store returns only samples that exist, so an id in both lists was deleted and added again.
    if (!storedEntry || importedBySampleId.has(sampleId)) continue;
    plan.deletedEntries.push(storedEntry);
    if (storedEntry.note) plan.savedEntries.push(extractNote(storedEntry));
  }
  return plan;
}
