import * as fc from 'fast-check';

import { ENTRY_KINDS } from '../../src/domain/entries/entry';
import { normalizeName } from '../../src/domain/lists/named-item';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { DEFAULT_SYMPTOMS } from '../../src/domain/symptoms/symptom';
import { toUtcTimestamp, toZonedTimestamp } from '../../src/domain/time/zoned-timestamp';

const createRange = (min: number, max: number) => fc.integer({ min, max });
const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });

const id = fc.noBias(fc.uuid({ version: 4 }));
const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
const name = text.filter((value) => value.trim() !== '');
const epochMs = createRange(Date.UTC(2026, 11, 20), Date.UTC(2027, 0, 9));
const updatedAt = epochMs.map(toUtcTimestamp);
const occurredAt = fc
  .tuple(epochMs, fc.constantFrom('America/Los_Angeles', 'Europe/London', 'Asia/Kolkata'))
  .map(([instantMs, timeZone]) => toZonedTimestamp(instantMs, timeZone));
const heartRate = createRange(25, 250);
const severity = createRange(0, 10);
const triggerTags = fc.array(name, { maxLength: 3 });

const KIND_FIELDS = {
  symptom: {
    symptomId: id,
    severity,
    durationMinutes: makeOptional(createRange(1, 1440)),
    triggerTags,
  },
  vitals: {
    heartRate,
    systolic: makeOptional(createRange(100, 260)),
    diastolic: makeOptional(createRange(30, 99)),
    vo2: makeOptional(fc.double({ min: 1, max: 100, noNaN: true })),
    healthSampleId: makeOptional(id),
  },
  standingTest: {
    baselineHeartRate: heartRate,
    readings: fc.array(fc.record({ minute: fc.constant(3), heartRate, symptomIds: fc.array(id) }), {
      maxLength: 1,
    }),
    isComplete: fc.boolean(),
  },
  medication: { medicationId: id, dose: text, doseStatus: fc.constantFrom('taken', 'skipped') },
  intake: { fluidMl: createRange(0, 10_000), sodiumMg: makeOptional(createRange(0, 20_000)) },
  exercise: {
    activity: name,
    durationMinutes: createRange(1, 1440),
    isPaced: makeOptional(fc.boolean()),
  },
  mood: { mood: createRange(1, 5), energy: makeOptional(createRange(1, 5)) },
  note: {},
  dailyCheckIn: {
    symptomRatings: fc.array(fc.record({ symptomId: id, severity })),
    sleepQuality: makeOptional(createRange(0, 3)),
    triggerTags,
    hasPostExertionalMalaise: fc.boolean(),
  },
  episode: {
    episodeType: fc.constantFrom('tachycardia', 'syncope'),
    peakHeartRate: makeOptional(heartRate),
    triggerTags,
  },
};

const entry = fc.oneof(
  ...ENTRY_KINDS.map((kind) =>
    fc.record({
      kind: fc.constant(kind),
      id,
      occurredAt,
      note: text,
      source: fc.constantFrom('manual', 'health', 'import'),
      createdAt: updatedAt,
      updatedAt,
      ...KIND_FIELDS[kind],
    }),
  ),
);

function createNamedList(fields) {
  return fc.uniqueArray(fc.record({ id, name, updatedAt, ...fields }), {
    selector: (item) => normalizeName(item.name),
  });
}

const reminder = fc.record({
  id,
  kind: fc.constant('tracking'),
  entryKind: fc.constantFrom(...ENTRY_KINDS),
  label: name,
  times: fc.subarray(['08:00', '20:30'], { minLength: 1 }),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  isEnabled: fc.boolean(),
  updatedAt,
});

const stepTotal = fc.record({
  date: occurredAt.map((timestamp) => timestamp.slice(0, 10)),
  stepCount: createRange(1, 50_000),
  updatedAt,
});

/** Any JournalData that the app can store, with reminders that stay within the notification limit. */
export const journalDataArbitrary = fc.record({
  entries: fc.array(entry, { maxLength: 40, size: 'max' }),
  symptoms: createNamedList({ isArchived: fc.boolean() }).map((items) => [
    ...DEFAULT_SYMPTOMS,
    ...items,
  ]),
  medications: createNamedList({ dose: text, isArchived: fc.boolean() }),
  presets: createNamedList(KIND_FIELDS.intake),
  reminders: fc.array(reminder, { maxLength: 4 }),
  stepTotals: fc.uniqueArray(stepTotal, { selector: (total) => total.date }),
  deletedHealthSampleIds: fc.array(id),
  settings: fc
    .record({
      fluidTargetMl: createRange(0, 10_000),
      theme: fc.constantFrom('system', 'dark'),
      updatedAt,
    })
    .map((changes) => ({ ...DEFAULT_SETTINGS, ...changes })),
});
