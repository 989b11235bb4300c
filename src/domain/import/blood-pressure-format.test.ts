import { parseCsvLines } from '../../../tests/support/import-fixtures';

const HEADER = 'Date,Systolic,Diastolic,Pulse,Notes';

test.each([
  [
    'OMRON connect (US)',
    'Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Symptoms,Consumed,TruRead,Notes',
    'Feb 3 2026,08:05,112,72,68,-,-,-,-',
    {
      occurredAt: '2026-02-03T08:05:00-08:00',
      systolic: 112,
      diastolic: 72,
      heartRate: 68,
      note: '',
    },
  ],
  [
    'OMRON connect (international)',
    '"Measurement Date","Timezone","SYS(mmHg)","DIA(mmHg)","Pulse(bpm)","Device"',
    '"2026/02/03 08:05","Europe/London","112","72","68","HEM-7141T1"',
    { occurredAt: '2026-02-03T08:05:00+00:00', systolic: 112, diastolic: 72, heartRate: 68 },
  ],
  [
    'Withings',
    'Date,"Heart rate",Systolic,Diastolic,Comments',
    '"2026-02-04 08:10:40",73,,,',
    { occurredAt: '2026-02-04T08:10:40-08:00', heartRate: 73 },
  ],
  [
    'Blood Pressure Monitor',
    'timestampUnixMs;systolic;diastolic;pulse;notes',
    '1770105900000;112;72;null;',
    { occurredAt: '2026-02-03T00:05:00-08:00', systolic: 112, diastolic: 72 },
  ],
  [
    'a spreadsheet',
    'Timestamp,BP,BPM,Position',
    '2026-02-03T08:05:00+05:30,112/72,68 bpm,Supine',
    {
      occurredAt: '2026-02-03T08:05:00+05:30',
      systolic: 112,
      diastolic: 72,
      heartRate: 68,
      position: 'lying',
    },
  ],
])('reads a row from %s', (_source, header, row, expectedFields) => {
  expect(parseCsvLines([header, row])).toMatchObject({
    entries: [{ kind: 'vitals', ...expectedFields }],
    skippedRows: [],
  });
});

test('skips and counts a row with no vital value', () => {
  expect(parseCsvLines([HEADER, '2026-02-03,-,null,,Cuff error'])).toMatchObject({
    entries: [],
    skippedRows: [{ rowNumber: 2, reason: 'No blood pressure or pulse' }],
  });
});

test.each([
  ['2026-02-03,80,90,70,', 'Diastolic isn’t lower than systolic'],
  ['2026-02-03,261,90,70,', 'Systolic isn’t a whole number from 50 to 260'],
  ['2026-02-03,112,72,70.5,', 'Heart rate isn’t a whole number from 25 to 250'],
  ['2026-02-03,#DIV/0!,72,70,', 'Systolic can’t be read'],
  ['2026-02-03,112,72,70,dizzy, then better', 'More cells than the header has'],
  ['Average,112,72,70,', 'Date can’t be read'],
  [',112,72,70,', 'No date'],
])('skips %s', (row, reason) => {
  expect(parseCsvLines([HEADER, row])).toMatchObject({ entries: [], skippedRows: [{ reason }] });
});

test('counts identical rows once', () => {
  expect(parseCsvLines([HEADER, '2026-02-03,112,72,70,', '2026-02-03,112,72,70,'])).toMatchObject({
    entries: [{ systolic: 112 }],
    skippedRows: [{ rowNumber: 3, reason: 'Same as an earlier row' }],
  });
});

test('keeps different readings that have the same time', () => {
  expect(
    parseCsvLines([HEADER, '2026-02-03,112,72,70,', '2026-02-03,112,72,95,']).entries,
  ).toHaveLength(2);
});

test('names the unused columns that hold values', () => {
  expect(
    parseCsvLines(['Date,Pulse,Weight,TruRead', '2026-02-03,70,61.5,-']).ignoredColumns,
  ).toEqual(['Weight']);
});

test.each([
  'Date,Blood Pressure (Diastolic),Blood Pressure (Systolic)',
  'Date,Blood Pressure [Diastolic] (mmHg),Blood Pressure [Systolic] (mmHg)',
  'Date,Diastolic (DIA),Systolic (top number)',
])('tells the two pressures apart in %s', (header) => {
  expect(parseCsvLines([header, '2026-02-03,72,112']).entries).toMatchObject([
    { systolic: 112, diastolic: 72 },
  ]);
});

test.each(['Sys/Dia', 'BP (systolic/diastolic)'])('reads both pressures from %s', (column) => {
  expect(parseCsvLines([`Date,${column}`, '2026-02-03,112 / 72']).entries).toMatchObject([
    { systolic: 112, diastolic: 72 },
  ]);
});

test('skips a single number in a column for both pressures', () => {
  expect(parseCsvLines(['Date,BP', '2026-02-03,72']).skippedRows).toMatchObject([
    { reason: 'Blood pressure isn’t two numbers such as 112/72' },
  ]);
});

describe('columns for each position', () => {
  test.each([
    'Date,Lying HR,Standing HR,Standing BP',
    'Date,Pulse (supine),Pulse (standing 10 min),BP (standing)',
  ])('makes one entry per position from %s', (header) => {
    expect(parseCsvLines([header, '2026-02-03,68,112,100/72']).entries).toMatchObject([
      { position: 'lying', heartRate: 68 },
      { position: 'standing', heartRate: 112, systolic: 100, diastolic: 72 },
    ]);
  });

  test('keeps the new reading of a row that repeats another one', () => {
    const lines = ['Date,Lying HR,Standing HR', '2026-02-03,68,112', '2026-02-03,68,120'];

    expect(parseCsvLines(lines).entries.map((entry) => entry.heartRate)).toEqual([68, 112, 120]);
  });
});

test.each([
  ['Date,Time,AM/PM', '2026-02-13,8:05,PM', '2026-02-13T20:05'],
  ['Date,Time,AM/PM', '2026-02-13,8:05 PM,PM', '2026-02-13T20:05'],
  ['Date,Time,AM/PM', '2026-02-13,20:05,PM', '2026-02-13T20:05'],
  ['Date,AM/PM', '2026-02-13,AM', '2026-02-13T09:00'],
  ['Date,Time of day', '2026-02-13,Evening', '2026-02-13T21:00'],
  ['Date,Time of day', '2026-02-13 19:10,Evening', '2026-02-13T19:10'],
  ['Date,Time', '46066,0.25', '2026-02-13T06:00'],
  ['Date,Time (UTC)', '2026-02-13,02:05', '2026-02-12T18:05'],
  ['Date (UTC)', '2026-02-13', '2026-02-13T12:00'],
])('reads the time in %s / %s as %s', (header, cells, expectedTime) => {
  expect(parseCsvLines([`${header},Pulse`, `${cells},70`]).entries).toMatchObject([
    { occurredAt: `${expectedTime}:00-08:00` },
  ]);
});
