import { filterMedicationReminders, type Reminder } from './reminder';
import { parseRequestIdentifier } from './reminder-requests';
import {
  isSameDose,
  listDefaultDoses,
  listScheduledDoses,
  type ScheduledDose,
} from './scheduled-dose';
import type { EntryKind } from '../entries/entry';
import type { NotificationResponse } from '../notifications/notification';
import { isPromptIdentifier } from '../standing-test/test-prompts';
import { MS_PER_DAY } from '../time/duration';
import { addDays, type LocalDate } from '../time/local-date';
import {
  getLocalDate,
  resolveWallClockMs,
  toZonedTimestamp,
  type LocalTime,
} from '../time/zoned-timestamp';

type ResponseTarget =
  | { type: 'form'; entryKind: EntryKind; medicationId?: string }
  | { type: 'dose'; dose: ScheduledDose; action: 'take' | 'skip' };

/** Uses the occurrence of `time` nearest to the delivery, which can be late or past midnight. */
function findScheduledDate(time: LocalTime, deliveredAtMs: number, timeZone: string): LocalDate {
  const deliveryDate = getLocalDate(toZonedTimestamp(deliveredAtMs, timeZone));
  const delayMs = deliveredAtMs - resolveWallClockMs(deliveryDate, time, timeZone);
  return addDays(deliveryDate, Math.round(delayMs / MS_PER_DAY));
}

/** Returns the form to open or the dose to log; undefined for a tap on a deleted reminder. */
export function resolveResponseTarget(
  { identifier, action, deliveredAtMs }: NotificationResponse,
  reminders: readonly Reminder[],
  nowMs: number,
  timeZone: string,
): ResponseTarget | undefined {
  if (isPromptIdentifier(identifier)) {
    return { type: 'form', entryKind: 'standingTest' };
  }
  const occurrence = parseRequestIdentifier(identifier);
  if (!occurrence) return undefined;
  const reminder = reminders.find(({ id }) => id === occurrence.reminderId);

  if (action === 'open') {
    if (reminder?.kind === 'tracking') return { type: 'form', entryKind: reminder.entryKind };
    return (
      reminder && { type: 'form', entryKind: 'medication', medicationId: reminder.medicationId }
    );
  }
  // The reminder lost its medication after the delivery, so the user has to select one.
  if (reminder?.kind !== 'medication' || reminder.medicationId === undefined) {
    return { type: 'form', entryKind: 'medication' };
  }
  const { medicationId } = reminder;
  const { time } = occurrence;
  const dose = { medicationId, date: findScheduledDate(time, deliveredAtMs, timeZone), time };
  const medicationReminders = filterMedicationReminders(reminders, medicationId);
  // Taken records the current time. On an outdated notification it would leave the current dose
  // due although it was just taken, so the form asks instead.
  const validDoses =
    action === 'take'
      ? listDefaultDoses(medicationReminders, toZonedTimestamp(nowMs, timeZone))
      : listScheduledDoses(medicationReminders, dose.date);
  return validDoses.some((validDose) => isSameDose(validDose, dose))
    ? { type: 'dose', action, dose }
    : { type: 'form', entryKind: 'medication', medicationId };
}
