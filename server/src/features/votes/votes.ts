import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { lockOthersReview } from '../reviews/lock-public-review';
import { addToHelpfulCount } from '../reviews/update-review';

/** Takes a user's vote, if there is one, off a locked review. */
export async function deleteVote(trx: Db, reviewId: string, userId: string) {
  const deleted = await trx
    .deleteFrom('helpfulVotes')
    .where((eb) => eb.and({ reviewId, userId }))
    .returning('userId')
    .execute();
  return addToHelpfulCount(trx, reviewId, -deleted.length);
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
    return { ...(await addToHelpfulCount(trx, id, added.length)), voted: true };
  });

export const removeVote: Handler<'removeVote'> = ({ db }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockOthersReview(trx, id, user.id);
    return { ...(await deleteVote(trx, id, user.id)), voted: false };
  });
