const MAX_AUTOCORRELATION = 0.95;

/**
 * Estimates the AR(1) coefficient from the residuals of consecutive days, within [0, 0.95].
 * Residuals from a fitted mean and trend underestimate it by about (2 + 4 phi) / n.
 */
export function estimateAutocorrelation(
  residuals: readonly number[],
  dayIndexes: readonly number[],
): number {
  let productSum = 0;
  let squareSum = 0;
  for (let index = 1; index < residuals.length; index++) {
    if (dayIndexes[index] !== (dayIndexes[index - 1] ?? NaN) + 1) continue;
    const residual = residuals[index] ?? 0;
    const previousResidual = residuals[index - 1] ?? 0;
    productSum += residual * previousResidual;
    squareSum += (residual * residual + previousResidual * previousResidual) / 2;
  }
  const correlation = squareSum > 0 ? productSum / squareSum : 0;
  const bias = (2 + 4 * correlation) / residuals.length;
  return Math.min(MAX_AUTOCORRELATION, Math.max(0, correlation + bias));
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
