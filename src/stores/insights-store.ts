import { action, computed, makeObservable, observableRef, reaction } from 'mobx';

import type { RootStore } from './root-store';
import { yieldToEventLoop } from './yield-to-event-loop';
import {
  analyzePatterns,
  PATTERN_DAY_COUNT,
  type PatternAnalysis,
} from '../domain/insights/analyze-patterns';
import type { FormattedPattern } from '../domain/insights/format-pattern';
import { hasRegularCheckIns, type JournalDay } from '../domain/insights/journal-day';
import { countSymptoms, type SymptomCounts } from '../domain/insights/symptom-counts';
import { compareWeeks, type WeeklyComparison } from '../domain/insights/weekly-comparison';
import {
  addDays,
  createTrailingRange,
  listDatesInRange,
  type DateRange,
  type LocalDate,
} from '../domain/time/local-date';

const BATCH_DAY_COUNT = 30;

export interface Insights {
  patternAnalysis: PatternAnalysis;
  hasRegularCheckIns: boolean;
  weeklyComparisons: WeeklyComparison[];
  symptomCounts: SymptomCounts[];
}

type InsightsState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; insights: Insights };

/**
 * Computes insights on request. Screens observe the snapshot in `state` and not the journal, so a
 * save only marks the cached analysis as stale.
 */
export class InsightsStore {
  state: InsightsState = { status: 'loading' };

  constructor(
    private readonly root: Pick<
      RootStore,
      'services' | 'device' | 'settings' | 'journal' | 'stepTotals' | 'formatContext'
    >,
  ) {
    makeObservable<this, 'patternAnalysis' | 'setState'>(this, {
      state: observableRef,
      patternAnalysis: computed({ keepAlive: true }),
      setState: action,
    });
  }

  /** Ends yesterday, because the current day is unfinished. */
  get patternRange(): DateRange {
    return createTrailingRange(addDays(this.root.device.today, -1), PATTERN_DAY_COUNT);
  }

  /** Returns the patterns in `patternRange`, computing them now unless they are cached. */
  listPatterns(): FormattedPattern[] {
    // A computed caches an exception, so a storage read must fail before it is evaluated.
    this.readDays();
    return this.patternAnalysis.patterns;
  }

  /** Yields before any work. The previous snapshot stays in `state` until the new one is ready. */
  async loadInsights(): Promise<void> {
    if (this.state.status === 'failed') this.clearInsights();
    try {
      await this.preloadDays();
      await yieldToEventLoop();
      this.setState({ status: 'ready', insights: this.computeInsights() });
    } catch (error) {
      this.root.services.crashReporter.recordError(error);
      this.setState({ status: 'failed' });
    }
  }

  /** Loads the insights now, after each journal change and on a new day. Returns a disposer. */
  watchInsights(): () => void {
    const { device, journal } = this.root;
    const reloadInsights = (): void => void this.loadInsights();
    const removeListener = journal.addChangeListener(reloadInsights);
    const disposeReaction = reaction(() => device.today, reloadInsights, { fireImmediately: true });
    return () => {
      removeListener();
      disposeReaction();
    };
  }

  clearInsights(): void {
    this.setState({ status: 'loading' });
  }

  private get patternAnalysis(): PatternAnalysis {
    const { settings, formatContext } = this.root;
    const { startDate } = this.patternRange;
    return analyzePatterns(this.readDays(), startDate, settings.value, formatContext);
  }

  private computeInsights(): Insights {
    const { device, journal, formatContext } = this.root;
    const days = this.readDays();
    const countRange = createTrailingRange(device.today, PATTERN_DAY_COUNT);
    return {
      patternAnalysis: this.patternAnalysis,
      hasRegularCheckIns: hasRegularCheckIns(days),
      weeklyComparisons: compareWeeks(days, formatContext),
      symptomCounts: countSymptoms(journal.getEntriesInRange(countRange), formatContext),
    };
  }

  private readDays(): JournalDay[] {
    return listDatesInRange(this.patternRange).map((date) => this.readDay(date));
  }

  private readDay(date: LocalDate): JournalDay {
    const { journal, stepTotals } = this.root;
    return { entries: journal.getEntries(date), stepCount: stepTotals.findTotal(date)?.stepCount };
  }

  /** Fills the partition caches in batches. */
  private async preloadDays(): Promise<void> {
    for (const [dayIndex, date] of listDatesInRange(this.patternRange).entries()) {
      if (dayIndex % BATCH_DAY_COUNT === 0) await yieldToEventLoop();
      this.readDay(date);
    }
  }

  private setState(state: InsightsState): void {
    this.state = state;
  }
}
