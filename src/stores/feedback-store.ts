import { action, makeObservable, observableRef } from 'mobx';

import type { HapticEffect } from '../services/haptics-service';
import type { Services } from '../services/services';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Check your phone’s free space and try again.';

const TOAST_DURATION_MS = 5000;

export interface ToastMessage {
  type: 'success' | 'deletion' | 'error';
  text: string;
  onUndo?: () => void;
}

/** Tells the user the outcome of an action through toasts and haptics. */
export class FeedbackStore {
  toast: ToastMessage | undefined = undefined;
  private toastTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Pick<Services, 'haptics' | 'crashReporter'>) {
    makeObservable(this, { toast: observableRef, showToast: action, hideToast: action });
  }

  /** Replaces the visible toast, whose undo action expires with it. */
  showToast(toast: ToastMessage): void {
    clearTimeout(this.toastTimer);
    this.toast = toast;
    this.toastTimer = setTimeout(() => this.hideToast(), TOAST_DURATION_MS);
  }

  hideToast(): void {
    clearTimeout(this.toastTimer);
    this.toast = undefined;
  }

  showSuccess(text: string, onUndo?: () => void): void {
    this.playHaptic('success');
    this.showToast({ type: 'success', text, onUndo });
  }

  showError(error: unknown, text: string = SAVE_FAILURE_MESSAGE): void {
    this.services.crashReporter.recordError(error);
    this.showToast({ type: 'error', text });
  }

  /** Runs a write that has no form to show its failure. Returns whether it succeeded. */
  attemptWrite(performWrite: () => void): boolean {
    try {
      performWrite();
      return true;
    } catch (error) {
      this.showError(error);
      return false;
    }
  }

  /** A failed undo is offered again, because its toast holds the only copy of a deleted entry. */
  undoToastAction(): void {
    const onUndo = this.toast?.onUndo;
    if (!onUndo) return;
    this.hideToast();
    if (!this.attemptWrite(onUndo))
      this.showToast({ type: 'error', text: SAVE_FAILURE_MESSAGE, onUndo });
  }

  playHaptic(effect: HapticEffect): void {
    const { haptics, crashReporter } = this.services;
    haptics.playEffect(effect).catch((error: unknown) => crashReporter.recordError(error));
  }
}
