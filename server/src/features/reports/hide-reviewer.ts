import type { Handler } from '../../http/handler';
import { lockOthersReview } from '../reviews/lock-public-review';
import { fileReport } from './report-review';

export const hideReviewer: Handler<'hideReviewer'> = ({ db, now }, { id }, { user, spend }) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOthersReview(trx, id, user.id);
    await trx
      .insertInto('hiddenReviews')
      .values({ reviewId: id, userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // A suspended account may shield itself, but not fill the queue.
    if (user.suspended) return;
    const filed = await fileReport(trx, review, {
      source: 'hidden_reviewer',
      reporterId: user.id,
      reason: 'other',
      createdAt: now(),
    });
    if (filed) await spend(trx);
  });

export const unhideReviewer: Handler<'unhideReviewer'> = ({ db }, { id: reviewId }, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockOthersReview(trx, reviewId, user.id);
    await trx
      .deleteFrom('hiddenReviews')
      .where((eb) => eb.and({ reviewId, userId: user.id }))
      .execute();
    await trx
      .deleteFrom('reports')
      .where((eb) =>
        eb.and({ reviewId, reporterId: user.id, source: 'hidden_reviewer', status: 'open' }),
      )
      .execute();
  });
