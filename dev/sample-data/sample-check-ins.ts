import { createSampleEntry, type SampleDay } from './sample-days';
import type { SeededRandom } from './seeded-random';
import { deriveCheckInId } from '../../src/domain/check-in/check-in-entry';
import type { Entry } from '../../src/domain/entries/entry';
import { DEFAULT_SYMPTOMS } from '../../src/domain/symptoms/symptom';
import type { EntryDraft } from '../../src/stores/journal/entry-actions-store';

const CHECK_IN_HOUR = 21;
const CHECK_IN_PROBABILITY = 0.92;

function draftCheckIn(day: SampleDay, random: SeededRandom): EntryDraft {
  const { hasPostExertionalMalaise } = day;
  return {
    kind: 'dailyCheckIn',
    id: deriveCheckInId(day.date),
    // The check-in screen offers even severities only.
    symptomRatings: DEFAULT_SYMPTOMS.map(({ id, name }) => ({
      symptomId: id,
      severity: 2 * Math.floor((day.severityBySymptomName[name] ?? 0) / 2),
    })),
    physicalEffort: day.exercise === 'unpaced' ? 3 : random.drawInteger(0, 1),
    mentalEffort: random.drawInteger(0, 3),
    emotionalEffort: random.drawInteger(0, 2),
    sleepQuality: random.drawInteger(0, 3),
    uprightHours: hasPostExertionalMalaise ? random.drawInteger(0, 2) : random.drawItem([2, 4, 6]),
    triggerTags: random.drawBoolean(0.15) ? [random.drawItem(['Heat', 'Stress'])] : [],
    hasPostExertionalMalaise,
  };
}

/** Returns at most one entry. */
export function createSampleCheckIns(day: SampleDay, random: SeededRandom): Entry[] {
  if (!random.drawBoolean(CHECK_IN_PROBABILITY)) return [];
  return [createSampleEntry(day, CHECK_IN_HOUR, draftCheckIn(day, random), random)];
}
