import { createMedicationFormValues, parseMedicationForm } from './medication-form';
import { MIDODRINE } from '../../../tests/support/entry-fixtures';

function parseValues(overrides, scheduleFields = { doseStatus: 'taken' }) {
  return parseMedicationForm(
    { ...createMedicationFormValues({ medicationId: MIDODRINE.id }), ...overrides },
    scheduleFields,
  );
}

test('requires a medication', () => {
  expect(parseValues({ medicationId: undefined }).errors).toEqual({
    medicationId: 'Choose a medication.',
  });
});

test.each([
  [0, true],
  [30, true],
  [31, false],
])('validates a dose of %i characters as %s', (length, isValid) => {
  expect(parseValues({ dose: 'a'.repeat(length) }).isValid).toBe(isValid);
});

test('uses the default status if none is selected', () => {
  expect(parseValues({}, { doseStatus: 'late' }).output.doseStatus).toBe('late');
});

test('prefers the selected status to the default', () => {
  expect(parseValues({ doseStatus: 'taken' }, { doseStatus: 'late' }).output.doseStatus).toBe(
    'taken',
  );
});
