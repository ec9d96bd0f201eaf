import { LONGEST_LIST, notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { isSamePerson } from '../accounts/people';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { accountFacts, historyOf } from './case-parts';
import { findAccount } from './find-account';
import { listedReviews } from './listed-reviews';

export const getAccountView: Handler<'getAccountView'> = async (
  services,
  { id, reportId },
  caller,
) => {
  const { db } = services;
  const now = services.now();
  const actorId = caller.user.id;
  const { userId, subject } = await findAccount(db, actorId, id, reportId);
  await logEvent(db, subject, { action: 'view_account', actorId, createdAt: now });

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
      .limit(LONGEST_LIST)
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
