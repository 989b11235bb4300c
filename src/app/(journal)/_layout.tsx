import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useNotificationResponses } from '../../features/reminders/use-notification-responses';
import { useStackScreenOptions } from '../../features/shell/use-stack-screen-options';
import { StandingTestPrompt } from '../../features/standing-test/standing-test-prompt';

// Keeps the tabs below a screen that a deep link opens, so that it has a back destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function JournalLayout(): ReactNode {
  useNotificationResponses();
  return (
    <>
      <Stack screenOptions={useStackScreenOptions()} />
      <StandingTestPrompt />
    </>
  );
}
