import { observer } from 'mobx-react-lite';
import { useState, type ComponentType, type ReactNode } from 'react';

import { HealthStep } from './health-step';
import { NoticeStep } from './notice-step';
import { NotificationStep } from './notification-step';
import type { StepProps } from './onboarding-step';
import { useStores } from '../../stores/store-context';

export const OnboardingScreen = observer(function OnboardingScreen(): ReactNode {
  const { onboarding, health, feedback } = useStores();
  const [stepIndex, setStepIndex] = useState(0);
  const steps: ComponentType<StepProps>[] =
    health.availability === 'available'
      ? [NoticeStep, HealthStep, NotificationStep]
      : [NoticeStep, NotificationStep];
  const Step = steps[stepIndex] ?? NoticeStep;

  // The notice is the first step, so completing any step implies that it was accepted.
  function completeStep(): void {
    const isComplete = stepIndex === steps.length - 1;
    const isSaved = feedback.attemptWrite(() =>
      onboarding.setValue({ isDisclaimerAccepted: true, isComplete }),
    );
    if (isSaved && !isComplete) setStepIndex(stepIndex + 1);
  }

  return (
    <Step progressText={`Step ${stepIndex + 1} of ${steps.length}`} onContinue={completeStep} />
  );
});
