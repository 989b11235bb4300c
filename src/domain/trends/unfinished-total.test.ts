import { buildStepsChart } from './total-charts';
import { detachUnfinishedTotal } from './unfinished-total';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { TODAY } from '../../../tests/support/entry-fixtures';
import { WEEK_RANGE } from '../../../tests/support/trend-fixtures';
import { layoutChart } from '../charts/chart-layout';

/** The keys are days of January 2027. Today is the 9th. */
function buildChart(stepCountsByDay) {
  const stepTotals = Object.entries(stepCountsByDay).map(([dayOfMonth, stepCount]) => ({
    date: `2027-01-0${dayOfMonth}`,
    stepCount,
  }));
  return detachUnfinishedTotal(buildStepsChart(stepTotals, WEEK_RANGE), TODAY);
}

test('summarizes the finished days only', () => {
  const [series] = buildChart({ 7: 2000, 8: 3000, 9: 100 }).seriesList;

  expect(series.summary).toMatchObject({ average: 2500, min: 2000, loggedDayCount: 2 });
});

test('plots the total of today as a separate segment', () => {
  const [series] = buildChart({ 7: 2000, 8: 3000, 9: 100 }).seriesList;

  expect(series.segments).toMatchObject([[{ value: 2000 }, { value: 3000 }], [{ value: 100 }]]);
});

test('summarizes today as well if there is only one finished day', () => {
  const [series] = buildChart({ 8: 3000, 9: 1000 }).seriesList;

  expect(series.summary).toMatchObject({ average: 2000, loggedDayCount: 2 });
});

test('summarizes every day if today has no total', () => {
  const [series] = buildChart({ 6: 1000, 7: 2000, 8: 3000 }).seriesList;

  expect(series.summary).toMatchObject({ average: 2000, loggedDayCount: 3 });
});

test('extends the value axis to a detached total above the maximum', () => {
  const chart = buildChart({ 7: 2000, 8: 3000, 9: 8000 });

  const { valueTicks } = layoutChart(chart, { width: 320, height: 150, fontSize: 12 }, US_LOCALE);

  expect(valueTicks.at(-1).label).toBe('8000');
});
