import { buildMoodChart, buildSymptomChart, buildToleranceChart } from './rating-charts';
import {
  buildExerciseChart,
  buildFluidChart,
  buildSaltChart,
  buildStepsChart,
} from './total-charts';
import { hasAnyData, type TrendChart } from './trend-chart';
import { detachUnfinishedTotal } from './unfinished-total';
import {
  buildBloodPressureChart,
  buildHeartRateChart,
  buildHrvChart,
  buildRestingHeartRateChart,
  buildStandingRiseChart,
  buildVo2Chart,
} from './vitals-charts';
import type { Entry } from '../entries/entry';
import type { StepTotal } from '../health/step-total';
import type { Settings } from '../settings/settings';
import type { Symptom } from '../symptoms/symptom';
import type { DateRange } from '../time/local-date';
import { HRV_RULE, hrvMethodSchema, type HrvMethod, type Position } from '../vitals/measurements';

export type TrendId =
  | 'heartRate'
  | 'symptom'
  | 'bloodPressure'
  | 'standingRise'
  | 'fluid'
  | 'salt'
  | 'mood'
  | 'exercise'
  | 'steps'
  | 'restingHeartRate'
  | HrvMethod
  | 'vo2';

/** One card of the Trends tab. Its charts share the time axis. */
export interface Trend {
  id: TrendId;
  title: string;
  charts: TrendChart[];
  /** Present on the symptom trend. */
  symptomId?: string;
}

interface TrendInput {
  /** The entries within `range`. */
  entries: readonly Entry[];
  /** The step totals within `range`. */
  stepTotals: readonly StepTotal[];
  /** Ends today. */
  range: DateRange;
  settings: Settings;
  symptom: Symptom | undefined;
  /** Filters the heart rate trend. */
  position: Position | undefined;
}

function createTrend(id: TrendId, chart: TrendChart, ...otherCharts: TrendChart[]): Trend {
  return { id, title: chart.title, charts: [chart, ...otherCharts] };
}

export function hasTrendData({ charts }: Trend): boolean {
  return charts.some(hasAnyData);
}

function omitIfEmpty(trend: Trend): Trend | undefined {
  return hasTrendData(trend) ? trend : undefined;
}

/** SDNN and RMSSD values are not comparable, so each recorded method is a separate trend. */
function buildHrvTrends(entries: readonly Entry[], range: DateRange): Trend[] {
  const trends = hrvMethodSchema.options
    .map((method) => createTrend(method, buildHrvChart(entries, range, method)))
    .filter(hasTrendData);
  if (trends.length > 0) return trends;
  return [{ ...createTrend('sdnn', buildHrvChart([], range, 'sdnn')), title: HRV_RULE.label }];
}

/** Returns the trends in display order. */
export function buildTrends(input: TrendInput): Trend[] {
  const { entries, stepTotals, range, settings, symptom, position } = input;
  const today = range.endDate;
  const moodTrend: Trend = {
    id: 'mood',
    title: 'Mood and energy',
    charts: [buildMoodChart(entries, range, 'mood'), buildMoodChart(entries, range, 'energy')],
  };
  const exerciseTrend = createTrend(
    'exercise',
    buildExerciseChart(entries, range),
    buildToleranceChart(entries, range),
  );
  const stepsChart = detachUnfinishedTotal(buildStepsChart(stepTotals, range), today);
  return [
    createTrend('heartRate', buildHeartRateChart(entries, range, position)),
    symptom && {
      ...createTrend('symptom', buildSymptomChart(entries, range, symptom)),
      symptomId: symptom.id,
    },
    createTrend('bloodPressure', buildBloodPressureChart(entries, range)),
    omitIfEmpty(createTrend('standingRise', buildStandingRiseChart(entries, range))),
    createTrend('fluid', detachUnfinishedTotal(buildFluidChart(entries, range, settings), today)),
    createTrend('salt', detachUnfinishedTotal(buildSaltChart(entries, range, settings), today)),
    moodTrend,
    omitIfEmpty(exerciseTrend),
    omitIfEmpty(createTrend('steps', stepsChart)),
    omitIfEmpty(createTrend('restingHeartRate', buildRestingHeartRateChart(entries, range))),
    ...buildHrvTrends(entries, range),
    createTrend('vo2', buildVo2Chart(entries, range)),
  ].filter((trend) => trend !== undefined);
}
