import type { ChartLayout } from '../../../domain/charts/chart-layout';
import type { Series } from '../../../domain/trends/series';
import type { Colors, Tone } from '../../../ui/colors';

export const TARGET_DASH_PATTERN = [6, 4];

const SPARSE_DASH_PATTERN = [4, 5];
/** A series with more points has a thinner line and smaller markers. */
const MAX_BOLD_POINT_COUNT = 31;

export interface SeriesStyle {
  color: string;
  bandColor: string;
  lineWidth: number;
  dashPattern: number[] | undefined;
  marker: { r: number; fill: string; stroke: string; strokeWidth: number };
}

export interface SeriesProps {
  series: Series;
  layout: ChartLayout;
  seriesStyle: SeriesStyle;
}

/** The second series of a chart has a dotted line and hollow markers, so color is not needed. */
export function getSeriesStyle(
  { points, isSparse }: Series,
  seriesIndex: number,
  tone: Tone,
  colors: Colors,
): SeriesStyle {
  const color = colors[tone];
  const bandColor = colors[`${tone}Tint`];
  const { lineWidth, radius, strokeWidth } =
    points.length <= MAX_BOLD_POINT_COUNT
      ? { lineWidth: 2.25, radius: 4, strokeWidth: 1.5 }
      : { lineWidth: 1.5, radius: 3, strokeWidth: 1 };
  if (seriesIndex > 0) {
    return {
      color,
      bandColor,
      lineWidth,
      dashPattern: [0.5, 2 * lineWidth],
      marker: { r: radius - 1, fill: colors.surface, stroke: color, strokeWidth },
    };
  }
  return {
    color,
    bandColor,
    lineWidth: isSparse ? strokeWidth : lineWidth,
    dashPattern: isSparse ? SPARSE_DASH_PATTERN : undefined,
    marker: { r: radius, fill: color, stroke: colors.surface, strokeWidth },
  };
}
