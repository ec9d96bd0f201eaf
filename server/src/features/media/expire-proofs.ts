import { sql } from 'kysely';
import { DAY, subjectOf, type ProofStatus } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';
import { updateCase } from '../cases/cases';
import { releaseFiles } from '../files/loose-files';
import { notify } from '../notifications/notify';

const PROOF_FILE_DAYS: [ProofStatus, number][] = [
  ['accepted', 30],
  ['rejected', 7],
  ['submitted', 60],
];

/**
 * Tells each author whose proof was deleted unseen. If the review was still pending, they hear again
 * once it is published: only from then on can a moderator see a new one.
 */
async function askForProofsAgain(trx: Db, createdAt: Date) {
  const untold = await trx
    .selectFrom('proofDocuments as proof')
    .innerJoin('reviews', 'reviews.id', 'reviewId')
    .select(['reviews.id as reviewId', 'authorId'])
    .where(
      sql<boolean>`proof.status = 'expired' and not final and not superseded and not exists (
        select from notifications where notifications.subject_id = reviews.id and action = 'expire_proof'
          and created_at >= greatest(submitted_at, published_at))`,
    )
    .forKeyShare('reviews')
    .execute();
  for (const { reviewId, authorId } of untold)
    await notify(trx, [authorId], subjectOf('review', reviewId), {
      action: 'expire_proof',
      createdAt,
    });
}

async function askClaimantsAgain(trx: Db, createdAt: Date) {
  const untold = await trx
    .selectFrom('proofDocuments as proof')
    .innerJoin('claims', 'claims.id', 'claimId')
    .select(['claims.id', 'userId'])
    .where(
      sql<boolean>`proof.status = 'expired' and not exists (
        select from notifications where notifications.subject_id = claims.id and action = 'expire_claim')`,
    )
    .orderBy('claims.id')
    .forKeyShare('claims')
    .execute();
  for (const { id, userId } of untold)
    await notify(trx, [userId], subjectOf('claim', id), { action: 'expire_claim', createdAt });
}

/** Gives up the files of the proofs that match, or of all. A proof that was still waiting expires. */
export async function dropProofFiles(trx: Db, matching = sql<boolean>`true`) {
  const proofs = await trx
    .selectFrom('proofDocuments')
    .select(['subjectId', 'claimId', 'status'])
    .where('storageKey', 'is not', null)
    .where(matching)
    .orderBy('subjectId')
    .forNoKeyUpdate()
    .execute();
  for (const { subjectId, claimId, status } of proofs) {
    const waiting = status === 'submitted';
    await releaseFiles(trx, subjectId);
    await trx
      .updateTable('proofDocuments')
      .set({ storageKey: null, status: waiting ? 'expired' : status })
      .where('subjectId', '=', subjectId)
      .execute();
    if (waiting) await updateCase(trx, subjectOf(claimId ? 'claim' : 'review', subjectId));
  }
}

export async function expireProofs({ db, now }: Services) {
  for (const [status, days] of PROOF_FILE_DAYS) {
    const overdue = sql<boolean>`status = ${status}
      and coalesce(decided_at, submitted_at) <= ${before(now(), days * DAY)}`;
    await db.transaction().execute((trx) => dropProofFiles(trx, overdue));
  }
  for (const ask of [askForProofsAgain, askClaimantsAgain])
    await db.transaction().execute((trx) => ask(trx, now()));
}
