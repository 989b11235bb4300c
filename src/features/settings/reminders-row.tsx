import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { ReminderStatus } from '../../stores/reminders/reminder-scheduler-store';
import { useStores } from '../../stores/store-context';
import { ListRow } from '../../ui/list-row';

function summarizeStatuses(statuses: readonly ReminderStatus[]): string | undefined {
  if (statuses.length === 0 || statuses.includes('pending')) return undefined;
  if (statuses.includes('permissionNeeded')) return 'Permission needed';
  if (statuses.includes('failed')) return 'Not scheduled';
  const enabledCount = statuses.filter((status) => status === 'on').length;
  return enabledCount === 0 ? 'Off' : `${enabledCount} on`;
}

export const RemindersRow = observer(function RemindersRow(): ReactNode {
  const router = useRouter();
  const { reminders, reminderScheduler } = useStores();
  const statuses = reminders.value.map((reminder) => reminderScheduler.getStatus(reminder));
  return (
    <ListRow
      icon={Bell}
      tone="salt"
      title="Reminders"
      valueText={summarizeStatuses(statuses)}
      onPress={() => router.navigate('/reminders')}
    />
  );
});
