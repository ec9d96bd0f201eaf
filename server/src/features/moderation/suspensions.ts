import { sql } from 'kysely';
import {
  FORMER_USER_NAME,
  invalidField,
  notFound,
  Refusal,
  subjectOf,
  SUSPENSIONS_PER_PAGE,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { accountsOf, isSamePerson, personOf } from '../accounts/people';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { notify } from '../notifications/notify';
import { lockReview } from '../reviews/lock-review';
import { findAccount } from './find-account';
import { lockAllBy, removeAll, type Sanction } from './remove-all';

const DISPLAY_NAME = sql<string>`coalesce(
  (select display_name from users where id = suspensions.user_id), ${FORMER_USER_NAME})`.as(
  'displayName',
);

/** False if the person is suspended already. */
export async function suspend(
  trx: Db,
  userId: string,
  reviewId: string | null,
  { reason, createdAt }: Sanction,
) {
  const added = await trx
    .insertInto('suspensions')
    .values({ personId: personOf(userId), userId, reviewId, reason, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('personId')
    .executeTakeFirst();
  if (!added) return false;
  const news = { action: 'suspend', reason, createdAt } as const;
  await notify(trx, await accountsOf(trx, added.personId), null, news);
  return true;
}

export const suspendAccount: Handler<'suspendAccount'> = (
  { db, now },
  { reportId, removeReviews, reason, note, ...given },
  { user },
) =>
  db.transaction().execute(async (trx) => {
    const subjectId = given.reviewId ?? given.subjectId;
    if (!subjectId) throw invalidField('reviewId', 'required');
    const { userId, subject } = await findAccount(trx, user.id, subjectId, reportId);
    const reviewId = subject.subjectType === 'review' ? subjectId : null;
    const sanction = { actorId: user.id, reason, note, createdAt: now() };
    if (removeReviews) await removeAll(trx, await lockAllBy(trx, [userId], [subjectId]), sanction);
    else if (reviewId) await lockReview(trx, reviewId);
    const isNew = await suspend(trx, userId, reviewId, sanction);
    if (!isNew && !removeReviews) throw new Refusal('stale_version');

    const alone = reportId ? 'suspend_reporter' : 'suspend_author';
    const action = removeReviews ? 'suspend_and_remove' : alone;
    await logEvent(trx, subject, { ...sanction, action });
    return trx
      .selectFrom('suspensions')
      .select((eb) => ['id', 'reason', 'createdAt', DISPLAY_NAME, eb.val(reviewId).as('reviewId')])
      .where('personId', '=', personOf(userId))
      .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
  });

export const reinstateAccount: Handler<'reinstateAccount'> = ({ db, now }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    const { personId, reviewId } = await trx
      .deleteFrom('suspensions')
      .where('id', '=', id)
      .returning(['personId', 'reviewId'])
      .executeTakeFirstOrThrow(notFound);
    const userIds = await accountsOf(trx, personId);
    if (userIds.includes(user.id)) throw new Refusal('account_suspended');
    const event = { action: 'reinstate', actorId: user.id, createdAt: now() } as const;
    await logEvent(trx, reviewId === null ? null : subjectOf('review', reviewId), event);
    await notify(trx, userIds, null, event);
  });

export const listSuspensions: Handler<'listSuspensions'> = ({ db }, { cursor }, { user }) => {
  const query = db
    .selectFrom('suspensions')
    // A link to a moderator's own review would tell them who reported it.
    .leftJoin('reviews', (join) =>
      join
        .onRef('reviews.id', '=', 'reviewId')
        .on((eb) => eb.not(isSamePerson('authorId', user.id)))
        .on(OPEN_TO_MODERATORS),
    )
    .select(['suspensions.id', DISPLAY_NAME, 'reviews.id as reviewId', 'reason'])
    .select('suspensions.createdAt');
  return newestFirst(query, { table: 'suspensions', size: SUSPENSIONS_PER_PAGE, cursor });
};
