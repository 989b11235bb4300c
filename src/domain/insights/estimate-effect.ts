import { createWhiteningTransform, estimateAutocorrelation } from './autocorrelation';
import type { Comparison } from './comparisons';
import { fitLeastSquares, type LeastSquaresFit } from './least-squares';
import type { Series } from './series';
import { DAYS_PER_WEEK } from '../time/duration';
import { getWeekday, type LocalDate } from '../time/local-date';

/** Keeps the t statistic of an exact fit from being a ratio of two rounding errors. */
const MIN_STANDARD_ERROR = 1e-6;

interface EffectEstimate {
  /** The difference in the outcome between days with and without the factor. */
  effect: number;
  standardError: number;
  degreesOfFreedom: number;
}

/**
 * Returns the larger of the classical and the heteroscedasticity-robust (HC0) standard error. The
 * classical one alone is too small when a rare factor meets an outcome that is mostly zero.
 */
function computeStandardError(
  { weights, residuals }: LeastSquaresFit,
  degreesOfFreedom: number,
): number {
  let weightSquareSum = 0;
  let residualSquareSum = 0;
  let robustVariance = 0;
  weights.forEach((weight, index) => {
    const residual = residuals[index] ?? 0;
    weightSquareSum += weight * weight;
    residualSquareSum += residual * residual;
    robustVariance += weight * weight * residual * residual;
  });
  const classicalVariance = (weightSquareSum * residualSquareSum) / degreesOfFreedom;
  return Math.max(Math.sqrt(classicalVariance), Math.sqrt(robustVariance), MIN_STANDARD_ERROR);
}

/** Returns a constant, a linear trend and, unless it would be constant too, a weekend term. */
function buildCalendarPredictors(dayIndexes: number[], startDate: LocalDate): number[][] {
  const startWeekday = getWeekday(startDate);
  const weekendValues = dayIndexes.map((dayIndex) => {
    const weekday = (startWeekday + dayIndex) % DAYS_PER_WEEK;
    return Number(weekday === 0 || weekday === 6);
  });
  const predictors = [dayIndexes.map(() => 1), dayIndexes];
  if (weekendValues.includes(0) && weekendValues.includes(1)) predictors.push(weekendValues);
  return predictors;
}

/**
 * Uses every logged day of `outcome` and no factor. A multi-day factor that matches the outcome by
 * chance would absorb part of the autocorrelation and so inflate its own significance.
 */
export function estimateOutcomeAutocorrelation({ values }: Series, startDate: LocalDate): number {
  const dayIndexes = values.flatMap((value, dayIndex) => (value === null ? [] : dayIndex));
  const loggedValues = values.filter((value) => value !== null);
  const fit = fitLeastSquares(buildCalendarPredictors(dayIndexes, startDate), loggedValues);
  return fit ? estimateAutocorrelation(fit.residuals, dayIndexes) : 0;
}

/**
 * Regresses the outcome on the factor and the calendar predictors, with AR(1) errors. Returns
 * undefined if the factor is collinear with the calendar predictors.
 */
export function estimateEffect(
  { dayIndexes, factorValues, outcomeValues }: Comparison,
  autocorrelation: number,
  startDate: LocalDate,
): EffectEstimate | undefined {
  const predictors = [factorValues, ...buildCalendarPredictors(dayIndexes, startDate)];
  const whitenValues = createWhiteningTransform(autocorrelation, dayIndexes);
  const fit = fitLeastSquares(predictors.map(whitenValues), whitenValues(outcomeValues));
  if (!fit) return undefined;

  const degreesOfFreedom = dayIndexes.length - predictors.length;
  return {
    effect: fit.coefficient,
    standardError: computeStandardError(fit, degreesOfFreedom),
    degreesOfFreedom,
  };
}
