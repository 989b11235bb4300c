import { pairs, sum } from 'd3-array';

import { groupItems } from '../lists/group-items';
import { MS_PER_DAY } from '../time/duration';
import { countDaysBetween, type DateRange, type LocalDate } from '../time/local-date';
import type { LocalTime } from '../time/zoned-timestamp';
import type { Position } from '../vitals/measurements';

const MAX_UNAGGREGATED_DAY_COUNT = 7;

/** One reading or rating, or a daily total, which has no `time`. */
export interface Observation {
  date: LocalDate;
  time?: LocalTime;
  value: number;
  position?: Position;
}

/** One observation, or the mean, minimum and maximum of one day's observations. */
export interface SeriesPoint extends Observation {
  /** Fractional wall-clock days since the range began. A point without `time` is at noon. */
  dayOffset: number;
  min: number;
  max: number;
}

export interface SeriesSummary {
  average: number;
  min: number;
  max: number;
  loggedDayCount: number;
  observationCount: number;
}

/**
 * How a line treats unlogged days. `break` leaves a gap, `join` crosses them with a dashed line, and
 * `joinIfSparse` joins only if most logged days are not consecutive. `noLine` connects no points.
 */
export type GapPolicy = 'break' | 'join' | 'joinIfSparse' | 'noLine';

export interface Series {
  /** In ascending order of `dayOffset`. */
  points: SeriesPoint[];
  /** The runs of `points` that a line connects. */
  segments: SeriesPoint[][];
  /** A sparse series is drawn as dots joined by a dashed line. */
  isSparse: boolean;
  /** Computed from the observations, not from daily means. Undefined without observations. */
  summary: SeriesSummary | undefined;
}

function summarizeValues(
  observations: readonly Observation[],
): Pick<SeriesSummary, 'average' | 'min' | 'max'> {
  const values = observations.map(({ value }) => value);
  return {
    average: sum(values) / values.length,
    min: values.reduce((left, right) => Math.min(left, right)),
    max: values.reduce((left, right) => Math.max(left, right)),
  };
}

function computeDayOffset(range: DateRange, date: LocalDate, time: LocalTime = '12:00'): number {
  return (Date.parse(`${date}T${time}:00Z`) - Date.parse(range.startDate)) / MS_PER_DAY;
}

function createObservationPoint(observation: Observation, range: DateRange): SeriesPoint {
  const { date, time, value } = observation;
  return { ...observation, dayOffset: computeDayOffset(range, date, time), min: value, max: value };
}

function createDailyPoint(
  date: LocalDate,
  observations: readonly Observation[],
  range: DateRange,
): SeriesPoint {
  const { average, min, max } = summarizeValues(observations);
  return { date, dayOffset: computeDayOffset(range, date), value: average, min, max };
}

function splitIntoSegments(points: readonly SeriesPoint[], gapPolicy: GapPolicy): SeriesPoint[][] {
  if (gapPolicy === 'noLine') return points.map((point) => [point]);
  const segments: SeriesPoint[][] = [];
  let previousDayIndex = -Infinity;
  for (const point of points) {
    const dayIndex = Math.floor(point.dayOffset);
    if (dayIndex - previousDayIndex > 1) segments.push([point]);
    else segments.at(-1)?.push(point);
    previousDayIndex = dayIndex;
  }
  return segments;
}

function hasMostlyGaps(loggedDates: LocalDate[]): boolean {
  const intervals = pairs(loggedDates.sort(), countDaysBetween);
  return intervals.filter((dayCount) => dayCount > 1).length > intervals.length / 2;
}

/** True if series over `range` have one point per day instead of one per observation. */
export function isAggregatedRange({ startDate, endDate }: DateRange): boolean {
  return countDaysBetween(startDate, endDate) >= MAX_UNAGGREGATED_DAY_COUNT;
}

/** `observations` lie within `range`, in any order. */
export function buildSeries(
  observations: readonly Observation[],
  range: DateRange,
  gapPolicy: GapPolicy,
): Series {
  if (observations.length === 0) {
    return { points: [], segments: [], isSparse: false, summary: undefined };
  }
  const observationsByDate = groupItems(observations, ({ date }) => date);
  const isDaily = isAggregatedRange(range) || observations.every(({ time }) => !time);
  const points = isDaily
    ? [...observationsByDate].map(([date, group]) => createDailyPoint(date, group, range))
    : observations.map((observation) => createObservationPoint(observation, range));
  points.sort((left, right) => left.dayOffset - right.dayOffset);

  const isSparse =
    gapPolicy === 'join' ||
    (gapPolicy === 'joinIfSparse' && hasMostlyGaps([...observationsByDate.keys()]));
  return {
    points,
    segments: isSparse ? [points] : splitIntoSegments(points, gapPolicy),
    isSparse,
    summary: {
      ...summarizeValues(observations),
      loggedDayCount: observationsByDate.size,
      observationCount: observations.length,
    },
  };
}
