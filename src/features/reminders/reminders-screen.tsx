import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';

import { ReminderRow } from './reminder-row';
import { SchedulingBanner } from './scheduling-banner';
import {
  REMINDER_KIND_LABELS,
  REMINDER_KINDS,
  type Reminder,
} from '../../domain/reminders/reminder';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCard } from '../../ui/list-card';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

export const RemindersScreen = observer(function RemindersScreen(): ReactNode {
  const router = useRouter();
  const reminders = useStores().reminders.value;

  function renderSection(kind: Reminder['kind']): ReactNode {
    const sectionReminders = reminders.filter((reminder) => reminder.kind === kind);
    if (sectionReminders.length === 0) return null;
    return (
      <Fragment key={kind}>
        <SectionHeader title={REMINDER_KIND_LABELS[kind]} />
        <ListCard>
          {sectionReminders.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </ListCard>
      </Fragment>
    );
  }

  return (
    <StackScreen
      title="Reminders"
      footer={
        <Button
          title="New reminder"
          icon={Plus}
          onPress={() => router.navigate('/reminders/edit')}
        />
      }
    >
      {reminders.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No reminders yet"
          message="Let your phone remember doses and check-ins for you. Reminders work offline too."
        />
      ) : (
        <SchedulingBanner />
      )}
      {REMINDER_KINDS.map(renderSection)}
    </StackScreen>
  );
});
