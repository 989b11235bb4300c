import { createMeasurementFormValues, parseMeasurementForm } from './measurement-form';
import type { MeasurementMinute } from './standing-test-entry';
import { formatMinuteLabel } from './standing-test-labels';
import { findMeasurement, upsertMeasurement, type Measurement } from './test-measurements';
import type { ReadingDraft, StandingSession } from './test-session';
import { MAX_NOTE_LENGTH } from '../entries/entry-base';
import type { FormatContext } from '../entries/entry-text';
import type { Locale } from '../locale/locale';
import { formatBloodPressure } from '../vitals/measurements';
import { parseReadingFields } from '../vitals/reading-form';

function findDraft(session: StandingSession, minute: MeasurementMinute): ReadingDraft | undefined {
  return session.drafts.find((draft) => draft.minute === minute);
}

function getSavedValues(
  session: StandingSession,
  minute: MeasurementMinute,
  locale: Locale,
): ReadingDraft['values'] {
  return createMeasurementFormValues(findMeasurement(session.measurements, minute), locale);
}

export function removeDraft(session: StandingSession, minute: MeasurementMinute): StandingSession {
  return { ...session, drafts: session.drafts.filter((draft) => draft.minute !== minute) };
}

/** Closes each form that holds no unsaved input, so that it cannot hide a new prompt. */
export function removeUnchangedDrafts(session: StandingSession, locale: Locale): StandingSession {
  const drafts = session.drafts.filter(
    ({ minute, values }) =>
      JSON.stringify(values) !== JSON.stringify(getSavedValues(session, minute, locale)),
  );
  return { ...session, drafts };
}

/** Moves `draft` to the top of the stack. An unchanged heart rate keeps its `elapsedSeconds`. */
export function pushDraft(session: StandingSession, draft: ReadingDraft): StandingSession {
  const previousDraft = findDraft(session, draft.minute);
  const { elapsedSeconds } =
    previousDraft?.values.heartRate === draft.values.heartRate ? previousDraft : draft;
  const { drafts } = removeDraft(session, draft.minute);
  return { ...session, drafts: [...drafts, { ...draft, elapsedSeconds }] };
}

/** Shows the form for `minute` with its draft or saved values, in place of any unchanged form. */
export function openDraft(
  session: StandingSession,
  { minute, elapsedSeconds }: Omit<ReadingDraft, 'values'>,
  locale: Locale,
): StandingSession {
  const values = findDraft(session, minute)?.values ?? getSavedValues(session, minute, locale);
  return pushDraft(removeUnchangedDrafts(session, locale), { minute, values, elapsedSeconds });
}

/** Stores `measurement` in place of its draft, with the draft's `elapsedSeconds`. */
export function commitMeasurement(
  session: StandingSession,
  measurement: Measurement,
): StandingSession {
  const { elapsedSeconds } = findDraft(session, measurement.minute) ?? measurement;
  return {
    ...removeDraft(session, measurement.minute),
    measurements: upsertMeasurement(session.measurements, { ...measurement, elapsedSeconds }),
  };
}

/** An invalid pressure falls back to its saved value, if any, so that the rest is still valid. */
function commitDraft(
  session: StandingSession,
  { minute, values }: ReadingDraft,
  locale: Locale,
): StandingSession {
  const { systolic, diastolic } = getSavedValues(session, minute, locale);
  const validResult = [values, { ...values, diastolic }, { ...values, systolic, diastolic }]
    .map((candidateValues) => parseMeasurementForm(candidateValues, minute, locale))
    .find((result) => result.isValid);
  return validResult ? commitMeasurement(session, validResult.output) : session;
}

/** For the end of a test: stores each draft that has a valid heart rate. */
export function commitValidDrafts(session: StandingSession, locale: Locale): StandingSession {
  return session.drafts.reduce(
    (updatedSession, draft) => commitDraft(updatedSession, draft, locale),
    session,
  );
}

function formatDraftLines({ minute, values }: ReadingDraft, context: FormatContext): string[] {
  const { reading } = parseReadingFields(values, context.locale);
  const pressureText = formatBloodPressure(reading);
  const symptomsText = values.symptomIds.map(context.getSymptomName).join(', ');
  const lines: string[] = [];
  if (pressureText) lines.push(`Blood pressure at ${formatMinuteLabel(minute)}: ${pressureText}`);
  if (symptomsText) lines.push(`Symptoms at ${formatMinuteLabel(minute)}: ${symptomsText}`);
  return lines;
}

/** A draft without a heart rate cannot become a reading, so the test's note keeps its values. */
export function formatUnsavedDrafts(
  { drafts, measurements }: StandingSession,
  context: FormatContext,
): string {
  return drafts
    .filter(({ minute }) => !findMeasurement(measurements, minute))
    .flatMap((draft) => formatDraftLines(draft, context))
    .join('\n')
    .slice(0, MAX_NOTE_LENGTH);
}
