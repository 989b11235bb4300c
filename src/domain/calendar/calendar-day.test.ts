import { formatCalendarDay, summarizeCalendarDay } from './calendar-day';
import { createCheckInFixture } from '../../../tests/support/check-in-fixtures';
import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';

test.each([
  [4, 6],
  [8, 8],
])('a check-in of %i and a symptom entry of 6 give worst severity %i', (severity, expected) => {
  const entries = [
    createCheckInFixture(TODAY, { Fatigue: severity }),
    createEntryFixture('symptom'),
  ];

  expect(summarizeCalendarDay(entries).worstSeverity).toBe(expected);
});

test.each([
  ['Nothing logged', []],
  ['Symptoms not rated', [createEntryFixture('note')]],
  ['No symptoms', [createCheckInFixture(TODAY, { Fatigue: 0 })]],
  ['Worst symptom 6 of 10', [createEntryFixture('symptom')]],
])('formats a day as "%s"', (expectedText, entries) => {
  expect(formatCalendarDay(summarizeCalendarDay(entries))).toBe(expectedText);
});

test('does not count health-store entries as logging', () => {
  const workout = createEntryFixture('exercise', { source: 'health' });

  expect(summarizeCalendarDay([workout]).isLogged).toBe(false);
});

test('lists each marker once, in a fixed order', () => {
  const entries = [
    createEntryFixture('standingTest'),
    createEntryFixture('episode'),
    createEntryFixture('episode'),
    createCheckInFixture(TODAY, {}, { hasPostExertionalMalaise: true }),
  ];

  expect(summarizeCalendarDay(entries).markers).toEqual([
    'postExertionalMalaise',
    'episode',
    'standingTest',
  ]);
});
