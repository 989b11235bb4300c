import { fireEvent, screen } from '@testing-library/react-native';

import { DIZZINESS_ID, TODAY } from '../../../tests/support/entry-fixtures';
import { tapNotification } from '../../../tests/support/reminder-app';
import { renderApp } from '../../../tests/support/render-app';
import { renderRunningTest, saveHeartRate } from '../../../tests/support/standing-test-actions';
import {
  fillField,
  listAnnouncements,
  openTab,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../../tests/support/user-actions';
import { MS_PER_MINUTE } from '../../domain/time/duration';

async function renderFirstPrompt(options = {}) {
  const app = await renderRunningTest(options);
  await app.resumeApp(MS_PER_MINUTE);
  return app;
}

function withPermission(permission) {
  return { arrange: (_stores, services) => services.notifications.setPermission(permission) };
}

describe('preparation', () => {
  test('asks for the lying reading when the rest ends', async () => {
    const app = await renderApp({ url: '/standing-test' });
    await pressButton('Start rest timer');

    await app.resumeApp(5 * MS_PER_MINUTE);

    expect(screen.getByRole('heading', { name: 'Measure while lying down' })).toBeOnTheScreen();
  });

  test('returns to the safety advice when the rest is cancelled', async () => {
    await renderApp({ url: '/standing-test' });
    await pressButton('Start rest timer');

    await pressButton('Cancel test');

    expect(screen.getByRole('heading', { name: 'Stay safe' })).toBeOnTheScreen();
  });

  test('requires the lying heart rate', async () => {
    await renderApp({ url: '/standing-test' });
    await pressButton('Skip rest');

    await pressButton('Start and stand up');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the heart rate.');
  });

  test('shows the selected context in the result', async () => {
    await renderApp({ url: '/standing-test' });
    await selectRadio('Leaning on a wall');
    await toggleCheckbox('Compression worn');
    await pressButton('Skip rest');
    await fillField('Heart rate, bpm', '70');
    await pressButton('Start and stand up');

    await pressButton('Stop and sit down');

    expect(screen.getByText('Leaning on a wall · Compression worn')).toBeOnTheScreen();
  });
});

describe('prompts', () => {
  test('announces a prompt to the screen reader', async () => {
    await renderFirstPrompt();

    expect(listAnnouncements()).toContain('Time for your 1-minute reading');
  });

  test('speaks no prompt after Mute', async () => {
    const app = await renderRunningTest();
    await pressButton('Mute spoken prompts');

    await app.resumeApp(MS_PER_MINUTE);

    expect(app.services.speech.state.value.currentText).toBeUndefined();
  });

  test('keeps a half-typed reading when the next prompt comes', async () => {
    const app = await renderFirstPrompt();
    await fillField('Heart rate, bpm', '9');

    await app.resumeApp(2 * MS_PER_MINUTE);

    expect(screen.getByRole('heading', { name: '1-minute reading' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Heart rate, bpm')).toHaveDisplayValue('9');
  });

  test('opens an empty form for the queued prompt after the save', async () => {
    const app = await renderFirstPrompt();
    await fillField('Heart rate, bpm', '9');
    await app.resumeApp(2 * MS_PER_MINUTE);

    await saveHeartRate('95');

    expect(screen.getByRole('heading', { name: '3-minute reading' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Heart rate, bpm')).toHaveDisplayValue('');
  });

  test('offers the missed readings on returning at minute 6', async () => {
    const app = await renderRunningTest();

    await app.resumeApp(6 * MS_PER_MINUTE);

    expect(screen.getAllByRole('button', { name: /^[13] min, no reading/ })).toHaveLength(2);
  });

  test('asks to keep the app open if notifications are denied', async () => {
    await renderFirstPrompt(withPermission('blocked'));

    expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen();
  });
});

describe('readings', () => {
  test('saves blood pressure and symptoms with the heart rate', async () => {
    const app = await renderFirstPrompt();
    await fillField('Systolic, mmHg', '104');
    await fillField('Diastolic, mmHg', '78');
    await toggleCheckbox('Dizziness');

    await saveHeartRate('95');

    expect(app.stores.standingTest.session.measurements.readings).toMatchObject([
      { minute: 1, heartRate: 95, systolic: 104, diastolic: 78, symptomIds: [DIZZINESS_ID] },
    ]);
  });

  test('returns to the timer after Skip', async () => {
    await renderFirstPrompt();

    await pressButton('Skip');

    expect(screen.getByRole('heading', { name: 'Stay still and relaxed' })).toBeOnTheScreen();
  });

  test('corrects a saved measurement', async () => {
    await renderRunningTest();
    await pressButton(/^70, Lying/);

    await saveHeartRate('72');

    expect(screen.getByRole('button', { name: /^72, Lying/ })).toBeOnTheScreen();
  });

  test('keeps the typed reading and shows an error if the write fails', async () => {
    const app = await renderFirstPrompt();
    app.services.keyValueStore.failWritesAfter(0);

    await saveHeartRate('95');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Heart rate, bpm')).toHaveDisplayValue('95');
  });
});

describe('stop', () => {
  test('saves the test with its half-typed reading in one tap', async () => {
    const app = await renderFirstPrompt();
    await fillField('Heart rate, bpm', '118');

    await pressButton('Stop and sit down');

    expect(app.stores.journal.getEntries(TODAY)).toMatchObject([
      { readings: [{ heartRate: 118 }] },
    ]);
  });

  test('asks for the reason afterwards', async () => {
    const app = await renderFirstPrompt();
    await pressButton('Stop and sit down');

    await selectRadio('Felt faint');

    expect(app.stores.journal.getEntries(TODAY)).toMatchObject([{ stopReason: 'presyncope' }]);
  });

  test('keeps the result open if the second tap of a double tap lands on Done', async () => {
    await renderFirstPrompt();
    // pressButton would advance the clock past the double-tap interval.
    await fireEvent.press(screen.getByRole('button', { name: 'Stop and sit down' }));

    await pressButton('Done');

    expect(screen.getByText('Your test is saved')).toBeOnTheScreen();
  });

  test('asks for the reason after a timeout', async () => {
    const app = await renderFirstPrompt();

    await app.resumeApp(15 * MS_PER_MINUTE);

    expect(screen.getByRole('radio', { name: 'Fainted' })).toBeOnTheScreen();
  });

  test('shows the urgent-care notice after a faint', async () => {
    await renderFirstPrompt();
    await pressButton('Stop and sit down');

    await selectRadio('Fainted');

    expect(screen.getByText(/^Get urgent care if/)).toBeOnTheScreen();
  });

  test('omits the advice to sit down when the result is reopened', async () => {
    await renderFirstPrompt();
    await pressButton('Stop and sit down');
    await pressButton('Done');

    await pressButton(/^Standing test, 70 lying/);

    expect(screen.queryByText('Sit or lie down until you feel steady.')).toBeNull();
  });

  test('starts the next test at the preparation', async () => {
    await renderFirstPrompt();
    await pressButton('Stop and sit down');
    await pressButton('Done');

    await pressButton('Standing test');

    expect(screen.getByRole('heading', { name: 'Stay safe' })).toBeOnTheScreen();
  });
});

describe('returning to the test', () => {
  test('restores a half-typed reading through the Today card after a process kill', async () => {
    const app = await renderFirstPrompt();
    await fillField('Heart rate, bpm', '9');
    await app.restartApp();

    await pressButton(/^Standing test in progress/);

    expect(screen.getByLabelText('Heart rate, bpm')).toHaveDisplayValue('9');
  });

  test('opens the reading from a prompt on another tab', async () => {
    const app = await renderRunningTest();
    await pressButton('Minimize');
    await openTab('History');
    await app.resumeApp(MS_PER_MINUTE);

    await pressButton('Time for your 1-minute reading');

    expect(screen.getByRole('heading', { name: '1-minute reading' })).toBeOnTheScreen();
  });

  test('opens the reading from its notification', async () => {
    const app = await renderRunningTest(withPermission('granted'));
    await pressButton('Minimize');
    await app.resumeApp(MS_PER_MINUTE);

    await tapNotification(app, 'Standing test');

    expect(screen.getByRole('heading', { name: '1-minute reading' })).toBeOnTheScreen();
  });

  test('opens no new test from the notification of a timed-out one', async () => {
    const app = await renderRunningTest(withPermission('granted'));
    await pressButton('Minimize');
    app.services.clock.advanceTime(16 * MS_PER_MINUTE);

    await tapNotification(app, 'Standing test');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
