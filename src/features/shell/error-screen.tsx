import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppThemeProvider } from './app-theme-provider';
import { useAppStore } from '../../stores/store-context';
import { MessageScreen } from '../../ui/screen/message-screen';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useAppStore().services;

  useEffect(() => {
    hideSplashScreen();
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <AppThemeProvider>
      <MessageScreen
        title="Something went wrong"
        message="Everything that you saved is still in your journal."
        action={{ title: 'Try again', onPress: () => void retry() }}
      />
    </AppThemeProvider>
  );
}
