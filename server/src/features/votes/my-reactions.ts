import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import { isSamePerson } from '../accounts/people';
import { rulesOutAnother } from '../cases/reports';
import { claimToAnswerWith } from '../places/claims-on';
import { survivorOf } from '../places/place-queries';
import { obstacleToReviewing } from '../reviews/earlier-reviews';

export const getMyReactions: Handler<'getMyReactions'> = ({ db, now }, { id }, { user }) => {
  const placeId = survivorOf(db, id);
  // From the reader's own rows, which are few, rather than from a place's thousands of reviews.
  const reviewsIn = (table: string, column: string, mine: unknown, applies = sql`true`) =>
    sql<string[]>`(
      select coalesce(json_agg(distinct ${sql.ref(column)}), '[]') from ${sql.table(table)}
      where ${mine} and (
        select counted and place_id = ${placeId} and ${applies} from reviews where id = ${sql.ref(column)}))`;
  const stillReported = rulesOutAnother(user.id, 'user', sql.ref('reviews.revision'));
  const ownReview = db
    .selectFrom('reviews')
    .select('id')
    .where(sql<boolean>`author_id = ${user.id} and place_id = ${placeId} and not superseded`);

  return db
    .selectNoFrom([
      reviewsIn('helpfulVotes', 'reviewId', isSamePerson('userId', user.id)).as('voted'),
      reviewsIn('hiddenReviews', 'reviewId', sql`user_id = ${user.id}`).as('hidden'),
      reviewsIn('reports', 'subjectId', isSamePerson('reporterId', user.id), stillReported).as(
        'reported',
      ),
      ownReview.as('ownReviewId'),
      obstacleToReviewing(user.id, placeId, now()).as('obstacle'),
      claimToAnswerWith(db, user.id, placeId).select('role').as('answersAs'),
    ])
    .executeTakeFirstOrThrow();
};
