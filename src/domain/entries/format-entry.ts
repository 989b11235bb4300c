import type { Entry } from './entry';
import { joinTextParts, type EntryText, type FormatContext } from './entry-text';
import { formatCheckInEntry } from '../check-in/format-check-in-entry';
import { formatEpisodeEntry } from '../episodes/episode-entry';
import { formatExerciseEntry } from '../exercise/exercise-entry';
import { formatIntakeEntry } from '../intake/intake-entry';
import { formatMedicationEntry } from '../medications/medication-entry';
import { formatMoodEntry } from '../mood/mood-entry';
import { formatStandingTestEntry } from '../standing-test/format-standing-test-entry';
import { formatSymptomEntry } from '../symptoms/symptom-entry';
import { formatVitalsEntry } from '../vitals/vitals-entry';

/** Formats the kind-specific fields, without the note or the source. */
export function formatEntryFields(entry: Entry, context: FormatContext): EntryText {
  switch (entry.kind) {
    case 'symptom':
      return formatSymptomEntry(entry, context);
    case 'vitals':
      return formatVitalsEntry(entry, context);
    case 'standingTest':
      return formatStandingTestEntry(entry);
    case 'medication':
      return formatMedicationEntry(entry, context);
    case 'intake':
      return formatIntakeEntry(entry, context);
    case 'exercise':
      return formatExerciseEntry(entry);
    case 'mood':
      return formatMoodEntry(entry);
    case 'note':
      return { title: 'Note', details: '' };
    case 'dailyCheckIn':
      return formatCheckInEntry(entry, context);
    case 'episode':
      return formatEpisodeEntry(entry);
  }
}

export function formatEntry(entry: Entry, context: FormatContext): EntryText {
  const { title, details } = formatEntryFields(entry, context);
  return { title, details: joinTextParts([details, entry.sourceName, entry.note]) };
}

/** Returns one sentence for a screen reader: "Dizziness, 6 of 10, 9:12 AM". */
export function formatEntryAccessibilityLabel(
  entry: Entry,
  timeText: string,
  context: FormatContext,
): string {
  const { title, details } = formatEntryFields(entry, context);
  const fieldsText = joinTextParts([title, details]).replace(/ (\d+)\/(10|5|3)\b/g, ', $1 of $2');
  return joinTextParts([fieldsText, entry.sourceName, entry.note, timeText]).replaceAll(
    ' · ',
    ', ',
  );
}
