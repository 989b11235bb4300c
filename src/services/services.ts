import type { ComponentType, PropsWithChildren } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { AppearanceService } from './appearance-service';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { DialogService } from './dialog-service';
import type { FilePickerService } from './file-picker-service';
import type { FileSharingService } from './file-sharing-service';
import type { HapticsService } from './haptics-service';
import type { HealthService } from './health-service';
import type { KeepAwakeService } from './keep-awake-service';
import type { KeyValueStore } from './key-value-store';
import type { LocaleService } from './locale-service';
import type { NotificationService } from './notification-service';
import type { SpeechService } from './speech-service';

/** Every device capability that the app uses. An entry point passes these to `registerApp`. */
export interface Services {
  appearance: AppearanceService;
  clock: Clock;
  crashReporter: CrashReporter;
  dialogs: DialogService;
  filePicker: FilePickerService;
  fileSharing: FileSharingService;
  haptics: HapticsService;
  health: HealthService;
  keepAwake: KeepAwakeService;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  locale: LocaleService;
  notifications: NotificationService;
  speech: SpeechService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
