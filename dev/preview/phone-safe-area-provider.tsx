import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { hasSystemBars } from './phone-display';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };

export function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaInsetsContext value={hasSystemBars() ? PHONE_INSETS : NO_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}
