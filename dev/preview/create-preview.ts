import { BrowserDateTimePicker } from './browser-date-time-picker';
import { IndexedDbKeyValueStore, replacePersistedValues } from './indexed-db-key-value-store';
import { persistFakeState } from './persist-fake-state';
import { PhoneSafeAreaProvider } from './phone-safe-area-provider';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { FakeKeyValueStore } from '../fakes/fake-key-value-store';
import { FakeState } from '../fakes/fake-state';
import { writeSampleJournal } from '../sample-data/write-sample-journal';

export interface Preview {
  services: FakeServices;
  /** Restarts the app with a sample journal of `dayCount` days. */
  loadSampleData: (dayCount: number) => void;
  /** Restarts the app as a fresh installation. */
  resetDevice: () => void;
}

/** Replaces the stored data at the next page load, when no running store can overwrite it. */
interface LaunchRequest {
  isResetPending: boolean;
  /** 0 skips onboarding and leaves the journal empty. */
  sampleDayCount?: number;
}

async function applyLaunchRequest(
  { isResetPending, sampleDayCount }: LaunchRequest,
  services: FakeServices,
): Promise<void> {
  if (!isResetPending) return;
  const keyValueStore = new FakeKeyValueStore();
  if (sampleDayCount !== undefined)
    writeSampleJournal({ ...services, keyValueStore }, sampleDayCount);
  await replacePersistedValues(keyValueStore.values);
}

export async function createPreview(): Promise<Preview> {
  const fakes = createFakeServices();
  fakes.clock.setTimeZone(new Intl.DateTimeFormat().resolvedOptions().timeZone);
  persistFakeState('clock', fakes.clock.state);
  persistFakeState('crashReporter', fakes.crashReporter.state);
  persistFakeState('health', fakes.health.state);
  persistFakeState('healthDatabase', fakes.health.database);
  persistFakeState('locale', fakes.locale.state);
  persistFakeState('notifications', fakes.notifications.state);

  const launchRequest = new FakeState<LaunchRequest>({ isResetPending: false });
  persistFakeState('launchRequest', launchRequest);
  await applyLaunchRequest(launchRequest.value, fakes);
  launchRequest.updateValue({ isResetPending: false });

  function restartApp(sampleDayCount: number | undefined): void {
    launchRequest.updateValue({ isResetPending: true, sampleDayCount });
    location.assign('/');
  }

  return {
    services: {
      ...fakes,
      keyValueStore: await IndexedDbKeyValueStore.openStore(),
      DateTimePicker: BrowserDateTimePicker,
      SafeAreaProvider: PhoneSafeAreaProvider,
    },
    loadSampleData: restartApp,
    resetDevice: () => {
      localStorage.clear();
      restartApp(undefined);
    },
  };
}
