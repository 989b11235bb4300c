import { createEntryFixture } from './entry-fixtures';
import {
  READING_MINUTES,
  type MeasurementMinute,
  type StandingReading,
  type StandingTestEntry,
} from '../../src/domain/standing-test/standing-test-entry';
import type { RootStore } from '../../src/stores/root-store';

/** A heart rate, the fields of a reading, or undefined for a missing reading. */
type ReadingInput = number | Partial<StandingReading> | undefined;

/** A test with a lying rate of 70. `inputs` are the readings at 1, 3, 5 and 10 minutes. */
export function createStandingTestFixture(
  inputs: ReadingInput[],
  overrides: Partial<StandingTestEntry> = {},
) {
  const readings = READING_MINUTES.flatMap((minute, index) => {
    const input = inputs[index];
    const fields = typeof input === 'number' ? { heartRate: input } : input;
    return fields ? [{ minute, heartRate: 80, symptomIds: [], ...fields }] : [];
  });
  const isComplete = readings.length === READING_MINUTES.length;
  return createEntryFixture('standingTest', { readings, isComplete, ...overrides });
}

export function createMeasurement(minute: MeasurementMinute, heartRate: number) {
  return { minute, heartRate, symptomIds: [] };
}

/** Starts the timer now, with a lying rate of 70. */
export function startStandingSession({ standingTest }: RootStore) {
  standingTest.startLying({}, { hasRestTimer: false });
  standingTest.startStanding(createMeasurement(0, 70));
}
