import { summarizeStandingTest } from './summarize-standing-test';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

const LYING_PRESSURE = { baselineSystolic: 120, baselineDiastolic: 80 };

function summarizeReadings(inputs, overrides = {}) {
  return summarizeStandingTest(createStandingTestFixture(inputs, overrides));
}

describe('heart rate', () => {
  test.each([
    [[95, 104, 102, 100], 34],
    [[70, 68], 0],
    [[66, 64], -4],
    [[], undefined],
  ])('computes the maximum rise of %j as %s', (heartRates, expectedRise) => {
    expect(summarizeReadings(heartRates).maxHeartRateRise).toBe(expectedRise);
  });

  test('reports the earliest of equal peaks', () => {
    expect(summarizeReadings([90, 104, 104]).peakHeartRate.minute).toBe(3);
  });

  test.each([
    [
      [95, 104, 102, 100],
      [3, 5, 10],
    ],
    [[105, 88, 86, 85], [1]],
    [[99], []],
    [[100], [1]],
  ])('finds a rise of 30 or more in %j at minutes %j', (heartRates, expectedMinutes) => {
    expect(summarizeReadings(heartRates).heartRateRiseMinutes).toEqual(expectedMinutes);
  });
});

describe('blood pressure', () => {
  test.each([
    ['the largest drop, even beside a larger rise', [118, 150, 112], { change: -8, minute: 5 }],
    ['the largest rise if no reading dropped', [120, 132, 125], { change: 12, minute: 3 }],
    ['0 if no reading changed', [120, 120], { change: 0, minute: 1 }],
  ])('reports as the systolic change %s', (_description, systolicValues, expectedChange) => {
    const readings = systolicValues.map((systolic) => ({ systolic }));

    const summary = summarizeReadings(readings, LYING_PRESSURE);

    expect(summary.systolicChange).toMatchObject(expectedChange);
  });

  test('has no systolic change without a lying pressure', () => {
    expect(summarizeReadings([{ systolic: 90 }]).systolicChange).toBeUndefined();
  });

  test('has no systolic change without a standing pressure', () => {
    expect(summarizeReadings([95], LYING_PRESSURE).systolicChange).toBeUndefined();
  });

  test.each([
    [101, []],
    [100, [1]],
  ])('finds a systolic drop of 20 from 120 to %d at minutes %j', (systolic, expectedMinutes) => {
    const summary = summarizeReadings([{ systolic }], LYING_PRESSURE);

    expect(summary.systolicDropMinutes).toEqual(expectedMinutes);
  });

  test.each([
    [71, []],
    [70, [1]],
  ])('finds a diastolic drop of 10 from 80 to %d at minutes %j', (diastolic, expectedMinutes) => {
    const summary = summarizeReadings([{ diastolic }], LYING_PRESSURE);

    expect(summary.diastolicDropMinutes).toEqual(expectedMinutes);
  });

  test('computes the pulse pressure of each row that has both pressures', () => {
    const readings = [{ systolic: 104, diastolic: 84 }, { systolic: 100 }];

    const { rows } = summarizeReadings(readings, LYING_PRESSURE);

    expect(rows.map((row) => row.pulsePressure)).toEqual([40, 20, undefined]);
  });
});

test.each([
  [[95, 104, 102, 100], true],
  [[95, undefined, 102, 100], false],
])('marks readings %j as complete: %s', (heartRates, isComplete) => {
  expect(summarizeReadings(heartRates).isComplete).toBe(isComplete);
});
