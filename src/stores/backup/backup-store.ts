import { readJournalData, type DataStores } from './journal-tasks';
import { OperationStore, type Failure } from './operation-store';
import { serializeBackup } from '../../domain/backup/backup-file';
import { runSubtask, type Task } from '../../domain/tasks/task';
import { getLocalDate, type ZonedTimestamp } from '../../domain/time/zoned-timestamp';
import type { TextFile } from '../../services/file-sharing-service';
import { createLastBackupRepository } from '../../storage/backup-repositories';
import { PersistedValue } from '../persisted-value';

const BACKUP_FAILURE: Failure = {
  title: 'Couldn’t make the backup',
  message: 'Check your phone’s free space and try again.',
};

interface SharingState {
  status: 'sharing';
  file: TextFile;
}

/** Exports the journal as one file. */
export class BackupStore extends OperationStore<SharingState> {
  readonly lastBackupAt: PersistedValue<ZonedTimestamp | undefined>;

  constructor(private readonly root: DataStores) {
    super(root);
    this.lastBackupAt = new PersistedValue(createLastBackupRepository(root.storageStatus.storage));
  }

  get isBusy(): boolean {
    return this.state.status === 'running' || this.state.status === 'sharing';
  }

  async shareBackup(): Promise<void> {
    if (this.isBusy) return;
    const createdAt = this.root.device.getZonedNow();
    await this.runTask(this.createFile(createdAt), {
      label: 'Preparing your backup…',
      failure: BACKUP_FAILURE,
    });
    if (this.state.status === 'sharing') await this.shareFile(this.state.file, createdAt);
  }

  private *createFile(createdAt: ZonedTimestamp): Task<SharingState> {
    const data = yield* runSubtask(0, 0.8, readJournalData(this.root));
    const content = yield* runSubtask(0.8, 1, serializeBackup({ ...data, createdAt }));
    const name = `journal-backup-${getLocalDate(createdAt)}.json`;
    return { status: 'sharing', file: { name, mimeType: 'application/json', content } };
  }

  /** A cancelled share does not count as a backup. */
  private async shareFile(file: TextFile, createdAt: ZonedTimestamp): Promise<void> {
    const { services, feedback } = this.root;
    try {
      const result = await services.fileSharing.shareFiles([file]);
      this.setState({ status: 'idle' });
      if (result === 'cancelled') return;
      feedback.showSuccess('Backup shared');
      feedback.attemptWrite(() => this.lastBackupAt.setValue(createdAt));
    } catch (error) {
      this.reportFailure(error, BACKUP_FAILURE);
    }
  }
}
