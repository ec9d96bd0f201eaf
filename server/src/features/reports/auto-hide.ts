import { sql } from 'kysely';
import { DAY, REPORTS_TO_HIDE, type User } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { after } from '../../infra/time';
import { isSamePerson } from '../accounts/people';
import { hasClaimed } from '../places/claims-on';
import { changeStatus } from '../reviews/change-status';
import type { ReviewRow } from '../reviews/tables';

const ACCOUNT_IS_NEW_FOR = 30 * DAY;

/**
 * Whether a report filed now is one of the three that hide a review. Once a moderator has cleared
 * it, neither those who were overruled nor accounts opened for the purpose may hide it again.
 * The place's owner or manager never may.
 */
export async function countsTowardHiding(trx: Db, reviewId: string, reporter: User, now: Date) {
  const { claimant, overruled, cameAfterClearing } = await trx
    .selectNoFrom([
      hasClaimed(reporter.id, sql`(select place_id from reviews where id = ${reviewId})`).as(
        'claimant',
      ),
      sql<boolean>`exists (select from reports where subject_id = ${reviewId} and source = 'user'
        and status = 'dismissed' and ${isSamePerson('reporterId', reporter.id)})`.as('overruled'),
      sql<boolean>`exists (select from events where subject_id = ${reviewId}
        and action in ('dismiss', 'restore', 'grant') and created_at < ${reporter.createdAt})`.as(
        'cameAfterClearing',
      ),
    ])
    .executeTakeFirstOrThrow();
  const isNew = now < after(reporter.createdAt, ACCOUNT_IS_NEW_FOR);
  return !claimant && !overruled && !(cameAfterClearing && isNew);
}

/** Hides a locked review that enough people, who still have their accounts, have reported. */
export async function autoHide(trx: Db, review: ReviewRow, createdAt: Date) {
  const people = await trx
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reporterId')
    .select('personId')
    .distinct()
    .where((eb) => eb.and({ subjectId: review.id, status: 'open', counts: true, deletedAt: null }))
    .execute();
  if (people.length >= REPORTS_TO_HIDE)
    await changeStatus(trx, review, { action: 'auto_hide', createdAt });
}
