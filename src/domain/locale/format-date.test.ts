import { formatDate, formatDateRange, formatRelativeDate, formatTime } from './format-date';
import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/fake-locale-service';

test('formats midnight on a 12-hour clock', () => {
  expect(formatTime('00:05', US_LOCALE)).toMatch(/^12:05\sAM$/);
});

test('formats midnight on a 24-hour clock', () => {
  expect(formatTime('00:05', GERMAN_LOCALE)).toBe('00:05');
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thu, Jan 7'],
  ['2026-12-30', 'Dec 30, 2026'],
])('formats %s relative to 2027-01-09 as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-09', US_LOCALE)).toBe(expectedText);
});

test.each(['fa-IR', 'th-TH', 'ar-SA', 'ja-JP-u-ca-japanese'])(
  'formats the Gregorian year with ASCII digits in %s',
  (languageTag) => {
    expect(formatDate('2027-01-09', 'monthYear', { ...US_LOCALE, languageTag })).toContain('2027');
  },
);

test.each([
  ['2026-12-11', '2027-01-09', 'Dec 11 – Jan 9'],
  ['2025-12-11', '2027-01-09', 'Dec 11, 2025 – Jan 9, 2027'],
  ['2026-12-11', '2026-12-20', 'Dec 11, 2026 – Dec 20, 2026'],
])('formats the range from %s to %s on 2027-01-09 as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-09', US_LOCALE)).toBe(expectedText);
});
