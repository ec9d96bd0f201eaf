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
    .select(['reviewId', 'authorId'])
    .where(
      sql<boolean>`proof.status = 'expired' and not final and not superseded and not exists (
        select from notifications where subject_id = reviews.id and action = 'expire_proof'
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

/** Gives up the files of the proofs that match, or of all. A proof that was still waiting expires. */
export async function dropProofFiles(trx: Db, matching = sql<boolean>`true`) {
  const proofs = await trx
    .selectFrom('proofDocuments')
    .select(['reviewId', 'status'])
    .where('storageKey', 'is not', null)
    .where(matching)
    .orderBy('reviewId')
    .forNoKeyUpdate()
    .execute();
  for (const { reviewId, status } of proofs) {
    const waiting = status === 'submitted';
    await releaseFiles(trx, reviewId);
    await trx
      .updateTable('proofDocuments')
      .set({ storageKey: null, status: waiting ? 'expired' : status })
      .where('reviewId', '=', reviewId)
      .execute();
    if (waiting) await updateCase(trx, subjectOf('review', reviewId));
  }
}

export async function expireProofs({ db, now }: Services) {
  for (const [status, days] of PROOF_FILE_DAYS) {
    const overdue = sql<boolean>`status = ${status}
      and coalesce(decided_at, submitted_at) <= ${before(now(), days * DAY)}`;
    await db.transaction().execute((trx) => dropProofFiles(trx, overdue));
  }
  await db.transaction().execute((trx) => askForProofsAgain(trx, now()));
}
