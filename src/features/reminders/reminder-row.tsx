import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { formatSchedule } from '../../domain/reminders/format-reminder';
import { getReminderMedicationId, type Reminder } from '../../domain/reminders/reminder';
import type { ReminderStatus } from '../../stores/reminders/reminder-scheduler-store';
import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { ControlRow } from '../../ui/control-row';
import { FieldError } from '../../ui/fields/field-error';
import { ListRow } from '../../ui/list-row';
import { ScrollTarget } from '../../ui/scroll-target';
import { Switch } from '../../ui/switch';
import { spacing } from '../../ui/tokens';

/** These statuses replace the switch, which would otherwise read as on. */
const FAULT_LABELS: Partial<Record<ReminderStatus, string>> = {
  permissionNeeded: 'off – permission needed',
  failed: 'off – couldn’t be scheduled',
};

export const ReminderRow = observer(function ReminderRow({
  reminder,
}: {
  reminder: Reminder;
}): ReactNode {
  const router = useRouter();
  const { device, feedback, medications, reminders, reminderScheduler } = useStores();
  const [isRejected, setIsRejected] = useState(false);
  const error = isRejected
    ? reminders.validateReminder({ ...reminder, isEnabled: true })
    : undefined;
  const faultLabel = FAULT_LABELS[reminderScheduler.getStatus(reminder)];
  const medication = medications.findItem(getReminderMedicationId(reminder));

  function setEnabled(isEnabled: boolean): void {
    const changedReminder = { ...reminder, isEnabled };
    const validationError = reminders.validateReminder(changedReminder);
    setIsRejected(validationError !== undefined);
    if (validationError) announceMessage(validationError);
    else feedback.attemptWrite(() => reminders.saveReminder(changedReminder));
  }

  const subtitleLines = [
    medication?.name !== reminder.label && medication?.name,
    formatSchedule(reminder, device.locale),
    faultLabel,
  ];
  const rowProps = {
    ...KIND_APPEARANCES[reminder.kind === 'tracking' ? reminder.entryKind : 'medication'],
    title: reminder.label,
    subtitle: subtitleLines.filter(Boolean).join('\n'),
    onPress: (): void =>
      router.navigate({ pathname: '/reminders/edit', params: { id: reminder.id } }),
  };
  if (faultLabel) return <ListRow {...rowProps} />;
  return (
    <>
      <ControlRow
        {...rowProps}
        control={<Switch label={reminder.label} isOn={reminder.isEnabled} onChange={setEnabled} />}
      />
      {error !== undefined && (
        <ScrollTarget isRevealedOnMount style={styles.error}>
          <FieldError error={error} />
        </ScrollTarget>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.md },
});
