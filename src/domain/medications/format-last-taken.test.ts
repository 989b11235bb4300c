import { formatLastTaken } from './format-last-taken';
import { UK_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';

test.each([
  ['2027-01-09', 'Last taken today, 07:05'],
  ['2027-01-08', 'Last taken yesterday, 07:05'],
  ['2027-01-02', 'Last taken 2 Jan, 07:05'],
])('formats a dose of %s as "%s"', (date, expectedText) => {
  const entry = createEntryFixture('medication', { occurredAt: `${date}T07:05:00-08:00` });

  expect(formatLastTaken(entry, TODAY, UK_LOCALE)).toBe(expectedText);
});

test('names the lookup period if there is no entry', () => {
  expect(formatLastTaken(undefined, TODAY, UK_LOCALE)).toBe('None taken in the last 30 days');
});
