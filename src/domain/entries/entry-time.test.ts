import { validateEntryTime } from './entry-time';

const NOW = '2027-01-09T09:41:00-08:00';

test.each([
  ['2027-01-09T09:41:00-08:00', undefined],
  ['2027-01-09T09:42:00-08:00', 'The time can’t be in the future.'],
  ['2027-01-02T00:00:00-08:00', undefined],
  ['2027-01-01T23:59:00-08:00', 'The time can be up to 7 days back.'],
])('validates %s with the message %j', (occurredAt, expectedMessage) => {
  expect(validateEntryTime(occurredAt, NOW)).toBe(expectedMessage);
});
