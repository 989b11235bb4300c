import { screen } from '@testing-library/react-native';

import { createEntryFixture, FATIGUE_ID } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { createJanuaryTimestamp, createVitalsFixture } from '../../../tests/support/trend-fixtures';
import { fillField, openTab, pressButton, selectRadio } from '../../../tests/support/user-actions';
import { MS_PER_DAY } from '../../domain/time/duration';

const HEART_RATE_ENTRIES = [
  createVitalsFixture({ heartRate: 60, position: 'lying' }, 1),
  createVitalsFixture({ heartRate: 100, position: 'standing' }, 7),
  createVitalsFixture({ heartRate: 110, position: 'standing' }, 8),
];

function renderTrends(entries = HEART_RATE_ENTRIES, arrange = undefined) {
  return renderApp({ url: '/trends', entries, arrange });
}

function getSummary(seriesName) {
  return screen.getByRole('group', { name: new RegExp(`^${seriesName}:`) });
}

function getChart(title) {
  return screen.getByRole('img', { name: new RegExp(`^${title} chart`), hidden: true });
}

async function saveHeartRate(heartRateText) {
  await fillField('Heart rate, bpm', heartRateText);
  await pressButton('Save');
}

test('shows the average, minimum, maximum and days logged', async () => {
  await renderTrends();

  expect(getSummary('Heart rate')).toHaveTextContent('Average90Min60Max110Days logged3');
});

test('describes a chart to a screen reader', async () => {
  await renderTrends();

  expect(getChart('Heart rate')).toHaveAccessibleName(
    'Heart rate chart, Dec 11 to Jan 9. Heart rate: average 90 bpm, min 60, max 110, 3 days logged. Starts at 60 bpm on Jan 1 and ends at 110 bpm on Jan 8.',
  );
});

test('limits the charts to the selected range', async () => {
  await renderTrends();

  await selectRadio('7 days');

  expect(getSummary('Heart rate')).toHaveAccessibleName(/average 105 bpm/);
});

test('moves the range forward on a new day', async () => {
  const app = await renderTrends();

  await app.resumeApp(MS_PER_DAY);

  expect(getChart('Heart rate')).toHaveAccessibleName(/Dec 12 to Jan 10/);
});

test('filters heart rate by position', async () => {
  await renderTrends();

  await pressButton('All positions, filter by position');
  await selectRadio('Standing');

  expect(getSummary('Heart rate')).toHaveAccessibleName(/average 105 bpm/);
});

test('keeps the position filter reachable if a position has too few readings', async () => {
  await renderTrends();

  await pressButton('All positions, filter by position');
  await selectRadio('Sitting');

  expect(screen.getByRole('button', { name: 'Sitting, filter by position' })).toBeOnTheScreen();
});

test('charts the selected symptom', async () => {
  await renderTrends([
    createEntryFixture('symptom', { severity: 9 }),
    createEntryFixture('symptom', { symptomId: FATIGUE_ID, severity: 2 }),
    createEntryFixture('symptom', { symptomId: FATIGUE_ID, severity: 3 }),
  ]);

  await pressButton('Dizziness, choose a symptom');
  await selectRadio('Fatigue');

  expect(getSummary('Fatigue')).toHaveAccessibleName(/average 2.5 of 10/);
});

test('labels the target line in the user’s unit', async () => {
  const entries = [8, 9].map((dayOfMonth) =>
    createEntryFixture('intake', { fluidMl: 500, occurredAt: createJanuaryTimestamp(dayOfMonth) }),
  );

  await renderTrends(entries, ({ settings }) =>
    settings.updateSettings({ fluidUnit: 'oz', fluidTargetMl: 2957 }),
  );

  expect(screen.getByText('Target 100 oz')).toBeOnTheScreen();
});

describe('an unfinished daily total', () => {
  const entries = [
    createEntryFixture('intake', { fluidMl: 2000, occurredAt: createJanuaryTimestamp(7) }),
    createEntryFixture('intake', { fluidMl: 3000, occurredAt: createJanuaryTimestamp(8) }),
    createEntryFixture('intake', { fluidMl: 250, occurredAt: createJanuaryTimestamp(9) }),
  ];

  test('is excluded from the summary', async () => {
    await renderTrends(entries);

    expect(getSummary('Fluid')).toHaveAccessibleName(/average 2500 ml, min 2000/);
  });

  test('is explained below the summary', async () => {
    await renderTrends(entries);

    expect(screen.getByText('Today’s total is counted once the day is over.')).toBeOnTheScreen();
  });
});

describe('not enough data', () => {
  test('shows the empty state for an empty journal', async () => {
    await renderTrends([]);

    expect(screen.getByRole('heading', { name: 'Nothing to chart yet' })).toBeOnTheScreen();
  });

  test('draws the chart after the second reading is logged from the card', async () => {
    await renderTrends([createVitalsFixture({ heartRate: 70 })]);

    await pressButton('Log Heart rate');
    await saveHeartRate('90');

    expect(getChart('Heart rate')).toHaveAccessibleName(/average 80 bpm/);
  });

  test('preselects the symptom of the card in the form', async () => {
    await renderTrends([]);

    await pressButton('Log Dizziness');

    expect(screen.getByRole('radio', { name: 'Dizziness' })).toBeChecked();
  });

  test('opens the vitals form with the VO₂ max field visible', async () => {
    await renderTrends([]);

    await pressButton('Log VO₂ max');

    expect(screen.getByLabelText('VO₂ max, ml/kg/min')).toBeOnTheScreen();
  });
});

describe('a save while Trends is a hidden tab', () => {
  async function openVitalsFormOnToday() {
    const app = await renderTrends();
    await openTab('Today');
    await pressButton('Vitals');
    return app;
  }

  test('does not recompute the trends', async () => {
    const app = await openVitalsFormOnToday();
    const computeTrends = jest.spyOn(app.stores.trends, 'computeTrends');

    await saveHeartRate('130');

    expect(computeTrends).not.toHaveBeenCalled();
  });

  test('does not re-render the chart', async () => {
    await openVitalsFormOnToday();
    // ChartPlot creates a new style object on each render.
    const previousStyle = getChart('Heart rate').props.style;

    await saveHeartRate('130');

    expect(getChart('Heart rate').props.style).toBe(previousStyle);
  });

  test('appears in the chart on return to the tab', async () => {
    await openVitalsFormOnToday();
    await saveHeartRate('130');

    await openTab('Trends');

    expect(getSummary('Heart rate')).toHaveAccessibleName(/max 130/);
  });
});
