import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationRequest,
  NotificationResponse,
  NotificationTrigger,
} from '../../domain/notifications/notification';
import { isPromptIdentifier } from '../../domain/standing-test/test-prompts';
import type { LocalTime } from '../../domain/time/zoned-timestamp';
import type { Unsubscribe } from '../app-lifecycle';
import type { NotificationPermission, NotificationService } from '../notification-service';

const CHANNEL_ID = 'reminders';
const DOSE_CATEGORY_ID = 'dose';

// iOS ignores the documented default of opensAppToForeground, and a terminated app receives only
// the actions that open it.
const DOSE_ACTIONS: Notifications.NotificationAction[] = [
  { identifier: 'take', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
  { identifier: 'skip', buttonTitle: 'Skip', options: { opensAppToForeground: true } },
];

/** Android lets the user block one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? 'blocked' : 'granted';
  }
  // On Android 13+, `granted` stays true if notifications are disabled by other means than the
  // runtime permission. A request then shows no prompt.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function splitTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

function toTriggerInput(
  trigger: NotificationTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'daily':
      return { type: DAILY, channelId: CHANNEL_ID, ...splitTime(trigger.time) };
    case 'weekly':
      return {
        type: WEEKLY,
        channelId: CHANNEL_ID,
        // expo-notifications numbers weekdays 1-7; NotificationTrigger uses 0-6.
        weekday: trigger.weekday + 1,
        ...splitTime(trigger.time),
      };
    case 'date':
      // Some Android vendors defer other alarms by minutes. Repeating triggers accept that, because
      // a pending alarmClock shows an icon in the status bar.
      return { type: DATE, channelId: CHANNEL_ID, date: trigger.epochMs, delivery: 'alarmClock' };
  }
}

function toResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  return {
    identifier: notification.request.identifier,
    action: actionIdentifier === 'take' || actionIdentifier === 'skip' ? actionIdentifier : 'open',
    deliveredAtMs: notification.date,
  };
}

/** In the foreground, the app presents a standing-test prompt itself and applies its mute setting. */
function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isPresented = !isPromptIdentifier(request.identifier);
  return Promise.resolve({
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  });
}

export class NativeNotificationService implements NotificationService {
  private isConfigured = false;

  constructor() {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  }

  async getPermission(): Promise<NotificationPermission> {
    return resolvePermission(await Notifications.getPermissionsAsync());
  }

  async requestPermission(): Promise<NotificationPermission> {
    // Android 13+ shows the prompt only after a channel exists.
    await this.registerChannelAndCategory();
    return resolvePermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  }

  async hasExactAlarmPermission(): Promise<boolean> {
    return (await Notifications.getExactAlarmPermissionsAsync()).granted;
  }

  async requestExactAlarmPermission(): Promise<void> {
    await Notifications.requestExactAlarmPermissionsAsync();
  }

  async listScheduledIdentifiers(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    await this.registerChannelAndCategory();
    await Notifications.scheduleNotificationAsync({
      identifier: request.identifier,
      content: {
        title: request.title,
        body: request.body,
        sound: true,
        ...(request.hasDoseActions && { categoryIdentifier: DOSE_CATEGORY_ID }),
      },
      trigger: toTriggerInput(request.trigger),
    });
  }

  cancelNotification(identifier: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(identifier);
  }

  dismissNotification(identifier: string): Promise<void> {
    return Notifications.dismissNotificationAsync(identifier);
  }

  async clearAllNotifications(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  }

  addResponseListener(listener: (response: NotificationResponse) => void): Unsubscribe {
    function reportResponse(response: Notifications.NotificationResponse): void {
      // The library retains the last response, which the next listener would receive again.
      Notifications.clearLastNotificationResponse();
      listener(toResponse(response));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    return () => subscription.remove();
  }

  private async registerChannelAndCategory(): Promise<void> {
    if (this.isConfigured) return;
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, DOSE_ACTIONS);
    this.isConfigured = true;
  }
}
