import { format } from 'date-fns/format';

import { SeededRandom } from './seeded-random';
import {
  createTrailingRange,
  listDatesInRange,
  type LocalDate,
} from '../../src/domain/time/local-date';

const SAMPLE_SEED = 9;
const VISIBLE_RATED_TRACKERS = [
  'Fatigue,General',
  'Fever,General',
  'Sore throat,General',
  'Brain Fog,Brain',
  'Dizziness,Brain',
  'Memory issues,Brain',
  'Headache,Pain',
  'Joint pain,Pain',
  'Muscle aches,Muscles',
  'Muscle weakness,Muscles',
  'Light sensitivity,Sensory',
  'Noise sensitivity,Sensory',
  'Nausea,Gastrointestinal',
  'Stomach pain,Gastrointestinal',
  'Palpitations,Heart and Lungs',
  'Shortness of breath,Heart and Lungs',
  'Physically active,Physical',
  'Mentally demanding,Cognitive',
  'Socially demanding,Social',
  'Emotionally stressful,Emotional',
  'Sleep,Sleep',
];
const BEARABLE_SYMPTOMS = ['Dizziness', 'Fatigue', 'Back (lower) pain', 'Tinnitus', 'Headache'];
const BEARABLE_SLOTS = ['pre', 'am', 'mid', 'pm'];
const BEARABLE_SEVERITY_LABELS = ['None', 'Mild', 'Moderate', 'Severe', 'Unbearable'];
const READING_TIMES = ['07:30', '08:05', '12:40', '17:15', '21:50'];

export interface SampleFormat {
  header: string;
  rowsPerDay: number;
  createDayRows: (date: LocalDate, random: SeededRandom) => string[];
}

function formatSampleDate(date: LocalDate, pattern: string): string {
  return format(new Date(`${date}T12:00`), pattern);
}

export const VISIBLE_SAMPLE: SampleFormat = {
  header: 'observation_date,tracker_name,tracker_category,observation_value ',
  rowsPerDay: 25,
  createDayRows: (date, random) =>
    [
      ...VISIBLE_RATED_TRACKERS.map((tracker) => `${tracker},${random.drawInteger(0, 3)}`),
      `Crash,Experience,${Number(random.drawBoolean(0.1))}`,
      `Resting HR,Measurement,${random.drawInteger(58, 76)}`,
      `HRV,Measurement,${random.drawInteger(40, 70)}`,
      `Stability Score,Measurement,${random.drawInteger(1, 5)}`,
    ].map((cells) => `${date},${cells} `),
};

export const BEARABLE_SAMPLE: SampleFormat = {
  header: 'date,weekday,time of day,category,rating/amount,detail,notes',
  rowsPerDay: 25,
  createDayRows(date, random) {
    const dateCells = formatSampleDate(date, '"do MMM yyyy","EEEE"');
    const symptomRows = BEARABLE_SLOTS.flatMap((slot) =>
      BEARABLE_SYMPTOMS.map((name) => {
        const rating = random.drawInteger(0, 4);
        return [slot, 'Symptom', rating, `${name} (${BEARABLE_SEVERITY_LABELS[rating]})`];
      }),
    );
    return [
      ...symptomRows,
      ['9:30', 'Mood', random.drawInteger(1, 10), ''],
      ['9:30', 'Energy', random.drawInteger(1, 5), ''],
      ['', 'Sleep quality', random.drawInteger(1, 5), ''],
      ['8:00', 'Meds/Supplements', 2.5, 'Ivabradine (mg)'],
      ['all day', 'Gratitudes', '', 'Sunshine'],
    ].map((cells) => `${dateCells},"${cells.join('","')}",""`);
  },
};

export const OMRON_SAMPLE: SampleFormat = {
  header: 'Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Symptoms,Consumed,TruRead,Notes',
  rowsPerDay: READING_TIMES.length,
  createDayRows: (date, random) =>
    READING_TIMES.map((time) => {
      const values = [
        random.drawInteger(95, 125),
        random.drawInteger(58, 82),
        random.drawInteger(62, 118),
      ];
      return `${formatSampleDate(date, 'MMM d yyyy')},${time},${values.join(',')},-,-,-,-`;
    }),
};

/** Returns an invented export of `dayCount` days that ends on `endDate`. */
export function createSampleCsv(
  sample: SampleFormat,
  endDate: LocalDate,
  dayCount: number,
): string {
  const random = new SeededRandom(SAMPLE_SEED);
  const dates = listDatesInRange(createTrailingRange(endDate, dayCount));
  return [sample.header, ...dates.flatMap((date) => sample.createDayRows(date, random))].join('\n');
}
