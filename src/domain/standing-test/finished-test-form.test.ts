import { createFinishedTestFormValues, parseFinishedTestForm } from './finished-test-form';
import { FakeLocaleService } from '../../../dev/fakes/fake-locale-service';
import { DIZZINESS_ID } from '../../../tests/support/entry-fixtures';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

const LOCALE = new FakeLocaleService().getLocale();

function parseChanges(changes, entry = undefined) {
  const values = { ...createFinishedTestFormValues(entry, LOCALE), heartRate0: '70', ...changes };
  return parseFinishedTestForm(values, LOCALE, entry);
}

test.each([
  [{ heartRate0: '' }, { heartRate0: 'Enter the heart rate.' }],
  [{ systolic3: '110' }, { heartRate3: 'Enter the heart rate.' }],
  [{ symptomIdsByMinute: { 5: [DIZZINESS_ID] } }, { heartRate5: 'Enter the heart rate.' }],
  [{ heartRate10: '251' }, { heartRate10: 'Heart rate must be between 25 and 250 bpm.' }],
  [{ systolic0: '80', diastolic0: '90' }, { diastolic0: 'Diastolic must be lower than systolic.' }],
])('rejects %j', (changes, expectedErrors) => {
  expect(parseChanges(changes).errors).toEqual(expectedErrors);
});

test('treats an empty row as a skipped reading', () => {
  const { output } = parseChanges({ heartRate1: ' ', heartRate5: '102' });

  expect(output).toMatchObject({ isComplete: false, readings: [{ minute: 5, heartRate: 102 }] });
});

test('completes a test when its missing reading is added', () => {
  const entry = createStandingTestFixture([95, 104, 102]);

  expect(parseChanges({ heartRate10: '100' }, entry).output.isComplete).toBe(true);
});

test('keeps every field of an unchanged test', () => {
  const entry = createStandingTestFixture(
    [{ elapsedSeconds: 68, systolic: 104, diastolic: 78, symptomIds: [DIZZINESS_ID] }],
    { baselineSystolic: 112, stance: 'wall', hasCompression: true, stopReason: 'presyncope' },
  );

  const { output } = parseChanges({}, entry);

  expect({ ...entry, ...output }).toEqual(entry);
});
