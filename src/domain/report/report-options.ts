import { z } from 'zod';

export const reportOptionsSchema = z.object({
  patientName: z.string().max(80),
  visitQuestions: z.string().max(1000),
  hasNotes: z.boolean(),
  hasMood: z.boolean(),
  hasPatterns: z.boolean(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  patientName: '',
  visitQuestions: '',
  hasNotes: false,
  hasMood: false,
  hasPatterns: false,
};
