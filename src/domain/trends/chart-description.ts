import { findLatestPoint, formatCursorText } from './chart-cursor';
import { formatChartValue, formatSeriesSummary } from './format-trend';
import type { SeriesPoint } from './series';
import { hasAnyData, type NamedSeries, type TrendChart } from './trend-chart';
import { formatDate } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import type { LocalDate } from '../time/local-date';

function listSeriesSentences(series: NamedSeries, chart: TrendChart, locale: Locale): string[] {
  function formatPoint({ value, date, min, max }: SeriesPoint): string {
    const valueText = `${min < max ? 'an average of ' : ''}${formatChartValue(value, chart, locale)}`;
    return `${valueText} on ${formatDate(date, 'monthDay', locale)}`;
  }
  const { name, points, summary } = series;
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!summary || !firstPoint || !lastPoint) return [];
  return [
    `${name}: ${formatSeriesSummary(summary, chart, locale)}.`,
    `Starts at ${formatPoint(firstPoint)} and ends at ${formatPoint(lastPoint)}.`,
  ];
}

/** Returns the text that a screen reader speaks in place of the plot. */
export function formatChartDescription(chart: TrendChart, locale: Locale): string {
  const { title, range, seriesList, target } = chart;
  const startText = formatDate(range.startDate, 'monthDay', locale);
  const endText = formatDate(range.endDate, 'monthDay', locale);
  const sentences = [
    `${title} chart, ${startText} to ${endText}.`,
    ...seriesList.flatMap((series) => listSeriesSentences(series, chart, locale)),
  ];
  if (target !== undefined) sentences.push(`Target ${formatChartValue(target, chart, locale)}.`);
  return sentences.join(' ');
}

/** States what `charts`, which have at most one value each, contain. */
export function formatInsufficientData(
  charts: readonly TrendChart[],
  today: LocalDate,
  locale: Locale,
): string {
  const chart = charts.find(hasAnyData);
  const point = chart && findLatestPoint(chart);
  if (!chart || !point) return 'Nothing in this range';
  const { value, unit } = formatCursorText(chart, point, today, locale);
  const valueText = unit.startsWith('/') ? value + unit : `${value} ${unit}`;
  return `${chart.isDailyTotal ? 'One day' : 'One'} in this range: ${valueText}`;
}
