import type { Locale } from './locale';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../time/local-date';
import {
  getLocalDate,
  getLocalTime,
  type LocalTime,
  type ZonedTimestamp,
} from '../time/zoned-timestamp';

const DAYS_PER_YEAR = 365;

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
      // Month grids are Gregorian and other numbers use ASCII digits, whatever the locale's default.
      calendar: 'gregory',
      numberingSystem: 'latn',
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
  // Hermes on Android treats hourCycle h23 as h24, so Intl can format 00:05 as 24:05.
  if (locale.is24HourClock) return time;
  return getFormatter('time12Hour', locale).format(Date.parse(`2000-01-01T${time}:00Z`));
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

/** Omits the years if the range ends in the year of `today` and began less than a year ago. */
export function formatDateRange(range: DateRange, today: LocalDate, locale: Locale): string {
  const isRecent = countDaysBetween(range.startDate, today) < DAYS_PER_YEAR;
  const format = isRecent && isSameYear(range.endDate, today) ? 'monthDay' : 'monthDayYear';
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
