import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import { survivorOf } from '../places/place-queries';

export const getMyMarks: Handler<'getMyMarks'> = ({ db }, { id }, { user }) => {
  const mine = (table: 'helpfulVotes' | 'hiddenReviews') =>
    sql`${sql.table(table)} where review_id = reviews.id and user_id = ${user.id}`;
  const myReports = sql`reports where subject_id = reviews.id and reporter_id = ${user.id}
    and source = 'user' and (status = 'open' or revision = reviews.revision)`;
  // Counts rather than `exists`, which Postgres may answer by hashing all of a user's rows.
  const reviewsWith = (rows: typeof myReports) =>
    sql<string[]>`coalesce(
      json_agg(id) filter (where counted and (select count(*) from ${rows}) > 0), '[]')`;

  return db
    .selectFrom('reviews')
    .select([
      reviewsWith(mine('helpfulVotes')).as('voted'),
      reviewsWith(mine('hiddenReviews')).as('hidden'),
      reviewsWith(myReports).as('reported'),
      sql<string | null>`min(id::text) filter (where author_id = ${user.id} and not superseded)`.as(
        'ownReviewId',
      ),
    ])
    .where('placeId', '=', survivorOf(db, id))
    .executeTakeFirstOrThrow();
};
