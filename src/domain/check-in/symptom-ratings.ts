import type { SymptomRating } from './check-in-entry';

export function findSeverity(
  ratings: readonly SymptomRating[],
  symptomId: string,
): number | undefined {
  return ratings.find((rating) => rating.symptomId === symptomId)?.severity;
}

export function filterRatings(
  ratings: readonly SymptomRating[],
  symptomIds: readonly string[],
): SymptomRating[] {
  return ratings.filter(({ symptomId }) => symptomIds.includes(symptomId));
}

/** Upserts `updatedRatings` by `symptomId`, and keeps the order of `ratings`. */
export function mergeRatings(
  ratings: readonly SymptomRating[],
  updatedRatings: readonly SymptomRating[],
): SymptomRating[] {
  const allRatings = [...ratings, ...updatedRatings];
  return [...new Map(allRatings.map((rating) => [rating.symptomId, rating])).values()];
}

/** An undefined `severity` removes the rating, which makes the symptom unknown for that day. */
export function setSeverity(
  ratings: readonly SymptomRating[],
  symptomId: string,
  severity: number | undefined,
): SymptomRating[] {
  if (severity === undefined) return ratings.filter((rating) => rating.symptomId !== symptomId);
  return mergeRatings(ratings, [{ symptomId, severity }]);
}
