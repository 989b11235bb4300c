import { computeDateTicks } from './date-ticks';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { TODAY } from '../../../tests/support/entry-fixtures';
import { createTrailingRange } from '../time/local-date';

test.each([
  [1, 24, ['Jan 9']],
  [7, 24, ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
  [7, 12, ['Sun', 'Tue', 'Thu', 'Sat']],
  [30, 24, ['Dec 11', 'Dec 21', 'Dec 30', 'Jan 9']],
  [90, 12, ['Oct 12', 'Jan 9']],
])('labels %d days in a width of %d em with %j', (dayCount, widthEm, expectedLabels) => {
  const ticks = computeDateTicks(createTrailingRange(TODAY, dayCount), widthEm, US_LOCALE);

  expect(ticks.map((tick) => tick.label)).toEqual(expectedLabels);
});
