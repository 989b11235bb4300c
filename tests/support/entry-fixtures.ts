import type { Entry, EntryKind } from '../../src/domain/entries/entry';
import { createRandomId, deriveId } from '../../src/domain/ids';
import { deriveSymptomId } from '../../src/domain/symptoms/symptom';

export const TODAY = '2027-01-09';
export const DIZZINESS_ID = deriveSymptomId('Dizziness');
export const FATIGUE_ID = deriveSymptomId('Fatigue');

export const MIDODRINE = {
  id: deriveId('test/midodrine'),
  name: 'Midodrine',
  dose: '2.5 mg',
  isArchived: false,
};

const DEFAULT_FIELDS = {
  symptom: { symptomId: DIZZINESS_ID, severity: 6, triggerTags: [] },
  vitals: {},
  standingTest: { baselineHeartRate: 70, readings: [], isComplete: false },
  medication: { medicationId: MIDODRINE.id, dose: MIDODRINE.dose, doseStatus: 'taken' },
  intake: {},
  exercise: { activity: 'Walking', durationMinutes: 15 },
  mood: {},
  note: { note: 'A note' },
  dailyCheckIn: { symptomRatings: [], triggerTags: [], hasPostExertionalMalaise: false },
  episode: { episodeType: 'presyncope', triggerTags: [] },
};

type KindEntry<Kind> = Extract<Entry, { kind: Kind }>;

/** A manual entry at 08:00 today. Vitals, intake and mood need a value in `overrides`. */
export function createEntryFixture<Kind extends EntryKind>(
  kind: Kind,
  overrides: Partial<KindEntry<Kind>> = {},
) {
  const occurredAt = overrides.occurredAt ?? `${TODAY}T08:00:00-08:00`;
  const createdAt = new Date(occurredAt).toISOString();
  const baseFields = {
    id: createRandomId(),
    kind,
    occurredAt,
    note: '',
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
  };
  return { ...baseFields, ...DEFAULT_FIELDS[kind], ...overrides } as KindEntry<Kind>;
}
