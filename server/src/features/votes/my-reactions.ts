import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import { isSamePerson } from '../accounts/people';
import { rulesOutAnother } from '../cases/reports';
import { claimToAnswerWith } from '../places/claims-on';
import { survivorOf } from '../places/place-queries';
import { obstacleToReviewing } from '../reviews/earlier-reviews';

export const getMyMarks: Handler<'getMyMarks'> = ({ db, now }, { id }, { user }) => {
  const myVotes = sql`helpful_votes where review_id = reviews.id and ${isSamePerson('userId', user.id)}`;
  const hiddenByMe = sql`hidden_reviews where review_id = reviews.id and user_id = ${user.id}`;
  const myReports = sql`reports where subject_id = reviews.id
    and ${rulesOutAnother(user.id, 'user', sql.ref('reviews.revision'))}`;
  // Counts rather than `exists`, which Postgres may answer by hashing all of a user's rows.
  const reviewsWith = (rows: typeof myReports) =>
    sql<string[]>`coalesce(
      json_agg(id) filter (where counted and (select count(*) from ${rows}) > 0), '[]')`;

  return db
    .selectFrom('reviews')
    .select([
      reviewsWith(myVotes).as('voted'),
      reviewsWith(hiddenByMe).as('hidden'),
      reviewsWith(myReports).as('reported'),
      sql<string | null>`min(id::text) filter (where author_id = ${user.id} and not superseded)`.as(
        'ownReviewId',
      ),
      obstacleToReviewing(user.id, survivorOf(db, id), now()).as('obstacle'),
      claimToAnswerWith(db, user.id, survivorOf(db, id)).select('role').as('answersAs'),
    ])
    .where('placeId', '=', survivorOf(db, id))
    .executeTakeFirstOrThrow();
};
