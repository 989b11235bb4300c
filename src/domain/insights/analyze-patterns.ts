import { max, min } from 'd3-array';

import { listComparisons, MIN_PAIRED_DAY_COUNT, type Comparison } from './comparisons';
import { buildFactors, type Factor, type IntakeTargets } from './factors';
import { findPatterns, type Pattern } from './find-patterns';
import { formatPattern, type FormattedPattern } from './format-pattern';
import type { JournalDay } from './journal-day';
import { buildOutcomes, type Outcome } from './outcomes';
import type { Series } from './series';
import type { FormatContext } from '../entries/entry-text';
import type { LocalDate } from '../time/local-date';

export const PATTERN_DAY_COUNT = 90;

/** How much data a set of comparisons has. */
export interface Coverage {
  /** The number of days in the largest comparison. */
  pairedDayCount: number;
  /** The least number of further days that would permit a test. 0 if a test was made. */
  missingDayCount: number;
}

interface FactorCoverage extends Coverage, Pick<Factor, 'id' | 'kind' | 'name'> {
  hasPattern: boolean;
  /** The outcomes that were tested against this factor and showed no pattern. */
  inconclusiveOutcomeNames: string[];
}

type OutcomeCoverage = Coverage & Pick<Outcome, 'id' | 'kind' | 'name'>;

export interface PatternAnalysis extends Coverage {
  patterns: FormattedPattern[];
  factorCoverages: FactorCoverage[];
  outcomeCoverages: OutcomeCoverage[];
}

function computeCoverage(comparisons: readonly Comparison[]): Coverage {
  return {
    pairedDayCount: max(comparisons, ({ dayIndexes }) => dayIndexes.length) ?? 0,
    missingDayCount:
      min(comparisons, ({ missingDayCount }) => missingDayCount) ?? MIN_PAIRED_DAY_COUNT,
  };
}

function getSeries<Item extends Series>(seriesList: readonly Item[], id: string): Item {
  const series = seriesList.find((candidate) => candidate.id === id);
  // The id can contain a trigger name, which must stay out of error messages.
  if (!series) throw new Error('seriesList has no series with the requested id');
  return series;
}

function computeFactorCoverage(
  { id, kind, name }: Factor,
  outcomes: readonly Outcome[],
  allComparisons: readonly Comparison[],
  allPatterns: readonly Pattern[],
): FactorCoverage {
  const comparisons = allComparisons.filter(({ factorId }) => factorId === id);
  const testedComparisons = comparisons.filter(({ missingDayCount }) => missingDayCount === 0);
  const patterns = allPatterns.filter(({ factorId }) => factorId === id);
  return {
    id,
    kind,
    name,
    hasPattern: patterns.length > 0,
    inconclusiveOutcomeNames: outcomes
      .filter((outcome) => testedComparisons.some(({ outcomeId }) => outcomeId === outcome.id))
      .filter((outcome) => !patterns.some(({ outcomeId }) => outcomeId === outcome.id))
      .map((outcome) => outcome.name),
    ...computeCoverage(comparisons),
  };
}

/** `days` are consecutive and begin at `startDate`. */
export function analyzePatterns(
  days: readonly JournalDay[],
  startDate: LocalDate,
  targets: IntakeTargets,
  context: FormatContext,
): PatternAnalysis {
  const factors = buildFactors(days, targets, context);
  const outcomes = buildOutcomes(days, context);
  const series = { startDate, factors, outcomes };
  const comparisons = listComparisons(series);
  const patterns = findPatterns(series);
  return {
    patterns: patterns.map((pattern) =>
      formatPattern(
        pattern,
        getSeries(factors, pattern.factorId),
        getSeries(outcomes, pattern.outcomeId),
        context.locale,
      ),
    ),
    factorCoverages: factors.map((factor) =>
      computeFactorCoverage(factor, outcomes, comparisons, patterns),
    ),
    outcomeCoverages: outcomes.map(({ id, kind, name }) => ({
      id,
      kind,
      name,
      ...computeCoverage(comparisons.filter(({ outcomeId }) => outcomeId === id)),
    })),
    ...computeCoverage(comparisons),
  };
}
