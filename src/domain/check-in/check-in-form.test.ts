import { createCheckInFormValues, parseCheckInForm } from './check-in-form';
import { createRatings } from '../../../tests/support/check-in-fixtures';

const EMPTY_VALUES = createCheckInFormValues(undefined);

test.each([
  { symptomRatings: createRatings({ Fatigue: 0 }) },
  { physicalEffort: 0 },
  { mentalEffort: 0 },
  { emotionalEffort: 0 },
  { sleepQuality: 0 },
  { uprightHours: 0 },
  { hasPostExertionalMalaise: true },
  { triggerTags: ['Heat'] },
  { note: 'Rested' },
])('accepts %j as the only answer', (answer) => {
  const result = parseCheckInForm({ ...EMPTY_VALUES, ...answer });

  expect(result).toMatchObject({ isValid: true, output: answer });
});

test('rejects a blank note as the only answer', () => {
  const result = parseCheckInForm({ ...EMPTY_VALUES, note: ' \n' });

  expect(result.errors).toEqual({ symptomRatings: 'Nothing to save yet. One answer is enough.' });
});

test('rejects a note of 1001 characters', () => {
  const result = parseCheckInForm({ ...EMPTY_VALUES, note: 'a'.repeat(1001) });

  expect(result.errors).toEqual({
    note: 'A note can have up to 1000 characters. This one has 1001.',
  });
});
