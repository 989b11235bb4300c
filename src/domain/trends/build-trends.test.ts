import { buildTrends } from './build-trends';
import { hasEnoughData } from './trend-chart';
import {
  createEntryFixture,
  DIZZINESS_ID,
  FATIGUE_ID,
} from '../../../tests/support/entry-fixtures';
import {
  createJanuaryTimestamp,
  createVitalsFixture,
  WEEK_RANGE,
} from '../../../tests/support/trend-fixtures';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { DEFAULT_SYMPTOMS } from '../symptoms/symptom';

const DEFAULT_INPUT = {
  entries: [],
  stepTotals: [],
  range: WEEK_RANGE,
  settings: DEFAULT_SETTINGS,
  symptom: DEFAULT_SYMPTOMS[0],
};

function listTrendIds(input) {
  return buildTrends({ ...DEFAULT_INPUT, ...input }).map((trend) => trend.id);
}

function buildCharts(trendId, input) {
  return buildTrends({ ...DEFAULT_INPUT, ...input }).find((trend) => trend.id === trendId).charts;
}

/** Returns the plotted values by series name. */
function buildValues(trendId, input) {
  const seriesList = buildCharts(trendId, input).flatMap((chart) => chart.seriesList);
  return Object.fromEntries(
    seriesList.map(({ name, points }) => [name, points.map((point) => point.value)]),
  );
}

test('omits the optional trends of an empty journal', () => {
  expect(listTrendIds({})).toEqual([
    'heartRate',
    'symptom',
    'bloodPressure',
    'fluid',
    'salt',
    'mood',
    'sdnn',
    'vo2',
  ]);
});

describe('heart rate', () => {
  const entries = [
    createVitalsFixture({ heartRate: 70, position: 'lying' }, 4),
    createVitalsFixture({ heartRate: 110, position: 'standing' }, 5),
    createVitalsFixture({ heartRate: 85 }, 6),
    createVitalsFixture({ restingHeartRate: 58, source: 'health' }, 7),
  ];

  test('includes every position by default', () => {
    expect(buildValues('heartRate', { entries })).toEqual({ 'Heart rate': [70, 110, 85] });
  });

  test('filters by position', () => {
    expect(buildValues('heartRate', { entries, position: 'standing' })).toEqual({
      'Heart rate': [110],
    });
  });

  test('charts the imported resting heart rate separately', () => {
    expect(buildValues('restingHeartRate', { entries })).toEqual({ 'Resting heart rate': [58] });
  });
});

describe('blood pressure', () => {
  const entries = [createVitalsFixture({ systolic: 118, diastolic: 76 })];

  test('has a systolic and a diastolic series', () => {
    expect(buildValues('bloodPressure', { entries })).toEqual({ Systolic: [118], Diastolic: [76] });
  });

  test('counts one reading of two numbers as not enough data', () => {
    expect(hasEnoughData(buildCharts('bloodPressure', { entries })[0])).toBe(false);
  });
});

describe('symptom severity', () => {
  const entriesWithGap = [
    createEntryFixture('symptom', { severity: 2, occurredAt: createJanuaryTimestamp(3) }),
    createEntryFixture('symptom', { severity: 4, occurredAt: createJanuaryTimestamp(4) }),
    createEntryFixture('symptom', { severity: 9, occurredAt: createJanuaryTimestamp(9) }),
  ];

  test('leaves a gap between days 2 and 7', () => {
    const [series] = buildCharts('symptom', { entries: entriesWithGap })[0].seriesList;

    expect(series.segments).toMatchObject([[{ value: 2 }, { value: 4 }], [{ value: 9 }]]);
  });

  test('does not count unlogged days as zeros', () => {
    const [series] = buildCharts('symptom', { entries: entriesWithGap })[0].seriesList;

    expect(series.summary).toMatchObject({ average: 5, loggedDayCount: 3 });
  });

  test('includes a check-in rating of 0 for the selected symptom', () => {
    const symptomRatings = [
      { symptomId: DIZZINESS_ID, severity: 0 },
      { symptomId: FATIGUE_ID, severity: 7 },
    ];
    const entries = [createEntryFixture('dailyCheckIn', { symptomRatings })];

    expect(buildValues('symptom', { entries })).toEqual({ Dizziness: [0] });
  });
});

describe('salt and fluid', () => {
  const entries = [
    createEntryFixture('intake', { sodiumMg: 1200 }),
    createEntryFixture('intake', { sodiumMg: 800 }),
    createEntryFixture('intake', { fluidMl: 2957, occurredAt: createJanuaryTimestamp(8) }),
  ];

  test('plots daily totals, without a zero for a day that has only fluid', () => {
    expect(buildValues('salt', { entries })).toEqual({ 'Salt (sodium)': [2000] });
  });

  test('counts two entries on one day as not enough data', () => {
    expect(hasEnoughData(buildCharts('salt', { entries })[0])).toBe(false);
  });

  test.each([
    ['salt', { saltUnit: 'gSalt', sodiumTargetMg: 4000 }, { unit: 'g', target: 10 }, 5],
    ['fluid', { fluidUnit: 'oz', fluidTargetMl: 2957 }, { unit: 'oz', target: 100 }, 100],
  ])('converts %s to the user’s unit', (trendId, preferences, expectedFields, expectedTotal) => {
    const settings = { ...DEFAULT_SETTINGS, ...preferences };

    const [chart] = buildCharts(trendId, { entries, settings });

    expect(chart).toMatchObject({
      ...expectedFields,
      seriesList: [{ points: [{ value: expectedTotal }] }],
    });
  });

  test('has no target line for a target of 0', () => {
    expect(buildCharts('fluid', { entries })[0].target).toBeUndefined();
  });
});

test('charts mood and energy as separate series', () => {
  const entries = [createEntryFixture('mood', { mood: 4, energy: 2 })];

  expect(buildValues('mood', { entries })).toEqual({ Mood: [4], Energy: [2] });
});

test('never mixes HRV methods in one series', () => {
  const entries = [
    createVitalsFixture({ hrv: 42, hrvMethod: 'sdnn' }),
    createVitalsFixture({ hrv: 28, hrvMethod: 'rmssd' }),
  ];

  expect(buildValues('sdnn', { entries })).toEqual({ 'HRV (SDNN)': [42] });
  expect(buildValues('rmssd', { entries })).toEqual({ 'HRV (RMSSD)': [28] });
});

test('omits an HRV method without readings if the other has some', () => {
  const entries = [createVitalsFixture({ hrv: 28, hrvMethod: 'rmssd' })];

  expect(listTrendIds({ entries })).not.toContain('sdnn');
});

test('totals exercise minutes and averages only the recorded tolerances', () => {
  const entries = [
    createEntryFixture('exercise', { durationMinutes: 10, tolerance: 2 }),
    createEntryFixture('exercise', { durationMinutes: 15, tolerance: 5 }),
    createEntryFixture('exercise', { durationMinutes: 20, source: 'health' }),
  ];

  expect(buildValues('exercise', { entries })).toEqual({ Exercise: [45], Tolerance: [3.5] });
});

test('charts daily step totals', () => {
  const stepTotals = [{ date: '2027-01-08', stepCount: 3200 }];

  expect(buildValues('steps', { stepTotals })).toEqual({ Steps: [3200] });
});

test('charts the maximum rise of each standing test that has a standing reading', () => {
  const readings = [
    { minute: 1, heartRate: 95, symptomIds: [] },
    { minute: 3, heartRate: 104, symptomIds: [] },
  ];
  const entries = [
    createEntryFixture('standingTest', { readings }),
    createEntryFixture('standingTest'),
  ];

  expect(buildValues('standingRise', { entries })).toEqual({ 'Standing test rise': [34] });
});
