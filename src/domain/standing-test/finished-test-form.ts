import { parseMeasurementForm, type MeasurementFormValues } from './measurement-form';
import {
  BASELINE_MINUTE,
  hasAllReadings,
  MEASUREMENT_MINUTES,
  READING_MINUTES,
  type MeasurementMinute,
  type StandingReading,
  type StandingTestEntry,
  type StopReason,
  type TestContext,
} from './standing-test-entry';
import { findMeasurement, toBaselineFields } from './test-measurements';
import type { EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult, type ValidationErrors } from '../forms/form-result';
import type { Locale } from '../locale/locale';
import { createReadingFormValues, type ReadingFormValues } from '../vitals/reading-form';

export const NUMBER_FIELDS = ['heartRate', 'systolic', 'diastolic'] as const;

/** Number fields are named with their minute, such as `systolic3`, because forms are flat. */
export interface FinishedTestFormValues {
  [fieldName: `${keyof ReadingFormValues}${number}`]: string;
  symptomIdsByMinute: Partial<Record<MeasurementMinute, string[]>>;
  context: TestContext;
  stopReason: StopReason | undefined;
}

export function createFinishedTestFormValues(
  entry: StandingTestEntry | undefined,
  locale: Locale,
): FinishedTestFormValues {
  const values: FinishedTestFormValues = {
    symptomIdsByMinute: {},
    context: { stance: entry?.stance, hasCompression: entry?.hasCompression },
    stopReason: entry?.stopReason,
  };
  for (const minute of MEASUREMENT_MINUTES) {
    const measurement = entry && findMeasurement(entry, minute);
    const readingValues = createReadingFormValues(measurement, locale);
    for (const field of NUMBER_FIELDS) values[`${field}${minute}`] = readingValues[field];
    values.symptomIdsByMinute[minute] = measurement?.symptomIds ?? [];
  }
  return values;
}

function getRowValues(
  values: FinishedTestFormValues,
  minute: MeasurementMinute,
): MeasurementFormValues {
  return {
    heartRate: values[`heartRate${minute}`] ?? '',
    systolic: values[`systolic${minute}`] ?? '',
    diastolic: values[`diastolic${minute}`] ?? '',
    symptomIds: values.symptomIdsByMinute[minute] ?? [],
  };
}

function isRowEmpty(rowValues: MeasurementFormValues): boolean {
  return (
    rowValues.symptomIds.length === 0 &&
    NUMBER_FIELDS.every((field) => rowValues[field].trim() === '')
  );
}

function toFormErrors(
  rowErrors: ValidationErrors<MeasurementFormValues>,
  minute: MeasurementMinute,
): ValidationErrors<FinishedTestFormValues> {
  return Object.fromEntries(NUMBER_FIELDS.map((field) => [`${field}${minute}`, rowErrors[field]]));
}

/** An empty standing row is a skipped reading. Elapsed times carry over from `previousEntry`. */
export function parseFinishedTestForm(
  values: FinishedTestFormValues,
  locale: Locale,
  previousEntry?: StandingTestEntry,
): FormResult<FinishedTestFormValues, EntryFields<StandingTestEntry>> {
  const baselineValues = getRowValues(values, BASELINE_MINUTE);
  const baselineResult = parseMeasurementForm(baselineValues, BASELINE_MINUTE, locale);
  const errors = baselineResult.isValid ? {} : toFormErrors(baselineResult.errors, BASELINE_MINUTE);

  const readings: StandingReading[] = [];
  for (const minute of READING_MINUTES) {
    const rowValues = getRowValues(values, minute);
    if (isRowEmpty(rowValues)) continue;
    const result = parseMeasurementForm(rowValues, minute, locale);
    const elapsedSeconds = previousEntry && findMeasurement(previousEntry, minute)?.elapsedSeconds;
    if (result.isValid) readings.push({ ...result.output, minute, elapsedSeconds });
    else Object.assign(errors, toFormErrors(result.errors, minute));
  }
  if (!baselineResult.isValid || hasErrors(errors)) return { isValid: false, errors };

  const measurements = { ...toBaselineFields(baselineResult.output), readings };
  return {
    isValid: true,
    output: {
      kind: 'standingTest',
      ...measurements,
      ...values.context,
      isComplete: hasAllReadings(measurements),
      stopReason: values.stopReason,
    },
  };
}
