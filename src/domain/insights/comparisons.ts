import { range } from 'd3-array';

import type { FactorSeries, JournalSeries, Series } from './series';

export const MIN_PAIRED_DAY_COUNT = 30;
export const MIN_NON_MODAL_DAY_COUNT = 10;
const MAX_LAG_DAYS = 2;

/** One factor against one outcome at one lag. The arrays have one element per paired day. */
export interface Comparison {
  factorId: string;
  outcomeId: string;
  lagDays: number;
  /** The index of each outcome day, ascending. Its factor value is from `lagDays` earlier. */
  dayIndexes: number[];
  factorValues: number[];
  outcomeValues: number[];
  /** The least number of further paired days that would permit a test. 0 if it is testable. */
  missingDayCount: number;
}

function countNonModalValues(values: readonly number[]): number {
  const countsByValue = new Map<number, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return values.length - Math.max(0, ...countsByValue.values());
}

function createComparison(factor: FactorSeries, outcome: Series, lagDays: number): Comparison {
  const dayIndexes: number[] = [];
  const factorValues: number[] = [];
  const outcomeValues: number[] = [];
  for (let dayIndex = lagDays; dayIndex < outcome.values.length; dayIndex++) {
    const factorValue = factor.values[dayIndex - lagDays];
    const outcomeValue = outcome.values[dayIndex];
    if (typeof factorValue !== 'number' || typeof outcomeValue !== 'number') continue;
    dayIndexes.push(dayIndex);
    factorValues.push(factorValue);
    outcomeValues.push(outcomeValue);
  }
  return {
    factorId: factor.id,
    outcomeId: outcome.id,
    lagDays,
    dayIndexes,
    factorValues,
    outcomeValues,
    missingDayCount: Math.max(
      0,
      MIN_PAIRED_DAY_COUNT - dayIndexes.length,
      MIN_NON_MODAL_DAY_COUNT - countNonModalValues(factorValues),
      MIN_NON_MODAL_DAY_COUNT - countNonModalValues(outcomeValues),
    ),
  };
}

/** Pairs every factor with every outcome at each permitted lag. */
export function listComparisons({ factors, outcomes }: JournalSeries): Comparison[] {
  return factors.flatMap((factor) =>
    outcomes.flatMap((outcome) =>
      range(factor.minLagDays ?? 0, MAX_LAG_DAYS + 1).map((lagDays) =>
        createComparison(factor, outcome, lagDays),
      ),
    ),
  );
}
