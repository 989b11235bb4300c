import type { SeededRandom } from './seeded-random';
import type { Entry } from '../../src/domain/entries/entry';
import { createRandomId } from '../../src/domain/ids';
import { MAX_SEVERITY } from '../../src/domain/symptoms/severity';
import { addDays, type LocalDate } from '../../src/domain/time/local-date';
import { combineDateAndTime, toUtcTimestamp } from '../../src/domain/time/zoned-timestamp';
import type { EntryDraft } from '../../src/stores/journal/entry-actions-store';

/** One day of an invented person with POTS, from which each entry kind derives its values. */
export interface SampleDay {
  date: LocalDate;
  /** 0 for today, 1 for yesterday. */
  ageDays: number;
  /** Such as `-08:00`. */
  utcOffset: string;
  isLogged: boolean;
  isWellHydrated: boolean;
  exercise: 'none' | 'paced' | 'unpaced';
  hasPostExertionalMalaise: boolean;
  severityBySymptomName: Record<string, number>;
}

function drawExercise(random: SeededRandom): SampleDay['exercise'] {
  if (random.drawBoolean(0.2)) return 'unpaced';
  return random.drawBoolean(0.4) ? 'paced' : 'none';
}

/**
 * Returns oldest first. Two effects are built in: fatigue rises two days after unpaced exercise,
 * and dizziness is lower on well-hydrated days.
 */
export function simulateSampleDays(
  today: LocalDate,
  dayCount: number,
  timeZone: string,
  random: SeededRandom,
): SampleDay[] {
  const drawSeverity = (mean: number): number =>
    Math.min(MAX_SEVERITY, Math.max(0, Math.round(mean + 3 * (random.drawFraction() - 0.5))));
  const days: SampleDay[] = [];
  let baseline = 0;
  for (let ageDays = dayCount - 1; ageDays >= 0; ageDays--) {
    const date = addDays(today, -ageDays);
    const isWellHydrated = random.drawBoolean(0.55);
    const exertionEffect = days.at(-2)?.exercise === 'unpaced' ? 3 : 0;
    baseline = 0.7 * baseline + 2 * (random.drawFraction() - 0.5);
    days.push({
      date,
      ageDays,
      utcOffset: combineDateAndTime(date, '12:00', timeZone).slice(-6),
      isLogged: ageDays < 3 || random.drawBoolean(0.93),
      isWellHydrated,
      exercise: drawExercise(random),
      hasPostExertionalMalaise: exertionEffect > 0 && baseline > 0,
      severityBySymptomName: {
        Dizziness: drawSeverity(baseline + (isWellHydrated ? 3.5 : 6)),
        Fatigue: drawSeverity(baseline + 4.5 + exertionEffect),
        Palpitations: drawSeverity(baseline + 2),
        'Brain fog': drawSeverity(baseline + 3),
        Headache: random.drawBoolean(0.25) ? drawSeverity(4) : 0,
        Nausea: random.drawBoolean(0.15) ? drawSeverity(3) : 0,
      },
    });
  }
  return days;
}

/** Creates a manual entry at a random minute in the first half of `hour`. */
export function createSampleEntry(
  day: SampleDay,
  hour: number,
  draft: EntryDraft,
  random: SeededRandom,
): Entry {
  const time = [hour, random.drawInteger(0, 29), 0]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  const occurredAt = `${day.date}T${time}${day.utcOffset}`;
  const createdAt = toUtcTimestamp(Date.parse(occurredAt));
  return {
    id: createRandomId(),
    occurredAt,
    note: '',
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    ...draft,
  };
}
