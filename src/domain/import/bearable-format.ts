import type { CheckInBuilder } from './check-in-builder';
import type { EntryCollector } from './entry-collector';
import type { ImportFormat } from './import-format';
import type { ImportRow } from './import-row';
import { parseName } from './name-collector';
import type { RatingScale } from './rating-scale';
import { createUnsupportedRowError, SkippedRowError } from './skipped-rows';
import type { RowTime } from './timestamp-reader';
import { MAX_LEVEL } from '../check-in/check-in-entry';
import { joinTextParts } from '../entries/entry-text';
import { MAX_TRIGGER_LENGTH } from '../entries/trigger-tags';
import { MAX_DOSE_LENGTH } from '../medications/medication';
import { MAX_MOOD_RATING } from '../mood/mood-entry';
import { MAX_SEVERITY } from '../symptoms/severity';

const SEVERITY_SCALE: RatingScale = {
  label: 'Severity',
  min: 0,
  max: 4,
  targetMin: 0,
  targetMax: MAX_SEVERITY,
};
const MOOD_SCALE: RatingScale = {
  label: 'Mood',
  min: 1,
  max: 10,
  targetMin: 1,
  targetMax: MAX_MOOD_RATING,
};
const ENERGY_SCALE: RatingScale = { ...MOOD_SCALE, label: 'Energy', max: 5 };
const SLEEP_SCALE: RatingScale = {
  label: 'Sleep',
  min: 1,
  max: 5,
  targetMin: 0,
  targetMax: MAX_LEVEL,
};

const SLOT_MIDPOINTS = new Map([
  ['pre', '03:00'],
  ['am', '09:00'],
  ['mid', '15:00'],
  ['pm', '21:00'],
  ['all day', '12:00'],
]);
const FACTOR_CATEGORY_PATTERN =
  /factor|^(?:lifestyle|active|social|work|weather|personalcare|behaviou?ralpatterns)$/;
const ABSENT_FACTOR_PATTERN = / [-–] none$/i;
// Symbols, joiners, surrogates and the emoji variation selector.
const LEADING_EMOJI_PATTERN = /^(?:[\u2000-\u2bff\ud800-\udfff]|\ufe0f)+ /;
const TRAILING_PARENTHESIS_PATTERN = /^(.+?)\s*\(([^()]*)\)$/;

function parseSlotTime(row: ImportRow): RowTime {
  return row.parseTime(SLOT_MIDPOINTS.get(row.getText('time').toLowerCase()));
}

/** Splits "Back (lower) pain (Moderate)" into "Back (lower) pain" and "Moderate". */
function splitDetail(row: ImportRow): { name: string; suffix: string } {
  const detail = row.getText('name');
  const match = TRAILING_PARENTHESIS_PATTERN.exec(detail);
  return { name: match?.[1] ?? detail, suffix: match?.[2]?.trim() ?? '' };
}

function parseDose(row: ImportRow, unit: string): string {
  const amount = row.parseDecimal(row.getText('value'), 'Amount');
  if (amount === 0) throw new SkippedRowError('Amount is 0');
  // A unit such as "500 mg" is the strength of one tablet.
  const dose = /^\d/.test(unit) ? `${amount} × ${unit}` : `${amount} ${unit}`.trim();
  if (dose.length <= MAX_DOSE_LENGTH) return dose;
  throw new SkippedRowError(`Dose is longer than ${MAX_DOSE_LENGTH} characters`, dose);
}

function readSymptomRow(row: ImportRow, collector: EntryCollector): void {
  const time = parseSlotTime(row);
  const severity = collector.readRating(row, SEVERITY_SCALE);
  const symptomId = collector.symptoms.addName(splitDetail(row).name);
  const note = row.getText('note');
  collector.addEntries(time, [{ kind: 'symptom', symptomId, severity, triggerTags: [] }], note);
}

function readMedicationRow(row: ImportRow, collector: EntryCollector): void {
  const time = parseSlotTime(row);
  const { name, suffix } = splitDetail(row);
  const dose = parseDose(row, suffix);
  const medicationId = collector.medications.addName(name);
  const note = row.getText('note');
  collector.addEntries(
    time,
    [{ kind: 'medication', medicationId, dose, doseStatus: 'taken' }],
    note,
  );
}

function readMoodRow(row: ImportRow, field: 'mood' | 'energy', collector: EntryCollector): void {
  const time = parseSlotTime(row);
  const rating = collector.readRating(row, field === 'mood' ? MOOD_SCALE : ENERGY_SCALE);
  const ratings = { mood: undefined, energy: undefined, [field]: rating };
  const note = joinTextParts([row.getText('name'), row.getText('note')]);
  collector.addEntries(time, [{ kind: 'mood', ...ratings }], note);
}

/** A check-in covers the whole day, so the row's time of day is not read. */
function getCheckIn(row: ImportRow, collector: EntryCollector): CheckInBuilder {
  return collector.getCheckIn(row.parseTime(''));
}

function readSleepRow(row: ImportRow, collector: EntryCollector): void {
  const checkIn = getCheckIn(row, collector);
  checkIn.setLevel('sleepQuality', collector.readRating(row, SLEEP_SCALE));
  checkIn.addNote(row.getText('note'));
}

/** A factor can have an emoji before its name and a level after it: "☕ Caffeine - Little". */
function readFactorRow(row: ImportRow, collector: EntryCollector): void {
  const checkIn = getCheckIn(row, collector);
  const triggerTags = row
    .getText('name')
    .split('|')
    .map((text) => text.trim().replace(LEADING_EMOJI_PATTERN, ''))
    .filter((text) => !ABSENT_FACTOR_PATTERN.test(text))
    .map((text) => parseName(text, MAX_TRIGGER_LENGTH));
  if (triggerTags.length === 0) checkIn.emptyRowNumbers.push(row.rowNumber);
  checkIn.addTriggers(triggerTags);
  checkIn.addNote(row.getText('note'));
}

/** Each day of a cycle has a row, whose value is the phase. */
function readPeriodRow(row: ImportRow, collector: EntryCollector): void {
  if (row.getText('value').toLowerCase() !== 'period')
    throw createUnsupportedRowError('Cycle phase');
  const checkIn = getCheckIn(row, collector);
  checkIn.addTriggers(['Period']);
  checkIn.addNote(joinTextParts([row.getText('name'), row.getText('note')]));
}

function readBearableRow(row: ImportRow, collector: EntryCollector): void {
  const category = row.parseKeyword('category');
  if (category === 'symptom') readSymptomRow(row, collector);
  else if (category === 'medssupplements') readMedicationRow(row, collector);
  else if (category === 'mood' || category === 'energy') readMoodRow(row, category, collector);
  else if (category === 'sleepquality') readSleepRow(row, collector);
  else if (category === 'period') readPeriodRow(row, collector);
  else if (FACTOR_CATEGORY_PATTERN.test(category)) readFactorRow(row, collector);
  else throw createUnsupportedRowError(row.getText('category'));
}

export const BEARABLE_FORMAT: ImportFormat = {
  sourceName: 'Bearable',
  columnAliases: [
    ['date', ['dateformatted', 'date']],
    ['spelledDate', ['date']],
    ['weekday', ['weekday']],
    ['time', ['timeofday']],
    ['category', ['category']],
    ['value', ['ratingamount']],
    ['name', ['detail']],
    ['note', ['notes']],
  ],
  requirements: [
    { label: 'date', columns: ['date'] },
    { label: 'category', columns: ['category'] },
    { label: 'rating/amount', columns: ['value'] },
    { label: 'detail', columns: ['name'] },
  ],
  conversionNote:
    'A time such as “am” becomes mid-morning, and a row without a time is placed at noon. Sleep quality goes into that day’s check-in. Period days and factors become its triggers, except factors marked “None”.',
  readRow: readBearableRow,
};
