import type { PatternAnalysis } from './analyze-patterns';
import { MIN_NON_MODAL_DAY_COUNT, MIN_PAIRED_DAY_COUNT } from './comparisons';
import { formatCount } from '../locale/format-number';

/** Returns "A", "A, B and C" or, beyond `maxNameCount` names, "A, B, C and 5 more". */
export function formatNameList(names: readonly string[], maxNameCount = Infinity): string {
  const parts =
    names.length > maxNameCount
      ? [...names.slice(0, maxNameCount), `${names.length - maxNameCount} more`]
      : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function formatMissingDays(missingDayCount: number): string {
  return `At least ${formatCount(missingDayCount, 'more day')} needed`;
}

/** States which requirement an analysis without any test has not met. */
export function formatMissingDaysReason({ pairedDayCount }: PatternAnalysis): string {
  if (pairedDayCount < MIN_PAIRED_DAY_COUNT) {
    return `Patterns need ${MIN_PAIRED_DAY_COUNT} or more varied days that record how you felt and something like fluid, sleep or exercise. Gaps are fine.`;
  }
  return `Your days are too alike to compare so far. How you felt, and something like fluid, sleep or exercise, each need ${MIN_NON_MODAL_DAY_COUNT} days that differ from the usual.`;
}
