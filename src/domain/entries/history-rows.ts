import { buildDayItems, type DayItem } from './day-items';
import type { Entry } from './entry';
import { filterEntries, type EntryFilter } from './entry-filter';
import { joinTextParts, type FormatContext } from './entry-text';
import { computeDailyTotals } from '../intake/daily-totals';
import { formatShortAmount } from '../intake/units';
import type { LocalDate } from '../time/local-date';

export type HistoryRow =
  | { type: 'dayHeader'; key: string; date: LocalDate; totalsText: string }
  | { type: 'dayItem'; key: string; item: DayItem; isFirst: boolean; isLast: boolean };

function formatDailyTotals(entries: readonly Entry[], context: FormatContext): string {
  const { fluidMl, sodiumMg } = computeDailyTotals(entries);
  return joinTextParts([
    fluidMl !== undefined && formatShortAmount(fluidMl, context.fluidUnit, context.locale),
    sodiumMg !== undefined && formatShortAmount(sodiumMg, context.saltUnit, context.locale),
  ]);
}

/** Returns no rows if nothing matches. The header totals cover the whole day, whatever the filter. */
export function buildHistoryRows(
  date: LocalDate,
  entries: readonly Entry[],
  filter: EntryFilter,
  context: FormatContext,
): HistoryRow[] {
  const items = buildDayItems(filterEntries(entries, filter, context));
  if (items.length === 0) return [];
  const itemRows = items.map((item, index): HistoryRow => ({
    type: 'dayItem',
    key: `${date}/${item.key}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [
    { type: 'dayHeader', key: date, date, totalsText: formatDailyTotals(entries, context) },
    ...itemRows,
  ];
}
