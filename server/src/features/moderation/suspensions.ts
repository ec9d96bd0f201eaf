import { sql } from 'kysely';
import {
  FORMER_USER_NAME,
  invalidField,
  notFound,
  Refusal,
  subjectOf,
  SUSPENSIONS_PER_PAGE,
  type Api,
  type InputOf,
  type ReasonCode,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { accountsOf, hasOnlyAccount, isSamePerson, personOf } from '../accounts/people';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { notify } from '../notifications/notify';
import { lockReview } from '../reviews/lock-review';
import type { Viewer } from './case-parts';
import { decision, madeBy } from './decision';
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

/** The purge of a person's last account leaves that they are suspended, but not why or since when. */
export async function forgetWhySuspended(db: Db, userId: string, now: Date) {
  await db
    .updateTable('suspensions')
    .set({ reason: 'earlier_account' satisfies ReasonCode, reviewId: null, createdAt: now })
    .where(hasOnlyAccount(userId))
    .execute();
}

async function findSuspect(db: Db, input: InputOf<Api['suspendAccount']>, { user }: Viewer) {
  const subjectId = input.reviewId ?? input.subjectId;
  if (!subjectId) throw invalidField('reviewId', 'required');
  const { userId, subject } = await findAccount(db, user.id, subjectId, input.reportId);
  return { userId, subject, reviewId: subject.subjectType === 'review' ? subjectId : null };
}

export const suspendAccount = decision<'suspendAccount'>({
  async apply(trx, input, viewer) {
    const { reportId, removeReviews, reason, note } = input;
    const { userId, subject, reviewId } = await findSuspect(trx, input, viewer);
    const sanction = { reason, note, ...madeBy(viewer) };
    if (removeReviews)
      await removeAll(trx, await lockAllBy(trx, [userId], [subject.subjectId]), sanction);
    else if (reviewId) await lockReview(trx, reviewId);

    const isNew = await suspend(trx, userId, reviewId, sanction);
    if (!isNew && !removeReviews) throw new Refusal('stale_version');
    const alone = reportId ? 'suspend_reporter' : 'suspend_author';
    const action = removeReviews ? 'suspend_and_remove' : alone;
    await logEvent(trx, subject, { ...sanction, action });
  },
  async answer(db, input, viewer) {
    const { userId, reviewId } = await findSuspect(db, input, viewer);
    return db
      .selectFrom('suspensions')
      .select((eb) => ['id', 'reason', 'createdAt', DISPLAY_NAME, eb.val(reviewId).as('reviewId')])
      .where('personId', '=', personOf(userId))
      .executeTakeFirstOrThrow(() => new Refusal('stale_version'));
  },
});

export const reinstateAccount = decision<'reinstateAccount'>({
  async apply(trx, { id }, viewer) {
    const { personId, reviewId } = await trx
      .deleteFrom('suspensions')
      .where('id', '=', id)
      .returning(['personId', 'reviewId'])
      .executeTakeFirstOrThrow(notFound);
    if (personId === viewer.user.personId) throw new Refusal('account_suspended');
    const event = { action: 'reinstate', ...madeBy(viewer) } as const;
    await logEvent(trx, reviewId === null ? null : subjectOf('review', reviewId), event);
    await notify(trx, await accountsOf(trx, personId), null, event);
  },
  answer: () => Promise.resolve(),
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
