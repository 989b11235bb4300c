import * as fc from 'fast-check';

import { findPatterns } from './find-patterns';
import { createRandomValues } from '../../../tests/support/insights-fixtures';

// A Monday, so day indexes 5 and 6 are the first weekend.
const START_DATE = '2027-01-04';
const FACTOR_VALUES = createRandomValues(1, 1);
const NOISE_VALUES = createRandomValues(2, 2);

function createValues(getValue, length = 90) {
  return Array.from({ length }, (_, dayIndex) => getValue(dayIndex));
}

function createResponse(factorValues, { lagDays = 0, effect = 4 } = {}) {
  return factorValues.map(
    (_, dayIndex) => 4 + NOISE_VALUES[dayIndex] + effect * (factorValues[dayIndex - lagDays] ?? 0),
  );
}

function findPairPatterns(factorValues, outcomeValues, minLagDays = undefined) {
  return findPatterns({
    startDate: START_DATE,
    factors: [{ id: 'exercise', values: factorValues, minLagDays }],
    outcomes: [{ id: 'fatigue', values: outcomeValues }],
  });
}

describe('a real effect', () => {
  test.each([0, 1, 2])('is found at lag %i', (lagDays) => {
    const patterns = findPairPatterns(FACTOR_VALUES, createResponse(FACTOR_VALUES, { lagDays }));

    expect(patterns).toMatchObject([{ factorId: 'exercise', outcomeId: 'fatigue', lagDays }]);
  });

  test.each([4, -3])('of %i points lies within the interval', (effect) => {
    const [pattern] = findPairPatterns(FACTOR_VALUES, createResponse(FACTOR_VALUES, { effect }));

    expect(Math.abs(pattern.effect - effect)).toBeLessThan(pattern.marginOfError);
  });

  test('at two lags is reported at the stronger one only', () => {
    const outcomeValues = createResponse(FACTOR_VALUES, { lagDays: 2 }).map(
      (value, dayIndex) => value + 3 * FACTOR_VALUES[dayIndex],
    );

    expect(findPairPatterns(FACTOR_VALUES, outcomeValues)).toMatchObject([{ lagDays: 2 }]);
  });

  test('is found across unlogged days', () => {
    const removeDays = (values) => values.map((value, index) => (index % 6 === 0 ? null : value));
    const outcomeValues = createResponse(FACTOR_VALUES, { lagDays: 2 });

    const patterns = findPairPatterns(removeDays(FACTOR_VALUES), removeDays(outcomeValues));

    expect(patterns).toMatchObject([{ lagDays: 2 }]);
  });

  test('without any noise is found', () => {
    expect(findPairPatterns(FACTOR_VALUES, FACTOR_VALUES)).toMatchObject([{ lagDays: 0 }]);
  });

  test('below minLagDays is not reported', () => {
    expect(findPairPatterns(FACTOR_VALUES, createResponse(FACTOR_VALUES), 1)).toEqual([]);
  });
});

describe('the groups of a pattern', () => {
  const factorValues = createValues((dayIndex) => Number(dayIndex % 5 === 0));
  const outcomeValues = createValues((dayIndex) => (dayIndex % 5 === 2 ? 7 : 3));

  test('have the plain means', () => {
    expect(findPairPatterns(factorValues, outcomeValues)).toMatchObject([
      { exposedGroup: { mean: 7 }, unexposedGroup: { mean: 3 } },
    ]);
  });

  test('list the dates of the outcome', () => {
    const [{ exposedGroup }] = findPairPatterns(factorValues, outcomeValues);

    expect(exposedGroup.dates.slice(0, 2)).toEqual(['2027-01-06', '2027-01-11']);
  });
});

describe('no pattern is reported', () => {
  test('for a trend that both series share', () => {
    const factorValues = createValues((dayIndex) => Number(dayIndex >= 45));
    const outcomeValues = createValues((dayIndex) => dayIndex / 12 + NOISE_VALUES[dayIndex]);

    expect(findPairPatterns(factorValues, outcomeValues)).toEqual([]);
  });

  test('for a weekend effect that both series share', () => {
    const weekendValues = createValues((dayIndex) => Number(dayIndex % 7 >= 5));
    const factorValues = weekendValues.map((value, dayIndex) => (dayIndex % 11 === 0 ? 1 : value));

    expect(findPairPatterns(factorValues, createResponse(weekendValues))).toEqual([]);
  });

  test('for one long flare that overlaps one long run of the factor', () => {
    const factorValues = createValues((dayIndex) => Number(dayIndex >= 30 && dayIndex < 50));
    const outcomeValues = createValues((dayIndex) => (dayIndex >= 26 && dayIndex < 47 ? 7 : 0));

    expect(findPairPatterns(factorValues, outcomeValues)).toEqual([]);
  });

  test('for five coincidences of a rare factor and a rare symptom', () => {
    const symptomDayIndexes = [0, 5, 18, 23, 36, 41, 54, 59, 72, 86];
    const factorValues = createValues((dayIndex) => Number(dayIndex % 9 === 0));
    const outcomeValues = createValues((dayIndex) =>
      symptomDayIndexes.includes(dayIndex) ? 6 : 0,
    );
    const factors = createValues((index) => ({ id: `${index}`, values: factorValues }), 40);
    const outcomes = [{ id: 'headache', values: outcomeValues }];

    expect(findPatterns({ startDate: START_DATE, factors, outcomes })).toEqual([]);
  });

  test.each([
    ['constant', createValues(() => 1)],
    ['all null', createValues(() => null)],
    ['equal to the weekend term', createValues((dayIndex) => Number(dayIndex % 7 >= 5))],
    ['one day long', [1]],
    ['empty', []],
  ])('for series that are %s', (_, values) => {
    expect(findPairPatterns(values, values)).toEqual([]);
  });

  test('without factors and outcomes', () => {
    expect(findPatterns({ startDate: START_DATE, factors: [], outcomes: [] })).toEqual([]);
  });
});

test.each([
  [29, 0],
  [30, 1],
])('with %i paired days, finds %i patterns', (dayCount, expectedCount) => {
  const factorValues = createValues((dayIndex) => Number(dayIndex % 5 < 2), dayCount);

  expect(findPairPatterns(factorValues, createResponse(factorValues))).toHaveLength(expectedCount);
});

test('finds an effect in a journal that is kept on weekdays only', () => {
  const outcomeValues = createResponse(FACTOR_VALUES).map((value, dayIndex) =>
    dayIndex % 7 >= 5 ? null : value,
  );

  expect(findPairPatterns(FACTOR_VALUES, outcomeValues)).toMatchObject([{ lagDays: 0 }]);
});

test.each([
  [1, 1],
  [100, 0],
])('among %i factors, a weak effect gives %i patterns', (factorCount, expectedCount) => {
  const factors = createValues((index) => ({ id: `${index}`, values: FACTOR_VALUES }), factorCount);
  const outcomes = [{ id: 'fatigue', values: createResponse(FACTOR_VALUES, { effect: 0.55 }) }];

  expect(findPatterns({ startDate: START_DATE, factors, outcomes })).toHaveLength(expectedCount);
});

test('returns finite statistics for any factor that determines the outcome', () => {
  const valuesArbitrary = fc.array(fc.constantFrom(0, 1, null), { maxLength: 90, size: 'max' });

  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const statistics = findPairPatterns(values, values).flatMap(
        ({ effect, marginOfError, pValue }) => [effect, marginOfError, pValue],
      );

      expect(statistics.every(Number.isFinite)).toBe(true);
    }),
    { seed: 1 },
  );
});
