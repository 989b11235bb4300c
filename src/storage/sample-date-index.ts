import { z } from 'zod';

import type { JsonStorage } from './json-storage';
import { getEntryDate } from '../domain/entries/entry';
import type { ImportedEntry } from '../domain/health/imported-entry';
import { groupItems } from '../domain/lists/group-items';
import { localDateSchema, type LocalDate } from '../domain/time/local-date';
import { getMonth } from '../domain/time/month';

const PARTITION_KEY_PREFIX = 'health/sampleDates/';

const indexRowSchema = z.object({ date: localDateSchema, sampleIds: z.array(z.string()) });

type IndexRow = z.infer<typeof indexRowSchema>;

function addRows(dates: Map<string, LocalDate>, rows: readonly IndexRow[]): Map<string, LocalDate> {
  for (const { date, sampleIds } of rows) {
    for (const sampleId of sampleIds) dates.set(sampleId, date);
  }
  return dates;
}

/**
 * Maps a sample id to the day of its entry, in one partition per month. A health store reports a
 * deletion by id alone, often for a sample that was never imported, which would otherwise take a
 * scan of the whole journal. The id of a deleted entry stays in the index.
 */
export class SampleDateIndex {
  private datesBySampleId: Map<string, LocalDate> | undefined;

  constructor(private readonly storage: JsonStorage) {}

  findDate(sampleId: string): LocalDate | undefined {
    return this.loadDates().get(sampleId);
  }

  /** Writes only the months in which a date changes. Throws if a write fails. */
  addEntries(entries: readonly ImportedEntry[]): void {
    const changedEntries = entries.filter(
      (entry) => this.findDate(entry.healthSampleId) !== getEntryDate(entry),
    );
    const changedIds = new Set(changedEntries.map((entry) => entry.healthSampleId));
    const addedRows = [...groupItems(changedEntries, getEntryDate)].map(([date, dayEntries]) => ({
      date,
      sampleIds: dayEntries.map((entry) => entry.healthSampleId),
    }));
    const previousDates = [...changedIds].flatMap((sampleId) => this.findDate(sampleId) ?? []);
    const changedDates = [...previousDates, ...addedRows.map((row) => row.date)];

    for (const month of new Set(changedDates.map(getMonth))) {
      const key = PARTITION_KEY_PREFIX + month;
      const keptRows = this.readRows(key).map(({ date, sampleIds }) => ({
        date,
        sampleIds: sampleIds.filter((sampleId) => !changedIds.has(sampleId)),
      }));
      this.writeRows(key, [...keptRows, ...addedRows.filter((row) => getMonth(row.date) === month)]);
    }
    if (this.datesBySampleId) addRows(this.datesBySampleId, addedRows);
  }

  private loadDates(): Map<string, LocalDate> {
    this.datesBySampleId ??= addRows(
      new Map(),
      this.storage.listKeys(PARTITION_KEY_PREFIX).flatMap((key) => this.readRows(key)),
    );
    return this.datesBySampleId;
  }

  private readRows(key: string): IndexRow[] {
    return this.storage.readList(key, indexRowSchema) ?? [];
  }

  private writeRows(key: string, rows: readonly IndexRow[]): void {
    const mergedRows = [...groupItems(rows, (row) => row.date)].map(([date, dayRows]) => ({
      date,
      sampleIds: dayRows.flatMap((row) => row.sampleIds),
    }));
    this.storage.writeValue(key, mergedRows);
  }
}
