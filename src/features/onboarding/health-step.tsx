import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OnboardingStep, type StepProps } from './onboarding-step';
import { HEALTH_APPEARANCE, KIND_APPEARANCES } from '../../components/entry-appearance';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { InfoRow } from '../../ui/list-row';
import { PulseIllustration } from '../../ui/pulse-illustration';

export const HealthStep = observer(function HealthStep({
  progressText,
  onContinue,
}: StepProps): ReactNode {
  const { health } = useStores();
  const { name, readTypes } = health.provider;
  const ecgText = readTypes.includes('ecgClass') ? 'ECG results, ' : '';

  async function connectAndContinue(): Promise<void> {
    if (await health.connectProvider()) onContinue();
  }

  return (
    <OnboardingStep
      illustration={<PulseIllustration width={220} icon={HEALTH_APPEARANCE.icon} />}
      title="Let your watch do some of the logging"
      message={`Connect ${name} to see your measurements beside your symptoms. You can change this later.`}
      progressText={progressText}
      actions={
        <>
          <Button
            title="Connect"
            label={`Connect ${name}`}
            isBusy={health.isConnecting}
            onPress={() => void connectAndContinue()}
          />
          <Button title="Not now" variant="plain" size="medium" onPress={onContinue} />
        </>
      }
    >
      <View>
        <InfoRow
          {...HEALTH_APPEARANCE}
          title="Less to type"
          subtitle={`Reads resting heart rate, HRV, VO₂ max, ${ecgText}workouts and steps.`}
        />
        <InfoRow
          {...KIND_APPEARANCES.vitals}
          title="Everything in one place"
          subtitle={`Saves your heart rate and blood pressure readings to ${name}.`}
        />
      </View>
    </OnboardingStep>
  );
});
