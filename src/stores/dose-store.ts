import { computed, makeObservable } from 'mobx';

import type { EntryDraft } from './entry-actions-store';
import type { RootStore } from './root-store';
import { getEarliestEntryDate } from '../domain/entries/entry-time';
import { formatTimestamp } from '../domain/locale/format-date';
import { LAST_TAKEN_DAY_LIMIT } from '../domain/medications/format-last-taken';
import { DOSE_STATUS_LABELS, type MedicationEntry } from '../domain/medications/medication-entry';
import type { DoseRules } from '../domain/medications/medication-form';
import { getRequestIdentifier } from '../domain/reminders/reminder-requests';
import {
  deriveDoseEntryId,
  findDoseEntry,
  getDefaultDoseStatus,
  listDosesDueAt,
  type ScheduledDose,
} from '../domain/reminders/scheduled-dose';
import { addDays, getWeekday } from '../domain/time/local-date';
import {
  combineDateAndTime,
  toZonedTimestamp,
  type ZonedTimestamp,
} from '../domain/time/zoned-timestamp';

type MedicationDraft = Extract<EntryDraft, { kind: 'medication' }>;

export interface DueDose extends ScheduledDose {
  /** Undefined until the dose is logged. */
  entry: MedicationEntry | undefined;
}

export interface DoseContext extends DoseRules {
  dueDose: DueDose | undefined;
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
  get dueDoses(): DueDose[] {
    const { device, reminders } = this.root;
    const now = toZonedTimestamp(device.lastTickMs, device.timeZone);
    return listDosesDueAt(reminders.value, now).map((dose) => this.attachEntry(dose));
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

  findLastTakenEntry(medicationId: string, dayLimit: number): MedicationEntry | undefined {
    return this.root.recentEntries.findLatestEntry(
      'medication',
      (entry) => entry.medicationId === medicationId && entry.doseStatus !== 'skipped',
      dayLimit,
    );
  }

  /** Finds the medication's dose that is due at `occurredAt`, preferring one not yet logged. */
  getDoseContext(
    medicationId: string | undefined,
    occurredAt: ZonedTimestamp = this.root.device.getZonedNow(),
  ): DoseContext {
    const { device, reminders } = this.root;
    const medicationReminders = medicationId ? reminders.listMedicationReminders(medicationId) : [];
    const doses = listDosesDueAt(medicationReminders, occurredAt).map((dose) =>
      this.attachEntry(dose),
    );
    const dueDose = doses.find((dose) => !dose.entry);
    if (!dueDose) {
      return { dueDose: doses.at(-1), defaultStatus: 'taken', isDoseLogged: doses.length > 0 };
    }
    const defaultStatus = getDefaultDoseStatus(dueDose, occurredAt, device.timeZone);
    return { dueDose, defaultStatus, isDoseLogged: false };
  }

  /** Saves `draft` as the dose that is due at its time, or else as an unscheduled dose. May throw. */
  addMedicationEntry(draft: MedicationDraft): void {
    const { dueDose } = this.getDoseContext(draft.medicationId, draft.occurredAt);
    if (dueDose && !dueDose.entry) this.addDoseEntry(dueDose, draft);
    else this.root.entryActions.addEntry(draft);
  }

  /** Logs `dose` with the usual amount, unless it is logged already. Shows the outcome in a toast. */
  logDose(dose: ScheduledDose, action: 'take' | 'skip'): void {
    const { device, feedback, medications } = this.root;
    const { entry } = this.attachEntry(dose);
    if (entry) return feedback.showSuccess(`Already logged: ${this.formatOutcome(entry)}`);

    const now = device.getZonedNow();
    const isPastDaySkip = action === 'skip' && dose.date < device.today;
    feedback.attemptWrite(() =>
      this.addDoseEntry(dose, {
        kind: 'medication',
        medicationId: dose.medicationId,
        dose: medications.findItem(dose.medicationId)?.dose ?? '',
        doseStatus:
          action === 'skip' ? 'skipped' : getDefaultDoseStatus(dose, now, device.timeZone),
        occurredAt: isPastDaySkip ? combineDateAndTime(dose.date, dose.time, device.timeZone) : now,
      }),
    );
  }

  /** Returns "Taken late, 9:41 AM". */
  formatOutcome({ doseStatus, occurredAt }: MedicationEntry): string {
    const { today, locale } = this.root.device;
    return `${DOSE_STATUS_LABELS[doseStatus]}, ${formatTimestamp(occurredAt, today, locale)}`;
  }

  private attachEntry(dose: ScheduledDose): DueDose {
    const { device, journal, reminders } = this.root;
    // A dose can be logged before midnight of the previous day, or later from its notification.
    const dates = new Set([addDays(dose.date, -1), dose.date, addDays(dose.date, 1), device.today]);
    const entries = [...dates].flatMap((date) => journal.getEntries(date));
    const medicationReminders = reminders.listMedicationReminders(dose.medicationId);
    return { ...dose, entry: findDoseEntry(dose, entries, medicationReminders) };
  }

  private addDoseEntry(dose: ScheduledDose, draft: MedicationDraft): void {
    const { device, journal, entryActions, reminderScheduler } = this.root;
    const id = deriveDoseEntryId(dose);
    // An entry keeps its id when it is edited to another medication or an earlier time.
    const startDate = getEarliestEntryDate(addDays(dose.date, -1));
    const isIdInUse = journal
      .getEntriesInRange({ startDate, endDate: addDays(device.today, 1) })
      .some((entry) => entry.id === id);
    entryActions.addEntry(isIdInUse ? draft : { ...draft, id });

    if (dose.date !== device.today) return;
    reminderScheduler.dismissNotification(
      getRequestIdentifier(dose.reminder, getWeekday(dose.date), dose.time),
    );
  }
}
