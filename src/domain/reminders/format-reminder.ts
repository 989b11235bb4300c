import { ALL_WEEKDAYS, isEveryDay, type ReminderSchedule } from './reminder';
import { listReminderTriggers } from './reminder-requests';
import type { ScheduledDose } from './scheduled-dose';
import { formatDate, formatRelativeDate, formatTime } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import { computeNextTriggerMs } from '../notifications/notification';
import { addDays, type LocalDate } from '../time/local-date';
import {
  getLocalDate,
  getLocalTime,
  toZonedTimestamp,
  type LocalTime,
} from '../time/zoned-timestamp';

const REFERENCE_SUNDAY = '2023-01-01';

/** Returns 0-6, beginning with the locale's first weekday. */
export function listLocaleWeekdays({ firstWeekday }: Locale): number[] {
  return [...ALL_WEEKDAYS.slice(firstWeekday), ...ALL_WEEKDAYS.slice(0, firstWeekday)];
}

export function formatWeekday(
  weekday: number,
  format: 'shortWeekday' | 'longWeekday',
  locale: Locale,
): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), format, locale);
}

/** A no-break space keeps "7:00 AM" on one line. */
function formatNonBreakingTime(time: LocalTime, locale: Locale): string {
  return formatTime(time, locale).replace(/\s/g, '\u00a0');
}

/** Returns "Every day · 7:00 AM, 11:00 AM" or "Mon, Wed, Fri · 8:30 AM". */
export function formatSchedule({ times, weekdays }: ReminderSchedule, locale: Locale): string {
  const daysText = isEveryDay(weekdays)
    ? 'Every day'
    : listLocaleWeekdays(locale)
        .filter((weekday) => weekdays.includes(weekday))
        .map((weekday) => formatWeekday(weekday, 'shortWeekday', locale))
        .join(', ');
  const timeTexts = times.map((time) => formatNonBreakingTime(time, locale));
  return `${daysText} · ${timeTexts.join(', ')}`;
}

/** Returns "9:00 PM", "9:00 PM yesterday" or "9:00 PM on Thu, Jan 7". */
export function formatDoseTime(
  { date, time }: ScheduledDose,
  today: LocalDate,
  locale: Locale,
): string {
  const timeText = formatTime(time, locale);
  if (date === today) return timeText;
  if (date === addDays(today, -1)) return `${timeText} yesterday`;
  if (date === addDays(today, 1)) return `${timeText} tomorrow`;
  return `${timeText} on ${formatRelativeDate(date, today, locale)}`;
}

/** Returns "Today at 3:00 PM" or "Mon, Jan 11 at 8:30 AM"; undefined without a weekday. */
export function formatNextOccurrence(
  schedule: ReminderSchedule,
  nowMs: number,
  timeZone: string,
  locale: Locale,
): string | undefined {
  const triggerTimesMs = listReminderTriggers(schedule).flatMap(
    (trigger) => computeNextTriggerMs(trigger, nowMs, timeZone) ?? [],
  );
  if (triggerTimesMs.length === 0) return undefined;
  const timestamp = toZonedTimestamp(Math.min(...triggerTimesMs), timeZone);
  const today = getLocalDate(toZonedTimestamp(nowMs, timeZone));
  const date = getLocalDate(timestamp);
  const dateText =
    date === addDays(today, 1) ? 'Tomorrow' : formatRelativeDate(date, today, locale);
  return `${dateText} at ${formatNonBreakingTime(getLocalTime(timestamp), locale)}`;
}
