import * as fc from 'fast-check';

import { computeValueTicks } from './value-ticks';

test.each([
  [64, 128, [60, 80, 100, 120, 140]],
  [70, 70, [60, 65, 70, 75, 80]],
  [0, 7500, [0, 2000, 4000, 6000, 8000]],
  [0, 0, [0, 1, 2]],
  [-4, 34, [-20, 0, 20, 40]],
])('values from %d to %d have the ticks %j', (minValue, maxValue, expectedTicks) => {
  expect(computeValueTicks(minValue, maxValue)).toEqual(expectedTicks);
});

test('encloses any values in 2 to 5 ticks', () => {
  const valueArbitrary = fc.double({ min: -225, max: 200_000, noNaN: true });

  fc.assert(
    fc.property(fc.tuple(valueArbitrary, valueArbitrary), (values) => {
      const ticks = computeValueTicks(Math.min(...values), Math.max(...values));

      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThan(Math.min(...values) + 1e-6);
      expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values) - 1e-6);
    }),
    { seed: 7, numRuns: 500 },
  );
});
