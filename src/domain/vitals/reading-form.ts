import {
  DIASTOLIC_RULE,
  HEART_RATE_RULE,
  isPressureOrdered,
  SYSTOLIC_RULE,
  type BloodPressure,
} from './measurements';
import type { ValidationErrors } from '../forms/form-result';
import { formatNumberField, parseNumberField } from '../forms/number-field';
import type { Locale } from '../locale/locale';

export interface Reading extends BloodPressure {
  heartRate?: number;
}

/** The heart-rate and blood-pressure fields that vitals and standing-test forms share. */
export interface ReadingFormValues {
  heartRate: string;
  systolic: string;
  diastolic: string;
}

export function createReadingFormValues(
  reading: Reading | undefined,
  locale: Locale,
): ReadingFormValues {
  return {
    heartRate: formatNumberField(reading?.heartRate, locale),
    systolic: formatNumberField(reading?.systolic, locale),
    diastolic: formatNumberField(reading?.diastolic, locale),
  };
}

export function parseReadingFields(
  values: ReadingFormValues,
  locale: Locale,
): { reading: Reading; errors: ValidationErrors<ReadingFormValues> } {
  const heartRate = parseNumberField(values.heartRate, HEART_RATE_RULE, locale);
  const systolic = parseNumberField(values.systolic, SYSTOLIC_RULE, locale);
  const diastolic = parseNumberField(values.diastolic, DIASTOLIC_RULE, locale);
  const reading = {
    heartRate: heartRate.value,
    systolic: systolic.value,
    diastolic: diastolic.value,
  };
  const errors = {
    heartRate: heartRate.error,
    systolic: systolic.error,
    diastolic: isPressureOrdered(reading)
      ? diastolic.error
      : 'Diastolic must be lower than systolic.',
  };
  return { reading, errors };
}
