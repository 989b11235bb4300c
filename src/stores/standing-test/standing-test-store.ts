import { action, computed, makeObservable, observableRef } from 'mobx';

import type { RootStore } from '../root-store';
import { StandingTestPrompter } from './standing-test-prompter';
import { createRandomId } from '../../domain/ids';
import type { MeasurementFormValues } from '../../domain/standing-test/measurement-form';
import {
  commitMeasurement,
  commitValidDrafts,
  formatUnsavedDrafts,
  openDraft,
  pushDraft,
  removeDraft,
  removeUnchangedDrafts,
} from '../../domain/standing-test/reading-drafts';
import {
  LAST_READING_MINUTE,
  type EndCause,
  type MeasurementMinute,
  type StandingTestEntry,
  type TestContext,
} from '../../domain/standing-test/standing-test-entry';
import { toBaselineFields, type Measurement } from '../../domain/standing-test/test-measurements';
import {
  END_MESSAGE_TEXT,
  findDueMinute,
  listFuturePrompts,
  START_SPEECH_TEXT,
} from '../../domain/standing-test/test-prompts';
import {
  buildSessionEntry,
  computeElapsedSeconds,
  hasTimedOut,
  type StandingSession,
  type TestSession,
} from '../../domain/standing-test/test-session';
import { MS_PER_SECOND } from '../../domain/time/duration';
import { getLocalDate } from '../../domain/time/zoned-timestamp';
import type { Repository } from '../../storage/repository';
import { createTestSessionRepository } from '../../storage/test-session-repository';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * The standing test in progress. It runs from its stored start time, whichever screen is open.
 * A command that does not apply to the current phase is ignored.
 */
export class StandingTestStore {
  session: TestSession | undefined;
  elapsedSeconds = 0;
  /** The test that ended most recently in this process. */
  lastSavedEntry: StandingTestEntry | undefined = undefined;
  readonly prompter: StandingTestPrompter;
  private readonly repository: Repository<TestSession | undefined>;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;
  private stepClosedAtMs = 0;

  constructor(
    private readonly root: Pick<
      RootStore,
      | 'services'
      | 'storageStatus'
      | 'device'
      | 'settings'
      | 'journal'
      | 'feedback'
      | 'formatContext'
    >,
  ) {
    this.prompter = new StandingTestPrompter(root);
    this.repository = createTestSessionRepository(root.storageStatus.storage);
    this.session = this.repository.readValue();
    makeObservable<this, 'setSession' | 'finishTest'>(this, {
      session: observableRef,
      elapsedSeconds: observableRef,
      lastSavedEntry: observableRef,
      dueMinute: computed,
      setSession: action,
      finishTest: action,
    });
  }

  get dueMinute(): MeasurementMinute | undefined {
    return this.session && findDueMinute(this.session, this.elapsedSeconds);
  }

  /** 0 if no prompt is left. */
  get secondsUntilNextPrompt(): number {
    const prompt = this.session && listFuturePrompts(this.session, this.elapsedSeconds)[0];
    return prompt ? prompt.dueSeconds - this.elapsedSeconds : 0;
  }

  /** Catches up with the clock at launch and on return to the foreground. */
  resumeSession(): void {
    if (!this.session) return;
    if (this.isInJournal(this.session)) return this.clearSession();
    this.handleTick();
    if (this.session) this.prompter.syncSession(this.session);
  }

  /** Throws if the write fails. */
  startLying(context: TestContext, { hasRestTimer }: { hasRestTimer: boolean }): void {
    if (this.session) return;
    this.saveSession({ phase: 'lying', startMs: this.getNowMs(), context, hasRestTimer });
  }

  /** Throws if the write fails. */
  skipRest(): void {
    if (this.session?.phase !== 'lying' || this.isDoubleTap(this.session.startMs)) return;
    this.saveSession({ ...this.session, hasRestTimer: false });
  }

  cancelLying(): void {
    if (this.session?.phase !== 'lying' || this.isDoubleTap(this.session.startMs)) return;
    this.clearSession();
  }

  /** Throws if the write fails. */
  startStanding(baseline: Measurement): void {
    if (this.session?.phase !== 'lying') return;
    this.saveSession({
      phase: 'standing',
      startMs: this.getNowMs(),
      context: this.session.context,
      entryId: createRandomId(),
      occurredAt: this.root.device.getZonedNow(),
      measurements: { ...toBaselineFields(baseline), readings: [] },
      skippedMinutes: [],
      drafts: [],
    });
    this.prompter.speakText(START_SPEECH_TEXT);
  }

  /** Opens the form that corrects a saved measurement or adds a missing one. */
  openReading(minute: MeasurementMinute): void {
    const { session, elapsedSeconds } = this;
    if (session?.phase !== 'standing') return;
    this.setSession(openDraft(session, { minute, elapsedSeconds }, this.root.device.locale));
  }

  /** Keeps unsaved input through a new prompt, a stop and a process kill. Never throws. */
  saveDraft(minute: MeasurementMinute, values: MeasurementFormValues): void {
    const { session, elapsedSeconds } = this;
    if (!session) return;
    this.saveSessionBestEffort(
      session.phase === 'lying'
        ? { ...session, baselineDraft: values }
        : pushDraft(session, { minute, values, elapsedSeconds }),
    );
  }

  discardDraft(minute: MeasurementMinute): void {
    if (this.session?.phase !== 'standing') return;
    this.saveSessionBestEffort(removeDraft(this.session, minute));
    this.stepClosedAtMs = this.getNowMs();
  }

  /** Adds or corrects a measurement. Throws if the write fails. */
  saveReading(measurement: Measurement): void {
    const { session, elapsedSeconds } = this;
    if (session?.phase !== 'standing') return;
    const updatedSession = commitMeasurement(session, { ...measurement, elapsedSeconds });
    this.advanceSession(updatedSession, measurement.minute);
    this.root.feedback.playHaptic('success');
  }

  /** Throws if the write fails. */
  skipReading(minute: MeasurementMinute): void {
    if (this.session?.phase !== 'standing' || this.isDoubleTap()) return;
    const skippedMinutes = [...this.session.skippedMinutes, minute];
    this.advanceSession({ ...removeDraft(this.session, minute), skippedMinutes }, minute);
    this.stepClosedAtMs = this.getNowMs();
  }

  /** Saves the test with each valid draft. Throws if the write fails. */
  stopTest(): void {
    const { session } = this;
    if (session?.phase !== 'standing' || this.isDoubleTap(session.startMs)) return;
    this.finishTest(session, hasTimedOut(session, this.getNowMs()) ? 'timeout' : 'stop');
    this.stepClosedAtMs = this.getNowMs();
  }

  /**
   * Each step's buttons replace those of the previous step, and would get their second tap.
   * `previousTapMs` defaults to the time of the latest Skip, Cancel or Stop.
   */
  isDoubleTap(previousTapMs: number = this.stepClosedAtMs): boolean {
    return Math.abs(this.getNowMs() - previousTapMs) < DOUBLE_TAP_INTERVAL_MS;
  }

  dispose(): void {
    clearTimeout(this.tickTimer);
    this.prompter.dispose();
  }

  private getNowMs(): number {
    return this.root.services.clock.getEpochMs();
  }

  /** True if the process was killed between the two writes of `finishTest`. */
  private isInJournal(session: TestSession): boolean {
    if (session.phase === 'lying') return false;
    return Boolean(this.root.journal.findEntry(getLocalDate(session.occurredAt), session.entryId));
  }

  private handleTick(): void {
    const { session } = this;
    if (!session) return;
    const nowMs = this.getNowMs();
    if (hasTimedOut(session, nowMs)) return this.handleTimeout(session);

    const dueMinute = findDueMinute(session, computeElapsedSeconds(session, nowMs));
    const isNewPrompt = session.phase === 'standing' && dueMinute !== this.dueMinute;
    this.setSession(
      isNewPrompt ? removeUnchangedDrafts(session, this.root.device.locale) : session,
    );
  }

  private handleTimeout(session: TestSession): void {
    if (session.phase === 'lying') return this.clearSession();

    const { feedback } = this.root;
    feedback.attemptWrite(() => {
      const { isComplete } = this.finishTest(session, 'timeout');
      feedback.showSuccess(
        isComplete ? 'Standing test saved' : 'Standing test saved as incomplete',
      );
    });
  }

  private advanceSession(session: StandingSession, answeredMinute: MeasurementMinute): void {
    if (answeredMinute !== LAST_READING_MINUTE) return this.saveSession(session);
    this.finishTest(session, 'lastReading');
    this.prompter.speakText(END_MESSAGE_TEXT);
    this.root.feedback.showToast({ type: 'success', text: END_MESSAGE_TEXT });
  }

  private finishTest(session: StandingSession, endCause: EndCause): StandingTestEntry {
    const { device, journal, formatContext } = this.root;
    const finalSession = commitValidDrafts(session, device.locale);
    const entry = {
      ...buildSessionEntry(finalSession, endCause, this.getNowMs()),
      note: formatUnsavedDrafts(finalSession, formatContext),
    };
    journal.saveEntry(entry);
    this.lastSavedEntry = entry;
    this.clearSession();
    return entry;
  }

  private clearSession(): void {
    this.saveSessionBestEffort(undefined);
    this.prompter.syncSession(undefined);
  }

  private saveSession(session: TestSession): void {
    this.repository.writeValue(session);
    this.setSession(session);
    this.prompter.syncSession(session);
  }

  /** For a change that must take effect in memory even if the disk is full. */
  private saveSessionBestEffort(session: TestSession | undefined): void {
    try {
      this.repository.writeValue(session);
    } catch (error) {
      this.root.services.crashReporter.recordError(error);
    }
    this.setSession(session);
  }

  /** Also advances the timer, and schedules its next tick for the next full elapsed second. */
  private setSession(session: TestSession | undefined): void {
    const nowMs = this.getNowMs();
    this.session = session;
    this.elapsedSeconds = session ? computeElapsedSeconds(session, nowMs) : 0;
    this.prompter.playPrompt(this.dueMinute);

    clearTimeout(this.tickTimer);
    if (!session) return;
    const delayMs = MS_PER_SECOND - ((nowMs - session.startMs) % MS_PER_SECOND);
    this.tickTimer = setTimeout(() => this.handleTick(), delayMs);
  }
}
