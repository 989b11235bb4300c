import type { SymptomEntry } from './symptom-entry';
import { DURATION_RULE, type EntryFields } from '../entries/entry-base';
import type { FormResult } from '../forms/form-result';
import { formatNumberField, parseNumberField } from '../forms/number-field';
import type { Locale } from '../locale/locale';

export interface SymptomFormValues {
  symptomId?: string;
  severity?: number;
  triggerTags: string[];
  durationMinutes: string;
}

export function createSymptomFormValues(
  entry: SymptomEntry | undefined,
  locale: Locale,
  initialSymptomId?: string,
): SymptomFormValues {
  return {
    symptomId: entry?.symptomId ?? initialSymptomId,
    severity: entry?.severity,
    triggerTags: entry?.triggerTags ?? [],
    durationMinutes: formatNumberField(entry?.durationMinutes, locale),
  };
}

export function parseSymptomForm(
  values: SymptomFormValues,
  locale: Locale,
): FormResult<SymptomFormValues, EntryFields<SymptomEntry>> {
  const { symptomId, severity, triggerTags } = values;
  const duration = parseNumberField(values.durationMinutes, DURATION_RULE, locale);
  if (symptomId === undefined || severity === undefined || duration.error) {
    const errors = {
      symptomId: symptomId === undefined ? 'Choose a symptom.' : undefined,
      severity: severity === undefined ? 'Choose how strong it is.' : undefined,
      durationMinutes: duration.error,
    };
    return { isValid: false, errors };
  }
  return {
    isValid: true,
    output: { kind: 'symptom', symptomId, severity, triggerTags, durationMinutes: duration.value },
  };
}
