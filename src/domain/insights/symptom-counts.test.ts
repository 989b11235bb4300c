import { countSymptoms } from './symptom-counts';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, DIZZINESS_ID } from '../../../tests/support/entry-fixtures';

function countEntries(...entries) {
  return countSymptoms(entries, createTestStores().stores.formatContext);
}

test('lists the three most frequent triggers, ignoring letter case', () => {
  const [{ triggerCounts }] = countEntries(
    createEntryFixture('symptom', { triggerTags: ['Shower', 'Standing', 'Heat', 'Stress'] }),
    createEntryFixture('symptom', { triggerTags: ['heat', 'Stress'] }),
    createEntryFixture('symptom', { triggerTags: ['Heat'] }),
  );

  expect(triggerCounts).toEqual([
    { tag: 'Heat', entryCount: 3 },
    { tag: 'Stress', entryCount: 2 },
    { tag: 'Shower', entryCount: 1 },
  ]);
});

test.each([
  ['04:59', 'Night'],
  ['05:00', 'Morning'],
  ['11:59', 'Morning'],
  ['12:00', 'Afternoon'],
  ['17:00', 'Evening'],
  ['22:00', 'Night'],
])('counts an entry at %s local time under %s', (time, expectedPeriod) => {
  const entry = createEntryFixture('symptom', { occurredAt: `2027-01-08T${time}:00+09:00` });

  expect(countEntries(entry)[0].entryCountsByPeriod[expectedPeriod]).toBe(1);
});

test('assigns no time of day to an imported entry', () => {
  const [{ entryCountsByPeriod }] = countEntries(
    createEntryFixture('symptom', { source: 'import' }),
  );

  expect(entryCountsByPeriod).toEqual({ Morning: 0, Afternoon: 0, Evening: 0, Night: 0 });
});

test('does not count a severity of 0', () => {
  expect(countEntries(createEntryFixture('symptom', { severity: 0 }))).toEqual([]);
});

test('does not count a check-in rating', () => {
  const symptomRatings = [{ symptomId: DIZZINESS_ID, severity: 6 }];

  expect(countEntries(createEntryFixture('dailyCheckIn', { symptomRatings }))).toEqual([]);
});
