import { createEntryFixture, FATIGUE_ID, TODAY } from './entry-fixtures';
import { SeededRandom } from '../../dev/sample-data/seeded-random';
import type { EntryKind } from '../../src/domain/entries/entry';
import { addDays } from '../../src/domain/time/local-date';

/** Returns 90 independent integers from 0 to `maxValue`. */
export function createRandomValues(seed: number, maxValue: number) {
  const random = new SeededRandom(seed);
  return Array.from({ length: 90 }, () => random.drawInteger(0, maxValue));
}

/** Returns one entry for each of the `dayCount` days that end yesterday, oldest first. */
export function createDailyEntries(
  kind: EntryKind,
  dayCount: number,
  getOverrides: (dayIndex: number) => object = () => ({}),
) {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    createEntryFixture(kind, {
      occurredAt: `${addDays(TODAY, dayIndex - dayCount)}T09:00:00-08:00`,
      ...getOverrides(dayIndex),
    }),
  );
}

/** Returns the same severity and fluid amount for each of the `dayCount` days that end yesterday. */
export function createIdenticalDays(dayCount: number) {
  return [
    ...createDailyEntries('symptom', dayCount),
    ...createDailyEntries('intake', dayCount, () => ({ fluidMl: 2000 })),
  ];
}

/** Returns 90 days with unpaced exercise on every fifth, and fatigue 4 points higher 2 days later. */
export function createDelayedFatigueEntries() {
  const noiseValues = createRandomValues(1, 2);
  return [
    ...createDailyEntries('exercise', 90, (dayIndex) => ({ isPaced: dayIndex % 5 !== 0 })),
    ...createDailyEntries('symptom', 90, (dayIndex) => ({
      symptomId: FATIGUE_ID,
      severity: (dayIndex % 5 === 2 ? 6 : 2) + noiseValues[dayIndex],
    })),
  ];
}
