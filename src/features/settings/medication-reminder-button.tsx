import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { getReminderMedicationId } from '../../domain/reminders/reminder';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { useSheet } from '../../ui/sheet/sheet-context';

/** Leaves the medication's sheet for its reminders, or for a new one if it has none. */
export const MedicationReminderButton = observer(function MedicationReminderButton({
  medicationId,
}: {
  medicationId: string;
}): ReactNode {
  const router = useRouter();
  const { closeSheet } = useSheet();
  const hasReminders = useStores().reminders.value.some(
    (reminder) => getReminderMedicationId(reminder) === medicationId,
  );

  function openReminders(): void {
    closeSheet();
    if (hasReminders) router.navigate('/reminders');
    else router.navigate({ pathname: '/reminders/edit', params: { medicationId } });
  }

  return (
    <Button
      title={hasReminders ? 'See reminders' : 'Add a reminder'}
      icon={Bell}
      variant="tinted"
      tone="medication"
      size="medium"
      onPress={openReminders}
    />
  );
});
