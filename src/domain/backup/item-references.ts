import type { IdReplacements } from './merge-records';
import type { SymptomRating } from '../check-in/check-in-entry';
import type { Entry } from '../entries/entry';

/** Returns the ids of the symptoms and medications that `entry` refers to. */
export function listReferencedIds(entry: Entry): string[] {
  switch (entry.kind) {
    case 'symptom':
      return [entry.symptomId];
    case 'medication':
      return [entry.medicationId];
    case 'dailyCheckIn':
      return entry.symptomRatings.map((rating) => rating.symptomId);
    case 'standingTest':
      return entry.readings.flatMap((reading) => reading.symptomIds);
    default:
      return [];
  }
}

/** Keeps the highest severity of a symptom that is rated more than once. */
function combineRatings(ratings: readonly SymptomRating[]): SymptomRating[] {
  const severities = new Map<string, number>();
  for (const { symptomId, severity } of ratings)
    severities.set(symptomId, Math.max(severity, severities.get(symptomId) ?? 0));
  return Array.from(severities, ([symptomId, severity]) => ({ symptomId, severity }));
}

export function replaceReferencedIds(entry: Entry, idReplacements: IdReplacements): Entry {
  if (idReplacements.size === 0) return entry;
  const replaceId = (id: string): string => idReplacements.get(id) ?? id;
  switch (entry.kind) {
    case 'symptom':
      return { ...entry, symptomId: replaceId(entry.symptomId) };
    case 'medication':
      return { ...entry, medicationId: replaceId(entry.medicationId) };
    case 'dailyCheckIn': {
      const ratings = entry.symptomRatings.map(({ symptomId, severity }) => ({
        symptomId: replaceId(symptomId),
        severity,
      }));
      return { ...entry, symptomRatings: combineRatings(ratings) };
    }
    case 'standingTest': {
      const readings = entry.readings.map((reading) => ({
        ...reading,
        symptomIds: [...new Set(reading.symptomIds.map(replaceId))],
      }));
      return { ...entry, readings };
    }
    default:
      return entry;
  }
}
