import { notFound, Refusal, subjectOf, SUSPENSIONS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { setSuspendedAt } from '../accounts/users';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { notify } from '../notifications/notify';
import { lockReviewToModerate } from './moderator-reviews';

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
      .values({ userId, reviewId, reason, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
    const action = reportId ? 'suspend_reporter' : 'suspend_author';
    await logEvent(trx, subjectOf('review', reviewId), {
      action,
      actorId: user.id,
      reason,
      note,
      createdAt,
    });
    await notify(trx, [userId], null, { action: 'suspend', reason, createdAt });
    return { ...suspension, ...(await setSuspendedAt(trx, userId, createdAt)) };
  });

export const reinstateAccount: Handler<'reinstateAccount'> = ({ db, now }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    const { userId, reviewId } = await trx
      .deleteFrom('suspensions')
      .where('id', '=', id)
      .returning(['userId', 'reviewId'])
      .executeTakeFirstOrThrow(notFound);
    if (userId === user.id) throw new Refusal('account_suspended');
    await setSuspendedAt(trx, userId, null);
    const event = { action: 'reinstate', actorId: user.id, createdAt: now() } as const;
    await logEvent(trx, reviewId === null ? null : subjectOf('review', reviewId), event);
    await notify(trx, [userId], null, event);
  });

export const listSuspensions: Handler<'listSuspensions'> = ({ db }, { cursor }, { user }) => {
  const query = db
    .selectFrom('suspensions')
    .innerJoin('users', 'users.id', 'userId')
    // A link to a moderator's own review would tell them who reported it.
    .leftJoin('reviews', (join) =>
      join
        .onRef('reviews.id', '=', 'reviewId')
        .on('authorId', '!=', user.id)
        .on(OPEN_TO_MODERATORS),
    )
    .select(['suspensions.id', 'displayName', 'reviews.id as reviewId', 'reason'])
    .select('suspensions.createdAt');
  return newestFirst(query, { table: 'suspensions', size: SUSPENSIONS_PER_PAGE, cursor });
};
