import type { Entry } from './entry';

export type DayItem =
  | { type: 'entry'; key: string; entry: Entry }
  | { type: 'healthGroup'; key: string; entries: Entry[] };

/** Collapses two or more health-store entries of one day into a group after the other entries. */
export function buildDayItems(entries: readonly Entry[]): DayItem[] {
  const healthEntries = entries.filter((entry) => entry.source === 'health');
  const hasGroup = healthEntries.length > 1;
  const items = entries
    .filter((entry) => !hasGroup || entry.source !== 'health')
    .map((entry): DayItem => ({ type: 'entry', key: entry.id, entry }));
  return hasGroup
    ? [
        ...items,
        { type: 'healthGroup', key: `health/${healthEntries.at(-1)?.id}`, entries: healthEntries },
      ]
    : items;
}
