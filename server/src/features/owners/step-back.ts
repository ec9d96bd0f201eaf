import { sql } from 'kysely';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { discountReports } from '../cases/reports';
import { hasClaimed } from '../places/claims-on';
import { forEachLockedReview } from '../reviews/lock-review';
import { deleteVotes } from '../votes/votes';

/**
 * Undoes what a claimant did there as a reader before claiming: their votes go, and their reports
 * stop counting toward the three.
 */
export async function stepBack(db: Db, claimId: string) {
  const claimant = sql`(select user_id from claims as sent where sent.id = ${claimId})`;
  const [voted, reported] = [
    isSamePerson('userId', claimant),
    isSamePerson('reporterId', claimant),
  ];
  const reviews = await db
    .selectFrom('reviews')
    .select('id')
    .where(
      sql<boolean>`id = any(array(select review_id from helpful_votes where ${voted}
        union select subject_id from reports where ${reported} and counts and status = 'open'))`,
    )
    .where(hasClaimed(claimant, sql.ref('reviews.placeId')))
    .execute();
  await forEachLockedReview(db, reviews, async (trx, { id }) => {
    await deleteVotes(trx, id, voted);
    await discountReports(trx, id, reported);
  });
}
