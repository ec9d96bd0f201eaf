import { sql } from 'kysely';
import { DAY, type ProofStatus } from '@rental/domain';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';

const PROOF_FILE_DAYS: [ProofStatus, number][] = [
  ['accepted', 30],
  ['rejected', 7],
  ['submitted', 60],
];

/**
 * Tells each author whose proof was deleted unseen. If the review was still pending, they hear again
 * once it is published: only from then on can a moderator see a new one.
 */
async function askForProofsAgain({ db, now }: Services) {
  await sql`
    insert into notifications (user_id, type, action, review_id, created_at)
    select author_id, 'proof_decided', 'expire_proof', reviews.id, ${now()}
    from proof_documents proof join reviews on reviews.id = review_id
    where proof.status = 'expired' and not final and not superseded and not exists (
      select from notifications
      where review_id = reviews.id and action = 'expire_proof'
        and created_at >= greatest(submitted_at, published_at))
    for key share of reviews`.execute(db);
}

export async function expireProofs(services: Services) {
  const { db, now } = services;
  for (const [status, days] of PROOF_FILE_DAYS) {
    await db
      .updateTable('proofDocuments')
      .set({ storageKey: null, status: status === 'submitted' ? 'expired' : status })
      .where('storageKey', 'is not', null)
      .where('status', '=', status)
      .where(sql<boolean>`coalesce(decided_at, submitted_at) <= ${before(now(), days * DAY)}`)
      .execute();
  }
  await askForProofsAgain(services);
}
