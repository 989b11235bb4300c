import { HRV_RULE, VO2_RULE, type HrvMethod, type Position } from './measurements';
import {
  createReadingFormValues,
  parseReadingFields,
  type ReadingFormValues,
} from './reading-form';
import type { VitalsEntry } from './vitals-entry';
import type { EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult } from '../forms/form-result';
import { formatNumberField, parseNumberField } from '../forms/number-field';
import type { Locale } from '../locale/locale';

export interface VitalsFormValues extends ReadingFormValues {
  position?: Position;
  hrv: string;
  vo2: string;
  hrvMethod?: HrvMethod;
}

export function createVitalsFormValues(
  entry: Partial<VitalsEntry>,
  locale: Locale,
): VitalsFormValues {
  return {
    ...createReadingFormValues(entry, locale),
    position: entry.position,
    hrv: formatNumberField(entry.hrv, locale),
    vo2: formatNumberField(entry.vo2, locale),
    hrvMethod: entry.hrvMethod,
  };
}

export function parseVitalsForm(
  values: VitalsFormValues,
  locale: Locale,
): FormResult<VitalsFormValues, EntryFields<VitalsEntry>> {
  const { reading, errors: readingErrors } = parseReadingFields(values, locale);
  const hrv = parseNumberField(values.hrv, HRV_RULE, locale);
  const vo2 = parseNumberField(values.vo2, VO2_RULE, locale);
  const hasHrv = hrv.value !== undefined;
  const errors = {
    ...readingErrors,
    hrv: hrv.error,
    vo2: vo2.error,
    hrvMethod: hasHrv && !values.hrvMethod ? 'Choose how your device measures HRV.' : undefined,
  };
  if (hasErrors(errors)) return { isValid: false, errors };

  const measurements = { ...reading, hrv: hrv.value, vo2: vo2.value };
  if (Object.values(measurements).every((value) => value === undefined)) {
    return { isValid: false, errors: { heartRate: 'Enter at least one value.' } };
  }
  const hrvMethod = hasHrv ? values.hrvMethod : undefined;
  return {
    isValid: true,
    output: { kind: 'vitals', ...measurements, hrvMethod, position: values.position },
  };
}
