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
type DatesBySampleId = Map<string, readonly LocalDate[]>;

function addRows(datesBySampleId: DatesBySampleId, rows: readonly IndexRow[]): void {
  for (const { date, sampleIds } of rows) {
    const rowDates = [date];
    for (const sampleId of sampleIds)
      datesBySampleId.set(sampleId, datesBySampleId.get(sampleId)?.concat(date) ?? rowDates);
  }
}

function mergeRowsByDate(rows: readonly IndexRow[]): IndexRow[] {
  return [...groupItems(rows, (row) => row.date)].map(([date, dayRows]) => ({
    date,
    sampleIds: dayRows.flatMap((row) => row.sampleIds),
  }));
}

/**
 * Maps a sample id to the days that can hold its entry, in one partition per month. A health store
 * reports a deletion by id alone, often for a sample that was never imported, which would otherwise
 * take a scan of the whole journal.
 *
 * The index is append-only and written before the journal, so no interruption leaves an entry
 * unindexed.
 */
export class SampleDateIndex {
  private datesBySampleId: DatesBySampleId | undefined;

  constructor(private readonly storage: JsonStorage) {}

  listDates(sampleId: string): readonly LocalDate[] {
    return this.loadIndex().get(sampleId) ?? [];
  }

  /** Writes only the months that gain an id. Throws if a write fails. */
  addEntries(entries: readonly ImportedEntry[]): void {
    const addedRows = entries
      .filter((entry) => !this.listDates(entry.healthSampleId).includes(getEntryDate(entry)))
      .map((entry) => ({ date: getEntryDate(entry), sampleIds: [entry.healthSampleId] }));
    for (const [month, monthRows] of groupItems(addedRows, (row) => getMonth(row.date))) {
      const key = PARTITION_KEY_PREFIX + month;
      this.storage.writeValue(key, mergeRowsByDate([...this.readRows(key), ...monthRows]));
      addRows(this.loadIndex(), monthRows);
    }
  }

  private loadIndex(): DatesBySampleId {
    if (!this.datesBySampleId) {
      this.datesBySampleId = new Map();
      for (const key of this.storage.listKeys(PARTITION_KEY_PREFIX))
        addRows(this.datesBySampleId, this.readRows(key));
    }
    return this.datesBySampleId;
  }

  private readRows(key: string): IndexRow[] {
    return this.storage.readList(key, indexRowSchema) ?? [];
  }
}
