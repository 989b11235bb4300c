import {
  createMeasurement,
  startStandingSession,
} from '../../../tests/support/standing-test-fixtures';
import {
  createRunningHarness,
  createStoreHarness,
} from '../../../tests/support/standing-test-harness';
import { MS_PER_MINUTE } from '../../domain/time/duration';

/** Resolves to the minutes from now at which notifications are scheduled. */
async function listScheduledDelays({ notifications, clock }) {
  await jest.advanceTimersByTimeAsync(0);
  return notifications
    .listScheduledRequests()
    .map(({ trigger }) => (trigger.epochMs - clock.getEpochMs()) / MS_PER_MINUTE);
}

describe('speech and haptics', () => {
  test('speaks the start and each prompt once', () => {
    const { services } = createRunningHarness(11 * MS_PER_MINUTE);

    expect(services.speech.state.value.spokenTexts).toEqual([
      'Stand up now and stay still. If you feel faint, sit or lie down right away.',
      'Time for your 1-minute reading',
      'Time for your 3-minute reading',
      'Time for your 5-minute reading',
      'Time for your 10-minute reading',
    ]);
  });

  test('speaks the end of the rest', () => {
    const { services, standingTest } = createStoreHarness();
    standingTest.startLying({}, { hasRestTimer: true });

    jest.advanceTimersByTime(5 * MS_PER_MINUTE);

    expect(services.speech.state.value.spokenTexts).toEqual(['Time for your lying reading']);
  });

  test('says to sit down after the last reading', () => {
    const { services, standingTest } = createRunningHarness(10 * MS_PER_MINUTE);

    standingTest.saveReading(createMeasurement(10, 100));

    expect(services.speech.state.value.currentText).toBe(
      'The test is over. You can sit or lie down.',
    );
  });

  test('plays a muted prompt as a haptic only', () => {
    const { services, stores, standingTest } = createStoreHarness();
    standingTest.prompter.setSpeechMuted(true);
    startStandingSession(stores);

    jest.advanceTimersByTime(MS_PER_MINUTE);

    expect(services.speech.state.value.spokenTexts).toEqual([]);
    expect(services.haptics.playedEffects).toEqual(['alert']);
  });

  test('stops the current utterance on mute', () => {
    const { services, standingTest } = createRunningHarness();

    standingTest.prompter.setSpeechMuted(true);

    expect(services.speech.state.value.currentText).toBeUndefined();
  });
});

describe('keep-awake', () => {
  test('is active during a test', () => {
    const { services } = createRunningHarness();

    expect(services.keepAwake.state.value.isActive).toBe(true);
  });

  test('is active again after a process kill', () => {
    const harness = createRunningHarness();

    harness.restartApp();

    expect(harness.services.keepAwake.state.value.isActive).toBe(true);
  });

  test('is released when the test ends', () => {
    const { services, standingTest } = createRunningHarness(MS_PER_MINUTE);

    standingTest.stopTest();

    expect(services.keepAwake.state.value.isActive).toBe(false);
  });

  test('is released when the stores are disposed', () => {
    const { services, stores } = createRunningHarness();

    stores.dispose();

    expect(services.keepAwake.state.value.isActive).toBe(false);
  });
});

describe('notifications', () => {
  test('schedules one for each prompt', async () => {
    const { services } = createRunningHarness();

    expect(await listScheduledDelays(services)).toEqual([1, 3, 5, 10]);
  });

  test('schedules one for the end of the rest', async () => {
    const { services, standingTest } = createStoreHarness();

    standingTest.startLying({}, { hasRestTimer: true });

    expect(await listScheduledDelays(services)).toEqual([5]);
  });

  test('cancels the one for a skipped rest', async () => {
    const { services, standingTest } = createStoreHarness();
    standingTest.startLying({}, { hasRestTimer: true });
    await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

    standingTest.skipRest();

    expect(await listScheduledDelays(services)).toEqual([]);
  });

  test('keeps only the last prompt scheduled on returning at minute 6', async () => {
    const harness = createRunningHarness();

    harness.resumeApp(6 * MS_PER_MINUTE);

    expect(await listScheduledDelays(harness.services)).toEqual([4]);
  });

  test('cancels and dismisses all of them when the test ends', async () => {
    const { services, standingTest } = createRunningHarness();
    await jest.advanceTimersByTimeAsync(2 * MS_PER_MINUTE);

    standingTest.stopTest();

    expect(await listScheduledDelays(services)).toEqual([]);
    expect(services.notifications.listDeliveredNotifications()).toEqual([]);
  });

  test('schedules none if the permission is denied', async () => {
    const { services, stores } = createStoreHarness();
    services.notifications.setPermission('blocked');

    startStandingSession(stores);

    expect(await listScheduledDelays(services)).toEqual([]);
  });

  test.each([
    ['the permission is denied', { permission: 'blocked' }],
    ['scheduling fails', { isSchedulingFailing: true }],
  ])('still speaks the prompt if %s', async (_description, notificationState) => {
    const { services, stores } = createStoreHarness();
    services.notifications.state.updateValue(notificationState);
    startStandingSession(stores);

    await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

    expect(services.speech.state.value.currentText).toBe('Time for your 1-minute reading');
  });
});
