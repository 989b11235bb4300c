import { expect } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';

async function logEntry(app: AppDriver, kindLabel: string, fillForm: () => Promise<unknown>) {
  await app.pressButton(kindLabel);
  await fillForm();
  await app.pressButton('Save');
}

async function logAllSevenKinds(app: AppDriver) {
  await logEntry(app, 'Symptom', async () => {
    await app.selectRadio('Dizziness');
    await app.selectRadio(/^6 of 10/);
  });
  await logEntry(app, 'Vitals', () => app.fillField('Heart rate, bpm', '112'));
  await logEntry(app, 'Medication', async () => {
    await app.pressButton('Add a medication');
    await app.fillField('Name', 'Midodrine');
    await app.pressButton('Add');
  });
  await logEntry(app, 'Salt/Fluid', () => app.selectRadio('500 ml'));
  await logEntry(app, 'Exercise', async () => {
    await app.selectRadio('Walking');
    await app.selectRadio('10 minutes');
    await app.selectRadio(/^3 of 5/);
  });
  await logEntry(app, 'Mood', () => app.selectRadio('4 of 5, Good'));
  await logEntry(app, 'Note', () => app.fillField(/^What would you like/, 'A long day'));
}

test('keeps a new user’s entries of all seven kinds after a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('I understand');
  await app.pressButton('Not now');
  await app.pressButton('Not now');
  await logAllSevenKinds(app);
  await app.getText('Note saved').waitFor();

  await page.reload();

  await expect(app.getText('7 entries')).toBeVisible();
});

test('edits an entry from History', async ({ app }) => {
  await app.launchApp({ sampleDayCount: 7, path: '/history' });
  await app.pressButton(/^Dizziness/);
  await app.selectRadio(/^1 of 10/);

  await app.pressButton('Save');

  await expect(app.getText('Dizziness 1/10')).toBeVisible();
});

test('shows the app at phone size beside the dev panel in a desktop window', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await app.launchApp();

  expect(await page.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
  await expect(page.getByRole('button', { name: 'Load 90 days' })).toBeVisible();
});
