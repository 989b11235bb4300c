import type { JsonStorage } from './json-storage';
import { createListRepository, type Repository } from './repository';
import { stepTotalSchema, type StepTotal } from '../domain/health/step-total';

const PARTITION_KEY_PREFIX = 'stepTotals/';

/** Stores step totals in one partition per month (`YYYY-MM`). */
export class StepTotalRepository {
  constructor(private readonly storage: JsonStorage) {}

  listMonths(): string[] {
    return this.storage
      .listKeys(PARTITION_KEY_PREFIX)
      .map((key) => key.slice(PARTITION_KEY_PREFIX.length));
  }

  openPartition(month: string): Repository<readonly StepTotal[]> {
    return createListRepository(this.storage, PARTITION_KEY_PREFIX + month, stepTotalSchema);
  }
}
