import { createEntryFixture } from './entry-fixtures';
import { deriveCheckInId, type CheckInEntry } from '../../src/domain/check-in/check-in-entry';
import { deriveSymptomId } from '../../src/domain/symptoms/symptom';
import { EPOCH_TIMESTAMP } from '../../src/domain/time/zoned-timestamp';

export const YESTERDAY = '2027-01-08';

export function createRatings(severityBySymptomName: Record<string, number>) {
  return Object.entries(severityBySymptomName).map(([name, severity]) => ({
    symptomId: deriveSymptomId(name),
    severity,
  }));
}

/** A manual check-in at 08:00 on `date`, with the id that is derived from that date. */
export function createCheckInFixture(
  date: string,
  severityBySymptomName: Record<string, number> = {},
  overrides: Partial<CheckInEntry> = {},
) {
  return createEntryFixture('dailyCheckIn', {
    id: deriveCheckInId(date),
    occurredAt: `${date}T08:00:00-08:00`,
    symptomRatings: createRatings(severityBySymptomName),
    ...overrides,
  });
}

export function createSymptomFixture(name: string, isArchived = false) {
  return { id: deriveSymptomId(name), name, isArchived, updatedAt: EPOCH_TIMESTAMP };
}

/** Returns active symptoms named "Symptom 1" through "Symptom `symptomCount`". */
export function createNumberedSymptoms(symptomCount: number) {
  return Array.from({ length: symptomCount }, (_, index) =>
    createSymptomFixture(`Symptom ${index + 1}`),
  );
}
