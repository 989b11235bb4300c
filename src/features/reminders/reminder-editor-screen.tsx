import { useLocalSearchParams, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { LockScreenCard } from './lock-screen-card';
import { ReminderTargetCard } from './reminder-target-card';
import { ScheduleCard } from './schedule-card';
import { FormScreen } from '../../components/forms/form-screen';
import { useForm } from '../../components/forms/use-form';
import {
  REMINDER_KIND_LABELS,
  REMINDER_KINDS,
  type Reminder,
} from '../../domain/reminders/reminder';
import {
  createDefaultReminderFormValues,
  createReminderFormValues,
  parseReminderForm,
} from '../../domain/reminders/reminder-form';
import { useStores } from '../../stores/store-context';
import { SegmentedControl } from '../../ui/segmented-control';

/** Edits the reminder with the `id` parameter. Without one, `medicationId` can preset a new one. */
export const ReminderEditorScreen = observer(function ReminderEditorScreen(): ReactNode {
  const router = useRouter();
  const { id = '', medicationId } = useLocalSearchParams<{ id?: string; medicationId?: string }>();
  const { services, feedback, medications, reminders, reminderScheduler } = useStores();
  // Read once, so that the screen does not change while it closes after a deletion.
  const [storedReminder] = useState(() => reminders.findReminder(id));
  const [initialValues] = useState(() =>
    storedReminder
      ? createReminderFormValues(storedReminder)
      : createDefaultReminderFormValues(medications.findItem(medicationId)?.id),
  );
  const form = useForm({
    initialValues,
    parseValues: (values) =>
      parseReminderForm(values, (reminder) => reminders.validateReminder(reminder)),
    onSave: (reminder) => {
      reminders.saveReminder(reminder);
      feedback.showSuccess('Reminder saved');
      if (reminder.isEnabled && reminderScheduler.permission === 'requestable') {
        void reminderScheduler.requestPermissions();
      }
    },
  });

  async function confirmAndDelete(reminder: Reminder): Promise<boolean> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: `Delete “${reminder.label}”?`,
      message: 'Its notifications stop. What you logged stays in your journal.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    const isDeleted =
      isConfirmed && feedback.attemptWrite(() => reminders.deleteReminder(reminder.id));
    if (isDeleted) feedback.showToast({ type: 'deletion', text: 'Reminder deleted' });
    return isDeleted;
  }

  return (
    <FormScreen
      title={storedReminder ? 'Edit reminder' : 'New reminder'}
      form={form}
      // The list shows whether the reminder was scheduled, so it follows every save.
      onSaved={() => router.dismissTo('/reminders')}
      onDelete={storedReminder && (() => confirmAndDelete(storedReminder))}
    >
      <SegmentedControl
        label="Kind of reminder"
        options={REMINDER_KINDS}
        getTitle={(kind) => REMINDER_KIND_LABELS[kind]}
        value={form.values.kind}
        onSelect={(kind) => form.setFields({ kind })}
      />
      <ReminderTargetCard form={form} />
      <ScheduleCard form={form} />
      <LockScreenCard form={form} />
    </FormScreen>
  );
});
