import { canSendProof, notFound, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { lockReview } from '../reviews/lock-review';
import { recordAction } from '../reviews/record-action';
import { PROOF_STATE } from '../reviews/review-columns';
import { completeSlot, openSlot, readSlot, slotIssuer } from './slots';
import { readProof, receiveProof } from './store-proof';

async function refuseIfLocked(trx: Db, reviewId: string) {
  const review = await trx
    .selectFrom('reviews')
    .select(['verified', PROOF_STATE])
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(notFound);
  if (!canSendProof(review)) throw new Refusal('proof_locked');
}

export const requestProofUpload: Handler<'requestProofUpload'> = slotIssuer(
  'proof',
  refuseIfLocked,
);

export const uploadProof: Handler<'uploadProof'> = async (services, input, { request, spend }) => {
  const { id } = input;
  const { reviewId, completed } = await openSlot(services, 'proof', input);
  if (!completed) {
    await spend(services.db, id);
    await receiveProof(services, request, {
      id,
      of: { reviewId },
      async isWanted(trx) {
        if ((await readSlot(trx, id)).completed) return false;
        await refuseIfLocked(trx, reviewId);
        return true;
      },
      lock: (trx) => lockReview(trx, reviewId),
      async record(trx, review) {
        await completeSlot(trx, id);
        await recordAction(trx, review, {
          action: 'submit_proof',
          actorId: review.authorId,
          createdAt: services.now(),
        });
      },
    });
  }
  return readProof(services.db, reviewId, id);
};
