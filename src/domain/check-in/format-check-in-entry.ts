import type { CheckInEntry } from './check-in-entry';
import type { EntryText, FormatContext } from '../entries/entry-text';

export function formatCheckInEntry(entry: CheckInEntry, context: FormatContext): EntryText {
  const ratingTexts = entry.symptomRatings.map(
    ({ symptomId, severity }) => `${context.getSymptomName(symptomId)} ${severity}/10`,
  );
  return { title: 'Daily check-in', details: ratingTexts.join(', ') };
}
