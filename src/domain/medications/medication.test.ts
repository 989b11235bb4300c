import { formatMedication, parseMedicationDetails } from './medication';
import { MIDODRINE } from '../../../tests/support/entry-fixtures';

test('trims the name and the dose', () => {
  const result = parseMedicationDetails({ name: ' Salt  tablet ', dose: ' 1 g ' }, []);

  expect(result.output).toEqual({ name: 'Salt tablet', dose: '1 g' });
});

test('rejects a name that differs from another only in letter case', () => {
  const result = parseMedicationDetails({ name: 'midodrine', dose: '' }, [MIDODRINE]);

  expect(result.errors).toEqual({ name: '“Midodrine” is already in your list.' });
});

test('formats a medication with an empty dose as its name', () => {
  expect(formatMedication({ name: 'Midodrine', dose: '' })).toBe('Midodrine');
});
