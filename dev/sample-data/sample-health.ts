import type { SampleDay } from './sample-days';
import { simulateWatch } from './sample-watch';
import type { Entry } from '../../src/domain/entries/entry';
import { IMPORT_DAY_COUNT } from '../../src/domain/health/health-connection';
import { convertSample } from '../../src/domain/health/imported-entry';
import { MS_PER_DAY } from '../../src/domain/time/duration';
import type { RootStore } from '../../src/stores/root-store';
import type { FakeServices } from '../fakes/create-fake-services';

/** The fake store keeps only the newest samples, which is enough for the dev panel to change one. */
const STORED_SAMPLE_COUNT = 10;

export function createSampleHealthEntries(
  stores: RootStore,
  services: FakeServices,
  days: readonly SampleDay[],
): Entry[] {
  const context = {
    sourceName: services.health.provider.name,
    timeZone: stores.device.timeZone,
    importedAt: stores.device.getUtcNow(),
  };
  return simulateWatch(services, days).samples.flatMap(
    (sample) => convertSample(sample, context) ?? [],
  );
}

/** Connects the health store and writes the step totals, as if a sync had just completed. */
export function writeSampleHealthState(
  stores: RootStore,
  services: FakeServices,
  days: readonly SampleDay[],
): void {
  const { samples, dailySteps } = simulateWatch(services, days);
  const updatedAt = stores.device.getUtcNow();
  stores.stepTotals.saveTotals(dailySteps.map((steps) => ({ ...steps, updatedAt })));
  stores.health.connection.updateConnection({
    isEnabled: true,
    importStartMs: services.clock.getEpochMs() - IMPORT_DAY_COUNT * MS_PER_DAY,
    hasReceivedData: true,
    lastSyncAt: stores.device.getZonedNow(),
  });
  services.health.database.updateValue({ changes: [], stepCounts: {}, readings: [] });
  services.health.addSamples(samples.slice(-STORED_SAMPLE_COUNT));
  services.health.answerPrompt(true);
}
