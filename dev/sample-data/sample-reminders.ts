import { FLUDROCORTISONE, MIDODRINE } from './sample-lists';
import { deriveId } from '../../src/domain/ids';
import { ALL_WEEKDAYS, type Reminder } from '../../src/domain/reminders/reminder';
import { EPOCH_TIMESTAMP, type LocalTime } from '../../src/domain/time/zoned-timestamp';

function createCommonFields(label: string, times: LocalTime[]): Omit<Reminder, 'kind'> {
  return {
    id: deriveId(`sample-reminder/${label}`),
    label,
    times,
    weekdays: [...ALL_WEEKDAYS],
    isEnabled: true,
    updatedAt: EPOCH_TIMESTAMP,
  };
}

export const SAMPLE_REMINDERS: readonly Reminder[] = [
  {
    ...createCommonFields('Daytime tablets', ['07:00', '11:00', '15:00']),
    kind: 'medication',
    medicationId: MIDODRINE.id,
  },
  {
    ...createCommonFields('With breakfast', ['08:00']),
    kind: 'medication',
    medicationId: FLUDROCORTISONE.id,
  },
  {
    ...createCommonFields('Morning vitals', ['08:30']),
    kind: 'tracking',
    entryKind: 'vitals',
    weekdays: [1, 3, 5],
  },
  {
    ...createCommonFields('How was today?', ['20:30']),
    kind: 'tracking',
    entryKind: 'dailyCheckIn',
  },
  {
    ...createCommonFields('Weekly standing test', ['10:00']),
    kind: 'tracking',
    entryKind: 'standingTest',
    weekdays: [0],
    isEnabled: false,
  },
];
