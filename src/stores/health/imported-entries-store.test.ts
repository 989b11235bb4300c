import * as fc from 'fast-check';

import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import {
  connectHealth,
  createConnectedStores,
  createSampleFixture,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import { MS_PER_DAY } from '../../domain/time/duration';

const HRV = createSampleFixture('hrv');
const YESTERDAY_NOON = '2027-01-08T12:00:00-08:00';

function createBackup(stores) {
  return {
    entries: listAllEntries(stores),
    settings: stores.settings.value,
    symptoms: [],
    medications: [],
    presets: [],
    reminders: [],
    stepTotals: [],
    deletedHealthSampleIds: [],
  };
}

describe('conversion', () => {
  test.each([
    ['hrv', { value: 42.349 }, { kind: 'vitals', hrv: 42.3, hrvMethod: 'sdnn' }],
    ['restingHeartRate', { value: 67.6 }, { kind: 'vitals', restingHeartRate: 68 }],
    ['vo2', { value: 31.54 }, { kind: 'vitals', vo2: 31.5 }],
    ['ecgClass', {}, { kind: 'vitals', ecgClass: 'Sinus Rhythm' }],
    [
      'workout',
      { durationSeconds: 910 },
      { kind: 'exercise', activity: 'Walking', durationMinutes: 15 },
    ],
    ['workout', { durationSeconds: 20 }, { kind: 'exercise', durationMinutes: 1 }],
  ])('imports a sample of type %s with %j', async (type, fields, expectedFields) => {
    const { stores } = await createConnectedStores([createSampleFixture(type, fields)]);

    expect(listAllEntries(stores)).toMatchObject([
      {
        ...expectedFields,
        source: 'health',
        sourceName: 'Apple Health',
        occurredAt: '2027-01-09T07:10:00-08:00',
      },
    ]);
  });

  test.each([
    ['hrv', { value: 0 }],
    ['hrv', { value: NaN }],
    ['restingHeartRate', { value: 251 }],
    ['workout', { durationSeconds: 0 }],
    ['ecgClass', { classification: undefined }],
  ])('skips only the invalid %s sample with %p', async (type, fields) => {
    const { stores } = await createConnectedStores([createSampleFixture(type, fields), HRV]);

    expect(listAllEntries(stores)).toMatchObject([{ healthSampleId: HRV.id }]);
  });

  test('imports the last 90 days and nothing older', async () => {
    const { stores } = await createConnectedStores([
      createSampleFixture('hrv', { id: 'older', measuredAtMs: Date.now() - 90 * MS_PER_DAY - 1 }),
      createSampleFixture('hrv', {
        id: 'oldest-included',
        measuredAtMs: Date.now() - 90 * MS_PER_DAY,
      }),
    ]);

    expect(listAllEntries(stores)).toMatchObject([{ healthSampleId: 'oldest-included' }]);
  });
});

describe('changes in the health store', () => {
  test('keeps one entry, with the new value, when the watch replaces a resting heart rate', async () => {
    const sample = createSampleFixture('restingHeartRate', { time: YESTERDAY_NOON, value: 68 });
    const { stores, health, sync } = await createConnectedStores([sample]);
    health.deleteSample(sample);
    health.addSamples([
      createSampleFixture('restingHeartRate', { time: YESTERDAY_NOON, value: 71 }),
    ]);

    await sync.runSync();

    expect(listAllEntries(stores)).toMatchObject([{ restingHeartRate: 71 }]);
  });

  test('removes a restored resting heart rate that the watch has since replaced', async () => {
    const sample = createSampleFixture('restingHeartRate', { value: 68 });
    const { stores, health, sync } = await createConnectedStores([sample]);
    const backup = createBackup(stores);
    health.deleteSample(sample);
    health.addSamples([createSampleFixture('restingHeartRate', { value: 71 })]);
    await sync.runSync();

    void stores.restore.restoreBackup(backup);
    await jest.advanceTimersByTimeAsync(1000);

    expect(stores.restore.state).toMatchObject({ status: 'done' });
    expect(listAllEntries(stores)).toMatchObject([{ restingHeartRate: 71 }]);
  });

  test('removes no entry when read access is revoked', async () => {
    const { stores, health, sync } = await createConnectedStores([HRV]);
    health.state.updateValue({ isReadAllowed: false });

    await sync.runSync();

    expect(listAllEntries(stores)).toHaveLength(1);
  });

  test('applies a deletion a year later, after a restart', async () => {
    const { services, health } = await createConnectedStores([HRV]);
    services.clock.advanceTime(365 * MS_PER_DAY);
    health.deleteSample(HRV);
    const { stores } = createTestStores(services);

    await stores.health.sync.runSync();

    expect(listAllEntries(stores)).toEqual([]);
  });

  test('reads no day for the deletion of a sample that was never imported', async () => {
    const { stores, services, health } = await createConnectedStores();
    stores.journal.applyBatch([createEntryFixture('note')]);
    health.deleteSample(HRV);
    const getString = jest.spyOn(services.keyValueStore, 'getString');

    await createTestStores(services).stores.health.sync.runSync();

    expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^entries\//));
  });

  test('moves the entry of a sample whose time changed to another month', async () => {
    const { stores, health, sync } = await createConnectedStores([HRV]);
    health.addSamples([{ ...HRV, measuredAtMs: Date.parse('2026-12-20T12:00:00-08:00') }]);

    await sync.runSync();

    expect(stores.journal.listDates()).toEqual(['2026-12-20']);
  });

  test('leaves an entry unchanged when its sample is returned again in another time zone', async () => {
    const { stores, services, health, sync } = await createConnectedStores([HRV]);
    const expectedEntries = listAllEntries(stores);
    services.clock.setTimeZone('Asia/Tokyo');
    services.clock.advanceTime(MS_PER_DAY);
    health.addSamples([HRV]);

    await sync.runSync();

    expect(listAllEntries(stores)).toEqual(expectedEntries);
  });

  test('adds no duplicate of an unindexed entry from another time zone', async () => {
    const entries = listAllEntries((await createConnectedStores([HRV])).stores);
    const { stores, services } = createTestStores();
    stores.journal.applyBatch(entries);
    services.clock.setTimeZone('Asia/Tokyo');
    services.health.addSamples([HRV]);

    await connectHealth(stores, services);

    expect(listAllEntries(stores)).toEqual(entries);
  });
});

describe('changes by the user', () => {
  test('does not import a deleted entry again, also after a restart', async () => {
    const { stores: previousStores, services, health } = await createConnectedStores([HRV]);
    previousStores.journal.deleteEntry(listAllEntries(previousStores)[0]);
    health.addSamples([HRV]);
    const { stores } = createTestStores(services);

    await stores.health.sync.runSync();

    expect(listAllEntries(stores)).toEqual([]);
  });

  test('updates an entry again after its deletion is undone', async () => {
    const { stores, health, sync } = await createConnectedStores([HRV]);
    const [entry] = listAllEntries(stores);
    stores.journal.deleteEntry(entry);
    stores.journal.saveEntry(entry);
    health.addSamples([{ ...HRV, value: 50 }]);

    await sync.runSync();

    expect(listAllEntries(stores)).toMatchObject([{ hrv: 50 }]);
  });

  test.each([
    [
      'changes',
      (health) => health.addSamples([{ ...HRV, value: 50 }]),
      { kind: 'vitals', hrv: 50 },
    ],
    ['deletes', (health) => health.deleteSample(HRV), { kind: 'note', source: 'manual' }],
  ])('keeps a note when the store %s its sample', async (_verb, changeSample, expectedFields) => {
    const { stores, health, sync } = await createConnectedStores([HRV]);
    stores.journal.saveEntry({ ...listAllEntries(stores)[0], note: 'Slept badly' });
    changeSample(health);

    await sync.runSync();

    expect(listAllEntries(stores)).toMatchObject([{ ...expectedFields, note: 'Slept badly' }]);
  });
});

/** Applies each change to the fake store, then restarts and syncs on a disk that may fill up. */
async function replayChanges(services, changes) {
  for (const { id, ageDays, value, writeCount } of changes) {
    const sample = createSampleFixture('hrv', {
      id,
      value,
      measuredAtMs: Date.now() - ageDays * MS_PER_DAY,
    });
    if (value === null) services.health.deleteSample(sample);
    else services.health.addSamples([sample]);
    services.keyValueStore.failWritesAfter(writeCount);
    await createTestStores(services).stores.health.sync.runSync();
  }
  services.keyValueStore.failWritesAfter(Infinity);
}

test('matches the health store after any sequence of changes and interrupted syncs', async () => {
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    ageDays: fc.constantFrom(0, 1, 5, 40),
    value: fc.option(fc.integer({ min: 20, max: 60 })),
    writeCount: fc.nat(7),
  });

  const property = fc.asyncProperty(fc.array(change, { maxLength: 8 }), async (changes) => {
    const { services, health } = await createConnectedStores();
    await replayChanges(services, changes);
    const { stores } = createTestStores(services);

    await stores.health.sync.runSync();

    const samples = health.database.value.changes.flatMap(({ sample }) => sample ?? []);
    expect(
      listAllEntries(stores)
        .map((entry) => `${entry.healthSampleId} ${entry.hrv}`)
        .sort(),
    ).toEqual(samples.map((sample) => `${sample.id} ${sample.value}`).sort());
  });

  await fc.assert(property, { seed: 5, numRuns: 200 });
});
