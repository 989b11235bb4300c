import * as fc from 'fast-check';

import { combineDateAndTime, toZonedTimestamp } from './zoned-timestamp';

test.each([
  ['2027-01-11T07:30:00Z', 'America/Los_Angeles', '2027-01-10T23:30:00-08:00'],
  ['2027-01-10T00:00:00Z', 'Europe/London', '2027-01-10T00:00:00+00:00'],
  ['2027-01-10T20:00:59Z', 'Asia/Kathmandu', '2027-01-11T01:45:59+05:45'],
  ['2027-01-10T12:00:00Z', 'America/St_Johns', '2027-01-10T08:30:00-03:30'],
  ['2027-10-31T00:30:00Z', 'Europe/Berlin', '2027-10-31T02:30:00+02:00'],
  ['2027-10-31T01:30:00Z', 'Europe/Berlin', '2027-10-31T02:30:00+01:00'],
])('formats %s in %s as %s', (utcTimestamp, timeZone, expectedTimestamp) => {
  expect(toZonedTimestamp(Date.parse(utcTimestamp), timeZone)).toBe(expectedTimestamp);
});

test('preserves the instant in every time zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const property = fc.property(
    fc.integer({ min: 1e9, max: 2e9 }),
    timeZones,
    (epochSeconds, timeZone) => {
      expect(Date.parse(toZonedTimestamp(epochSeconds * 1000, timeZone))).toBe(epochSeconds * 1000);
    },
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  ['a repeated time to its first occurrence', '2027-10-31', '02:30', '2027-10-31T02:30:00+02:00'],
  ['a skipped time to the following hour', '2027-03-28', '02:30', '2027-03-28T03:30:00+02:00'],
  [
    'a time after a transition to the new offset',
    '2027-03-28',
    '12:00',
    '2027-03-28T12:00:00+02:00',
  ],
])('resolves %s', (_description, date, time, expectedTimestamp) => {
  expect(combineDateAndTime(date, time, 'Europe/Berlin')).toBe(expectedTimestamp);
});

test('reads hour 24 from Intl as the first hour of the same day', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValueOnce(() => '1/10/2027, 24:30');

  const timestamp = toZonedTimestamp(Date.parse('2027-01-10T08:30:00Z'), 'America/Los_Angeles');

  expect(timestamp).toBe('2027-01-10T00:30:00-08:00');
});
