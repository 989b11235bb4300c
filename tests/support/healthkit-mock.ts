import type { BaseSample } from '@kingstinct/react-native-healthkit';

const constants = jest.requireActual('@kingstinct/react-native-healthkit/types');

const APP_SOURCE = { name: 'Symptom Vitals', bundleIdentifier: 'app.symptomvitals.tracker' };

/** Replaces @kingstinct/react-native-healthkit. The enums are the library's own. */
export const healthKitMock = {
  ...constants,
  currentAppSource: () => APP_SOURCE,
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  authorizationStatusFor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryElectrocardiogramSamplesWithAnchor: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveCorrelationSample: jest.fn(),
  deleteObjects: jest.fn(),
};

/** Makes the mock an authorized store that holds `storedSamples`. An anchor is an index. */
export function resetHealthKitMock(storedSamples: BaseSample[] = []) {
  async function querySamples(identifier, { anchor = '0', limit, filter }) {
    const excludedIds = filter.NOT[0].sources.map((source) => source.bundleIdentifier);
    const samples = storedSamples
      .filter((sample) => sample.sampleType.identifier === identifier)
      .filter((sample) => sample.startDate >= filter.date.startDate)
      .filter((sample) => !excludedIds.includes(sample.sourceRevision.source.bundleIdentifier))
      .slice(Number(anchor), Number(anchor) + limit);
    return { samples, deletedSamples: [], newAnchor: String(Number(anchor) + samples.length) };
  }

  async function queryWorkouts(options) {
    const { samples, ...response } = await querySamples('HKWorkoutTypeIdentifier', options);
    return { ...response, workouts: samples.map((sample) => ({ toJSON: () => sample })) };
  }

  const mock = healthKitMock;
  mock.isHealthDataAvailable.mockReturnValue(true);
  mock.requestAuthorization.mockResolvedValue(true);
  mock.getRequestStatusForAuthorization.mockResolvedValue(
    constants.AuthorizationRequestStatus.unnecessary,
  );
  mock.authorizationStatusFor.mockReturnValue(constants.AuthorizationStatus.sharingAuthorized);
  mock.queryQuantitySamplesWithAnchor.mockImplementation(querySamples);
  mock.queryElectrocardiogramSamplesWithAnchor.mockImplementation((options) =>
    querySamples('HKDataTypeIdentifierElectrocardiogram', options),
  );
  mock.queryWorkoutSamplesWithAnchor.mockImplementation(queryWorkouts);
  mock.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  mock.saveQuantitySample.mockResolvedValue({});
  mock.saveCorrelationSample.mockResolvedValue({});
  mock.deleteObjects.mockResolvedValue(1);
}
