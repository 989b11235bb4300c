import { groupItems } from '../lists/group-items';

/** Another app's rating range, `min` to `max`, and the range of the field that receives it. */
export interface RatingScale {
  label: string;
  min: number;
  max: number;
  targetMin: number;
  targetMax: number;
}

export function convertRating(rating: number, scale: RatingScale): number {
  const fraction = (rating - scale.min) / (scale.max - scale.min);
  return Math.round(scale.targetMin + fraction * (scale.targetMax - scale.targetMin));
}

/** Returns each converted rating with the ratings that it stands for, such as "1–2". */
export function listScaleSteps(scale: RatingScale): { sourceText: string; targetRating: number }[] {
  const ratings = Array.from(
    { length: scale.max - scale.min + 1 },
    (_, index) => scale.min + index,
  );
  const ratingsByTarget = groupItems(ratings, (rating) => convertRating(rating, scale));
  return Array.from(ratingsByTarget, ([targetRating, sourceRatings]) => ({
    sourceText: sourceRatings.join('–'),
    targetRating,
  }));
}

export function isIdentityScale(scale: RatingScale): boolean {
  return scale.min === scale.targetMin && scale.max === scale.targetMax;
}
