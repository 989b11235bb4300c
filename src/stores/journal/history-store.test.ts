import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, FATIGUE_ID, TODAY } from '../../../tests/support/entry-fixtures';
import { addDays } from '../../domain/time/local-date';

function createHistory(entries) {
  const { stores } = createTestStores();
  stores.journal.applyBatch(entries);
  return stores.history;
}

function createDailyNotes(dayCount) {
  return Array.from({ length: dayCount }, (_, ageDays) =>
    createEntryFixture('note', {
      occurredAt: `${addDays(TODAY, -ageDays)}T08:00:00-08:00`,
      note: `day-${ageDays}`,
    }),
  );
}

function listEntries(history) {
  return history.rows.filter((row) => row.type === 'dayItem').map((row) => row.item.entry);
}

test('starts with the newest seven days', () => {
  expect(listEntries(createHistory(createDailyNotes(100)))).toHaveLength(7);
});

test('appends one page on request', async () => {
  const history = createHistory(createDailyNotes(100));

  void history.loadNextPage();
  await jest.runAllTimersAsync();

  expect(listEntries(history)).toHaveLength(28);
});

test('searches past the loaded days until the journal ends', async () => {
  const history = createHistory(createDailyNotes(100));

  history.updateFilter({ searchText: 'day-99' });
  await jest.runAllTimersAsync();

  expect(listEntries(history)).toMatchObject([{ note: 'day-99' }]);
});

test('lists an entry that is dated tomorrow after westward travel', () => {
  const entry = createEntryFixture('note', { occurredAt: '2027-01-10T05:00:00+13:00' });

  expect(listEntries(createHistory([entry]))).toEqual([entry]);
});

const FILTERED_ENTRIES = {
  dizziness: createEntryFixture('symptom', { triggerTags: ['Heat'] }),
  fatigue: createEntryFixture('symptom', { symptomId: FATIGUE_ID }),
  note: createEntryFixture('note', { note: 'Café visit', occurredAt: '2027-01-07T23:59:00-08:00' }),
};

test.each([
  [{ kind: 'note' }, 'note'],
  [{ symptomId: FATIGUE_ID }, 'fatigue'],
  [{ dateRange: { startDate: '2027-01-07', endDate: '2027-01-07' } }, 'note'],
  [{ searchText: ' CAFE ' }, 'note'],
  [{ searchText: 'heat dizz' }, 'dizziness'],
])('the filter %j matches only the %s entry', (filter, expectedEntryName) => {
  const history = createHistory(Object.values(FILTERED_ENTRIES));

  history.updateFilter(filter);

  expect(listEntries(history)).toEqual([FILTERED_ENTRIES[expectedEntryName]]);
});
