import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';

test('saves mood and energy', async () => {
  await renderApp();
  await pressButton('Mood');
  await selectRadio('4 of 5, Good');
  await selectRadio('2 of 5, A little');

  await pressButton('Save');

  expect(screen.getByText('Mood 4/5 · Energy 2/5')).toBeOnTheScreen();
});

test('requires at least one rating', async () => {
  await renderApp();
  await pressButton('Mood');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose your mood, your energy or both.');
});
