import { createSampleEntry, type SampleDay } from './sample-days';
import { ELECTROLYTE_DRINK, FLUDROCORTISONE, IBUPROFEN, MIDODRINE } from './sample-lists';
import type { SeededRandom } from './seeded-random';
import type { Entry } from '../../src/domain/entries/entry';
import type { DoseStatus } from '../../src/domain/medications/medication-entry';
import { deriveSymptomId } from '../../src/domain/symptoms/symptom';
import type { Position } from '../../src/domain/vitals/measurements';
import type { EntryDraft } from '../../src/stores/journal/entry-actions-store';

type TimedDraft = [hour: number, draft: EntryDraft];

const MIN_LOGGED_SEVERITY = 4;
const DOSE_CHANGE_AGE_DAYS = 12;
const BASE_HEART_RATES: Record<Position, number> = { lying: 68, sitting: 82, standing: 106 };
const TRIGGER_COMBINATIONS = [
  [],
  [],
  ['Standing'],
  ['Shower', 'Heat'],
  ['Poor sleep'],
  ['Large meal'],
  ['Standing', 'Heat'],
  ['Screen time'],
];
const NOTES = [
  'Needed the shower stool today.',
  'Compression tights made the grocery run easier.',
  'Worked from bed in the afternoon.',
  'Woke twice with a racing heart.',
];

function draftSymptoms(day: SampleDay, random: SeededRandom): TimedDraft[] {
  return Object.entries(day.severityBySymptomName)
    .filter(([, severity]) => severity >= MIN_LOGGED_SEVERITY)
    .map(([name, severity]) => [
      name === 'Dizziness' ? random.drawInteger(8, 10) : random.drawInteger(11, 19),
      {
        kind: 'symptom',
        symptomId: deriveSymptomId(name),
        severity,
        durationMinutes: random.drawBoolean(0.5) ? random.drawItem([10, 20, 45, 90]) : undefined,
        triggerTags: random.drawItem(TRIGGER_COMBINATIONS),
      },
    ]);
}

function draftVitals(hour: number, position: Position, random: SeededRandom): TimedDraft {
  const heartRate = BASE_HEART_RATES[position] + random.drawInteger(-6, 10);
  return [
    hour,
    {
      kind: 'vitals',
      position,
      heartRate,
      systolic: random.drawInteger(100, 118),
      diastolic: random.drawInteger(64, 78),
    },
  ];
}

function drawDoseStatus(random: SeededRandom): DoseStatus {
  return random.drawBoolean(0.92) ? 'taken' : random.drawItem<DoseStatus>(['late', 'skipped']);
}

function draftDoses(day: SampleDay, random: SeededRandom): TimedDraft[] {
  const midodrineDose = day.ageDays > DOSE_CHANGE_AGE_DAYS ? '2.5 mg' : MIDODRINE.dose;
  const schedule = [
    ...[7, 11, 15].map((hour) => ({ hour, medicationId: MIDODRINE.id, dose: midodrineDose })),
    { hour: 8, medicationId: FLUDROCORTISONE.id, dose: FLUDROCORTISONE.dose },
  ];
  const drafts = schedule.map(({ hour, ...fields }): TimedDraft => [
    hour,
    { kind: 'medication', ...fields, doseStatus: drawDoseStatus(random) },
  ]);
  if (day.severityBySymptomName.Headache) {
    drafts.push([
      19,
      { kind: 'medication', medicationId: IBUPROFEN.id, dose: IBUPROFEN.dose, doseStatus: 'taken' },
    ]);
  }
  return drafts;
}

function draftIntake(day: SampleDay, random: SeededRandom): TimedDraft[] {
  const { name: presetName, fluidMl, sodiumMg } = ELECTROLYTE_DRINK;
  const drinkSizesMl = day.isWellHydrated ? [850, 1000] : [250, 500, 600];
  return [
    [8, { kind: 'intake', presetName, fluidMl, sodiumMg }],
    ...[10, 13, 18].map((hour): TimedDraft => [
      hour,
      {
        kind: 'intake',
        fluidMl: random.drawItem(drinkSizesMl),
        sodiumMg: random.drawItem([500, 1000, 1500, 2000]),
      },
    ]),
  ];
}

function draftOccasionalEntries(day: SampleDay, random: SeededRandom): TimedDraft[] {
  const energy = day.hasPostExertionalMalaise ? 1 : random.drawInteger(2, 4);
  const drafts: TimedDraft[] = [[20, { kind: 'mood', mood: random.drawInteger(2, 5), energy }]];
  if (day.exercise !== 'none') {
    const isPaced = day.exercise === 'paced';
    const activity = isPaced ? random.drawItem(['Recumbent bike', 'Stretching']) : 'Walking';
    const durationMinutes = random.drawItem(isPaced ? [10, 15, 20] : [30, 45]);
    drafts.push([
      16,
      {
        kind: 'exercise',
        activity,
        durationMinutes,
        tolerance: random.drawInteger(1, 3) + (isPaced ? 2 : 0),
        isPaced,
      },
    ]);
  }
  if (random.drawBoolean(0.2)) drafts.push([21, { kind: 'note', note: random.drawItem(NOTES) }]);
  return drafts;
}

/** Creates the entries of the seven quick-add kinds for one day. */
export function createSampleJournalEntries(day: SampleDay, random: SeededRandom): Entry[] {
  const drafts = [
    ...draftSymptoms(day, random),
    draftVitals(8, 'standing', random),
    draftVitals(17, random.drawItem<Position>(['lying', 'sitting']), random),
    ...draftDoses(day, random),
    ...draftIntake(day, random),
    ...draftOccasionalEntries(day, random),
  ];
  return drafts.map(([hour, draft]) => createSampleEntry(day, hour, draft, random));
}
