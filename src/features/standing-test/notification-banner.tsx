import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';

/** Renders only if a missing permission keeps prompts from arriving in the background. */
export const NotificationBanner = observer(function NotificationBanner(): ReactNode {
  const { reminderScheduler, standingTest } = useStores();

  async function requestPermissions(): Promise<void> {
    await reminderScheduler.requestPermissions();
    standingTest.resumeSession();
  }

  if (reminderScheduler.isPermissionNeeded) {
    return (
      <Banner
        icon={BellOff}
        tone="accent"
        title="Notifications are turned off"
        message="Keep the app open during the test, or allow notifications to get prompts in other apps."
        action={
          reminderScheduler.permission === 'blocked'
            ? {
                title: 'Open phone settings',
                onPress: () => reminderScheduler.openSystemSettings(),
              }
            : { title: 'Allow notifications', onPress: () => void requestPermissions() }
        }
      />
    );
  }
  if (reminderScheduler.hasExactAlarmPermission) return null;
  return (
    <Banner
      icon={AlarmClock}
      tone="accent"
      title="Prompts may arrive late"
      message="Keep the app open during the test, or allow “Alarms & reminders” access."
      action={{ title: 'Allow on-time prompts', onPress: () => void requestPermissions() }}
    />
  );
});
