import type { RecordType } from 'react-native-health-connect';

const READ_RECORD_TYPES = [
  'RestingHeartRate',
  'HeartRateVariabilityRmssd',
  'Vo2Max',
  'ExerciseSession',
  'Steps',
];

export const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token-1',
  changesTokenExpired: false,
  hasMore: false,
};

/** Replaces react-native-health-connect. The constants are the library's own. */
export const healthConnectMock = {
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
  getChanges: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
  openHealthConnectSettings: jest.fn(),
};

/** Makes the mock an available store with every permission granted. */
export function resetHealthConnectMock(recordsByType: Partial<Record<RecordType, object[]>> = {}) {
  const mock = healthConnectMock;
  mock.getSdkStatus.mockResolvedValue(mock.SdkAvailabilityStatus.SDK_AVAILABLE);
  mock.initialize.mockResolvedValue(true);
  mock.getGrantedPermissions.mockResolvedValue([
    ...READ_RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
    ...['HeartRate', 'BloodPressure'].map((recordType) => ({ accessType: 'write', recordType })),
  ]);
  mock.readRecords.mockImplementation(async (recordType) => ({
    records: recordsByType[recordType] ?? [],
    pageToken: null,
  }));
  mock.getChanges.mockResolvedValue(NO_CHANGES);
  mock.aggregateGroupByPeriod.mockResolvedValue([]);
  mock.insertRecords.mockResolvedValue(['inserted-id']);
  mock.deleteRecordsByUuids.mockResolvedValue(true);
}
