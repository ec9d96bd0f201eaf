import type { Handler } from '../../http/handler';
import { changeStatus } from '../reviews/change-status';
import { lockOwnReview } from '../reviews/lock-review';

/** All but the moderator's note. */
export const APPEAL_COLUMNS = ['id', 'reviewId', 'text', 'status', 'createdAt'] as const;

export const appealReview: Handler<'appealReview'> = ({ db, now }, { id, text }, { user }) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOwnReview(trx, id, user.id);
    const createdAt = now();
    await changeStatus(trx, review, { action: 'appeal', actorId: user.id, createdAt });
    return trx
      .insertInto('appeals')
      .values({ reviewId: id, text, createdAt })
      .returning(APPEAL_COLUMNS)
      .executeTakeFirstOrThrow();
  });
