import { max } from 'd3-array';
import { compareStructural } from 'mobx';

import type { Entry } from '../../domain/entries/entry';
import { IMPORT_DAY_COUNT } from '../../domain/health/health-connection';
import { vitalTypeSchema, type VitalType } from '../../domain/health/health-sample';
import {
  formatLatestVital,
  type LatestValue,
  type LatestVital,
  type LatestVitals,
} from '../../domain/health/latest-vitals';
import { formatRelativeDate } from '../../domain/locale/format-date';
import { addDays, type LocalDate } from '../../domain/time/local-date';
import { getLocalDate } from '../../domain/time/zoned-timestamp';
import type { VitalsEntry } from '../../domain/vitals/vitals-entry';
import { createLatestVitalsRepository } from '../../storage/health-repositories';
import { PersistedValue } from '../persisted-value';
import type { RootStore } from '../root-store';

function isImportedVital(entry: Entry, type: VitalType): entry is VitalsEntry {
  return entry.kind === 'vitals' && entry.source === 'health' && entry[type] !== undefined;
}

/**
 * The newest imported value of each type within IMPORT_DAY_COUNT days. The values are stored apart
 * from the journal, so showing them reads no day partition.
 */
export class LatestVitalsStore {
  private readonly vitals: PersistedValue<LatestVitals>;

  constructor(
    private readonly root: Pick<RootStore, 'storageStatus' | 'device' | 'journal' | 'stepTotals'>,
  ) {
    this.vitals = new PersistedValue(createLatestVitalsRepository(root.storageStatus.storage));
  }

  listValues(): LatestValue[] {
    const { lastTickMs, locale } = this.root.device;
    const vitalValues = vitalTypeSchema.options.map((type) => {
      const vital = this.vitals.value[type];
      if (!vital || getLocalDate(vital.occurredAt) < this.startDate) return undefined;
      return formatLatestVital(type, vital, lastTickMs, locale);
    });
    return [...vitalValues, this.findStepValue()].filter((value) => value !== undefined);
  }

  /** Call after imported entries are saved or deleted. Throws if the write fails. */
  updateVitals(savedEntries: readonly Entry[]): void {
    const vitals: LatestVitals = {};
    for (const type of vitalTypeSchema.options) {
      const candidates = [
        this.vitals.value[type],
        ...savedEntries.filter((entry) => isImportedVital(entry, type)),
      ];
      const endDate = max(
        candidates,
        (candidate) => candidate && getLocalDate(candidate.occurredAt),
      );
      const vital = endDate && this.findLatestVital(type, endDate);
      if (vital) vitals[type] = vital;
    }
    if (!compareStructural(vitals, this.vitals.value)) this.vitals.setValue(vitals);
  }

  private get startDate(): LocalDate {
    return addDays(this.root.device.today, -IMPORT_DAY_COUNT);
  }

  /** Scans backward from `endDate`, which holds the result unless that entry was just deleted. */
  private findLatestVital(type: VitalType, endDate: LocalDate): LatestVital | undefined {
    for (let date = endDate; date >= this.startDate; date = addDays(date, -1)) {
      const latestEntry = this.root.journal
        .getEntries(date)
        .find((entry) => isImportedVital(entry, type));
      const value = latestEntry?.[type];
      if (latestEntry && value !== undefined) return { occurredAt: latestEntry.occurredAt, value };
    }
    return undefined;
  }

  private findStepValue(): LatestValue | undefined {
    const { today, locale } = this.root.device;
    const { stepTotals } = this.root;
    const total = stepTotals.findTotal(today) ?? stepTotals.findTotal(addDays(today, -1));
    if (!total) return undefined;
    const ageText = formatRelativeDate(total.date, today, locale);
    return { type: 'steps', label: 'Steps', valueText: String(total.stepCount), ageText };
  }
}
