import {
  createDefaultReminderFormValues,
  createReminderFormValues,
  parseReminderForm,
  suggestNextTime,
} from './reminder-form';
import {
  createMedicationReminder,
  createTrackingReminder,
} from '../../../tests/support/reminder-fixtures';

function parseValues(overrides) {
  return parseReminderForm({ ...createDefaultReminderFormValues(), ...overrides }, () => undefined);
}

test('opens the symptom form by default for a tracking reminder', () => {
  expect(parseValues({ kind: 'tracking' }).output.entryKind).toBe('symptom');
});

test.each([
  [{ kind: 'medication', label: ' ' }, 'Medication reminder'],
  [{ kind: 'tracking', entryKind: 'vitals' }, 'Vitals reminder'],
])('uses a default label for %j', (values, expectedLabel) => {
  expect(parseValues(values).output.label).toBe(expectedLabel);
});

test('sorts the times and removes duplicates', () => {
  expect(parseValues({ times: ['15:00', '07:00', '15:00'] }).output.times).toEqual([
    '07:00',
    '15:00',
  ]);
});

test('rejects a weekly reminder without a weekday', () => {
  expect(parseValues({ repeat: 'weekly' }).errors).toEqual({
    weekdays: 'Choose at least one day.',
  });
});

test.each([
  [40, true],
  [41, false],
])('validates a label of %i characters as %s', (length, isValid) => {
  expect(parseValues({ label: 'a'.repeat(length) }).isValid).toBe(isValid);
});

test.each([
  ['medication', createMedicationReminder()],
  ['tracking', createTrackingReminder({ entryKind: 'mood', weekdays: [1, 5], isEnabled: false })],
])('keeps a %s reminder that is saved unchanged', (_kind, reminder) => {
  expect(parseValues(createReminderFormValues(reminder)).output).toEqual(reminder);
});

test.each([
  ['07:30', '11:30'],
  ['21:00', '01:00'],
])('suggests the time after %s as %s', (lastTime, expectedTime) => {
  expect(suggestNextTime([lastTime])).toBe(expectedTime);
});
