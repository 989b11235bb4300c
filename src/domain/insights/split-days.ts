import { median, min } from 'd3-array';

import { MIN_NON_MODAL_DAY_COUNT } from './comparisons';
import type { Series } from './series';

/**
 * Returns the least amount that counts as a high day: `target` if it leaves enough days on both
 * sides, otherwise the median. If too many days tie at the median, they count as low days instead.
 */
function selectThreshold(amounts: readonly number[], target: number): number {
  const medianAmount = Math.ceil(median(amounts) ?? 0);
  const nextAmount = min(amounts.filter((amount) => amount > medianAmount)) ?? medianAmount;

  function isBalancedSplit(threshold: number): boolean {
    const highDayCount = amounts.filter((amount) => amount >= threshold).length;
    return Math.min(highDayCount, amounts.length - highDayCount) >= MIN_NON_MODAL_DAY_COUNT;
  }

  return [target, medianAmount, nextAmount].find(isBalancedSplit) ?? medianAmount;
}

/**
 * Marks each day 1 if its amount reaches the threshold, 0 if not and null if it has none. `amounts`
 * are non-negative integers, and a `target` of 0 means no target.
 */
export function splitDays(
  amounts: readonly (number | undefined)[],
  target: number,
): { threshold: number; values: Series['values'] } {
  const loggedAmounts = amounts.filter((amount) => amount !== undefined);
  const threshold = selectThreshold(loggedAmounts, target);
  return {
    threshold,
    values: amounts.map((amount) => (amount === undefined ? null : Number(amount >= threshold))),
  };
}
