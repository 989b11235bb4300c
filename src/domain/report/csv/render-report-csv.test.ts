import * as fc from 'fast-check';
import Papa from 'papaparse';

import { renderReportCsv } from './render-report-csv';
import { createTestReport, parseCsvRecords } from '../../../../tests/support/create-test-report';
import {
  createEntryFixture,
  DIZZINESS_ID,
  MIDODRINE,
  TODAY,
} from '../../../../tests/support/entry-fixtures';

function renderCsv(entries, arrange = (stores) => stores.medications.saveItem(MIDODRINE)) {
  return renderReportCsv(createTestReport(entries, { hasNotes: true, arrange }));
}

/** Leaves out the disclaimer row. */
function listObservations(entries, arrange) {
  return parseCsvRecords(renderCsv(entries, arrange)).slice(0, -1);
}

test('begins with a byte order mark and headers that have units', () => {
  expect(renderCsv([])).toMatch(/^\uFEFFDate,Time,Type,Name,Severity \(0-10\),Heart rate \(bpm\),/);
});

test('ends with the disclaimer row', () => {
  const records = parseCsvRecords(renderCsv([createEntryFixture('symptom')]));

  expect(records.at(-1).Date).toContain('not medical advice');
});

test('stays rectangular for any note', () => {
  const noteArbitrary = fc.string({
    unit: fc.constantFrom('a', 'é', ',', '"', '\n', '\r', '=', ' '),
  });

  fc.assert(
    fc.property(noteArbitrary, (note) => {
      const { data } = Papa.parse(renderCsv([createEntryFixture('note', { note })]), {
        delimiter: ',',
        newline: '\r\n',
      });

      expect(data.map((row) => row.length)).toEqual([39, 39, 39]);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('has a row with its status for each dose of a medication without an amount', () => {
  const observations = listObservations([
    createEntryFixture('medication', { dose: '' }),
    createEntryFixture('medication', {
      dose: '',
      doseStatus: 'skipped',
      occurredAt: `${TODAY}T09:00:00-08:00`,
    }),
  ]);

  expect(observations).toMatchObject([
    { Name: 'Midodrine', Dose: '', Status: 'Taken' },
    { Name: 'Midodrine', Dose: '', Status: 'Skipped' },
  ]);
});

test('shows 09:00 for a dose that was logged at 15:00 for 09:00', () => {
  const entry = createEntryFixture('medication', {
    occurredAt: `${TODAY}T09:00:00-08:00`,
    createdAt: `${TODAY}T23:00:00.000Z`,
  });

  expect(listObservations([entry])).toMatchObject([
    { Date: TODAY, Time: '09:00', 'Time zone': 'UTC-08:00' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'marks the note %j as text',
  (note) => {
    expect(listObservations([createEntryFixture('note', { note })])).toMatchObject([
      { Note: `'${note}` },
    ]);
  },
);

test.each([
  ['1/2', "'1/2"],
  ['1-0-1', "'1-0-1"],
  ['1/2 tablet', '1/2 tablet'],
])('writes the dose %j as %j, which no spreadsheet reads as a date', (dose, expectedText) => {
  expect(listObservations([createEntryFixture('medication', { dose })])).toMatchObject([
    { Dose: expectedText },
  ]);
});

test('keeps markup in a symptom name', () => {
  const observations = listObservations([createEntryFixture('symptom')], (stores) =>
    stores.symptoms.saveItem({ id: DIZZINESS_ID, name: '<b>ache</b>', isArchived: false }),
  );

  expect(observations).toMatchObject([{ Name: '<b>ache</b>' }]);
});

test('has one row per reading of a standing test', () => {
  const entry = createEntryFixture('standingTest', {
    readings: [{ minute: 1, heartRate: 66, symptomIds: [] }],
  });

  expect(listObservations([entry])).toMatchObject([
    { Position: 'Lying', 'Heart rate (bpm)': '70', 'Heart rate rise (bpm)': '' },
    { Position: 'Standing', 'Heart rate (bpm)': '66', 'Heart rate rise (bpm)': '-4' },
  ]);
});

test('has a row for a check-in and one for each of its ratings', () => {
  const entry = createEntryFixture('dailyCheckIn', {
    sleepQuality: 0,
    symptomRatings: [{ symptomId: DIZZINESS_ID, severity: 0 }],
  });

  expect(listObservations([entry])).toMatchObject([
    { Crash: 'No', 'Sleep quality (0-3)': '0' },
    { Name: 'Dizziness', 'Severity (0-10)': '0' },
  ]);
});

test('has a row without a time for a step total', () => {
  const observations = listObservations([], (stores) =>
    stores.stepTotals.saveTotals([
      { date: TODAY, stepCount: 2100, updatedAt: `${TODAY}T12:00:00.000Z` },
    ]),
  );

  expect(observations).toMatchObject([{ Date: TODAY, Time: '', 'Steps (count)': '2100' }]);
});
