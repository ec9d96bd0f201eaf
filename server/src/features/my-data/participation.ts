import type { Db } from '../../infra/database/tables';
import { lockReview } from '../reviews/lock-review';
import { deleteVote } from '../votes/votes';

export const reviewsIn = (db: Db, table: 'helpfulVotes' | 'hiddenReviews', userId: string) =>
  db.selectFrom(table).select('reviewId').where('userId', '=', userId);

export const reportsOf = (db: Db, userId: string) =>
  db
    .selectFrom('reports')
    .select('reviewId')
    .where('reporterId', '=', userId)
    .$narrowType<{ reviewId: string }>();

/**
 * Takes back a user's votes and reports, each review in a transaction of its own, so that a run
 * cut short can be run again. A review that they helped to hide still waits for a moderator.
 */
export async function withdrawParticipation(db: Db, userId: string) {
  const touched = await reviewsIn(db, 'helpfulVotes', userId)
    .union(reportsOf(db, userId))
    .execute();
  for (const { reviewId } of touched) {
    await db.transaction().execute(async (trx) => {
      await lockReview(trx, reviewId);
      await deleteVote(trx, reviewId, userId);
      await trx
        .deleteFrom('reports')
        .where((eb) => eb.and({ reviewId, reporterId: userId }))
        .execute();
    });
  }
}
