import { screen } from '@testing-library/react-native';

import {
  createCheckInFixture,
  createNumberedSymptoms,
  createRatings,
  createSymptomFixture,
  YESTERDAY,
} from '../support/check-in-fixtures';
import { TODAY } from '../support/entry-fixtures';
import { renderApp } from '../support/render-app';
import { pressButton, selectRadio } from '../support/user-actions';

const SEVERITIES = {
  Dizziness: 6,
  Fatigue: 8,
  Palpitations: 2,
  'Brain fog': 4,
  Headache: 0,
  Nausea: 10,
};

describe('tap counts from Today', () => {
  test('logs an unchanged day in 3 taps', async () => {
    const app = await renderApp({ entries: [createCheckInFixture(YESTERDAY, SEVERITIES)] });

    await pressButton('Daily check-in');
    await pressButton('Same as last time');
    await pressButton('Save');

    expect(app.stores.journal.getEntries(TODAY)).toMatchObject([
      { kind: 'dailyCheckIn', symptomRatings: createRatings(SEVERITIES) },
    ]);
  });

  test('logs six new ratings in 8 taps', async () => {
    const app = await renderApp();

    await pressButton('Daily check-in');
    await selectRadio('6 of 10, Dizziness');
    await selectRadio('8 of 10, Fatigue');
    await selectRadio('2 of 10, Palpitations');
    await selectRadio('4 of 10, Brain fog');
    await selectRadio('0 of 10, Headache');
    await selectRadio('10 of 10, Nausea');
    await pressButton('Save');

    expect(app.stores.checkIns.findCheckIn(TODAY).symptomRatings).toEqual(
      createRatings(SEVERITIES),
    );
  });

  test('logs an episode in 3 taps', async () => {
    await renderApp();

    await pressButton('Episode');
    await selectRadio('Racing heart');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Racing heart, 9:41 AM' })).toBeOnTheScreen();
  });
});

describe('symptom lists', () => {
  test('saves pacing alone with 0 active symptoms', async () => {
    await renderApp({ arrange: ({ symptoms }) => symptoms.setValue([]) });

    await pressButton('Daily check-in');
    await selectRadio('2 of 3, Physical effort');
    await pressButton('Save');

    expect(screen.getByText('Physical effort 2/3')).toBeOnTheScreen();
  });

  test('rates 30 active symptoms in 3 taps', async () => {
    await renderApp({ arrange: ({ symptoms }) => symptoms.setValue(createNumberedSymptoms(30)) });

    await pressButton('Daily check-in');
    await pressButton('No symptoms');
    await pressButton('Save');

    expect(screen.getByText('No symptoms (30 rated)')).toBeOnTheScreen();
  });

  test('does not copy a symptom that was archived since the last check-in', async () => {
    const app = await renderApp({
      entries: [createCheckInFixture(YESTERDAY, { Fatigue: 8, Nausea: 4 })],
      arrange: ({ symptoms }) => symptoms.saveItem(createSymptomFixture('Nausea', true)),
    });

    await pressButton('Daily check-in');
    await pressButton('Same as last time');
    await pressButton('Save');

    expect(app.stores.checkIns.findCheckIn(TODAY).symptomRatings).toEqual(
      createRatings({ Fatigue: 8 }),
    );
  });
});
