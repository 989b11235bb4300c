import type { AggregationGroupResult, Metadata, RecordResult } from 'react-native-health-connect';

const TIME = '2024-05-02T07:10:00Z';

function createMetadata(id: string): Metadata {
  return { id, dataOrigin: 'com.example.watch', lastModifiedTime: TIME, clientRecordVersion: 0 };
}

export const HRV_RECORD: RecordResult<'HeartRateVariabilityRmssd'> = {
  time: TIME,
  heartRateVariabilityMillis: 42,
  metadata: createMetadata('a1b2c3d4-0000-4000-8000-000000000001'),
};

export const RESTING_HEART_RATE_RECORD: RecordResult<'RestingHeartRate'> = {
  time: TIME,
  beatsPerMinute: 68,
  metadata: createMetadata('a1b2c3d4-0000-4000-8000-000000000002'),
};

export const VO2_RECORD: RecordResult<'Vo2Max'> = {
  time: TIME,
  vo2MillilitersPerMinuteKilogram: 31.5,
  measurementMethod: 0,
  metadata: createMetadata('a1b2c3d4-0000-4000-8000-000000000003'),
};

export const EXERCISE_RECORD: RecordResult<'ExerciseSession'> = {
  startTime: TIME,
  endTime: '2024-05-02T07:25:00Z',
  // ExerciseType.ROWING_MACHINE
  exerciseType: 54,
  metadata: createMetadata('a1b2c3d4-0000-4000-8000-000000000004'),
};

export const STEP_AGGREGATE: AggregationGroupResult<'Steps'> = {
  startTime: '2024-05-02T00:00',
  endTime: '2024-05-03T00:00',
  result: { COUNT_TOTAL: 840, dataOrigins: ['com.example.watch'] },
};
