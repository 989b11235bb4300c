import * as fc from 'fast-check';

import { parseImportFile } from './parse-import-file';
import { groupSkippedRows } from './skipped-rows';
import { createSampleCsv, OMRON_SAMPLE } from '../../../dev/sample-data/sample-import-files';
import { IMPORT_OPTIONS, parseCsvLines } from '../../../tests/support/import-fixtures';

const HEADER = ['Date', 'Time', 'Systolic', 'Diastolic', 'Notes'];
const ROWS = [
  ['2026-02-03', '08:05', '112', '72', '"Café, then ""rest""; fine"'],
  ['2026-02-14', '18:30', '118', '76', ''],
];

function joinCsv({ rows = [HEADER, ...ROWS], delimiter = ',', lineEnding = '\n' } = {}) {
  return rows.map((cells) => cells.join(delimiter)).join(lineEnding);
}

test.each([
  ['semicolons', joinCsv({ delimiter: ';' })],
  ['tabs', joinCsv({ delimiter: '\t' })],
  ['vertical bars', joinCsv({ delimiter: '|' })],
  ['padding around cells', joinCsv({ delimiter: ' , ' })],
  ['trailing spaces', joinCsv({ lineEnding: ' \n' })],
  ['CRLF', joinCsv({ lineEnding: '\r\n' })],
  ['CR', joinCsv({ lineEnding: '\r' })],
  ['mixed line endings', joinCsv().replace('\n', '\r\n')],
  ['empty rows', joinCsv({ lineEnding: '\n\n  \n,,,,\n' })],
  ['a byte order mark', `\uFEFF${joinCsv()}`],
  ['title rows', `My readings\nDate,Feb 20 2026\n\n${joinCsv()}`],
  ['a separator line', `sep=;\n${joinCsv({ delimiter: ';' })}`],
  ['an upper-case header', joinCsv({ rows: [HEADER.map((name) => name.toUpperCase()), ...ROWS] })],
  ['reversed columns', joinCsv({ rows: [HEADER, ...ROWS].map((cells) => cells.toReversed()) })],
  ['decomposed accents', joinCsv().normalize('NFD')],
  ['no-break spaces', joinCsv().replaceAll(' ', '\u00a0')],
  ['whole numbers with a fraction', joinCsv().replace('112', '112.0')],
])('reads a file with %s like the clean file', (_variant, text) => {
  expect(parseImportFile(text, IMPORT_OPTIONS)).toEqual(parseCsvLines([joinCsv()]));
});

test('keeps delimiters and quotation marks inside a quoted cell', () => {
  expect(parseCsvLines([joinCsv()]).entries[0].note).toBe('Café, then "rest"; fine');
});

test('reads every row of a file that spans several batches', () => {
  const { entries, skippedRows } = parseCsvLines([
    createSampleCsv(OMRON_SAMPLE, '2026-12-31', 1001),
  ]);

  expect([entries.length, skippedRows.length]).toEqual([5005, 0]);
});

test.each([
  [' \n', 'The file is empty.'],
  ['Date,Pulse\n', 'The file has column names but no rows.'],
  ['Systolic,Diastolic\n112,72', 'Some columns are missing. The file needs Date.'],
  [
    'Date,Weight\n2026-02-03,61',
    'Some columns are missing. The file needs either Pulse or Systolic and Diastolic.',
  ],
  [
    'observation_date,tracker_name',
    'Some columns are missing. The file needs tracker_category and observation_value.',
  ],
  [
    'Date,Pulse,Notes\n2026-02-03,70,"dizzy\n2026-02-04,71,',
    'Row 2 has a stray or unclosed quotation mark. Correct it, or export the file again.',
  ],
])('rejects %j with a message that names the cause', (text, message) => {
  expect(parseImportFile(text, IMPORT_OPTIONS)).toEqual({ status: 'invalid', message });
});

test('names the columns that a spreadsheet needs when no column is known', () => {
  expect(parseImportFile('Name,City\nAda,London', IMPORT_OPTIONS).message).toMatch(
    'these columns: Date and either Pulse or Systolic and Diastolic.',
  );
});

test('groups skipped rows by reason, largest group first', () => {
  const { skippedRows } = parseCsvLines([
    'Date,Pulse',
    'Total,70',
    ...Array(8).fill('2026-02-03,'),
  ]);

  expect(groupSkippedRows(skippedRows)).toEqual([
    {
      reason: 'No blood pressure or pulse',
      rowCount: 8,
      cellTextSummary: '',
      rowNumberSummary: 'Rows 3, 4, 5, 6 and 4 more',
    },
    {
      reason: 'Date can’t be read',
      rowCount: 1,
      cellTextSummary: 'Total',
      rowNumberSummary: 'Row 2',
    },
  ]);
});

test('turns each arbitrary row into one entry or one skipped row', () => {
  const createCell = (...validTexts) => fc.oneof(fc.constantFrom(...validTexts), fc.string());
  const rowArbitrary = fc
    .tuple(
      createCell('2026-02-03', '46066.5'),
      createCell('8:05', ''),
      createCell('112/72', '-'),
      createCell('70', ''),
    )
    .map((cells) => `${cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(',')},note`);

  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1 }), (rows) => {
      const { entries, skippedRows } = parseCsvLines(['Date,Time,BP,Pulse,Notes', ...rows]);

      expect(entries.length + skippedRows.length).toBe(rows.length);
    }),
    { seed: 9 },
  );
});
