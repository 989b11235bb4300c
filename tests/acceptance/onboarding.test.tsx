import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { completeOnboarding } from '../support/user-actions';

const QUICK_ADD_PATTERN =
  /^(Symptom|Vitals|Standing test|Medication|Salt\/Fluid|Exercise|Mood|Note)$/;

test('check 1: declining health and notification access leads to an empty Today', async () => {
  await renderApp({ isOnboarded: false });

  await completeOnboarding();

  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: QUICK_ADD_PATTERN })).toHaveLength(8);
});

test.each(['/history', '/standing-test', '/report'])(
  'a deep link to %s shows the notice first',
  async (url) => {
    await renderApp({ url, isOnboarded: false });

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  },
);

test('does not repeat onboarding after a restart', async () => {
  const app = await renderApp({ isOnboarded: false });
  await completeOnboarding();

  await app.restartApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
