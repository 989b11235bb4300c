import { ENTRY_KINDS, getEntryDate, type Entry, type EntryKind } from '../entries/entry';
import { formatCount } from '../locale/format-number';
import { visitItems, type Task } from '../tasks/task';
import type { DateRange } from '../time/local-date';

export interface EntrySummary {
  entryCount: number;
  /** Undefined if there is no entry. */
  dateRange: DateRange | undefined;
  /** The kinds that occur, most frequent first. */
  kindCounts: { kind: EntryKind; entryCount: number }[];
}

export function* summarizeEntries(entries: readonly Entry[]): Task<EntrySummary> {
  const countsByKind = new Map<EntryKind, number>();
  let dateRange: DateRange | undefined;
  yield* visitItems(entries, (entry) => {
    const date = getEntryDate(entry);
    dateRange ??= { startDate: date, endDate: date };
    if (date < dateRange.startDate) dateRange.startDate = date;
    if (date > dateRange.endDate) dateRange.endDate = date;
    countsByKind.set(entry.kind, (countsByKind.get(entry.kind) ?? 0) + 1);
  });
  const kindCounts = ENTRY_KINDS.map((kind) => ({ kind, entryCount: countsByKind.get(kind) ?? 0 }))
    .filter(({ entryCount }) => entryCount > 0)
    .sort((left, right) => right.entryCount - left.entryCount);
  return { entryCount: entries.length, dateRange, kindCounts };
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}
