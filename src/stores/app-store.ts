import { action, makeObservable, observableRef } from 'mobx';

import { RootStore } from './root-store';
import type { Services } from '../services/services';
import { UnsupportedSchemaVersionError } from '../storage/schema-version';

type LaunchState =
  { status: 'ready'; stores: RootStore } | { status: 'stopped' | 'unsupportedVersion' | 'failed' };

/** Owns the RootStore. Erasing all data replaces it, so no store needs its own reset logic. */
export class AppStore {
  state: LaunchState = { status: 'stopped' };

  constructor(readonly services: Services) {
    makeObservable(this, { state: observableRef, startStores: action });
  }

  startStores(): void {
    this.dispose();
    try {
      const stores = new RootStore(this.services);
      stores.start();
      this.state = { status: 'ready', stores };
    } catch (error) {
      this.services.crashReporter.recordError(error);
      this.state = {
        status: error instanceof UnsupportedSchemaVersionError ? 'unsupportedVersion' : 'failed',
      };
    }
  }

  /** Erases the journal last, so that after a failure the user can still repeat the operation. */
  async eraseAllData(): Promise<void> {
    const { crashReporter } = this.services;
    await crashReporter
      .setCollectionEnabled(false)
      .catch((error: unknown) => crashReporter.recordError(error));
    const scheduler =
      this.state.status === 'ready' ? this.state.stores.reminderScheduler : undefined;
    await scheduler?.suspendScheduling();
    try {
      await this.services.notifications.clearAllNotifications();
      this.services.fileSharing.deleteExportedFiles();
      this.services.keyValueStore.eraseAll();
    } catch (error) {
      // The reminders are still stored, so their notifications are required again.
      await scheduler?.resumeScheduling();
      throw error;
    }
    this.startStores();
    if (this.state.status === 'ready') this.state.stores.feedback.showSuccess('All data erased');
  }

  dispose(): void {
    if (this.state.status === 'ready') this.state.stores.dispose();
  }
}
