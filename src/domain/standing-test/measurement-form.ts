import { z } from 'zod';

import type { MeasurementMinute } from './standing-test-entry';
import type { Measurement } from './test-measurements';
import { hasErrors, type FormResult } from '../forms/form-result';
import { idSchema } from '../ids';
import type { Locale } from '../locale/locale';
import { createReadingFormValues, parseReadingFields } from '../vitals/reading-form';

export const measurementFormValuesSchema = z.object({
  heartRate: z.string(),
  systolic: z.string(),
  diastolic: z.string(),
  symptomIds: z.array(idSchema),
});

export type MeasurementFormValues = z.infer<typeof measurementFormValuesSchema>;

export function createMeasurementFormValues(
  measurement: Measurement | undefined,
  locale: Locale,
): MeasurementFormValues {
  return {
    ...createReadingFormValues(measurement, locale),
    symptomIds: measurement?.symptomIds ?? [],
  };
}

export function parseMeasurementForm(
  values: MeasurementFormValues,
  minute: MeasurementMinute,
  locale: Locale,
): FormResult<MeasurementFormValues, Measurement> {
  const { reading, errors } = parseReadingFields(values, locale);
  const { heartRate } = reading;
  if (heartRate === undefined) errors.heartRate ??= 'Enter the heart rate.';
  if (heartRate === undefined || hasErrors(errors)) return { isValid: false, errors };
  return {
    isValid: true,
    output: { ...reading, minute, heartRate, symptomIds: values.symptomIds },
  };
}
