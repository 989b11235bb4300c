import { parseImportFile } from './parse-import-file';
import { IMPORT_OPTIONS, parseCsvLines } from '../../../tests/support/import-fixtures';

function createLines(...dateCells: string[]) {
  return ['Date,Pulse', ...dateCells.map((cell) => `"${cell}",70`)];
}

test.each([
  '2026-02-13',
  '2026/2/13',
  '20260213',
  '13/02/2026',
  '2/13/2026',
  '2/13/26',
  '13.02.2026',
  '13-Feb-26',
  '13 FEB 2026',
  '13th February 2026',
  'Feb. 13, 2026',
  'Friday, February 13, 2026',
  '46066',
])('reads the date %s', (dateCell) => {
  expect(parseCsvLines(createLines(dateCell)).entries).toMatchObject([
    { occurredAt: '2026-02-13T12:00:00-08:00' },
  ]);
});

test('reads month names in the language of the locale', () => {
  expect(parseCsvLines(createLines('3. März 2026'), { locale: 'de-DE' }).entries).toMatchObject([
    { occurredAt: '2026-03-03T12:00:00-08:00' },
  ]);
});

test.each([
  ['2/13/2026 8:05 PM', '2026-02-13T20:05:00-08:00'],
  ['2/13/2026 12:05 a.m.', '2026-02-13T00:05:00-08:00'],
  ['Feb 13, 2026 at 12 pm', '2026-02-13T12:00:00-08:00'],
  ['13.02.2026, 23:59:59', '2026-02-13T23:59:59-08:00'],
  ['2026-07-13 08:05', '2026-07-13T08:05:00-07:00'],
  ['2026-03-08 02:30', '2026-03-08T03:30:00-07:00'],
  ['2026-02-13T02:05:00.250Z', '2026-02-12T18:05:00-08:00'],
  ['2026-02-13 08:05:00 +0100', '2026-02-13T08:05:00+01:00'],
  ['1770105900', '2026-02-03T00:05:00-08:00'],
])('reads %s as %s', (dateCell, occurredAt) => {
  expect(parseCsvLines(createLines(dateCell)).entries).toMatchObject([{ occurredAt }]);
});

test.each([
  ['2026-02-30', 'Date can’t be read'],
  ['Feb 13', 'Date can’t be read'],
  ['13/02/226', 'Date can’t be read'],
  ['2026-02-13 25:00', 'Time can’t be read'],
  ['2026-02-13 13:00 PM', 'Time can’t be read'],
])('skips %s', (dateCell, reason) => {
  expect(parseCsvLines(createLines(dateCell)).skippedRows).toMatchObject([{ reason }]);
});

test('skips a row with an unknown time zone', () => {
  expect(
    parseCsvLines(['Date,Timezone,Pulse', '2026-02-13,Europe/Atlantis,70']).skippedRows,
  ).toEqual([{ rowNumber: 2, reason: 'Time zone can’t be read', cellText: 'Europe/Atlantis' }]);
});

test.each(['2026-02-13 08:05', '1770105900000'])(
  'derives the same id for %s in every device time zone',
  (dateCell) => {
    const [homeEntry] = parseCsvLines(createLines(dateCell)).entries;

    const [travelEntry] = parseCsvLines(createLines(dateCell), { timeZone: 'Asia/Tokyo' }).entries;

    expect(travelEntry.id).toBe(homeEntry.id);
  },
);

describe('date order', () => {
  test('asks when no date in the file reveals the order', () => {
    const text = createLines('02/02/2026', '03/02/2026 08:05').join('\n');

    expect(parseImportFile(text, IMPORT_OPTIONS)).toEqual({
      status: 'ambiguousDates',
      ambiguousDate: { text: '03/02/2026', dayFirst: '2026-02-03', monthFirst: '2026-03-02' },
    });
  });

  test('asks when the file uses both orders', () => {
    const text = createLines('13/02/2026', '02/14/2026', '03/02/2026').join('\n');

    expect(parseImportFile(text, IMPORT_OPTIONS).status).toBe('ambiguousDates');
  });

  test('takes the order from a later row, whatever the locale', () => {
    const { entries } = parseCsvLines(createLines('03/02/2026', '13/02/2026'));

    expect(entries[0].occurredAt).toBe('2026-02-03T12:00:00-08:00');
  });

  test.each([
    ['dayFirst', '2026-02-03T12:00:00-08:00'],
    ['monthFirst', '2026-03-02T12:00:00-08:00'],
  ])('applies the answer %s', (dateOrder, occurredAt) => {
    expect(parseCsvLines(createLines('03/02/2026'), { dateOrder }).entries).toMatchObject([
      { occurredAt },
    ]);
  });
});

test('refuses dates that appear to begin with a two-digit year', () => {
  const result = parseImportFile(createLines('26/02/03', '26/02/04').join('\n'), IMPORT_OPTIONS);

  expect(result.message).toBe(
    'The year in dates such as 26/02/03 could be first or last. Save the file with four-digit years.',
  );
});

test('accepts two-digit years across a new year', () => {
  expect(parseCsvLines(createLines('31/12/25', '01/01/26')).entries).toHaveLength(2);
});
