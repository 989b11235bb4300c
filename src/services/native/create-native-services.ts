import Constants from 'expo-constants';
import { Fragment } from 'react';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { createCrashReporter } from './create-crash-reporter';
import { healthConnectService } from './health/health-connect-service';
import { healthKitService } from './health/healthkit-service';
import { MmkvKeyValueStore } from './mmkv-key-value-store';
import { nativeAppLifecycle } from './native-app-lifecycle';
import { nativeAppearanceService } from './native-appearance-service';
import { nativeClock } from './native-clock';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeDialogService } from './native-dialog-service';
import { nativeFilePickerService } from './native-file-picker-service';
import { nativeFileSharingService } from './native-file-sharing-service';
import { nativeHapticsService } from './native-haptics-service';
import { nativeKeepAwakeService } from './native-keep-awake-service';
import { nativeLocaleService } from './native-locale-service';
import { NativeNotificationService } from './native-notification-service';
import { nativeSpeechService } from './native-speech-service';

export function createNativeServices(): Services {
  return {
    appearance: nativeAppearanceService,
    clock: nativeClock,
    crashReporter: createCrashReporter(Constants.expoConfig?.extra?.hasFirebase === true),
    dialogs: nativeDialogService,
    filePicker: nativeFilePickerService,
    fileSharing: nativeFileSharingService,
    haptics: nativeHapticsService,
    health: Platform.OS === 'ios' ? healthKitService : healthConnectService,
    keepAwake: nativeKeepAwakeService,
    keyValueStore: new MmkvKeyValueStore(),
    lifecycle: nativeAppLifecycle,
    locale: nativeLocaleService,
    notifications: new NativeNotificationService(),
    speech: nativeSpeechService,
    DateTimePicker: NativeDateTimePicker,
    // On a phone, expo-router already provides the device's insets.
    SafeAreaProvider: Fragment,
  };
}
