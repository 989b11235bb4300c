import { defineScreenState } from '../support/define-screen-state';

defineScreenState('settings', { sampleDayCount: 7, path: '/settings' });
defineScreenState('settings-medications', { sampleDayCount: 7, path: '/medications' });
defineScreenState('settings-medications-empty', { sampleDayCount: 0, path: '/medications' });
defineScreenState(
  'settings-medication-editor',
  { sampleDayCount: 7, path: '/medications' },
  (app) => app.pressButton(/^Midodrine/),
);
defineScreenState('settings-presets-empty', { sampleDayCount: 0, path: '/presets' });
defineScreenState('settings-preset-editor', { sampleDayCount: 7, path: '/presets' }, (app) =>
  app.pressButton(/^Electrolyte/),
);
defineScreenState('settings-targets', { sampleDayCount: 7, path: '/targets' });
defineScreenState('settings-privacy', { sampleDayCount: 0, path: '/privacy' });
defineScreenState('settings-notice', { sampleDayCount: 0, path: '/notice' });
defineScreenState('settings-erase', { sampleDayCount: 0, path: '/erase' }, (app) =>
  app.pressButton('Erase everything'),
);

defineScreenState('settings-symptoms', { sampleDayCount: 0, path: '/symptoms' }, async (app) => {
  await app.pressButton('Nausea');
  await app.pressButton('Archive');
});
