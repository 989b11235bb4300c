import { cleanCell } from './cell-text';
import type { EntryCollector } from './entry-collector';
import type { ImportFormat } from './import-format';
import type { ImportRow } from './import-row';
import { SkippedRowError } from './skipped-rows';
import { joinTextParts } from '../entries/entry-text';
import type { NumberRule } from '../forms/number-field';
import {
  DIASTOLIC_RULE,
  HEART_RATE_RULE,
  isPressureOrdered,
  SYSTOLIC_RULE,
  type BloodPressure,
  type Position,
} from '../vitals/measurements';

const POSITIONS = new Map<string, Position>([
  ['lying', 'lying'],
  ['lying down', 'lying'],
  ['supine', 'lying'],
  ['sitting', 'sitting'],
  ['seated', 'sitting'],
  ['standing', 'standing'],
]);
const UNIT_SUFFIX_PATTERN = /(\d)\s*(?:mmhg|bpm)$/i;

function parseMeasurement(row: ImportRow, text: string, rule: NumberRule): number | undefined {
  return text === '' ? undefined : row.parseInteger(text.replace(UNIT_SUFFIX_PATTERN, '$1'), rule);
}

/** Reads separate columns, or one column with values such as "112/72". */
function parseBloodPressure(row: ImportRow): BloodPressure {
  const combinedText = row.getText('bloodPressure');
  const combinedParts = combinedText.split('/');
  const systolicText = row.getText('systolic') || cleanCell(combinedParts[0]);
  const diastolicText = row.getText('diastolic') || cleanCell(combinedParts.slice(1).join('/'));
  const pressure = {
    systolic: parseMeasurement(row, systolicText, SYSTOLIC_RULE),
    diastolic: parseMeasurement(row, diastolicText, DIASTOLIC_RULE),
  };
  if (isPressureOrdered(pressure)) return pressure;
  throw new SkippedRowError(
    'Diastolic isn’t lower than systolic',
    `${systolicText}/${diastolicText}`,
  );
}

function readBloodPressureRow(row: ImportRow, collector: EntryCollector): void {
  const time = row.parseTime();
  const { systolic, diastolic } = parseBloodPressure(row);
  const heartRate = parseMeasurement(row, row.getText('heartRate'), HEART_RATE_RULE);
  if ((heartRate ?? systolic ?? diastolic) === undefined)
    throw new SkippedRowError('No blood pressure or pulse');

  const positionText = row.getText('position');
  const position = POSITIONS.get(positionText.toLowerCase());
  const note = joinTextParts([
    !position && positionText,
    row.getText('symptoms'),
    row.getText('note'),
  ]);
  collector.addEntry(time, { kind: 'vitals', heartRate, systolic, diastolic, position }, note);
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
    ['time', ['time', 'measurementtime']],
    ['timeZone', ['timezone']],
    [
      'systolic',
      ['systolic', 'sys', 'sbp', 'systolicbp', 'systolicpressure', 'systolicbloodpressure'],
    ],
    [
      'diastolic',
      ['diastolic', 'dia', 'dbp', 'diastolicbp', 'diastolicpressure', 'diastolicbloodpressure'],
    ],
    ['bloodPressure', ['bloodpressure', 'bp']],
    ['heartRate', ['pulse', 'heartrate', 'bpm', 'hr', 'pulserate']],
    ['position', ['position', 'posture', 'bodyposition']],
    ['symptoms', ['symptoms']],
    ['note', ['notes', 'note', 'comments', 'comment']],
  ],
  requirements: [
    { label: 'Date', columns: ['date'] },
    {
      label: 'Systolic and Diastolic, or Pulse',
      columns: ['systolic', 'diastolic', 'bloodPressure', 'heartRate'],
    },
  ],
  conversionNote: 'Readings keep their values. A row without a time is placed at noon.',
  readRow: readBloodPressureRow,
};
