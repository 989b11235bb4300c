import {
  aggregateGroupByPeriod,
  ExerciseType,
  getChanges,
  readRecords,
  type HealthConnectRecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { z } from 'zod';

import { getApplicationId } from './application-id';
import { isInvalidArgumentError } from './health-connect-errors';
import { formatActivityName } from '../../../domain/health/activity-name';
import type { HealthSample, ReadType } from '../../../domain/health/health-sample';
import { MS_PER_SECOND } from '../../../domain/time/duration';
import { getLocalDate, toUtcTimestamp } from '../../../domain/time/zoned-timestamp';
import {
  HEALTH_PAGE_SIZE,
  type DailySteps,
  type SamplePage,
  type SampleQuery,
  type StepQuery,
} from '../../health-service';

export const READ_RECORD_TYPES: Record<ReadType, RecordType | undefined> = {
  restingHeartRate: 'RestingHeartRate',
  hrv: 'HeartRateVariabilityRmssd',
  vo2: 'Vo2Max',
  ecgClass: undefined,
  workout: 'ExerciseSession',
  steps: 'Steps',
};

const EXERCISE_CONSTANT_NAMES = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, exerciseType]) => [exerciseType, name]),
);

/**
 * A changes token covers only what happens after its creation. So the first read obtains a token,
 * a backfill pages through the existing records, and later reads follow the token.
 */
const cursorSchema = z.object({
  changesToken: z.string(),
  /** Present until the backfill is complete. */
  pageToken: z.string().optional(),
});

type Cursor = z.infer<typeof cursorSchema>;

/** `readRecords` omits `recordType`, so a record is recognized by its fields. */
type UntypedRecord<Result = HealthConnectRecordResult> = Result extends unknown
  ? Omit<Result, 'recordType'>
  : never;
type ReadRecord = UntypedRecord | Pick<HealthConnectRecordResult, 'metadata'>;

function toSample(record: ReadRecord): HealthSample | undefined {
  const id = record.metadata?.id;
  if (id === undefined) return undefined;
  if ('exerciseType' in record) {
    const measuredAtMs = Date.parse(record.startTime);
    const durationSeconds = (Date.parse(record.endTime) - measuredAtMs) / MS_PER_SECOND;
    const activity = formatActivityName(EXERCISE_CONSTANT_NAMES.get(record.exerciseType));
    return { id, measuredAtMs, type: 'workout', activity, durationSeconds };
  }
  if (!('time' in record)) return undefined;
  const measuredAtMs = Date.parse(record.time);
  if ('beatsPerMinute' in record)
    return { id, measuredAtMs, type: 'restingHeartRate', value: record.beatsPerMinute };
  if ('heartRateVariabilityMillis' in record)
    return {
      id,
      measuredAtMs,
      type: 'hrv',
      value: record.heartRateVariabilityMillis,
      method: 'rmssd',
    };
  if ('vo2MillilitersPerMinuteKilogram' in record)
    return { id, measuredAtMs, type: 'vo2', value: record.vo2MillilitersPerMinuteKilogram };
  return undefined;
}

function toSamples(records: readonly ReadRecord[], startMs: number): HealthSample[] {
  const applicationId = getApplicationId();
  return records
    .filter((record) => record.metadata?.dataOrigin !== applicationId)
    .flatMap((record) => toSample(record) ?? [])
    .filter((sample) => sample.measuredAtMs >= startMs);
}

async function readBackfillPage(
  recordType: RecordType,
  startMs: number,
  cursor: Cursor,
): Promise<SamplePage> {
  const response = await readRecords(recordType, {
    timeRangeFilter: { operator: 'after', startTime: toUtcTimestamp(startMs) },
    pageSize: HEALTH_PAGE_SIZE,
    pageToken: cursor.pageToken,
  });
  // The last page has a null or empty token.
  const pageToken = response.pageToken || undefined;
  return {
    samples: toSamples(response.records, startMs),
    deletedSampleIds: [],
    anchor: JSON.stringify({ ...cursor, pageToken } satisfies Cursor),
    hasMore: pageToken !== undefined,
  };
}

async function startBackfill(recordType: RecordType, startMs: number): Promise<SamplePage> {
  const { nextChangesToken } = await getChanges({ recordTypes: [recordType] });
  return readBackfillPage(recordType, startMs, { changesToken: nextChangesToken });
}

async function readNextPage(
  recordType: RecordType,
  startMs: number,
  cursor: Cursor,
): Promise<SamplePage> {
  if (cursor.pageToken) return readBackfillPage(recordType, startMs, cursor);

  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) return startBackfill(recordType, startMs);
  const records = changes.upsertionChanges.map((change) => change.record);
  return {
    samples: toSamples(records, startMs),
    deletedSampleIds: changes.deletionChanges.map((change) => change.recordId),
    anchor: JSON.stringify({ changesToken: changes.nextChangesToken } satisfies Cursor),
    hasMore: changes.hasMore,
  };
}

export async function readSamplePage({ type, startMs, anchor }: SampleQuery): Promise<SamplePage> {
  const recordType = READ_RECORD_TYPES[type];
  if (!recordType) throw new Error(`Health Connect has no record type for sample type "${type}"`);
  if (anchor === undefined) return startBackfill(recordType, startMs);
  try {
    return await readNextPage(recordType, startMs, cursorSchema.parse(JSON.parse(anchor)));
  } catch (error) {
    // A device transfer copies tokens that the new phone's database did not issue.
    if (isInvalidArgumentError(error)) return startBackfill(recordType, startMs);
    throw error;
  }
}

/** An aggregate counts steps once where several apps recorded them. */
export async function readDailySteps({ startMs, endMs }: StepQuery): Promise<DailySteps[]> {
  const days = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: toUtcTimestamp(startMs),
      endTime: toUtcTimestamp(endMs),
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A group's startTime is a local time without an offset, such as `2027-01-09T00:00`.
  return days.map(({ startTime, result }) => ({
    date: getLocalDate(startTime),
    stepCount: result.COUNT_TOTAL,
  }));
}
