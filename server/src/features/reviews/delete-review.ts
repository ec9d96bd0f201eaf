import { BLOCK_DAYS_AFTER_DELETING, DAY } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { after } from '../../infra/time';
import { recalcPlace } from '../places/recalc-place';
import { lockOwnReview } from './lock-review';
import type { ReviewRow } from './tables';

async function blockReposting(trx: Db, { authorId, placeId, status }: ReviewRow, now: Date) {
  const days = BLOCK_DAYS_AFTER_DELETING[status];
  if (days === 0) return;
  const expiresAt = Number.isFinite(days) ? after(now, days * DAY) : null;
  await trx
    .insertInto('reviewBlocks')
    .values({ authorId, placeId, expiresAt })
    .onConflict((conflict) =>
      conflict
        .columns(['authorId', 'placeId'])
        .doUpdateSet({ expiresAt })
        .where('reviewBlocks.expiresAt', 'is not', null),
    )
    .execute();
}

/** Erases a locked review. What hangs on it follows by cascade. */
export async function eraseReview(trx: Db, { id, authorId, placeId, idempotencyKey }: ReviewRow) {
  await trx.deleteFrom('reviews').where('id', '=', id).execute();
  // The log keeps what moderators decided, but not who wrote the review.
  await trx
    .deleteFrom('events')
    .where('reviewId', '=', id)
    .where('actorId', '=', authorId)
    .execute();
  await trx
    .insertInto('deletedReviewKeys')
    .values({ authorId, idempotencyKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await recalcPlace(trx, placeId);
}

export const deleteReview: Handler<'deleteReview'> = ({ db, now }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOwnReview(trx, id, user.id);
    await blockReposting(trx, review, now());
    await eraseReview(trx, review);
  });
