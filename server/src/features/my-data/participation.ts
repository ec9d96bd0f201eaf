import type { Participation } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { inboxOf } from '../notifications/inbox';
import { notificationSettingsOf } from '../notifications/settings';
import { lockReview } from '../reviews/lock-review';
import { APPEAL_COLUMNS } from '../appeals/appeal-review';
import { OWN_REPORT_COLUMNS } from '../reports/report-review';
import { sanctionsOf } from '../moderation/sanctions';
import { deleteVote } from '../votes/votes';

const reviewsIn = (db: Db, table: 'helpfulVotes' | 'hiddenReviews', userId: string) =>
  db.selectFrom(table).select('reviewId').where('userId', '=', userId);

const reportsOf = (db: Db, userId: string) =>
  db
    .selectFrom('reports')
    .select('reviewId')
    .where('reporterId', '=', userId)
    .$narrowType<{ reviewId: string }>();

/** What an account did about reviews, and what it was told, for its export. */
export const exportParticipation = async (db: Db, userId: string): Promise<Participation> => ({
  votes: await reviewsIn(db, 'helpfulVotes', userId).execute(),
  hiddenReviews: await reviewsIn(db, 'hiddenReviews', userId).execute(),
  reports: await reportsOf(db, userId)
    .select(OWN_REPORT_COLUMNS)
    .where('source', '=', 'user')
    .execute(),
  appeals: await db
    .selectFrom('appeals')
    .select(APPEAL_COLUMNS)
    .where('reviewId', 'in', db.selectFrom('reviews').select('id').where('authorId', '=', userId))
    .execute(),
  notifications: await inboxOf(db, userId).orderBy('item.createdAt', 'desc').execute(),
  notificationSettings: await notificationSettingsOf(db, userId),
  standing: await sanctionsOf(db, userId),
});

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
