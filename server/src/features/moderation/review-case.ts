import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { notFound, type ReviewCase } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { APPEAL_COLUMNS } from '../cases/appeals';
import { PLACE } from '../reviews/review-columns';
import { accountFacts, historyOf, reportsOn, type Viewer } from './case-parts';
import { moderatorReviews, toModeratorReview } from './moderator-reviews';
import { readRing } from './ring';

/** When the review was removed, or else when it came into Reports. */
const IN_QUESTION_SINCE = sql<string>`case when reviews.status in ('removed', 'appealed')
  then (select max(created_at) from events where subject_id = reviews.id and action = 'uphold')
  else (select waiting_since from queue_items where subject_id = reviews.id and queue = 'reports') end`;

export async function readReviewCase(
  db: Db,
  reviewId: string,
  viewer: Viewer,
): Promise<ReviewCase> {
  const row = await moderatorReviews(db, viewer.user.id)
    .select([
      PLACE,
      jsonObjectFrom(db.selectNoFrom(accountFacts(viewer.now)))
        .$notNull()
        .as('author'),
      reportsOn(db, reviewId, viewer).as('reports'),
      historyOf(db, reviewId, viewer).as('history'),
      jsonArrayFrom(
        db
          .selectFrom('appeals')
          .select(APPEAL_COLUMNS)
          .where('reviewId', '=', reviewId)
          .orderBy('createdAt', 'desc'),
      ).as('appeals'),
      jsonObjectFrom(
        db
          .selectFrom('reviewRevisions')
          .select(['title', 'body'])
          .where('reviewId', '=', reviewId)
          .where('replacedAt', '>=', IN_QUESTION_SINCE)
          .orderBy('revision')
          .limit(sql.lit(1)),
      ).as('earlierText'),
    ])
    .where('reviews.id', '=', reviewId)
    .executeTakeFirstOrThrow(notFound);

  const review = toModeratorReview(row, viewer.links);
  // An author never sees reporters or notes, not even one who moderates.
  if (review.own) return { ...review, reports: [], history: [], ring: null };
  return { ...review, ring: review.openReports > 0 ? await readRing(db, reviewId, viewer) : null };
}

export const getReviewCase: Handler<'getReviewCase'> = ({ db, now }, { id }, caller) =>
  readReviewCase(db, id, { ...caller, now: now() });
