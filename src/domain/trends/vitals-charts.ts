import { listObservations } from './observations';
import { buildSeries, type GapPolicy } from './series';
import type { NamedSeries, TrendChart } from './trend-chart';
import type { Entry } from '../entries/entry';
import { summarizeStandingTest } from '../standing-test/summarize-standing-test';
import type { DateRange } from '../time/local-date';
import {
  DIASTOLIC_RULE,
  HEART_RATE_RULE,
  HRV_METHOD_LABELS,
  HRV_RULE,
  SYSTOLIC_RULE,
  VO2_RULE,
  type HrvMethod,
  type Position,
} from '../vitals/measurements';
import type { VitalsEntry } from '../vitals/vitals-entry';

interface Measurement {
  label: string;
  unit: string;
  getValue: (entry: VitalsEntry) => number | undefined;
  gapPolicy?: GapPolicy;
  fractionDigits?: number;
}

function buildVitalsSeries(
  entries: readonly Entry[],
  range: DateRange,
  { label, getValue, gapPolicy = 'joinIfSparse' }: Measurement,
): NamedSeries {
  const observations = listObservations(entries, (entry) =>
    entry.kind === 'vitals' ? getValue(entry) : undefined,
  );
  return { name: label, ...buildSeries(observations, range, gapPolicy) };
}

function buildVitalsChart(
  entries: readonly Entry[],
  range: DateRange,
  measurement: Measurement,
): TrendChart {
  const { label, unit, fractionDigits = 0 } = measurement;
  const seriesList = [buildVitalsSeries(entries, range, measurement)];
  return { title: label, unit, axisLabel: unit, fractionDigits, range, seriesList };
}

/** Excludes resting heart rates, standing tests and episodes. Without `position`, has all positions. */
export function buildHeartRateChart(
  entries: readonly Entry[],
  range: DateRange,
  position?: Position,
): TrendChart {
  return buildVitalsChart(entries, range, {
    ...HEART_RATE_RULE,
    getValue: (entry) => (!position || entry.position === position ? entry.heartRate : undefined),
  });
}

export function buildBloodPressureChart(entries: readonly Entry[], range: DateRange): TrendChart {
  const measurements: Measurement[] = [
    { ...SYSTOLIC_RULE, getValue: (entry) => entry.systolic },
    { ...DIASTOLIC_RULE, getValue: (entry) => entry.diastolic },
  ];
  return {
    title: 'Blood pressure',
    unit: SYSTOLIC_RULE.unit,
    axisLabel: SYSTOLIC_RULE.unit,
    fractionDigits: 0,
    range,
    seriesList: measurements.map((measurement) => buildVitalsSeries(entries, range, measurement)),
  };
}

export function buildRestingHeartRateChart(
  entries: readonly Entry[],
  range: DateRange,
): TrendChart {
  return buildVitalsChart(entries, range, {
    label: 'Resting heart rate',
    unit: HEART_RATE_RULE.unit,
    getValue: (entry) => entry.restingHeartRate,
  });
}

export function buildHrvChart(
  entries: readonly Entry[],
  range: DateRange,
  method: HrvMethod,
): TrendChart {
  return buildVitalsChart(entries, range, {
    label: `${HRV_RULE.label} (${HRV_METHOD_LABELS[method]})`,
    unit: HRV_RULE.unit,
    getValue: (entry) => (entry.hrvMethod === method ? entry.hrv : undefined),
  });
}

export function buildVo2Chart(entries: readonly Entry[], range: DateRange): TrendChart {
  return buildVitalsChart(entries, range, {
    ...VO2_RULE,
    getValue: (entry) => entry.vo2,
    gapPolicy: 'join',
    fractionDigits: 1,
  });
}

export function buildStandingRiseChart(entries: readonly Entry[], range: DateRange): TrendChart {
  const title = 'Standing test rise';
  const observations = listObservations(entries, (entry) =>
    entry.kind === 'standingTest' ? summarizeStandingTest(entry).maxHeartRateRise : undefined,
  );
  return {
    title,
    unit: HEART_RATE_RULE.unit,
    axisLabel: `${HEART_RATE_RULE.unit} above lying`,
    fractionDigits: 0,
    range,
    seriesList: [{ name: title, ...buildSeries(observations, range, 'join') }],
    hasZeroBaseline: true,
  };
}
