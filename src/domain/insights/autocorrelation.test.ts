import { createWhiteningTransform, estimateAutocorrelation } from './autocorrelation';

test('subtracts phi to the power of the gap', () => {
  const whitenValues = createWhiteningTransform(0.6, [0, 1, 3]);

  expect(whitenValues([5, 7, 4])).toEqual([5, expect.closeTo(5), expect.closeTo(1.586)]);
});

test('leaves values unchanged without autocorrelation', () => {
  expect(createWhiteningTransform(0, [0, 1, 3])([5, 7, 4])).toEqual([5, 7, 4]);
});

test.each([
  ['alternating', [1, -1, 1, -1], 0],
  ['persistent', [1, 1, 1, 1], 0.95],
])('clamps the autocorrelation of %s residuals', (_, residuals, expectedAutocorrelation) => {
  expect(estimateAutocorrelation(residuals, [0, 1, 2, 3])).toBe(expectedAutocorrelation);
});

test('detects autocorrelation in a journal that is kept every second day', () => {
  const dayIndexes = Array.from({ length: 40 }, (_, index) => 2 * index);
  const residuals = dayIndexes.map((dayIndex) => (dayIndex % 16 < 8 ? 1 : -1));

  expect(estimateAutocorrelation(residuals, dayIndexes)).toBeCloseTo(0.8, 1);
});
