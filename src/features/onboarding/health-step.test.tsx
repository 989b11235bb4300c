import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { settleApp } from '../../../tests/support/settle-app';
import { pressButton } from '../../../tests/support/user-actions';

async function acceptNotice(deviceState = {}) {
  const app = await renderApp({
    isOnboarded: false,
    arrange: (_stores, { health }) => health.state.updateValue(deviceState),
  });
  await pressButton('I understand');
  return app;
}

test('is hidden without a health store', async () => {
  await acceptNotice({ availability: 'unavailable' });

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText(/Apple Health/)).toBeNull();
});

test('continues without a connection on "Not now"', async () => {
  const app = await acceptNotice();

  await pressButton('Not now');

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  expect(app.stores.health.isConnected).toBe(false);
});

test.each([true, false])(
  'continues before the first sync ends if the prompt’s answer is %p',
  async (isAllowed) => {
    const app = await acceptNotice({ readDelayMs: 15_000 });
    await pressButton('Connect Apple Health');

    await act(() => app.services.health.answerPrompt(isAllowed));
    await settleApp();

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  },
);

test('stays and shows an error if the request fails', async () => {
  const app = await acceptNotice();
  jest.spyOn(app.services.health, 'requestAccess').mockRejectedValue(new Error('Request failed'));

  await pressButton('Connect Apple Health');

  expect(screen.getByText('Couldn’t connect to Apple Health. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});
