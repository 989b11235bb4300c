import {
  currentAppSource,
  deleteObjects,
  saveCorrelationSample,
  saveQuantitySample,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';

import { isHealthKitError } from './healthkit-errors';
import type { HealthReading } from '../../../domain/health/health-reading';
import { RejectedReadingError } from '../../health-service';

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const PRESSURE_CORRELATION = 'HKCorrelationTypeIdentifierBloodPressure';

/** Omits the correlation type, which makes a whole authorization request fail. */
export const WRITE_IDENTIFIERS = {
  heartRate: [HEART_RATE],
  bloodPressure: [SYSTOLIC, DIASTOLIC],
} as const;

/** A correlation and each of its samples need their own identifier. */
function getSyncIdentifier(reading: HealthReading, type: SampleTypeIdentifierWriteable): string {
  return `${reading.syncId}/${type}`;
}

function saveSample(reading: HealthReading, version: number): Promise<object | undefined> {
  const date = new Date(reading.measuredAtMs);
  // HealthKit does not recognize the library's typed keys, HKSyncIdentifier and HKSyncVersion.
  const createMetadata = (
    type: SampleTypeIdentifierWriteable,
  ): Record<string, string | number | boolean> => ({
    HKMetadataKeySyncIdentifier: getSyncIdentifier(reading, type),
    HKMetadataKeySyncVersion: version,
    HKWasUserEntered: true,
  });
  if (reading.type === 'heartRate') {
    const metadata = createMetadata(HEART_RATE);
    return saveQuantitySample(HEART_RATE, 'count/min', reading.heartRate, date, date, metadata);
  }
  const samples = WRITE_IDENTIFIERS.bloodPressure.map((quantityType) => ({
    quantityType,
    quantity: quantityType === SYSTOLIC ? reading.systolic : reading.diastolic,
    unit: 'mmHg',
    startDate: date,
    endDate: date,
    metadata: createMetadata(quantityType),
  }));
  const metadata = createMetadata(PRESSURE_CORRELATION);
  return saveCorrelationSample(PRESSURE_CORRELATION, samples, date, date, metadata);
}

export async function saveReading(reading: HealthReading, version: number): Promise<void> {
  const savedSample = await saveSample(reading, version).catch((error: unknown) => {
    throw isHealthKitError(error, 'invalidArgument')
      ? new RejectedReadingError(reading, error)
      : error;
  });
  if (!savedSample) throw new Error(`HealthKit did not save a reading of type "${reading.type}"`);
}

export async function deleteReading(reading: HealthReading): Promise<void> {
  for (const type of WRITE_IDENTIFIERS[reading.type]) {
    const value = getSyncIdentifier(reading, type);
    const metadata = { withMetadataKey: 'HKMetadataKeySyncIdentifier', value };
    try {
      await deleteObjects(type, { metadata, sources: [currentAppSource()] });
    } catch (error) {
      if (!isHealthKitError(error, 'noData')) throw error;
    }
  }
}
