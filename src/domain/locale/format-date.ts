import type { Locale } from './locale';
import { addDays, type DateRange, type LocalDate } from '../time/local-date';
import {
  getLocalDate,
  getLocalTime,
  type LocalTime,
  type ZonedTimestamp,
} from '../time/zoned-timestamp';

const DATE_FORMATS = {
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  shortWeekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  longWeekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const FORMATS = {
  ...DATE_FORMATS,
  time12Hour: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24Hour: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl formatter costs about 0.5 ms on Hermes.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(format: keyof typeof FORMATS, locale: Locale): Intl.DateTimeFormat {
  const cacheKey = `${locale.languageTag}/${format}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale.languageTag, {
      ...FORMATS[format],
      timeZone: 'UTC',
    });
    formatters.set(cacheKey, formatter);
  }
  return formatter;
}

export function formatDate(
  date: LocalDate,
  format: keyof typeof DATE_FORMATS,
  locale: Locale,
): string {
  return getFormatter(format, locale).format(Date.parse(date));
}

export function formatTime(time: LocalTime, locale: Locale): string {
  const formatter = getFormatter(locale.is24HourClock ? 'time24Hour' : 'time12Hour', locale);
  return formatter.format(Date.parse(`2000-01-01T${time}:00Z`));
}

function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns "Today", "Yesterday", "Thu, Jan 7" or, in another year, "Dec 30, 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate, locale: Locale): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatDate(
    date,
    isSameYear(date, today) ? 'shortWeekdayMonthDay' : 'monthDayYear',
    locale,
  );
}

/** Omits the years if the range ends in the year of `today`. */
export function formatDateRange(range: DateRange, today: LocalDate, locale: Locale): string {
  const format = isSameYear(range.endDate, today) ? 'monthDay' : 'monthDayYear';
  const endText = formatDate(range.endDate, format, locale);
  if (range.startDate === range.endDate) return endText;
  return `${formatDate(range.startDate, format, locale)} – ${endText}`;
}

/** Returns "9:12 AM" for a timestamp on `today`, otherwise "Jan 7, 9:12 AM". */
export function formatTimestamp(
  timestamp: ZonedTimestamp,
  today: LocalDate,
  locale: Locale,
): string {
  const date = getLocalDate(timestamp);
  const timeText = formatTime(getLocalTime(timestamp), locale);
  if (date === today) return timeText;
  return `${formatDateRange({ startDate: date, endDate: date }, today, locale)}, ${timeText}`;
}
