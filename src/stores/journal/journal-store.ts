import { runInAction } from 'mobx';

import { PartitionCache } from './partition-cache';
import { entrySchema, getEntryDate, sortNewestFirst, type Entry } from '../../domain/entries/entry';
import { groupItems } from '../../domain/lists/group-items';
import { listDatesInRange, type DateRange, type LocalDate } from '../../domain/time/local-date';
import type { Unsubscribe } from '../../services/app-lifecycle';
import type { CrashReporter } from '../../services/crash-reporter';
import type { EntryRepository } from '../../storage/entry-repository';

/** An addition has no `previousEntry`; a deletion has no `entry`. */
export interface EntryChange {
  previousEntry?: Entry;
  entry?: Entry;
}

function mergeEntries(
  entries: readonly Entry[],
  savedEntries: readonly Entry[],
  deletedEntries: readonly Entry[],
): Entry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const entry of deletedEntries) entriesById.delete(entry.id);
  for (const entry of savedEntries) entriesById.set(entry.id, entry);
  return sortNewestFirst(entriesById.values());
}

/** All entries. Reads are observable. A failed write throws and leaves its day unchanged. */
export class JournalStore {
  private readonly cache: PartitionCache;
  private readonly changeListeners = new Set<(change: EntryChange) => void>();

  constructor(
    private readonly repository: EntryRepository,
    private readonly crashReporter: CrashReporter,
  ) {
    this.cache = new PartitionCache(repository);
  }

  /** Returns the dates that have entries, newest first. Lists every storage key: not for launch. */
  listDates(): readonly LocalDate[] {
    return this.cache.listDates();
  }

  /** Returns newest first. The array keeps its identity until that day changes. */
  getEntries(date: LocalDate): readonly Entry[] {
    return this.cache.getEntries(date);
  }

  /** Returns oldest first. */
  getEntriesInRange(range: DateRange): Entry[] {
    return listDatesInRange(range).flatMap((date) => this.getEntries(date).toReversed());
  }

  findEntry(date: LocalDate, id: string): Entry | undefined {
    return this.getEntries(date).find((entry) => entry.id === id);
  }

  /** Validates and upserts one entry. `storedDate` is the day that holds its previous version. */
  saveEntry(uncheckedEntry: Entry, storedDate: LocalDate = getEntryDate(uncheckedEntry)): void {
    const entry = entrySchema.parse(uncheckedEntry);
    const previousEntry = this.findEntry(storedDate, entry.id);
    if (previousEntry && storedDate !== getEntryDate(entry)) this.moveEntry(previousEntry, entry);
    else this.updateDay(getEntryDate(entry), [entry], []);
    this.notifyListeners({ previousEntry, entry });
  }

  deleteEntry(entry: Entry): void {
    this.updateDay(getEntryDate(entry), [], [entry]);
    this.notifyListeners({ previousEntry: entry });
  }

  /**
   * Writes each affected day once, for sync, import and restore. The caller has validated
   * `savedEntries` with `entrySchema`. Change listeners are not called. To move an entry to another
   * day, use `moveEntry`.
   */
  applyBatch(savedEntries: readonly Entry[], deletedEntries: readonly Entry[] = []): void {
    const savedByDate = groupItems(savedEntries, getEntryDate);
    const deletedByDate = groupItems(deletedEntries, getEntryDate);
    runInAction(() => {
      for (const date of new Set([...savedByDate.keys(), ...deletedByDate.keys()])) {
        this.updateDay(date, savedByDate.get(date) ?? [], deletedByDate.get(date) ?? []);
      }
    });
  }

  /** Calls `listener` after each successful `saveEntry` and `deleteEntry`. It must not throw. */
  addChangeListener(listener: (change: EntryChange) => void): Unsubscribe {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private notifyListeners(change: EntryChange): void {
    for (const listener of this.changeListeners) listener(change);
  }

  private updateDay(
    date: LocalDate,
    savedEntries: readonly Entry[],
    deletedEntries: readonly Entry[],
  ): void {
    const entries = mergeEntries(this.getEntries(date), savedEntries, deletedEntries);
    this.repository.writeDay(date, entries);
    this.cache.setEntries(date, entries);
  }

  /** Replaces `previousEntry` with a validated `entry` on another day, without calling listeners. */
  moveEntry(previousEntry: Entry, entry: Entry): void {
    const sourceDate = getEntryDate(previousEntry);
    const destinationDate = getEntryDate(entry);
    const sourceEntries = mergeEntries(this.getEntries(sourceDate), [], [previousEntry]);
    const destinationEntries = mergeEntries(this.getEntries(destinationDate), [entry], []);

    this.repository.beginMove(
      { entryId: entry.id, sourceDate, destinationDate },
      destinationEntries,
    );
    try {
      this.repository.completePendingMove();
    } catch (error) {
      // The move has taken effect, and the next write repeats this cleanup.
      this.crashReporter.recordError(error);
    }
    runInAction(() => {
      this.cache.setEntries(destinationDate, destinationEntries);
      this.cache.setEntries(sourceDate, sourceEntries);
    });
  }
}
