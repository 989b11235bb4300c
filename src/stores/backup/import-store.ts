import { deleteImportedData } from './delete-imported-data';
import { readJournalData, writeMergePlan, type DataStores } from './journal-tasks';
import { FILE_TASK_OPTIONS, OperationStore, type OperationState } from './operation-store';
import {
  formatEntryCount,
  summarizeEntries,
  type EntrySummary,
} from '../../domain/backup/entry-summary';
import type { Entry } from '../../domain/entries/entry';
import type { AmbiguousDate } from '../../domain/import/date-order';
import type { DateOrder } from '../../domain/import/date-parser';
import type { ImportRecord } from '../../domain/import/import-record';
import {
  parseImportFileInSteps,
  type ParsedImportFile,
} from '../../domain/import/parse-import-file';
import { planImport, type ImportPlan } from '../../domain/import/plan-import';
import { runSubtask, visitItems, type Task } from '../../domain/tasks/task';
import { createImportRecordRepository } from '../../storage/backup-repositories';
import { PersistedValue } from '../persisted-value';

const MAX_CSV_SIZE_MEGABYTES = 20;

export interface DateOrderQuestion {
  status: 'dateOrderQuestion';
  fileName: string;
  text: string;
  ambiguousDate: AmbiguousDate;
}

export interface ImportPreview {
  status: 'preview';
  fileName: string;
  file: ParsedImportFile;
  plan: ImportPlan;
  /** Covers only the entries that will be added. */
  summary: EntrySummary;
}

interface ImportResult {
  status: 'done';
  record: Required<ImportRecord>;
}

type ImportOutcome = DateOrderQuestion | ImportPreview | ImportResult;

/** Previews a CSV file from another app, adds its entries, and undoes earlier imports. */
export class ImportStore extends OperationStore<ImportOutcome> {
  /** Oldest first. */
  readonly records: PersistedValue<readonly ImportRecord[]>;

  constructor(private readonly root: DataStores) {
    super(root);
    this.records = new PersistedValue(createImportRecordRepository(root.storageStatus.storage));
  }

  /** Writes nothing. */
  selectFile(): Promise<void> {
    return this.runFileTask(MAX_CSV_SIZE_MEGABYTES, (fileName, text) =>
      this.buildPreview(fileName, text),
    );
  }

  answerDateOrder({ fileName, text }: DateOrderQuestion, dateOrder: DateOrder): Promise<void> {
    return this.runTask(this.buildPreview(fileName, text, dateOrder), FILE_TASK_OPTIONS);
  }

  /** A retry passes the first attempt's `importedAt`, so that one undo covers both. */
  importFile(file: ParsedImportFile, importedAt = this.root.device.getUtcNow()): Promise<void> {
    return this.runTask(this.writeImport(file, importedAt), {
      label: 'Adding to your journal…',
      isWriting: true,
      failure: {
        title: 'The import didn’t finish',
        message: 'Check your phone’s free space, then try again to add the rest.',
        onRetry: () => void this.importFile(file, importedAt),
      },
    });
  }

  async confirmAndUndoImport(record: ImportRecord): Promise<void> {
    const isConfirmed = await this.root.services.dialogs.requestConfirmation({
      title: 'Undo this import?',
      message: 'Its entries are removed from your journal. Any that you have edited stay.',
      confirmLabel: 'Undo import',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await this.undoImport(record);
  }

  private undoImport(record: ImportRecord): Promise<void> {
    return this.runTask(this.writeUndo(record), {
      label: 'Undoing the import…',
      isWriting: true,
      failure: {
        title: 'The undo didn’t finish',
        message: 'Check your phone’s free space, then try again to remove the rest.',
        onRetry: () => void this.undoImport(record),
      },
    });
  }

  private *buildPreview(
    fileName: string,
    text: string,
    dateOrder?: DateOrder,
  ): Task<OperationState<ImportOutcome>> {
    const { timeZone, locale } = this.root.device;
    const options = { timeZone, locale: locale.languageTag, dateOrder };
    const result = yield* runSubtask(0, 0.7, parseImportFileInSteps(text, options));
    if (result.status === 'invalid')
      return { status: 'failed', title: 'This file can’t be imported', message: result.message };
    if (result.status === 'ambiguousDates')
      return { status: 'dateOrderQuestion', fileName, text, ambiguousDate: result.ambiguousDate };

    const plan = yield* runSubtask(0.7, 0.98, this.buildPlan(result));
    const addedEntries = plan.acceptedPairs.map(({ entry }) => entry);
    const summary = yield* runSubtask(0.98, 1, summarizeEntries(addedEntries));
    return { status: 'preview', fileName, file: result, plan, summary };
  }

  private *buildPlan(file: ParsedImportFile): Task<ImportPlan> {
    const storedData = yield* runSubtask(0, 0.8, readJournalData(this.root));
    return yield* runSubtask(0.8, 1, planImport(file, storedData, this.root.device.today));
  }

  /** Saves the record first, so that an interrupted import can be undone too. */
  private *writeImport(file: ParsedImportFile, importedAt: string): Task<ImportResult> {
    const entries: Entry[] = [];
    const copyEntry = (entry: Entry): unknown => entries.push({ ...entry, createdAt: importedAt });
    yield* runSubtask(0, 0.1, visitItems(file.entries, copyEntry));
    const plan = yield* runSubtask(0.1, 0.3, this.buildPlan({ ...file, entries }));

    const previousAttempt = this.records.value.find((item) => item.importedAt === importedAt);
    const addedItemIds = [
      ...(previousAttempt?.addedItemIds ?? []),
      ...[...plan.addedSymptoms, ...plan.addedMedications].map(({ id }) => id),
    ];
    const pendingRecord = { importedAt, sourceName: file.sourceName, addedItemIds };
    this.saveRecord(pendingRecord);
    yield* runSubtask(0.3, 1, writeMergePlan(this.root, plan));

    const previousPairs = plan.rejectedPairs.filter(
      (pair) => pair.storedEntry?.createdAt === importedAt,
    );
    const record = {
      ...pendingRecord,
      entryCount: plan.acceptedPairs.length + previousPairs.length,
    };
    this.saveRecord(record);
    this.root.feedback.showSuccess('Import complete');
    return { status: 'done', record };
  }

  private *writeUndo(record: ImportRecord): Task<OperationState<never>> {
    const deletedCount = yield* deleteImportedData(this.root, record);
    this.records.setValue(this.listOtherRecords(record));
    this.root.feedback.showSuccess(`${formatEntryCount(deletedCount)} removed`);
    return { status: 'idle' };
  }

  private saveRecord(record: ImportRecord): void {
    this.records.setValue([...this.listOtherRecords(record), record]);
  }

  private listOtherRecords({ importedAt }: ImportRecord): ImportRecord[] {
    return this.records.value.filter((record) => record.importedAt !== importedAt);
  }
}
