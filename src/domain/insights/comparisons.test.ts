import { listComparisons } from './comparisons';

/** Returns `dayCount` values, of which the first `presentDayCount` are 1. */
function createValues(dayCount, presentDayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => Number(dayIndex < presentDayCount));
}

function listPairComparisons(factorValues, outcomeValues) {
  return listComparisons({
    startDate: '2027-01-04',
    factors: [{ id: 'exercise', values: factorValues }],
    outcomes: [{ id: 'fatigue', values: outcomeValues }],
  });
}

test('pairs an outcome with the earlier factor value only if both are logged', () => {
  const [, nextDayComparison] = listPairComparisons([1, null, 0, 0, 1], [2, 3, 4, null, 6]);

  expect(nextDayComparison).toMatchObject({
    dayIndexes: [1, 4],
    factorValues: [1, 0],
    outcomeValues: [3, 6],
  });
});

test.each([
  ['24 paired days', createValues(24, 12), createValues(24, 12), 6],
  ['a factor on 9 days', createValues(60, 9), createValues(60, 30), 1],
  ['a factor on all but 7 days', createValues(60, 53), createValues(60, 30), 3],
  ['an outcome that is nonzero on 8 days', createValues(60, 30), createValues(60, 8), 2],
  ['the minimum of each', createValues(30, 10), createValues(30, 10), 0],
])('counts the missing days for %s', (_, factorValues, outcomeValues, expectedCount) => {
  const [sameDayComparison] = listPairComparisons(factorValues, outcomeValues);

  expect(sameDayComparison.missingDayCount).toBe(expectedCount);
});
