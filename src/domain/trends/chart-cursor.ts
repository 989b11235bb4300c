import { greatest, least, range } from 'd3-array';

import { formatChartNumber } from './format-trend';
import type { Series, SeriesPoint } from './series';
import type { TrendChart } from './trend-chart';
import { joinTextParts } from '../entries/entry-text';
import { formatRelativeDate, formatTime } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import type { LocalDate } from '../time/local-date';

const MISSING_VALUE_TEXT = '–';

interface CursorText {
  /** "91", or "118/76" for two series. */
  value: string;
  /** "bpm (72–112)". */
  unit: string;
  /** "Thu, Jan 7 · average" or "Today, 9:12 AM · standing". */
  caption: string;
}

export function listPoints(charts: readonly TrendChart[]): SeriesPoint[] {
  return charts.flatMap((chart) => chart.seriesList).flatMap((series) => series.points);
}

export function findNearestPoint(
  charts: readonly TrendChart[],
  dayOffset: number,
): SeriesPoint | undefined {
  return least(listPoints(charts), (point) => Math.abs(point.dayOffset - dayOffset));
}

export function findLatestPoint(chart: TrendChart): SeriesPoint | undefined {
  return greatest(listPoints([chart]), (point) => point.dayOffset);
}

/** Returns several points if readings were recorded in the same minute. */
export function listPointsAt({ points }: Series, cursorPoint: SeriesPoint): SeriesPoint[] {
  return points.filter((point) => point.dayOffset === cursorPoint.dayOffset);
}

function formatValues(pointLists: SeriesPoint[][], chart: TrendChart, locale: Locale): string {
  function formatPoint(point: SeriesPoint | undefined): string {
    return point ? formatChartNumber(point.value, chart, locale) : MISSING_VALUE_TEXT;
  }
  const readingCount = Math.max(1, ...pointLists.map((points) => points.length));
  return range(readingCount)
    .map((index) => pointLists.map((points) => formatPoint(points[index])).join('/'))
    .join(', ');
}

function formatExtent({ min, max }: SeriesPoint, chart: TrendChart, locale: Locale): string {
  return [...new Set([min, max])].map((value) => formatChartNumber(value, chart, locale)).join('–');
}

/** Formats the values of `chart` at the time of `cursorPoint`, which may be from another chart. */
export function formatCursorText(
  chart: TrendChart,
  cursorPoint: SeriesPoint,
  today: LocalDate,
  locale: Locale,
): CursorText {
  const pointLists = chart.seriesList.map((series) => listPointsAt(series, cursorPoint));
  const points = pointLists.flat();
  const value = formatValues(pointLists, chart, locale);
  const { unit } = chart;
  const dateText = formatRelativeDate(cursorPoint.date, today, locale);

  if (cursorPoint.time) {
    const timeText = `${dateText}, ${formatTime(cursorPoint.time, locale)}`;
    const positions = new Set(points.flatMap((point) => point.position ?? []));
    return { value, unit, caption: joinTextParts([timeText, [...positions].join(', ')]) };
  }
  if (chart.isDailyTotal) {
    const totalText = cursorPoint.date === today ? 'so far' : 'total';
    return { value, unit, caption: `${dateText} · ${totalText}` };
  }
  if (points.every(({ min, max }) => min === max)) return { value, unit, caption: dateText };
  const extentText = points.map((point) => formatExtent(point, chart, locale)).join(' / ');
  return { value, unit: `${unit} (${extentText})`, caption: `${dateText} · average` };
}
