import { createSampleCheckIns } from './sample-check-ins';
import { simulateSampleDays, type SampleDay } from './sample-days';
import { createSampleEpisodes } from './sample-episodes';
import { createSampleHealthEntries, writeSampleHealthState } from './sample-health';
import { createSampleJournalEntries } from './sample-journal-entries';
import { ELECTROLYTE_DRINK, FLUDROCORTISONE, IBUPROFEN, MIDODRINE } from './sample-lists';
import { SAMPLE_REMINDERS } from './sample-reminders';
import { createSampleStandingTests } from './sample-standing-tests';
import { SeededRandom } from './seeded-random';
import { sortNewestFirst, type Entry } from '../../src/domain/entries/entry';
import { RootStore } from '../../src/stores/root-store';
import type { FakeServices } from '../fakes/create-fake-services';

export const FIVE_YEAR_DAY_COUNT = 1826;

const SAMPLE_SEED = 2027;

function createDayEntries(day: SampleDay, random: SeededRandom): Entry[] {
  if (!day.isLogged) return [];
  return [
    ...createSampleJournalEntries(day, random),
    ...createSampleStandingTests(day, random),
    ...createSampleCheckIns(day, random),
    ...createSampleEpisodes(day, random),
  ];
}

function writeSampleLists(stores: RootStore): void {
  stores.settings.updateSettings({ fluidTargetMl: 3000, sodiumTargetMg: 5000 });
  stores.presets.saveItem(ELECTROLYTE_DRINK);
  stores.reminders.setValue(SAMPLE_REMINDERS);
  for (const medication of [MIDODRINE, FLUDROCORTISONE, IBUPROFEN])
    stores.medications.saveItem(medication);
}

/**
 * Completes onboarding and writes an invented journal of `dayCount` days that ends now. With
 * `maxEntryCount`, only the newest entries are written. A `dayCount` of 0 writes no sample data.
 */
export function writeSampleJournal(
  services: FakeServices,
  dayCount: number,
  maxEntryCount = Infinity,
): void {
  const stores = new RootStore(services);
  stores.onboarding.setValue({ isDisclaimerAccepted: true, isComplete: true });
  if (dayCount === 0) return;

  const random = new SeededRandom(SAMPLE_SEED);
  const days = simulateSampleDays(stores.device.today, dayCount, stores.device.timeZone, random);
  const nowMs = services.clock.getEpochMs();
  const entries = days
    .flatMap((day) => createDayEntries(day, random))
    .concat(createSampleHealthEntries(stores, services, days))
    .filter((entry) => Date.parse(entry.occurredAt) <= nowMs);
  writeSampleLists(stores);
  const writtenEntries = sortNewestFirst(entries).slice(0, maxEntryCount);
  stores.journal.applyBatch(writtenEntries);
  stores.health.importedEntries.indexEntries(writtenEntries);
  writeSampleHealthState(stores, services, days);
  stores.dispose();
}
