import { Linking } from 'react-native';

import { healthConnectService } from './health-connect-service';
import {
  EXERCISE_RECORD,
  HRV_RECORD,
  RESTING_HEART_RATE_RECORD,
  STEP_AGGREGATE,
  VO2_RECORD,
} from '../../../../dev/sample-data/health-connect-records';
import {
  healthConnectMock,
  NO_CHANGES,
  resetHealthConnectMock,
} from '../../../../tests/support/health-connect-mock';
import { RejectedReadingError } from '../../health-service';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('../../../../tests/support/health-connect-mock').healthConnectMock,
);

const TIME = '2024-05-02T07:10:00.000Z';
const BASE_READING = { syncId: 'sync-id', measuredAtMs: Date.parse(TIME) };
const PRESSURE = {
  ...BASE_READING,
  type: 'bloodPressure',
  systolic: 104,
  diastolic: 72,
  position: 'lying',
};

const readPage = (type, anchor?) =>
  healthConnectService.readSamplePage({ type, startMs: 0, anchor });
const createNativeError = (code) => Object.assign(new Error('Description'), { code });

beforeEach(() => {
  resetHealthConnectMock({
    HeartRateVariabilityRmssd: [HRV_RECORD],
    RestingHeartRate: [RESTING_HEART_RATE_RECORD],
    Vo2Max: [VO2_RECORD],
    ExerciseSession: [EXERCISE_RECORD],
  });
});

describe('permissions', () => {
  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
    [3, 'available'],
  ])('maps SDK status %i to %s', async (sdkStatus, expectedAvailability) => {
    healthConnectMock.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await healthConnectService.getAvailability()).toBe(expectedAvailability);
  });

  test('requests the history permission, which 90 days require', async () => {
    await healthConnectService.requestAccess();

    expect(healthConnectMock.requestPermission.mock.calls[0][0]).toContainEqual({
      accessType: 'read',
      recordType: 'ReadHealthDataHistory',
    });
  });

  test('reports only the granted types', async () => {
    healthConnectMock.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'write', recordType: 'HeartRate' },
    ]);

    expect(await healthConnectService.getAccess()).toMatchObject({
      readableTypes: ['steps'],
      writableTypes: ['heartRate'],
    });
  });

  test('opens Google Play if the provider needs an update', async () => {
    healthConnectMock.getSdkStatus.mockResolvedValue(2);

    await healthConnectService.openHealthApp();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });
});

describe('reading', () => {
  test.each([
    ['hrv', HRV_RECORD, { value: 42, method: 'rmssd' }],
    ['restingHeartRate', RESTING_HEART_RATE_RECORD, { value: 68 }],
    ['vo2', VO2_RECORD, { value: 31.5 }],
    ['workout', EXERCISE_RECORD, { activity: 'Rowing machine', durationSeconds: 900 }],
  ])('maps a record of type %s', async (type, { metadata }, expectedFields) => {
    const { samples } = await readPage(type);

    expect(samples).toEqual([
      { type, id: metadata.id, measuredAtMs: Date.parse(TIME), ...expectedFields },
    ]);
  });

  test('excludes a record that this app wrote', async () => {
    const metadata = { ...HRV_RECORD.metadata, dataOrigin: 'app.example' };
    resetHealthConnectMock({ HeartRateVariabilityRmssd: [{ ...HRV_RECORD, metadata }] });

    expect((await readPage('hrv')).samples).toEqual([]);
  });

  test('obtains the changes token before the backfill', async () => {
    await readPage('hrv');

    expect(healthConnectMock.getChanges.mock.invocationCallOrder[0]).toBeLessThan(
      healthConnectMock.readRecords.mock.invocationCallOrder[0],
    );
  });

  test('continues a backfill at its page token', async () => {
    healthConnectMock.readRecords.mockResolvedValueOnce({
      records: [HRV_RECORD],
      pageToken: 'page-2',
    });
    const { anchor } = await readPage('hrv');

    await readPage('hrv', anchor);

    expect(healthConnectMock.readRecords.mock.calls[1][1].pageToken).toBe('page-2');
  });

  test.each([
    ['page-2', true],
    ['', false],
    [null, false],
  ])('maps page token %p to hasMore %p', async (pageToken, expectedHasMore) => {
    healthConnectMock.readRecords.mockResolvedValue({ records: [], pageToken });

    expect((await readPage('hrv')).hasMore).toBe(expectedHasMore);
  });

  test('follows the changes token after the backfill', async () => {
    const { anchor } = await readPage('hrv');
    healthConnectMock.getChanges.mockResolvedValue({
      ...NO_CHANGES,
      deletionChanges: [{ recordId: 'deleted-id' }],
      hasMore: true,
    });

    const page = await readPage('hrv', anchor);

    expect(healthConnectMock.getChanges).toHaveBeenLastCalledWith({ changesToken: 'token-1' });
    expect(page).toMatchObject({ samples: [], deletedSampleIds: ['deleted-id'], hasMore: true });
  });

  test('repeats the backfill if the changes token has expired', async () => {
    const { anchor } = await readPage('hrv');
    healthConnectMock.getChanges.mockResolvedValueOnce({
      ...NO_CHANGES,
      changesTokenExpired: true,
    });

    expect((await readPage('hrv', anchor)).samples).toHaveLength(1);
  });

  test('repeats the backfill if the store rejects the changes token', async () => {
    const { anchor } = await readPage('hrv');
    healthConnectMock.getChanges.mockRejectedValueOnce(
      createNativeError('ARGUMENT_VALIDATION_ERROR'),
    );

    expect((await readPage('hrv', anchor)).samples).toHaveLength(1);
  });

  test('forwards any other read error', async () => {
    const { anchor } = await readPage('hrv');
    healthConnectMock.getChanges.mockRejectedValueOnce(createNativeError('IO_EXCEPTION'));

    await expect(readPage('hrv', anchor)).rejects.toMatchObject({ code: 'IO_EXCEPTION' });
  });

  test('dates a step total by its local start time', async () => {
    healthConnectMock.aggregateGroupByPeriod.mockResolvedValue([STEP_AGGREGATE]);

    const days = await healthConnectService.readDailySteps({
      startMs: 0,
      endMs: 1,
      timeZone: 'America/Los_Angeles',
    });

    expect(days).toEqual([{ date: '2024-05-02', stepCount: 840 }]);
  });
});

describe('writing', () => {
  test('saves a heart rate with a client record id and version', async () => {
    await healthConnectService.saveReading(
      { ...BASE_READING, type: 'heartRate', heartRate: 112 },
      7,
    );

    expect(healthConnectMock.insertRecords.mock.calls[0][0]).toMatchObject([
      {
        recordType: 'HeartRate',
        samples: [{ time: TIME, beatsPerMinute: 112 }],
        metadata: { clientRecordId: 'sync-id', clientRecordVersion: 7 },
      },
    ]);
  });

  test('saves a blood pressure with its body position', async () => {
    await healthConnectService.saveReading(PRESSURE, 7);

    expect(healthConnectMock.insertRecords.mock.calls[0][0]).toMatchObject([
      {
        recordType: 'BloodPressure',
        time: TIME,
        systolic: { value: 104 },
        diastolic: { value: 72 },
        bodyPosition: 3,
      },
    ]);
  });

  test('reports a validation error as a rejected reading', async () => {
    healthConnectMock.insertRecords.mockRejectedValue(
      createNativeError('ARGUMENT_VALIDATION_ERROR'),
    );

    await expect(healthConnectService.saveReading(PRESSURE, 7)).rejects.toThrow(
      RejectedReadingError,
    );
  });

  test('forwards any other write error', async () => {
    healthConnectMock.insertRecords.mockRejectedValue(createNativeError('IO_EXCEPTION'));

    await expect(healthConnectService.saveReading(PRESSURE, 7)).rejects.toMatchObject({
      code: 'IO_EXCEPTION',
    });
  });

  test('deletes by client record id', async () => {
    await healthConnectService.deleteReading(PRESSURE);

    expect(healthConnectMock.deleteRecordsByUuids).toHaveBeenCalledWith(
      'BloodPressure',
      [],
      ['sync-id'],
    );
  });

  test('accepts a failed deletion of a reading that is not stored', async () => {
    healthConnectMock.deleteRecordsByUuids.mockRejectedValue(createNativeError('UNDERLYING_ERROR'));

    await expect(healthConnectService.deleteReading(PRESSURE)).resolves.toBeUndefined();
  });

  test('forwards a failed deletion of a stored reading', async () => {
    resetHealthConnectMock({ BloodPressure: [{ metadata: { clientRecordId: 'sync-id' } }] });
    healthConnectMock.deleteRecordsByUuids.mockRejectedValue(createNativeError('UNDERLYING_ERROR'));

    await expect(healthConnectService.deleteReading(PRESSURE)).rejects.toMatchObject({
      code: 'UNDERLYING_ERROR',
    });
  });
});
