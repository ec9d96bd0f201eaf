import { randomUUID } from 'node:crypto';
import { invalidField, notFound, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { fileReport } from '../cases/reports';
import { lockPlace } from '../places/lock-place';
import { readablePlace } from '../places/place-queries';
import { lockPublicReview } from '../reviews/lock-public-review';

async function lockSubject(
  trx: Db,
  { reviewId, placeId }: { reviewId?: string; placeId?: string },
) {
  if (reviewId) {
    const { revision } = await lockPublicReview(trx, reviewId);
    return { subject: subjectOf('review', reviewId), revision };
  }
  if (!placeId) throw invalidField('placeId', 'required');
  await lockPlace(trx, placeId);
  const { id } = await readablePlace(trx, placeId).select('id').executeTakeFirstOrThrow(notFound);
  return { subject: subjectOf('place', id) };
}

export const sendNotice: Handler<'sendNotice'> = (
  { db, now },
  { reason, text, email, locale = 'tr', ...about },
  { spend },
) =>
  db.transaction().execute(async (trx) => {
    const { subject, revision } = await lockSubject(trx, about);
    const createdAt = now();
    await spend(trx);
    const id = randomUUID();
    await fileReport(trx, subject, {
      id,
      revision,
      source: 'notice',
      reason,
      note: text,
      createdAt,
    });
    if (email)
      await trx.insertInto('noticeContacts').values({ reportId: id, email, locale }).execute();
    return { id, createdAt: createdAt.toISOString() };
  });
