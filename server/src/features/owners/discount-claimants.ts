import { sql, type Expression } from 'kysely';
import { MINUTE, subjectOf } from '@rental/domain';
import { inBatches } from '../../infra/database/in-batches';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import type { Services } from '../../infra/services';
import { closeReports, discountReports } from '../cases/reports';
import { hasClaimed, isClaimant } from '../places/claims-on';
import { recalcPlace } from '../places/recalc-place';
import { forEachLockedReview } from '../reviews/lock-review';
import { supersedeReview } from '../reviews/move-reviews';
import type { ReviewRow } from '../reviews/tables';
import { deleteVotes } from '../votes/votes';

/** The reviews that these people wrote, voted for or help to hide, where they have a claim. */
async function reviewsSwayedBy(db: Db, userIds: string[]) {
  const { rows } = await sql<{ id: string }>`
    select distinct reviews.id from users join users as claimant using (person_id), lateral (
      select id from reviews where author_id = claimant.id and counted
      union select review_id from helpful_votes where user_id = claimant.id
      union select subject_id from reports where reporter_id = claimant.id and counts and status = 'open'
    ) as swayed join reviews using (id)
    where users.id = any(${userIds})
      and ${hasClaimed(sql.ref('claimant.id'), sql.ref('reviews.placeId'))}`.execute(db);
  return rows;
}

async function discountOn(trx: Db, { id, placeId, authorId, counted }: ReviewRow, now: Date) {
  await deleteVotes(trx, id, hasClaimed(sql.ref('helpfulVotes.userId'), placeId));
  await discountReports(trx, id, hasClaimed(sql.ref('reports.reporterId'), placeId));
  if (!counted || !(await isClaimant(trx, authorId, placeId))) return;
  // No moderator could decide on them afterwards.
  await closeReports(trx, subjectOf('review', id), 'upheld');
  await supersedeReview(trx, id, now);
  await recalcPlace(trx, placeId);
}

/**
 * Undoes what the holders of the matching claims did as tenants or readers where they have a claim:
 * their review is set aside, their votes go, and their reports stop counting toward the three.
 */
export async function discountClaimants({ db, now }: Services, matching: Expression<boolean>) {
  const claims = db.selectFrom('claims').select(['id', 'userId']).where(matching);
  for await (const batch of inBatches(db, claims, 'id')) {
    const userIds = batch.map(({ userId }) => userId);
    const reviews = await reviewsSwayedBy(db, userIds);
    await forEachLockedReview(db, reviews, (trx, review) => discountOn(trx, review, now()));
  }
}

/** A claim also widens without a moderator, as when a new address shows two buildings to be one. */
export const discountAllClaimants: Job = {
  name: 'discount-claimants',
  every: 10 * MINUTE,
  run: (services) => discountClaimants(services, sql`true`),
};
