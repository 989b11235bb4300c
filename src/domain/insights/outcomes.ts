import { mean } from 'd3-array';

import { findCheckIn, type JournalDay } from './journal-day';
import type { Series } from './series';
import type { FormatContext } from '../entries/entry-text';
import { listSymptomObservations } from '../symptoms/symptom-observations';

export type OutcomeKind = 'symptom' | 'energy' | 'postExertionalMalaise';

export interface Outcome extends Series {
  kind: OutcomeKind;
  name: string;
}

/** Returns each rated symptom's worst severity of the day, sorted by name. Unrated days are null. */
export function buildSymptomOutcomes(
  days: readonly JournalDay[],
  context: FormatContext,
): Outcome[] {
  const valuesBySymptomId = new Map<string, (number | null)[]>();
  days.forEach((day, dayIndex) => {
    for (const { symptomId, severity } of listSymptomObservations(day.entries)) {
      const values = valuesBySymptomId.get(symptomId) ?? days.map((): number | null => null);
      values[dayIndex] = Math.max(values[dayIndex] ?? 0, severity);
      valuesBySymptomId.set(symptomId, values);
    }
  });
  return [...valuesBySymptomId]
    .map(([id, values]): Outcome => ({
      id,
      kind: 'symptom',
      name: context.getSymptomName(id),
      values,
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

function computeMeanEnergy({ entries }: JournalDay): number | null {
  return mean(entries, (entry) => (entry.kind === 'mood' ? entry.energy : undefined)) ?? null;
}

/** Returns the outcomes that have a value on at least one of `days`. */
export function buildOutcomes(days: readonly JournalDay[], context: FormatContext): Outcome[] {
  const outcomes: Outcome[] = [
    ...buildSymptomOutcomes(days, context),
    { id: 'energy', kind: 'energy', name: 'Energy', values: days.map(computeMeanEnergy) },
    {
      id: 'postExertionalMalaise',
      kind: 'postExertionalMalaise',
      name: 'Crash days',
      values: days
        .map(findCheckIn)
        .map((checkIn) => (checkIn ? Number(checkIn.hasPostExertionalMalaise) : null)),
    },
  ];
  return outcomes.filter(({ values }) => values.some((value) => value !== null));
}
