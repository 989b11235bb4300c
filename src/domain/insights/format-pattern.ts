import type { Factor, FactorKind } from './factors';
import type { DayGroup, Pattern } from './find-patterns';
import type { Outcome, OutcomeKind } from './outcomes';
import { deriveId } from '../ids';
import { formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import { MAX_MOOD_RATING } from '../mood/mood-entry';
import { MAX_SEVERITY } from '../symptoms/severity';
import type { LocalDate } from '../time/local-date';

export const PATTERN_DISCLAIMER = 'A pattern is not a cause, and not medical advice.';

const SAME_DAY_NOTE = 'Logged on the same day, so either may have come first.';

const OUTCOME_SCALES: Record<OutcomeKind, { min: number; max: number }> = {
  symptom: { min: 0, max: MAX_SEVERITY },
  energy: { min: 1, max: MAX_MOOD_RATING },
  postExertionalMalaise: { min: 0, max: 1 },
};

export interface FormattedGroup {
  /** "After unpaced exercise" */
  label: string;
  /** The dates of the outcome, oldest first. */
  dates: readonly LocalDate[];
  /** The outcome on each of `dates`: "Fatigue 7/10". */
  valueTexts: readonly string[];
  /** "7.1" or "43" */
  meanText: string;
  /** "/10" or "%" */
  unitText: string;
  /** The mean divided by the maximum of its scale. */
  scaleFraction: number;
}

export interface FormattedPattern {
  /** A UUID, so that a route parameter carries no trigger name. */
  id: string;
  factorKind: FactorKind;
  outcomeKind: OutcomeKind;
  lagDays: number;
  /** "Fatigue was higher 2 days after unpaced exercise" */
  sentence: string;
  exposedGroup: FormattedGroup;
  unexposedGroup: FormattedGroup;
  /** "Likely 1.4 to 3.2 points higher" */
  intervalText: string;
  /** Present at lag 0, where the order of the factor and the outcome is unknown. */
  sameDayNote?: string;
}

function isRateOutcome(outcome: Outcome): boolean {
  return outcome.kind === 'postExertionalMalaise';
}

/** Formats a rate as a whole percentage, and a rating with one decimal. */
export function formatOutcomeValue(value: number, outcome: Outcome, locale: Locale): string {
  if (isRateOutcome(outcome)) return (value * 100).toFixed(0);
  return value.toFixed(1).replace('.', locale.decimalSeparator);
}

function formatDayValue(value: number, outcome: Outcome, locale: Locale): string {
  if (isRateOutcome(outcome)) return value === 1 ? 'In a crash' : 'No crash';
  return `${outcome.name} ${formatNumber(value, locale, 1)}/${OUTCOME_SCALES[outcome.kind].max}`;
}

function formatChange({ effect }: Pattern, outcome: Outcome): string {
  if (isRateOutcome(outcome)) return effect > 0 ? 'were more common' : 'were less common';
  return effect > 0 ? 'was higher' : 'was lower';
}

function formatCondition({ lagDays }: Pattern, { presentText, absentText }: Factor): string {
  if (lagDays === 0) return `on days with ${presentText}`;
  const lagText = lagDays === 1 ? 'the day after' : `${lagDays} days after`;
  return absentText ? `${lagText} a day with ${presentText}` : `${lagText} ${presentText}`;
}

function formatGroupLabel(conditionText: string | undefined, lagDays: number): string {
  if (conditionText === undefined) return 'Other days';
  if (lagDays > 0) return `After ${conditionText}`;
  return conditionText.charAt(0).toUpperCase() + conditionText.slice(1);
}

function formatInterval(
  { effect, marginOfError }: Pattern,
  outcome: Outcome,
  locale: Locale,
): string {
  const { min, max } = OUTCOME_SCALES[outcome.kind];
  const boundTexts = [-marginOfError, marginOfError].map((offset) =>
    formatOutcomeValue(Math.min(max - min, Math.abs(effect) + offset), outcome, locale),
  );
  const rangeText = [...new Set(boundTexts)].join(' to ');
  const unit = isRateOutcome(outcome) ? 'percentage points' : 'points';
  return `Likely ${rangeText} ${unit} ${effect > 0 ? 'higher' : 'lower'}`;
}

export function formatPattern(
  pattern: Pattern,
  factor: Factor,
  outcome: Outcome,
  locale: Locale,
): FormattedPattern {
  const { max } = OUTCOME_SCALES[outcome.kind];
  const formatGroup = (
    { dates, values, mean }: DayGroup,
    conditionText?: string,
  ): FormattedGroup => ({
    label: formatGroupLabel(conditionText, pattern.lagDays),
    dates,
    valueTexts: values.map((value) => formatDayValue(value, outcome, locale)),
    meanText: formatOutcomeValue(mean, outcome, locale),
    unitText: isRateOutcome(outcome) ? '%' : `/${max}`,
    scaleFraction: mean / max,
  });
  return {
    id: deriveId(`pattern/${outcome.id}/${factor.id}`),
    factorKind: factor.kind,
    outcomeKind: outcome.kind,
    lagDays: pattern.lagDays,
    sentence: `${outcome.name} ${formatChange(pattern, outcome)} ${formatCondition(pattern, factor)}`,
    exposedGroup: formatGroup(pattern.exposedGroup, factor.presentText),
    unexposedGroup: formatGroup(pattern.unexposedGroup, factor.absentText),
    intervalText: formatInterval(pattern, outcome, locale),
    sameDayNote: pattern.lagDays === 0 ? SAME_DAY_NOTE : undefined,
  };
}
