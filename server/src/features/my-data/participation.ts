import { sql } from 'kysely';
import type { Db } from '../../infra/database/tables';
import { forgetReporter } from '../cases/reports';
import { forEachLockedReview } from '../reviews/lock-review';
import { deleteVotes } from '../votes/votes';

export const reviewsIn = (db: Db, table: 'helpfulVotes' | 'hiddenReviews', userId: string) =>
  db.selectFrom(table).select('reviewId').where('userId', '=', userId);

/**
 * Takes back a user's votes and takes their name off their reports, each in a transaction of its
 * own, so that a run cut short can be run again.
 */
export async function withdrawParticipation(db: Db, userId: string) {
  const votes = await reviewsIn(db, 'helpfulVotes', userId).execute();
  await forEachLockedReview(
    db,
    votes.map(({ reviewId }) => ({ id: reviewId })),
    (trx, { id }) => deleteVotes(trx, id, sql`user_id = ${userId}`),
  );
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
    await db.transaction().execute((trx) => forgetReporter(trx, subject, userId));
}
