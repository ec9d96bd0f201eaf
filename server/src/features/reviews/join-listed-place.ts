import type { Db } from '../../infra/database/tables';
import { hasClaimedConcealed, isClaimant } from '../places/claims-on';
import { hasReviews } from '../places/place-queries';
import { lockKnownTwin } from '../places/same-place';
import { redirectPlace } from '../places/update-place';
import { findEarlierReview } from './earlier-reviews';
import { moveScheduledReviews, supersedeReview } from './move-reviews';
import type { ReviewRow } from './tables';

/**
 * Someone may have listed a scheduled review's address while it waited. Then it moves there, and is
 * set aside if its author may not review that place. Gives the review as it now is.
 */
export async function joinListedPlace(trx: Db, review: ReviewRow, now: Date): Promise<ReviewRow> {
  const { id, authorId } = review;
  if (
    (await isClaimant(trx, authorId, review.placeId)) ||
    (await hasClaimedConcealed(trx, authorId, review.placeId))
  ) {
    await supersedeReview(trx, id, now);
    return { ...review, superseded: true };
  }
  const listed = await lockKnownTwin(trx, review.placeId);
  if (!listed) return review;
  const placeId = listed.id;
  const [earlier] = await findEarlierReview(trx, { authorId, placeId, idempotencyKey: '', now });
  if (earlier) await supersedeReview(trx, id, now);
  await moveScheduledReviews(trx, [id], placeId);
  if (!(await hasReviews(trx, review.placeId))) await redirectPlace(trx, review.placeId, placeId);
  return { ...review, placeId, superseded: earlier !== undefined };
}
