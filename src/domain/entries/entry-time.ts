import { addDays, type LocalDate } from '../time/local-date';
import { getLocalDate, type ZonedTimestamp } from '../time/zoned-timestamp';

const MAX_BACKDATE_DAYS = 7;

export function getEarliestEntryDate(today: LocalDate): LocalDate {
  return addDays(today, -MAX_BACKDATE_DAYS);
}

/** Validates a time that the user selected. An unchanged time of an existing entry is exempt. */
export function validateEntryTime(
  occurredAt: ZonedTimestamp,
  now: ZonedTimestamp,
): string | undefined {
  if (Date.parse(occurredAt) > Date.parse(now)) return 'The time can’t be in the future.';
  if (getLocalDate(occurredAt) < getEarliestEntryDate(getLocalDate(now))) {
    return `The time can be up to ${MAX_BACKDATE_DAYS} days back.`;
  }
  return undefined;
}
