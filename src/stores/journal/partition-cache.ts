import { createAtom, observable, runInAction, type IObservableValue } from 'mobx';

import { sortNewestFirst, type Entry } from '../../domain/entries/entry';
import type { LocalDate } from '../../domain/time/local-date';
import type { EntryRepository } from '../../storage/entry-repository';

/** Loads day partitions on first use. Each day is a separate shallow observable. */
export class PartitionCache {
  private readonly partitions = new Map<LocalDate, IObservableValue<readonly Entry[]>>();
  private readonly datesAtom = createAtom('PartitionCache.dates');
  private dates: readonly LocalDate[] | undefined;

  constructor(private readonly repository: EntryRepository) {}

  listDates(): readonly LocalDate[] {
    this.datesAtom.reportObserved();
    this.dates ??= this.repository.listDates().sort().reverse();
    return this.dates;
  }

  getEntries(date: LocalDate): readonly Entry[] {
    return this.loadPartition(date).get();
  }

  setEntries(date: LocalDate, entries: readonly Entry[]): void {
    runInAction(() => {
      const partition = this.loadPartition(date);
      if (partition.get().length === 0 || entries.length === 0) {
        this.dates = undefined;
        this.datesAtom.reportChanged();
      }
      partition.set(entries);
    });
  }

  private loadPartition(date: LocalDate): IObservableValue<readonly Entry[]> {
    let partition = this.partitions.get(date);
    if (!partition) {
      const entries: readonly Entry[] = sortNewestFirst(this.repository.readDay(date));
      partition = observable.box(entries, { deep: false });
      this.partitions.set(date, partition);
    }
    return partition;
  }
}
