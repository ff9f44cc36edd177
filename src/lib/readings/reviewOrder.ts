/* The order of a review: findings first, and the app's sure readings together at the end. */
import { photoProblem } from '../capture/photoProblem';
import { type CapturedImage, isReviewed, type PhotoReview } from '../model/photo';
import { limitAlert, readingOf } from '../model/reading';

/** The app has read it within its limits, nothing speaks against it, and no person has looked yet. */
export function isSure(photo: CapturedImage): boolean {
  const reading = readingOf(photo);
  if (!reading || isReviewed(photo)) return false;
  return !limitAlert(reading.value, reading) && !photoProblem(photo);
}

export interface ReviewOrder {
  /** Photo ids, to be gone through one by one. */
  singly: string[];
  onSheet: string[];
}

/** Where the app has read nothing, every photo is typed in, so they keep the mission's order. */
export function reviewOrder(photos: readonly CapturedImage[]): ReviewOrder {
  const isByException = photos.some(({ answer }) => answer);
  const rank = (photo: CapturedImage): number => Number(isByException && !photoProblem(photo));
  const singly = photos.filter((photo) => !isSure(photo)).sort((a, b) => rank(a) - rank(b));
  return { singly: singly.map(({ id }) => id), onSheet: photos.filter(isSure).map(({ id }) => id) };
}

/**
 * Where to go on to, or null at the end. First reviews pass over what is done, and going through
 * again visits each. `reviews` are as they were before this one was saved, and -1 is the start.
 */
export function nextToReview(reviews: readonly PhotoReview[], from: number): number | null {
  const isAgain = reviews.some((review, index) => index === from && isReviewed(review));
  const next = reviews.findIndex(
    (review, index) => index > from && (isAgain || !isReviewed(review)),
  );
  return next < 0 ? null : next;
}
