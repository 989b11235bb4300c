import { formatCheckInQuestion } from './check-in-date';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';

test.each([
  ['2027-01-09', 'How was today?'],
  ['2027-01-08', 'How was yesterday?'],
  ['2027-01-03', 'How was Sunday?'],
  ['2027-01-02', 'How was this day?'],
])('on 2027-01-09, the question for %s is "%s"', (date, expectedQuestion) => {
  expect(formatCheckInQuestion(date, '2027-01-09', US_LOCALE)).toBe(expectedQuestion);
});
