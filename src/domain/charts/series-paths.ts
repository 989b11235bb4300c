import { area, curveLinear, curveMonotoneX, line, type CurveFactory } from 'd3-shape';

import type { ChartLayout } from './chart-layout';
import type { Series, SeriesPoint } from '../trends/series';

const MAX_MARKED_POINT_COUNT = 14;
const MAX_MARKED_READING_COUNT = 70;

/**
 * Monotone interpolation is smooth and never overshoots a recorded value. A sparse series has
 * straight lines, because a curve would suggest values on its unlogged days.
 */
export function getSeriesCurve({ isSparse }: Series): CurveFactory {
  return isSparse ? curveLinear : curveMonotoneX;
}

/** Returns SVG path data with one subpath per segment. */
export function buildLinePath(series: Series, { xScale, yScale }: ChartLayout): string {
  const generatePath = line<SeriesPoint>(
    (point) => xScale(point.dayOffset),
    (point) => yScale(point.value),
  ).curve(getSeriesCurve(series));
  return series.segments.map((segment) => generatePath(segment)).join('');
}

function buildFillPath(
  series: Series,
  { xScale, yScale }: ChartLayout,
  getLowerValue: (point: SeriesPoint) => number,
): string {
  const generatePath = area<SeriesPoint>(
    (point) => xScale(point.dayOffset),
    (point) => yScale(getLowerValue(point)),
    (point) => yScale(point.max),
  ).curve(getSeriesCurve(series));
  return series.segments.map((segment) => generatePath(segment)).join('');
}

export function hasBand({ points }: Series): boolean {
  return points.some(({ min, max }) => min < max);
}

/**
 * Returns SVG path data for the min–max band. Stroke it as well as filling it: the band of an
 * isolated day, and of each day of a sparse series, has no width.
 */
export function buildBandPath(series: Series, layout: ChartLayout): string {
  const segments = series.isSparse ? series.points.map((point) => [point]) : series.segments;
  return buildFillPath({ ...series, segments }, layout, (point) => point.min);
}

/** Returns SVG path data for the area between daily totals and 0. */
export function buildAreaPath(series: Series, layout: ChartLayout): string {
  return buildFillPath(series, layout, () => 0);
}

/** Returns the points that no solid line passes through. */
export function listIsolatedPoints({ points, segments, isSparse }: Series): SeriesPoint[] {
  return isSparse ? points : segments.filter((segment) => segment.length === 1).flat();
}

/** Returns the points that are drawn as dots: all if they fit, otherwise the isolated ones. */
export function listMarkedPoints(series: Series): SeriesPoint[] {
  const hasReadings = series.points.some(({ time }) => time !== undefined);
  const maxCount = hasReadings ? MAX_MARKED_READING_COUNT : MAX_MARKED_POINT_COUNT;
  return series.points.length <= maxCount ? series.points : listIsolatedPoints(series);
}
