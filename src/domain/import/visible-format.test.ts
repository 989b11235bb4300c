import { parseCsvLines, VISIBLE_HEADER } from '../../../tests/support/import-fixtures';
import { deriveCheckInId } from '../check-in/check-in-entry';

function parseDay(...rows: string[]) {
  return parseCsvLines([VISIBLE_HEADER, ...rows.map((row) => `2026-02-03,${row}`)]);
}

test('combines the rows of a day into one check-in at local noon', () => {
  const { entries } = parseDay('Brain Fog,Brain,2', 'Fatigue,General,1');

  expect(entries).toMatchObject([
    {
      kind: 'dailyCheckIn',
      id: deriveCheckInId('2026-02-03'),
      occurredAt: '2026-02-03T12:00:00-08:00',
      source: 'import',
      sourceName: 'Visible',
      symptomRatings: [{ severity: 7 }, { severity: 3 }],
    },
  ]);
});

test.each([
  [0, 0],
  [1, 3],
  [2, 7],
  [3, 10],
])('converts severity %i to %i', (rating, severity) => {
  expect(parseDay(`Nausea,Gastrointestinal,${rating}`).entries).toMatchObject([
    { symptomRatings: [{ severity }] },
  ]);
});

test.each([
  ['Physically active,Physical,3', { physicalEffort: 3 }],
  ['Mentally demanding,Cognitive,2', { mentalEffort: 2 }],
  ['Emotionally stressful,Emotional,0', { emotionalEffort: 0 }],
  ['Sleep,Sleep,1', { sleepQuality: 1 }],
  ['Crash,Experience,1', { hasPostExertionalMalaise: true, triggerTags: [] }],
  ['Period,Experience,1', { hasPostExertionalMalaise: false, triggerTags: ['Period'] }],
  ['Note,Note,"Hot day, stayed in"', { note: 'Hot day, stayed in' }],
])('reads %s as a check-in answer and not as a symptom', (row, expectedFields) => {
  expect(parseDay(row).entries).toMatchObject([{ ...expectedFields, symptomRatings: [] }]);
});

test('reads Resting HR as a resting heart rate', () => {
  expect(parseDay('Resting HR,Measurement,64').entries).toMatchObject([
    { kind: 'vitals', restingHeartRate: 64 },
  ]);
});

test.each([
  ['HRV', 'Measurement'],
  ['HR Variability', 'Measurement'],
  ['Stability Score', 'Measurement'],
  ['PacePoints', 'Measurement'],
  ['Walking', 'Funcap_walking'],
  ['Socially demanding', 'Social'],
  ['Midodrine', 'Medication'],
  ['Magnesium', 'Medications & Supplements'],
  ['Insomnia', 'Sleep'],
])('skips %s and names it', (name, category) => {
  expect(parseDay(`${name},${category},2`)).toMatchObject({
    entries: [],
    skippedRows: [{ rowNumber: 2, reason: 'This kind of data isn’t imported', cellText: name }],
  });
});

test.each([
  ['Fatigue,General,4', 'Severity isn’t a whole number from 0 to 3'],
  ['Fatigue,General,', 'No value'],
  [',General,1', 'No name'],
  ['Fatigue,,1', 'No category'],
  [`${'x'.repeat(41)},General,1`, 'Name is longer than 40 characters'],
  ['Crash,Experience,0', 'Nothing recorded that day'],
])('makes no empty check-in from %s', (row, reason) => {
  expect(parseDay(row)).toMatchObject({ entries: [], skippedRows: [{ reason }] });
});

test.each([
  [2, 'Same as an earlier row'],
  [1, 'An earlier row has another value for that day'],
])('keeps the first rating and reports a second rating of %i', (rating, reason) => {
  expect(parseDay('Fatigue,General,2', `fatigue,General,${rating}`)).toMatchObject({
    entries: [{ symptomRatings: [{ severity: 7 }] }],
    skippedRows: [{ rowNumber: 3, reason }],
  });
});

test('continues a note of more than 1000 characters in note entries', () => {
  const note = 'word '.repeat(450).trim();

  const { entries } = parseDay(`Note,Note,${note}`);

  expect(entries.map((entry) => entry.kind)).toEqual(['dailyCheckIn', 'note', 'note']);
  expect(entries.map((entry) => entry.note).join(' ')).toBe(note);
});
