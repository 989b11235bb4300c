import { action, makeObservable, observableRef } from 'mobx';

import type { RootStore } from './root-store';
import type { Symptom } from '../domain/symptoms/symptom';
import { createTrailingRange } from '../domain/time/local-date';
import { buildTrends, type Trend } from '../domain/trends/build-trends';
import { findMostSevereSymptom } from '../domain/trends/find-most-severe-symptom';
import type { Position } from '../domain/vitals/measurements';

const DEFAULT_DAY_COUNT = 30;

interface TrendSelection {
  dayCount: number;
  /** Undefined selects all positions. */
  position?: Position;
  /** Undefined selects the most severe recent symptom. */
  symptomId?: string;
}

/** The range and filters of the Trends tab. */
export class TrendsStore {
  selection: TrendSelection = { dayCount: DEFAULT_DAY_COUNT };

  constructor(
    private readonly root: Pick<
      RootStore,
      'device' | 'journal' | 'settings' | 'stepTotals' | 'symptoms'
    >,
  ) {
    makeObservable(this, { selection: observableRef, updateSelection: action });
  }

  updateSelection(changes: Partial<TrendSelection>): void {
    this.selection = { ...this.selection, ...changes };
  }

  /** Not a MobX computed, because an observed computed is re-evaluated during each save. */
  computeTrends(): Trend[] {
    const { device, journal, settings, stepTotals } = this.root;
    const range = createTrailingRange(device.today, this.selection.dayCount);
    return buildTrends({
      entries: journal.getEntriesInRange(range),
      stepTotals: stepTotals.getTotalsInRange(range),
      range,
      settings: settings.value,
      symptom: this.resolveSymptom(),
      position: this.selection.position,
    });
  }

  /** Ranks over the default range first, so that changing the range keeps the same symptom. */
  private resolveSymptom(): Symptom | undefined {
    const { symptoms } = this.root;
    return (
      symptoms.findItem(this.selection.symptomId) ??
      this.findRecentSymptom(DEFAULT_DAY_COUNT) ??
      this.findRecentSymptom(this.selection.dayCount) ??
      symptoms.activeItems[0] ??
      symptoms.archivedItems[0]
    );
  }

  private findRecentSymptom(dayCount: number): Symptom | undefined {
    const { device, journal, symptoms } = this.root;
    const entries = journal.getEntriesInRange(createTrailingRange(device.today, dayCount));
    return findMostSevereSymptom(symptoms.activeItems, entries);
  }
}
