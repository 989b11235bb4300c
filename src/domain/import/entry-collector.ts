import { CheckInBuilder } from './check-in-builder';
import type { ImportRow } from './import-row';
import { NameCollector } from './name-collector';
import { convertRating, type RatingScale } from './rating-scale';
import { DUPLICATE_ROW_REASON, SkippedRowError, type SkippedRow } from './skipped-rows';
import type { RowTime } from './timestamp-reader';
import { deriveCheckInId } from '../check-in/check-in-entry';
import { entrySchema, type Entry } from '../entries/entry';
import { MAX_NOTE_LENGTH, type EntryFields } from '../entries/entry-base';
import { deriveId } from '../ids';
import { MAX_MEDICATION_NAME_LENGTH } from '../medications/medication';
import { MAX_SYMPTOM_NAME_LENGTH } from '../symptoms/symptom';
import { visitItems, type Task } from '../tasks/task';
import type { LocalDate } from '../time/local-date';
import { EPOCH_TIMESTAMP, getLocalDate, type ZonedTimestamp } from '../time/zoned-timestamp';

// Ends a part at a word boundary or, in text without spaces, outside a surrogate pair.
const NOTE_PART_PATTERN = new RegExp(
  `\\S[^]{0,${MAX_NOTE_LENGTH - 1}}(?=\\s|$)|\\S{1,${MAX_NOTE_LENGTH}}(?![\\udc00-\\udfff])`,
  'g',
);

function splitNote(note: string): string[] {
  return note.length <= MAX_NOTE_LENGTH ? [note] : (note.match(NOTE_PART_PATTERN) ?? []);
}

/** Accumulates what the rows of one file yield. */
export class EntryCollector {
  readonly entries: Entry[] = [];
  readonly skippedRows: SkippedRow[] = [];
  readonly scales = new Set<RatingScale>();
  readonly symptoms = new NameCollector('symptom', MAX_SYMPTOM_NAME_LENGTH);
  readonly medications = new NameCollector('medication', MAX_MEDICATION_NAME_LENGTH);
  private readonly entryIds = new Set<string>();
  private readonly checkInsByDate = new Map<LocalDate, CheckInBuilder>();

  constructor(private readonly sourceName: string) {}

  /** Converts the value cell of `row`, and records `scale` for the preview. */
  readRating(row: ImportRow, scale: RatingScale): number {
    const rating = row.parseInteger(row.getText('value'), scale);
    this.scales.add(scale);
    return convertRating(rating, scale);
  }

  /** Adds the entries of one row. An id derives from the content, so it is equal in every import. */
  addEntries(time: RowTime, fieldsList: readonly EntryFields<Entry>[], rawNote = ''): void {
    const note = rawNote && rawNote.normalize('NFC');
    const previousCount = this.entryIds.size;
    for (const fields of fieldsList) {
      const id = deriveId(
        ['import', time.key, ...Object.values(fields).map(String), note].join('/'),
      );
      if (!this.entryIds.has(id)) this.appendWithNote(id, time.occurredAt, fields, note);
      this.entryIds.add(id);
    }
    if (this.entryIds.size === previousCount) throw new SkippedRowError(DUPLICATE_ROW_REASON);
  }

  getCheckIn({ occurredAt }: RowTime): CheckInBuilder {
    const date = getLocalDate(occurredAt);
    const checkIn = this.checkInsByDate.get(date) ?? new CheckInBuilder(occurredAt);
    this.checkInsByDate.set(date, checkIn);
    return checkIn;
  }

  /** Appends the check-ins to `entries`. Call it after the last row. */
  completeCheckIns(): Task {
    return visitItems([...this.checkInsByDate], ([date, checkIn]) => {
      if (checkIn.isEmpty) {
        for (const rowNumber of checkIn.emptyRowNumbers)
          this.skippedRows.push({ rowNumber, reason: 'Nothing recorded that day', cellText: '' });
        return;
      }
      const note = checkIn.note.normalize('NFC');
      this.appendWithNote(deriveCheckInId(date), checkIn.occurredAt, checkIn.buildFields(), note);
    });
  }

  /** Text beyond MAX_NOTE_LENGTH continues in note entries at the same time. */
  private appendWithNote(
    id: string,
    occurredAt: ZonedTimestamp,
    fields: EntryFields<Entry>,
    note: string,
  ): void {
    splitNote(note).forEach((notePart, partIndex) => {
      const isContinuation = partIndex > 0;
      this.entries.push(
        entrySchema.parse({
          ...(isContinuation ? { kind: 'note' } : fields),
          id: isContinuation ? deriveId(`${id}/note/${partIndex}`) : id,
          occurredAt,
          note: notePart,
          source: 'import',
          sourceName: this.sourceName,
          createdAt: EPOCH_TIMESTAMP,
          // An imported entry never wins a merge against an entry that the user saved.
          updatedAt: EPOCH_TIMESTAMP,
        }),
      );
    });
  }
}
