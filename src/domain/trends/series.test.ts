import { buildSeries } from './series';
import { MONTH_RANGE, WEEK_RANGE } from '../../../tests/support/trend-fixtures';

const SAME_DAY_OBSERVATIONS = [
  { date: '2027-01-04', time: '18:00', value: 110 },
  { date: '2027-01-04', time: '06:00', value: 70 },
];

function createDailyObservations(daysOfMonth) {
  return daysOfMonth.map((dayOfMonth) => ({ date: `2027-01-0${dayOfMonth}`, value: 70 }));
}

test('positions each reading of a 7-day range at its time of day', () => {
  const { points } = buildSeries(SAME_DAY_OBSERVATIONS, WEEK_RANGE, 'break');

  expect(points).toMatchObject([
    { dayOffset: 1.25, value: 70 },
    { dayOffset: 1.75, value: 110 },
  ]);
});

test('aggregates an 8-day range to the daily mean, minimum and maximum', () => {
  const range = { startDate: '2027-01-02', endDate: '2027-01-09' };

  const { points } = buildSeries(SAME_DAY_OBSERVATIONS, range, 'break');

  expect(points).toEqual([{ date: '2027-01-04', dayOffset: 2.5, value: 90, min: 70, max: 110 }]);
});

test('summarizes the readings, not the daily means', () => {
  const observations = [...SAME_DAY_OBSERVATIONS, { date: '2027-01-05', time: '08:00', value: 60 }];

  const { summary } = buildSeries(observations, MONTH_RANGE, 'break');

  expect(summary).toEqual({
    average: 80,
    min: 60,
    max: 110,
    loggedDayCount: 2,
    observationCount: 3,
  });
});

test('has no summary without observations', () => {
  expect(buildSeries([], WEEK_RANGE, 'break').summary).toBeUndefined();
});

test('connects readings on consecutive days that are almost 48 hours apart', () => {
  const observations = [
    { date: '2027-01-04', time: '00:00', value: 70 },
    { date: '2027-01-05', time: '23:59', value: 80 },
  ];

  expect(buildSeries(observations, WEEK_RANGE, 'break').segments).toHaveLength(1);
});

test.each([
  { gapPolicy: 'break', daysOfMonth: [3, 5, 9], segmentLengths: [1, 1, 1], isSparse: false },
  { gapPolicy: 'join', daysOfMonth: [3, 4, 9], segmentLengths: [3], isSparse: true },
  { gapPolicy: 'joinIfSparse', daysOfMonth: [3, 4, 9], segmentLengths: [2, 1], isSparse: false },
  { gapPolicy: 'joinIfSparse', daysOfMonth: [3, 5, 9], segmentLengths: [3], isSparse: true },
])(
  '$gapPolicy splits days $daysOfMonth into segments of $segmentLengths points',
  ({ gapPolicy, daysOfMonth, segmentLengths, isSparse }) => {
    const series = buildSeries(createDailyObservations(daysOfMonth), MONTH_RANGE, gapPolicy);

    expect(series.segments.map((segment) => segment.length)).toEqual(segmentLengths);
    expect(series.isSparse).toBe(isSparse);
  },
);
