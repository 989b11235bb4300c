import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { OnboardingStep, type StepProps } from './onboarding-step';
import { DisclaimerCard } from '../../components/disclaimer-card';
import { Button } from '../../ui/button';
import { InfoRow } from '../../ui/list-row';
import { PulseIllustration } from '../../ui/pulse-illustration';

export function NoticeStep({ progressText, onContinue }: StepProps): ReactNode {
  return (
    <OnboardingStep
      illustration={<PulseIllustration width={272} />}
      title={'A journal for\u00a0days when\u00a0energy is\u00a0short'}
      message="Symptoms, vitals and standing tests in seconds, ready for your next visit."
      progressText={progressText}
      actions={<Button title="I understand" onPress={onContinue} />}
    >
      <InfoRow icon={Lock} title="Stays on your phone" subtitle="No account. Works offline." />
      <DisclaimerCard />
    </OnboardingStep>
  );
}
