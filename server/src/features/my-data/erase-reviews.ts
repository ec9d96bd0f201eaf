import { Refusal } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { eraseReview } from '../reviews/delete-review';
import { lockReview } from '../reviews/lock-review';

export const reviewsBy = (db: Db, authorId: string) =>
  db.selectFrom('reviews').select(['id', 'counted']).where('authorId', '=', authorId).execute();

/** Deletes reviews as their author would: one at a time, since each locks a place of its own. */
export async function eraseReviews(db: Db, reviews: { id: string }[], now: Date) {
  for (const { id } of reviews) {
    await db
      .transaction()
      .execute(async (trx) => {
        const review = await lockReview(trx, id);
        await eraseReview(trx, review, now);
      })
      .catch((error: unknown) => {
        // Another of the author's devices deleted it meanwhile.
        if (!(error instanceof Refusal)) throw error;
      });
  }
}
