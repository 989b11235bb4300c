import { getEarliestEntryDate } from '../entries/entry-time';
import { countDaysBetween, listDatesInRange, type LocalDate } from '../time/local-date';
import { combineDateAndTime, getLocalDate, type ZonedTimestamp } from '../time/zoned-timestamp';

const END_OF_DAY_TIME = '23:59';

/** Returns the dates that accept a new check-in, newest first. */
export function listCheckInDates(today: LocalDate): LocalDate[] {
  return listDatesInRange({ startDate: getEarliestEntryDate(today), endDate: today }).reverse();
}

/** Returns `now` if it falls on `date`, otherwise the last minute of `date`. */
export function resolveCheckInTime(
  date: LocalDate,
  now: ZonedTimestamp,
  timeZone: string,
): ZonedTimestamp {
  return getLocalDate(now) === date ? now : combineDateAndTime(date, END_OF_DAY_TIME, timeZone);
}

export function formatCheckInQuestion(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'How was today?';
  if (ageDays === 1) return 'How was yesterday?';
  return 'How was this day?';
}
