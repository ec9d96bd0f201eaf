import { Refusal, type ProofDecision } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { CaseEvent } from '../cases/events';
import { releaseFiles } from '../files/loose-files';
import { recordAction } from '../reviews/record-action';
import type { ReviewRow } from '../reviews/tables';
import { setVerified } from '../reviews/update-review';

/** Decides the proof of a locked review or claim. */
export async function settleProof(
  trx: Db,
  subjectId: string,
  verdict: 'accept' | 'reject' | 'revoke',
  event: CaseEvent,
) {
  const accepted = verdict === 'accept';
  const revoked = verdict === 'revoke';
  if (revoked) await releaseFiles(trx, subjectId);
  await trx
    .updateTable('proofDocuments')
    .set({
      status: accepted ? 'accepted' : 'rejected',
      reason: accepted ? null : event.reason,
      decidedBy: event.actorId,
      decidedAt: event.createdAt,
      // The file goes at once, so that a second decision cannot prolong its life.
      storageKey: revoked ? null : undefined,
    })
    .where('subjectId', '=', subjectId)
    // Expiry does not take the subject's lock, so it may have come first.
    .where('status', '=', revoked ? 'accepted' : 'submitted')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
}

const VERDICTS = {
  accept_proof: 'accept',
  reject_proof: 'reject',
  revoke_badge: 'revoke',
} as const;

/** The caller holds `lockReview`. */
export async function decideProof(trx: Db, review: ReviewRow, event: CaseEvent<ProofDecision>) {
  await settleProof(trx, review.id, VERDICTS[event.action], event);
  await setVerified(trx, review, event.action === 'accept_proof');
  await recordAction(trx, review, event);
}
