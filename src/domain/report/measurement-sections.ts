import { formatFrequencies } from './format-values';
import type { ReportCharts } from './report-charts';
import type { ReportRow, ReportTable } from './report-table';
import type { Entry } from '../entries/entry';
import { joinTextParts } from '../entries/entry-text';
import type { Locale } from '../locale/locale';
import { formatChartNumber, formatChartValue } from '../trends/format-trend';
import type { TrendChart } from '../trends/trend-chart';

const SUMMARY_HEADERS = {
  rowHeader: 'Measure',
  valueColumns: [{ title: 'Average' }, { title: 'Min' }, { title: 'Max' }, { title: 'Days' }],
  detailsHeader: 'Unit and details',
};

function formatChartDetails(chart: TrendChart, locale: Locale): string {
  const unitText = chart.isDailyTotal ? `${chart.axisLabel} a day` : chart.axisLabel;
  if (chart.target === undefined) return unitText;
  return `${unitText} · Target ${formatChartValue(chart.target, chart, locale)}`;
}

/** Returns one row for each of `charts` that has data. */
function buildSummaryRows(charts: readonly TrendChart[], locale: Locale): ReportRow[] {
  return charts.flatMap((chart) => {
    const summary = chart.seriesList[0]?.summary;
    if (!summary) return [];
    const { average, min, max, loggedDayCount } = summary;
    const valueTexts = [average, min, max].map((value) => formatChartNumber(value, chart, locale));
    return {
      title: chart.title,
      values: [...valueTexts, String(loggedDayCount)],
      details: joinTextParts([
        formatChartDetails(chart, locale),
        chart.hasDetachedTotal ? 'Unfinished last day left out' : undefined,
      ]),
    };
  });
}

export function buildIntakeTable(
  { sodium, salt, fluid }: ReportCharts,
  locale: Locale,
): ReportTable {
  return {
    ...SUMMARY_HEADERS,
    topic: 'intake',
    title: 'Salt and fluid',
    rows: buildSummaryRows([sodium, salt, fluid], locale),
    footnote: 'Logged amounts only. A day without an entry is left out of the average.',
  };
}

export function buildImportedVitalsTable(
  entries: readonly Entry[],
  charts: ReportCharts,
  locale: Locale,
): ReportTable {
  const vitalsEntries = entries.filter((entry) => entry.kind === 'vitals');
  const ecgClasses = vitalsEntries.flatMap(({ ecgClass }) => ecgClass ?? []);
  const ecgRows =
    ecgClasses.length > 0
      ? [
          {
            title: 'ECG',
            values: SUMMARY_HEADERS.valueColumns.map(() => ''),
            details: formatFrequencies(ecgClasses),
          },
        ]
      : [];
  const sourceNames = vitalsEntries
    .filter(
      (entry) => (entry.restingHeartRate ?? entry.hrv ?? entry.vo2 ?? entry.ecgClass) !== undefined,
    )
    .map(({ sourceName }) => sourceName ?? 'manual entries');
  return {
    ...SUMMARY_HEADERS,
    topic: 'importedVitals',
    title: 'Wearable and imported vitals',
    rows: [...buildSummaryRows(charts.importedVitals, locale), ...ecgRows],
    footnote:
      sourceNames.length > 0 ? `Vitals from ${[...new Set(sourceNames)].join(', ')}.` : undefined,
  };
}

export function buildActivityTable(charts: ReportCharts, locale: Locale): ReportTable {
  const moodRows = buildSummaryRows(charts.mood, locale);
  return {
    ...SUMMARY_HEADERS,
    topic: 'activity',
    title: moodRows.length > 0 ? 'Activity, mood and energy' : 'Activity',
    rows: [...buildSummaryRows(charts.activity, locale), ...moodRows],
  };
}
