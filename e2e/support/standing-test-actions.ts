import type { AppDriver } from './app-driver';

export async function advanceMinutes(app: AppDriver, minuteCount: number) {
  await app.useDevPanel(async (panel) => {
    for (let index = 0; index < minuteCount; index++)
      await panel.getByRole('button', { name: '+1 min' }).click();
  });
}

export async function fillReading(
  app: AppDriver,
  heartRate: string,
  systolic = '',
  diastolic = '',
) {
  await app.fillField('Systolic, mmHg', systolic);
  await app.fillField('Diastolic, mmHg', diastolic);
  await app.fillField('Heart rate, bpm', heartRate);
}

/** Goes from the preparation screen to the running timer, with a lying rate of 70. */
export async function startStanding(app: AppDriver, systolic = '', diastolic = '') {
  await app.pressButton('Skip rest');
  await fillReading(app, '70', systolic, diastolic);
  await app.pressButton('Start and stand up');
  await app.getText('Stay still and relaxed').waitFor();
}

/** Waits `minuteCount` minutes for the next prompt, then saves its reading. */
export async function saveReadingAfter(
  app: AppDriver,
  minuteCount: number,
  ...values: [heartRate: string, systolic?: string, diastolic?: string]
) {
  await advanceMinutes(app, minuteCount);
  await fillReading(app, ...values);
  await app.pressButton('Save reading');
}
