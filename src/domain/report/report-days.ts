import type { ReportDay } from './report';
import type { ReportOptions } from './report-options';
import { summarizeCalendarDay } from '../calendar/calendar-day';
import { getEntryDate, type Entry } from '../entries/entry';
import type { StepTotal } from '../health/step-total';
import { groupItems } from '../lists/group-items';
import { listDatesInRange, type DateRange } from '../time/local-date';

function applyOptions(entries: Entry[], { hasMood, hasNotes }: ReportOptions): Entry[] {
  const includedEntries = hasMood ? entries : entries.filter(({ kind }) => kind !== 'mood');
  if (hasNotes) return includedEntries;
  return includedEntries
    .filter(({ kind }) => kind !== 'note')
    .map((entry) => (entry.note === '' ? entry : { ...entry, note: '' }));
}

/** Returns one day per date of `range`. No section of a report sees what `options` exclude. */
export function listReportDays(
  range: DateRange,
  entries: readonly Entry[],
  stepTotals: readonly StepTotal[],
  options: ReportOptions,
): ReportDay[] {
  const entriesByDate = groupItems(entries, getEntryDate);
  const stepCountsByDate = new Map(stepTotals.map(({ date, stepCount }) => [date, stepCount]));
  return listDatesInRange(range).map((date) => {
    const dayEntries = entriesByDate.get(date) ?? [];
    return {
      date,
      isLogged: summarizeCalendarDay(dayEntries).isLogged,
      entries: applyOptions(dayEntries, options),
      stepCount: stepCountsByDate.get(date),
    };
  });
}
