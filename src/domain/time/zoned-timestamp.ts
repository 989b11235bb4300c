import { z } from 'zod';

import { MS_PER_DAY, MS_PER_MINUTE } from './duration';
import type { LocalDate } from './local-date';

export const zonedTimestampSchema = z.iso.datetime({ offset: true });
export const utcTimestampSchema = z.iso.datetime();
export const localTimeSchema = z.iso.time({ precision: -1 });

/** ISO 8601 with the UTC offset that applied at that instant: `2027-01-10T23:30:00-08:00`. */
export type ZonedTimestamp = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** The `updatedAt` of a default record, so that any edited record wins a merge. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const wallClockFormatters = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = wallClockFormatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    wallClockFormatters.set(timeZone, formatter);
  }
  return formatter;
}

// On Hermes, Date keeps the previous time zone after travel, so the offset comes from Intl.
function getOffsetMinutes(epochMs: number, timeZone: string): number {
  const wallClockText = getWallClockFormatter(timeZone).format(epochMs);
  const [month = 1, day, year = 0, hour = 0, minute] = wallClockText.split(/\D+/).map(Number);
  // Hermes on Android treats hourCycle h23 as h24, in which the hour after midnight is 24.
  const wallClockMinutes = Date.UTC(year, month - 1, day, hour % 24, minute) / MS_PER_MINUTE;
  return wallClockMinutes - Math.floor(epochMs / MS_PER_MINUTE);
}

function formatOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  return sign + getLocalTime(toUtcTimestamp(Math.abs(offsetMinutes) * MS_PER_MINUTE));
}

export function toUtcTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function toZonedTimestamp(epochMs: number, timeZone: string): ZonedTimestamp {
  const offsetMinutes = getOffsetMinutes(epochMs, timeZone);
  const wallClockTimestamp = toUtcTimestamp(epochMs + offsetMinutes * MS_PER_MINUTE);
  return wallClockTimestamp.slice(0, 19) + formatOffset(offsetMinutes);
}

/** A time that DST repeats resolves to its first occurrence; a skipped time moves forward. */
export function resolveWallClockMs(date: LocalDate, time: LocalTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const previousOffset = getOffsetMinutes(wallClockMs - MS_PER_DAY, timeZone);
  const nextOffset = getOffsetMinutes(wallClockMs + MS_PER_DAY, timeZone);
  const validOffset = [previousOffset, nextOffset].find(
    (offset) => getOffsetMinutes(wallClockMs - offset * MS_PER_MINUTE, timeZone) === offset,
  );
  return wallClockMs - (validOffset ?? previousOffset) * MS_PER_MINUTE;
}

export function combineDateAndTime(
  date: LocalDate,
  time: LocalTime,
  timeZone: string,
): ZonedTimestamp {
  return toZonedTimestamp(resolveWallClockMs(date, time, timeZone), timeZone);
}

export function getLocalDate(timestamp: ZonedTimestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: ZonedTimestamp): LocalTime {
  return timestamp.slice(11, 16);
}
