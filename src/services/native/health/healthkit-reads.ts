import {
  currentAppSource,
  queryElectrocardiogramSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamplesWithAnchor,
  WorkoutActivityType,
  type BaseSample,
  type DeletedSample,
  type ObjectTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import { isHealthKitError, isInvalidAnchorError } from './healthkit-errors';
import { formatActivityName } from '../../../domain/health/activity-name';
import type {
  HealthSample,
  ReadType,
  SampleMeasurement,
  SampleType,
} from '../../../domain/health/health-sample';
import { getLocalDate, toZonedTimestamp } from '../../../domain/time/zoned-timestamp';
import {
  HEALTH_PAGE_SIZE,
  type DailySteps,
  type SamplePage,
  type SampleQuery,
  type StepQuery,
} from '../../health-service';

export const READ_IDENTIFIERS = {
  restingHeartRate: 'HKQuantityTypeIdentifierRestingHeartRate',
  hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  vo2: 'HKQuantityTypeIdentifierVO2Max',
  ecgClass: 'HKElectrocardiogramType',
  workout: 'HKWorkoutTypeIdentifier',
  steps: 'HKQuantityTypeIdentifierStepCount',
} as const satisfies Record<ReadType, ObjectTypeIdentifier>;

// Without an explicit unit, HealthKit returns the unit that the user prefers.
const UNITS = { restingHeartRate: 'count/min', hrv: 'ms', vo2: 'ml/(kg*min)' };

/** The names that Apple's ECG app shows. */
const ECG_CLASSIFICATION_NAMES = {
  sinusRhythm: 'Sinus Rhythm',
  atrialFibrillation: 'Atrial Fibrillation',
  inconclusiveLowHeartRate: 'Low Heart Rate',
  inconclusiveHighHeartRate: 'High Heart Rate',
  inconclusivePoorReading: 'Poor Recording',
  inconclusiveOther: 'Inconclusive',
  notSet: 'Not Classified',
};

const UNLOCK_RETRY_DELAY_MS = 1000;

interface AnchoredResponse<Sample> {
  samples: readonly Sample[];
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

type TimedSample = Pick<BaseSample, 'uuid' | 'startDate' | 'endDate'>;

/** A resting heart rate spans up to a day, and either end can lie in an adjacent day. */
function getMeasuredAtMs(type: SampleType, { startDate, endDate }: TimedSample): number {
  if (type !== 'restingHeartRate') return startDate.getTime();
  return Math.round((startDate.getTime() + endDate.getTime()) / 2);
}

function toSamplePage<Sample extends TimedSample>(
  query: SampleQuery,
  { samples, deletedSamples, newAnchor }: AnchoredResponse<Sample>,
  getMeasurement: (sample: Sample) => SampleMeasurement,
): SamplePage {
  const isEmpty = samples.length === 0 && deletedSamples.length === 0;
  return {
    samples: samples.map((sample): HealthSample => ({
      ...getMeasurement(sample),
      id: sample.uuid,
      measuredAtMs: getMeasuredAtMs(query.type, sample),
    })),
    deletedSampleIds: deletedSamples.map((sample) => sample.uuid),
    // A denied read is empty too, and its anchor could skip the samples that a later grant reveals.
    anchor: isEmpty ? query.anchor : newAnchor,
    hasMore: !isEmpty && newAnchor !== query.anchor,
  };
}

async function querySamplePage(query: SampleQuery): Promise<SamplePage> {
  const { type, startMs, anchor } = query;
  const filter = {
    date: { startDate: new Date(startMs) },
    NOT: [{ sources: [currentAppSource()] }],
  };
  const options = { filter, anchor, limit: HEALTH_PAGE_SIZE };
  switch (type) {
    case 'restingHeartRate':
    case 'hrv':
    case 'vo2': {
      const response = await queryQuantitySamplesWithAnchor(READ_IDENTIFIERS[type], {
        ...options,
        unit: UNITS[type],
      });
      return toSamplePage(query, response, ({ quantity: value }) =>
        type === 'hrv' ? { type, value, method: 'sdnn' } : { type, value },
      );
    }
    case 'ecgClass': {
      const response = await queryElectrocardiogramSamplesWithAnchor({
        ...options,
        includeVoltages: false,
      });
      return toSamplePage(query, response, (sample) => ({
        type,
        classification: ECG_CLASSIFICATION_NAMES[sample.classification],
      }));
    }
    case 'workout': {
      const { workouts, ...response } = await queryWorkoutSamplesWithAnchor(options);
      const samples = workouts.map((workoutProxy) => workoutProxy.toJSON());
      return toSamplePage(query, { ...response, samples }, (workout) => ({
        type,
        activity: formatActivityName(WorkoutActivityType[workout.workoutActivityType]),
        durationSeconds: workout.duration.quantity,
      }));
    }
  }
}

export async function readSamplePage(query: SampleQuery): Promise<SamplePage> {
  try {
    return await querySamplePage(query);
  } catch (error) {
    if (isInvalidAnchorError(error)) return querySamplePage({ ...query, anchor: undefined });
    if (!isHealthKitError(error, 'databaseInaccessible')) throw error;
    // The database reopens shortly after an unlock, and the library retries only statistics queries.
    await new Promise((resolve) => setTimeout(resolve, UNLOCK_RETRY_DELAY_MS));
    return querySamplePage(query);
  }
}

/** A statistics query counts steps once where the phone and a watch both recorded them. */
export async function readDailySteps({
  startMs,
  endMs,
  timeZone,
}: StepQuery): Promise<DailySteps[]> {
  const date = { startDate: new Date(startMs), endDate: new Date(endMs), strictStartDate: true };
  const days = await queryStatisticsCollectionForQuantity(
    READ_IDENTIFIERS.steps,
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { filter: { date }, unit: 'count' },
  );
  return days.flatMap(({ startDate, sumQuantity }) => {
    if (!startDate || !sumQuantity) return [];
    const dayStart = toZonedTimestamp(startDate.getTime(), timeZone);
    return { date: getLocalDate(dayStart), stepCount: sumQuantity.quantity };
  });
}
