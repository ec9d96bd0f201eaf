import { canAppeal, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { openAppeal } from '../cases/appeals';
import { changeStatus } from '../reviews/change-status';
import { lockOwnReview } from '../reviews/lock-review';

export const appealReview: Handler<'appealReview'> = ({ db, now }, { id, text }, { user }) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOwnReview(trx, id, user.id);
    if (!canAppeal(review)) throw new Refusal('wrong_status');
    const createdAt = now();
    const appeal = await openAppeal(trx, { reviewId: id, text, createdAt });
    await changeStatus(trx, review, { action: 'appeal', actorId: user.id, createdAt });
    return appeal;
  });
