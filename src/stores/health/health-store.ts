import { makeObservable, observableRef, runInAction } from 'mobx';

import { HealthConnectionStore } from './health-connection-store';
import { HealthExportStore } from './health-export-store';
import { HealthSyncStore } from './health-sync-store';
import { ImportedEntriesStore } from './imported-entries-store';
import { LatestVitalsStore } from './latest-vitals-store';
import {
  findAccessWarning,
  IMPORT_DAY_COUNT,
  type AccessWarning,
} from '../../domain/health/health-connection';
import type { HealthProvider } from '../../domain/health/health-provider';
import { MS_PER_DAY } from '../../domain/time/duration';
import type { HealthAvailability } from '../../services/health-service';
import { createHealthConnectionRepository } from '../../storage/health-repositories';
import type { EntryChange } from '../journal/journal-store';
import type { RootStore } from '../root-store';

type Dependencies = Pick<
  RootStore,
  'services' | 'storageStatus' | 'device' | 'feedback' | 'journal' | 'stepTotals' | 'deletedSamples'
>;

/** The connection to the phone's health store. Composes the import, export and sync stores. */
export class HealthStore {
  /** Undefined until the first check completes. */
  availability: HealthAvailability | undefined = undefined;
  isConnecting = false;
  readonly connection: HealthConnectionStore;
  readonly latestVitals: LatestVitalsStore;
  readonly importedEntries: ImportedEntriesStore;
  readonly exporter: HealthExportStore;
  readonly sync: HealthSyncStore;
  private isDisposed = false;

  constructor(private readonly root: Dependencies) {
    const { storage } = root.storageStatus;
    this.connection = new HealthConnectionStore(createHealthConnectionRepository(storage));
    this.latestVitals = new LatestVitalsStore(root);
    this.importedEntries = new ImportedEntriesStore(root, this.latestVitals);
    this.exporter = new HealthExportStore(root, this.connection);
    this.sync = new HealthSyncStore(root, this.connection, this.importedEntries, this.exporter);
    makeObservable(this, { availability: observableRef, isConnecting: observableRef });
    root.journal.addChangeListener((change) => this.handleEntryChange(change));
  }

  get provider(): HealthProvider {
    return this.root.services.health.provider;
  }

  /** Assumes an available store until the first check, so that Today does not shift at launch. */
  get isConnected(): boolean {
    return this.connection.value.isEnabled && (this.availability ?? 'available') === 'available';
  }

  get accessWarning(): AccessWarning | undefined {
    const { access } = this.sync;
    if (!this.isConnected || !access) return undefined;
    return findAccessWarning(access, this.connection.value, this.provider);
  }

  /** Checks for a health store and syncs without a toast. Never rejects. */
  async handleForeground(): Promise<void> {
    const { health, crashReporter } = this.root.services;
    try {
      const availability = await health.getAvailability();
      runInAction(() => {
        this.availability = availability;
      });
      if (!this.isDisposed && this.isConnected) await this.sync.runSync();
    } catch (error) {
      crashReporter.recordError(error);
    }
  }

  /**
   * Asks for permission and starts a sync without awaiting it. A denial also connects, so that
   * Settings can explain it. Resolves to false after a failure, which is shown in a toast.
   */
  async connectProvider(): Promise<boolean> {
    const { services, feedback } = this.root;
    this.setIsConnecting(true);
    try {
      const { isPromptRequired } = await services.health.getAccess();
      await services.health.requestAccess();
      this.sync.cancelSync();
      this.connection.updateConnection({
        isEnabled: true,
        importStartMs: services.clock.getEpochMs() - IMPORT_DAY_COUNT * MS_PER_DAY,
        // Anchors that predate this phone's prompt refer to another phone's database.
        ...(isPromptRequired && { anchors: {} }),
      });
      void this.sync.runSync();
      return true;
    } catch (error) {
      feedback.showError(error, `Couldn’t connect to ${this.provider.name}. Try again.`);
      return false;
    } finally {
      this.setIsConnecting(false);
    }
  }

  /** Keeps the data on both sides. Resolves to whether the provider was disconnected. */
  async confirmAndDisconnectProvider(): Promise<boolean> {
    const { services, feedback } = this.root;
    const { name } = this.provider;
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: `Disconnect ${name}?`,
      message: `Syncing stops. Nothing is removed from your journal or from ${name}.`,
      confirmLabel: 'Disconnect',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return false;
    return feedback.attemptWrite(() => {
      this.sync.cancelSync();
      this.connection.updateConnection({ isEnabled: false });
      feedback.showSuccess(`${name} disconnected`);
    });
  }

  /**
   * A watch replaces the current day's resting heart rate, so a backup can hold a sample that no
   * longer exists. HealthKit repeats recent deletions in a read without an anchor.
   */
  handleRestore(): void {
    if (this.connection.value.anchors.restingHeartRate === undefined) return;
    this.sync.cancelSync();
    this.connection.saveAnchors({ restingHeartRate: undefined }, false);
    if (this.isConnected) void this.sync.runSync();
  }

  /** Shows the system prompt if it is unanswered, and otherwise opens the provider's app. */
  async openPermissions(): Promise<void> {
    if (this.sync.access?.isPromptRequired) await this.connectProvider();
    else await this.openHealthApp();
  }

  async openHealthApp(): Promise<void> {
    const { services, feedback } = this.root;
    try {
      await services.health.openHealthApp();
    } catch (error) {
      feedback.showError(error, `Couldn’t open ${this.provider.name}.`);
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.sync.cancelSync();
    this.exporter.dispose();
  }

  private setIsConnecting(isConnecting: boolean): void {
    runInAction(() => {
      this.isConnecting = isConnecting;
    });
  }

  /** The entry is already saved, so a failure here must not reach its form. */
  private handleEntryChange(change: EntryChange): void {
    try {
      this.importedEntries.handleEntryChange(change);
      this.exporter.handleEntryChange(change);
    } catch (error) {
      this.root.services.crashReporter.recordError(error);
    }
  }
}
