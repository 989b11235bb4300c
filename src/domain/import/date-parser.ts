import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate } from '../time/local-date';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a text denotes under each order. A spelling with one reading fills both. */
export type DateReadings = Record<DateOrder, LocalDate | undefined>;

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const MIN_MONTH_PREFIX_LENGTH = 3;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

function listMonthNames(languageTag: string): string[] {
  const formatter = new Intl.DateTimeFormat(languageTag, {
    month: 'long',
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return Array.from({ length: 12 }, (_, monthIndex) =>
    formatter.format(Date.UTC(2000, monthIndex, 15)).toLowerCase(),
  );
}

function splitDateParts(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[\s,./-]+/)
    .filter(Boolean);
}

function createDate(yearText: string, month: number, dayText: string): LocalDate | undefined {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const day = Number(dayText);
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) return undefined;
  return lightFormat(new Date(year, month - 1, day, 12), 'yyyy-MM-dd');
}

function createSingleReading(date: LocalDate | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

/** Parses each distinct spelling once. Month names are in English or the user's language. */
export class DateParser {
  private readonly monthNameLists: string[][];
  private readonly readingsByText = new Map<string, DateReadings>();

  constructor(languageTag: string) {
    this.monthNameLists = ['en-US', languageTag].map(listMonthNames);
  }

  parseDate(text: string): DateReadings {
    let readings = this.readingsByText.get(text);
    if (!readings) {
      readings = this.interpretParts(splitDateParts(text));
      this.readingsByText.set(text, readings);
    }
    return readings;
  }

  private interpretParts(parts: readonly string[]): DateReadings {
    if (parts.length !== 3) return createSingleReading(undefined);
    const [leftPart = '', middlePart = '', rightPart = ''] = parts;
    if (/^\d{4}$/.test(leftPart))
      return createSingleReading(createDate(leftPart, this.parseMonth(middlePart), rightPart));

    const dayFirst = createDate(rightPart, this.parseMonth(middlePart), leftPart);
    const monthFirst = createDate(rightPart, this.parseMonth(leftPart), middlePart);
    const hasMonthName = /\D/.test(leftPart + middlePart);
    return hasMonthName ? createSingleReading(dayFirst ?? monthFirst) : { dayFirst, monthFirst };
  }

  /** Returns 1 for January, and NaN unless `text` is a number or the prefix of exactly one month. */
  private parseMonth(text: string): number {
    if (text.length < MIN_MONTH_PREFIX_LENGTH) return Number(text);
    for (const monthNames of this.monthNameLists) {
      const [monthName, ...otherNames] = monthNames.filter((name) => name.startsWith(text));
      if (monthName && otherNames.length === 0) return monthNames.indexOf(monthName) + 1;
    }
    return NaN;
  }
}
