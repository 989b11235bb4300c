import { createTestStores } from '../../tests/support/create-test-stores';
import { createEntryFixture, FATIGUE_ID } from '../../tests/support/entry-fixtures';

const OLD_TIMESTAMP = '2026-11-01T08:00:00-08:00';

function computeTrend(trendId, entries, selection = {}) {
  const { stores } = createTestStores();
  stores.journal.applyBatch(entries);
  stores.trends.updateSelection(selection);
  return stores.trends.computeTrends().find((trend) => trend.id === trendId);
}

test('a 7-day range starts at midnight six days before today', () => {
  const entries = [
    createEntryFixture('vitals', { heartRate: 60, occurredAt: '2027-01-02T23:59:00-08:00' }),
    createEntryFixture('vitals', { heartRate: 70, occurredAt: '2027-01-03T00:00:00-08:00' }),
  ];

  const [chart] = computeTrend('heartRate', entries, { dayCount: 7 }).charts;

  expect(chart.seriesList[0].points).toMatchObject([{ value: 70 }]);
});

test('defaults to the symptom with the highest total severity', () => {
  const entries = [
    createEntryFixture('symptom', { severity: 3 }),
    createEntryFixture('symptom', { symptomId: FATIGUE_ID, severity: 8 }),
  ];

  expect(computeTrend('symptom', entries).title).toBe('Fatigue');
});

test('keeps the default symptom when the range grows', () => {
  const entries = [
    createEntryFixture('symptom', { severity: 10, occurredAt: OLD_TIMESTAMP }),
    createEntryFixture('symptom', { symptomId: FATIGUE_ID, severity: 2 }),
  ];

  expect(computeTrend('symptom', entries, { dayCount: 90 }).title).toBe('Fatigue');
});

test('defaults to an older symptom if none was rated in the last 30 days', () => {
  const entries = [
    createEntryFixture('symptom', { symptomId: FATIGUE_ID, occurredAt: OLD_TIMESTAMP }),
  ];

  expect(computeTrend('symptom', entries, { dayCount: 90 }).title).toBe('Fatigue');
});
