import type { Insertable } from 'kysely';
import { Refusal, REPORTS_TO_HIDE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db, Tables } from '../../infra/database/tables';
import { changeStatus } from '../reviews/change-status';
import { raiseVersion } from '../reviews/record-action';
import type { ReviewRow } from '../reviews/tables';
import { lockOthersReview } from '../reviews/lock-public-review';

export const OWN_REPORT_COLUMNS = ['id', 'reason', 'note', 'status', 'createdAt'] as const;

/** Gives nothing if this reporter has an open report on the locked review, or reported this text. */
export async function fileReport(
  trx: Db,
  { id: reviewId, revision }: ReviewRow,
  report: Insertable<Tables['reports']>,
) {
  const filed = await trx
    .insertInto('reports')
    .values({ ...report, reviewId, revision })
    .onConflict((conflict) => conflict.doNothing())
    .returning(OWN_REPORT_COLUMNS)
    .executeTakeFirst();
  // So that no decision closes a report that its moderator has not read.
  if (filed) await raiseVersion(trx, reviewId);
  return filed;
}

async function autoHide(trx: Db, review: ReviewRow, createdAt: Date) {
  const open = await trx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ reviewId: review.id, source: 'user', status: 'open' }))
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
    const report = await fileReport(trx, review, {
      ...given,
      source: 'user',
      reporterId: user.id,
      createdAt,
    });
    if (!report) throw new Refusal('already_reported');
    await spend(trx);
    await autoHide(trx, review, createdAt);
    return { ...report, reviewId: id };
  });
