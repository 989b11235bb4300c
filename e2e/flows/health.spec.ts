import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('imports a sample after connecting during onboarding', async ({ app }) => {
  await app.launchApp();
  await app.useDevPanel((panel) => panel.getByRole('button', { name: 'Add HRV sample' }).click());
  await app.pressButton('I understand');

  await app.pressButton('Connect Apple Health');
  await app.pressDialogButton('Allow');
  await app.getText('Step 3 of 3').waitFor();
  await app.pressButton('Not now');

  await expect(app.getControl('button', /^HRV 42 ms, Apple Health/)).toBeVisible();
});

test('writes a logged heart rate to the health store', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 7 });
  await app.pressButton('Vitals');
  await app.fillField('Heart rate, bpm', '112');

  await app.pressButton('Save');

  await app.useDevPanel((panel) => expect(panel).toContainText('Written by the app: 112 bpm'));
});
