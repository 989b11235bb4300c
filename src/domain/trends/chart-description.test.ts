import { formatInsufficientData } from './chart-description';
import { buildStepsChart } from './total-charts';
import { buildHeartRateChart } from './vitals-charts';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { TODAY } from '../../../tests/support/entry-fixtures';
import { createVitalsFixture, WEEK_RANGE } from '../../../tests/support/trend-fixtures';

test.each([
  ['Nothing in this range', buildHeartRateChart([], WEEK_RANGE)],
  [
    'One in this range: 72 bpm',
    buildHeartRateChart([createVitalsFixture({ heartRate: 72 })], WEEK_RANGE),
  ],
  [
    'One day in this range: 800 steps',
    buildStepsChart([{ date: TODAY, stepCount: 800 }], WEEK_RANGE),
  ],
])('describes insufficient data as "%s"', (expectedText, chart) => {
  expect(formatInsufficientData([chart], TODAY, US_LOCALE)).toBe(expectedText);
});
