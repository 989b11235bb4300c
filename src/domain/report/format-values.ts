import { extent } from 'd3-array';

import { groupItems } from '../lists/group-items';
import { formatDate, formatDateRange, formatTime } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import type { LocalDate } from '../time/local-date';
import { getLocalDate, getLocalTime, type ZonedTimestamp } from '../time/zoned-timestamp';

/** Joins the non-empty lines. */
export function joinLines(lines: readonly (string | false | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns "Jan 7, 9:12 AM". */
export function formatDateAndTime(timestamp: ZonedTimestamp, locale: Locale): string {
  const dateText = formatDate(getLocalDate(timestamp), 'monthDay', locale);
  return `${dateText}, ${formatTime(getLocalTime(timestamp), locale)}`;
}

/** Returns the earliest and the latest of `dates`, without years: "Dec 28 – Jan 3". */
export function formatDateExtent(dates: readonly LocalDate[], locale: Locale): string {
  const [startDate, endDate] = extent(dates);
  return startDate === undefined ? '' : formatDateRange({ startDate, endDate }, endDate, locale);
}

/** Returns "62–78", "70" if all values are equal, or an empty string without values. */
export function formatValueExtent(values: readonly (number | undefined)[]): string {
  return [...new Set(extent(values, (value) => value))].join('–');
}

/** Returns each distinct text with its frequency: "Sinus rhythm (3), Inconclusive (1)". */
export function formatFrequencies(texts: readonly string[]): string {
  return [...groupItems(texts, (text) => text)]
    .map(([text, occurrences]) => `${text} (${occurrences.length})`)
    .join(', ');
}
