import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { computeDateTicks, type DateTick } from './date-ticks';
import { computeValueTicks } from './value-ticks';
import { formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import { countDaysBetween } from '../time/local-date';
import type { TrendChart } from '../trends/trend-chart';

/** Keeps a marker at the edge of the plot inside the frame. */
const MARKER_INSET = 6;
const DIGIT_WIDTH_EM = 0.65;
const VALUE_LABEL_GAP_EM = 0.8;
const TOP_INSET_EM = 0.75;
const DATE_AXIS_HEIGHT_EM = 2;

/** The size of a whole chart, including its tick labels. */
export interface ChartFrame {
  width: number;
  height: number;
  /** The font size of the tick labels. */
  fontSize: number;
}

export interface ChartLayout {
  /** Value labels go right of the plot, and date labels below it. */
  plot: { left: number; top: number; right: number; bottom: number };
  /** Maps a `dayOffset` to x. */
  xScale: ScaleLinear<number, number>;
  /** Maps a value to y. */
  yScale: ScaleLinear<number, number>;
  dateTicks: (DateTick & { x: number })[];
  valueTicks: { y: number; label: string }[];
  targetY: number | undefined;
}

function listTickValues(chart: TrendChart): number[] {
  const { seriesList, fixedTicks, isDailyTotal, hasZeroBaseline, target } = chart;
  if (fixedTicks) return fixedTicks;
  const values = seriesList.flatMap(({ points }) => points).flatMap(({ min, max }) => [min, max]);
  if (isDailyTotal || hasZeroBaseline) values.push(0);
  if (target !== undefined) values.push(target);
  const [minValue = 0, maxValue = 0] = extent(values);
  return computeValueTicks(minValue, maxValue);
}

/** Computes the scales and ticks of `chart`, for both the screen and the PDF. */
export function layoutChart(chart: TrendChart, frame: ChartFrame, locale: Locale): ChartLayout {
  const { width, height, fontSize } = frame;
  const tickValues = listTickValues(chart);
  const digitCount = Math.max(...tickValues.map((value) => String(value).length));
  const plot = {
    left: MARKER_INSET,
    top: TOP_INSET_EM * fontSize,
    // The minimum of 3 digits aligns the plots of charts that are stacked.
    right: width - (Math.max(digitCount, 3) * DIGIT_WIDTH_EM + VALUE_LABEL_GAP_EM) * fontSize,
    bottom: height - DATE_AXIS_HEIGHT_EM * fontSize,
  };
  const dayCount = countDaysBetween(chart.range.startDate, chart.range.endDate) + 1;
  const xScale = scaleLinear([0, dayCount], [plot.left, plot.right]);
  const yScale = scaleLinear(
    [Math.min(...tickValues), Math.max(...tickValues)],
    [plot.bottom, plot.top],
  );
  const dateTicks = computeDateTicks(chart.range, (plot.right - plot.left) / fontSize, locale);
  return {
    plot,
    xScale,
    yScale,
    dateTicks: dateTicks.map((tick) => ({ ...tick, x: xScale(tick.dayOffset) })),
    valueTicks: tickValues.map((value) => ({
      y: yScale(value),
      label: formatNumber(value, locale),
    })),
    targetY: chart.target === undefined ? undefined : yScale(chart.target),
  };
}
