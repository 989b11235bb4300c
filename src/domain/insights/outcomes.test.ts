import { buildOutcomes } from './outcomes';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, DIZZINESS_ID } from '../../../tests/support/entry-fixtures';

const NOTE = createEntryFixture('note');

function createDizzinessCheckIn(severity) {
  return createEntryFixture('dailyCheckIn', {
    symptomRatings: [{ symptomId: DIZZINESS_ID, severity }],
  });
}

function getValues(outcomeId, ...dailyEntries) {
  const days = dailyEntries.map((entries) => ({ entries }));
  const outcomes = buildOutcomes(days, createTestStores().stores.formatContext);
  return outcomes.find(({ id }) => id === outcomeId)?.values;
}

test('takes the worst severity of symptom entries and the check-in', () => {
  const entries = [createDizzinessCheckIn(8), createEntryFixture('symptom', { severity: 5 })];

  expect(getValues(DIZZINESS_ID, entries)).toEqual([8]);
});

test('distinguishes a rating of 0 from an unrated symptom', () => {
  expect(getValues(DIZZINESS_ID, [createDizzinessCheckIn(0)], [NOTE])).toEqual([0, null]);
});

test('averages the energy ratings of a day', () => {
  const entries = [2, 5, undefined].map((energy) =>
    createEntryFixture('mood', { mood: 3, energy }),
  );

  expect(getValues('energy', entries)).toEqual([3.5]);
});

test('treats post-exertional malaise as missing on a day without a check-in', () => {
  const dailyEntries = [true, false].map((hasPostExertionalMalaise) => [
    createEntryFixture('dailyCheckIn', { hasPostExertionalMalaise }),
  ]);

  expect(getValues('postExertionalMalaise', ...dailyEntries, [NOTE])).toEqual([1, 0, null]);
});
