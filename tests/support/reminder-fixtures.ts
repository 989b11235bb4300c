import { createTestStores } from './create-test-stores';
import { MIDODRINE } from './entry-fixtures';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { createRandomId } from '../../src/domain/ids';
import type { MedicationEntry } from '../../src/domain/medications/medication-entry';
import {
  createMedicationFormValues,
  parseMedicationForm,
} from '../../src/domain/medications/medication-form';
import type { Reminder } from '../../src/domain/reminders/reminder';
import { EPOCH_TIMESTAMP } from '../../src/domain/time/zoned-timestamp';
import type { RootStore } from '../../src/stores/root-store';

/** A reminder for MIDODRINE, every day at 09:00. */
export function createMedicationReminder(overrides = {}): Reminder {
  return {
    id: createRandomId(),
    kind: 'medication',
    medicationId: MIDODRINE.id,
    label: 'Tablets',
    times: ['09:00'],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    isEnabled: true,
    updatedAt: EPOCH_TIMESTAMP,
    ...overrides,
  };
}

/** A reminder that opens the symptom form, every day at 10:00. */
export function createTrackingReminder(overrides = {}): Reminder {
  const { id, weekdays, isEnabled, updatedAt } = createMedicationReminder();
  const commonFields = { id, label: 'Journal', times: ['10:00'], weekdays, isEnabled, updatedAt };
  return { ...commonFields, kind: 'tracking', entryKind: 'symptom', ...overrides };
}

/** An every-day reminder that requires `requestCount` requests, at most 60. */
export function createReminderWithRequestCount(requestCount: number) {
  const times = Array.from(
    { length: requestCount },
    (_, minute) => `12:${String(minute).padStart(2, '0')}`,
  );
  return createTrackingReminder({ label: 'Frequent', times });
}

/** Stores MIDODRINE and `reminders`, with the notification permission granted. */
export function arrangeReminders(stores: RootStore, services: FakeServices, reminders: Reminder[]) {
  services.notifications.setPermission('granted');
  stores.medications.saveItem(MIDODRINE);
  stores.reminders.setValue(reminders);
}

/** Saves as the medication form does, with MIDODRINE selected. Throws for invalid values. */
export function submitMedicationForm(stores: RootStore, changes = {}, entry?: MedicationEntry) {
  const values = {
    ...createMedicationFormValues(entry ?? { medicationId: MIDODRINE.id }),
    occurredAt: entry?.occurredAt,
    ...changes,
  };
  const { scheduleFields } = stores.doses.getDoseSelection(values, entry);
  const result = parseMedicationForm(values, scheduleFields);
  if (!result.isValid) throw new Error(`Invalid form values: ${JSON.stringify(result.errors)}`);
  const draft = { ...result.output, occurredAt: values.occurredAt };
  if (entry) stores.entryActions.updateEntry(entry, draft);
  else stores.doses.addMedicationEntry(draft);
}

export async function createStoresWithReminders(reminders: Reminder[]) {
  const { stores, services } = createTestStores();
  arrangeReminders(stores, services, reminders);
  await stores.reminderScheduler.reconcileNotifications();
  return { stores, services };
}
