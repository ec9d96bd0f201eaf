import { sql } from 'kysely';
import { notFound, Refusal, reviewDecisionsFor, REVIEWS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, toPage } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import type { PhotoLinks } from '../../infra/photo-links';
import { isSamePerson } from '../accounts/people';
import { versionOf } from '../cases/cases';
import { openReportsOn } from '../cases/reports';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { survivorOf } from '../places/place-queries';
import { lockReview } from '../reviews/lock-review';
import { PHOTOS, REVIEW_COLUMNS } from '../places/public-reviews';
import { PROOF_STATE, toInsiderView } from '../reviews/review-columns';

export const moderatorReviews = (db: Db, moderatorId: string) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select(REVIEW_COLUMNS)
    .select([
      'users.displayName',
      'tenancyStart',
      'tenancyEnd',
      'status',
      'removalReason',
      'final',
      'revision',
      versionOf('reviews.id').as('version'),
      'reviews.createdAt',
      'editedAt',
      PHOTOS,
      PROOF_STATE,
      isSamePerson('authorId', moderatorId).as('own'),
      ...openReportsOn('reviews.id'),
    ])
    .where(OPEN_TO_MODERATORS);

type Row = Awaited<ReturnType<ReturnType<typeof moderatorReviews>['execute']>>[number];

export const toModeratorReview = <Review extends Row>(review: Review, links: PhotoLinks) => ({
  ...toInsiderView(review, links),
  actions: reviewDecisionsFor(review),
});

export async function lockReviewToModerate(trx: Db, id: string, moderatorId: string) {
  const review = await lockReview(trx, id);
  const seen = await moderatorReviews(trx, moderatorId)
    .where('reviews.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (seen.own) throw new Refusal('own_review');
  return { ...review, version: seen.version, actions: reviewDecisionsFor(seen) };
}

export const listReviewsToModerate: Handler<'listReviewsToModerate'> = async (
  { db },
  { id, cursor },
  { user, links },
) => {
  const last = readCursor(cursor);
  let query = moderatorReviews(db, user.id)
    .select(sql<number>`newest_rank`.as('rank'))
    .where('placeId', '=', survivorOf(db, id));
  if (last)
    query = query.where(sql<boolean>`(newest_rank, reviews.id) < (${last.rank}, ${last.id})`);
  const rows = await query
    .orderBy('rank', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(pageLimit(REVIEWS_PER_PAGE))
    .execute();
  return toPage(
    rows.map((row) => toModeratorReview(row, links)),
    REVIEWS_PER_PAGE,
  );
};
