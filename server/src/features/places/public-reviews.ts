import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { RATING_NAMES } from '@rental/domain';
import type { Reader, Tables } from '../../infra/database/tables';

/** The columns that every view of a review shows as they are stored. */
export const REVIEW_COLUMNS = (
  [
    'id',
    'placeId',
    ...RATING_NAMES,
    'title',
    'body',
    'rent',
    'currency',
    'rentYear',
    'facts',
    'verified',
    'helpfulCount',
  ] as const
).map((column) => `reviews.${column}` as const);

/** Pass the row through `links.review`, which adds the URLs. */
export const PHOTOS = jsonArrayFrom(
  expressionBuilder<Tables, 'reviews'>()
    .selectFrom('photos')
    .select(['photos.id', 'width', 'height'])
    .whereRef('photos.reviewId', '=', 'reviews.id')
    .orderBy('order'),
).as('photos');

/** A moment's date in İstanbul, without its time. */
const dayOf = <Day>(column: string) =>
  sql<Day>`date_trunc('day', ${sql.ref(column)} + interval '3 hours')`;

/** Reviews as readers get them. */
export const publicReviews = (db: Reader) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select(REVIEW_COLUMNS)
    .select([
      PHOTOS,
      'users.displayName',
      sql<number>`date_part('year', tenancy_start)`.as('tenancyStartYear'),
      sql<number | null>`date_part('year', tenancy_end)`.as('tenancyEndYear'),
      dayOf<string>('publishedAt').as('createdAt'),
      dayOf<string | null>('editedAt').as('editedAt'),
    ])
    .where(sql<boolean>`counted`);
