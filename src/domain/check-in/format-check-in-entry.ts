import { MAX_LEVEL, type CheckInEntry, type SymptomRating } from './check-in-entry';
import { joinTextParts, type EntryText, type FormatContext } from '../entries/entry-text';
import { formatNumber } from '../locale/format-number';
import { MAX_SEVERITY } from '../symptoms/severity';

/** Strongest first. Symptoms rated 0 stay unnamed, so that a search by name does not match them. */
function formatRatings(ratings: readonly SymptomRating[], context: FormatContext): string {
  const nonzeroRatings = ratings.filter(({ severity }) => severity > 0);
  if (ratings.length > 0 && nonzeroRatings.length === 0) {
    return `No symptoms (${ratings.length} rated)`;
  }
  return nonzeroRatings
    .sort((left, right) => right.severity - left.severity)
    .map(
      (rating) => `${context.getSymptomName(rating.symptomId)} ${rating.severity}/${MAX_SEVERITY}`,
    )
    .join(', ');
}

function formatLevel(label: string, level: number | undefined): string | undefined {
  return level === undefined ? undefined : `${label} ${level}/${MAX_LEVEL}`;
}

export function formatCheckInEntry(entry: CheckInEntry, context: FormatContext): EntryText {
  const { uprightHours } = entry;
  return {
    title: 'Daily check-in',
    details: joinTextParts([
      entry.hasPostExertionalMalaise && 'Crash',
      formatRatings(entry.symptomRatings, context),
      formatLevel('Physical effort', entry.physicalEffort),
      formatLevel('Mental effort', entry.mentalEffort),
      formatLevel('Emotional effort', entry.emotionalEffort),
      formatLevel('Sleep quality', entry.sleepQuality),
      uprightHours !== undefined && `${formatNumber(uprightHours, context.locale, 2)} h upright`,
      entry.triggerTags.join(', '),
    ]),
  };
}
