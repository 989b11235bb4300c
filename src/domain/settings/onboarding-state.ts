import { z } from 'zod';

/** Stored apart from settings, so that onboarding a new phone does not outdate a backup's settings. */
export const onboardingStateSchema = z.object({
  isDisclaimerAccepted: z.boolean(),
  isComplete: z.boolean(),
});

export type OnboardingState = z.infer<typeof onboardingStateSchema>;

export const INITIAL_ONBOARDING_STATE: OnboardingState = {
  isDisclaimerAccepted: false,
  isComplete: false,
};
