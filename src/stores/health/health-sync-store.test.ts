import { TODAY } from '../../../tests/support/entry-fixtures';
import {
  createConnectedStores,
  createSampleFixture,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import { readTypeSchema } from '../../domain/health/health-sample';
import { MS_PER_DAY } from '../../domain/time/duration';
import { AppStore } from '../app-store';

const createHrvSamples = (sampleCount) =>
  Array.from({ length: sampleCount }, () => createSampleFixture('hrv'));

/** Connects to an empty store, then adds `samples` without syncing. */
async function createUnsyncedStores(samples, deviceState = {}) {
  const context = await createConnectedStores();
  context.health.addSamples(samples);
  context.health.state.updateValue(deviceState);
  return context;
}

async function runSyncFor(sync, durationMs) {
  const outcome = sync.runSync();
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

describe('paging', () => {
  test('imports every page', async () => {
    const { stores } = await createConnectedStores(createHrvSamples(5), { pageSize: 2 });

    expect(listAllEntries(stores)).toHaveLength(5);
  });

  test('writes a day once for samples of several types', async () => {
    const samples = [
      ...createHrvSamples(450),
      createSampleFixture('vo2'),
      createSampleFixture('workout'),
    ];
    const { services, sync } = await createUnsyncedStores(samples);
    const setString = jest.spyOn(services.keyValueStore, 'setString');

    await runSyncFor(sync, 100);

    expect(setString.mock.calls.filter(([key]) => key === `entries/${TODAY}`)).toHaveLength(1);
  });

  test('resumes after the last saved page of a sync that timed out', async () => {
    const { stores, sync } = await createUnsyncedStores(createHrvSamples(4), {
      pageSize: 1,
      readDelayMs: 8000,
    });

    const outcomes = [await runSyncFor(sync, 20_000), await runSyncFor(sync, 20_000)];

    expect(outcomes).toEqual(['failed', 'complete']);
    expect(listAllEntries(stores)).toHaveLength(4);
  });

  test.each([0, 1, 2, 3])(
    'reads a page again if the disk was full after %i writes',
    async (writeCount) => {
      const { stores, services, sync } = await createUnsyncedStores(createHrvSamples(1));
      services.keyValueStore.failWritesAfter(writeCount);
      await sync.runSync();
      services.keyValueStore.failWritesAfter(Infinity);

      await sync.runSync();

      expect(listAllEntries(stores)).toHaveLength(1);
    },
  );

  test('leaves no gap after 120 days without a sync', async () => {
    const { stores, services, sync } = await createUnsyncedStores(createHrvSamples(1));
    services.clock.advanceTime(120 * MS_PER_DAY);

    await sync.runSync();

    expect(listAllEntries(stores)).toHaveLength(1);
  });
});

describe('concurrency', () => {
  test('joins the active sync', async () => {
    const { health, sync } = await createConnectedStores();
    const readDailySteps = jest.spyOn(health, 'readDailySteps');

    await Promise.all([sync.runSync(), sync.runManualSync()]);

    expect(readDailySteps).toHaveBeenCalledTimes(1);
  });

  test.each([
    [19_999, 'complete'],
    [20_001, 'failed'],
  ])('ends a sync whose reads take %i ms as %s', async (readDelayMs, expectedOutcome) => {
    const { sync } = await createUnsyncedStores([], { readDelayMs });

    expect(await runSyncFor(sync, 20_000)).toBe(expectedOutcome);
  });

  test('discards samples and steps that arrive after the timeout', async () => {
    const { stores, health, sync } = await createUnsyncedStores(createHrvSamples(1), {
      readDelayMs: 25_000,
    });
    health.setStepCount(TODAY, 840);

    await runSyncFor(sync, 30_000);

    expect([...listAllEntries(stores), ...stores.stepTotals.listTotals()]).toEqual([]);
  });

  test('discards a result that arrives after all data is erased', async () => {
    const { services } = await createUnsyncedStores(createHrvSamples(1), { readDelayMs: 5000 });
    const appStore = new AppStore(services);
    appStore.startStores();
    await jest.advanceTimersByTimeAsync(1000);

    await appStore.eraseAllData();
    await jest.advanceTimersByTimeAsync(5000);

    expect(
      services.keyValueStore.getAllKeys().filter((key) => /^(entries|health)\//.test(key)),
    ).toEqual([]);
  });

  test('discards a result that arrives after a disconnection', async () => {
    const { stores, services, sync } = await createUnsyncedStores(createHrvSamples(1), {
      readDelayMs: 5000,
    });
    void sync.runSync();
    await jest.advanceTimersByTimeAsync(1000);

    void stores.health.confirmAndDisconnectProvider();
    services.dialogs.pressButton('Disconnect');
    await jest.advanceTimersByTimeAsync(5000);

    expect(listAllEntries(stores)).toEqual([]);
  });
});

describe('failing types', () => {
  test('imports the other types if one read fails', async () => {
    const samples = [createSampleFixture('hrv'), createSampleFixture('vo2')];

    const { stores } = await createConnectedStores(samples, { failingTypes: ['hrv'] });

    expect(listAllEntries(stores)).toMatchObject([{ vo2: 31.5 }]);
  });

  test('imports the other types if one read never returns', async () => {
    const { stores, health, sync } = await createUnsyncedStores([createSampleFixture('vo2')]);
    jest.spyOn(health, 'readSamplePage').mockReturnValueOnce(new Promise(jest.fn()));

    await runSyncFor(sync, 20_000);

    expect(listAllEntries(stores)).toMatchObject([{ vo2: 31.5 }]);
  });

  test.each([
    ['partial', ['hrv']],
    ['partial', ['steps']],
    ['failed', readTypeSchema.options],
  ])('ends as %s if the failing types are %j', async (expectedOutcome, failingTypes) => {
    const { sync } = await createUnsyncedStores([], { failingTypes });

    expect(await sync.runSync()).toBe(expectedOutcome);
  });
});

describe('steps', () => {
  test('stores a rounded total and no entry', async () => {
    const { stores, health, sync } = await createConnectedStores();
    health.setStepCount('2026-10-20', 840.4);

    await sync.runSync();

    expect(stores.stepTotals.listTotals()).toMatchObject([{ date: '2026-10-20', stepCount: 840 }]);
    expect(listAllEntries(stores)).toEqual([]);
  });

  test('stores no total for a day with 0 steps', async () => {
    const { stores, health, sync } = await createConnectedStores();
    health.setStepCount(TODAY, 0);

    await sync.runSync();

    expect(stores.stepTotals.listTotals()).toEqual([]);
  });

  test('updates an earlier day whose steps arrived late', async () => {
    const { stores, health, sync } = await createConnectedStores();
    health.setStepCount('2027-01-02', 500);
    await sync.runSync();
    health.setStepCount('2027-01-02', 2100);

    await sync.runSync();

    expect(stores.stepTotals.listTotals()).toMatchObject([{ stepCount: 2100 }]);
  });
});
