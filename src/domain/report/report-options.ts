import { z } from 'zod';

import { hasErrors, type FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';

const MAX_PATIENT_NAME_LENGTH = 80;
const MAX_VISIT_QUESTIONS_LENGTH = 1000;

export const reportOptionsSchema = z.object({
  patientName: z.string().max(MAX_PATIENT_NAME_LENGTH),
  visitQuestions: z.string().max(MAX_VISIT_QUESTIONS_LENGTH),
  hasNotes: z.boolean(),
  /** Covers energy too, which is part of a mood entry. */
  hasMood: z.boolean(),
  hasPatterns: z.boolean(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;
type VisitDetails = Pick<ReportOptions, 'patientName' | 'visitQuestions'>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  patientName: '',
  visitQuestions: '',
  hasNotes: false,
  hasMood: false,
  hasPatterns: false,
};

export function parseVisitDetails({
  patientName,
  visitQuestions,
}: VisitDetails): FormResult<VisitDetails, VisitDetails> {
  const errors = {
    patientName: validateTextLength(patientName, 'A name', MAX_PATIENT_NAME_LENGTH),
    visitQuestions: validateTextLength(
      visitQuestions,
      'A list of questions',
      MAX_VISIT_QUESTIONS_LENGTH,
    ),
  };
  if (hasErrors(errors)) return { isValid: false, errors };
  return {
    isValid: true,
    output: { patientName: patientName.trim(), visitQuestions: visitQuestions.trim() },
  };
}

/** Returns the non-empty lines of `visitQuestions`, which is trimmed. */
export function listQuestions(visitQuestions: string): string[] {
  return visitQuestions.split(/\s*\n\s*/);
}
