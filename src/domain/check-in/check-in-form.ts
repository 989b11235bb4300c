import type { CheckInEntry } from './check-in-entry';
import type { EntryFields } from '../entries/entry-base';
import { validateNote } from '../entries/entry-form';
import { hasErrors, type FormResult } from '../forms/form-result';

export type CheckInFormValues = Omit<EntryFields<CheckInEntry>, 'kind'> & { note: string };

export function createCheckInFormValues(entry: CheckInEntry | undefined): CheckInFormValues {
  return {
    symptomRatings: entry?.symptomRatings ?? [],
    hasPostExertionalMalaise: entry?.hasPostExertionalMalaise ?? false,
    physicalEffort: entry?.physicalEffort,
    mentalEffort: entry?.mentalEffort,
    emotionalEffort: entry?.emotionalEffort,
    sleepQuality: entry?.sleepQuality,
    uprightHours: entry?.uprightHours,
    triggerTags: entry?.triggerTags ?? [],
    note: entry?.note ?? '',
  };
}

function hasAnswer(values: CheckInFormValues): boolean {
  const { symptomRatings, hasPostExertionalMalaise, triggerTags, note, ...numericValues } = values;
  return (
    symptomRatings.length > 0 ||
    hasPostExertionalMalaise ||
    triggerTags.length > 0 ||
    note.trim() !== '' ||
    Object.values<number | undefined>(numericValues).some((value) => value !== undefined)
  );
}

export function parseCheckInForm(
  values: CheckInFormValues,
): FormResult<CheckInFormValues, CheckInFormValues> {
  const errors = {
    symptomRatings: hasAnswer(values) ? undefined : 'Nothing to save yet. One answer is enough.',
    note: validateNote(values.note),
  };
  if (hasErrors(errors)) return { isValid: false, errors };
  return { isValid: true, output: { ...values, note: values.note.trim() } };
}
