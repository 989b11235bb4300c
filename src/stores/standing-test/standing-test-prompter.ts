import {
  MEASUREMENT_MINUTES,
  type MeasurementMinute,
} from '../../domain/standing-test/standing-test-entry';
import {
  buildPromptRequest,
  formatPromptText,
  getPromptIdentifier,
  listFuturePrompts,
} from '../../domain/standing-test/test-prompts';
import { computeElapsedSeconds, type TestSession } from '../../domain/standing-test/test-session';
import type { RootStore } from '../root-store';

/** Speech, haptics, notifications and keep-awake. A failure of any of them never stops a test. */
export class StandingTestPrompter {
  private promptedMinute: MeasurementMinute | undefined;
  private isKeepAwakeActive = false;
  private notificationQueue: Promise<void> = Promise.resolve();

  constructor(private readonly root: Pick<RootStore, 'services' | 'settings' | 'feedback'>) {}

  /** Applies `session` to keep-awake and the scheduled notifications. Undefined releases both. */
  syncSession(session: TestSession | undefined): void {
    this.setKeepAwake(session !== undefined);
    if (!session) this.stopSpeaking();
    this.notificationQueue = this.recordFailure(
      this.notificationQueue.then(() => this.replaceNotifications(session)),
    );
  }

  /** Plays the prompt for `dueMinute` once, however often it is called with the same value. */
  playPrompt(dueMinute: MeasurementMinute | undefined): void {
    if (dueMinute === this.promptedMinute) return;
    this.promptedMinute = dueMinute;
    if (dueMinute === undefined) return;
    this.root.feedback.playHaptic('alert');
    this.speakText(formatPromptText(dueMinute));
  }

  speakText(text: string): void {
    const { services, settings } = this.root;
    if (!settings.value.isSpeechMuted) void this.recordFailure(services.speech.speakText(text));
  }

  setSpeechMuted(isSpeechMuted: boolean): void {
    const { feedback, settings } = this.root;
    if (isSpeechMuted) this.stopSpeaking();
    feedback.attemptWrite(() => settings.updateSettings({ isSpeechMuted }));
  }

  /** Leaves the notifications scheduled, because a stored session outlives the process. */
  dispose(): void {
    if (this.isKeepAwakeActive) this.setKeepAwake(false);
  }

  private setKeepAwake(isActive: boolean): void {
    this.isKeepAwakeActive = isActive;
    void this.recordFailure(this.root.services.keepAwake.setKeepAwake(isActive));
  }

  private stopSpeaking(): void {
    void this.recordFailure(this.root.services.speech.stopSpeaking());
  }

  /** Leaves a delivered notification in place while its prompt is due. */
  private async replaceNotifications(session: TestSession | undefined): Promise<void> {
    const { notifications, clock } = this.root.services;
    for (const minute of MEASUREMENT_MINUTES) {
      const identifier = getPromptIdentifier(minute);
      await notifications.cancelNotification(identifier);
      if (minute !== this.promptedMinute) await notifications.dismissNotification(identifier);
    }
    if (!session || (await notifications.getPermission()) !== 'granted') return;

    const prompts = listFuturePrompts(session, computeElapsedSeconds(session, clock.getEpochMs()));
    const requests = prompts.map((prompt) => buildPromptRequest(session, prompt));
    await Promise.all(requests.map((request) => notifications.scheduleNotification(request)));
  }

  private recordFailure(operation: Promise<void>): Promise<void> {
    return operation.catch((error: unknown) => this.root.services.crashReporter.recordError(error));
  }
}
