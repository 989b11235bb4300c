import { FakeState } from './fake-state';
import {
  computeNextTriggerMs,
  type NotificationRequest,
  type NotificationResponse,
} from '../../src/domain/notifications/notification';
import { MS_PER_HOUR } from '../../src/domain/time/duration';
import type { Unsubscribe } from '../../src/services/app-lifecycle';
import type { Clock } from '../../src/services/clock';
import type {
  NotificationPermission,
  NotificationService,
} from '../../src/services/notification-service';

const IOS_REQUEST_LIMIT = 64;
const INEXACT_ALARM_DELAY_MS = MS_PER_HOUR;

interface ScheduledNotification {
  request: NotificationRequest;
  triggerMs: number;
}

export interface DeliveredNotification extends NotificationRequest {
  deliveredAtMs: number;
}

interface NotificationState {
  permission: NotificationPermission;
  hasExactAlarmPermission: boolean;
  isSchedulingFailing: boolean;
  scheduledNotifications: ScheduledNotification[];
  deliveredNotifications: DeliveredNotification[];
  /** A response that arrived while the app had no listener. */
  pendingResponse?: NotificationResponse;
}

/**
 * Combines the restrictions of both platforms. As on iOS, it silently discards requests beyond 64
 * and rejects a past date. As on Android, an alarm keeps its instant after a time-zone change and
 * is an hour late without the exact-alarm permission, and an action button dismisses nothing.
 */
export class FakeNotificationService implements NotificationService {
  readonly state = new FakeState<NotificationState>({
    permission: 'requestable',
    hasExactAlarmPermission: true,
    isSchedulingFailing: false,
    scheduledNotifications: [],
    deliveredNotifications: [],
  });
  readonly promptState = new FakeState<{ openPrompt?: 'notifications' | 'exactAlarms' }>({});
  private resolvePrompt: ((isAllowed: boolean) => void) | undefined;
  private responseListener: ((response: NotificationResponse) => void) | undefined;

  constructor(private readonly clock: Clock) {}

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.state.value.permission);
  }

  /** If the permission is `requestable`, stays pending until `answerPrompt` is called. */
  async requestPermission(): Promise<NotificationPermission> {
    if (this.state.value.permission === 'requestable') {
      this.setPermission((await this.showPrompt('notifications')) ? 'granted' : 'blocked');
    }
    return this.state.value.permission;
  }

  hasExactAlarmPermission(): Promise<boolean> {
    return Promise.resolve(this.state.value.hasExactAlarmPermission);
  }

  async requestExactAlarmPermission(): Promise<void> {
    if (this.state.value.hasExactAlarmPermission) return;
    this.state.updateValue({ hasExactAlarmPermission: await this.showPrompt('exactAlarms') });
  }

  listScheduledIdentifiers(): Promise<string[]> {
    return Promise.resolve(this.listScheduledRequests().map((request) => request.identifier));
  }

  scheduleNotification(request: NotificationRequest): Promise<void> {
    const notification = this.computeNextAlarm(request);
    if (!notification || this.state.value.isSchedulingFailing) {
      return Promise.reject(new Error(`Failed to schedule request "${request.identifier}"`));
    }
    const scheduledNotifications = [...this.listOtherAlarms(request.identifier), notification];
    if (scheduledNotifications.length <= IOS_REQUEST_LIMIT) {
      this.state.updateValue({ scheduledNotifications });
    }
    return Promise.resolve();
  }

  cancelNotification(identifier: string): Promise<void> {
    this.state.updateValue({ scheduledNotifications: this.listOtherAlarms(identifier) });
    return Promise.resolve();
  }

  dismissNotification(identifier: string): Promise<void> {
    this.state.updateValue({
      deliveredNotifications: this.listDeliveredNotifications().filter(
        (notification) => notification.identifier !== identifier,
      ),
    });
    return Promise.resolve();
  }

  clearAllNotifications(): Promise<void> {
    this.state.updateValue({ scheduledNotifications: [], deliveredNotifications: [] });
    return Promise.resolve();
  }

  addResponseListener(listener: (response: NotificationResponse) => void): Unsubscribe {
    this.responseListener = listener;
    const { pendingResponse } = this.state.value;
    if (pendingResponse) {
      this.state.updateValue({ pendingResponse: undefined });
      listener(pendingResponse);
    }
    return () => this.removeResponseListener();
  }

  /** Makes the next response wait for a listener, as it does while the app is not running. */
  removeResponseListener(): void {
    this.responseListener = undefined;
  }

  setPermission(permission: NotificationPermission): void {
    this.deliverDueNotifications();
    this.state.updateValue({ permission });
  }

  answerPrompt(isAllowed: boolean): void {
    if (!this.promptState.value.openPrompt) throw new Error('No permission prompt is open');
    this.promptState.updateValue({ openPrompt: undefined });
    this.resolvePrompt?.(isAllowed);
  }

  listScheduledRequests(): NotificationRequest[] {
    this.deliverDueNotifications();
    return this.state.value.scheduledNotifications.map(({ request }) => request);
  }

  /** Returns the contents of the notification center, oldest first. */
  listDeliveredNotifications(): DeliveredNotification[] {
    this.deliverDueNotifications();
    return this.state.value.deliveredNotifications;
  }

  /** Taps the newest delivered notification that has `title`, or one of its buttons. */
  tapNotification(title: string, action: NotificationResponse['action'] = 'open'): void {
    const notification = this.listDeliveredNotifications().findLast(
      (candidate) => candidate.title === title && (action === 'open' || candidate.hasDoseActions),
    );
    if (!notification) {
      throw new Error(`No delivered notification has title "${title}" and action "${action}"`);
    }
    this.sendResponse(notification, action);
  }

  sendResponse(
    { identifier, deliveredAtMs }: DeliveredNotification,
    action: NotificationResponse['action'],
  ): void {
    if (action === 'open') void this.dismissNotification(identifier);
    const response = { identifier, action, deliveredAtMs };
    if (this.responseListener) this.responseListener(response);
    else this.state.updateValue({ pendingResponse: response });
  }

  /** Fires each alarm that the clock has reached, in chronological order. */
  deliverDueNotifications(): void {
    for (let alarm = this.findDueAlarm(); alarm; alarm = this.findDueAlarm()) this.fireAlarm(alarm);
  }

  private findDueAlarm(): ScheduledNotification | undefined {
    const nowMs = this.clock.getEpochMs();
    return this.state.value.scheduledNotifications
      .filter(({ triggerMs }) => triggerMs <= nowMs)
      .sort((left, right) => left.triggerMs - right.triggerMs)[0];
  }

  private fireAlarm(alarm: ScheduledNotification): void {
    const { request, triggerMs } = alarm;
    const { permission, scheduledNotifications, deliveredNotifications } = this.state.value;
    this.state.updateValue({
      scheduledNotifications: scheduledNotifications.flatMap((candidate) =>
        candidate === alarm ? (this.computeNextAlarm(request, triggerMs) ?? []) : candidate,
      ),
    });
    if (permission !== 'granted') return;
    this.state.updateValue({
      deliveredNotifications: [
        ...deliveredNotifications.filter(({ identifier }) => identifier !== request.identifier),
        { ...request, deliveredAtMs: triggerMs },
      ],
    });
  }

  private computeNextAlarm(
    request: NotificationRequest,
    startMs: number = this.clock.getEpochMs(),
  ): ScheduledNotification | undefined {
    const triggerMs = computeNextTriggerMs(request.trigger, startMs, this.clock.getTimeZone());
    if (triggerMs === undefined) return undefined;
    const delayMs = this.state.value.hasExactAlarmPermission ? 0 : INEXACT_ALARM_DELAY_MS;
    return { request, triggerMs: triggerMs + delayMs };
  }

  private listOtherAlarms(excludedIdentifier: string): ScheduledNotification[] {
    this.deliverDueNotifications();
    return this.state.value.scheduledNotifications.filter(
      ({ request }) => request.identifier !== excludedIdentifier,
    );
  }

  private showPrompt(openPrompt: 'notifications' | 'exactAlarms'): Promise<boolean> {
    this.promptState.updateValue({ openPrompt });
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
    });
  }
}
