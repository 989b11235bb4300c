import type { Series } from '../../../domain/trends/series';
import type { Colors, Tone } from '../../../ui/colors';

export const TARGET_DASH_PATTERN = [6, 4];

const SPARSE_DASH_PATTERN = [4, 5];
const DOTTED_DASH_PATTERN = [0.5, 4.5];

export interface SeriesStyle {
  color: string;
  lineWidth: number;
  dashPattern: number[] | undefined;
  marker: { r: number; fill: string; stroke: string; strokeWidth: number };
}

/** The second series of a chart has a dotted line and hollow markers, so color is not needed. */
export function getSeriesStyle(
  { isSparse }: Series,
  seriesIndex: number,
  tone: Tone,
  colors: Colors,
): SeriesStyle {
  const color = colors[tone];
  if (seriesIndex > 0) {
    return {
      color,
      lineWidth: 2.25,
      dashPattern: DOTTED_DASH_PATTERN,
      marker: { r: 3, fill: colors.surface, stroke: color, strokeWidth: 1.5 },
    };
  }
  return {
    color,
    lineWidth: isSparse ? 1.5 : 2.25,
    dashPattern: isSparse ? SPARSE_DASH_PATTERN : undefined,
    marker: { r: 4, fill: color, stroke: colors.surface, strokeWidth: 1.5 },
  };
}
