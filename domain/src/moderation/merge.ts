import type { ReviewStatus } from '../review';

/** Whether reviews written without a unit would come to stand under one. */
export const revealsUnit = (from: { unit: string | null }, to: { unit: string | null }): boolean =>
  from.unit === null && to.unit !== null;

// A merge must not undo a removal. Nor may a pending review displace another, which would betray it.
const PRECEDENCE: Record<ReviewStatus, number> = {
  pending: 0,
  published: 1,
  hidden: 1,
  appealed: 2,
  removed: 2,
};

/** Of the reviews of two merging places, those that give way to another by the same author. */
export function displacedByMerge<
  Review extends { authorId: string; status: ReviewStatus; createdAt: string },
>(reviews: Review[]): Review[] {
  const weakestFirst = [...reviews].sort(
    (a, b) =>
      PRECEDENCE[a.status] - PRECEDENCE[b.status] ||
      Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  const kept = new Map(weakestFirst.map((review) => [review.authorId, review]));
  return reviews.filter((review) => kept.get(review.authorId) !== review);
}
