import { screen } from '@testing-library/react-native';

import { createEntryFixture, DIZZINESS_ID } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';

async function openResult(...entries) {
  const app = await renderApp({ entries });
  await pressButton(/^Standing test.*70 lying/);
  return app;
}

test('lists each reading with its pulse pressure', async () => {
  const reading = { heartRate: 95, systolic: 104, diastolic: 78, elapsedSeconds: 68 };

  await openResult(createStandingTestFixture([reading]));

  expect(
    screen.getByLabelText(
      'Time 1 min, at 1:08. Heart rate 95, +25. Blood pressure 104/78. Pulse pressure 26',
    ),
  ).toBeOnTheScreen();
});

test('describes the chart to a screen reader', async () => {
  await openResult(createStandingTestFixture([95, 104]));

  expect(
    screen.getByRole('img', { name: 'Heart rate in bpm: Lying 70, 1 min 95, 3 min 104' }),
  ).toBeOnTheScreen();
});

test('shows no rise without standing readings', async () => {
  await openResult(createStandingTestFixture([]));

  expect(screen.getByText('No standing readings')).toBeOnTheScreen();
  expect(screen.queryByText('Maximum heart-rate rise')).toBeNull();
});

test('says that the result is not a diagnosis', async () => {
  await openResult(createStandingTestFixture([95]));

  expect(screen.getByText('These are your measurements, not a diagnosis.')).toBeOnTheScreen();
});

test('opens an earlier test from the comparison', async () => {
  const earlierTest = createStandingTestFixture([111], { occurredAt: '2027-01-02T08:00:00-08:00' });
  await openResult(createStandingTestFixture([95]), earlierTest);

  await pressButton(/^Jan 2/);

  expect(screen.getByLabelText('+41 bpm at 1 min')).toBeOnTheScreen();
});

test('restores a deleted test on undo', async () => {
  const app = await openResult(createStandingTestFixture([95]));
  await pressButton('Delete');
  await app.pressDialogButton('Delete');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Standing test \+25 bpm/ })).toBeOnTheScreen();
});

test('is found in History by a symptom of one of its readings', async () => {
  const matchingTest = createStandingTestFixture([{ heartRate: 95, symptomIds: [DIZZINESS_ID] }]);
  await renderApp({ url: '/history', entries: [matchingTest, createEntryFixture('standingTest')] });

  await pressButton('Symptom, filter by symptom');
  await selectRadio('Dizziness');

  expect(screen.getByRole('button', { name: /^Standing test/ })).toHaveTextContent(/\+25 bpm/);
});

test('explains that an unknown test is missing', async () => {
  await renderApp({ url: '/standing-test/result?date=2027-01-09&id=unknown' });

  expect(screen.getByRole('heading', { name: 'This test isn’t here' })).toBeOnTheScreen();
});
