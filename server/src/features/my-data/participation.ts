import type { Db } from '../../infra/database/tables';
import { withdrawReports } from '../cases/reports';
import { lockReview } from '../reviews/lock-review';
import { deleteVote } from '../votes/votes';

export const reviewsIn = (db: Db, table: 'helpfulVotes' | 'hiddenReviews', userId: string) =>
  db.selectFrom(table).select('reviewId').where('userId', '=', userId);

/**
 * Takes back a user's votes and reports, each in a transaction of its own, so that a run
 * cut short can be run again. A review that they helped to hide still waits for a moderator.
 */
export async function withdrawParticipation(db: Db, userId: string) {
  for (const { reviewId } of await reviewsIn(db, 'helpfulVotes', userId).execute()) {
    await db.transaction().execute(async (trx) => {
      await lockReview(trx, reviewId);
      await deleteVote(trx, reviewId, userId);
    });
  }
  const reported = await db
    .selectFrom('cases')
    .select(['subjectType', 'subjectId'])
    .where(
      'subjectId',
      'in',
      db.selectFrom('reports').select('subjectId').where('reporterId', '=', userId),
    )
    .execute();
  for (const subject of reported)
    await db.transaction().execute((trx) => withdrawReports(trx, subject, { reporterId: userId }));
}
