import { getReminderMedicationId, type Reminder } from './reminder';
import type { Entry } from '../entries/entry';
import { deriveId } from '../ids';
import type { DoseStatus, MedicationEntry } from '../medications/medication-entry';
import { MS_PER_MINUTE } from '../time/duration';
import { addDays, getWeekday, type LocalDate } from '../time/local-date';
import {
  getLocalDate,
  getLocalTime,
  resolveWallClockMs,
  type LocalTime,
  type ZonedTimestamp,
} from '../time/zoned-timestamp';

const DUE_LEAD_TIME_MS = 30 * MS_PER_MINUTE;
const LATE_THRESHOLD_MINUTES = 60;

/** One occurrence of a medication reminder. */
export interface ScheduledDose {
  reminder: Reminder;
  medicationId: string;
  date: LocalDate;
  time: LocalTime;
}

/** Reads a local date and time as UTC, for comparisons that do not depend on the time zone. */
function toWallClockMs(date: LocalDate, time: LocalTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function hasBecomeDue(dose: ScheduledDose, date: LocalDate, time: LocalTime): boolean {
  return toWallClockMs(date, time) >= toWallClockMs(dose.date, dose.time) - DUE_LEAD_TIME_MS;
}

/** Returns the doses of the enabled reminders on `date`, earliest first. */
function listScheduledDoses(reminders: readonly Reminder[], date: LocalDate): ScheduledDose[] {
  const weekday = getWeekday(date);
  return reminders
    .filter((reminder) => reminder.isEnabled && reminder.weekdays.includes(weekday))
    .flatMap((reminder) => {
      const medicationId = getReminderMedicationId(reminder);
      if (medicationId === undefined) return [];
      return reminder.times.map((time) => ({ reminder, medicationId, date, time }));
    })
    .sort((left, right) => toWallClockMs(date, left.time) - toWallClockMs(date, right.time));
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
  const date = getLocalDate(timestamp);
  const startedDoses = [date, addDays(date, 1)]
    .flatMap((doseDate) => listScheduledDoses(reminders, doseDate))
    .filter((dose) => hasBecomeDue(dose, date, getLocalTime(timestamp)));
  const latestDoses = new Map(startedDoses.map((dose) => [dose.medicationId, dose]));
  return startedDoses.filter((dose) =>
    hasBecomeDue(latestDoses.get(dose.medicationId) ?? dose, dose.date, dose.time),
  );
}

export function getDoseKey({ reminder, date, time }: ScheduledDose): string {
  return `dose/${reminder.id}/${date}/${time}`;
}

export function deriveDoseEntryId(dose: ScheduledDose): string {
  return deriveId(getDoseKey(dose));
}

/** An entry that was edited to a time before its dose became due no longer belongs to the dose. */
function isLoggedForDose(entry: MedicationEntry, dose: ScheduledDose): boolean {
  if (entry.id !== deriveDoseEntryId(dose)) return false;
  const { occurredAt, createdAt, updatedAt } = entry;
  return (
    updatedAt === createdAt ||
    hasBecomeDue(dose, getLocalDate(occurredAt), getLocalTime(occurredAt))
  );
}

/**
 * Returns the entry that was logged for `dose`. Failing that, returns an entry of its medication
 * that lies in its due period and belongs to no other dose, such as one that is older than the
 * reminder's last edit. `reminders` are those of the dose's medication.
 */
export function findDoseEntry(
  dose: ScheduledDose,
  entries: readonly Entry[],
  reminders: readonly Reminder[],
): MedicationEntry | undefined {
  function isInDuePeriod(entry: MedicationEntry): boolean {
    const [dueDose] = listDosesDueAt(reminders, entry.occurredAt);
    return dueDose !== undefined && getDoseKey(dueDose) === getDoseKey(dose);
  }

  function isLoggedForOtherDose(entry: MedicationEntry): boolean {
    return [addDays(dose.date, -1), dose.date]
      .flatMap((date) => listScheduledDoses(reminders, date))
      .some((otherDose) => isLoggedForDose(entry, otherDose));
  }

  const medicationEntries = entries
    .filter((entry) => entry.kind === 'medication')
    .filter((entry) => entry.medicationId === dose.medicationId);
  const entryId = deriveDoseEntryId(dose);
  return (
    medicationEntries.find((entry) => entry.id === entryId && isLoggedForDose(entry, dose)) ??
    medicationEntries.find((entry) => isInDuePeriod(entry) && !isLoggedForOtherDose(entry))
  );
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
