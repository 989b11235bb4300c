import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';

test('keeps the selected theme after a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await selectRadio('Dark');

  await app.restartApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({ color: '#E3EEEE' });
});

test('applies the selected theme to the system UI', async () => {
  const app = await renderApp({ url: '/settings' });

  await selectRadio('Dark');

  expect(app.services.appearance.state.value.theme).toBe('dark');
});

test('shows the medical notice', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Medical notice');

  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
});
