import { buildStandingTestChart } from './standing-test-chart';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

/** The plot spans x 18-218 and y 30-130. */
function buildChart(heartRates) {
  return buildStandingTestChart(createStandingTestFixture(heartRates), { width: 244, height: 180 });
}

test('spaces the points in proportion to time', () => {
  const { points } = buildChart([95, 104, 102, 100]);

  expect(points.map(({ x }) => x)).toEqual([18, 38, 78, 118, 218]);
});

test.each([
  ['equal values', [70, 70], [130, 130, 130]],
  ['a rise of 3 bpm', [73], [130, 120]],
  ['the extreme heart rates', [25, 250], [110, 130, 30]],
])('scales %s into the plot', (_description, heartRates, expectedPositions) => {
  expect(buildChart(heartRates).points.map(({ y }) => y)).toEqual(expectedPositions);
});

test('draws the segment across a missing reading as a gap', () => {
  const { linePath, gapPath } = buildChart([100, undefined, 100]);

  expect({ linePath, gapPath }).toEqual({ linePath: 'M18,130L38,30', gapPath: 'M38,30L118,30' });
});

test('moves the 1-minute label left of its point', () => {
  const { points } = buildChart([95, 120]);

  expect(points.map(({ labelX }) => labelX)).toEqual([18, 29, 78]);
});
