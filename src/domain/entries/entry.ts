import { z } from 'zod';

import { checkInEntrySchema } from '../check-in/check-in-entry';
import { episodeEntrySchema } from '../episodes/episode-entry';
import { exerciseEntrySchema } from '../exercise/exercise-entry';
import { intakeEntrySchema } from '../intake/intake-entry';
import { medicationEntrySchema } from '../medications/medication-entry';
import { moodEntrySchema } from '../mood/mood-entry';
import { noteEntrySchema } from '../notes/note-entry';
import { standingTestEntrySchema } from '../standing-test/standing-test-entry';
import { symptomEntrySchema } from '../symptoms/symptom-entry';
import type { LocalDate } from '../time/local-date';
import { getLocalDate } from '../time/zoned-timestamp';
import { vitalsEntrySchema } from '../vitals/vitals-entry';

export const entrySchema = z.discriminatedUnion('kind', [
  symptomEntrySchema,
  vitalsEntrySchema,
  standingTestEntrySchema,
  medicationEntrySchema,
  intakeEntrySchema,
  exerciseEntrySchema,
  moodEntrySchema,
  noteEntrySchema,
  checkInEntrySchema,
  episodeEntrySchema,
]);

export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry['kind'];

export const ENTRY_KINDS: readonly EntryKind[] = entrySchema.options.map(
  (schema) => schema.shape.kind.value,
);

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  symptom: 'Symptom',
  vitals: 'Vitals',
  standingTest: 'Standing test',
  medication: 'Medication',
  intake: 'Salt/Fluid',
  exercise: 'Exercise',
  mood: 'Mood',
  note: 'Note',
  dailyCheckIn: 'Daily check-in',
  episode: 'Episode',
};

export function getEntryDate(entry: Entry): LocalDate {
  return getLocalDate(entry.occurredAt);
}

/** Health-store values and a wearable's resting heart rate are not editable in any form. */
export function hasReadOnlyMeasurements(entry: Entry): boolean {
  return (
    entry.source === 'health' || (entry.kind === 'vitals' && entry.restingHeartRate !== undefined)
  );
}

/** Compares instants, because timestamps with different UTC offsets do not sort as strings. */
export function sortNewestFirst(entries: Iterable<Entry>): Entry[] {
  return [...entries].sort(
    (left, right) =>
      Date.parse(right.occurredAt) - Date.parse(left.occurredAt) ||
      Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
}
