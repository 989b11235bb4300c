import type { AppDriver } from '../support/app-driver';
import { defineScreenState } from '../support/define-screen-state';
import {
  advanceMinutes,
  fillReading,
  saveReadingAfter,
  startStanding,
} from '../support/standing-test-actions';

const NEW_TEST = { sampleDayCount: 0, path: '/standing-test' };
const SAMPLE_JOURNAL = { sampleDayCount: 30 };

function withNotificationState(notifications: object) {
  return { ...NEW_TEST, fakeStates: { notifications } };
}

const startRest = (app: AppDriver) => app.pressButton('Start rest timer');
const openSampleTest = (app: AppDriver) => app.pressButton(/^Standing test \+/);

defineScreenState('standing-preparation', NEW_TEST);
defineScreenState('standing-rest', withNotificationState({ permission: 'granted' }), startRest);
defineScreenState(
  'standing-permission-denied',
  withNotificationState({ permission: 'blocked' }),
  startRest,
);
defineScreenState(
  'standing-inexact-alarms',
  withNotificationState({ permission: 'granted', hasExactAlarmPermission: false }),
  startRest,
);
defineScreenState('standing-baseline', NEW_TEST, (app) => app.pressButton('Skip rest'));

defineScreenState('standing-running', NEW_TEST, async (app) => {
  await startStanding(app);
  await saveReadingAfter(app, 1, '95');
  await saveReadingAfter(app, 2, '104');
  await advanceMinutes(app, 1);
});

defineScreenState('standing-prompt', NEW_TEST, async (app) => {
  await startStanding(app);
  await advanceMinutes(app, 1);
});

defineScreenState('standing-queued-prompt-error', NEW_TEST, async (app) => {
  await startStanding(app);
  await saveReadingAfter(app, 1, '9');
  await app.toggleCheckbox('Dizziness');
  await advanceMinutes(app, 2);
});

defineScreenState('standing-correction', NEW_TEST, async (app) => {
  await startStanding(app);
  await app.pressButton(/^70, Lying/);
});

defineScreenState('standing-minimized', NEW_TEST, async (app) => {
  await startStanding(app);
  await app.pressButton('Minimize');
  await advanceMinutes(app, 1);
});

defineScreenState('standing-result-complete', SAMPLE_JOURNAL, openSampleTest);

defineScreenState('standing-result-stopped', NEW_TEST, async (app) => {
  await startStanding(app, '118', '76');
  await saveReadingAfter(app, 1, '105', '104', '72');
  await advanceMinutes(app, 2);
  await fillReading(app, '118', '92', '62');
  await app.pressButton('Stop and sit down');
});

defineScreenState('standing-result-syncope', NEW_TEST, async (app) => {
  await startStanding(app);
  await saveReadingAfter(app, 1, '105');
  await app.pressButton('Stop and sit down');
  await app.selectRadio('Fainted');
});

defineScreenState('standing-result-negative-rise', NEW_TEST, async (app) => {
  await startStanding(app);
  await saveReadingAfter(app, 1, '68');
  await saveReadingAfter(app, 4, '61');
  await saveReadingAfter(app, 5, '64');
});

defineScreenState('standing-result-no-readings', NEW_TEST, async (app) => {
  await startStanding(app);
  await advanceMinutes(app, 16);
});

defineScreenState('standing-result-longest-text', NEW_TEST, async (app) => {
  await app.pressButton('Enter a finished test');
  await app.fillField('Heart rate, Lying', '25');
  await app.fillField('Heart rate, 1 min', '250');
  await app.fillField('Diastolic, 1 min', '180');
  await app.pressButton('Symptoms at 1 min');
  await app.pressButton('Add a symptom');
  await app.fillField('Name', 'Coat-hanger pain in my neck and shoulder');
  await app.pressButton('Add');
  await app.fillField('Note', 'Slept badly and the room was very warm. '.repeat(25));
  await app.pressButton('Save');
});

defineScreenState('standing-result-missing', { ...NEW_TEST, path: '/standing-test/result' });

defineScreenState('standing-finished-test-error', NEW_TEST, async (app) => {
  await app.pressButton('Enter a finished test');
  await app.fillField('Heart rate, 1 min', '95');
  await app.pressButton('Save');
});

defineScreenState('standing-edit', SAMPLE_JOURNAL, async (app) => {
  await openSampleTest(app);
  await app.pressButton('Edit test');
});
