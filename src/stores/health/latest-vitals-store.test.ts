import { createTestStores } from '../../../tests/support/create-test-stores';
import {
  createConnectedStores,
  createSampleFixture,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import { MS_PER_DAY } from '../../domain/time/duration';

const NEWER_VO2 = createSampleFixture('vo2', { time: '2026-12-20T09:00:00-08:00', value: 31.5 });
const OLDER_VO2 = createSampleFixture('vo2', { time: '2026-11-20T09:00:00-08:00', value: 30 });

test.each([
  ['2027-01-09T09:40:30-08:00', 'Just now'],
  ['2027-01-09T08:42:00-08:00', '59 min ago'],
  ['2027-01-08T09:42:00-08:00', '23 h ago'],
  ['2027-01-08T09:41:00-08:00', '1 day ago'],
  ['2026-12-20T09:00:00-08:00', '20 days ago'],
])('gives a sample from %s the age "%s"', async (time, ageText) => {
  const { stores } = await createConnectedStores([createSampleFixture('hrv', { time })]);

  expect(stores.health.latestVitals.listValues()).toMatchObject([{ ageText }]);
});

test('keeps the newest value when an older sample arrives later', async () => {
  const { stores, health, sync } = await createConnectedStores([NEWER_VO2]);
  health.addSamples([OLDER_VO2]);

  await sync.runSync();

  expect(stores.health.latestVitals.listValues()).toMatchObject([{ valueText: '31.5' }]);
});

test('shows the previous value after the newest entry is deleted', async () => {
  const { stores } = await createConnectedStores([OLDER_VO2, NEWER_VO2]);

  stores.journal.deleteEntry(listAllEntries(stores)[0]);

  expect(stores.health.latestVitals.listValues()).toMatchObject([{ valueText: '30' }]);
});

test('reads no day partition at launch', async () => {
  const { services } = await createConnectedStores([OLDER_VO2, NEWER_VO2]);
  const getString = jest.spyOn(services.keyValueStore, 'getString');

  createTestStores(services).stores.health.latestVitals.listValues();

  expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^entries\//));
});

test('omits a value that is older than 90 days', async () => {
  const { services } = await createConnectedStores([OLDER_VO2]);
  services.clock.advanceTime(41 * MS_PER_DAY);

  expect(createTestStores(services).stores.health.latestVitals.listValues()).toEqual([]);
});

test('shows the steps of yesterday until today has a total', async () => {
  const { stores, health, sync } = await createConnectedStores();
  health.setStepCount('2027-01-08', 2100);

  await sync.runSync();

  expect(stores.health.latestVitals.listValues()).toMatchObject([
    { valueText: '2100', ageText: 'Yesterday' },
  ]);
});
