import { formatCheckInQuestion } from './check-in-date';

test.each([
  ['2027-01-09', 'How was today?'],
  ['2027-01-08', 'How was yesterday?'],
  ['2027-01-07', 'How was this day?'],
])('asks about %s with "%s"', (date, expectedQuestion) => {
  expect(formatCheckInQuestion(date, '2027-01-09')).toBe(expectedQuestion);
});
