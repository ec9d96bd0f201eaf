import { subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { fileReport, withdrawReports } from '../cases/reports';
import { lockOthersReview } from '../reviews/lock-public-review';

export const hideReview: Handler<'hideReview'> = ({ db, now }, { id }, { user, spend }) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOthersReview(trx, id, user.id);
    const added = await trx
      .insertInto('hiddenReviews')
      .values({ reviewId: id, userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (!added) return;
    await spend(trx);
    // A suspended account may shield itself, but not fill the queue.
    if (user.suspended) return;
    await fileReport(trx, subjectOf('review', id), {
      revision: review.revision,
      source: 'hidden_reviewer',
      reporterId: user.id,
      reason: 'other',
      createdAt: now(),
    });
  });

export const unhideReview: Handler<'unhideReview'> = ({ db }, { id: reviewId }, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockOthersReview(trx, reviewId, user.id);
    await trx
      .deleteFrom('hiddenReviews')
      .where((eb) => eb.and({ reviewId, userId: user.id }))
      .execute();
    await withdrawReports(trx, subjectOf('review', reviewId), {
      reporterId: user.id,
      source: 'hidden_reviewer',
      status: 'open',
    });
  });
