import { buildFactors } from './factors';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';

const NOTE = createEntryFixture('note');
const PACED_EXERCISE = createEntryFixture('exercise', { isPaced: true });
const UNPACED_EXERCISE = createEntryFixture('exercise', { isPaced: false });
const HEALTH_WORKOUT = createEntryFixture('exercise', { source: 'health' });
const HEALTH_VITALS = createEntryFixture('vitals', { source: 'health', restingHeartRate: 70 });

function createCheckIn(overrides = {}) {
  return createEntryFixture('dailyCheckIn', overrides);
}

function listFactors(days) {
  const { settings, formatContext } = createTestStores().stores;
  return buildFactors(days, settings.value, formatContext);
}

function getValues(factorId, ...dailyEntries) {
  const factors = listFactors(dailyEntries.map((entries) => ({ entries })));
  return factors.find(({ id }) => id === factorId)?.values;
}

test.each([
  ['another manual entry', [NOTE], 0],
  ['a workout from the health store', [HEALTH_WORKOUT], 1],
  ['only vitals from the health store', [HEALTH_VITALS], null],
  ['no entry', [], null],
])('sets exercise on a day with %s', (_, entries, expectedValue) => {
  expect(getValues('exercise', [PACED_EXERCISE], entries)).toEqual([1, expectedValue]);
});

test.each([
  ['paced exercise', [PACED_EXERCISE], 0],
  ['a workout of unknown pacing', [NOTE, HEALTH_WORKOUT], null],
  ['both unpaced exercise and a workout', [UNPACED_EXERCISE, HEALTH_WORKOUT], 1],
])('sets unpaced exercise on a day with %s', (_, entries, expectedValue) => {
  expect(getValues('unpacedExercise', [UNPACED_EXERCISE], entries)).toEqual([1, expectedValue]);
});

test('builds no factor for an event that was never logged', () => {
  expect(listFactors([{ entries: [NOTE] }])).toEqual([]);
});

test('does not count a late dose as skipped', () => {
  const skippedDose = createEntryFixture('medication', { doseStatus: 'skipped' });
  const lateDose = createEntryFixture('medication', { doseStatus: 'late' });

  expect(getValues('skippedDose', [skippedDose], [lateDose])).toEqual([1, 0]);
});

test('treats fluid as missing on a logged day without an amount', () => {
  const drink = createEntryFixture('intake', { fluidMl: 500 });

  expect(getValues('fluid', [drink], [drink, drink], [NOTE])).toEqual([0, 1, null]);
});

test('marks the days with more effort', () => {
  const dailyEntries = [0, 3, undefined].map((mentalEffort) => [createCheckIn({ mentalEffort })]);

  expect(getValues('mentalEffort', ...dailyEntries)).toEqual([0, 1, null]);
});

test('marks the days with worse sleep', () => {
  const dailyEntries = [0, 3, undefined].map((sleepQuality) => [createCheckIn({ sleepQuality })]);

  expect(getValues('sleep', ...dailyEntries)).toEqual([1, 0, null]);
});

test('treats a trigger as missing on a day without a check-in', () => {
  const heatCheckIn = createCheckIn({ triggerTags: ['Heat'] });

  expect(getValues('trigger/heat', [heatCheckIn], [createCheckIn()], [NOTE])).toEqual([1, 0, null]);
});

test('merges triggers that differ in letter case', () => {
  const dailyEntries = ['Heat', 'HEAT'].map((tag) => [createCheckIn({ triggerTags: [tag] })]);

  expect(getValues('trigger/heat', ...dailyEntries)).toEqual([1, 1]);
});

test.each(['symptom', 'episode'] as const)(
  'builds no factor from a trigger on a %s entry',
  (kind) => {
    const entry = createEntryFixture(kind, { triggerTags: ['Heat'] });

    expect(getValues('trigger/heat', [entry, createCheckIn()])).toBeUndefined();
  },
);

test('excludes the same day for exertion only', () => {
  const checkIn = createCheckIn({
    physicalEffort: 1,
    mentalEffort: 1,
    emotionalEffort: 1,
    sleepQuality: 1,
    triggerTags: ['Heat'],
  });

  const factors = listFactors([{ entries: [checkIn, UNPACED_EXERCISE], stepCount: 3000 }]);

  expect(factors.filter(({ minLagDays }) => minLagDays === 1).map(({ id }) => id)).toEqual([
    'exercise',
    'unpacedExercise',
    'physicalEffort',
    'mentalEffort',
    'emotionalEffort',
    'steps',
  ]);
});
