import { defineScreenState } from '../support/define-screen-state';

const LONGEST_NAME = 'Pyridostigmine bromide extended-release tablets (yellow box)';
const LONGEST_LABEL = 'After breakfast, with two glasses of tea';

function createLaunchOptions(path, notificationState = {}, sampleDayCount = 7) {
  const notifications = { permission: 'granted', ...notificationState };
  return { path, sampleDayCount, fakeStates: { notifications } };
}

async function fillScheduleOverLimit(app) {
  for (let index = 0; index < 8; index++) {
    await app.pressButton('Add a time');
    await app.page.getByLabel(`Time ${index + 2}`, { exact: true }).fill(`1${index}:00`);
  }
  await app.selectRadio('Some days');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']) {
    await app.toggleCheckbox(weekday);
  }
}

function resumeWithoutNotifications(app, resumeTime) {
  return app.page.evaluate((timestamp) => {
    const { clock, lifecycle, notifications } = window.preview.services;
    notifications.setPermission('blocked');
    clock.setTime(timestamp);
    lifecycle.returnToForeground();
  }, resumeTime);
}

defineScreenState('reminders', createLaunchOptions('/reminders'));
defineScreenState('reminders-empty', createLaunchOptions('/reminders', {}, 0));
defineScreenState(
  'reminders-requestable',
  createLaunchOptions('/reminders', { permission: 'requestable' }),
);
defineScreenState(
  'reminders-blocked',
  createLaunchOptions('/reminders', { permission: 'blocked' }),
);
defineScreenState(
  'reminders-failed',
  createLaunchOptions('/reminders', { isSchedulingFailing: true }),
);
defineScreenState(
  'reminders-inexact',
  createLaunchOptions('/reminders', { hasExactAlarmPermission: false }),
);

defineScreenState(
  'reminders-longest-text',
  createLaunchOptions('/reminders/edit', {}, 0),
  async (app) => {
    await app.pressButton('Add a medication');
    await app.fillField('Name', LONGEST_NAME);
    await app.pressButton('Add');
    await app.fillField('Label', LONGEST_LABEL);
    await app.pressButton('Save');
  },
);

defineScreenState('reminders-limit', createLaunchOptions('/reminders/edit'), async (app) => {
  await fillScheduleOverLimit(app);
  await app.getControl('switch', 'Remind me').click();
  await app.pressButton('Save');
  await app.getControl('switch', 'Medication reminder').click();
});

defineScreenState(
  'reminder-editor-new',
  createLaunchOptions('/reminders/edit', { permission: 'requestable' }, 0),
);
defineScreenState('reminder-editor-medication', createLaunchOptions('/reminders'), (app) =>
  app.pressButton(/^Daytime tablets/),
);
defineScreenState('reminder-editor-tracking', createLaunchOptions('/reminders'), (app) =>
  app.pressButton(/^Morning vitals/),
);
defineScreenState('reminder-editor-limit', createLaunchOptions('/reminders/edit'), async (app) => {
  await fillScheduleOverLimit(app);
  await app.pressButton('Save');
});

defineScreenState('dose-due', createLaunchOptions('/'));
defineScreenState(
  'dose-due-many',
  { ...createLaunchOptions('/'), startTime: '2027-01-09T06:00:00-08:00' },
  (app) => resumeWithoutNotifications(app, '2027-01-09T07:45:00-08:00'),
);
defineScreenState('dose-logged', createLaunchOptions('/'), (app) => app.pressButton(/^Taken, /));
defineScreenState('dose-form-due', createLaunchOptions('/'), (app) =>
  app.pressButton(/^Midodrine 5 mg, Due/),
);
defineScreenState('dose-form-logged', createLaunchOptions('/'), async (app) => {
  await app.pressButton('Medication');
  await app.selectRadio(/^Fludrocortisone/);
  await app.pressButton('Save');
});

defineScreenState('dose-form-after-midnight', createLaunchOptions('/'), async (app) => {
  await resumeWithoutNotifications(app, '2027-01-10T00:20:00-08:00');
  await app.pressButton('Medication');
  await app.selectRadio(/^Midodrine/);
});

defineScreenState('notification-banner', createLaunchOptions('/'), async (app) => {
  await app.useDevPanel((panel) =>
    panel.getByRole('button', { name: 'Advance to the next notification' }).click(),
  );
  await app.page.getByRole('region', { name: 'Notification' }).waitFor();
});

defineScreenState(
  'onboarding-notifications',
  { fakeStates: { notifications: { hasExactAlarmPermission: false } } },
  async (app) => {
    await app.pressButton('I understand');
    await app.pressButton('Not now');
    await app.getControl('button', 'Allow notifications').waitFor();
  },
);
