import { DIZZINESS_ID } from '../../../tests/support/entry-fixtures';
import {
  createMeasurement,
  startStandingSession,
} from '../../../tests/support/standing-test-fixtures';
import {
  createRunningHarness,
  createStoreHarness,
} from '../../../tests/support/standing-test-harness';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time/duration';

function createDraftValues(heartRate, systolic = '', diastolic = '') {
  return { heartRate, systolic, diastolic, symptomIds: [] };
}

/** Saves each heart rate at the time of its prompt. */
function createHarnessWithReadings(heartRates) {
  const harness = createRunningHarness();
  const { standingTest } = harness;
  for (const heartRate of heartRates) {
    jest.advanceTimersByTime(standingTest.secondsUntilNextPrompt * MS_PER_SECOND);
    standingTest.saveReading(createMeasurement(standingTest.dueMinute, heartRate));
  }
  return harness;
}

describe('readings', () => {
  test.each([
    [59, undefined],
    [60, 1],
    [179, 1],
    [180, 3],
    [300, 5],
    [600, 10],
  ])('at %d s the due reading is %s', (elapsedSeconds, expectedMinute) => {
    const { standingTest } = createRunningHarness(elapsedSeconds * MS_PER_SECOND);

    expect(standingTest.dueMinute).toBe(expectedMinute);
  });

  test('asks for the 5-minute reading on returning at minute 6', () => {
    const harness = createRunningHarness();

    harness.resumeApp(6 * MS_PER_MINUTE);

    expect(harness.standingTest.dueMinute).toBe(5);
  });

  test('stores the elapsed time at which the heart rate was typed', () => {
    const { standingTest } = createRunningHarness(68 * MS_PER_SECOND);
    standingTest.saveDraft(1, createDraftValues('95'));
    jest.advanceTimersByTime(40 * MS_PER_SECOND);
    standingTest.saveDraft(1, createDraftValues('95', '110'));

    standingTest.saveReading(createMeasurement(1, 95));

    expect(standingTest.session.measurements.readings).toMatchObject([{ elapsedSeconds: 68 }]);
  });

  test('keeps the elapsed time of a corrected reading', () => {
    const { standingTest } = createHarnessWithReadings([59]);
    jest.advanceTimersByTime(30 * MS_PER_SECOND);

    standingTest.saveReading(createMeasurement(1, 95));

    expect(standingTest.session.measurements.readings).toMatchObject([
      { heartRate: 95, elapsedSeconds: 60 },
    ]);
  });

  test.each([
    ['an unchanged correction', 0, '70'],
    ['a form whose text was deleted', 1, ''],
  ])('closes %s for a new prompt', (_description, minute, heartRateText) => {
    const { standingTest } = createRunningHarness(MS_PER_MINUTE);
    standingTest.saveDraft(minute, createDraftValues(heartRateText));

    jest.advanceTimersByTime(2 * MS_PER_MINUTE);

    expect(standingTest.session.drafts).toEqual([]);
  });

  test('closes an unchanged form when another reading opens', () => {
    const { standingTest } = createHarnessWithReadings([95]);
    standingTest.openReading(0);

    standingTest.openReading(1);

    expect(standingTest.session.drafts).toMatchObject([{ minute: 1, values: { heartRate: '95' } }]);
  });

  test('reopens a half-typed reading with its draft', () => {
    const { standingTest } = createRunningHarness(MS_PER_MINUTE);
    standingTest.saveDraft(1, createDraftValues('9'));
    standingTest.openReading(0);

    standingTest.openReading(1);

    expect(standingTest.session.drafts.at(-1).values.heartRate).toBe('9');
  });

  test.each([
    ['Skip', (standingTest) => standingTest.skipReading(5)],
    ['Cancel', (standingTest) => standingTest.discardDraft(0)],
  ])('keeps the queued prompt after a double tap on %s', (_buttonName, closeForm) => {
    const { standingTest } = createRunningHarness(10 * MS_PER_MINUTE);
    closeForm(standingTest);
    jest.advanceTimersByTime(200);

    standingTest.skipReading(10);

    expect(standingTest.dueMinute).toBe(10);
  });

  test('does not ask again for a skipped reading', () => {
    const { standingTest } = createRunningHarness(MS_PER_MINUTE);

    standingTest.skipReading(1);

    expect(standingTest.dueMinute).toBeUndefined();
  });
});

describe('ending', () => {
  test('saves a complete test with the last reading', () => {
    const harness = createHarnessWithReadings([95, 104, 102, 100]);

    expect(harness.listEntries()).toMatchObject([{ isComplete: true, durationSeconds: 600 }]);
  });

  test('shows the advice to sit down after the last reading', () => {
    const { stores } = createHarnessWithReadings([95, 104, 102, 100]);

    expect(stores.feedback.toast.text).toBe('The test is over. You can sit or lie down.');
  });

  test('saves an incomplete test if the last reading is skipped', () => {
    const harness = createHarnessWithReadings([95, 104, 102]);
    jest.advanceTimersByTime(5 * MS_PER_MINUTE);

    harness.standingTest.skipReading(10);

    expect(harness.listEntries()).toMatchObject([{ isComplete: false, endCause: 'lastReading' }]);
  });

  test('notifies journal listeners once for a double tap on Stop', () => {
    const { stores, standingTest } = createRunningHarness(MS_PER_MINUTE);
    const changeListener = jest.fn();
    stores.journal.addChangeListener(changeListener);

    standingTest.stopTest();
    standingTest.stopTest();

    expect(changeListener).toHaveBeenCalledTimes(1);
  });

  test('does not stop on the second tap of a double tap on Start', () => {
    const { standingTest } = createRunningHarness(200);

    standingTest.stopTest();

    expect(standingTest.session.phase).toBe('standing');
  });

  test('stops after the clock was set to a time before the start', () => {
    const harness = createRunningHarness();
    harness.resumeApp(-MS_PER_MINUTE);

    harness.standingTest.stopTest();

    expect(harness.listEntries()).toMatchObject([{ endCause: 'stop', durationSeconds: 0 }]);
  });

  test.each([
    [['95', '110', '70'], { systolic: 110, diastolic: 70 }],
    [['95', '110', '7'], { systolic: 110, diastolic: undefined }],
    [['95', '11'], { systolic: undefined, diastolic: undefined }],
  ])('saves the valid part of the draft %j on stop', (texts, expectedPressure) => {
    const harness = createRunningHarness(MS_PER_MINUTE);
    harness.standingTest.saveDraft(1, createDraftValues(...texts));

    harness.standingTest.stopTest();

    expect(harness.listEntries()[0].readings).toMatchObject([
      { heartRate: 95, ...expectedPressure },
    ]);
  });

  test('keeps in the note the symptoms of a draft without a heart rate', () => {
    const harness = createRunningHarness(MS_PER_MINUTE);
    harness.standingTest.saveDraft(1, { ...createDraftValues(''), symptomIds: [DIZZINESS_ID] });

    harness.standingTest.stopTest();

    expect(harness.listEntries()[0].note).toBe('Symptoms at 1 min: Dizziness');
  });

  test('keeps in the note the blood pressure of a draft without a heart rate', () => {
    const harness = createRunningHarness(MS_PER_MINUTE);
    harness.standingTest.saveDraft(1, createDraftValues('', '88', '60'));

    harness.standingTest.stopTest();

    expect(harness.listEntries()[0].note).toBe('Blood pressure at 1 min: 88/60');
  });

  test('truncates a note of unsaved symptoms to the length that an entry accepts', () => {
    const harness = createRunningHarness(MS_PER_MINUTE);
    const symptomIds = Array.from({ length: 100 }, () => DIZZINESS_ID);
    harness.standingTest.saveDraft(1, { ...createDraftValues(''), symptomIds });

    harness.standingTest.stopTest();

    expect(harness.listEntries()[0].note).toHaveLength(1000);
  });

  test('keeps the saved reading on stop if its correction is invalid', () => {
    const harness = createHarnessWithReadings([95]);
    harness.standingTest.saveDraft(1, createDraftValues('9'));

    harness.standingTest.stopTest();

    expect(harness.listEntries()[0].readings).toMatchObject([{ heartRate: 95 }]);
  });

  test('stores a test that crosses midnight under its start day', () => {
    const harness = createStoreHarness();
    harness.services.clock.setTime('2027-01-09T23:58:00-08:00');
    startStandingSession(harness.stores);
    jest.advanceTimersByTime(4 * MS_PER_MINUTE);

    harness.standingTest.stopTest();

    expect(harness.listEntries()).toMatchObject([{ occurredAt: '2027-01-09T23:58:00-08:00' }]);
  });
});

describe.each([
  ['in the foreground', (_harness, durationMs) => jest.advanceTimersByTime(durationMs)],
  ['in the background', (harness, durationMs) => harness.resumeApp(durationMs)],
  ['after a process kill', (harness, durationMs) => harness.restartApp(durationMs)],
])('timeout %s', (_description, advanceTime) => {
  test('keeps the test running at 15:00', () => {
    const harness = createRunningHarness();

    advanceTime(harness, 900 * MS_PER_SECOND);

    expect(harness.standingTest.elapsedSeconds).toBe(900);
  });

  test('saves the test as incomplete at 15:01', () => {
    const harness = createRunningHarness();

    advanceTime(harness, 901 * MS_PER_SECOND);

    expect(harness.listEntries()).toMatchObject([{ isComplete: false, endCause: 'timeout' }]);
  });

  test('discards a rest that was abandoned for more than 30 minutes', () => {
    const harness = createStoreHarness();
    harness.standingTest.startLying({}, { hasRestTimer: true });

    advanceTime(harness, 31 * MS_PER_MINUTE);

    expect(harness.standingTest.session).toBeUndefined();
    expect(harness.listEntries()).toEqual([]);
  });
});

describe('process kill', () => {
  test('resumes the rest timer', () => {
    const harness = createStoreHarness();
    harness.standingTest.startLying({}, { hasRestTimer: true });

    harness.restartApp(2 * MS_PER_MINUTE);

    expect(harness.standingTest.secondsUntilNextPrompt).toBe(180);
  });

  test('keeps a half-typed lying reading', () => {
    const harness = createStoreHarness();
    harness.standingTest.startLying({}, { hasRestTimer: false });
    harness.standingTest.saveDraft(0, createDraftValues('7'));

    harness.restartApp();

    expect(harness.standingTest.session.baselineDraft.heartRate).toBe('7');
  });

  test.each([
    [[], 20],
    [[95], 80],
    [[95, 104], 200],
    [[95, 104, 102], 320],
  ])('resumes with readings %j from the stored start time', (heartRates, expectedSeconds) => {
    const harness = createHarnessWithReadings(heartRates);

    harness.restartApp(20 * MS_PER_SECOND);

    const { session, elapsedSeconds } = harness.standingTest;
    expect(session.measurements.readings.map(({ heartRate }) => heartRate)).toEqual(heartRates);
    expect(elapsedSeconds).toBe(expectedSeconds);
  });

  test('saves a half-typed reading with its own time if the app restarts after the timeout', () => {
    const harness = createRunningHarness(65 * MS_PER_SECOND);
    harness.standingTest.saveDraft(1, createDraftValues('95'));

    harness.restartApp(20 * MS_PER_MINUTE);

    expect(harness.listEntries()[0].readings).toMatchObject([
      { heartRate: 95, elapsedSeconds: 65 },
    ]);
  });

  test('does not resume a saved test whose session was not removed', () => {
    const harness = createHarnessWithReadings([95]);
    harness.services.keyValueStore.failWritesAfter(1);
    harness.standingTest.stopTest();
    harness.services.keyValueStore.failWritesAfter(Infinity);

    harness.restartApp();

    expect(harness.standingTest.session).toBeUndefined();
  });
});

describe('full disk', () => {
  test('keeps the test running if Stop cannot save it', () => {
    const { services, standingTest } = createHarnessWithReadings([95]);
    services.keyValueStore.failWritesAfter(0);

    expect(() => standingTest.stopTest()).toThrow('disk is full');
    expect(standingTest.session.measurements.readings).toHaveLength(1);
  });

  test('keeps a draft in memory', () => {
    const { services, standingTest } = createRunningHarness(MS_PER_MINUTE);
    services.keyValueStore.failWritesAfter(0);

    standingTest.saveDraft(1, createDraftValues('95'));

    expect(standingTest.session.drafts).toMatchObject([{ values: { heartRate: '95' } }]);
  });

  test('saves a timed-out test at the next return to the foreground', () => {
    const harness = createHarnessWithReadings([95]);
    harness.services.keyValueStore.failWritesAfter(0);
    harness.resumeApp(16 * MS_PER_MINUTE);
    harness.services.keyValueStore.failWritesAfter(Infinity);

    harness.resumeApp(MS_PER_MINUTE);

    expect(harness.listEntries()).toMatchObject([{ readings: [{ heartRate: 95 }] }]);
  });
});
