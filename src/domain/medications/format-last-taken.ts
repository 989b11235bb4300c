import type { MedicationEntry } from './medication-entry';
import { formatTime, formatTimestamp } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import { addDays, type LocalDate } from '../time/local-date';
import { getLocalDate, getLocalTime } from '../time/zoned-timestamp';

export const LAST_TAKEN_DAY_LIMIT = 30;

/** `entry` is undefined if no dose was taken within `LAST_TAKEN_DAY_LIMIT` days. */
export function formatLastTaken(
  entry: MedicationEntry | undefined,
  today: LocalDate,
  locale: Locale,
): string {
  if (!entry) return `None taken in the last ${LAST_TAKEN_DAY_LIMIT} days`;
  const date = getLocalDate(entry.occurredAt);
  const timeText = formatTime(getLocalTime(entry.occurredAt), locale);
  if (date === today) return `Last taken today, ${timeText}`;
  if (date === addDays(today, -1)) return `Last taken yesterday, ${timeText}`;
  return `Last taken ${formatTimestamp(entry.occurredAt, today, locale)}`;
}
