import { median, min } from 'd3-array';

import { MIN_NON_MODAL_DAY_COUNT } from './comparisons';

/**
 * Returns the least amount that counts as a high day: `target` if it leaves enough days on both
 * sides, otherwise the median. If too many days tie at the median, they count as low days instead.
 * `amounts` are integers, and a `target` of 0 means none.
 */
export function selectSplitThreshold(amounts: readonly number[], target: number): number {
  const medianAmount = Math.ceil(median(amounts) ?? 0);
  const nextAmount = min(amounts.filter((amount) => amount > medianAmount)) ?? medianAmount;

  function isBalancedSplit(threshold: number): boolean {
    const highDayCount = amounts.filter((amount) => amount >= threshold).length;
    return Math.min(highDayCount, amounts.length - highDayCount) >= MIN_NON_MODAL_DAY_COUNT;
  }

  return [target, medianAmount, nextAmount].find(isBalancedSplit) ?? medianAmount;
}
