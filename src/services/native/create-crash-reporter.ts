import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';

import { redactError } from '../../domain/errors/redact-error';
import type { CrashReporter } from '../crash-reporter';

type GlobalErrorHandler = ReturnType<typeof ErrorUtils.getGlobalHandler>;

const UNAVAILABLE_CRASH_REPORTER: CrashReporter = {
  isAvailable: () => false,
  isCollectionEnabled: () => false,
  setCollectionEnabled: () => Promise.resolve(),
  recordError: () => undefined,
};

/** Crashlytics uploads an uncaught error's message, and React Native copies it into the native crash. */
function redactUncaughtErrors(getNextHandler: () => GlobalErrorHandler): void {
  ErrorUtils.setGlobalHandler((error, isFatal) => getNextHandler()(redactError(error), isFatal));
}

function createCrashlyticsReporter(defaultHandler: GlobalErrorHandler): CrashReporter {
  // Loaded on demand, because the module throws in a build that does not link Firebase.
  const firebase = require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule;
  // getCrashlytics installs its own global handler, which ignores an opt-out until the next launch.
  const crashlytics = firebase.getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  const isCollectionEnabled = (): boolean => crashlytics.isCrashlyticsCollectionEnabled;
  redactUncaughtErrors(() => (isCollectionEnabled() ? crashlyticsHandler : defaultHandler));

  return {
    isAvailable: () => true,
    isCollectionEnabled,
    async setCollectionEnabled(isEnabled) {
      // The SDK stores crashes while collection is off, and would upload them after an opt-in.
      await firebase.deleteUnsentReports(crashlytics);
      await firebase.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    recordError(error) {
      // The library's recordError is asynchronous and discards its own failures.
      if (isCollectionEnabled()) firebase.recordError(crashlytics, redactError(error));
    },
  };
}

export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  // The operating system's own crash logs receive the message too.
  if (!__DEV__) redactUncaughtErrors(() => defaultHandler);
  if (!hasFirebase) return UNAVAILABLE_CRASH_REPORTER;
  try {
    return createCrashlyticsReporter(defaultHandler);
  } catch {
    // A Firebase failure must not prevent the launch, and there is nowhere to report it.
    return UNAVAILABLE_CRASH_REPORTER;
  }
}
