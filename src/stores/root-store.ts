import { computed, makeObservable } from 'mobx';

import { BackupStore } from './backup/backup-store';
import { ImportStore } from './backup/import-store';
import { RestoreStore } from './backup/restore-store';
import { DeviceStore } from './device-store';
import { EntrySheetStore } from './entry-sheet-store';
import { FeedbackStore } from './feedback-store';
import { DeletedSamplesStore } from './health/deleted-samples-store';
import { HealthStore } from './health/health-store';
import { StepTotalsStore } from './health/step-totals-store';
import { InsightsStore } from './insights-store';
import { CheckInStore } from './journal/check-in-store';
import { EntryActionsStore } from './journal/entry-actions-store';
import { HistoryStore } from './journal/history-store';
import { JournalStore } from './journal/journal-store';
import { RecentEntriesStore } from './journal/recent-entries-store';
import { NamedListStore, type ItemFields } from './named-list-store';
import { PersistedValue } from './persisted-value';
import { DoseStore } from './reminders/dose-store';
import { ReminderSchedulerStore } from './reminders/reminder-scheduler-store';
import { ReminderStore } from './reminders/reminder-store';
import { SettingsStore } from './settings-store';
import { StandingTestStore } from './standing-test/standing-test-store';
import { StorageStatusStore } from './storage-status-store';
import { TrendsStore } from './trends-store';
import type { FormatContext } from '../domain/entries/entry-text';
import type { IntakePreset } from '../domain/intake/intake-preset';
import type { Medication } from '../domain/medications/medication';
import type { OnboardingState } from '../domain/settings/onboarding-state';
import type { Symptom } from '../domain/symptoms/symptom';
import type { Unsubscribe } from '../services/app-lifecycle';
import type { Services } from '../services/services';
import {
  createMedicationRepository,
  createOnboardingRepository,
  createPresetRepository,
  createSettingsRepository,
  createSymptomRepository,
} from '../storage/collection-repositories';
import { EntryRepository } from '../storage/entry-repository';
import { createDeletedSampleRepository } from '../storage/health-repositories';
import { initializeSchemaVersion } from '../storage/schema-version';
import { StepTotalRepository } from '../storage/step-total-repository';

/** Composes the stores and forwards lifecycle events to them. Timers and listeners begin in `start`. */
export class RootStore {
  readonly storageStatus: StorageStatusStore;
  readonly device: DeviceStore;
  readonly feedback: FeedbackStore;
  readonly onboarding: PersistedValue<OnboardingState>;
  readonly settings: SettingsStore;
  readonly symptoms: NamedListStore<ItemFields<Symptom>>;
  readonly medications: NamedListStore<ItemFields<Medication>>;
  readonly presets: NamedListStore<ItemFields<IntakePreset>>;
  readonly journal: JournalStore;
  readonly stepTotals: StepTotalsStore;
  readonly deletedSamples: DeletedSamplesStore;
  readonly recentEntries: RecentEntriesStore;
  readonly entryActions: EntryActionsStore;
  readonly entrySheet: EntrySheetStore;
  readonly standingTest: StandingTestStore;
  readonly history: HistoryStore;
  readonly health: HealthStore;
  readonly backup: BackupStore;
  readonly restore: RestoreStore;
  readonly imports: ImportStore;
  readonly trends: TrendsStore;
  readonly checkIns: CheckInStore;
  readonly insights: InsightsStore;
  readonly doses: DoseStore;
  readonly reminders: ReminderStore;
  readonly reminderScheduler: ReminderSchedulerStore;
  private removeForegroundListener: Unsubscribe | undefined;

  constructor(readonly services: Services) {
    initializeSchemaVersion(services.keyValueStore);
    makeObservable(this, { formatContext: computed });
    this.storageStatus = new StorageStatusStore(services);
    const { storage } = this.storageStatus;

    this.device = new DeviceStore(services);
    this.feedback = new FeedbackStore(services);
    this.onboarding = new PersistedValue(createOnboardingRepository(storage));
    this.settings = new SettingsStore(createSettingsRepository(storage), this.device);
    this.symptoms = new NamedListStore<ItemFields<Symptom>>(
      createSymptomRepository(storage),
      this.device,
    );
    this.medications = new NamedListStore<ItemFields<Medication>>(
      createMedicationRepository(storage),
      this.device,
    );
    this.presets = new NamedListStore<ItemFields<IntakePreset>>(
      createPresetRepository(storage),
      this.device,
    );
    this.journal = new JournalStore(new EntryRepository(storage), services.crashReporter);
    this.stepTotals = new StepTotalsStore(new StepTotalRepository(storage));
    this.deletedSamples = new DeletedSamplesStore(createDeletedSampleRepository(storage));
    this.recentEntries = new RecentEntriesStore(this.journal, this.device);
    this.entryActions = new EntryActionsStore(this);
    this.entrySheet = new EntrySheetStore();
    this.standingTest = new StandingTestStore(this);
    this.history = new HistoryStore(this);
    this.health = new HealthStore(this);
    this.backup = new BackupStore(this);
    this.restore = new RestoreStore(this);
    this.imports = new ImportStore(this);
    this.trends = new TrendsStore(this);
    this.checkIns = new CheckInStore(this);
    this.insights = new InsightsStore(this);
    this.doses = new DoseStore(this);
    this.reminders = new ReminderStore(this);
    this.reminderScheduler = new ReminderSchedulerStore(this);
  }

  get formatContext(): FormatContext {
    const symptomNames = new Map(this.symptoms.value.map(({ id, name }) => [id, name]));
    const medicationNames = new Map(this.medications.value.map(({ id, name }) => [id, name]));
    return {
      locale: this.device.locale,
      ...this.settings.units,
      getSymptomName: (symptomId) => symptomNames.get(symptomId) ?? 'Unnamed symptom',
      getMedicationName: (medicationId) =>
        medicationNames.get(medicationId) ?? 'Unnamed medication',
    };
  }

  start(): void {
    this.removeForegroundListener = this.services.lifecycle.addForegroundListener(() =>
      this.handleForeground(),
    );
    this.handleForeground();
  }

  dispose(): void {
    this.removeForegroundListener?.();
    this.device.dispose();
    this.health.dispose();
    this.standingTest.dispose();
    void this.reminderScheduler.suspendScheduling();
    this.feedback.hideToast();
    this.storageStatus.storage.close();
  }

  /** Runs at launch and on each return to the foreground. */
  private handleForeground(): void {
    this.device.refreshState();
    this.standingTest.resumeSession();
    void this.reminderScheduler.reconcileNotifications();
    void this.health.handleForeground();
  }
}
