import { Fragment } from 'react';

import type { Services } from '../services';
import { MmkvKeyValueStore } from './mmkv-key-value-store';
import { nativeAppLifecycle } from './native-app-lifecycle';
import { nativeAppearanceService } from './native-appearance-service';
import { nativeClock } from './native-clock';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeDialogService } from './native-dialog-service';
import { nativeFileSharingService } from './native-file-sharing-service';
import { nativeHapticsService } from './native-haptics-service';
import { nativeLocaleService } from './native-locale-service';

export function createNativeServices(): Services {
  return {
    appearance: nativeAppearanceService,
    clock: nativeClock,
    crashReporter: { recordError: () => undefined },
    dialogs: nativeDialogService,
    fileSharing: nativeFileSharingService,
    haptics: nativeHapticsService,
    keyValueStore: new MmkvKeyValueStore(),
    lifecycle: nativeAppLifecycle,
    locale: nativeLocaleService,
    DateTimePicker: NativeDateTimePicker,
    // On a phone, expo-router already provides the device's insets.
    SafeAreaProvider: Fragment,
  };
}
