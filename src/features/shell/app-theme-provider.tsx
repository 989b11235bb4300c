import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../../stores/store-context';
import { ThemeContext, THEMES } from '../../ui/theme';

/** Resolves the theme setting and applies it to the design system, the router and the system UI. */
export const AppThemeProvider = observer(function AppThemeProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { state, services } = useAppStore();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = state.status === 'ready' ? state.stores.settings.value.theme : 'system';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    services.appearance
      .applyTheme(preference, theme.colors.background)
      .catch((error: unknown) => services.crashReporter.recordError(error));
  }, [services, preference, theme]);

  const routerTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={routerTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
});
