import { getReminderMedicationId, type Reminder } from './reminder';
import { deriveId } from '../ids';
import type { DoseStatus } from '../medications/medication-entry';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/duration';
import { addDays, getWeekday, type LocalDate } from '../time/local-date';
import {
  getLocalDate,
  getLocalTime,
  resolveWallClockMs,
  type LocalTime,
  type ZonedTimestamp,
} from '../time/zoned-timestamp';

const DUE_LEAD_TIME_MS = 30 * MS_PER_MINUTE;
const EARLY_LEAD_TIME_MS = 2 * MS_PER_HOUR;
const LATE_THRESHOLD_MINUTES = 60;

interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** One occurrence of a medication reminder. Reminders with equal medication and time share it. */
export interface ScheduledDose extends LocalDateTime {
  medicationId: string;
}

export function getDoseKey({ medicationId, date, time }: ScheduledDose): string {
  return `dose/${medicationId}/${date}/${time}`;
}

export function deriveDoseEntryId(dose: ScheduledDose): string {
  return deriveId(getDoseKey(dose));
}

export function isSameDose(dose: ScheduledDose, otherDose: ScheduledDose | undefined): boolean {
  return otherDose !== undefined && getDoseKey(dose) === getDoseKey(otherDose);
}

export function toLocalDateTime(timestamp: ZonedTimestamp): LocalDateTime {
  return { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };
}

/** Returns `end - start` on the wall clock, which does not depend on the time zone. */
function getIntervalMs(start: LocalDateTime, end: LocalDateTime): number {
  return Date.parse(`${end.date}T${end.time}:00Z`) - Date.parse(`${start.date}T${start.time}:00Z`);
}

function hasBecomeDue(dose: ScheduledDose, dateTime: LocalDateTime): boolean {
  return getIntervalMs(dateTime, dose) <= DUE_LEAD_TIME_MS;
}

export function findNearestDose(
  doses: readonly ScheduledDose[],
  dateTime: LocalDateTime,
): ScheduledDose | undefined {
  const distancesMs = doses.map((dose) => Math.abs(getIntervalMs(dateTime, dose)));
  return doses[distancesMs.indexOf(Math.min(...distancesMs))];
}

/** Returns the doses of the enabled reminders on `date`, earliest first. */
export function listScheduledDoses(
  reminders: readonly Reminder[],
  date: LocalDate,
): ScheduledDose[] {
  const weekday = getWeekday(date);
  const doses = reminders
    .filter((reminder) => reminder.isEnabled && reminder.weekdays.includes(weekday))
    .flatMap((reminder) => {
      const medicationId = getReminderMedicationId(reminder);
      if (medicationId === undefined) return [];
      return reminder.times.map((time) => ({ medicationId, date, time }));
    });
  const dosesByKey = new Map(doses.map((dose) => [getDoseKey(dose), dose]));
  return [...dosesByKey.values()].sort((left, right) => getIntervalMs(right, left));
}

/**
 * Returns the doses that are due at `timestamp`, logged or not. A dose is due from 30 minutes
 * before its time until the medication's next dose becomes due or the day ends. Doses at most
 * 30 minutes apart are due together.
 */
export function listDosesDueAt(
  reminders: readonly Reminder[],
  timestamp: ZonedTimestamp,
): ScheduledDose[] {
  const dateTime = toLocalDateTime(timestamp);
  const startedDoses = [dateTime.date, addDays(dateTime.date, 1)]
    .flatMap((date) => listScheduledDoses(reminders, date))
    .filter((dose) => hasBecomeDue(dose, dateTime));
  const latestDoses = new Map(startedDoses.map((dose) => [dose.medicationId, dose]));
  return startedDoses.filter((dose) =>
    hasBecomeDue(latestDoses.get(dose.medicationId) ?? dose, dose),
  );
}

/**
 * Returns the doses that an entry at `timestamp` can log: the due ones, or else the previous day's
 * last one, followed by the next one if it is on the same day or at most two hours ahead.
 */
export function listCandidateDoses(
  medicationReminders: readonly Reminder[],
  timestamp: ZonedTimestamp,
): ScheduledDose[] {
  const dateTime = toLocalDateTime(timestamp);
  const dueDoses = listDosesDueAt(medicationReminders, timestamp);
  const startedDoses =
    dueDoses.length > 0
      ? dueDoses
      : listScheduledDoses(medicationReminders, addDays(dateTime.date, -1)).slice(-1);
  const nextDose = [dateTime.date, addDays(dateTime.date, 1)]
    .flatMap((date) => listScheduledDoses(medicationReminders, date))
    .filter((dose) => !hasBecomeDue(dose, dateTime))
    .find(
      (dose) => dose.date === dateTime.date || getIntervalMs(dateTime, dose) <= EARLY_LEAD_TIME_MS,
    );
  return nextDose ? [...startedDoses, nextDose] : startedDoses;
}

/**
 * Returns the doses that an entry at `timestamp` logs unless the user selects another: the due
 * ones, or else the nearest candidate if it is not more than two hours ahead.
 */
export function listDefaultDoses(
  medicationReminders: readonly Reminder[],
  timestamp: ZonedTimestamp,
): ScheduledDose[] {
  const dueDoses = listDosesDueAt(medicationReminders, timestamp);
  if (dueDoses.length > 0) return dueDoses;
  const dateTime = toLocalDateTime(timestamp);
  const dose = findNearestDose(listCandidateDoses(medicationReminders, timestamp), dateTime);
  return dose && getIntervalMs(dateTime, dose) <= EARLY_LEAD_TIME_MS ? [dose] : [];
}

/** Returns `late` if `occurredAt` is more than 60 whole minutes after the dose's time. */
export function getDefaultDoseStatus(
  dose: ScheduledDose,
  occurredAt: ZonedTimestamp,
  timeZone: string,
): DoseStatus {
  const delayMs = Date.parse(occurredAt) - resolveWallClockMs(dose.date, dose.time, timeZone);
  return Math.floor(delayMs / MS_PER_MINUTE) > LATE_THRESHOLD_MINUTES ? 'late' : 'taken';
}
