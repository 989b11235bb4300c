import { computed, makeObservable } from 'mobx';

import { getEarliestEntryDate } from '../../domain/entries/entry-time';
import { createRandomId } from '../../domain/ids';
import { formatTimestamp } from '../../domain/locale/format-date';
import { LAST_TAKEN_DAY_LIMIT } from '../../domain/medications/format-last-taken';
import {
  DOSE_STATUS_LABELS,
  type MedicationEntry,
} from '../../domain/medications/medication-entry';
import type { ScheduleFields } from '../../domain/medications/medication-form';
import {
  computeDoseChoice,
  getDoseOptionKey,
  type DoseChoice,
  type DoseOption,
} from '../../domain/reminders/dose-choice';
import {
  createDoseReference,
  findDoseEntry,
  type DoseWithEntry,
} from '../../domain/reminders/dose-entry';
import { getRequestIdentifier } from '../../domain/reminders/reminder-requests';
import {
  deriveDoseEntryId,
  getDefaultDoseStatus,
  listDosesDueAt,
  type ScheduledDose,
} from '../../domain/reminders/scheduled-dose';
import { MS_PER_HOUR } from '../../domain/time/duration';
import { addDays, getWeekday } from '../../domain/time/local-date';
import {
  combineDateAndTime,
  toZonedTimestamp,
  type ZonedTimestamp,
} from '../../domain/time/zoned-timestamp';
import type { EntryDraft } from '../journal/entry-actions-store';
import type { RootStore } from '../root-store';

// Shorter than a day, so that a once-daily dose does not show the previous day's.
const RECENT_DOSE_PERIOD_MS = 18 * MS_PER_HOUR;
const RECENT_DOSE_DAY_LIMIT = 2;

type MedicationDraft = Extract<EntryDraft, { kind: 'medication' }>;

interface DoseQuery {
  medicationId?: string;
  /** Undefined means now. */
  occurredAt?: ZonedTimestamp;
  doseOptionKey?: string;
}

export interface DoseSelection extends DoseChoice {
  selectedOption?: DoseOption;
  /** Undefined while the user has yet to select one of `options`. */
  scheduleFields?: ScheduleFields;
}

/** Connects medication entries to scheduled doses, so that each dose is logged once. */
export class DoseStore {
  constructor(
    private readonly root: Pick<
      RootStore,
      | 'device'
      | 'feedback'
      | 'journal'
      | 'recentEntries'
      | 'entryActions'
      | 'medications'
      | 'reminders'
      | 'reminderScheduler'
    >,
  ) {
    makeObservable(this, { dueDoses: computed, lastTakenEntries: computed });
  }

  /** The doses that are due in the current minute, logged or not, earliest first. */
  get dueDoses(): DoseWithEntry[] {
    const doses = listDosesDueAt(this.root.reminders.value, this.getTickTimestamp());
    return doses.map((dose) => ({ ...dose, entry: this.findEntry(dose) }));
  }

  /** By medication id. */
  get lastTakenEntries(): Map<string, MedicationEntry | undefined> {
    return new Map(
      this.root.medications.activeItems.map(({ id }) => [
        id,
        this.findLastTakenEntry(id, LAST_TAKEN_DAY_LIMIT),
      ]),
    );
  }

  /** Returns the last dose taken within 18 hours, also across midnight or a time-zone change. */
  findRecentTakenEntry(medicationId: string): MedicationEntry | undefined {
    const entry = this.findLastTakenEntry(medicationId, RECENT_DOSE_DAY_LIMIT);
    const startMs = this.root.device.lastTickMs - RECENT_DOSE_PERIOD_MS;
    return entry && Date.parse(entry.occurredAt) >= startMs ? entry : undefined;
  }

  /** Resolves the medication form's values. `editedEntry` is absent for a new entry. */
  getDoseSelection(
    { medicationId, occurredAt = this.getTickTimestamp(), doseOptionKey }: DoseQuery,
    editedEntry?: MedicationEntry,
  ): DoseSelection {
    const { reminders } = this.root;
    const choice = computeDoseChoice({
      medicationReminders: medicationId ? reminders.listMedicationReminders(medicationId) : [],
      occurredAt,
      findEntry: (dose) => this.findEntry(dose),
      storedEntry: editedEntry?.medicationId === medicationId ? editedEntry : undefined,
    });
    if (choice.options.length === 0) return { ...choice, scheduleFields: { doseStatus: 'taken' } };

    const selectedOption =
      choice.options.find((option) => getDoseOptionKey(option) === doseOptionKey) ??
      choice.defaultOption;
    const scheduleFields = selectedOption && this.createScheduleFields(selectedOption, occurredAt);
    return { ...choice, selectedOption, scheduleFields };
  }

  /** Saves `draft` and dismisses the notifications of its dose. Throws if the write fails. */
  addMedicationEntry(draft: MedicationDraft): void {
    const { entryActions } = this.root;
    const { medicationId, scheduledDose } = draft;
    if (!scheduledDose) return entryActions.addEntry(draft);

    const dose = { medicationId, date: scheduledDose.date, time: scheduledDose.time };
    entryActions.addEntry({ ...draft, id: this.createEntryId(dose) });
    this.dismissNotifications(dose);
  }

  /** Logs `dose` with the usual amount, unless it is logged already. Shows the outcome in a toast. */
  logDose(dose: ScheduledDose, action: 'take' | 'skip'): void {
    const { device, feedback, medications } = this.root;
    const entry = this.findEntry(dose);
    if (entry) return feedback.showSuccess(`Already logged: ${this.formatOutcome(entry)}`);

    const occurredAt =
      action === 'skip' && dose.date < device.today
        ? combineDateAndTime(dose.date, dose.time, device.timeZone)
        : device.getZonedNow();
    const { scheduledDose, doseStatus } = this.createScheduleFields(dose, occurredAt);
    feedback.attemptWrite(() =>
      this.addMedicationEntry({
        kind: 'medication',
        medicationId: dose.medicationId,
        dose: medications.findItem(dose.medicationId)?.dose ?? '',
        doseStatus: action === 'skip' ? 'skipped' : doseStatus,
        scheduledDose,
        occurredAt,
      }),
    );
  }

  /** Returns "Taken late, 9:41 AM". */
  formatOutcome({ doseStatus, occurredAt }: MedicationEntry): string {
    const { today, locale } = this.root.device;
    return `${DOSE_STATUS_LABELS[doseStatus]}, ${formatTimestamp(occurredAt, today, locale)}`;
  }

  /** Observable, unlike `getZonedNow`. */
  private getTickTimestamp(): ZonedTimestamp {
    const { lastTickMs, timeZone } = this.root.device;
    return toZonedTimestamp(lastTickMs, timeZone);
  }

  private findLastTakenEntry(medicationId: string, dayLimit: number): MedicationEntry | undefined {
    return this.root.recentEntries.findLatestEntry(
      'medication',
      (entry) => entry.medicationId === medicationId && entry.doseStatus !== 'skipped',
      dayLimit,
    );
  }

  private findEntry(dose: ScheduledDose): MedicationEntry | undefined {
    const { journal, reminders } = this.root;
    // A dose can be taken early on the previous day or late on the next one.
    const entries = [addDays(dose.date, -1), dose.date, addDays(dose.date, 1)].flatMap((date) =>
      journal.getEntries(date),
    );
    return findDoseEntry(dose, entries, reminders.listMedicationReminders(dose.medicationId));
  }

  /** The derived id can be in use, because an entry keeps it when it is edited to another dose. */
  private createEntryId(dose: ScheduledDose): string {
    const { device, journal } = this.root;
    const derivedId = deriveDoseEntryId(dose);
    const startDate = getEarliestEntryDate(addDays(dose.date, -1));
    const isInUse = journal
      .getEntriesInRange({ startDate, endDate: addDays(device.today, 1) })
      .some((entry) => entry.id === derivedId);
    return isInUse ? createRandomId() : derivedId;
  }

  private dismissNotifications({ medicationId, date, time }: ScheduledDose): void {
    const { device, reminders, reminderScheduler } = this.root;
    // A daily request has one identifier, so another day's dose would dismiss today's notification.
    if (date !== device.today) return;
    for (const reminder of reminders.listMedicationReminders(medicationId)) {
      reminderScheduler.dismissNotification(getRequestIdentifier(reminder, getWeekday(date), time));
    }
  }

  private createScheduleFields(option: DoseOption, occurredAt: ZonedTimestamp): ScheduleFields {
    if (option === 'extra') return { doseStatus: 'taken', isExtraDose: true };
    const { device, reminders } = this.root;
    const medicationReminders = reminders.listMedicationReminders(option.medicationId);
    return {
      doseStatus: getDefaultDoseStatus(option, occurredAt, device.timeZone),
      scheduledDose: createDoseReference(option, medicationReminders),
    };
  }
}
