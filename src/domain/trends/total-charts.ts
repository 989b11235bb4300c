import { listObservations, sumByDate } from './observations';
import { buildSeries, type GapPolicy, type Observation } from './series';
import type { TrendChart } from './trend-chart';
import type { Entry } from '../entries/entry';
import type { StepTotal } from '../health/step-total';
import { UNITS, type AmountUnit, type FluidUnit, type SaltUnit } from '../intake/units';
import type { DateRange } from '../time/local-date';

function buildTotalChart(
  title: string,
  unit: string,
  range: DateRange,
  dailyTotals: readonly Observation[],
  gapPolicy: GapPolicy = 'break',
): TrendChart {
  return {
    title,
    unit,
    axisLabel: unit,
    fractionDigits: 0,
    range,
    seriesList: [{ name: title, ...buildSeries(dailyTotals, range, gapPolicy) }],
    isDailyTotal: true,
  };
}

/** `baseAmounts` and `baseTarget` are in the stored unit. A `baseTarget` of 0 means no target. */
function buildIntakeChart(
  baseAmounts: readonly Observation[],
  range: DateRange,
  unit: AmountUnit,
  baseTarget: number,
): TrendChart {
  const { quantityLabel, label, symbol, baseAmountPerUnit, fractionDigits } = UNITS[unit];
  const dailyTotals = sumByDate(baseAmounts).map(({ date, value }) => ({
    date,
    value: value / baseAmountPerUnit,
  }));
  return {
    ...buildTotalChart(quantityLabel, symbol, range, dailyTotals),
    axisLabel: label,
    fractionDigits,
    target: baseTarget > 0 ? baseTarget / baseAmountPerUnit : undefined,
  };
}

export function buildSaltChart(
  entries: readonly Entry[],
  range: DateRange,
  { saltUnit, sodiumTargetMg }: { saltUnit: SaltUnit; sodiumTargetMg: number },
): TrendChart {
  const baseAmounts = listObservations(entries, (entry) =>
    entry.kind === 'intake' ? entry.sodiumMg : undefined,
  );
  return buildIntakeChart(baseAmounts, range, saltUnit, sodiumTargetMg);
}

export function buildFluidChart(
  entries: readonly Entry[],
  range: DateRange,
  { fluidUnit, fluidTargetMl }: { fluidUnit: FluidUnit; fluidTargetMl: number },
): TrendChart {
  const baseAmounts = listObservations(entries, (entry) =>
    entry.kind === 'intake' ? entry.fluidMl : undefined,
  );
  return buildIntakeChart(baseAmounts, range, fluidUnit, fluidTargetMl);
}

export function buildExerciseChart(entries: readonly Entry[], range: DateRange): TrendChart {
  const durations = listObservations(entries, (entry) =>
    entry.kind === 'exercise' ? entry.durationMinutes : undefined,
  );
  return buildTotalChart('Exercise', 'min', range, sumByDate(durations), 'noLine');
}

export function buildStepsChart(stepTotals: readonly StepTotal[], range: DateRange): TrendChart {
  const dailyTotals = stepTotals.map(({ date, stepCount }) => ({ date, value: stepCount }));
  return buildTotalChart('Steps', 'steps', range, dailyTotals);
}
