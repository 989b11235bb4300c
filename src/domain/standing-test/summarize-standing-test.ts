import { greatest, least } from 'd3-array';

import {
  BASELINE_MINUTE,
  hasAllReadings,
  READING_MINUTES,
  type ReadingMinute,
  type StandingReading,
  type TestMeasurements,
} from './standing-test-entry';
import { findMeasurement, listMeasurements, type Measurement } from './test-measurements';

export const HEART_RATE_RISE_THRESHOLD_BPM = 30;
export const SYSTOLIC_DROP_THRESHOLD_MMHG = 20;
export const DIASTOLIC_DROP_THRESHOLD_MMHG = 10;

/** One standing value against its lying value. A drop has a negative `change`. */
interface ChangeFromBaseline {
  minute: ReadingMinute;
  baselineValue: number;
  value: number;
  change: number;
}

export interface MeasurementRow extends Measurement {
  /** Undefined in the baseline row. */
  heartRateRise: number | undefined;
  pulsePressure: number | undefined;
}

export interface StandingTestSummary {
  isComplete: boolean;
  missingMinutes: ReadingMinute[];
  /** Can be zero or negative. Undefined without standing readings. */
  maxHeartRateRise: number | undefined;
  /** The earliest reading with the highest heart rate. */
  peakHeartRate: ChangeFromBaseline | undefined;
  /** The largest drop or, if no reading dropped, the largest rise. */
  systolicChange: ChangeFromBaseline | undefined;
  /** The minutes at which each threshold was reached. */
  heartRateRiseMinutes: ReadingMinute[];
  systolicDropMinutes: ReadingMinute[];
  diastolicDropMinutes: ReadingMinute[];
  symptomIds: string[];
  symptomMinutes: ReadingMinute[];
  /** The baseline, then the standing readings. */
  rows: MeasurementRow[];
}

function listChanges(
  readings: readonly StandingReading[],
  field: 'heartRate' | 'systolic' | 'diastolic',
  baselineValue: number | undefined,
): ChangeFromBaseline[] {
  if (baselineValue === undefined) return [];
  return readings.flatMap(({ minute, [field]: value }) =>
    value === undefined ? [] : [{ minute, baselineValue, value, change: value - baselineValue }],
  );
}

function listMinutes(items: readonly { minute: ReadingMinute }[]): ReadingMinute[] {
  return items.map(({ minute }) => minute);
}

function findLargestDropOrRise(changes: ChangeFromBaseline[]): ChangeFromBaseline | undefined {
  const drops = changes.filter(({ change }) => change < 0);
  return least(drops, ({ change }) => change) ?? greatest(changes, ({ change }) => change);
}

function buildRow(measurement: Measurement, baselineHeartRate: number): MeasurementRow {
  const { minute, heartRate, systolic, diastolic } = measurement;
  const hasPressure = systolic !== undefined && diastolic !== undefined;
  return {
    ...measurement,
    heartRateRise: minute === BASELINE_MINUTE ? undefined : heartRate - baselineHeartRate,
    pulsePressure: hasPressure ? systolic - diastolic : undefined,
  };
}

export function summarizeStandingTest(test: TestMeasurements): StandingTestSummary {
  const { readings } = test;
  const heartRateChanges = listChanges(readings, 'heartRate', test.baselineHeartRate);
  const systolicChanges = listChanges(readings, 'systolic', test.baselineSystolic);
  const diastolicChanges = listChanges(readings, 'diastolic', test.baselineDiastolic);
  const peakHeartRate = greatest(heartRateChanges, ({ change }) => change);
  return {
    isComplete: hasAllReadings(test),
    missingMinutes: READING_MINUTES.filter((minute) => !findMeasurement(test, minute)),
    maxHeartRateRise: peakHeartRate?.change,
    peakHeartRate,
    systolicChange: findLargestDropOrRise(systolicChanges),
    heartRateRiseMinutes: listMinutes(
      heartRateChanges.filter(({ change }) => change >= HEART_RATE_RISE_THRESHOLD_BPM),
    ),
    systolicDropMinutes: listMinutes(
      systolicChanges.filter(({ change }) => change <= -SYSTOLIC_DROP_THRESHOLD_MMHG),
    ),
    diastolicDropMinutes: listMinutes(
      diastolicChanges.filter(({ change }) => change <= -DIASTOLIC_DROP_THRESHOLD_MMHG),
    ),
    symptomIds: [...new Set(readings.flatMap(({ symptomIds }) => symptomIds))],
    symptomMinutes: listMinutes(readings.filter(({ symptomIds }) => symptomIds.length > 0)),
    rows: listMeasurements(test).map((measurement) =>
      buildRow(measurement, test.baselineHeartRate),
    ),
  };
}
