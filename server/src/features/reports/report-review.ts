import { Refusal, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { fileReport } from '../cases/reports';
import { lockOthersReview } from '../reviews/lock-public-review';
import { checkTheirsLater } from '../reviews/unchecked-reviews';
import { autoHide, countsTowardHiding } from './auto-hide';

export const reportReview: Handler<'reportReview'> = (
  { db, now },
  { id, ...given },
  { user, spend },
) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOthersReview(trx, id, user.id);
    const createdAt = now();
    const report = await fileReport(trx, subjectOf('review', id), {
      ...given,
      revision: review.revision,
      source: 'user',
      reporterId: user.id,
      counts: await countsTowardHiding(trx, id, user, createdAt),
      createdAt,
    });
    if (!report) throw new Refusal('already_reported');
    await spend(trx);
    await checkTheirsLater(trx, user.id, review.placeId);
    await autoHide(trx, review, createdAt);
    return { ...report, reviewId: id };
  });
