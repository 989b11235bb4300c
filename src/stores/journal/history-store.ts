import { action, compareShallow, computed, makeObservable, observableRef, runInAction } from 'mobx';

import type { Entry } from '../../domain/entries/entry';
import { EMPTY_FILTER, type EntryFilter } from '../../domain/entries/entry-filter';
import { buildHistoryRows, type HistoryRow } from '../../domain/entries/history-rows';
import { isDateInRange, type LocalDate } from '../../domain/time/local-date';
import type { RootStore } from '../root-store';
import { yieldToEventLoop } from '../yield-to-event-loop';

const INITIAL_DAY_COUNT = 7;
const BATCH_DAY_COUNT = 21;
const PAGE_ROW_COUNT = 40;

export type HistorySnapshot = Pick<HistoryStore, 'filter' | 'rows' | 'hasUnscannedDays'>;

/** The filtered, paginated rows of History. Reads days in batches, newest first. */
export class HistoryStore {
  filter: EntryFilter = EMPTY_FILTER;
  scannedDayCount = INITIAL_DAY_COUNT;
  private activeScanId = 0;

  constructor(private readonly root: Pick<RootStore, 'journal' | 'formatContext'>) {
    makeObservable<this, 'candidateDates' | 'dayRowsReader'>(this, {
      filter: observableRef,
      scannedDayCount: observableRef,
      candidateDates: computed,
      // Keeps its memoized rows while the tab is hidden and nothing observes them.
      dayRowsReader: computed({ keepAlive: true }),
      rows: computed({ equals: compareShallow }),
      hasUnscannedDays: computed,
      updateFilter: action,
    });
  }

  get rows(): HistoryRow[] {
    return this.candidateDates.slice(0, this.scannedDayCount).flatMap(this.dayRowsReader);
  }

  get hasUnscannedDays(): boolean {
    return this.scannedDayCount < this.candidateDates.length;
  }

  createSnapshot(): HistorySnapshot {
    return { filter: this.filter, rows: this.rows, hasUnscannedDays: this.hasUnscannedDays };
  }

  updateFilter(changes: Partial<EntryFilter>): void {
    this.filter = { ...this.filter, ...changes };
    this.scannedDayCount = INITIAL_DAY_COUNT;
    void this.scanDays(PAGE_ROW_COUNT);
  }

  loadNextPage(): Promise<void> {
    return this.scanDays(this.rows.length + PAGE_ROW_COUNT);
  }

  private get candidateDates(): readonly LocalDate[] {
    const { dateRange } = this.filter;
    const dates = this.root.journal.listDates();
    return dateRange ? dates.filter((date) => isDateInRange(date, dateRange)) : dates;
  }

  /** Memoizes by partition identity, so a save or a new batch filters only the affected days. */
  private get dayRowsReader(): (date: LocalDate) => HistoryRow[] {
    const { filter } = this;
    const { journal, formatContext } = this.root;
    const rowsByPartition = new WeakMap<readonly Entry[], HistoryRow[]>();
    return (date) => {
      const entries = journal.getEntries(date);
      const rows =
        rowsByPartition.get(entries) ?? buildHistoryRows(date, entries, filter, formatContext);
      rowsByPartition.set(entries, rows);
      return rows;
    };
  }

  /** Starting a scan cancels the previous one. */
  private async scanDays(targetRowCount: number): Promise<void> {
    const scanId = ++this.activeScanId;
    while (this.hasUnscannedDays && this.rows.length < targetRowCount) {
      await yieldToEventLoop();
      if (scanId !== this.activeScanId) return;
      runInAction(() => {
        this.scannedDayCount += BATCH_DAY_COUNT;
      });
    }
  }
}
