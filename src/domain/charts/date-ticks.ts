import { range as listIntegers } from 'd3-array';

import { formatDate } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import { DAYS_PER_WEEK } from '../time/duration';
import { addDays, countDaysBetween, type DateRange } from '../time/local-date';

const MAX_DATE_TICK_COUNT = 4;
const DATE_LABEL_WIDTH_EM = 5;
const WEEKDAY_LABEL_WIDTH_EM = 2.6;

export interface DateTick {
  /** Days since the range began. A tick is at noon. */
  dayOffset: number;
  label: string;
  /** The SVG `text-anchor` that keeps the label inside the plot. */
  anchor: 'start' | 'middle' | 'end';
}

/** Labels as many days as fit in `widthEm`, the plot width divided by the label font size. */
export function computeDateTicks(range: DateRange, widthEm: number, locale: Locale): DateTick[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const maxLabelCount = Math.max(2, Math.floor(widthEm / DATE_LABEL_WIDTH_EM));

  function createTick(dayIndex: number, format: 'monthDay' | 'shortWeekday'): DateTick {
    const label = formatDate(addDays(range.startDate, dayIndex), format, locale);
    return { dayOffset: dayIndex + 0.5, label, anchor: 'middle' };
  }

  if (dayCount <= maxLabelCount) {
    return listIntegers(dayCount).map((dayIndex) => createTick(dayIndex, 'monthDay'));
  }
  if (dayCount <= DAYS_PER_WEEK) {
    const step = Math.ceil((dayCount * WEEKDAY_LABEL_WIDTH_EM) / widthEm);
    return listIntegers(0, dayCount, step).map((dayIndex) => createTick(dayIndex, 'shortWeekday'));
  }
  const intervalCount = Math.min(maxLabelCount, MAX_DATE_TICK_COUNT) - 1;
  const innerTicks = listIntegers(1, intervalCount).map((index) =>
    createTick(Math.round((index * (dayCount - 1)) / intervalCount), 'monthDay'),
  );
  return [
    { ...createTick(0, 'monthDay'), anchor: 'start' },
    ...innerTicks,
    { ...createTick(dayCount - 1, 'monthDay'), anchor: 'end' },
  ];
}
