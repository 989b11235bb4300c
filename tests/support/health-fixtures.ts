import { createTestStores } from './create-test-stores';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import type { HealthSample } from '../../src/domain/health/health-sample';
import { createRandomId } from '../../src/domain/ids';
import type { RootStore } from '../../src/stores/root-store';

const DEFAULT_MEASUREMENTS = {
  restingHeartRate: { value: 68 },
  hrv: { value: 42, method: 'sdnn' },
  vo2: { value: 31.5 },
  ecgClass: { classification: 'Sinus Rhythm' },
  workout: { activity: 'Walking', durationSeconds: 900 },
};

/** A sample at 07:10 today, unless `overrides.time` is another ISO 8601 timestamp. */
export function createSampleFixture(
  type: HealthSample['type'],
  { time = '2027-01-09T07:10:00-08:00', ...overrides } = {},
) {
  return {
    type,
    id: createRandomId(),
    measuredAtMs: Date.parse(time),
    ...DEFAULT_MEASUREMENTS[type],
    ...overrides,
  } as HealthSample;
}

/** Allows access, connects and awaits the first sync. Usable as `arrange` of `renderApp`. */
export async function connectHealth(stores: RootStore, services: FakeServices, deviceState = {}) {
  services.health.answerPrompt(true);
  services.health.state.updateValue(deviceState);
  await stores.health.connectProvider();
  await stores.health.sync.runSync();
}

/** Creates stores that are connected to a fake health store and have imported `samples`. */
export async function createConnectedStores(samples: HealthSample[] = [], deviceState = {}) {
  const { stores, services } = createTestStores();
  services.health.addSamples(samples);
  await connectHealth(stores, services, deviceState);
  return { stores, services, health: services.health, sync: stores.health.sync };
}

/** Returns newest first. */
export function listAllEntries({ journal }: RootStore) {
  return journal.listDates().flatMap((date) => journal.getEntries(date));
}
