import { least, mean } from 'd3-array';
import { studentt } from 'jstat';

import { listComparisons, type Comparison } from './comparisons';
import { estimateEffect } from './estimate-effect';
import type { JournalSeries } from './series';
import { groupItems } from '../lists/group-items';
import { addDays, getWeekday, type LocalDate } from '../time/local-date';

const FAMILY_WISE_ERROR_RATE = 0.04;
const CONFIDENCE_LEVEL = 0.95;
/** The displayed group means must show at least this fraction of the adjusted effect. */
const MIN_UNADJUSTED_RATIO = 0.5;

export interface DayGroup {
  /** The dates of the outcome, oldest first. */
  dates: LocalDate[];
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
  return {
    dates: dayIndexes.filter(isInGroup).map((dayIndex) => addDays(startDate, dayIndex)),
    mean: mean(outcomeValues.filter(isInGroup)) ?? NaN,
  };
}

function testComparison(
  comparison: Comparison,
  startDate: LocalDate,
  significanceLevel: number,
): Pattern | undefined {
  const estimate = estimateEffect(comparison, getWeekday(startDate));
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

/** Tests the comparisons that have enough days, with a Bonferroni correction over all of them. */
export function selectPatterns(
  comparisons: readonly Comparison[],
  startDate: LocalDate,
): Pattern[] {
  const testableComparisons = comparisons.filter(({ missingDayCount }) => missingDayCount === 0);
  const significanceLevel = FAMILY_WISE_ERROR_RATE / testableComparisons.length;
  const patternsByPair = groupItems(
    testableComparisons.flatMap(
      (comparison) => testComparison(comparison, startDate, significanceLevel) ?? [],
    ),
    ({ factorId, outcomeId }) => JSON.stringify([factorId, outcomeId]),
  );
  return [...patternsByPair.values()]
    .flatMap((patterns) => least(patterns, ({ pValue }) => pValue) ?? [])
    .sort((left, right) => left.pValue - right.pValue);
}

/**
 * Returns at most one lag per factor and outcome, smallest p-value first.
 * docs/insights-method.md describes the method.
 */
export function findPatterns(series: JournalSeries): Pattern[] {
  return selectPatterns(listComparisons(series), series.startDate);
}
