import { autorun } from 'mobx';

import { createFakeServices } from '../../dev/fakes/create-fake-services';
import { writeSampleJournal } from '../../dev/sample-data/write-sample-journal';
import { createTestStores } from '../../tests/support/create-test-stores';
import { createEntryFixture } from '../../tests/support/entry-fixtures';
import {
  createDailyEntries,
  createDelayedFatigueEntries,
} from '../../tests/support/insights-fixtures';
import { getEntryDate } from '../domain/entries/entry';

function createStoresWithEntries(entries) {
  const { stores } = createTestStores();
  stores.journal.applyBatch(entries);
  return stores;
}

async function loadInsights({ insights }) {
  await Promise.all([insights.loadInsights(), jest.advanceTimersByTimeAsync(100)]);
  return insights.state.insights;
}

test.each([
  'Fatigue was higher 2 days after unpaced exercise',
  'Dizziness was lower on days with 3000 ml or more',
])('finds "%s" in the sample journal', (expectedSentence) => {
  const services = createFakeServices();
  writeSampleJournal(services, 90);

  const patterns = createTestStores(services).stores.insights.listPatterns();

  expect(patterns.map(({ sentence }) => sentence)).toContain(expectedSentence);
});

test('finds a pattern in the daily step totals', () => {
  const entries = createDelayedFatigueEntries().filter(({ kind }) => kind === 'symptom');
  const stores = createStoresWithEntries(entries);
  stores.stepTotals.saveTotals(
    entries.map((entry, dayIndex) => ({
      date: getEntryDate(entry),
      stepCount: dayIndex % 5 === 0 ? 6000 : 2000,
      updatedAt: entry.updatedAt,
    })),
  );

  expect(stores.insights.listPatterns()).toMatchObject([
    { sentence: 'Fatigue was higher 2 days after a day with 6000 steps or more' },
  ]);
});

test('analyzes the 90 days that end yesterday', () => {
  expect(createTestStores().stores.insights.patternRange).toEqual({
    startDate: '2026-10-11',
    endDate: '2027-01-08',
  });
});

test('does not count the current day toward the required days', async () => {
  const stores = createStoresWithEntries([createEntryFixture('symptom')]);

  const { patternAnalysis } = await loadInsights(stores);

  expect(patternAnalysis.missingDayCount).toBe(30);
});

test('counts the symptom entries of the current day', async () => {
  const stores = createStoresWithEntries([createEntryFixture('symptom')]);

  const { symptomCounts } = await loadInsights(stores);

  expect(symptomCounts).toMatchObject([{ name: 'Dizziness', entryCount: 1 }]);
});

test('reads no day before it has yielded', () => {
  const stores = createStoresWithEntries([]);
  const getEntries = jest.spyOn(stores.journal, 'getEntries');

  void stores.insights.loadInsights();

  expect(getEntries).not.toHaveBeenCalled();
});

test('does not recompute on a save while the state is observed', async () => {
  const stores = createStoresWithEntries(createDelayedFatigueEntries());
  await loadInsights(stores);
  const stopObserving = autorun(() => stores.insights.state);
  const findTotal = jest.spyOn(stores.stepTotals, 'findTotal');

  stores.journal.saveEntry(createDailyEntries('symptom', 1)[0]);
  stopObserving();

  expect(findTotal).not.toHaveBeenCalled();
});

test('reuses the patterns while the analyzed days are unchanged', () => {
  const stores = createStoresWithEntries(createDelayedFatigueEntries());
  const previousPatterns = stores.insights.listPatterns();

  stores.journal.saveEntry(createEntryFixture('symptom'));

  expect(stores.insights.listPatterns()).toBe(previousPatterns);
});

test('recomputes the patterns after an analyzed day changes', () => {
  const entries = createDelayedFatigueEntries();
  const stores = createStoresWithEntries(entries);
  stores.insights.listPatterns();

  stores.journal.applyBatch([], entries);

  expect(stores.insights.listPatterns()).toEqual([]);
});

test('does not cache a failed read', () => {
  const { stores, services } = createTestStores();
  services.keyValueStore.setUnreadable(true);
  expect(() => stores.insights.listPatterns()).toThrow();

  services.keyValueStore.setUnreadable(false);

  expect(stores.insights.listPatterns()).toEqual([]);
});
