import { hide as hideSplashScreen } from 'expo-splash-screen';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from './app-theme-provider';
import { LaunchErrorScreen } from './launch-error-screen';
import { ToastHost } from './toast-host';
import type { RootStore } from '../../stores/root-store';
import { RootStoreContext, useAppStore } from '../../stores/store-context';
import { FooterHeightProvider } from '../../ui/screen/footer-height';
import { SelectionFeedbackContext } from '../../ui/selection-feedback';
import { SheetHost } from '../../ui/sheet/sheet-host';
import { useAppFonts } from '../../ui/use-app-fonts';

function StoreScope({ stores, children }: PropsWithChildren<{ stores: RootStore }>): ReactNode {
  const playSelectionHaptic = useCallback(() => stores.feedback.playHaptic('selection'), [stores]);
  // The toast of an earlier action would cover the controls of a sheet that opens after it.
  const hideToast = useCallback(() => stores.feedback.hideToast(), [stores]);
  return (
    <RootStoreContext value={stores}>
      <SelectionFeedbackContext value={playSelectionHaptic}>
        <FooterHeightProvider>
          <SheetHost onSheetOpen={hideToast}>{children}</SheetHost>
          <ToastHost />
        </FooterHeightProvider>
      </SelectionFeedbackContext>
    </RootStoreContext>
  );
}

/** Provides what every screen needs: fonts, theme, insets, stores, sheets and toasts. */
export const AppShell = observer(function AppShell({ children }: PropsWithChildren): ReactNode {
  const { state, services } = useAppStore();
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <services.SafeAreaProvider>
        <KeyboardProvider>
          <AppThemeProvider>
            {state.status === 'ready' ? (
              <StoreScope stores={state.stores}>{children}</StoreScope>
            ) : (
              <LaunchErrorScreen />
            )}
          </AppThemeProvider>
        </KeyboardProvider>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
