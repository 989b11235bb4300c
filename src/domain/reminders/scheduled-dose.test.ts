import { getDefaultDoseStatus, listDosesDueAt } from './scheduled-dose';
import {
  createMedicationReminder,
  createTrackingReminder,
} from '../../../tests/support/reminder-fixtures';
import { createRandomId } from '../ids';

function listDueTimes(reminders, time) {
  return listDosesDueAt(reminders, `2027-01-09T${time}:00-08:00`).map((dose) => dose.time);
}

test.each([
  ['00:00', []],
  ['08:29', []],
  ['08:30', ['09:00']],
  ['12:29', ['09:00']],
  ['12:30', ['13:00']],
  ['23:59', ['13:00']],
])('at %s, of doses at 09:00 and 13:00, lists %j as due', (time, expectedTimes) => {
  const reminder = createMedicationReminder({ times: ['09:00', '13:00'] });

  expect(listDueTimes([reminder], time)).toEqual(expectedTimes);
});

test('ends a dose at the next dose of its medication in another reminder', () => {
  const reminders = [createMedicationReminder({ times: ['13:00'] }), createMedicationReminder()];

  expect(listDueTimes(reminders, '13:00')).toEqual(['13:00']);
});

test('keeps a dose due during a dose of another medication', () => {
  const otherReminder = createMedicationReminder({
    times: ['13:00'],
    medicationId: createRandomId(),
  });

  expect(listDueTimes([otherReminder, createMedicationReminder()], '13:00')).toEqual([
    '09:00',
    '13:00',
  ]);
});

test('lists doses that are 15 minutes apart as due together', () => {
  const reminder = createMedicationReminder({ times: ['09:00', '09:15'] });

  expect(listDueTimes([reminder], '09:00')).toEqual(['09:00', '09:15']);
});

test('lists a dose at 00:15 as due before midnight', () => {
  const reminder = createMedicationReminder({ times: ['00:15'] });

  expect(listDosesDueAt([reminder], '2027-01-09T23:45:00-08:00')).toMatchObject([
    { date: '2027-01-10' },
  ]);
});

test.each([
  ['a disabled reminder', createMedicationReminder({ isEnabled: false })],
  ['another weekday', createMedicationReminder({ weekdays: [1] })],
  ['a reminder without a medication', createMedicationReminder({ medicationId: undefined })],
  ['a tracking reminder', createTrackingReminder()],
])('lists no dose for %s', (_description, reminder) => {
  expect(listDueTimes([reminder], '12:00')).toEqual([]);
});

test.each([
  ['2027-01-09', '09:00', '2027-01-09T08:30:00-08:00', 'taken'],
  ['2027-01-09', '09:00', '2027-01-09T10:00:59-08:00', 'taken'],
  ['2027-01-09', '09:00', '2027-01-09T10:01:00-08:00', 'late'],
  ['2027-03-14', '01:45', '2027-03-14T03:05:00-07:00', 'taken'],
])('defaults a dose of %s %s logged at %s to %s', (date, time, occurredAt, expectedStatus) => {
  expect(getDefaultDoseStatus({ date, time }, occurredAt, 'America/Los_Angeles')).toBe(
    expectedStatus,
  );
});
