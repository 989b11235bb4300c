import { act, screen } from '@testing-library/react-native';

import {
  connectHealth,
  createSampleFixture,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { advanceClock, settleApp } from '../../../tests/support/settle-app';
import { pressButton } from '../../../tests/support/user-actions';

const DENIED_ON_ANDROID = { providerName: 'Health Connect', isReadAllowed: false };

function renderDisconnected(deviceState = {}) {
  return renderApp({
    url: '/settings',
    arrange: (_stores, { health }) => health.state.updateValue(deviceState),
  });
}

/** `launchState` applies after a first sync under `deviceState`. */
function renderConnected(deviceState = {}, launchState = {}) {
  return renderApp({
    url: '/settings',
    arrange: async (stores, services) => {
      services.health.addSamples([createSampleFixture('hrv')]);
      await connectHealth(stores, services, deviceState);
      services.health.state.updateValue(launchState);
    },
  });
}

async function disconnectHealth(app) {
  await pressButton(/^Connection/);
  await pressButton('Disconnect');
  await app.pressDialogButton('Disconnect');
}

describe('status', () => {
  test('is hidden without a health store', async () => {
    await renderDisconnected({ availability: 'unavailable' });

    expect(screen.queryByText('Apple Health')).toBeNull();
  });

  test('leads to the installation of a provider that needs an update', async () => {
    const app = await renderDisconnected({
      providerName: 'Health Connect',
      availability: 'updateRequired',
    });

    await pressButton('Get Health Connect');

    expect(app.services.lifecycle.state.value.isSystemSettingsOpen).toBe(true);
  });

  test('shows the time of the sync that follows a connection', async () => {
    const app = await renderDisconnected();
    await pressButton('Connect Apple Health');

    await act(() => app.services.health.answerPrompt(true));
    await settleApp();

    expect(screen.getByText('Synced 9:41 AM')).toBeOnTheScreen();
  });

  test('marks the button as busy during a sync', async () => {
    await renderConnected({}, { readDelayMs: 5000 });

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeBusy();
  });

  test('shows a failure toast 20 s after "Sync now"', async () => {
    const app = await renderConnected();
    await act(() => app.services.health.state.updateValue({ readDelayMs: 25_000 }));
    await pressButton('Sync now');

    await advanceClock(20_000);

    expect(screen.getByText('Sync failed, try later')).toBeOnTheScreen();
  });

  test('keeps the time of the last sync beside a failure', async () => {
    await renderConnected({}, { readDelayMs: 25_000 });

    await advanceClock(20_000);

    expect(screen.getByText('Sync failed, try later\nLast sync 9:41 AM')).toBeOnTheScreen();
  });
});

describe('banner', () => {
  test.each([
    ['Health access is off', DENIED_ON_ANDROID],
    ['Health access may be off', { isReadAllowed: false }],
    ['Sharing your readings is off', { isWriteAllowed: false }],
  ])('says "%s" for %j', async (expectedTitle, deviceState) => {
    await renderConnected(deviceState);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is hidden once data has been returned', async () => {
    await renderConnected();

    expect(screen.queryByText(/^Health access/)).toBeNull();
  });

  test('disappears when the user returns after allowing access', async () => {
    const app = await renderConnected(DENIED_ON_ANDROID);
    await pressButton('Open Health Connect');
    await act(() => app.services.health.state.updateValue({ isReadAllowed: true }));

    await app.resumeApp();

    expect(screen.queryByText('Health access is off')).toBeNull();
  });

  test('shows the system prompt again on a new phone', async () => {
    const app = await renderConnected({}, { isPromptAnswered: false });

    await pressButton('Allow access');

    expect(app.services.health.promptState.value.isOpen).toBe(true);
  });
});

describe('disconnection', () => {
  test('returns to Settings with the status "Not connected"', async () => {
    const app = await renderConnected();

    await disconnectHealth(app);

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  test('keeps the imported entries and imports no more', async () => {
    const app = await renderConnected();
    await disconnectHealth(app);
    app.services.health.addSamples([createSampleFixture('vo2')]);

    await app.resumeApp();

    expect(listAllEntries(app.stores)).toMatchObject([{ hrv: 42 }]);
  });
});
