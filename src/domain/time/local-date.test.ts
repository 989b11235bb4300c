import { addDays, createTrailingRange, listDatesInRange } from './local-date';

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %d days', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('includes both bounds of a trailing range', () => {
  const range = createTrailingRange('2027-01-02', 3);

  expect(listDatesInRange(range)).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});
