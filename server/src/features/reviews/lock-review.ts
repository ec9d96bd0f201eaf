import { notFound, Refusal } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isOutage } from '../../infra/outage';
import { lockAnyPlace } from '../places/lock-place';
import type { ReviewRow } from './tables';

/** Locks the review's place and then the review, the order that every writer keeps. */
export async function lockReview(trx: Db, id: string): Promise<ReviewRow> {
  const review = trx.selectFrom('reviews').where('id', '=', id);
  const { placeId } = await review.select('placeId').executeTakeFirstOrThrow(notFound);
  await lockAnyPlace(trx, placeId);
  const stillThere = review.selectAll().where('placeId', '=', placeId).forNoKeyUpdate();
  // A merge, or its publication, may have moved it while this waited.
  return (await stillThere.executeTakeFirst()) ?? lockReview(trx, id);
}

/** Someone else's review is "not found", which does not tell whether it exists. */
export async function lockOwnReview(trx: Db, id: string, authorId: string): Promise<ReviewRow> {
  const review = await lockReview(trx, id);
  if (review.authorId !== authorId) throw notFound();
  return review;
}

/**
 * Works on reviews in a transaction each, since each locks a place of its own. A fault is thrown
 * only at the end, so that one review cannot hold up all those after it.
 */
export async function forEachLockedReview(
  db: Db,
  reviews: { id: string }[],
  work: (trx: Db, review: ReviewRow) => Promise<unknown>,
) {
  const faults: unknown[] = [];
  for (const { id } of reviews) {
    await db
      .transaction()
      .execute(async (trx) => work(trx, await lockReview(trx, id)))
      .catch((error: Error) => {
        if (isOutage(error)) throw error;
        // A refusal means that its author deleted it meanwhile.
        if (!(error instanceof Refusal)) faults.push(error);
      });
  }
  if (faults.length > 0) throw faults[0];
}
