import type { Entry } from '../entries/entry';
import type { StepTotal } from '../health/step-total';
import type { Locale } from '../locale/locale';
import type { Settings } from '../settings/settings';
import type { DateRange, LocalDate } from '../time/local-date';
import { formatChartValue, formatSeriesSummary } from '../trends/format-trend';
import { listObservations, sumByDate } from '../trends/observations';
import { buildMoodChart, buildToleranceChart } from '../trends/rating-charts';
import { buildSeries, isAggregatedRange } from '../trends/series';
import {
  buildExerciseChart,
  buildFluidChart,
  buildSaltChart,
  buildStepsChart,
} from '../trends/total-charts';
import { hasEnoughData, type TrendChart } from '../trends/trend-chart';
import { detachUnfinishedTotal } from '../trends/unfinished-total';
import {
  buildBloodPressureChart,
  buildHeartRateChart,
  buildHrvChart,
  buildRestingHeartRateChart,
  buildStandingRiseChart,
  buildVo2Chart,
} from '../trends/vitals-charts';
import { hrvMethodSchema } from '../vitals/measurements';

/** The series from which a report takes both its averages and its charts. */
export interface ReportCharts {
  vitals: TrendChart[];
  sodium: TrendChart;
  salt: TrendChart;
  fluid: TrendChart;
  importedVitals: TrendChart[];
  activity: TrendChart[];
  mood: TrendChart[];
}

function buildUprightHoursChart(entries: readonly Entry[], range: DateRange): TrendChart {
  const title = 'Time upright';
  const observations = listObservations(entries, (entry) =>
    entry.kind === 'dailyCheckIn' ? entry.uprightHours : undefined,
  );
  return {
    title,
    unit: 'h',
    axisLabel: 'hours',
    fractionDigits: 1,
    range,
    seriesList: [{ name: title, ...buildSeries(sumByDate(observations), range, 'break') }],
    isDailyTotal: true,
  };
}

export function buildReportCharts(
  entries: readonly Entry[],
  stepTotals: readonly StepTotal[],
  range: DateRange,
  settings: Settings,
  today: LocalDate,
): ReportCharts {
  const sodiumChart = buildSaltChart(entries, range, { ...settings, saltUnit: 'mgSodium' });
  const saltChart = buildSaltChart(entries, range, { ...settings, saltUnit: 'gSalt' });
  return {
    vitals: [
      buildHeartRateChart(entries, range),
      buildBloodPressureChart(entries, range),
      buildStandingRiseChart(entries, range),
    ],
    sodium: {
      ...detachUnfinishedTotal(sodiumChart, today),
      title: 'Sodium',
    },
    salt: {
      ...detachUnfinishedTotal(saltChart, today),
      title: 'Salt equivalent',
      fractionDigits: 1,
    },
    fluid: detachUnfinishedTotal(buildFluidChart(entries, range, settings), today),
    importedVitals: [
      buildRestingHeartRateChart(entries, range),
      ...hrvMethodSchema.options.map((method) => buildHrvChart(entries, range, method)),
      buildVo2Chart(entries, range),
      detachUnfinishedTotal(buildStepsChart(stepTotals, range), today),
    ],
    activity: [
      buildUprightHoursChart(entries, range),
      buildExerciseChart(entries, range),
      { ...buildToleranceChart(entries, range), title: 'Exercise tolerance' },
    ],
    mood: [buildMoodChart(entries, range, 'mood'), buildMoodChart(entries, range, 'energy')],
  };
}

/** Returns the charts that have enough data to draw, in display order. */
export function listDrawnCharts(
  charts: ReportCharts,
  symptomCharts: readonly TrendChart[],
): TrendChart[] {
  const { vitals, sodium, fluid, importedVitals, activity, mood } = charts;
  return [
    ...vitals,
    ...symptomCharts,
    sodium,
    fluid,
    ...importedVitals,
    ...activity,
    ...mood,
  ].filter(hasEnoughData);
}

/** Returns one line per series, and one for a target. */
export function listChartCaptions(chart: TrendChart, locale: Locale): string[] {
  const captions = chart.seriesList.flatMap(({ name, summary }) => {
    if (!summary) return [];
    const text = formatSeriesSummary(summary, chart, locale);
    return chart.seriesList.length > 1
      ? `${name} ${text}`
      : text.charAt(0).toUpperCase() + text.slice(1);
  });
  if (chart.target === undefined) return captions;
  return [...captions, `Dotted line: target ${formatChartValue(chart.target, chart, locale)}`];
}

export function formatChartLegend(range: DateRange): string {
  const pointsText = isAggregatedRange(range)
    ? 'A line shows each day’s average or total, and a band its lowest and highest value.'
    : 'A dot is one reading or one day’s total.';
  return `${pointsText} A gap is a day without data. Dashes join occasional measurements.`;
}
