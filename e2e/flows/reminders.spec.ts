import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const GRANTED_STATES = { notifications: { permission: 'granted' } };

function advanceToNextNotification(app) {
  return app.useDevPanel((panel) =>
    panel.getByRole('button', { name: 'Advance to the next notification' }).click(),
  );
}

test('a new tracking reminder fires and opens its form', async ({ app, page }) => {
  await app.launchApp({ sampleDayCount: 0, path: '/reminders' });
  await app.pressButton('New reminder');
  await app.selectRadio('Tracking');
  await app.selectRadio('Vitals');
  await app.pressButton('Save');
  await app.pressDialogButton('Allow');
  await advanceToNextNotification(app);

  await page.getByRole('region', { name: 'Notification' }).getByText('Vitals reminder').click();

  await expect(app.getControl('heading', 'Vitals')).toBeInViewport();
});

test('a notification selects its medication on a cold start', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 7, fakeStates: GRANTED_STATES });
  await advanceToNextNotification(app);
  await app.page.getByRole('region', { name: 'Notification' }).getByText('Dismiss').click();
  await app.useDevPanel((panel) => panel.getByLabel('A tap below is a cold start').check());

  await app.restartFromDevPanel('Daytime tablets');

  await expect(app.getControl('radio', /^Midodrine/)).toBeChecked();
});

test('the form of a logged dose leads to its entry', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 7, fakeStates: GRANTED_STATES });
  await app.pressButton('Medication');
  await app.selectRadio(/^Fludrocortisone/);

  await app.pressButton('Edit that entry');

  await expect(app.getControl('button', 'Delete')).toBeInViewport();
});
