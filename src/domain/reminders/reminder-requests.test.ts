import { computeRequiredRequests, parseRequestIdentifier } from './reminder-requests';
import {
  createMedicationReminder,
  createTrackingReminder,
} from '../../../tests/support/reminder-fixtures';
import { createRandomId } from '../ids';

test('shows the label and adds no medication name', () => {
  const reminder = createMedicationReminder({ id: 'id-1' });

  expect(computeRequiredRequests([reminder])).toEqual([
    {
      identifier: 'reminder/id-1/09:00/daily',
      title: 'Tablets',
      body: 'Tap to log it.',
      trigger: { type: 'daily', time: '09:00' },
      hasDoseActions: true,
    },
  ]);
});

test('requires 9 requests for three medications at three times every day', () => {
  const reminders = Array.from({ length: 3 }, () =>
    createMedicationReminder({
      medicationId: createRandomId(),
      times: ['07:00', '11:00', '15:00'],
    }),
  );

  expect(computeRequiredRequests(reminders)).toHaveLength(9);
});

test('requires one weekly request per time and weekday', () => {
  const reminder = createTrackingReminder({ times: ['08:00', '20:00'], weekdays: [0, 3] });

  expect(computeRequiredRequests([reminder]).map((request) => request.trigger)).toEqual([
    { type: 'weekly', weekday: 0, time: '08:00' },
    { type: 'weekly', weekday: 3, time: '08:00' },
    { type: 'weekly', weekday: 0, time: '20:00' },
    { type: 'weekly', weekday: 3, time: '20:00' },
  ]);
});

test('requires nothing for a disabled reminder', () => {
  expect(computeRequiredRequests([createTrackingReminder({ isEnabled: false })])).toEqual([]);
});

test.each([
  ['a tracking reminder', createTrackingReminder()],
  ['a reminder without a medication', createMedicationReminder({ medicationId: undefined })],
])('omits the dose actions for %s', (_description, reminder) => {
  expect(computeRequiredRequests([reminder])).toMatchObject([{ hasDoseActions: false }]);
});

test('parses the reminder id and time from an identifier', () => {
  expect(parseRequestIdentifier('reminder/id-1/09:00/3')).toEqual({
    reminderId: 'id-1',
    time: '09:00',
  });
});
