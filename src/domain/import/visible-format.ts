import type { LevelField } from './check-in-builder';
import type { EntryCollector } from './entry-collector';
import type { ImportFormat } from './import-format';
import type { ImportRow } from './import-row';
import { parseName } from './name-collector';
import type { RatingScale } from './rating-scale';
import { createUnsupportedRowError, SkippedRowError } from './skipped-rows';
import { MAX_LEVEL } from '../check-in/check-in-entry';
import { MAX_TRIGGER_LENGTH } from '../entries/trigger-tags';
import { MAX_SEVERITY } from '../symptoms/severity';
import { HEART_RATE_RULE } from '../vitals/measurements';

const EXERTION_SCALE: RatingScale = {
  label: 'Exertion',
  min: 0,
  max: 3,
  targetMin: 0,
  targetMax: MAX_LEVEL,
};
const SLEEP_SCALE: RatingScale = { ...EXERTION_SCALE, label: 'Sleep' };
const SEVERITY_SCALE: RatingScale = {
  ...EXERTION_SCALE,
  label: 'Severity',
  targetMax: MAX_SEVERITY,
};
const FLAG_RULE = { label: 'Yes/no answer', min: 0, max: 1 };

const EFFORT_FIELDS = new Map<string, LevelField>([
  ['physical', 'physicalEffort'],
  ['cognitive', 'mentalEffort'],
  ['emotional', 'emotionalEffort'],
]);
// Visible's symptom categories are an open set, so the other categories are the ones listed.
const UNSUPPORTED_CATEGORY_PATTERN =
  /^(?:measurement|social$|funcap|meds)|medic|supplement|treatment/;
const SLEEP_TRACKER_PATTERN = /^sleep(?:quality)?$/;

function readCheckInRow(row: ImportRow, category: string, collector: EntryCollector): void {
  const checkIn = collector.getCheckIn(row.parseTime());
  const effortField = EFFORT_FIELDS.get(category);
  if (effortField) {
    checkIn.setLevel(effortField, collector.readRating(row, EXERTION_SCALE));
  } else if (category === 'sleep') {
    // On another tracker, such as "Insomnia", a higher value can mean worse sleep.
    if (!SLEEP_TRACKER_PATTERN.test(row.parseKeyword('name')))
      throw createUnsupportedRowError(row.getText('name'));
    checkIn.setLevel('sleepQuality', collector.readRating(row, SLEEP_SCALE));
  } else if (category === 'experience') {
    const isSet = row.parseInteger(row.getText('value'), FLAG_RULE) === 1;
    checkIn.setFlag(parseName(row.getText('name'), MAX_TRIGGER_LENGTH), isSet, row.rowNumber);
  } else if (category === 'note') {
    if (row.getText('value') === '') throw new SkippedRowError('No value');
    checkIn.addNote(row.getText('value'));
  } else {
    const severity = collector.readRating(row, SEVERITY_SCALE);
    checkIn.setSeverity(collector.symptoms.addName(row.getText('name')), severity);
  }
}

function readVisibleRow(row: ImportRow, collector: EntryCollector): void {
  const category = row.parseKeyword('category');
  if (category === 'measurement' && row.parseKeyword('name') === 'restinghr') {
    const restingHeartRate = row.parseInteger(row.getText('value'), HEART_RATE_RULE);
    collector.addEntries(row.parseTime(), [{ kind: 'vitals', restingHeartRate }]);
  } else if (UNSUPPORTED_CATEGORY_PATTERN.test(category)) {
    // This includes "HRV", which Visible reports as a score and not in milliseconds.
    throw createUnsupportedRowError(row.getText('name'));
  } else {
    readCheckInRow(row, category, collector);
  }
}

export const VISIBLE_FORMAT: ImportFormat = {
  sourceName: 'Visible',
  columnAliases: [
    ['date', ['observationdate']],
    ['name', ['trackername']],
    ['category', ['trackercategory']],
    ['value', ['observationvalue']],
  ],
  requirements: [
    { label: 'observation_date', columns: ['date'] },
    { label: 'tracker_name', columns: ['name'] },
    { label: 'tracker_category', columns: ['category'] },
    { label: 'observation_value', columns: ['value'] },
  ],
  conversionNote:
    'Each day becomes one check-in. Visible records no times, so entries are placed at noon.',
  readRow: readVisibleRow,
};
