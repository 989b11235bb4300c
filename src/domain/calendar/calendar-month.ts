import { DAYS_PER_WEEK } from '../time/duration';
import { addDays, getWeekday, listDatesInRange, type LocalDate } from '../time/local-date';

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

export function isSameMonth(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 7) === otherDate.slice(0, 7);
}

/** Returns the week that contains `date`. `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function listWeekDates(date: LocalDate, firstWeekday: number): LocalDate[] {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -dayIndex);
  return listDatesInRange({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) });
}

/** Returns whole weeks, so the first and the last can include days of the adjacent months. */
export function listMonthWeeks(date: LocalDate, firstWeekday: number): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  let week = listWeekDates(getMonthStart(date), firstWeekday);
  while (week.some((weekDate) => isSameMonth(weekDate, date))) {
    weeks.push(week);
    week = week.map((weekDate) => addDays(weekDate, DAYS_PER_WEEK));
  }
  return weeks;
}
