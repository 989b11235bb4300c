import { inspect } from 'node:util';

import * as firebase from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './create-crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  deleteUnsentReports: jest.fn(),
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn((crashlytics, isEnabled) => {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  }),
}));

const SENSITIVE_ERROR = new RangeError(
  'Invalid heart rate 143 bpm with note "fainted in the shower"',
);
const SENSITIVE_PATTERN = /143 bpm|fainted/;

function createReporter({ isEnabled }) {
  const defaultHandler = jest.fn();
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  firebase.getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled: isEnabled };
  });
  return { reporter: createCrashReporter(true), defaultHandler, crashlyticsHandler };
}

test('sends a non-fatal error without its heart rate or note', () => {
  const { reporter } = createReporter({ isEnabled: true });

  reporter.recordError(SENSITIVE_ERROR);

  const [, sentError] = firebase.recordError.mock.lastCall;
  expect(sentError.name).toBe('RangeError');
  expect(inspect(sentError, { showHidden: true })).not.toMatch(SENSITIVE_PATTERN);
});

test('sends an uncaught error without its heart rate or note', () => {
  const { crashlyticsHandler } = createReporter({ isEnabled: true });

  ErrorUtils.getGlobalHandler()(SENSITIVE_ERROR, true);

  const [sentError] = crashlyticsHandler.mock.lastCall;
  expect(sentError.name).toBe('RangeError');
  expect(inspect(sentError, { showHidden: true })).not.toMatch(SENSITIVE_PATTERN);
});

test('records nothing before the user opts in', () => {
  const { reporter } = createReporter({ isEnabled: false });

  reporter.recordError(SENSITIVE_ERROR);

  expect(firebase.recordError).not.toHaveBeenCalled();
});

test('bypasses Crashlytics for an uncaught error right after an opt-out', async () => {
  const { reporter, defaultHandler, crashlyticsHandler } = createReporter({ isEnabled: true });
  await reporter.setCollectionEnabled(false);

  ErrorUtils.getGlobalHandler()(SENSITIVE_ERROR, true);

  expect(crashlyticsHandler).not.toHaveBeenCalled();
  expect(defaultHandler).toHaveBeenCalledTimes(1);
});

test('deletes the reports that were stored before an opt-in', async () => {
  const { reporter } = createReporter({ isEnabled: false });

  await reporter.setCollectionEnabled(true);

  expect(firebase.deleteUnsentReports).toHaveBeenCalledTimes(1);
});

test('does not access Firebase in a build without credentials', () => {
  createCrashReporter(false);

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test('is unavailable if Firebase fails to start', () => {
  firebase.getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  expect(createCrashReporter(true).isAvailable()).toBe(false);
});
