import { splitDays } from './split-days';

const ASCENDING_AMOUNTS = Array.from({ length: 41 }, (_, index) => 1000 + 50 * index);

test.each([
  ['the target', 2400, 2400],
  ['the median without a target', 0, 2000],
  ['the median if the target is rarely reached', 2900, 2000],
  ['the median if the target is rarely missed', 1100, 2000],
])('splits at %s', (_, target, expectedThreshold) => {
  expect(splitDays(ASCENDING_AMOUNTS, target).threshold).toBe(expectedThreshold);
});

test('splits above the median if most days equal it', () => {
  const amounts = [...Array(25).fill(2000), ...Array(15).fill(2500)];

  expect(splitDays(amounts, 0).threshold).toBe(2500);
});

test('counts a day at the threshold as high and an unlogged day as missing', () => {
  expect(splitDays([1000, 2000, undefined, 3000], 0).values).toEqual([0, 1, null, 1]);
});
