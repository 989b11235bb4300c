import { DUPLICATE_ROW_REASON, SkippedRowError } from './skipped-rows';
import type { CheckInEntry } from '../check-in/check-in-entry';
import type { EntryFields } from '../entries/entry-base';
import { mergeNames } from '../lists/named-item';
import type { ZonedTimestamp } from '../time/zoned-timestamp';

export type LevelField = 'physicalEffort' | 'mentalEffort' | 'emotionalEffort' | 'sleepQuality';

function setValueOnce<Key, Value>(values: Map<Key, Value>, key: Key, value: Value): void {
  if (values.get(key) === value) throw new SkippedRowError(DUPLICATE_ROW_REASON);
  if (values.has(key)) throw new SkippedRowError('An earlier row has another value for that day');
  values.set(key, value);
}

/** Combines the rows of one day. A second value for the same answer throws SkippedRowError. */
export class CheckInBuilder {
  /** The rows that only state an absence, such as a flag of 0. They alone make no check-in. */
  readonly emptyRowNumbers: number[] = [];
  private readonly severitiesBySymptomId = new Map<string, number>();
  private readonly levels = new Map<LevelField, number>();
  private readonly flags = new Map<string, boolean>();
  private readonly notes = new Set<string>();
  private triggerTags: string[] = [];
  private hasPostExertionalMalaise = false;

  constructor(readonly occurredAt: ZonedTimestamp) {}

  get isEmpty(): boolean {
    const answerCount = this.severitiesBySymptomId.size + this.levels.size + this.notes.size;
    return answerCount + this.triggerTags.length === 0 && !this.hasPostExertionalMalaise;
  }

  get note(): string {
    return [...this.notes].join('\n');
  }

  setSeverity(symptomId: string, severity: number): void {
    setValueOnce(this.severitiesBySymptomId, symptomId, severity);
  }

  setLevel(field: LevelField, level: number): void {
    setValueOnce(this.levels, field, level);
  }

  /** The flag "Crash" is post-exertional malaise. Any other flag is a trigger. */
  setFlag(name: string, isSet: boolean, rowNumber: number): void {
    const flagKey = name.toLowerCase();
    setValueOnce(this.flags, flagKey, isSet);
    if (!isSet) this.emptyRowNumbers.push(rowNumber);
    else if (flagKey === 'crash') this.hasPostExertionalMalaise = true;
    else this.addTriggers([name]);
  }

  addTriggers(names: readonly string[]): void {
    this.triggerTags = mergeNames(this.triggerTags, names);
  }

  addNote(note: string): void {
    if (note !== '') this.notes.add(note);
  }

  buildFields(): EntryFields<CheckInEntry> {
    return {
      kind: 'dailyCheckIn',
      symptomRatings: Array.from(this.severitiesBySymptomId, ([symptomId, severity]) => ({
        symptomId,
        severity,
      })),
      ...Object.fromEntries(this.levels),
      triggerTags: this.triggerTags,
      hasPostExertionalMalaise: this.hasPostExertionalMalaise,
    };
  }
}
