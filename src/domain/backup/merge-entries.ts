import { isNewerRecord, isUnedited, reuseIfEqual } from './merge-records';
import type { CheckInEntry } from '../check-in/check-in-entry';
import type { Entry } from '../entries/entry';
import { deriveId } from '../ids';
import { mergeNames } from '../lists/named-item';

interface EntryMerge {
  /** The stored entry itself if nothing changes. */
  mergedEntry: Entry;
  /** Holds the note of the earlier entry, if `mergedEntry` has another one. */
  noteEntry?: Entry;
}

function combineCheckIns(laterEntry: CheckInEntry, earlierEntry: CheckInEntry): CheckInEntry {
  const ratedIds = laterEntry.symptomRatings.map(({ symptomId }) => symptomId);
  return {
    ...laterEntry,
    symptomRatings: [
      ...laterEntry.symptomRatings,
      ...earlierEntry.symptomRatings.filter(({ symptomId }) => !ratedIds.includes(symptomId)),
    ],
    physicalEffort: laterEntry.physicalEffort ?? earlierEntry.physicalEffort,
    mentalEffort: laterEntry.mentalEffort ?? earlierEntry.mentalEffort,
    emotionalEffort: laterEntry.emotionalEffort ?? earlierEntry.emotionalEffort,
    sleepQuality: laterEntry.sleepQuality ?? earlierEntry.sleepQuality,
    uprightHours: laterEntry.uprightHours ?? earlierEntry.uprightHours,
    triggerTags: mergeNames(laterEntry.triggerTags, earlierEntry.triggerTags),
    hasPostExertionalMalaise:
      laterEntry.hasPostExertionalMalaise || earlierEntry.hasPostExertionalMalaise,
  };
}

function combineEntries(laterEntry: Entry, earlierEntry: Entry): Entry {
  const note = laterEntry.note || earlierEntry.note;
  return laterEntry.kind === 'dailyCheckIn' && earlierEntry.kind === 'dailyCheckIn'
    ? { ...combineCheckIns(laterEntry, earlierEntry), note }
    : { ...laterEntry, note };
}

function createNoteEntry({ id, occurredAt, note, createdAt, updatedAt }: Entry): Entry {
  const noteId = deriveId(`mergedNote/${id}/${createdAt}`);
  return { id: noteId, kind: 'note', source: 'manual', occurredAt, note, createdAt, updatedAt };
}

/**
 * Of two versions of one entry, the later one wins. A day's check-in, a scheduled dose or a health
 * sample can also be created on two phones, which gives unequal `createdAt` values. The earlier
 * entry then supplies what the later one lacks.
 */
export function mergeEntries(entry: Entry, storedEntry: Entry | undefined): EntryMerge {
  if (!storedEntry) return { mergedEntry: entry };
  const [laterEntry, earlierEntry] = isNewerRecord(entry, storedEntry)
    ? [entry, storedEntry]
    : [storedEntry, entry];
  if (entry.createdAt === storedEntry.createdAt || isUnedited(earlierEntry))
    return { mergedEntry: laterEntry };

  const mergedEntry = reuseIfEqual(storedEntry, combineEntries(laterEntry, earlierEntry));
  if (mergedEntry.note.includes(earlierEntry.note)) return { mergedEntry };
  return { mergedEntry, noteEntry: createNoteEntry(earlierEntry) };
}
