import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { OnboardingStep, type StepProps } from './onboarding-step';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { InfoRow } from '../../ui/list-row';
import { PulseIllustration } from '../../ui/pulse-illustration';

export const NotificationStep = observer(function NotificationStep({
  progressText,
  onContinue,
}: StepProps): ReactNode {
  const { reminderScheduler } = useStores();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestAndContinue(): Promise<void> {
    setIsRequesting(true);
    await reminderScheduler.requestPermissions();
    setIsRequesting(false);
    onContinue();
  }

  return (
    <OnboardingStep
      illustration={<PulseIllustration width={220} icon={Bell} />}
      title="Let your phone do the remembering"
      message="Notifications are only for what you set up yourself. You can change this later."
      progressText={progressText}
      actions={
        <>
          <Button
            title="Allow notifications"
            isBusy={isRequesting}
            onPress={() => void requestAndContinue()}
          />
          <Button title="Not now" variant="plain" size="medium" onPress={onContinue} />
        </>
      }
    >
      <View>
        <InfoRow
          {...KIND_APPEARANCES.medication}
          title="Reminders and timers"
          subtitle="For doses, check-ins and standing tests."
        />
        <InfoRow
          icon={EyeOff}
          title="Private on your lock screen"
          subtitle="No medication name or health value is added."
        />
        {!reminderScheduler.hasExactAlarmPermission && (
          <InfoRow
            icon={AlarmClock}
            tone="salt"
            title="Right on time"
            subtitle="Your phone also asks you to allow “Alarms & reminders”."
          />
        )}
      </View>
    </OnboardingStep>
  );
});
