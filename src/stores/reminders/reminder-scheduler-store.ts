import { makeObservable, observableRef, runInAction } from 'mobx';

import { reconcileRequests } from './reconcile-requests';
import type { Reminder } from '../../domain/reminders/reminder';
import { computeRequiredRequests } from '../../domain/reminders/reminder-requests';
import type { NotificationPermission } from '../../services/notification-service';
import type { RootStore } from '../root-store';

const PERMISSION_FAILURE_MESSAGE =
  'Couldn’t ask for permission. You can allow it in your phone’s settings.';

export type ReminderStatus = 'on' | 'off' | 'pending' | 'permissionNeeded' | 'failed';

/** Keeps the system's scheduled notifications equal to those that the reminders require. */
export class ReminderSchedulerStore {
  /** Undefined until the first reconciliation has read it. */
  permission: NotificationPermission | undefined = undefined;
  hasExactAlarmPermission = true;
  /** The requests that the last reconciliation confirmed. */
  scheduledIdentifiers: ReadonlySet<string> = new Set();
  hasFailed = false;
  private isSuspended = false;
  private hasQueuedReconciliation = false;
  private lastReconciliation: Promise<void> = Promise.resolve();

  constructor(private readonly root: Pick<RootStore, 'services' | 'feedback' | 'reminders'>) {
    makeObservable(this, {
      permission: observableRef,
      hasExactAlarmPermission: observableRef,
      scheduledIdentifiers: observableRef,
      hasFailed: observableRef,
    });
  }

  get isPermissionNeeded(): boolean {
    return this.permission === 'requestable' || this.permission === 'blocked';
  }

  /** A reminder is `on` only after the system has confirmed each of its requests. */
  getStatus(reminder: Reminder): ReminderStatus {
    if (!reminder.isEnabled) return 'off';
    if (this.isPermissionNeeded) return 'permissionNeeded';
    const isScheduled = computeRequiredRequests([reminder]).every(({ identifier }) =>
      this.scheduledIdentifiers.has(identifier),
    );
    if (isScheduled) return 'on';
    return this.hasFailed ? 'failed' : 'pending';
  }

  /** Runs after the reconciliation in flight. Calls that wait for it share one run. Never rejects. */
  reconcileNotifications(): Promise<void> {
    if (!this.hasQueuedReconciliation) {
      this.hasQueuedReconciliation = true;
      this.lastReconciliation = this.lastReconciliation.then(() => this.runReconciliation());
    }
    return this.lastReconciliation;
  }

  /** Shows the system prompt, then Android's exact-alarm setting if necessary. Never rejects. */
  async requestPermissions(): Promise<void> {
    const { services, feedback } = this.root;
    try {
      const permission = await services.notifications.requestPermission();
      if (permission === 'granted') await services.notifications.requestExactAlarmPermission();
    } catch (error) {
      feedback.showError(error, PERMISSION_FAILURE_MESSAGE);
    }
    await this.reconcileNotifications();
  }

  /** The return to the foreground reads the changed permission. */
  openSystemSettings(): void {
    const { services, feedback } = this.root;
    services.lifecycle
      .openSystemSettings()
      .catch((error: unknown) => feedback.showError(error, PERMISSION_FAILURE_MESSAGE));
  }

  dismissNotification(identifier: string): void {
    const { notifications, crashReporter } = this.root.services;
    notifications
      .dismissNotification(identifier)
      .catch((error: unknown) => crashReporter.recordError(error));
  }

  /** Resolves when no reconciliation is in flight. None starts until `resumeScheduling`. */
  suspendScheduling(): Promise<void> {
    this.isSuspended = true;
    return this.lastReconciliation;
  }

  resumeScheduling(): Promise<void> {
    this.isSuspended = false;
    return this.reconcileNotifications();
  }

  private async runReconciliation(): Promise<void> {
    this.hasQueuedReconciliation = false;
    if (this.isSuspended) return;
    const { services, reminders } = this.root;
    try {
      await this.refreshPermissions();
      const requests = this.isPermissionNeeded ? [] : computeRequiredRequests(reminders.value);
      const scheduledIdentifiers = await reconcileRequests(requests, services);
      this.setResult(scheduledIdentifiers, scheduledIdentifiers.size < requests.length);
    } catch (error) {
      services.crashReporter.recordError(error);
      this.setResult(new Set(), true);
    }
  }

  private async refreshPermissions(): Promise<void> {
    const { notifications } = this.root.services;
    const permission = await notifications.getPermission();
    const hasExactAlarmPermission = await notifications.hasExactAlarmPermission();
    runInAction(() => {
      this.permission = permission;
      this.hasExactAlarmPermission = hasExactAlarmPermission;
    });
  }

  private setResult(scheduledIdentifiers: ReadonlySet<string>, hasFailed: boolean): void {
    runInAction(() => {
      this.scheduledIdentifiers = scheduledIdentifiers;
      this.hasFailed = hasFailed;
    });
  }
}
