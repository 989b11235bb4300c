import { createCheckInFixture } from '../../tests/support/check-in-fixtures';
import { createEntryFixture } from '../../tests/support/entry-fixtures';
import { defineScreenState } from '../support/define-screen-state';
import { restartWithStoredValues } from '../support/restart-with-stored-values';

const EMPTY_CALENDAR = { sampleDayCount: 0, path: '/calendar' };
const SAMPLE_CALENDAR = { sampleDayCount: 45, path: '/calendar' };

defineScreenState('calendar-empty', EMPTY_CALENDAR);
defineScreenState('calendar-full-month', SAMPLE_CALENDAR, (app) =>
  app.pressButton('Previous month'),
);

defineScreenState('calendar-day-types', EMPTY_CALENDAR, async (app) => {
  const occurredAt = '2027-01-07T10:00:00-08:00';
  await restartWithStoredValues(app, '/calendar', {
    'entries/2027-01-01': [createCheckInFixture('2027-01-01', { Fatigue: 0 })],
    'entries/2027-01-02': [createCheckInFixture('2027-01-02', { Fatigue: 1 })],
    'entries/2027-01-03': [createEntryFixture('note', { occurredAt: '2027-01-03T10:00:00-08:00' })],
    'entries/2027-01-05': [createCheckInFixture('2027-01-05', { Fatigue: 4 })],
    'entries/2027-01-06': [createCheckInFixture('2027-01-06', { Fatigue: 8 })],
    'entries/2027-01-07': [
      createCheckInFixture('2027-01-07', { Fatigue: 10 }, { hasPostExertionalMalaise: true }),
      createEntryFixture('episode', { occurredAt }),
      createEntryFixture('standingTest', { occurredAt }),
    ],
  });
  await app.selectRadio(/^7, Thursday/);
});
