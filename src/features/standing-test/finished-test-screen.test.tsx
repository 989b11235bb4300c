import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';
import {
  fillField,
  pressButton,
  selectDate,
  selectRadio,
} from '../../../tests/support/user-actions';

async function openNewTestForm() {
  await renderApp();
  await pressButton('Standing test');
  await pressButton('Enter a finished test');
}

async function openEditForm() {
  await renderApp({ entries: [createStandingTestFixture([95])] });
  await pressButton(/^Standing test \+25 bpm/);
  await pressButton('Edit test');
}

test('shows the result of a test that was entered without the timer', async () => {
  await openNewTestForm();
  await fillField('Heart rate, Lying', '70');
  await fillField('Heart rate, 3 min', '104');

  await pressButton('Save');

  expect(screen.getByLabelText('+34 bpm at 3 min')).toBeOnTheScreen();
});

test('records why a test that was entered without the timer stopped', async () => {
  await openNewTestForm();
  await fillField('Heart rate, Lying', '70');
  await selectRadio('Fainted');

  await pressButton('Save');

  expect(screen.getByText(/^Fainted\. No reading/)).toBeOnTheScreen();
});

test('shows an inline error without the lying heart rate', async () => {
  await openNewTestForm();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the heart rate.');
});

test('recomputes the result after an edit', async () => {
  await openEditForm();
  await fillField('Heart rate, 1 min', '105');

  await pressButton('Save');

  expect(screen.getByLabelText('+35 bpm at 1 min')).toBeOnTheScreen();
});

test('shows the result of a test that moved to another day', async () => {
  await openEditForm();
  await selectDate('Date', '2027-01-08');

  await pressButton('Save');

  expect(screen.getByText(/^Yesterday, 8:00/)).toBeOnTheScreen();
});

test('returns to Today with one press on Done after an edit', async () => {
  await openEditForm();
  await selectDate('Date', '2027-01-08');
  await pressButton('Save');

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
