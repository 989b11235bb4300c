import { count, mean } from 'd3-array';

import { formatOutcomeValue } from './format-pattern';
import type { JournalDay } from './journal-day';
import { buildSymptomOutcomes } from './outcomes';
import type { Series } from './series';
import type { FormatContext } from '../entries/entry-text';
import { computeDailyTotals } from '../intake/daily-totals';
import type { IntakeAmounts } from '../intake/intake-entry';
import { formatAmountValue, UNITS, type AmountUnit } from '../intake/units';
import { MAX_SEVERITY } from '../symptoms/severity';
import { DAYS_PER_WEEK } from '../time/duration';

export interface WeekSummary {
  /** The mean over the logged days. */
  meanText: string;
  loggedDayCount: number;
}

/** A week is undefined if the quantity was not logged in it. */
export interface WeeklyComparison {
  id: string;
  name: string;
  /** Follows a mean directly: "/10" or " ml". */
  unitText: string;
  currentWeek?: WeekSummary;
  previousWeek?: WeekSummary;
}

function summarizeWeeks(
  values: Series['values'],
  formatMean: (meanValue: number) => string,
): Pick<WeeklyComparison, 'currentWeek' | 'previousWeek'> {
  const [previousWeek, currentWeek] = [
    values.slice(0, -DAYS_PER_WEEK),
    values.slice(-DAYS_PER_WEEK),
  ].map((weekValues) => {
    const meanValue = mean(weekValues);
    if (meanValue === undefined) return undefined;
    return { meanText: formatMean(meanValue), loggedDayCount: count(weekValues) };
  });
  return { currentWeek, previousWeek };
}

/**
 * Compares the last 7 of `allDays` with the 7 before them: each symptom that occurred, then fluid
 * and salt.
 */
export function compareWeeks(
  allDays: readonly JournalDay[],
  context: FormatContext,
): WeeklyComparison[] {
  const { locale, fluidUnit, saltUnit } = context;
  const days = allDays.slice(-2 * DAYS_PER_WEEK);

  function compareIntake(quantity: keyof IntakeAmounts, unit: AmountUnit): WeeklyComparison {
    const amounts = days.map((day) => computeDailyTotals(day.entries)[quantity] ?? null);
    return {
      id: quantity,
      name: UNITS[unit].quantityLabel,
      unitText: ` ${UNITS[unit].symbol}`,
      ...summarizeWeeks(amounts, (amount) => formatAmountValue(amount, unit, locale)),
    };
  }

  const symptomComparisons = buildSymptomOutcomes(days, context)
    .filter(({ values }) => values.some((severity) => severity !== null && severity > 0))
    .map((outcome) => ({
      id: outcome.id,
      name: outcome.name,
      unitText: `/${MAX_SEVERITY}`,
      ...summarizeWeeks(outcome.values, (value) => formatOutcomeValue(value, outcome, locale)),
    }));
  return [
    ...symptomComparisons,
    compareIntake('fluidMl', fluidUnit),
    compareIntake('sodiumMg', saltUnit),
  ].filter(({ currentWeek, previousWeek }) => currentWeek ?? previousWeek);
}
