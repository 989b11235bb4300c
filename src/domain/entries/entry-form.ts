import { MAX_NOTE_LENGTH } from './entry-base';
import { validateEntryTime } from './entry-time';
import type { FormResult, ValidationErrors } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';
import type { ZonedTimestamp } from '../time/zoned-timestamp';

export interface CommonFormValues {
  /** Undefined means the time of saving. */
  occurredAt: ZonedTimestamp | undefined;
  note: string;
}

interface TimeContext {
  now: ZonedTimestamp;
  /** The time of the entry being edited, which is valid at any age. */
  storedOccurredAt: ZonedTimestamp | undefined;
}

export function validateNote(note: string): string | undefined {
  return validateTextLength(note, 'A note', MAX_NOTE_LENGTH);
}

/** Validates the time and the note, and merges them into the result of a kind-specific parser. */
export function addCommonFields<Values, Fields>(
  result: FormResult<Values, Fields>,
  { occurredAt, note }: CommonFormValues,
  { now, storedOccurredAt }: TimeContext,
): FormResult<Values & CommonFormValues, Fields & CommonFormValues> {
  const isTimeChanged = occurredAt !== undefined && occurredAt !== storedOccurredAt;
  const timeError = isTimeChanged ? validateEntryTime(occurredAt, now) : undefined;
  const noteError = validateNote(note);
  if (result.isValid && !timeError && !noteError) {
    return { isValid: true, output: { ...result.output, occurredAt, note: note.trim() } };
  }

  const errors: ValidationErrors<Values & CommonFormValues> = {};
  errors.occurredAt = timeError;
  if (!result.isValid) Object.assign(errors, result.errors);
  errors.note ??= noteError;
  return { isValid: false, errors };
}
