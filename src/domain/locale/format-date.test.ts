import { formatRelativeDate, formatTime } from './format-date';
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
