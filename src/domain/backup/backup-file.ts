import { z } from 'zod';

import { entrySchema, type Entry } from '../entries/entry';
import { stepTotalSchema } from '../health/step-total';
import { intakePresetSchema } from '../intake/intake-preset';
import { medicationSchema } from '../medications/medication';
import { reminderSchema } from '../reminders/reminder';
import { settingsSchema } from '../settings/settings';
import { symptomSchema } from '../symptoms/symptom';
import { visitItems, type Task } from '../tasks/task';
import { zonedTimestampSchema, type ZonedTimestamp } from '../time/zoned-timestamp';

const BACKUP_FORMAT = 'symptom-vitals-backup';
const BACKUP_VERSION = 1;

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const collectionsSchema = z.object({
  settings: settingsSchema,
  symptoms: z.array(symptomSchema).readonly(),
  medications: z.array(medicationSchema).readonly(),
  presets: z.array(intakePresetSchema).readonly(),
  reminders: z.array(reminderSchema).readonly(),
  stepTotals: z.array(stepTotalSchema).readonly(),
  deletedHealthSampleIds: z.array(z.string()).readonly(),
});

// Entries are validated one by one, so that the task can pause between them.
const backupSchema = collectionsSchema.extend({
  createdAt: zonedTimestampSchema,
  entries: z.custom<unknown[]>(Array.isArray),
});

/** Everything that moves to a new phone. Device state is not part of it. */
export interface JournalData extends z.infer<typeof collectionsSchema> {
  entries: readonly Entry[];
}

export interface Backup extends JournalData {
  createdAt: ZonedTimestamp;
}

type BackupResult = { status: 'parsed'; backup: Backup } | { status: 'invalid'; message: string };

const UNKNOWN_FORMAT_MESSAGE =
  'It isn’t a backup from this app. Look for a file whose name starts with “journal-backup”.';

function rejectBackup(message: string): BackupResult {
  return { status: 'invalid', message };
}

/** Writes one entry per line, after the other collections. */
export function* serializeBackup({ entries, createdAt, ...collections }: Backup): Task<string> {
  const entryLines: string[] = [];
  yield* visitItems(entries, (entry) => entryLines.push(JSON.stringify(entry)));
  const otherFields = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, ...collections };
  const unclosedText = JSON.stringify(otherFields).slice(0, -1);
  return `${unclosedText},"entries":[\n${entryLines.join(',\n')}\n]}\n`;
}

/** One invalid value rejects the whole file. */
export function* parseBackup(text: string): Task<BackupResult> {
  let rawBackup: unknown;
  try {
    // `trimStart` also removes a byte order mark.
    rawBackup = JSON.parse(text.trimStart());
  } catch {
    return rejectBackup(
      text.includes(BACKUP_FORMAT)
        ? 'The backup is incomplete or damaged. Try copying or downloading it again.'
        : UNKNOWN_FORMAT_MESSAGE,
    );
  }

  const version = versionSchema.safeParse(rawBackup).data?.version;
  if (version === undefined) return rejectBackup(UNKNOWN_FORMAT_MESSAGE);
  if (version > BACKUP_VERSION)
    return rejectBackup('The backup is from a newer version of the app. Update the app first.');

  const { data, error } = backupSchema.safeParse(rawBackup);
  if (!data) {
    const sectionName = String(error.issues[0]?.path[0]);
    return rejectBackup(`The “${sectionName}” part of the backup is damaged. Try another backup.`);
  }

  const entries: Entry[] = [];
  for (const rawEntry of data.entries) {
    const entry = entrySchema.safeParse(rawEntry).data;
    if (!entry)
      return rejectBackup(
        `Entry ${entries.length + 1} of the backup is damaged. Try another backup.`,
      );
    entries.push(entry);
    yield entries.length / data.entries.length;
  }
  return { status: 'parsed', backup: { ...data, entries } };
}
