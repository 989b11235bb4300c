import { createWhiteningTransform, estimateAutocorrelation } from './autocorrelation';
import type { Comparison } from './comparisons';
import { fitLeastSquares, type LeastSquaresFit } from './least-squares';

/** Keeps the t statistic of an exact fit from being a ratio of two rounding errors. */
const MIN_STANDARD_ERROR = 1e-6;

export interface EffectEstimate {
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

/**
 * Regresses the outcome on the factor, a constant, a linear trend and a weekend term, with AR(1)
 * errors. `startWeekday` is the weekday of day index 0, with 0 for Sunday. Returns undefined if the
 * factor is collinear with the other terms.
 */
export function estimateEffect(
  { dayIndexes, factorValues, outcomeValues }: Comparison,
  startWeekday: number,
): EffectEstimate | undefined {
  const weekendValues = dayIndexes.map((dayIndex): number => {
    const weekday = (startWeekday + dayIndex) % 7;
    return weekday === 0 || weekday === 6 ? 1 : 0;
  });
  const predictors = [factorValues, dayIndexes.map(() => 1), dayIndexes];
  if (weekendValues.includes(0) && weekendValues.includes(1)) predictors.push(weekendValues);

  const ordinaryFit = fitLeastSquares(predictors, outcomeValues);
  if (!ordinaryFit) return undefined;
  const autocorrelation = estimateAutocorrelation(ordinaryFit.residuals, dayIndexes);
  const whitenValues = createWhiteningTransform(autocorrelation, dayIndexes);
  const fit = fitLeastSquares(predictors.map(whitenValues), whitenValues(outcomeValues));
  if (!fit) return undefined;

  // The autocorrelation is one more estimated parameter.
  const degreesOfFreedom = dayIndexes.length - predictors.length - 1;
  return {
    effect: fit.coefficient,
    standardError: computeStandardError(fit, degreesOfFreedom),
    degreesOfFreedom,
  };
}
