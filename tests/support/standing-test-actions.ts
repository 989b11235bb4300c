import { renderApp } from './render-app';
import { fillField, pressButton } from './user-actions';

/** Launches the app and goes from Today to the running timer, with a lying rate of 70. */
export async function renderRunningTest(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Standing test');
  await pressButton('Skip rest');
  await fillField('Heart rate, bpm', '70');
  await pressButton('Start and stand up');
  return app;
}

export async function saveHeartRate(heartRateText: string) {
  await fillField('Heart rate, bpm', heartRateText);
  await pressButton('Save reading');
}
