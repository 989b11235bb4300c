import { max } from 'd3-array';
import { compareStructural } from 'mobx';

import { getEntryDate, type Entry } from '../../domain/entries/entry';
import { IMPORT_DAY_COUNT } from '../../domain/health/health-connection';
import { vitalTypeSchema, type VitalType } from '../../domain/health/health-sample';
import {
  formatLatestVital,
  type LatestValue,
  type LatestVitalDates,
} from '../../domain/health/latest-vitals';
import { formatRelativeDate } from '../../domain/locale/format-date';
import { addDays, type LocalDate } from '../../domain/time/local-date';
import type { VitalsEntry } from '../../domain/vitals/vitals-entry';
import { createLatestVitalDatesRepository } from '../../storage/health-repositories';
import { PersistedValue } from '../persisted-value';
import type { RootStore } from '../root-store';

function isImportedVital(entry: Entry, type: VitalType): entry is VitalsEntry {
  return entry.kind === 'vitals' && entry.source === 'health' && entry[type] !== undefined;
}

/**
 * The newest imported value of each type within IMPORT_DAY_COUNT days. The day of each value is
 * stored, so a lookup reads one partition per type.
 */
export class LatestVitalsStore {
  private readonly dates: PersistedValue<LatestVitalDates>;

  constructor(
    private readonly root: Pick<RootStore, 'storageStatus' | 'device' | 'journal' | 'stepTotals'>,
  ) {
    this.dates = new PersistedValue(createLatestVitalDatesRepository(root.storageStatus.storage));
  }

  listValues(): LatestValue[] {
    const { lastTickMs, locale } = this.root.device;
    const vitalValues = vitalTypeSchema.options.map((type) => {
      const entry = this.findLatestEntry(type, this.dates.value[type]);
      return entry && formatLatestVital(type, entry, lastTickMs, locale);
    });
    return [...vitalValues, this.findStepValue()].filter((value) => value !== undefined);
  }

  /** Call after imported entries are saved or deleted. Throws if the write fails. */
  updateDates(savedEntries: readonly Entry[]): void {
    const dates: LatestVitalDates = {};
    for (const type of vitalTypeSchema.options) {
      const savedDates = savedEntries
        .filter((entry) => isImportedVital(entry, type))
        .map(getEntryDate);
      const endDate = max([this.dates.value[type], ...savedDates], (date) => date);
      const entry = this.findLatestEntry(type, endDate);
      if (entry) dates[type] = getEntryDate(entry);
    }
    if (!compareStructural(dates, this.dates.value)) this.dates.setValue(dates);
  }

  /** Scans backward from `endDate`, which holds the result unless that entry was just deleted. */
  private findLatestEntry(
    type: VitalType,
    endDate: LocalDate | undefined,
  ): VitalsEntry | undefined {
    const { device, journal } = this.root;
    const startDate = addDays(device.today, -IMPORT_DAY_COUNT);
    for (let date = endDate; date && date >= startDate; date = addDays(date, -1)) {
      const latestEntry = journal.getEntries(date).find((entry) => isImportedVital(entry, type));
      if (latestEntry) return latestEntry;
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
