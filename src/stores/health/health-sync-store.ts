import { action, makeObservable, observableRef, runInAction } from 'mobx';

import type { HealthConnectionStore } from './health-connection-store';
import type { HealthExportStore } from './health-export-store';
import type { ImportedEntriesStore } from './imported-entries-store';
import { SampleImporter } from './sample-importer';
import { StepImporter } from './step-importer';
import { waitWithTimeout } from './wait-with-timeout';
import type { HealthAccess } from '../../domain/health/health-connection';
import type { RootStore } from '../root-store';

const HEALTH_SYNC_TIMEOUT_MS = 20_000;

export const SYNC_FAILURE_MESSAGES = {
  failed: 'Sync failed, try later',
  partial: 'Some data didn’t sync',
  denied: 'Permission needed',
};

type SyncOutcome = 'complete' | keyof typeof SYNC_FAILURE_MESSAGES;

interface ActiveSync {
  controller: AbortController;
  outcome: Promise<SyncOutcome | undefined>;
}

/** Runs one sync at a time. A result that arrives after a timeout or cancellation is discarded. */
export class HealthSyncStore {
  /** As of the latest sync since launch. */
  access: HealthAccess | undefined = undefined;
  lastOutcome: SyncOutcome | undefined = undefined;
  private activeSync: ActiveSync | undefined = undefined;
  private readonly sampleImporter: SampleImporter;
  private readonly stepImporter: StepImporter;

  constructor(
    private readonly root: Pick<RootStore, 'services' | 'device' | 'feedback' | 'stepTotals'>,
    private readonly connection: HealthConnectionStore,
    importedEntries: ImportedEntriesStore,
    private readonly exporter: HealthExportStore,
  ) {
    this.sampleImporter = new SampleImporter(root, connection, importedEntries);
    this.stepImporter = new StepImporter(root, connection);
    makeObservable<this, 'activeSync'>(this, {
      access: observableRef,
      lastOutcome: observableRef,
      activeSync: observableRef,
      runSync: action,
      cancelSync: action,
    });
  }

  get isSyncing(): boolean {
    return this.activeSync !== undefined;
  }

  /** Starts a sync or joins the active one. Never rejects: resolves to undefined if cancelled. */
  runSync(): Promise<SyncOutcome | undefined> {
    if (!this.activeSync) {
      const controller = new AbortController();
      this.activeSync = { controller, outcome: this.awaitOutcome(controller) };
    }
    return this.activeSync.outcome;
  }

  /** Runs a sync that the user asked for, and shows its outcome in a toast. */
  async runManualSync(): Promise<void> {
    const { services, feedback } = this.root;
    const outcome = await this.runSync();
    if (outcome === 'complete') feedback.showSuccess(`${services.health.provider.name} synced`);
    else if (outcome) feedback.showToast({ type: 'error', text: SYNC_FAILURE_MESSAGES[outcome] });
  }

  cancelSync(): void {
    this.activeSync?.controller.abort();
    this.activeSync = undefined;
  }

  private async awaitOutcome({ signal }: AbortController): Promise<SyncOutcome | undefined> {
    const outcome = await waitWithTimeout(
      this.exchangeData(signal),
      HEALTH_SYNC_TIMEOUT_MS,
      signal,
    );
    if (signal.aborted) return undefined;
    runInAction(() => {
      // After a timeout or a failed local write, other reads can still be pending.
      this.cancelSync();
      this.lastOutcome = outcome ?? 'failed';
    });
    return this.lastOutcome;
  }

  private async exchangeData(signal: AbortSignal): Promise<SyncOutcome> {
    const { services, device } = this.root;
    try {
      const { readableTypes } = await this.refreshAccess(signal);
      const sampleTypes = readableTypes.filter((type) => type !== 'steps');
      const [failedSampleTypes, isStepImportComplete, isExportComplete] = await Promise.all([
        this.sampleImporter.importSamples(sampleTypes, signal),
        readableTypes.includes('steps')
          ? this.stepImporter.importSteps(signal)
          : Promise.resolve(true),
        this.exporter.flushQueue(),
      ]);
      signal.throwIfAborted();

      const failedTypeCount = failedSampleTypes.length + (isStepImportComplete ? 0 : 1);
      if (readableTypes.length === 0) return 'denied';
      if (failedTypeCount === readableTypes.length) return 'failed';
      this.connection.updateConnection({ lastSyncAt: device.getZonedNow() });
      return failedTypeCount === 0 && isExportComplete ? 'complete' : 'partial';
    } catch (error) {
      if (!signal.aborted) services.crashReporter.recordError(error);
      return 'failed';
    }
  }

  private async refreshAccess(signal: AbortSignal): Promise<HealthAccess> {
    const access = await this.root.services.health.getAccess();
    signal.throwIfAborted();
    runInAction(() => {
      this.access = access;
    });
    return access;
  }
}
