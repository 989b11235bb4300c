import { screen } from '@testing-library/react-native';

import { answerPermissionPrompt } from '../../../tests/support/reminder-app';
import { renderApp } from '../../../tests/support/render-app';
import { pressButton } from '../../../tests/support/user-actions';

async function openNotificationStep() {
  const app = await renderApp({ isOnboarded: false });
  await pressButton('I understand');
  await pressButton('Not now');
  return app;
}

test.each([true, false])(
  'continues to Today after the prompt is answered with %s',
  async (isAllowed) => {
    const app = await openNotificationStep();
    await pressButton('Allow notifications');

    await answerPermissionPrompt(app, isAllowed);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  },
);

test('continues to Today without a prompt if skipped', async () => {
  const app = await openNotificationStep();

  await pressButton('Not now');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(app.services.notifications.promptState.value.openPrompt).toBeUndefined();
});

test('requests exact alarms after notifications are allowed', async () => {
  const app = await openNotificationStep();
  app.services.notifications.state.updateValue({ hasExactAlarmPermission: false });
  await pressButton('Allow notifications');

  await answerPermissionPrompt(app, true);

  expect(app.services.notifications.promptState.value.openPrompt).toBe('exactAlarms');
});
