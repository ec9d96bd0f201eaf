import { notFound, Refusal, SUSPENSIONS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { logEvent } from '../reviews/events';
import { lockReviewToModerate, OPEN_TO_MODERATORS } from './moderator-reviews';

const setSuspendedAt = (trx: Db, userId: string, suspendedAt: Date | null) =>
  trx
    .updateTable('users')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .returning('displayName')
    .executeTakeFirstOrThrow(notFound);

async function reporterOf(trx: Db, reviewId: string, reportId: string) {
  const report = await trx
    .selectFrom('reports')
    .select('reporterId')
    .where((eb) => eb.and({ reviewId, id: reportId }))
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
    await logEvent(trx, { action, actorId: user.id, reviewId, reason, note, createdAt });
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
    await logEvent(trx, { action: 'reinstate', actorId: user.id, reviewId, createdAt: now() });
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
