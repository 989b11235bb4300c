import { listStandingTestFindings } from './standing-test-findings';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

function getFinding(type, inputs, overrides = {}) {
  const entry = createStandingTestFixture(inputs, overrides);
  const findings = listStandingTestFindings(entry, { getSymptomName: (symptomId) => symptomId });
  return findings.find((finding) => finding.type === type);
}

test.each([
  [[95, 104, 102, 100], 'At 3, 5 and 10 minutes'],
  [[105, 88, 86, 85], 'At 1 minute only'],
  [[105, 88, 86, 100], 'At 1 and 10 minutes'],
  [[105], 'At 1 minute'],
])('formats the rise in %j as "%s"', (heartRates, expectedDetails) => {
  expect(getFinding('heartRateRise', heartRates).details).toBe(expectedDetails);
});

test('states nothing about a rise of 29 bpm', () => {
  expect(getFinding('heartRateRise', [99])).toBeUndefined();
});

test.each([
  [104, 'Systolic change −8 mmHg', '112 lying, lowest 104 at 3 minutes'],
  [118, 'Systolic change +6 mmHg', '112 lying, highest 118 at 3 minutes'],
])('formats a systolic change from 112 to %d', (systolic, title, details) => {
  const finding = getFinding('systolicChange', [95, { systolic }], { baselineSystolic: 112 });

  expect(finding).toMatchObject({ title, details });
});

test('formats missing pressure as not measured', () => {
  const finding = getFinding('systolicChange', [95]);

  expect(finding).toMatchObject({ title: 'Systolic change', details: 'Not measured' });
});

test.each([
  ['systolicDrop', 'Systolic drop of 20 mmHg or more'],
  ['diastolicDrop', 'Diastolic drop of 10 mmHg or more'],
])('formats %s as a neutral fact', (type, expectedTitle) => {
  const lyingPressure = { baselineSystolic: 120, baselineDiastolic: 80 };

  const finding = getFinding(type, [{ systolic: 100, diastolic: 70 }], lyingPressure);

  expect(finding.title).toBe(expectedTitle);
});

test('does not say "only" of a drop if the other readings have no pressure', () => {
  const readings = [95, { systolic: 100 }, 95, 95];

  const finding = getFinding('systolicDrop', readings, { baselineSystolic: 120 });

  expect(finding.details).toBe('At 3 minutes');
});

test('names each symptom once', () => {
  const readings = [{ symptomIds: ['Dizziness'] }, { symptomIds: ['Dizziness', 'Nausea'] }];

  expect(getFinding('symptoms', readings).title).toBe('Dizziness, Nausea');
});

describe('incomplete test', () => {
  test.each([
    [[95], { endCause: 'stop', durationSeconds: 125 }, 'Stopped after standing for 2:05'],
    [[95], { endCause: 'lastReading', durationSeconds: 610 }, 'Ended after standing for 10:10'],
    [[95, 104], { endCause: 'timeout' }, 'Ended after the 3-minute reading'],
    [[], { endCause: 'timeout' }, 'Ended before the first standing reading'],
  ])('says when readings %j with %j ended', (heartRates, ending, expectedTitle) => {
    expect(getFinding('incomplete', heartRates, ending).title).toBe(expectedTitle);
  });

  test('ignores a stop time that precedes a reading added by an edit', () => {
    const finding = getFinding('incomplete', [95, 104], { endCause: 'stop', durationSeconds: 125 });

    expect(finding.title).toBe('Ended after the 3-minute reading');
  });

  test.each([
    [3, [95, undefined, 102, 100], undefined],
    [10, [95, 104, 102], 600],
  ])(
    'is not called shorter if it ran for 10 minutes and lacks minute %d',
    (minute, heartRates, durationSeconds) => {
      expect(getFinding('incomplete', heartRates, { durationSeconds }).details).toBe(
        `No reading at ${minute} minutes. Like a shorter test, this one can miss a rise.`,
      );
    },
  );

  test('includes the stop reason', () => {
    expect(getFinding('incomplete', [95], { stopReason: 'presyncope' }).details).toMatch(
      /^Felt faint\./,
    );
  });

  test('warns that a later rise can be missed', () => {
    expect(getFinding('incomplete', [95, 104]).details).toBe(
      'No reading at 5 and 10 minutes. A shorter test can miss a later rise.',
    );
  });
});
