import { getMonthStart, listMonthWeeks } from './calendar-month';

test.each([
  ['2027-01-09', 0, '2027-01-01'],
  ['2027-01-09', -1, '2026-12-01'],
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-03-31', -1, '2027-02-01'],
  ['2026-12-31', 1, '2027-01-01'],
])('the month of %s with offset %i starts on %s', (date, monthOffset, expectedDate) => {
  expect(getMonthStart(date, monthOffset)).toBe(expectedDate);
});

test.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
  [6, '2026-12-26'],
])('with firstWeekday %i, the weeks of January 2027 start on %s', (firstWeekday, expectedDate) => {
  expect(listMonthWeeks('2027-01-09', firstWeekday)[0][0]).toBe(expectedDate);
});

test.each([
  ['2027-02-10', 4],
  ['2028-02-10', 5],
  ['2027-05-10', 6],
])('the month of %s spans %i weeks that start on Monday', (date, expectedWeekCount) => {
  expect(listMonthWeeks(date, 1)).toHaveLength(expectedWeekCount);
});
