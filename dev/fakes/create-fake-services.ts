import { Fragment } from 'react';

import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeAppearanceService } from './fake-appearance-service';
import { FakeClock } from './fake-clock';
import { FakeCrashReporter } from './fake-crash-reporter';
import { FakeDialogService } from './fake-dialog-service';
import { FakeFilePickerService } from './fake-file-picker-service';
import { FakeFileSharingService } from './fake-file-sharing-service';
import { FakeHapticsService } from './fake-haptics-service';
import { FakeHealthService } from './fake-health-service';
import { FakeKeepAwakeService } from './fake-keep-awake-service';
import { FakeKeyValueStore } from './fake-key-value-store';
import { FakeLocaleService } from './fake-locale-service';
import { FakeNotificationService } from './fake-notification-service';
import { FakeSpeechService } from './fake-speech-service';
import type { Services } from '../../src/services/services';

export interface FakeServices extends Services {
  appearance: FakeAppearanceService;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  dialogs: FakeDialogService;
  filePicker: FakeFilePickerService;
  fileSharing: FakeFileSharingService;
  haptics: FakeHapticsService;
  health: FakeHealthService;
  keepAwake: FakeKeepAwakeService;
  keyValueStore: FakeKeyValueStore;
  lifecycle: FakeAppLifecycle;
  locale: FakeLocaleService;
  notifications: FakeNotificationService;
  speech: FakeSpeechService;
}

/** Runs in plain Node. A caller that renders the app replaces the two components. */
export function createFakeServices(): FakeServices {
  const clock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  return {
    appearance: new FakeAppearanceService(),
    clock,
    crashReporter: new FakeCrashReporter(),
    dialogs: new FakeDialogService(),
    filePicker: new FakeFilePickerService(),
    fileSharing: new FakeFileSharingService(),
    haptics: new FakeHapticsService(),
    health: new FakeHealthService(lifecycle),
    keepAwake: new FakeKeepAwakeService(),
    keyValueStore: new FakeKeyValueStore(),
    lifecycle,
    locale: new FakeLocaleService(),
    notifications: new FakeNotificationService(clock),
    speech: new FakeSpeechService(),
    DateTimePicker: () => null,
    SafeAreaProvider: Fragment,
  };
}
