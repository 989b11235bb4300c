import {
  BloodPressureBodyPosition,
  BloodPressureMeasurementLocation,
  deleteRecordsByUuids,
  insertRecords,
  readRecords,
  RecordingMethod,
  type HealthConnectRecord,
} from 'react-native-health-connect';

import { getApplicationId } from './application-id';
import { isInvalidArgumentError } from './health-connect-errors';
import type { HealthReading } from '../../../domain/health/health-reading';
import { MS_PER_SECOND } from '../../../domain/time/duration';
import { toUtcTimestamp } from '../../../domain/time/zoned-timestamp';
import { RejectedReadingError } from '../../health-service';

export const WRITE_RECORD_TYPES = {
  heartRate: 'HeartRate',
  bloodPressure: 'BloodPressure',
} as const;

const BODY_POSITIONS = {
  lying: BloodPressureBodyPosition.LYING_DOWN,
  sitting: BloodPressureBodyPosition.SITTING_DOWN,
  standing: BloodPressureBodyPosition.STANDING_UP,
  unknown: BloodPressureBodyPosition.UNKNOWN,
};

function toRecord(reading: HealthReading, version: number): HealthConnectRecord {
  const time = toUtcTimestamp(reading.measuredAtMs);
  const metadata = {
    clientRecordId: reading.syncId,
    clientRecordVersion: version,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  if (reading.type === 'heartRate') {
    const samples = [{ time, beatsPerMinute: reading.heartRate }];
    return { recordType: 'HeartRate', startTime: time, endTime: time, samples, metadata };
  }
  return {
    recordType: 'BloodPressure',
    time,
    systolic: { value: reading.systolic, unit: 'millimetersOfMercury' },
    diastolic: { value: reading.diastolic, unit: 'millimetersOfMercury' },
    bodyPosition: BODY_POSITIONS[reading.position ?? 'unknown'],
    measurementLocation: BloodPressureMeasurementLocation.UNKNOWN,
    metadata,
  };
}

export async function saveReading(reading: HealthReading, version: number): Promise<void> {
  try {
    await insertRecords([toRecord(reading, version)]);
  } catch (error) {
    // Older releases of Health Connect reject a systolic value above 200, which the journal accepts.
    throw isInvalidArgumentError(error) ? new RejectedReadingError(reading, error) : error;
  }
}

/** The write permission also allows an app to read its own records. */
async function isReadingStored({ type, syncId, measuredAtMs }: HealthReading): Promise<boolean> {
  const { records } = await readRecords(WRITE_RECORD_TYPES[type], {
    timeRangeFilter: {
      operator: 'between',
      startTime: toUtcTimestamp(measuredAtMs - MS_PER_SECOND),
      endTime: toUtcTimestamp(measuredAtMs + MS_PER_SECOND),
    },
    dataOriginFilter: [getApplicationId()],
  });
  return records.some((record) => record.metadata?.clientRecordId === syncId);
}

export async function deleteReading(reading: HealthReading): Promise<void> {
  try {
    await deleteRecordsByUuids(WRITE_RECORD_TYPES[reading.type], [], [reading.syncId]);
  } catch (error) {
    // Deleting an unknown id can fail with the same error code as a temporary failure.
    if (await isReadingStored(reading)) throw error;
  }
}
