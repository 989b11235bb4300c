import type {
  BaseSample,
  QuantitySample,
  queryElectrocardiogramSamples,
  QueryStatisticsResponse,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit';

type EcgSample = Awaited<ReturnType<typeof queryElectrocardiogramSamples>>[number];

function createBaseSample(identifier: string, uuid: string): BaseSample {
  return {
    uuid,
    startDate: new Date('2024-05-02T07:10:00Z'),
    endDate: new Date('2024-05-02T07:11:00Z'),
    hasUndeterminedDuration: false,
    metadata: {},
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    sourceRevision: {
      source: { name: 'Apple Watch', bundleIdentifier: 'com.apple.health' },
      operatingSystemVersion: '10.4.0',
    },
  };
}

function createQuantitySample(
  uuid: string,
  fields: Pick<QuantitySample, 'quantityType' | 'quantity' | 'unit'>,
): QuantitySample {
  return { ...createBaseSample(fields.quantityType, uuid), ...fields };
}

export const HRV_SAMPLE = createQuantitySample('A1B2C3D4-0000-4000-8000-000000000001', {
  quantityType: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  quantity: 42,
  unit: 'ms',
});

export const RESTING_HEART_RATE_SAMPLE = createQuantitySample(
  'A1B2C3D4-0000-4000-8000-000000000002',
  {
    quantityType: 'HKQuantityTypeIdentifierRestingHeartRate',
    quantity: 68,
    unit: 'count/min',
  },
);

export const VO2_SAMPLE = createQuantitySample('A1B2C3D4-0000-4000-8000-000000000003', {
  quantityType: 'HKQuantityTypeIdentifierVO2Max',
  quantity: 31.5,
  unit: 'mL/min·kg',
});

export const ECG_SAMPLE: EcgSample = {
  ...createBaseSample(
    'HKDataTypeIdentifierElectrocardiogram',
    'A1B2C3D4-0000-4000-8000-000000000004',
  ),
  classification: 'sinusRhythm',
  symptomsStatus: 'none',
  averageHeartRateBpm: 74,
  numberOfVoltageMeasurements: 15_360,
};

export const WORKOUT_SAMPLE: WorkoutSample = {
  ...createBaseSample('HKWorkoutTypeIdentifier', 'A1B2C3D4-0000-4000-8000-000000000005'),
  endDate: new Date('2024-05-02T07:25:00Z'),
  // WorkoutActivityType.taiChi
  workoutActivityType: 72,
  duration: { quantity: 900, unit: 's' },
};

export const STEP_STATISTICS: QueryStatisticsResponse = {
  startDate: new Date('2024-05-02T00:00:00+02:00'),
  endDate: new Date('2024-05-03T00:00:00+02:00'),
  sumQuantity: { quantity: 840, unit: 'count' },
  sources: [],
};
