import { findCheckIn, hasManualEntry, type JournalDay } from './journal-day';
import type { FactorSeries } from './series';
import { splitDays } from './split-days';
import type { Entry } from '../entries/entry';
import type { FormatContext } from '../entries/entry-text';
import { computeDailyTotals } from '../intake/daily-totals';
import { formatAmount } from '../intake/units';
import { groupItems } from '../lists/group-items';
import { normalizeName } from '../lists/named-item';
import type { Settings } from '../settings/settings';

/** People do more on days when they already feel better, so exertion is not tested at lag 0. */
const EXERTION_MIN_LAG_DAYS = 1;
/** Splits the check-in's 0-3 scales in half. */
const MIN_HIGH_LEVEL = 2;

const EFFORT_NAMES = [
  ['physicalEffort', 'Physical effort'],
  ['mentalEffort', 'Mental effort'],
  ['emotionalEffort', 'Emotional effort'],
] as const;

export type IntakeTargets = Pick<Settings, 'fluidTargetMl' | 'sodiumTargetMg'>;

export type FactorKind =
  'fluid' | 'sodium' | 'exercise' | 'effort' | 'sleep' | 'steps' | 'skippedDose' | 'trigger';

export interface Factor extends FactorSeries {
  kind: FactorKind;
  name: string;
  /** Describes a value of 1. Follows "on days with" or "2 days after". */
  presentText: string;
  /** Describes a value of 0. Only an amount that is split at a threshold has it. */
  absentText?: string;
}

function toIndicator(isPresent: boolean | undefined): number | null {
  return isPresent === undefined ? null : Number(isPresent);
}

function splitAmounts(
  amounts: readonly (number | undefined)[],
  target: number,
  formatThreshold: (threshold: number) => string,
): Pick<Factor, 'values' | 'presentText' | 'absentText'> {
  const { threshold, values } = splitDays(amounts, target);
  return {
    values,
    presentText: `${formatThreshold(threshold)} or more`,
    absentText: `less than ${formatThreshold(threshold)}`,
  };
}

/** A day without the event counts as false only if it has a manual entry; otherwise it is unknown. */
function hasEvent(day: JournalDay, isEvent: (entry: Entry) => boolean): boolean | undefined {
  if (day.entries.some(isEvent)) return true;
  return hasManualEntry(day) ? false : undefined;
}

function hasUnpacedExercise(day: JournalDay): boolean | undefined {
  const isUnpaced = hasEvent(day, (entry) => entry.kind === 'exercise' && entry.isPaced === false);
  const hasUnknownPacing = day.entries.some(
    (entry) => entry.kind === 'exercise' && entry.isPaced === undefined,
  );
  return !isUnpaced && hasUnknownPacing ? undefined : isUnpaced;
}

function buildIntakeFactors(
  days: readonly JournalDay[],
  { fluidTargetMl, sodiumTargetMg }: IntakeTargets,
  { fluidUnit, saltUnit, locale }: FormatContext,
): Factor[] {
  const dailyTotals = days.map((day) => computeDailyTotals(day.entries));
  const fluidAmounts = dailyTotals.map((totals) => totals.fluidMl);
  const sodiumAmounts = dailyTotals.map((totals) => totals.sodiumMg);
  return [
    {
      id: 'fluid',
      kind: 'fluid',
      name: 'Fluid',
      ...splitAmounts(fluidAmounts, fluidTargetMl, (ml) => formatAmount(ml, fluidUnit, locale)),
    },
    {
      id: 'sodium',
      kind: 'sodium',
      name: 'Salt',
      ...splitAmounts(sodiumAmounts, sodiumTargetMg, (mg) => formatAmount(mg, saltUnit, locale)),
    },
  ];
}

function buildExertionFactors(days: readonly JournalDay[]): Factor[] {
  const stepCounts = days.map((day) => day.stepCount);
  const factors: Factor[] = [
    {
      id: 'exercise',
      kind: 'exercise',
      name: 'Exercise',
      presentText: 'exercise',
      values: days.map((day) => toIndicator(hasEvent(day, (entry) => entry.kind === 'exercise'))),
    },
    {
      id: 'unpacedExercise',
      kind: 'exercise',
      name: 'Unpaced exercise',
      presentText: 'unpaced exercise',
      values: days.map(hasUnpacedExercise).map(toIndicator),
    },
    ...EFFORT_NAMES.map(([field, name]): Factor => {
      const levels = days.map((day) => findCheckIn(day)?.[field]);
      return {
        id: field,
        kind: 'effort',
        name,
        presentText: `more ${name.toLowerCase()}`,
        values: splitDays(levels, MIN_HIGH_LEVEL).values,
      };
    }),
    {
      id: 'steps',
      kind: 'steps',
      name: 'Steps',
      ...splitAmounts(stepCounts, 0, (stepCount) => `${stepCount} steps`),
    },
  ];
  return factors.map((factor) => ({ ...factor, minLagDays: EXERTION_MIN_LAG_DAYS }));
}

function buildSleepFactor(days: readonly JournalDay[]): Factor {
  const levels = days.map((day) => findCheckIn(day)?.sleepQuality);
  const betterSleepValues = splitDays(levels, MIN_HIGH_LEVEL).values;
  return {
    id: 'sleep',
    kind: 'sleep',
    name: 'Sleep',
    presentText: 'worse sleep',
    values: betterSleepValues.map((value) => (value === null ? null : 1 - value)),
  };
}

function buildSkippedDoseFactor(days: readonly JournalDay[]): Factor {
  const isSkippedDose = (entry: Entry): boolean =>
    entry.kind === 'medication' && entry.doseStatus === 'skipped';
  return {
    id: 'skippedDose',
    kind: 'skippedDose',
    name: 'Skipped doses',
    presentText: 'a skipped dose',
    values: days.map((day) => toIndicator(hasEvent(day, isSkippedDose))),
  };
}

/** Reads check-ins only: a trigger on a symptom entry or an episode exists only when that does. */
function buildTriggerFactors(days: readonly JournalDay[]): Factor[] {
  const dailyTags = days.map((day) => findCheckIn(day)?.triggerTags);
  const dailyNames = dailyTags.map((tags) => tags?.map(normalizeName));
  const allTags = dailyTags.flatMap((tags) => tags ?? []);
  return [...groupItems(allTags, normalizeName)].map(([name, [tag = name]]) => ({
    id: `trigger/${name}`,
    kind: 'trigger',
    name: tag,
    presentText: `“${tag}”`,
    values: dailyNames.map((names) => toIndicator(names?.includes(name))),
  }));
}

/** An event such as exercise is 0 by default, so only a 1 shows that the user logs it. */
function isLogged({ kind, values }: Factor): boolean {
  const isEvent = kind === 'exercise' || kind === 'skippedDose';
  return isEvent ? values.includes(1) : values.some((value) => value !== null);
}

/** Returns the factors that were logged on at least one of `days`. */
export function buildFactors(
  days: readonly JournalDay[],
  targets: IntakeTargets,
  context: FormatContext,
): Factor[] {
  return [
    ...buildIntakeFactors(days, targets, context),
    ...buildExertionFactors(days),
    buildSleepFactor(days),
    buildSkippedDoseFactor(days),
    ...buildTriggerFactors(days),
  ].filter(isLogged);
}
