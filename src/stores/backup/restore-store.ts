import { readJournalData, writeIfChanged, writeMergePlan, type DataStores } from './journal-tasks';
import { OperationStore, type OperationState } from './operation-store';
import { parseBackup, type Backup } from '../../domain/backup/backup-file';
import { summarizeEntries, type EntrySummary } from '../../domain/backup/entry-summary';
import { mergeNamedItems } from '../../domain/backup/merge-records';
import { mergeReminders } from '../../domain/backup/merge-reminders';
import { mergeSettings } from '../../domain/backup/merge-settings';
import {
  countMergeChanges,
  planMerge,
  type MergeCounts,
  type MergePlan,
} from '../../domain/backup/plan-merge';
import { runSubtask, visitBatches, type Task } from '../../domain/tasks/task';

const MAX_BACKUP_SIZE_MEGABYTES = 100;

export interface RestorePreview extends MergeCounts {
  status: 'preview';
  fileName: string;
  backup: Backup;
  summary: EntrySummary;
  hasSettingsChanges: boolean;
}

export interface RestoreResult extends MergeCounts {
  status: 'done';
  /** Reminders that were enabled, but exceed the notification limit or name an archived medication. */
  disabledReminderCount: number;
}

/** Validates and previews a backup file, then merges it into the journal. */
export class RestoreStore extends OperationStore<RestorePreview | RestoreResult> {
  constructor(private readonly root: DataStores) {
    super(root);
  }

  /** Writes nothing. */
  selectFile(): Promise<void> {
    return this.runFileTask(MAX_BACKUP_SIZE_MEGABYTES, (fileName, text) =>
      this.buildPreview(fileName, text),
    );
  }

  restoreBackup(backup: Backup): Promise<void> {
    return this.runTask(this.writeBackup(backup), {
      label: 'Restoring your journal…',
      isWriting: true,
      failure: {
        title: 'The restore didn’t finish',
        message: 'Nothing was lost. Check your phone’s free space, then try again to add the rest.',
        onRetry: () => void this.restoreBackup(backup),
      },
    });
  }

  private *buildPreview(fileName: string, text: string): Task<OperationState<RestorePreview>> {
    const result = yield* runSubtask(0, 0.6, parseBackup(text));
    if (result.status === 'invalid')
      return { status: 'failed', title: 'This file can’t be restored', message: result.message };
    const { backup } = result;
    const plan = yield* runSubtask(0.6, 0.95, this.buildPlan(backup));
    const summary = yield* runSubtask(0.95, 1, summarizeEntries(backup.entries));
    const storedSettings = this.root.settings.value;
    return {
      status: 'preview',
      fileName,
      backup,
      summary,
      hasSettingsChanges: mergeSettings(storedSettings, backup.settings) !== storedSettings,
      ...countMergeChanges(plan),
    };
  }

  private *buildPlan(backup: Backup): Task<MergePlan> {
    const storedData = yield* runSubtask(0, 0.7, readJournalData(this.root));
    return yield* runSubtask(0.7, 1, planMerge(backup, storedData));
  }

  /** Plans again, because a health sync can change the journal while the preview is open. */
  private *writeBackup(backup: Backup): Task<RestoreResult> {
    const { settings, presets, feedback } = this.root;
    const plan = yield* runSubtask(0, 0.2, this.buildPlan(backup));
    yield* runSubtask(0.2, 0.9, writeMergePlan(this.root, plan));
    yield* runSubtask(0.9, 1, this.writeHealthData(backup));

    writeIfChanged(presets, mergeNamedItems(presets.value, backup.presets).items);
    writeIfChanged(settings, mergeSettings(settings.value, backup.settings));
    const disabledReminderCount = this.writeReminders(backup, plan);
    feedback.showSuccess('Restore complete');
    return { status: 'done', disabledReminderCount, ...countMergeChanges(plan) };
  }

  /** Returns the number of reminders that had to be disabled. */
  private writeReminders(backup: Backup, { idReplacements }: MergePlan): number {
    const { reminders } = this.root;
    const mergedReminders = mergeReminders(reminders.value, backup.reminders, idReplacements);
    // The backup can archive the medication of a reminder that it does not contain.
    const hasInvalidReminder = reminders.value.some((item) => reminders.validateReminder(item));
    if (mergedReminders === reminders.value && !hasInvalidReminder) return 0;
    return reminders.replaceReminders(mergedReminders);
  }

  private *writeHealthData(backup: Backup): Task {
    const { deletedSamples, stepTotals, health } = this.root;
    deletedSamples.mergeIds(backup.deletedHealthSampleIds);
    const stepTask = visitBatches(backup.stepTotals, (totals) => stepTotals.mergeTotals(totals));
    yield* runSubtask(0, 0.3, stepTask);
    const indexTask = visitBatches(backup.entries, (entries) =>
      health.importedEntries.indexEntries(entries),
    );
    yield* runSubtask(0.3, 1, indexTask);
    health.handleRestore();
  }
}
