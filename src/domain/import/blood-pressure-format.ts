import { MEASUREMENT_COLUMN_ALIASES, POSITION_KEYWORDS } from './blood-pressure-columns';
import { cleanCell } from './cell-text';
import type { EntryCollector } from './entry-collector';
import type { ImportFormat } from './import-format';
import type { ImportRow, MeasurementColumn } from './import-row';
import { splitDateAndTime } from './parse-time';
import { SkippedRowError } from './skipped-rows';
import type { RowTime } from './timestamp-reader';
import type { EntryFields } from '../entries/entry-base';
import { joinTextParts } from '../entries/entry-text';
import type { NumberRule } from '../forms/number-field';
import {
  DIASTOLIC_RULE,
  HEART_RATE_RULE,
  isPressureOrdered,
  positionSchema,
  SYSTOLIC_RULE,
  type Position,
} from '../vitals/measurements';
import type { VitalsEntry } from '../vitals/vitals-entry';

const COLUMN_POSITIONS = [undefined, ...positionSchema.options];
const SLOT_MIDPOINTS = new Map([
  ['morning', '09:00'],
  ['am', '09:00'],
  ['afternoon', '15:00'],
  ['evening', '21:00'],
  ['pm', '21:00'],
]);
// An hour above 12, or a word such as "PM".
const UNAMBIGUOUS_TIME_PATTERN = /^(?:1[3-9]|2\d)|[a-z]/i;
const UNIT_SUFFIX_PATTERN = /(\d)\s*(?:mmhg|bpm)$/i;

function parseMeasurement(row: ImportRow, text: string, rule: NumberRule): number | undefined {
  return text === '' ? undefined : row.parseInteger(text.replace(UNIT_SUFFIX_PATTERN, '$1'), rule);
}

function parseReadingTime(row: ImportRow): RowTime {
  const timeText = row.getText('time');
  const meridiem = UNAMBIGUOUS_TIME_PATTERN.test(timeText) ? '' : row.getText('meridiem');
  const fullText = `${timeText} ${meridiem}`.trim();
  const slotMidpoint = SLOT_MIDPOINTS.get(fullText.toLowerCase());
  if (!slotMidpoint) return row.parseTime(fullText);
  const hasTimeInDateCell = splitDateAndTime(row.getText('date')).timeText !== '';
  return row.parseTime(hasTimeInDateCell ? '' : slotMidpoint);
}

function parsePosition(row: ImportRow): Position | undefined {
  const keyword = row.getText('position').toLowerCase().replaceAll(' ', '');
  return positionSchema.options.find((position) => POSITION_KEYWORDS[position].includes(keyword));
}

function splitBloodPressure(text: string): string[] {
  if (text === '') return [];
  const parts = text.split('/');
  if (parts.length === 2) return parts.map(cleanCell);
  throw new SkippedRowError('Blood pressure isn’t two numbers such as 112/72', text);
}

/** Reads the columns whose header names `columnPosition`. Returns undefined if all are empty. */
function parseReading(
  row: ImportRow,
  columnPosition: Position | undefined,
): EntryFields<VitalsEntry> | undefined {
  const getText = (column: MeasurementColumn): string =>
    row.getText(columnPosition ? `${columnPosition}.${column}` : column);
  const [systolicPart = '', diastolicPart = ''] = splitBloodPressure(getText('bloodPressure'));
  const systolicText = getText('systolic') || systolicPart;
  const diastolicText = getText('diastolic') || diastolicPart;
  const heartRateText = getText('heartRate');
  if (systolicText + diastolicText + heartRateText === '') return undefined;

  const systolic = parseMeasurement(row, systolicText, SYSTOLIC_RULE);
  const diastolic = parseMeasurement(row, diastolicText, DIASTOLIC_RULE);
  if (!isPressureOrdered({ systolic, diastolic }))
    throw new SkippedRowError(
      'Diastolic isn’t lower than systolic',
      `${systolicText}/${diastolicText}`,
    );
  const heartRate = parseMeasurement(row, heartRateText, HEART_RATE_RULE);
  const position = columnPosition ?? parsePosition(row);
  return { kind: 'vitals', heartRate, systolic, diastolic, position };
}

function readBloodPressureRow(row: ImportRow, collector: EntryCollector): void {
  const time = parseReadingTime(row);
  const readings = COLUMN_POSITIONS.flatMap((position) => parseReading(row, position) ?? []);
  if (readings.length === 0) throw new SkippedRowError('No blood pressure or pulse');

  const note = joinTextParts([
    !parsePosition(row) && row.getText('position'),
    row.getText('symptoms'),
    row.getText('note'),
  ]);
  collector.addEntries(time, readings, note);
}

export const BLOOD_PRESSURE_FORMAT: ImportFormat = {
  sourceName: 'Blood pressure file',
  columnAliases: [
    [
      'date',
      [
        'date',
        'measurementdate',
        'datetime',
        'dateandtime',
        'timestamp',
        'timestampunixms',
        'measurementtime',
      ],
    ],
    ['time', ['time', 'measurementtime', 'timeofday']],
    ['meridiem', ['ampm']],
    ['timeZone', ['timezone']],
    ...MEASUREMENT_COLUMN_ALIASES,
    ['position', ['position', 'posture', 'bodyposition']],
    ['symptoms', ['symptoms']],
    ['note', ['notes', 'note', 'comments', 'comment']],
  ],
  requirements: [
    { label: 'Date', columns: ['date'] },
    {
      label: 'either Pulse or Systolic and Diastolic',
      columns: MEASUREMENT_COLUMN_ALIASES.map(([column]) => column),
    },
  ],
  conversionNote:
    'Readings keep their values. A time such as “morning” becomes mid-morning, and a row without a time is placed at noon.',
  readRow: readBloodPressureRow,
};
