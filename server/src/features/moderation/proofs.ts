import { notFound, Refusal, type ProofDecision } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { logEvent } from '../reviews/events';
import { recordAction, type Deed } from '../reviews/record-action';
import type { ReviewRow } from '../reviews/tables';
import { setVerified } from '../reviews/update-review';
import { OPEN_TO_MODERATORS } from './moderator-reviews';

export const getProof: Handler<'getProof'> = async ({ db, files, now }, { id }, { user }) => {
  const { storageKey } = await db
    .selectFrom('proofDocuments')
    .innerJoin('reviews', 'reviews.id', 'reviewId')
    .select('storageKey')
    .where('reviewId', '=', id)
    .where(OPEN_TO_MODERATORS)
    .executeTakeFirstOrThrow(notFound);
  if (!storageKey) throw notFound();
  await logEvent(db, { action: 'view_proof', actorId: user.id, reviewId: id, createdAt: now() });
  const file = await files.get(storageKey);
  if (!file) throw notFound();
  return file;
};

/** The caller holds `lockReview`. */
export async function decideProof(trx: Db, review: ReviewRow, deed: Deed<ProofDecision>) {
  const verified = deed.action === 'accept_proof';
  const revoked = deed.action === 'revoke_badge';
  await trx
    .updateTable('proofDocuments')
    .set({
      status: verified ? 'accepted' : 'rejected',
      reason: verified ? null : deed.reason,
      decidedBy: deed.actorId,
      decidedAt: deed.createdAt,
      // The file goes at once, so that a second decision cannot prolong its life.
      storageKey: revoked ? null : undefined,
    })
    .where('reviewId', '=', review.id)
    // Expiry does not take the review's lock, so it may have come first.
    .where('status', '=', revoked ? 'accepted' : 'submitted')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
  await setVerified(trx, review, verified);
  await recordAction(trx, review, deed);
}
