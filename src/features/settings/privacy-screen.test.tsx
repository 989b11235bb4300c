import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { pressButton, setSwitch } from '../../../tests/support/user-actions';

test('shows crash reports as off by default', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Privacy');

  expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked();
});

test('enables collection when the user opts in', async () => {
  const app = await renderApp({ url: '/privacy' });

  await setSwitch('Send crash reports', true);

  expect(app.services.crashReporter.isCollectionEnabled()).toBe(true);
});

test('has no switch in a build without crash reporting', async () => {
  await renderApp({
    url: '/privacy',
    arrange: (_stores, { crashReporter }) =>
      crashReporter.state.updateValue({ isAvailable: false }),
  });

  expect(screen.queryByRole('switch')).toBeNull();
});

test('opens before onboarding, for the Health Connect permission dialog', async () => {
  await renderApp({ url: '/privacy', isOnboarded: false });

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('leads to the notice when it is left before onboarding', async () => {
  await renderApp({ url: '/privacy', isOnboarded: false });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
