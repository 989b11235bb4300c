import { findLatestPoint, findNearestPoint, formatCursorText } from './chart-cursor';
import { buildStepsChart } from './total-charts';
import { buildBloodPressureChart, buildHeartRateChart, buildVo2Chart } from './vitals-charts';
import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { TODAY } from '../../../tests/support/entry-fixtures';
import {
  createVitalsFixture,
  MONTH_RANGE,
  WEEK_RANGE,
} from '../../../tests/support/trend-fixtures';

const HEART_RATE_ENTRIES = [
  createVitalsFixture({ heartRate: 80 }, 3),
  createVitalsFixture({ heartRate: 72 }, 7),
  createVitalsFixture({ heartRate: 112 }, 7, '17:30'),
];

function formatLatestText(chart, locale = US_LOCALE) {
  return formatCursorText(chart, findLatestPoint(chart), TODAY, locale);
}

test.each([
  [-1, 80],
  [2, 80],
  [3, 72],
  [8, 112],
])('snaps dayOffset %d to the nearest reading in time, %d', (dayOffset, expectedValue) => {
  const chart = buildHeartRateChart(HEART_RATE_ENTRIES, WEEK_RANGE);

  expect(findNearestPoint([chart], dayOffset).value).toBe(expectedValue);
});

test('formats a daily mean with its range', () => {
  const chart = buildHeartRateChart(HEART_RATE_ENTRIES, MONTH_RANGE);

  expect(formatLatestText(chart)).toEqual({
    value: '92',
    unit: 'bpm (72–112)',
    caption: 'Thu, Jan 7 · average',
  });
});

test.each([
  ['2027-01-08', 'Yesterday · total'],
  [TODAY, 'Today · so far'],
])('captions the daily total of %s "%s"', (date, expectedCaption) => {
  const chart = buildStepsChart([{ date, stepCount: 800 }], WEEK_RANGE);

  expect(formatLatestText(chart).caption).toBe(expectedCaption);
});

test('formats a reading in the locale', () => {
  const chart = buildVo2Chart([createVitalsFixture({ vo2: 31.5 }, 7, '17:30')], WEEK_RANGE);

  expect(formatLatestText(chart, GERMAN_LOCALE)).toEqual({
    value: '31,5',
    unit: 'ml/kg/min',
    caption: 'Do., 7. Jan., 17:30',
  });
});

test('names the position of a reading', () => {
  const entries = [createVitalsFixture({ heartRate: 108, position: 'standing' })];

  expect(formatLatestText(buildHeartRateChart(entries, WEEK_RANGE)).caption).toMatch(
    / · standing$/,
  );
});

test('lists all readings of the same minute', () => {
  const entries = [
    createVitalsFixture({ systolic: 118, diastolic: 76 }),
    createVitalsFixture({ systolic: 96, diastolic: 70 }),
  ];

  expect(formatLatestText(buildBloodPressureChart(entries, WEEK_RANGE)).value).toBe(
    '118/76, 96/70',
  );
});

test('shows a dash for a series without a value at the cursor', () => {
  const chart = buildBloodPressureChart([createVitalsFixture({ systolic: 118 })], WEEK_RANGE);

  expect(formatLatestText(chart).value).toBe('118/–');
});
