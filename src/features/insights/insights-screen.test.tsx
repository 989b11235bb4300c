import { fireEvent, screen } from '@testing-library/react-native';

import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import {
  createDailyEntries,
  createDelayedFatigueEntries,
  createIdenticalDays,
  createRandomValues,
} from '../../../tests/support/insights-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';
import { MS_PER_DAY } from '../../domain/time/duration';

const PATTERN_SENTENCE = 'Fatigue was higher 2 days after unpaced exercise';

function renderInsights(entries) {
  return renderApp({ url: '/insights', entries });
}

function createUnrelatedEntries() {
  const severities = createRandomValues(1, 6);
  return [
    ...createDailyEntries('symptom', 40, (dayIndex) => ({ severity: severities[dayIndex] })),
    ...createDailyEntries('intake', 40, (dayIndex) => ({ fluidMl: 1000 + 500 * (dayIndex % 4) })),
  ];
}

describe('opening Insights from Trends', () => {
  test('shows progress before the analysis runs', async () => {
    await renderApp({ url: '/trends' });

    await fireEvent.press(screen.getByRole('button', { name: /^Insights/ }));

    expect(screen.getByRole('progressbar', { name: /^Looking through/ })).toBeOnTheScreen();
  });

  test('recovers from a failed read on retry', async () => {
    const { services } = await renderApp({ url: '/trends' });
    services.keyValueStore.setUnreadable(true);
    await pressButton(/^Insights/);
    services.keyValueStore.setUnreadable(false);

    await pressButton('Try again');

    expect(screen.getByText('At least 30 more days needed')).toBeOnTheScreen();
  });
});

describe('a pattern card', () => {
  beforeEach(() => renderInsights(createDelayedFatigueEntries()));

  test('has a sentence', () => {
    expect(screen.getByRole('heading', { name: PATTERN_SENTENCE })).toBeOnTheScreen();
  });

  test('has the mean and day count of both groups', () => {
    expect(
      screen.getByLabelText(/^After unpaced exercise, 18 days, \d\.\d of 10$/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Other days, 70 days, \d\.\d of 10$/)).toBeOnTheScreen();
  });

  test('has an interval', () => {
    expect(screen.getByText(/^Likely 3\.\d to 4\.\d points higher$/)).toBeOnTheScreen();
  });

  test('links to a list of its days', async () => {
    await pressButton(/^See the days/);

    expect(screen.getAllByRole('button', { name: /Fatigue \d of 10/ })).toHaveLength(18);
  });

  test('links to the days of the other group', async () => {
    await pressButton(/^See the days/);

    await selectRadio('Other days');

    expect(screen.getAllByRole('button', { name: /Fatigue \d of 10/ })).toHaveLength(70);
  });

  test('links to the entries of both the outcome day and the factor day', async () => {
    await pressButton(/^See the days/);

    await pressButton(/^Wed, Jan 6/);

    expect(screen.getByText('Paced')).toBeOnTheScreen();
    expect(screen.getByText('2 days earlier · Mon, Jan 4')).toBeOnTheScreen();
    expect(screen.getByText('Not paced')).toBeOnTheScreen();
  });
});

test('updates a listed day after its entry is edited', async () => {
  await renderInsights(createDelayedFatigueEntries());
  await pressButton(/^See the days/);
  await pressButton(/^Wed, Jan 6/);
  await pressButton(/^Fatigue, [678] of 10/);
  await selectRadio(/^10 of 10/);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Wed, Jan 6, Fatigue 10 of 10/ })).toBeOnTheScreen();
});

test('lists an outcome with too few days as not compared', async () => {
  await renderInsights([...createUnrelatedEntries(), ...createDailyEntries('dailyCheckIn', 5)]);

  await pressButton('See what was compared');

  expect(screen.getByText('Crash days').parent).toHaveTextContent(/At least 25 more days needed/);
});

test('says how many more days are needed', async () => {
  await renderInsights(createIdenticalDays(12));

  expect(screen.getByText('At least 18 more days needed')).toBeOnTheScreen();
});

test('counts a day that ends while the screen is open', async () => {
  const app = await renderInsights([createEntryFixture('dailyCheckIn', { sleepQuality: 1 })]);

  await app.resumeApp(MS_PER_DAY);

  expect(screen.getByText('1 of 30 days so far')).toBeOnTheScreen();
});

test('explains that identical days cannot be compared', async () => {
  await renderInsights(createIdenticalDays(40));

  expect(screen.getByText(/^Your days are too alike/)).toBeOnTheScreen();
});

describe('a journal of symptom entries only', () => {
  beforeEach(() => renderInsights(createDailyEntries('symptom', 40)));

  test('states that a factor is missing', () => {
    expect(screen.getByRole('heading', { name: 'Nothing to compare with yet' })).toBeOnTheScreen();
  });

  test('links to the check-in', async () => {
    await pressButton(/^Open the daily check-in/);

    expect(screen.getByRole('heading', { name: 'Daily check-in' })).toBeOnTheScreen();
  });
});

test.each([
  [5, 1],
  [6, 0],
])('with check-ins on %i of 10 days, shows %i check-in links', async (dayCount, expectedCount) => {
  await renderInsights([
    ...createIdenticalDays(10),
    ...createDailyEntries('dailyCheckIn', dayCount),
  ]);

  expect(screen.queryAllByText('Open the daily check-in')).toHaveLength(expectedCount);
});

test('shows "No clear pattern yet" for unrelated series', async () => {
  await renderInsights(createUnrelatedEntries());

  expect(screen.getByRole('heading', { name: 'No clear pattern yet' })).toBeOnTheScreen();
});

test('lists the outcomes that a factor was compared with', async () => {
  await renderInsights(createUnrelatedEntries());

  await pressButton('See what was compared');

  expect(screen.getByText('With Dizziness')).toBeOnTheScreen();
});

test('compares the weeks from the first week', async () => {
  await renderInsights(createDailyEntries('symptom', 3));

  expect(
    screen.getByLabelText('Dizziness. Last week, Not logged. This week, 6.0 of 10, 3 days logged'),
  ).toBeOnTheScreen();
});

test('counts the triggers of a symptom', async () => {
  await renderInsights(createDailyEntries('symptom', 3, () => ({ triggerTags: ['Heat'] })));

  expect(screen.getByLabelText('Dizziness, 3 entries, 3 with Heat')).toBeOnTheScreen();
});

test('counts symptom entries by time of day', async () => {
  await renderInsights([createEntryFixture('symptom')]);

  expect(
    screen.getByLabelText('Dizziness, Morning 1, Afternoon 0, Evening 0, Night 0'),
  ).toBeOnTheScreen();
});

test('opens the explanation of the method', async () => {
  await renderInsights([]);

  await pressButton('How insights work');

  expect(screen.getByText('Up to two days later')).toBeOnTheScreen();
});

test('leads back to Insights from a pattern that no longer exists', async () => {
  await renderApp({ url: '/insights/days?patternId=unknown' });

  await pressButton('Open Insights');

  expect(screen.getByText('Patterns in your journal')).toBeOnTheScreen();
});
