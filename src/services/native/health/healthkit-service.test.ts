import { healthKitService } from './healthkit-service';
import {
  ECG_SAMPLE,
  HRV_SAMPLE,
  RESTING_HEART_RATE_SAMPLE,
  STEP_STATISTICS,
  VO2_SAMPLE,
  WORKOUT_SAMPLE,
} from '../../../../dev/sample-data/healthkit-records';
import { healthKitMock, resetHealthKitMock } from '../../../../tests/support/healthkit-mock';
import { RejectedReadingError } from '../../health-service';

jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('../../../../tests/support/healthkit-mock').healthKitMock,
);

const TIME_MS = Date.parse('2024-05-02T07:10:00Z');
const HEART_RATE = { type: 'heartRate', syncId: 'id', measuredAtMs: TIME_MS, heartRate: 112 };
const PRESSURE = {
  type: 'bloodPressure',
  syncId: 'id',
  measuredAtMs: TIME_MS,
  systolic: 104,
  diastolic: 72,
};

const readPage = (type, anchor?) => healthKitService.readSamplePage({ type, startMs: 0, anchor });
const createNativeError = (code) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "Description"`);

beforeEach(() => {
  resetHealthKitMock([
    HRV_SAMPLE,
    RESTING_HEART_RATE_SAMPLE,
    VO2_SAMPLE,
    ECG_SAMPLE,
    WORKOUT_SAMPLE,
  ]);
});

describe('authorization', () => {
  test('is unavailable on a device without health data', async () => {
    healthKitMock.isHealthDataAvailable.mockReturnValue(false);

    expect(await healthKitService.getAvailability()).toBe('unavailable');
  });

  test('requests both pressure types and not their correlation type', async () => {
    await healthKitService.requestAccess();

    expect(healthKitMock.requestAuthorization.mock.calls[0][0].toShare).toEqual([
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierBloodPressureSystolic',
      'HKQuantityTypeIdentifierBloodPressureDiastolic',
    ]);
  });

  test('reports no readable type before the prompt is answered', async () => {
    healthKitMock.getRequestStatusForAuthorization.mockResolvedValue(
      healthKitMock.AuthorizationRequestStatus.shouldRequest,
    );

    expect(await healthKitService.getAccess()).toMatchObject({
      readableTypes: [],
      isPromptRequired: true,
    });
  });

  test('omits a denied type from the writable types', async () => {
    healthKitMock.authorizationStatusFor.mockReturnValueOnce(
      healthKitMock.AuthorizationStatus.sharingDenied,
    );

    expect((await healthKitService.getAccess()).writableTypes).toEqual(['bloodPressure']);
  });
});

describe('reading', () => {
  test.each([
    ['hrv', HRV_SAMPLE, { value: 42, method: 'sdnn' }],
    ['restingHeartRate', RESTING_HEART_RATE_SAMPLE, { value: 68, measuredAtMs: TIME_MS + 30_000 }],
    ['vo2', VO2_SAMPLE, { value: 31.5 }],
    ['ecgClass', ECG_SAMPLE, { classification: 'Sinus Rhythm' }],
    ['workout', WORKOUT_SAMPLE, { activity: 'Tai chi', durationSeconds: 900 }],
  ])('maps a sample of type %s', async (type, { uuid }, expectedFields) => {
    const page = await readPage(type);

    expect(page.samples).toEqual([{ type, id: uuid, measuredAtMs: TIME_MS, ...expectedFields }]);
  });

  test.each([
    ['hrv', 'ms'],
    ['restingHeartRate', 'count/min'],
    ['vo2', 'ml/(kg*min)'],
  ])('requests %s in %s', async (type, unit) => {
    await readPage(type);

    expect(healthKitMock.queryQuantitySamplesWithAnchor.mock.calls[0][1].unit).toBe(unit);
  });

  test.each([3000, 9999])(
    'names a workout of activity type %i "Workout"',
    async (workoutActivityType) => {
      resetHealthKitMock([{ ...WORKOUT_SAMPLE, workoutActivityType }]);

      expect((await readPage('workout')).samples).toMatchObject([{ activity: 'Workout' }]);
    },
  );

  test.each([
    ['2024-05-01T23:50:00Z', '2024-05-02T20:10:00Z', '2024-05-02T10:00:00Z'],
    ['2024-05-02T00:00:00Z', '2024-05-03T00:00:00Z', '2024-05-02T12:00:00Z'],
  ])('times a resting heart rate from %s to %s at %s', async (startTime, endTime, expectedTime) => {
    resetHealthKitMock([
      { ...RESTING_HEART_RATE_SAMPLE, startDate: new Date(startTime), endDate: new Date(endTime) },
    ]);

    const { samples } = await readPage('restingHeartRate');

    expect(samples).toMatchObject([{ measuredAtMs: Date.parse(expectedTime) }]);
  });

  test('excludes a sample that this app wrote', async () => {
    const sourceRevision = {
      ...HRV_SAMPLE.sourceRevision,
      source: healthKitMock.currentAppSource(),
    };
    resetHealthKitMock([{ ...HRV_SAMPLE, sourceRevision }]);

    expect((await readPage('hrv')).samples).toEqual([]);
  });

  test('continues after a page that has only deletions', async () => {
    healthKitMock.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples: [],
      deletedSamples: [{ uuid: 'deleted-id' }],
      newAnchor: '2',
    });

    expect(await readPage('hrv', '1')).toEqual({
      samples: [],
      deletedSampleIds: ['deleted-id'],
      anchor: '2',
      hasMore: true,
    });
  });

  test('keeps the previous anchor after an empty page', async () => {
    healthKitMock.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples: [],
      deletedSamples: [],
      newAnchor: '9',
    });

    expect(await readPage('hrv', '1')).toMatchObject({ anchor: '1', hasMore: false });
  });

  test('reads from the start if the anchor is invalid', async () => {
    healthKitMock.queryQuantitySamplesWithAnchor.mockRejectedValueOnce(
      new Error('Invalid base64 string: ?'),
    );

    expect((await readPage('hrv', '?')).samples).toHaveLength(1);
  });

  test('retries while the database reopens after an unlock', async () => {
    healthKitMock.queryQuantitySamplesWithAnchor.mockRejectedValueOnce(createNativeError(6));

    const pendingPage = readPage('hrv');
    await jest.advanceTimersByTimeAsync(1000);

    expect((await pendingPage).samples).toHaveLength(1);
  });

  test('dates a step total in the local time zone', async () => {
    healthKitMock.queryStatisticsCollectionForQuantity.mockResolvedValue([STEP_STATISTICS]);

    const days = await healthKitService.readDailySteps({
      startMs: 0,
      endMs: TIME_MS,
      timeZone: 'Europe/Berlin',
    });

    expect(days).toEqual([{ date: '2024-05-02', stepCount: 840 }]);
  });
});

describe('writing', () => {
  test('saves a heart rate with a sync identifier and version', async () => {
    await healthKitService.saveReading(HEART_RATE, 7);

    expect(healthKitMock.saveQuantitySample).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierHeartRate',
      'count/min',
      112,
      new Date(TIME_MS),
      new Date(TIME_MS),
      {
        HKMetadataKeySyncIdentifier: 'id/HKQuantityTypeIdentifierHeartRate',
        HKMetadataKeySyncVersion: 7,
        HKWasUserEntered: true,
      },
    );
  });

  test('saves a blood pressure as a correlation of two samples', async () => {
    await healthKitService.saveReading(PRESSURE, 7);

    expect(healthKitMock.saveCorrelationSample.mock.calls[0][1]).toMatchObject([
      {
        quantityType: 'HKQuantityTypeIdentifierBloodPressureSystolic',
        quantity: 104,
        unit: 'mmHg',
      },
      {
        quantityType: 'HKQuantityTypeIdentifierBloodPressureDiastolic',
        quantity: 72,
        unit: 'mmHg',
      },
    ]);
  });

  test('deletes each pressure sample by the identifier that it was saved with', async () => {
    await healthKitService.saveReading(PRESSURE, 7);
    const savedSamples = healthKitMock.saveCorrelationSample.mock.calls[0][1];

    await healthKitService.deleteReading(PRESSURE);

    expect(
      healthKitMock.deleteObjects.mock.calls.map(([type, filter]) => [type, filter.metadata.value]),
    ).toEqual(
      savedSamples.map((sample) => [
        sample.quantityType,
        sample.metadata.HKMetadataKeySyncIdentifier,
      ]),
    );
  });

  test('accepts the deletion of a reading that is not stored', async () => {
    healthKitMock.deleteObjects.mockRejectedValue(createNativeError(11));

    await expect(healthKitService.deleteReading(HEART_RATE)).resolves.toBeUndefined();
  });

  test('reports an invalid argument as a rejected reading', async () => {
    healthKitMock.saveQuantitySample.mockRejectedValue(createNativeError(3));

    await expect(healthKitService.saveReading(HEART_RATE, 7)).rejects.toThrow(RejectedReadingError);
  });

  test('forwards any other write error', async () => {
    const error = createNativeError(4);
    healthKitMock.saveQuantitySample.mockRejectedValue(error);

    await expect(healthKitService.saveReading(HEART_RATE, 7)).rejects.toBe(error);
  });
});
