import { Refusal, type ProofDecision } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { CaseEvent } from '../cases/events';
import { releaseFiles } from '../files/loose-files';
import { recordAction } from '../reviews/record-action';
import type { ReviewRow } from '../reviews/tables';
import { setVerified } from '../reviews/update-review';

/** The caller holds `lockReview`. */
export async function decideProof(trx: Db, review: ReviewRow, event: CaseEvent<ProofDecision>) {
  const verified = event.action === 'accept_proof';
  const revoked = event.action === 'revoke_badge';
  if (revoked) await releaseFiles(trx, review.id);
  await trx
    .updateTable('proofDocuments')
    .set({
      status: verified ? 'accepted' : 'rejected',
      reason: verified ? null : event.reason,
      decidedBy: event.actorId,
      decidedAt: event.createdAt,
      // The file goes at once, so that a second decision cannot prolong its life.
      storageKey: revoked ? null : undefined,
    })
    .where('reviewId', '=', review.id)
    // Expiry does not take the review's lock, so it may have come first.
    .where('status', '=', revoked ? 'accepted' : 'submitted')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
  await setVerified(trx, review, verified);
  await recordAction(trx, review, event);
}
