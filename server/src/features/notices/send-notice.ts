import { invalidField, notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { lockPlace } from '../places/lock-place';
import { readablePlace } from '../places/place-queries';
import { raiseVersion } from '../reviews/record-action';
import { lockPublicReview } from '../reviews/lock-public-review';

async function lockTarget(trx: Db, { reviewId, placeId }: { reviewId?: string; placeId?: string }) {
  if (reviewId) return { reviewId, revision: (await lockPublicReview(trx, reviewId)).revision };
  if (!placeId) throw invalidField('placeId', 'required');
  await lockPlace(trx, placeId);
  return readablePlace(trx, placeId).select('id as placeId').executeTakeFirstOrThrow(notFound);
}

export const sendNotice: Handler<'sendNotice'> = (
  { db, now, secret },
  { reason, text, email, locale = 'tr', ...about },
  { spend },
) =>
  db.transaction().execute(async (trx) => {
    const target = await lockTarget(trx, about);
    const createdAt = now();
    await spend(trx);
    const notice = await trx
      .insertInto('reports')
      .values({ ...target, source: 'notice', reason, note: text, createdAt })
      .returning(['id', 'createdAt'])
      .executeTakeFirstOrThrow();
    if (about.reviewId) await raiseVersion(trx, about.reviewId);
    if (email)
      await trx
        .insertInto('noticeContacts')
        .values({ reportId: notice.id, email, locale })
        .execute();
    return notice;
  });
