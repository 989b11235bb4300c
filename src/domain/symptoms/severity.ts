import { z } from 'zod';

export const MAX_SEVERITY = 10;

export const severitySchema = z.int().min(0).max(MAX_SEVERITY);

export function getSeverityLabel(severity: number): string {
  if (severity === 0) return 'None';
  if (severity <= 3) return 'Mild';
  if (severity <= 6) return 'Moderate';
  if (severity <= 8) return 'Strong';
  return 'Very strong';
}
