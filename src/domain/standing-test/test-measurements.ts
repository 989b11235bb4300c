import {
  BASELINE_MINUTE,
  type MeasurementMinute,
  type StandingReading,
  type TestMeasurements,
} from './standing-test-entry';

/** The lying baseline or a standing reading. */
export interface Measurement extends Omit<StandingReading, 'minute'> {
  minute: MeasurementMinute;
}

/** Returns the baseline, then the standing readings. */
export function listMeasurements(test: TestMeasurements): Measurement[] {
  const baseline: Measurement = {
    minute: BASELINE_MINUTE,
    heartRate: test.baselineHeartRate,
    systolic: test.baselineSystolic,
    diastolic: test.baselineDiastolic,
    symptomIds: [],
  };
  return [baseline, ...test.readings];
}

export function findMeasurement(
  test: TestMeasurements,
  minute: MeasurementMinute,
): Measurement | undefined {
  return listMeasurements(test).find((measurement) => measurement.minute === minute);
}

export function toBaselineFields(baseline: Measurement): Omit<TestMeasurements, 'readings'> {
  return {
    baselineHeartRate: baseline.heartRate,
    baselineSystolic: baseline.systolic,
    baselineDiastolic: baseline.diastolic,
  };
}

/** A corrected reading keeps the `elapsedSeconds` of the reading that it replaces. */
export function upsertMeasurement(
  test: TestMeasurements,
  measurement: Measurement,
): TestMeasurements {
  const { minute } = measurement;
  if (minute === BASELINE_MINUTE) return { ...test, ...toBaselineFields(measurement) };

  const { elapsedSeconds } = findMeasurement(test, minute) ?? measurement;
  const readings = [
    ...test.readings.filter((reading) => reading.minute !== minute),
    { ...measurement, minute, elapsedSeconds },
  ];
  return { ...test, readings: readings.sort((left, right) => left.minute - right.minute) };
}
