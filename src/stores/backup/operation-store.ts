import { action, makeObservable, observableRef, runInAction } from 'mobx';

import type { Task } from '../../domain/tasks/task';
import type { SelectedFile } from '../../services/file-picker-service';
import type { RootStore } from '../root-store';
import { yieldToEventLoop } from '../yield-to-event-loop';

const TIME_SLICE_MS = 40;
const BYTES_PER_MEGABYTE = 1_000_000;

export interface Failure {
  title: string;
  message: string;
  /** Present if repeating the operation can succeed. */
  onRetry?: () => void;
}

export interface Progress {
  label: string;
  fraction: number;
}

export type OperationState<Outcome> =
  | Outcome
  | { status: 'idle' }
  | ({ status: 'running' } & Progress)
  | ({ status: 'failed' } & Failure);

interface TaskOptions {
  label: string;
  failure: Failure;
  /** A task that writes runs to its end after `resetState`. Any other task is cancelled. */
  isWriting?: boolean;
}

export const FILE_TASK_OPTIONS: TaskOptions = {
  label: 'Reading the file…',
  failure: {
    title: 'Couldn’t read the file',
    message:
      'Check that it has finished downloading and is saved as UTF-8 text, then choose it again.',
  },
};

/**
 * The state of a screen that runs long tasks. A task runs in time slices, between which the app
 * renders its progress and handles input.
 */
export class OperationStore<Outcome extends { status: string }> {
  state: OperationState<Outcome> = { status: 'idle' };
  private resetCount = 0;
  private isPickerOpen = false;
  private isWriting = false;

  constructor(private readonly context: Pick<RootStore, 'services' | 'feedback'>) {
    makeObservable<this, 'setState'>(this, { state: observableRef, setState: action });
  }

  /** Call it when the screen closes. It releases the parsed file. */
  resetState(): void {
    this.resetCount++;
    if (!this.isWriting) this.setState({ status: 'idle' });
  }

  protected setState(state: OperationState<Outcome>): void {
    this.state = state;
  }

  protected reportFailure(error: unknown, failure: Failure): void {
    this.context.services.crashReporter.recordError(error);
    this.setState({ status: 'failed', ...failure });
  }

  /** The result of `task` becomes the state. */
  protected async runTask(
    task: Task<OperationState<Outcome>>,
    { label, failure, isWriting = false }: TaskOptions,
  ): Promise<void> {
    if (this.isWriting) return;
    const { resetCount } = this;
    this.isWriting = isWriting;
    try {
      let step = this.runTimeSlice(task);
      while (!step.done) {
        this.setState({ status: 'running', label, fraction: step.value });
        await yieldToEventLoop();
        if (!isWriting && resetCount !== this.resetCount) return;
        step = this.runTimeSlice(task);
      }
      this.setState(step.value);
    } catch (error) {
      this.reportFailure(error, failure);
      const isScreenClosed = resetCount !== this.resetCount;
      if (isScreenClosed) this.context.feedback.showToast({ type: 'error', text: failure.title });
    } finally {
      if (isWriting) this.isWriting = false;
    }
  }

  /** Lets the user pick a file, and runs `createTask` on it. Cancelling the picker changes nothing. */
  protected async runFileTask(
    maxSizeMegabytes: number,
    createTask: (fileName: string, text: string) => Task<OperationState<Outcome>>,
  ): Promise<void> {
    const { label, failure } = FILE_TASK_OPTIONS;
    const { resetCount } = this;
    try {
      const file = await this.pickFile();
      if (!file) return;
      if (file.sizeBytes > maxSizeMegabytes * BYTES_PER_MEGABYTE) {
        this.deleteCopy(file);
        const message = `Choose a file of up to ${maxSizeMegabytes} MB.`;
        return this.setState({ status: 'failed', title: 'This file is too large', message });
      }
      this.setState({ status: 'running', label, fraction: 0 });
      const text = await file.readText().finally(() => this.deleteCopy(file));
      if (resetCount !== this.resetCount) return;
      await this.runTask(createTask(file.name, text), FILE_TASK_OPTIONS);
    } catch (error) {
      this.reportFailure(error, failure);
    }
  }

  /** Ignores a second tap, because the system picker rejects a request while it is open. */
  private async pickFile(): Promise<SelectedFile | undefined> {
    if (this.isPickerOpen) return undefined;
    this.isPickerOpen = true;
    try {
      return await this.context.services.filePicker.pickFile();
    } finally {
      this.isPickerOpen = false;
    }
  }

  /** A failure does not stop the operation: the system eventually clears temporary files. */
  private deleteCopy(file: SelectedFile): void {
    try {
      file.deleteCopy();
    } catch (error) {
      this.context.services.crashReporter.recordError(error);
    }
  }

  /** One action per slice, so that observers of the journal react once to all of its writes. */
  private runTimeSlice<Result>(task: Task<Result>): IteratorResult<number, Result> {
    const { clock } = this.context.services;
    const deadlineMs = clock.getEpochMs() + TIME_SLICE_MS;
    return runInAction(() => {
      let step = task.next();
      while (!step.done && clock.getEpochMs() < deadlineMs) step = task.next();
      return step;
    });
  }
}
