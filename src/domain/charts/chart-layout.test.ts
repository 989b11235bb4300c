import { line } from 'd3-shape';
import * as fc from 'fast-check';

import { layoutChart } from './chart-layout';
import { createSegmentedCurve } from './segmented-curve';
import { buildBandPath, buildLinePath, listMarkedPoints } from './series-paths';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import {
  createVitalsFixture,
  MONTH_RANGE,
  WEEK_RANGE,
} from '../../../tests/support/trend-fixtures';
import { listDatesInRange } from '../time/local-date';
import { buildSeries } from '../trends/series';
import { buildFluidChart } from '../trends/total-charts';
import { buildHeartRateChart } from '../trends/vitals-charts';

// The plot spans x 6–286 (40 per day of a week) and y 7.5–107.5.
const FRAME = { width: 313.5, height: 127.5, fontSize: 10 };

/** Each reading is `[dayOfMonth, heartRate]`, at noon. */
function layoutReadings(readings, range = WEEK_RANGE) {
  const entries = readings.map(([dayOfMonth, heartRate]) =>
    createVitalsFixture({ heartRate }, dayOfMonth, '12:00'),
  );
  const chart = buildHeartRateChart(entries, range);
  return { series: chart.seriesList[0], layout: layoutChart(chart, FRAME, US_LOCALE) };
}

test('draws a constant value as a flat line in the middle of the plot', () => {
  const { series, layout } = layoutReadings([
    [3, 70],
    [4, 70],
  ]);

  expect(buildLinePath(series, layout)).toBe('M26,57.5L66,57.5');
});

test('spaces points in proportion to time and starts a subpath after a gap', () => {
  const { series, layout } = layoutReadings([
    [3, 70],
    [4, 70],
    [9, 70],
  ]);

  expect(buildLinePath(series, layout)).toBe('M26,57.5L66,57.5M266,57.5Z');
});

test('breaks the segmented curve at a gap', () => {
  const { series } = layoutReadings([
    [3, 70],
    [4, 80],
    [8, 90],
    [9, 60],
  ]);
  const generatePath = line(
    (point) => point.dayOffset,
    (point) => point.value,
  );

  const path = generatePath.curve(createSegmentedCurve(series))(series.points);

  expect(path).toBe('M0.5,70L1.5,80M5.5,90L6.5,60');
});

test('spans the band from the daily maximum to the daily minimum', () => {
  const { series, layout } = layoutReadings(
    [
      [3, 60],
      [3, 140],
    ],
    MONTH_RANGE,
  );

  expect(buildBandPath(series, layout)).toBe('M225.333,7.5L225.333,107.5Z');
});

test('extends the value axis to a target above the data', () => {
  const entries = [createEntryFixture('intake', { fluidMl: 500 })];
  const chart = buildFluidChart(entries, WEEK_RANGE, { fluidUnit: 'ml', fluidTargetMl: 3000 });

  const { valueTicks, targetY } = layoutChart(chart, FRAME, US_LOCALE);

  expect(valueTicks.map((tick) => tick.label)).toEqual(['0', '1000', '2000', '3000']);
  expect(targetY).toBe(7.5);
});

test('marks only the isolated days of a long series', () => {
  const dates = [...listDatesInRange(MONTH_RANGE).slice(0, 20), '2027-01-05'];
  const series = buildSeries(
    dates.map((date) => ({ date, value: 70 })),
    MONTH_RANGE,
    'break',
  );

  expect(listMarkedPoints(series)).toMatchObject([{ date: '2027-01-05' }]);
});

test('keeps the line of any readings inside the plot', () => {
  const readingArbitrary = fc.tuple(
    fc.integer({ min: 3, max: 9 }),
    fc.integer({ min: 25, max: 250 }),
  );

  fc.assert(
    fc.property(fc.array(readingArbitrary, { minLength: 2 }), (readings) => {
      const { series, layout } = layoutReadings(readings);

      const yCoordinates = buildLinePath(series, layout)
        .match(/[^MLCZ,]+/g)
        .filter((_, index) => index % 2 === 1)
        .map(Number);

      expect(Math.min(...yCoordinates)).toBeGreaterThanOrEqual(7.5);
      expect(Math.max(...yCoordinates)).toBeLessThanOrEqual(107.5);
    }),
    { seed: 7, numRuns: 200 },
  );
});
