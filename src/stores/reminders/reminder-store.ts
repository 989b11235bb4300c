import {
  filterMedicationReminders,
  getReminderMedicationId,
  type Reminder,
} from '../../domain/reminders/reminder';
import {
  disableRemindersOverLimit,
  validateRequestLimit,
} from '../../domain/reminders/reminder-limit';
import { createReminderRepository } from '../../storage/reminder-repository';
import { PersistedValue } from '../persisted-value';
import type { RootStore } from '../root-store';

function countEnabledReminders(reminders: readonly Reminder[]): number {
  return reminders.filter((reminder) => reminder.isEnabled).length;
}

/** The reminder list. Each write reschedules the notifications; a failed write throws. */
export class ReminderStore extends PersistedValue<readonly Reminder[]> {
  constructor(
    private readonly root: Pick<
      RootStore,
      'storageStatus' | 'device' | 'medications' | 'reminderScheduler'
    >,
  ) {
    super(createReminderRepository(root.storageStatus.storage));
  }

  /** Stores as disabled each reminder that exceeds the limit or has an archived medication. */
  override setValue(reminders: readonly Reminder[]): void {
    const allowedReminders = reminders.map((reminder) =>
      this.hasArchivedMedication(reminder) ? { ...reminder, isEnabled: false } : reminder,
    );
    super.setValue(disableRemindersOverLimit(allowedReminders));
    void this.root.reminderScheduler.reconcileNotifications();
  }

  /**
   * Replaces the list for a restore; call it after the medications are restored. Earlier items have
   * priority within the limit. Returns the number of reminders that had to be disabled.
   */
  replaceReminders(reminders: readonly Reminder[]): number {
    this.setValue(reminders);
    return countEnabledReminders(reminders) - countEnabledReminders(this.value);
  }

  findReminder(id: string): Reminder | undefined {
    return this.value.find((reminder) => reminder.id === id);
  }

  /** Returns the user-facing reason why `reminder` cannot be stored as enabled, if there is one. */
  validateReminder(reminder: Reminder): string | undefined {
    if (reminder.isEnabled && this.hasArchivedMedication(reminder)) {
      return 'This medication is archived. Unarchive it in Settings, or choose another one.';
    }
    return validateRequestLimit(reminder, this.listOtherReminders(reminder.id));
  }

  /** Replaces the reminder with the same id, or appends it. Sets `updatedAt`. */
  saveReminder(reminder: Reminder): void {
    const savedReminder = { ...reminder, updatedAt: this.root.device.getUtcNow() };
    if (this.validateReminder(reminder)) {
      throw new Error(`Reminder "${reminder.id}" failed validateReminder and was not saved`);
    }
    this.setValue(
      this.findReminder(reminder.id)
        ? this.value.map((item) => (item.id === reminder.id ? savedReminder : item))
        : [...this.value, savedReminder],
    );
  }

  deleteReminder(id: string): void {
    this.setValue(this.listOtherReminders(id));
  }

  /** Returns the number of reminders that were enabled. */
  disableMedicationReminders(medicationId: string): number {
    const affectedReminders = this.listMedicationReminders(medicationId);
    if (affectedReminders.length === 0) return 0;
    const updatedAt = this.root.device.getUtcNow();
    this.setValue(
      this.value.map((reminder) =>
        affectedReminders.includes(reminder)
          ? { ...reminder, isEnabled: false, updatedAt }
          : reminder,
      ),
    );
    return affectedReminders.length;
  }

  listMedicationReminders(medicationId: string): Reminder[] {
    return filterMedicationReminders(this.value, medicationId);
  }

  private listOtherReminders(excludedId: string): Reminder[] {
    return this.value.filter((reminder) => reminder.id !== excludedId);
  }

  private hasArchivedMedication(reminder: Reminder): boolean {
    return this.root.medications.findItem(getReminderMedicationId(reminder))?.isArchived === true;
  }
}
