import { Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EntrySheets } from '../features/entry-form/entry-sheets';
import { AppShell } from '../features/shell/app-shell';
import { useStackScreenOptions } from '../features/shell/use-stack-screen-options';
import { useStores } from '../stores/store-context';

export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen';

const RootStack = observer(function RootStack(): ReactNode {
  const { isComplete, isDisclaimerAccepted } = useStores().onboarding.value;
  const screenOptions = useStackScreenOptions();
  return (
    <>
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={isComplete} redirectTo="onboarding">
          <Stack.Screen name="(journal)" />
        </Stack.Protected>
        <Stack.Protected guard={!isComplete} redirectTo="(journal)">
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={isDisclaimerAccepted} redirectTo="onboarding">
          <Stack.Screen name="restore" />
        </Stack.Protected>
      </Stack>
      {isComplete && <EntrySheets />}
    </>
  );
});

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
