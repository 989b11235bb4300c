import {
  ALL_WEEKDAYS,
  getReminderMedicationId,
  isEveryDay,
  MAX_REMINDER_LABEL_LENGTH,
  type Reminder,
} from './reminder';
import { ENTRY_KIND_LABELS, type EntryKind } from '../entries/entry';
import { hasErrors, type FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';
import { createRandomId } from '../ids';
import { trimName } from '../lists/named-item';
import { EPOCH_TIMESTAMP, type LocalTime } from '../time/zoned-timestamp';

const DEFAULT_TIME = '09:00';
const SUGGESTED_INTERVAL_HOURS = 4;

export interface ReminderFormValues {
  id: string;
  kind: Reminder['kind'];
  medicationId: string | undefined;
  entryKind: EntryKind;
  /** Empty means the default label. */
  label: string;
  times: LocalTime[];
  repeat: 'daily' | 'weekly';
  /** Applies if `repeat` is `weekly`. */
  weekdays: number[];
  isEnabled: boolean;
}

export function getDefaultLabel({
  kind,
  entryKind,
}: Pick<ReminderFormValues, 'kind' | 'entryKind'>): string {
  return `${ENTRY_KIND_LABELS[kind === 'medication' ? kind : entryKind]} reminder`;
}

export function createDefaultReminderFormValues(medicationId?: string): ReminderFormValues {
  return {
    id: createRandomId(),
    kind: 'medication',
    medicationId,
    entryKind: 'symptom',
    label: '',
    times: [DEFAULT_TIME],
    repeat: 'daily',
    weekdays: [],
    isEnabled: true,
  };
}

export function createReminderFormValues(reminder: Reminder): ReminderFormValues {
  const { id, kind, label, times, weekdays, isEnabled } = reminder;
  const entryKind = reminder.kind === 'tracking' ? reminder.entryKind : 'symptom';
  return {
    id,
    kind,
    medicationId: getReminderMedicationId(reminder),
    entryKind,
    label: label === getDefaultLabel({ kind, entryKind }) ? '' : label,
    times,
    repeat: isEveryDay(weekdays) ? 'daily' : 'weekly',
    weekdays: isEveryDay(weekdays) ? [] : weekdays,
    isEnabled,
  };
}

/** Returns the initial value of an added time: four hours after the last one. */
export function suggestNextTime(times: readonly LocalTime[]): LocalTime {
  const lastTime = times.at(-1) ?? DEFAULT_TIME;
  const hour = (Number(lastTime.slice(0, 2)) + SUGGESTED_INTERVAL_HOURS) % 24;
  return String(hour).padStart(2, '0') + lastTime.slice(2);
}

/** Converts without validating, so that the editor can preview incomplete values. */
export function buildReminder(values: ReminderFormValues): Reminder {
  const commonFields = {
    id: values.id,
    label: trimName(values.label) || getDefaultLabel(values),
    times: [...new Set(values.times)].sort(),
    weekdays: ALL_WEEKDAYS.filter(
      (weekday) => values.repeat === 'daily' || values.weekdays.includes(weekday),
    ),
    isEnabled: values.isEnabled,
    updatedAt: EPOCH_TIMESTAMP,
  };
  return values.kind === 'medication'
    ? { ...commonFields, kind: 'medication', medicationId: values.medicationId }
    : { ...commonFields, kind: 'tracking', entryKind: values.entryKind };
}

/** `validateReminder` returns the reason why a reminder cannot be enabled, if there is one. */
export function parseReminderForm(
  values: ReminderFormValues,
  validateReminder: (reminder: Reminder) => string | undefined,
): FormResult<ReminderFormValues, Reminder> {
  const reminder = buildReminder(values);
  const errors = {
    weekdays: reminder.weekdays.length === 0 ? 'Choose at least one day.' : undefined,
    isEnabled: validateReminder(reminder),
    label: validateTextLength(reminder.label, 'A label', MAX_REMINDER_LABEL_LENGTH),
  };
  return hasErrors(errors) ? { isValid: false, errors } : { isValid: true, output: reminder };
}
