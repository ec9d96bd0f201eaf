import { randomUUID } from 'node:crypto';
import { invalidField, noticeReference, notFound, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { keyedHash } from '../../infra/secret';
import { fileReport } from '../cases/reports';
import { lockPlace } from '../places/lock-place';
import { readablePlace } from '../places/place-queries';
import { lockPublicReview } from '../reviews/lock-public-review';
import { findNotice } from './notice-outcomes';
import { spendNotice } from './spend-notice';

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

/** One whose reference no other notice has. */
async function newNoticeId(trx: Db): Promise<string> {
  const id = randomUUID();
  return (await findNotice(trx, noticeReference(id))) ? newNoticeId(trx) : id;
}

/** Requests with one fingerprint take turns. */
async function findSent(trx: Db, fingerprint: string) {
  await lockName(trx, `notice ${fingerprint}`);
  return trx
    .selectFrom('notices')
    .select(['id', 'createdAt'])
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirst();
}

export const sendNotice: Handler<'sendNotice'> = (
  services,
  { reason, text, email, locale = 'tr', idempotencyKey, ...about },
  caller,
) =>
  services.db.transaction().execute(async (trx) => {
    // Of all that was sent, since without accounts two strangers' keys may be the same.
    const request = JSON.stringify([
      idempotencyKey,
      about.reviewId,
      about.placeId,
      reason,
      text,
      email,
    ]);
    const fingerprint = idempotencyKey && keyedHash(services.secret, 'notice', request);
    const sent = fingerprint && (await findSent(trx, fingerprint));
    if (sent) return sent;

    const { subject, revision } = await lockSubject(trx, about);
    const createdAt = services.now();
    const { subjectId } = subject;
    await spendNotice(services, trx, subjectId, caller);
    const id = await newNoticeId(trx);
    await fileReport(trx, subject, {
      id,
      revision,
      source: 'notice',
      reason,
      note: text,
      createdAt,
    });
    await trx.insertInto('notices').values({ id, subjectId, fingerprint, createdAt }).execute();
    if (email)
      await trx.insertInto('noticeContacts').values({ noticeId: id, email, locale }).execute();
    return { id, createdAt: createdAt.toISOString() };
  });
