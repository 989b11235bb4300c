import { least, mean } from 'd3-array';
import { studentt } from 'jstat';

import { listComparisons, type Comparison } from './comparisons';
import { estimateEffect, estimateOutcomeAutocorrelation } from './estimate-effect';
import type { JournalSeries, Series } from './series';
import { groupItems } from '../lists/group-items';
import { addDays, type LocalDate } from '../time/local-date';

/** Below the 5% target for false patterns, because the p-values are approximate. */
const FAMILY_WISE_ERROR_RATE = 0.04;
const CONFIDENCE_LEVEL = 0.95;
/** The displayed group means must show at least this fraction of the adjusted effect. */
const MIN_UNADJUSTED_RATIO = 0.5;

export interface DayGroup {
  /** The dates of the outcome, oldest first. */
  dates: LocalDate[];
  /** The outcome on each of `dates`. */
  values: number[];
  mean: number;
}

export interface Pattern {
  factorId: string;
  outcomeId: string;
  lagDays: number;
  /** The difference between the groups, adjusted for trend, weekends and autocorrelation. */
  effect: number;
  /** Half the width of the 95% confidence interval around `effect`. */
  marginOfError: number;
  /** Two-sided, before the correction for multiple tests. */
  pValue: number;
  exposedGroup: DayGroup;
  unexposedGroup: DayGroup;
}

function summarizeGroup(
  { dayIndexes, factorValues, outcomeValues }: Comparison,
  factorValue: number,
  startDate: LocalDate,
): DayGroup {
  const isInGroup = (_: number, index: number): boolean => factorValues[index] === factorValue;
  const values = outcomeValues.filter(isInGroup);
  return {
    dates: dayIndexes.filter(isInGroup).map((dayIndex) => addDays(startDate, dayIndex)),
    values,
    mean: mean(values) ?? NaN,
  };
}

function testComparison(
  comparison: Comparison,
  autocorrelation: number,
  startDate: LocalDate,
  significanceLevel: number,
): Pattern | undefined {
  const estimate = estimateEffect(comparison, autocorrelation, startDate);
  if (!estimate) return undefined;
  const { effect, standardError, degreesOfFreedom } = estimate;
  const pValue = 2 * studentt.sf(Math.abs(effect) / standardError, degreesOfFreedom);
  if (pValue > significanceLevel) return undefined;

  const exposedGroup = summarizeGroup(comparison, 1, startDate);
  const unexposedGroup = summarizeGroup(comparison, 0, startDate);
  if ((exposedGroup.mean - unexposedGroup.mean) / effect < MIN_UNADJUSTED_RATIO) return undefined;

  return {
    factorId: comparison.factorId,
    outcomeId: comparison.outcomeId,
    lagDays: comparison.lagDays,
    effect,
    marginOfError: standardError * studentt.inv((1 + CONFIDENCE_LEVEL) / 2, degreesOfFreedom),
    pValue,
    exposedGroup,
    unexposedGroup,
  };
}

/** Keeps the lag with the smallest p-value for each factor. `patterns` share one outcome. */
function selectStrongestLags(patterns: readonly Pattern[]): Pattern[] {
  return [...groupItems(patterns, ({ factorId }) => factorId).values()].flatMap(
    (factorPatterns) => least(factorPatterns, ({ pValue }) => pValue) ?? [],
  );
}

/**
 * Tests the comparisons that have enough days, with a Bonferroni correction over all of them.
 * Returns at most one lag per factor and outcome, smallest p-value first.
 * docs/insights-method.md describes the method.
 */
export function findPatterns(series: JournalSeries): Pattern[] {
  const { startDate, outcomes } = series;
  const comparisons = listComparisons(series);
  const testableComparisons = comparisons.filter(({ missingDayCount }) => missingDayCount === 0);
  const comparisonsByOutcomeId = groupItems(testableComparisons, ({ outcomeId }) => outcomeId);
  const significanceLevel = FAMILY_WISE_ERROR_RATE / testableComparisons.length;

  function testOutcome(outcome: Series): Pattern[] {
    const outcomeComparisons = comparisonsByOutcomeId.get(outcome.id);
    if (!outcomeComparisons) return [];
    const autocorrelation = estimateOutcomeAutocorrelation(outcome, startDate);
    return outcomeComparisons.flatMap(
      (comparison) =>
        testComparison(comparison, autocorrelation, startDate, significanceLevel) ?? [],
    );
  }

  return outcomes
    .flatMap((outcome) => selectStrongestLags(testOutcome(outcome)))
    .sort((left, right) => left.pValue - right.pValue);
}
