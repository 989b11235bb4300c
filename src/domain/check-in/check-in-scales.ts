import { MAX_LEVEL } from './check-in-entry';
import { formatCount } from '../locale/format-number';
import { getSeverityLabel, MAX_SEVERITY } from '../symptoms/severity';

/** The answers that one row of the check-in offers. */
export interface CheckInScale {
  steps: readonly number[];
  /** Shown while the row has no answer. */
  hint: string;
  getLabel: (value: number) => string | undefined;
  /** Returns the value as an accessibility label, which begins with the number. */
  formatValue: (value: number) => string;
}

function createLevelScale(labels: readonly string[]): CheckInScale {
  return {
    steps: [...labels.keys()],
    hint: `0 ${labels[0]} · ${MAX_LEVEL}\u00a0${labels[MAX_LEVEL]}`,
    getLabel: (level) => labels[level],
    formatValue: (level) => `${level} of ${MAX_LEVEL}`,
  };
}

function formatHours(hours: number): string {
  return formatCount(hours, 'hour');
}

export const SEVERITY_SCALE: CheckInScale = {
  steps: [0, 2, 4, 6, 8, 10],
  hint: 'Not rated',
  getLabel: getSeverityLabel,
  formatValue: (severity) => `${severity} of ${MAX_SEVERITY}`,
};

export const EFFORT_SCALE = createLevelScale(['None', 'A little', 'Some', 'A lot']);
export const SLEEP_SCALE = createLevelScale(['Very poor', 'Poor', 'Fair', 'Restful']);

export const UPRIGHT_HOURS_SCALE: CheckInScale = {
  steps: [0, 1, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16],
  hint: 'With your feet on the floor',
  getLabel: formatHours,
  formatValue: formatHours,
};

/** Returns the steps in ascending order, with any of `values` that lies between them. */
export function listScaleOptions(
  scale: CheckInScale,
  values: readonly (number | undefined)[],
): number[] {
  const options = new Set([...scale.steps, ...values.filter((value) => value !== undefined)]);
  return [...options].sort((left, right) => left - right);
}
