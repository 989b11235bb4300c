import { listSymptomObservations } from './symptom-observations';
import { createCheckInFixture, YESTERDAY } from '../../../tests/support/check-in-fixtures';
import {
  createEntryFixture,
  DIZZINESS_ID,
  FATIGUE_ID,
  TODAY,
} from '../../../tests/support/entry-fixtures';

test('yields one observation for a symptom entry', () => {
  const entry = createEntryFixture('symptom');

  expect(listSymptomObservations([entry])).toEqual([
    { symptomId: DIZZINESS_ID, severity: 6, date: TODAY, entry },
  ]);
});

test('yields one observation for each rating of a check-in, including 0', () => {
  const entry = createCheckInFixture(YESTERDAY, { Dizziness: 0, Fatigue: 7 });

  expect(listSymptomObservations([entry])).toEqual([
    { symptomId: DIZZINESS_ID, severity: 0, date: YESTERDAY, entry },
    { symptomId: FATIGUE_ID, severity: 7, date: YESTERDAY, entry },
  ]);
});

test('keeps both observations of a symptom that is rated twice in a day', () => {
  const entries = [createEntryFixture('symptom'), createCheckInFixture(TODAY, { Dizziness: 2 })];

  expect(listSymptomObservations(entries)).toMatchObject([{ severity: 6 }, { severity: 2 }]);
});

test('dates an observation by the local day of its entry', () => {
  const entry = createEntryFixture('symptom', { occurredAt: '2027-01-08T23:30:00-08:00' });

  expect(listSymptomObservations([entry])).toMatchObject([{ date: '2027-01-08' }]);
});

test.each(['dailyCheckIn', 'episode', 'standingTest', 'note'] as const)(
  'yields nothing for a %s entry without a rating',
  (kind) => {
    expect(listSymptomObservations([createEntryFixture(kind)])).toEqual([]);
  },
);
