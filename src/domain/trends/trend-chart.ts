import type { Series } from './series';
import type { DateRange } from '../time/local-date';

const MIN_OBSERVATION_COUNT = 2;

export interface NamedSeries extends Series {
  name: string;
}

/** The series that share one value axis. Values are in the user's display unit. */
export interface TrendChart {
  title: string;
  /** Follows a value: "bpm", or "/10" for a rating. */
  unit: string;
  /** Names the value axis: "bpm", "Severity, 0–10". */
  axisLabel: string;
  /** The maximum number of fraction digits in a displayed value. */
  fractionDigits: number;
  range: DateRange;
  seriesList: NamedSeries[];
  /** The ticks of a rating scale. Without them, the value axis fits the data. */
  fixedTicks?: number[];
  /** Extends the value axis to 0, as `isDailyTotal` also does. */
  hasZeroBaseline?: boolean;
  isDailyTotal?: boolean;
  /** True if the summary excludes the unfinished total of today. */
  hasDetachedTotal?: boolean;
  target?: number;
}

export function hasEnoughData({ seriesList }: TrendChart): boolean {
  return seriesList.some(
    ({ summary }) => summary !== undefined && summary.observationCount >= MIN_OBSERVATION_COUNT,
  );
}

export function hasAnyData({ seriesList }: TrendChart): boolean {
  return seriesList.some(({ points }) => points.length > 0);
}
