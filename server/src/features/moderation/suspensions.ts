import { sql } from 'kysely';
import {
  FORMER_USER_NAME,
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
import { lockReviewToModerate } from './moderator-reviews';

const DISPLAY_NAME = sql<string>`coalesce(
  (select display_name from users where id = suspensions.user_id), ${FORMER_USER_NAME})`.as(
  'displayName',
);

async function reporterOf(trx: Db, reviewId: string, reportId: string) {
  const report = await trx
    .selectFrom('reports')
    .select('reporterId')
    .where((eb) => eb.and({ subjectId: reviewId, id: reportId }))
    .executeTakeFirst();
  if (!report?.reporterId) throw notFound();
  return report.reporterId;
}

export const suspendAccount: Handler<'suspendAccount'> = (
  { db, now },
  { reviewId, reportId, reason, note },
  { user },
) =>
  db.transaction().execute(async (trx) => {
    const { authorId } = await lockReviewToModerate(trx, reviewId, user.id);
    const userId = reportId ? await reporterOf(trx, reviewId, reportId) : authorId;
    const createdAt = now();
    const suspension = await trx
      .insertInto('suspensions')
      .values({ personId: personOf(userId), userId, reviewId, reason, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'personId', 'reviewId', 'reason', 'createdAt', DISPLAY_NAME])
      .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
    const action = reportId ? 'suspend_reporter' : 'suspend_author';
    await logEvent(trx, subjectOf('review', reviewId), {
      action,
      actorId: user.id,
      reason,
      note,
      createdAt,
    });
    await notify(trx, await accountsOf(trx, suspension.personId), null, {
      action: 'suspend',
      reason,
      createdAt,
    });
    return suspension;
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
