import type { Unsubscribe } from './app-lifecycle';
import type {
  NotificationRequest,
  NotificationResponse,
} from '../domain/notifications/notification';

/** `requestable`: the system can show its prompt. `blocked`: only system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications. No method uses the network. */
export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `requestable`, and resolves to the result. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Without this permission, Android delivers up to an hour late. Always true on iOS. */
  hasExactAlarmPermission: () => Promise<boolean>;
  /** Opens Android's "Alarms & reminders" setting if necessary, and resolves on return. */
  requestExactAlarmPermission: () => Promise<void>;
  listScheduledIdentifiers: () => Promise<string[]>;
  /** Replaces a request that has the same identifier. A `date` trigger must be in the future. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  /** Does nothing if `identifier` is not scheduled. */
  cancelNotification: (identifier: string) => Promise<void>;
  /** Removes a delivered notification from the notification center. Its schedule is unchanged. */
  dismissNotification: (identifier: string) => Promise<void>;
  /** Cancels every scheduled request and dismisses every delivered notification. */
  clearAllNotifications: () => Promise<void>;
  /**
   * Reports each response once. A response that arrived without a listener, such as the one that
   * launched the app, is reported before this function returns. Supports one listener at a time.
   */
  addResponseListener: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}
