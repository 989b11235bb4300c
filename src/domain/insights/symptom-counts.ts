import type { Entry } from '../entries/entry';
import type { FormatContext } from '../entries/entry-text';
import { groupItems } from '../lists/group-items';
import { normalizeName } from '../lists/named-item';
import type { SymptomEntry } from '../symptoms/symptom-entry';
import { getLocalTime, type LocalTime } from '../time/zoned-timestamp';

const MAX_TRIGGER_COUNT = 3;

export const DAY_PERIODS = ['Morning', 'Afternoon', 'Evening', 'Night'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

export const DAY_PERIOD_START_TIMES: Record<DayPeriod, LocalTime> = {
  Morning: '05:00',
  Afternoon: '12:00',
  Evening: '17:00',
  Night: '22:00',
};

interface TriggerCount {
  tag: string;
  entryCount: number;
}

export interface SymptomCounts {
  symptomId: string;
  name: string;
  entryCount: number;
  /** The most frequent triggers, in descending order. */
  triggerCounts: TriggerCount[];
  /** Counts manual entries only, because an imported row may not have had a time. */
  entryCountsByPeriod: Record<DayPeriod, number>;
}

function countTriggers(entries: readonly SymptomEntry[]): TriggerCount[] {
  const allTags = entries.flatMap((entry) => entry.triggerTags);
  return [...groupItems(allTags, normalizeName)]
    .map(([name, tags]) => ({ tag: tags[0] ?? name, entryCount: tags.length }))
    .sort((left, right) => right.entryCount - left.entryCount)
    .slice(0, MAX_TRIGGER_COUNT);
}

function countByPeriod(entries: readonly SymptomEntry[]): Record<DayPeriod, number> {
  const counts = { Morning: 0, Afternoon: 0, Evening: 0, Night: 0 };
  for (const { occurredAt } of entries) {
    const time = getLocalTime(occurredAt);
    counts[DAY_PERIODS.findLast((period) => time >= DAY_PERIOD_START_TIMES[period]) ?? 'Night']++;
  }
  return counts;
}

/**
 * Counts the symptom entries with a severity above 0, most frequent symptom first. A check-in rates
 * a whole day, so its time and triggers belong to no single symptom.
 */
export function countSymptoms(entries: readonly Entry[], context: FormatContext): SymptomCounts[] {
  const allSymptomEntries = entries
    .filter((entry) => entry.kind === 'symptom')
    .filter((entry) => entry.severity > 0);
  return [...groupItems(allSymptomEntries, (entry) => entry.symptomId)]
    .map(([symptomId, symptomEntries]) => ({
      symptomId,
      name: context.getSymptomName(symptomId),
      entryCount: symptomEntries.length,
      triggerCounts: countTriggers(symptomEntries),
      entryCountsByPeriod: countByPeriod(
        symptomEntries.filter((entry) => entry.source === 'manual'),
      ),
    }))
    .sort((left, right) => right.entryCount - left.entryCount);
}
