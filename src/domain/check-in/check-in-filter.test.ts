import { createCheckInFixture } from '../../../tests/support/check-in-fixtures';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { EMPTY_FILTER, filterEntries } from '../entries/entry-filter';
import { deriveSymptomId } from '../symptoms/symptom';

const ENTRIES = [
  createCheckInFixture(TODAY, { Dizziness: 4, Headache: 0 }, { hasPostExertionalMalaise: true }),
  createEntryFixture('symptom'),
  createEntryFixture('episode'),
];

function listMatchingKinds(filter) {
  const { formatContext } = createTestStores().stores;
  const matchingEntries = filterEntries(ENTRIES, { ...EMPTY_FILTER, ...filter }, formatContext);
  return matchingEntries.map(({ kind }) => kind);
}

test('the symptom filter matches check-ins and symptom entries alike', () => {
  expect(listMatchingKinds({ symptomId: deriveSymptomId('Dizziness') })).toEqual([
    'dailyCheckIn',
    'symptom',
  ]);
});

test('the symptom filter skips a check-in that rates the symptom 0', () => {
  expect(listMatchingKinds({ symptomId: deriveSymptomId('Headache') })).toEqual([]);
});

test('the symptom filter skips a check-in that does not rate the symptom', () => {
  expect(listMatchingKinds({ symptomId: deriveSymptomId('Nausea') })).toEqual([]);
});

test('a search skips a check-in that rates the symptom 0', () => {
  expect(listMatchingKinds({ searchText: 'headache' })).toEqual([]);
});

test('a search for "crash" matches post-exertional malaise', () => {
  expect(listMatchingKinds({ searchText: 'crash' })).toEqual(['dailyCheckIn']);
});

test.each(['dailyCheckIn', 'episode'])('the kind filter matches only %s entries', (kind) => {
  expect(listMatchingKinds({ kind })).toEqual([kind]);
});
