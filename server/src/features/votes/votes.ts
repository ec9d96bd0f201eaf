import type { Expression } from 'kysely';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { refuseClaimant } from '../places/claims-on';
import { lockOthersReview } from '../reviews/lock-public-review';
import { addToHelpfulCount } from '../reviews/update-review';

/** Takes the votes that match off a locked review. */
export async function deleteVotes(trx: Db, reviewId: string, matching: Expression<boolean>) {
  const deleted = await trx
    .deleteFrom('helpfulVotes')
    .where('reviewId', '=', reviewId)
    .where(matching)
    .returning('userId')
    .execute();
  return {
    found: deleted.length > 0,
    ...(await addToHelpfulCount(trx, reviewId, -deleted.length)),
  };
}

export const addVote: Handler<'addVote'> = ({ db }, { id }, { user, spend }) =>
  db.transaction().execute(async (trx) => {
    const { placeId } = await lockOthersReview(trx, id, user.id);
    await refuseClaimant(trx, user.id, placeId);
    // A person has one vote, which passes to the account that they last cast it from.
    const { found } = await deleteVotes(trx, id, isSamePerson('userId', user.id));
    if (!found) await spend(trx);
    await trx.insertInto('helpfulVotes').values({ reviewId: id, userId: user.id }).execute();
    return { ...(await addToHelpfulCount(trx, id, 1)), voted: true };
  });

export const removeVote: Handler<'removeVote'> = ({ db }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockOthersReview(trx, id, user.id);
    return { ...(await deleteVotes(trx, id, isSamePerson('userId', user.id))), voted: false };
  });
