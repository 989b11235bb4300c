import { range } from 'd3-array';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 3, 5, 10];
const MIN_SPAN = 4;
/** Keeps a small variation from filling the height of the plot. */
const MIN_RELATIVE_SPAN = 0.2;

function selectStep(min: number, max: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10((max - min) / MAX_INTERVAL_COUNT)));
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidateStep) =>
      Number.isInteger(candidateStep) &&
      Math.ceil(max / candidateStep) - Math.floor(min / candidateStep) <= MAX_INTERVAL_COUNT,
  );
  return step ?? 20 * magnitude;
}

/** Returns at most 5 ascending, evenly spaced round integers that enclose `minValue` and `maxValue`. */
export function computeValueTicks(minValue: number, maxValue: number): number[] {
  const minSpan = Math.max(MIN_SPAN, Math.abs(maxValue) * MIN_RELATIVE_SPAN);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  const min = minValue < 0 ? minValue - padding : Math.max(0, minValue - padding);
  const max = maxValue + padding;
  const step = selectStep(min, max);
  return range(Math.floor(min / step), Math.ceil(max / step) + 1).map((index) => index * step);
}
