import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';

import {
  LAST_READING_MINUTE,
  MEASUREMENT_MINUTES,
  READING_MINUTES,
  type MeasurementMinute,
  type TestMeasurements,
} from './standing-test-entry';
import { listMeasurements } from './test-measurements';

const PLOT_PADDING = { top: 30, right: 26, bottom: 50, left: 18 };
const LABEL_OFFSET_ABOVE = -12;
const LABEL_OFFSET_BELOW = 21;
const LABEL_OFFSET_LEFT = -9;
const AXIS_LABEL_MARGIN = 6;

// Keeps a change of a few bpm from filling the height of the plot.
const MIN_DOMAIN_SPAN_BPM = 30;

interface ChartPoint {
  minute: MeasurementMinute;
  heartRate: number;
  x: number;
  y: number;
  /** Center of the value label. */
  labelX: number;
  /** Text baseline of the value label, on the side that faces away from the lying line. */
  labelY: number;
}

/** SVG coordinates, for the result screen and the PDF report. */
interface StandingTestChart {
  /** The baseline, then the standing readings. */
  points: ChartPoint[];
  /** Joins consecutive measurements. */
  linePath: string;
  /** Joins the measurements on both sides of a missing reading. Draw it dashed. */
  gapPath: string;
  /** The region between the measurements and the lying line. */
  areaPath: string;
  /** The horizontal line at the lying heart rate. Its label ends at `endX`. */
  baseline: { startX: number; endX: number; y: number; label: string; labelY: number };
  ticks: { x: number; y: number; label: string }[];
}

type Segment = [start: ChartPoint, end: ChartPoint];

function isGap([start, end]: Segment): boolean {
  return MEASUREMENT_MINUTES.some((minute) => minute > start.minute && minute < end.minute);
}

function buildSegmentsPath(segments: readonly Segment[]): string {
  return segments.map(([start, end]) => `M${start.x},${start.y}L${end.x},${end.y}`).join('');
}

export function buildStandingTestChart(
  test: TestMeasurements,
  { width, height }: { width: number; height: number },
): StandingTestChart {
  const measurements = listMeasurements(test);
  const heartRates = measurements.map(({ heartRate }) => heartRate);
  const minHeartRate = Math.min(...heartRates);
  const scaleX = scaleLinear()
    .domain([0, LAST_READING_MINUTE])
    .rangeRound([PLOT_PADDING.left, width - PLOT_PADDING.right]);
  const scaleY = scaleLinear()
    .domain([minHeartRate, Math.max(...heartRates, minHeartRate + MIN_DOMAIN_SPAN_BPM)])
    .rangeRound([height - PLOT_PADDING.bottom, PLOT_PADDING.top]);

  const baselineY = scaleY(test.baselineHeartRate);
  const points = measurements.map(({ minute, heartRate }) => {
    const x = scaleX(minute);
    const y = scaleY(heartRate);
    const labelOffset = y > baselineY ? LABEL_OFFSET_BELOW : LABEL_OFFSET_ABOVE;
    // The segment after the first reading is often steep enough to cross a centered label.
    const labelX = minute === READING_MINUTES[0] ? x + LABEL_OFFSET_LEFT : x;
    return { minute, heartRate, x, y, labelX, labelY: y + labelOffset };
  });
  const segments = pairs(points);
  const isLastPointBelowBaseline = (points.at(-1)?.y ?? baselineY) > baselineY;
  const buildAreaPath = area<ChartPoint>(
    ({ x }) => x,
    baselineY,
    ({ y }) => y,
  );

  return {
    points,
    linePath: buildSegmentsPath(segments.filter((segment) => !isGap(segment))),
    gapPath: buildSegmentsPath(segments.filter(isGap)),
    areaPath: buildAreaPath(points) ?? '',
    baseline: {
      startX: 0,
      endX: width,
      y: baselineY,
      label: `Lying ${test.baselineHeartRate}`,
      labelY: baselineY + (isLastPointBelowBaseline ? LABEL_OFFSET_ABOVE : LABEL_OFFSET_BELOW),
    },
    ticks: MEASUREMENT_MINUTES.map((minute) => ({
      x: scaleX(minute),
      y: height - AXIS_LABEL_MARGIN,
      label: minute === LAST_READING_MINUTE ? `${minute} min` : String(minute),
    })),
  };
}
