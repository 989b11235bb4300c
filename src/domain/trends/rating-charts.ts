import { createObservation, listObservations } from './observations';
import { buildSeries, type Series } from './series';
import type { TrendChart } from './trend-chart';
import type { Entry } from '../entries/entry';
import { MAX_TOLERANCE } from '../exercise/exercise-entry';
import { MAX_MOOD_RATING } from '../mood/mood-entry';
import { MAX_SEVERITY } from '../symptoms/severity';
import type { Symptom } from '../symptoms/symptom';
import { listSymptomObservations } from '../symptoms/symptom-observations';
import type { DateRange } from '../time/local-date';

interface RatingScale {
  label: string;
  min: number;
  max: number;
}

const SEVERITY_SCALE: RatingScale = { label: 'Severity', min: 0, max: MAX_SEVERITY };
const MOOD_SCALE: RatingScale = { label: 'Rating', min: 1, max: MAX_MOOD_RATING };
const TOLERANCE_SCALE: RatingScale = { label: 'Rating', min: 1, max: MAX_TOLERANCE };

function createRatingChart(
  title: string,
  { label, min, max }: RatingScale,
  range: DateRange,
  series: Series,
): TrendChart {
  return {
    title,
    unit: `/${max}`,
    axisLabel: `${label}, ${min}–${max}`,
    fractionDigits: 1,
    range,
    seriesList: [{ name: title, ...series }],
    fixedTicks: [min, (min + max) / 2, max],
  };
}

/** Includes the ratings of daily check-ins. */
export function buildSymptomChart(
  entries: readonly Entry[],
  range: DateRange,
  symptom: Pick<Symptom, 'id' | 'name'>,
): TrendChart {
  const observations = listSymptomObservations(entries)
    .filter(({ symptomId }) => symptomId === symptom.id)
    .map(({ entry, severity }) => createObservation(entry, severity));
  const series = buildSeries(observations, range, 'break');
  return createRatingChart(symptom.name, SEVERITY_SCALE, range, series);
}

export function buildMoodChart(
  entries: readonly Entry[],
  range: DateRange,
  field: 'mood' | 'energy',
): TrendChart {
  const observations = listObservations(entries, (entry) =>
    entry.kind === 'mood' ? entry[field] : undefined,
  );
  const series = buildSeries(observations, range, 'break');
  return createRatingChart(field === 'mood' ? 'Mood' : 'Energy', MOOD_SCALE, range, series);
}

/** Has one point per day in every range, so that it aligns with the daily exercise minutes. */
export function buildToleranceChart(entries: readonly Entry[], range: DateRange): TrendChart {
  const observations = listObservations(entries, (entry) =>
    entry.kind === 'exercise' ? entry.tolerance : undefined,
  ).map(({ date, value }) => ({ date, value }));
  const series = buildSeries(observations, range, 'join');
  return createRatingChart('Tolerance', TOLERANCE_SCALE, range, series);
}
