import { daysBarredAfterDeleting, DAY } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { after } from '../../infra/time';
import { hasOnlyAccount, personOf } from '../accounts/people';
import { eraseCase } from '../cases/cases';
import { eraseEventsBy } from '../cases/events';
import { isUnderNotice } from '../cases/reports';
import { releaseFiles } from '../files/loose-files';
import { recalcPlace } from '../places/recalc-place';
import { forgetConcealedPlace } from '../places/release-place';
import { answersTo } from './answers-to';
import { lockOwnReview } from './lock-review';
import type { ReviewRow } from './tables';

async function barFromPlace(trx: Db, { id, authorId, placeId, status }: ReviewRow, now: Date) {
  const { noticed } = await trx
    .selectNoFrom(isUnderNotice(id).as('noticed'))
    .executeTakeFirstOrThrow();
  const days = daysBarredAfterDeleting(status, noticed);
  if (days === 0) return;
  const expiresAt = Number.isFinite(days) ? after(now, days * DAY) : null;
  await trx
    .insertInto('reviewBlocks')
    .values({ personId: personOf(authorId), placeId, expiresAt })
    .onConflict((conflict) =>
      conflict
        .columns(['personId', 'placeId'])
        .doUpdateSet({ expiresAt })
        .where('reviewBlocks.expiresAt', 'is not', null),
    )
    .execute();
}

/** A bar says where a person lived, so it goes with the purge of their last account. */
export async function forgetBars(db: Db, userId: string) {
  await db.deleteFrom('reviewBlocks').where(hasOnlyAccount(userId)).execute();
}

/** Erases a locked review. Its revisions, photos, proof, votes, appeals and answers follow by cascade. */
export async function eraseReview(trx: Db, review: ReviewRow, now: Date) {
  const { id, authorId, placeId, idempotencyKey } = review;
  await barFromPlace(trx, review, now);
  for (const { subjectId } of await answersTo(trx, id)) await eraseCase(trx, subjectId);
  await releaseFiles(trx, id);
  await trx.deleteFrom('reviews').where('id', '=', id).execute();
  await eraseCase(trx, id);
  await eraseEventsBy(trx, authorId, id);
  await trx
    .insertInto('deletedReviewKeys')
    .values({ authorId, idempotencyKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await recalcPlace(trx, placeId);
  await forgetConcealedPlace(trx, placeId);
}

export const deleteReview: Handler<'deleteReview'> = (services, { id }, { user }) =>
  deletingTransaction(services, async (trx) => {
    const review = await lockOwnReview(trx, id, user.id);
    await noteDeletion(trx, id);
    await eraseReview(trx, review, services.now());
  });
