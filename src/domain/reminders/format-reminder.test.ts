import { formatDoseTime, formatNextOccurrence, formatSchedule } from './format-reminder';
import { ALL_WEEKDAYS } from './reminder';
import { UK_LOCALE } from '../../../dev/fakes/fake-locale-service';

test('lists weekdays from the first weekday of the locale', () => {
  expect(formatSchedule({ times: ['08:30'], weekdays: [0, 1] }, UK_LOCALE)).toBe(
    'Mon, Sun · 08:30',
  );
});

test.each([
  [['07:00', '15:00'], ALL_WEEKDAYS, 'Today at 15:00'],
  [['09:41'], ALL_WEEKDAYS, 'Tomorrow at 09:41'],
  [['08:30'], [1, 3], 'Mon, Jan 11 at 08:30'],
  [['08:30'], [6], 'Sat, Jan 16 at 08:30'],
  [['08:30'], [], undefined],
])('formats the next of %j on weekdays %j from Saturday 09:41', (times, weekdays, expectedText) => {
  const locale = { ...UK_LOCALE, languageTag: 'en-US' };

  const text = formatNextOccurrence({ times, weekdays }, Date.now(), 'America/Los_Angeles', locale);

  expect(text).toBe(expectedText);
});

test.each([
  ['2027-01-09', '21:00'],
  ['2027-01-08', '21:00 yesterday'],
  ['2027-01-10', '21:00 tomorrow'],
  ['2027-01-07', '21:00 on Thu, Jan 7'],
])('formats a 21:00 dose of %s on January 9 as "%s"', (date, expectedText) => {
  const locale = { ...UK_LOCALE, languageTag: 'en-US' };

  expect(formatDoseTime({ date, time: '21:00' }, '2027-01-09', locale)).toBe(expectedText);
});
