import { createTestStores } from './create-test-stores';
import { TODAY } from './entry-fixtures';
import { startStandingSession } from './standing-test-fixtures';

/** Started stores without a user interface, with the notification permission granted. */
export function createStoreHarness() {
  const { services, stores: initialStores } = createTestStores();
  services.notifications.setPermission('granted');
  let stores = initialStores;
  stores.start();
  return {
    services,
    get stores() {
      return stores;
    },
    get standingTest() {
      return stores.standingTest;
    },
    listEntries: () => stores.journal.getEntries(TODAY),

    /** Simulates `durationMs` in the background, during which no timer runs. */
    resumeApp(durationMs: number) {
      services.clock.advanceTime(durationMs);
      services.lifecycle.returnToForeground();
    },

    /** Simulates a process kill and a launch `downtimeMs` later. */
    restartApp(downtimeMs = 0) {
      stores.dispose();
      services.clock.advanceTime(downtimeMs);
      stores = createTestStores(services).stores;
      stores.start();
    },
  };
}

/** A harness whose test has run in the foreground for `elapsedMs`. */
export function createRunningHarness(elapsedMs = 0) {
  const harness = createStoreHarness();
  startStandingSession(harness.stores);
  jest.advanceTimersByTime(elapsedMs);
  return harness;
}
