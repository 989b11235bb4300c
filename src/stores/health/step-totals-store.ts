import { runInAction } from 'mobx';

import type { StepTotal } from '../../domain/health/step-total';
import { groupItems } from '../../domain/lists/group-items';
import {
  isDateInRange,
  listDatesInRange,
  type DateRange,
  type LocalDate,
} from '../../domain/time/local-date';
import { getMonth } from '../../domain/time/month';
import type { StepTotalRepository } from '../../storage/step-total-repository';
import { PersistedValue } from '../persisted-value';

/** Daily step totals. Reads are observable and load only the months that they cover. */
export class StepTotalsStore {
  private readonly partitions = new Map<string, PersistedValue<readonly StepTotal[]>>();

  constructor(private readonly repository: StepTotalRepository) {}

  findTotal(date: LocalDate): StepTotal | undefined {
    return this.loadPartition(getMonth(date)).value.find((total) => total.date === date);
  }

  /** Returns oldest first. */
  getTotalsInRange(range: DateRange): StepTotal[] {
    return [...new Set(listDatesInRange(range).map(getMonth))]
      .flatMap((month) => this.loadPartition(month).value)
      .filter((total) => isDateInRange(total.date, range));
  }

  /** Returns oldest first. Lists every storage key: not for launch. */
  listTotals(): StepTotal[] {
    return this.repository
      .listMonths()
      .sort()
      .flatMap((month) => this.loadPartition(month).value);
  }

  /** Upserts by date and writes each affected month once. Throws if a write fails. */
  saveTotals(totals: readonly StepTotal[]): void {
    runInAction(() => {
      for (const [month, monthTotals] of groupItems(totals, (total) => getMonth(total.date))) {
        const partition = this.loadPartition(month);
        const totalsByDate = new Map(
          [...partition.value, ...monthTotals].map((total) => [total.date, total]),
        );
        partition.setValue(
          [...totalsByDate.values()].sort((left, right) => (left.date < right.date ? -1 : 1)),
        );
      }
    });
  }

  /** Saves each total that is new or has a later `updatedAt` than the stored one. */
  mergeTotals(totals: readonly StepTotal[]): void {
    this.saveTotals(
      totals.filter((total) => {
        const storedTotal = this.findTotal(total.date);
        return !storedTotal || Date.parse(total.updatedAt) > Date.parse(storedTotal.updatedAt);
      }),
    );
  }

  private loadPartition(month: string): PersistedValue<readonly StepTotal[]> {
    let partition = this.partitions.get(month);
    if (!partition) {
      partition = new PersistedValue(this.repository.openPartition(month));
      this.partitions.set(month, partition);
    }
    return partition;
  }
}
