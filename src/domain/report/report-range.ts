import { formatDate } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import { countDaysBetween, type DateRange } from '../time/local-date';

export const MAX_REPORT_DAY_COUNT = 90;

export const REPORT_RANGE_OPTIONS = [7, 30, MAX_REPORT_DAY_COUNT, 'custom'] as const;
export type ReportRangeOption = (typeof REPORT_RANGE_OPTIONS)[number];

export function validateReportRange({ startDate, endDate }: DateRange): string | undefined {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_REPORT_DAY_COUNT) return undefined;
  return `A report can cover up to ${MAX_REPORT_DAY_COUNT} days. These dates cover ${dayCount}.`;
}

/** Always has the years, because a report is filed and read later. */
export function formatFullRange({ startDate, endDate }: DateRange, locale: Locale): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, 'monthDayYear', locale))
    .join(' – ');
}
