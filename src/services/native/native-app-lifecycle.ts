import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
