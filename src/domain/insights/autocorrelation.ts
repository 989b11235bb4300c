import { mode, pairs, sum } from 'd3-array';

const MAX_AUTOCORRELATION = 0.95;

/**
 * Estimates the one-day AR(1) coefficient, within [0, 0.95], from the adjacent residuals that are
 * the most common number of days apart. Residuals from a fitted mean and trend underestimate a
 * correlation r by about (2 + 4r) / n.
 */
export function estimateAutocorrelation(
  residuals: readonly number[],
  dayIndexes: readonly number[],
): number {
  const gaps = pairs(dayIndexes, (previousIndex, dayIndex) => dayIndex - previousIndex);
  const modalGap = mode(gaps);
  const residualPairs = pairs(residuals).filter((_, index) => gaps[index] === modalGap);
  const productSum = sum(residualPairs, ([left, right]) => left * right);
  const squareSum = sum(residualPairs, ([left, right]) => (left * left + right * right) / 2);
  const correlation = squareSum > 0 ? productSum / squareSum : 0;
  const bias = (2 + 4 * correlation) / residuals.length;
  return Math.min(MAX_AUTOCORRELATION, Math.max(0, correlation + bias) ** (1 / modalGap));
}

/**
 * Returns the Prais-Winsten transform for irregular days: it subtracts phi^gap times the previous
 * value and rescales, so that AR(1) errors become independent with equal variance.
 */
export function createWhiteningTransform(
  autocorrelation: number,
  dayIndexes: readonly number[],
): (values: readonly number[]) => number[] {
  const steps = dayIndexes.map((dayIndex, index) => {
    const correlation = autocorrelation ** (dayIndex - (dayIndexes[index - 1] ?? -Infinity));
    return { correlation, scale: Math.sqrt(1 - correlation * correlation) };
  });
  return (values) =>
    steps.map(
      ({ correlation, scale }, index) =>
        ((values[index] ?? 0) - correlation * (values[index - 1] ?? 0)) / scale,
    );
}
