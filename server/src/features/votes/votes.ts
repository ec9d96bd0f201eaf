import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { lockOthersReview } from '../reviews/lock-public-review';

const addToCount = (trx: Db, reviewId: string, change: number) =>
  trx
    .updateTable('reviews')
    .set((eb) => ({ helpfulCount: eb('helpfulCount', '+', change) }))
    .where('id', '=', reviewId)
    .returning('helpfulCount')
    .executeTakeFirstOrThrow();

/** Takes a user's vote, if there is one, off a locked review. */
export async function deleteVote(trx: Db, reviewId: string, userId: string) {
  const deleted = await trx
    .deleteFrom('helpfulVotes')
    .where((eb) => eb.and({ reviewId, userId }))
    .returning('userId')
    .execute();
  return addToCount(trx, reviewId, -deleted.length);
}

export const addVote: Handler<'addVote'> = ({ db, now }, { id }, { user, spend }) =>
  db.transaction().execute(async (trx) => {
    await lockOthersReview(trx, id, user.id);
    const added = await trx
      .insertInto('helpfulVotes')
      .values({ reviewId: id, userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .execute();
    if (added.length > 0) await spend(trx);
    return { ...(await addToCount(trx, id, added.length)), voted: true };
  });

export const removeVote: Handler<'removeVote'> = ({ db }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockOthersReview(trx, id, user.id);
    return { ...(await deleteVote(trx, id, user.id)), voted: false };
  });
