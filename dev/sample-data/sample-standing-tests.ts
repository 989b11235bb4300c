import { createSampleEntry, type SampleDay } from './sample-days';
import type { SeededRandom } from './seeded-random';
import type { Entry } from '../../src/domain/entries/entry';
import {
  READING_MINUTES,
  type ReadingMinute,
  type TestMeasurements,
} from '../../src/domain/standing-test/standing-test-entry';
import { deriveSymptomId } from '../../src/domain/symptoms/symptom';
import { SECONDS_PER_MINUTE } from '../../src/domain/time/duration';
import type { EntryDraft } from '../../src/stores/journal/entry-actions-store';

const TEST_INTERVAL_DAYS = 7;
const STOPPED_TEST_CYCLE = { intervalDays: 42, offsetDays: 21 };
const RISE_FRACTIONS: Record<ReadingMinute, number> = { 1: 0.7, 3: 0.95, 5: 1, 10: 0.95 };
const SYMPTOM_NAMES: Record<ReadingMinute, string[]> = {
  1: [],
  3: ['Dizziness'],
  5: ['Dizziness', 'Palpitations'],
  10: ['Dizziness'],
};

/** The heart-rate rise follows the day's dizziness. */
function drawMeasurements(day: SampleDay, random: SeededRandom): TestMeasurements {
  const baselineHeartRate = random.drawInteger(64, 74);
  const baselineSystolic = random.drawInteger(108, 118);
  const baselineDiastolic = random.drawInteger(68, 74);
  const peakRise = 24 + 2.5 * (day.severityBySymptomName.Dizziness ?? 0);
  const readings = READING_MINUTES.map((minute) => ({
    minute,
    elapsedSeconds: minute * SECONDS_PER_MINUTE + random.drawInteger(5, 25),
    heartRate:
      baselineHeartRate + Math.round(peakRise * RISE_FRACTIONS[minute]) + random.drawInteger(-2, 2),
    systolic: baselineSystolic - random.drawInteger(2, 10),
    diastolic: baselineDiastolic + random.drawInteger(2, 9),
    symptomIds: SYMPTOM_NAMES[minute].map(deriveSymptomId),
  }));
  return { baselineHeartRate, baselineSystolic, baselineDiastolic, readings };
}

/** One test a week, of which every sixth is stopped early. */
export function createSampleStandingTests(day: SampleDay, random: SeededRandom): Entry[] {
  if (day.ageDays % TEST_INTERVAL_DAYS !== 0) return [];

  const completeTest: EntryDraft = {
    kind: 'standingTest',
    ...drawMeasurements(day, random),
    stance: 'wall',
    hasCompression: random.drawBoolean(0.3),
    isComplete: true,
    endCause: 'lastReading',
    durationSeconds: 630,
  };
  const stoppedTest: EntryDraft = {
    ...completeTest,
    readings: completeTest.readings.slice(0, -1),
    isComplete: false,
    endCause: 'stop',
    durationSeconds: 402,
    stopReason: 'presyncope',
  };
  const isStopped = day.ageDays % STOPPED_TEST_CYCLE.intervalDays === STOPPED_TEST_CYCLE.offsetDays;
  return [createSampleEntry(day, 8, isStopped ? stoppedTest : completeTest, random)];
}
