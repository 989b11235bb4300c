import type { AppDriver } from '../support/app-driver';
import { defineScreenState } from '../support/define-screen-state';

const ANDROID = { providerName: 'Health Connect' };
const CONNECTED_SETTINGS = { sampleDayCount: 7, path: '/settings' };

function createEmptySettingsOptions(health = {}) {
  return { sampleDayCount: 0, path: '/settings', fakeStates: { health } };
}

async function connectHealth(app: AppDriver, promptButtonName: string) {
  await app.pressButton(/^Connect /);
  await app.pressDialogButton(promptButtonName);
}

defineScreenState('health-onboarding', {}, (app) => app.pressButton('I understand'));

defineScreenState('health-today', { sampleDayCount: 7 });
defineScreenState('health-today-expanded', { sampleDayCount: 7 }, (app) =>
  app.pressButton(/^Apple Health, \d+ entries/),
);
defineScreenState('health-today-one-value', createEmptySettingsOptions(), async (app) => {
  await app.useDevPanel((panel) => panel.getByRole('button', { name: 'Add HRV sample' }).click());
  await connectHealth(app, 'Allow');
  await app.openTab('Today');
});
defineScreenState('health-today-first-sync', createEmptySettingsOptions(), async (app) => {
  await app.useDevPanel((panel) =>
    panel.getByRole('button', { name: 'Add watch history' }).click(),
  );
  await connectHealth(app, 'Allow');
  await app.openTab('Today');
});
defineScreenState('health-entry', { sampleDayCount: 7 }, async (app) => {
  await app.pressButton(/^Apple Health, \d+ entries/);
  await app.pressButton(/^HRV/);
});

defineScreenState('health-disconnected', createEmptySettingsOptions());
defineScreenState(
  'health-update-required',
  createEmptySettingsOptions({ ...ANDROID, availability: 'updateRequired' }),
);
defineScreenState('health-synced', CONNECTED_SETTINGS, (app) => app.pressButton('Sync now'));
defineScreenState('health-syncing', {
  ...CONNECTED_SETTINGS,
  fakeStates: { health: { readDelayMs: 25_000 } },
});
defineScreenState('health-partial', {
  ...CONNECTED_SETTINGS,
  fakeStates: { health: { failingTypes: ['hrv'] } },
});
defineScreenState(
  'health-failed',
  {
    ...CONNECTED_SETTINGS,
    fakeStates: {
      health: { failingTypes: ['restingHeartRate', 'hrv', 'vo2', 'ecgClass', 'workout', 'steps'] },
    },
  },
  (app) => app.pressButton('Sync now'),
);
defineScreenState('health-denied', createEmptySettingsOptions(ANDROID), (app) =>
  connectHealth(app, 'Don’t allow'),
);
defineScreenState('health-possibly-denied', createEmptySettingsOptions(), (app) =>
  connectHealth(app, 'Don’t allow'),
);

defineScreenState('health-connection', { sampleDayCount: 7, path: '/health' });
defineScreenState(
  'health-connection-write-denied',
  { sampleDayCount: 7, path: '/health', fakeStates: { health: ANDROID } },
  (app) => app.useDevPanel((panel) => panel.getByLabel('Writing allowed').uncheck()),
);
