import { Refusal, REPORTS_TO_HIDE, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { fileReport } from '../cases/reports';
import { changeStatus } from '../reviews/change-status';
import type { ReviewRow } from '../reviews/tables';
import { lockOthersReview } from '../reviews/lock-public-review';

async function autoHide(trx: Db, review: ReviewRow, createdAt: Date) {
  const open = await trx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ subjectId: review.id, source: 'user', status: 'open' }))
    .execute();
  if (open.length >= REPORTS_TO_HIDE)
    await changeStatus(trx, review, { action: 'auto_hide', createdAt });
}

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
      createdAt,
    });
    if (!report) throw new Refusal('already_reported');
    await spend(trx);
    await autoHide(trx, review, createdAt);
    return { ...report, reviewId: id };
  });
