import { sum } from 'd3-array';

import type { Observation } from './series';
import { getEntryDate, type Entry } from '../entries/entry';
import { groupItems } from '../lists/group-items';
import { getLocalTime } from '../time/zoned-timestamp';

export function createObservation(entry: Entry, value: number): Observation {
  const position = entry.kind === 'vitals' ? entry.position : undefined;
  return { date: getEntryDate(entry), time: getLocalTime(entry.occurredAt), value, position };
}

/** Skips the entries for which `getValue` returns undefined. */
export function listObservations(
  entries: readonly Entry[],
  getValue: (entry: Entry) => number | undefined,
): Observation[] {
  const observations: Observation[] = [];
  for (const entry of entries) {
    const value = getValue(entry);
    if (value !== undefined) observations.push(createObservation(entry, value));
  }
  return observations;
}

export function sumByDate(observations: readonly Observation[]): Observation[] {
  return [...groupItems(observations, ({ date }) => date)].map(([date, dayObservations]) => ({
    date,
    value: sum(dayObservations, ({ value }) => value),
  }));
}
