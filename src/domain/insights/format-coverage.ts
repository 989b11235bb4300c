import type { Coverage, PatternAnalysis } from './analyze-patterns';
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

function formatMissingDays(missingDayCount: number): string {
  return `At least ${formatCount(missingDayCount, 'more day')} needed`;
}

/**
 * States why one series was not tested. It counts logged days only, because a count of further
 * crashes or skipped doses would read as a request for them.
 */
export function formatUntestedReason({ pairedDayCount }: Coverage): string {
  if (pairedDayCount >= MIN_PAIRED_DAY_COUNT) return 'Too few days that differ';
  return formatMissingDays(MIN_PAIRED_DAY_COUNT - pairedDayCount);
}

/** States which requirement an analysis without any test has not met. */
export function formatUnmetRequirement(analysis: PatternAnalysis): {
  title: string;
  message: string;
} {
  const { factorCoverages, outcomeCoverages, pairedDayCount, missingDayCount } = analysis;
  if (factorCoverages.length === 0 && outcomeCoverages.length > 0) {
    return {
      title: 'Nothing to compare with yet',
      message: `You’ve recorded how you felt. Patterns need ${MIN_PAIRED_DAY_COUNT} days that also record something like fluid, sleep or effort.`,
    };
  }
  const title = formatMissingDays(missingDayCount);
  if (pairedDayCount < MIN_PAIRED_DAY_COUNT) {
    return {
      title,
      message: `Patterns need ${MIN_PAIRED_DAY_COUNT} or more varied days that record how you felt and something like fluid, sleep or exercise. Gaps are fine.`,
    };
  }
  return {
    title,
    message: `Your days are too alike to compare so far. Patterns need ${MIN_NON_MODAL_DAY_COUNT} days when you felt different from usual, and ${MIN_NON_MODAL_DAY_COUNT} when something like fluid, sleep or exercise was different.`,
  };
}
