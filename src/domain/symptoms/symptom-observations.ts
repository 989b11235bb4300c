import type { SymptomEntry } from './symptom-entry';
import type { CheckInEntry } from '../check-in/check-in-entry';
import { getEntryDate, type Entry } from '../entries/entry';
import type { LocalDate } from '../time/local-date';

/** One rating of one symptom. Severity 0 is an observation; an unrated symptom has none. */
export interface SymptomObservation {
  symptomId: string;
  severity: number;
  date: LocalDate;
  entry: SymptomEntry | CheckInEntry;
}

export function listSymptomObservations(entries: readonly Entry[]): SymptomObservation[] {
  const observations: SymptomObservation[] = [];
  for (const entry of entries) {
    if (entry.kind !== 'symptom' && entry.kind !== 'dailyCheckIn') continue;
    const ratings = entry.kind === 'symptom' ? [entry] : entry.symptomRatings;
    for (const { symptomId, severity } of ratings) {
      observations.push({ symptomId, severity, date: getEntryDate(entry), entry });
    }
  }
  return observations;
}
