import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { RedactingErrorBoundary } from './features/shell/redacting-error-boundary';
import type { AppStore } from './stores/app-store';
import { AppStoreContext } from './stores/store-context';

export function AppRoot({
  appStore,
  ...routerProps
}: { appStore: AppStore } & ComponentProps<typeof ExpoRoot>): ReactNode {
  return (
    <AppStoreContext value={appStore}>
      <RedactingErrorBoundary>
        <ExpoRoot {...routerProps} />
      </RedactingErrorBoundary>
    </AppStoreContext>
  );
}
