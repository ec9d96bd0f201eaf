import { LONGEST_LIST, notFound, Refusal, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { accountFacts, historyOf } from './case-parts';
import { listedReviews } from './listed-reviews';

/** A review's author, or the sender of one of its reports. Moderators have no other way to an account. */
export async function findAccount(
  db: Db,
  moderatorId: string,
  reviewId: string,
  reportId?: string,
) {
  const { authorId, own } = await db
    .selectFrom('reviews')
    .select(['authorId', isSamePerson('authorId', moderatorId).as('own')])
    .where('id', '=', reviewId)
    .where(OPEN_TO_MODERATORS)
    .executeTakeFirstOrThrow(notFound);
  if (own) throw new Refusal('own_review');
  if (!reportId) return authorId;

  const report = await db
    .selectFrom('reports')
    .select('reporterId')
    .where((eb) => eb.and({ subjectId: reviewId, id: reportId }))
    .executeTakeFirst();
  if (!report?.reporterId) throw notFound();
  return report.reporterId;
}

export const getAccountView: Handler<'getAccountView'> = async (
  services,
  { id, reportId },
  caller,
) => {
  const { db } = services;
  const now = services.now();
  const actorId = caller.user.id;
  const userId = await findAccount(db, actorId, id, reportId);
  await logEvent(db, subjectOf('review', id), { action: 'view_account', actorId, createdAt: now });

  const [account, reviews, reports] = await Promise.all([
    db
      .selectFrom('users')
      .select(['displayName', ...accountFacts(now)])
      .select(historyOf(db, id, { ...caller, now }).as('history'))
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(notFound),
    listedReviews(db, now)
      .where(isSamePerson('authorId', userId))
      .orderBy('publishedAt', 'desc')
      .execute(),
    db
      .selectFrom('reports')
      .innerJoin('reviews', 'reviews.id', 'subjectId')
      .select(['reports.id', 'reason', 'reports.status', 'reports.createdAt'])
      .select(['reviews.id as reviewId', 'title'])
      .where(isSamePerson('reporterId', userId))
      .where('source', '=', 'user')
      .where(OPEN_TO_MODERATORS)
      // Nobody learns who reported their own review.
      .where((eb) => eb.not(isSamePerson('authorId', actorId)))
      .orderBy('reports.createdAt', 'desc')
      .limit(LONGEST_LIST)
      .execute(),
  ]);
  return { ...account, reviews, reports };
};
