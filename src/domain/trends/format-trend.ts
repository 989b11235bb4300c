import type { SeriesSummary } from './series';
import type { TrendChart } from './trend-chart';
import { formatCount, formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';

/** Formats the number alone, with the precision of `chart`. */
export function formatChartNumber(value: number, chart: TrendChart, locale: Locale): string {
  return formatNumber(value, locale, chart.fractionDigits);
}

/** Returns "91 bpm" or, for a rating, "5 of 10". */
export function formatChartValue(value: number, chart: TrendChart, locale: Locale): string {
  return `${formatChartNumber(value, chart, locale)} ${chart.unit.replace(/^\//, 'of ')}`;
}

/** Returns "average 91 bpm, min 64, max 128, 28 days logged". */
export function formatSeriesSummary(
  { average, min, max, loggedDayCount }: SeriesSummary,
  chart: TrendChart,
  locale: Locale,
): string {
  return [
    `average ${formatChartValue(average, chart, locale)}`,
    `min ${formatChartNumber(min, chart, locale)}`,
    `max ${formatChartNumber(max, chart, locale)}`,
    `${formatCount(loggedDayCount, 'day')} logged`,
  ].join(', ');
}
