import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';

/** Names what keeps reminders from firing on time, with the action that resolves it. */
export const SchedulingBanner = observer(function SchedulingBanner(): ReactNode {
  const { reminderScheduler } = useStores();
  const requestPermissions = (): void => void reminderScheduler.requestPermissions();

  if (reminderScheduler.isPermissionNeeded) {
    return (
      <Banner
        icon={BellOff}
        title="Notifications are turned off"
        message="Your reminders are saved and will start when you allow notifications."
        action={
          reminderScheduler.permission === 'blocked'
            ? {
                title: 'Open phone settings',
                onPress: () => reminderScheduler.openSystemSettings(),
              }
            : { title: 'Allow notifications', onPress: requestPermissions }
        }
      />
    );
  }
  if (reminderScheduler.hasFailed) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title="Some reminders aren’t scheduled"
        message="They’re saved, but your phone didn’t accept them. If trying again doesn’t help, restart your phone."
        action={{
          title: 'Try again',
          onPress: () => void reminderScheduler.reconcileNotifications(),
        }}
      />
    );
  }
  if (reminderScheduler.hasExactAlarmPermission) return null;
  return (
    <Banner
      icon={AlarmClock}
      title="Reminders may arrive late"
      message="Without “Alarms & reminders” access, your phone can delay them by an hour or more."
      action={{ title: 'Allow on-time reminders', onPress: requestPermissions }}
    />
  );
});
