import { screen } from '@testing-library/react-native';

import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';

test('saves activity, minutes, tolerance and pacing', async () => {
  await renderApp();
  await pressButton('Exercise');
  await selectRadio('Rowing');
  await selectRadio('15 minutes');
  await selectRadio(/^4 of 5/);
  await selectRadio('Paced');

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Rowing 15 min, Tolerance, 4 of 5, Paced, 9:41 AM' }),
  ).toBeOnTheScreen();
});

test('offers the last activity again', async () => {
  await renderApp({ entries: [createEntryFixture('exercise', { activity: 'Floor yoga' })] });

  await pressButton('Exercise');

  expect(screen.getByRole('radio', { name: 'Floor yoga' })).toBeChecked();
});

test('shows an error for each required field', async () => {
  await renderApp();
  await pressButton('Exercise');

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Choose an activity.',
    'Enter the duration.',
    'Choose how well you tolerated it.',
  ]);
});
