import type { ExerciseEntry } from './exercise-entry';
import type { Entry } from '../entries/entry';
import { DURATION_RULE, type EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult } from '../forms/form-result';
import { formatNumberField, parseRequiredNumberField } from '../forms/number-field';
import type { Locale } from '../locale/locale';

const STARTER_ACTIVITIES = ['Walking', 'Recumbent bike', 'Stretching', 'Rowing', 'Swimming'];
const MAX_SUGGESTED_ACTIVITIES = 6;

export interface ExerciseFormValues {
  activity?: string;
  durationMinutes: string;
  tolerance?: number;
  isPaced?: boolean;
}

/** `recentEntries` is newest first, so the last activity comes first. */
export function listSuggestedActivities(recentEntries: readonly Entry[]): string[] {
  const recentActivities = recentEntries.flatMap((entry) =>
    entry.kind === 'exercise' && entry.source === 'manual' ? [entry.activity] : [],
  );
  return [...new Set([...recentActivities, ...STARTER_ACTIVITIES])].slice(
    0,
    MAX_SUGGESTED_ACTIVITIES,
  );
}

export function createExerciseFormValues(
  entry: Partial<ExerciseEntry>,
  locale: Locale,
): ExerciseFormValues {
  const { activity, tolerance, isPaced } = entry;
  return {
    activity,
    tolerance,
    isPaced,
    durationMinutes: formatNumberField(entry.durationMinutes, locale),
  };
}

export function parseExerciseForm(
  values: ExerciseFormValues,
  locale: Locale,
): FormResult<ExerciseFormValues, EntryFields<ExerciseEntry>> {
  const { activity, tolerance, isPaced } = values;
  const duration = parseRequiredNumberField(values.durationMinutes, DURATION_RULE, locale);
  const errors = {
    activity: activity === undefined ? 'Choose an activity.' : undefined,
    durationMinutes: duration.error,
    tolerance: tolerance === undefined ? 'Choose how well you tolerated it.' : undefined,
  };
  if (activity === undefined || duration.value === undefined || hasErrors(errors)) {
    return { isValid: false, errors };
  }
  return {
    isValid: true,
    output: { kind: 'exercise', activity, durationMinutes: duration.value, tolerance, isPaced },
  };
}
