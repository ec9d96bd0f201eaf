import { sql } from 'kysely';
import { isNews, subjectOf, type AnswerDecision, type ClaimDecision } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { recordChange, type CaseEvent } from '../cases/events';
import { closeReports } from '../cases/reports';
import { settleProof } from '../media/decide-proof';
import { notify } from '../notifications/notify';
import { markClaimed } from '../places/update-place';
import { markAnswered } from '../reviews/update-review';
import { eraseAnswers, type lockAnswer } from './answers';
import type { ClaimRow } from './tables';

// What moderators do to claims and answers. The caller holds their locks.

const VERDICTS = {
  accept_claim: 'accept',
  reject_claim: 'reject',
  revoke_claim: 'revoke',
} as const;

export async function settleClaim(
  trx: Db,
  { id, userId, role, ownedSince }: ClaimRow,
  event: CaseEvent<ClaimDecision>,
) {
  const accepted = event.action === 'accept_claim';
  await settleProof(trx, id, VERDICTS[event.action], event);
  await trx
    .updateTable('claims')
    .set({ accepted, ownedSince: accepted && role === 'owner' ? ownedSince : null })
    .where('id', '=', id)
    .execute();
  if (!accepted) await eraseAnswers(trx, sql`claim_id = ${id}`);
  const subject = subjectOf('claim', id);
  await recordChange(trx, subject, event);
  await notify(trx, [userId], subject, event);
}

export async function settleAnswer(
  trx: Db,
  { id, userId, review }: Awaited<ReturnType<typeof lockAnswer>>,
  event: CaseEvent<AnswerDecision>,
) {
  const { action, reason, createdAt } = event;
  const stands = action === 'accept_answer' || action === 'keep_answer';
  await trx
    .updateTable('answers')
    .set(stands ? { status: 'published' } : { status: 'rejected', reason })
    .where('id', '=', id)
    .execute();
  const subject = subjectOf('answer', id);
  await closeReports(trx, subject, stands ? 'dismissed' : 'upheld');
  await recordChange(trx, subject, event);

  // As news of the review, which a claimant sees only for as long as readers see the review.
  const about = subjectOf('review', review.id);
  if (isNews(action)) await notify(trx, [userId], about, { action, reason, createdAt });
  if (action !== 'accept_answer') return;
  await markAnswered(trx, review.id);
  await notify(trx, [review.authorId], about, { action: 'review_answered', createdAt });
}

/** Part of a merge. A deed's year holds only for the unit that it names. */
export async function moveClaims(trx: Db, fromId: string, intoId: string, sameUnit: boolean) {
  const moved = await trx
    .updateTable('claims')
    .set({ placeId: intoId, ownedSince: sameUnit ? undefined : null })
    .where('placeId', '=', fromId)
    .returning('id')
    .execute();
  if (moved.length > 0) await markClaimed(trx, intoId);
}
