import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  DAY,
  ISTANBUL_OFFSET,
  RATING_NAMES,
  rentsForReaders,
  type PublicAnswer,
} from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader, Tables } from '../../infra/database/tables';
import type { PhotoLinks, StoredPhoto } from '../../infra/photo-links';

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

const ANSWERS = sql<PublicAnswer[]>`coalesce((
  select json_agg(json_build_object(
    'id', id, 'role', role, 'text', text, 'writtenAt', ${dayOf('writtenAt')}) order by written_at)
  from answers where review_id = reviews.id and status = 'published'), '[]')`;

/**
 * Compares years, which readers know anyway: months would let an owner narrow down a tenancy's end.
 * Of several owners the earliest counts, so that taking on a partner disowns nothing.
 */
const PREVIOUS_OWNER = sql<boolean>`(date_part('year', tenancy_end) < (
  select min(coalesce(owned_since, 0)) from claims where place_id = reviews.place_id and accepted)) is true`;

/** A statement of its own, since few reviews need it and even an unused subquery slows a page. */
const readOwnersSides = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('reviews')
    .select(['id', ANSWERS.as('answers'), PREVIOUS_OWNER.as('previousOwner')])
    .where(sql<boolean>`id = any(${ids}::uuid[])`),
);

/** Votes first, then the day that readers see. Spelled as in the index `reviews_most_helpful`. */
export const HELPFUL_RANK = sql<number>`helpful_count * 100000::bigint + (reviews.newest_rank + ${sql.lit(ISTANBUL_OFFSET)}) / ${sql.lit(DAY)}`;

/** The reviews that readers get, for a query that has their `places`. Pass the rows through `forReaders`. */
export const publicReviews = (db: Reader) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select(REVIEW_COLUMNS)
    .select([
      PHOTOS,
      sql<boolean>`answered or places.claimed`.as('hasOwnersSide'),
      'users.displayName',
      sql<number>`date_part('year', tenancy_start)`.as('tenancyStartYear'),
      sql<number | null>`date_part('year', tenancy_end)`.as('tenancyEndYear'),
      dayOf<string>('publishedAt').as('createdAt'),
      dayOf<string | null>('editedAt').as('editedAt'),
    ])
    .where(sql<boolean>`counted`);

type Row = Parameters<typeof rentsForReaders>[0] & {
  id: string;
  photos: StoredPhoto[];
  hasOwnersSide: boolean;
};

/** Turns exact rents into bands and photos into links, and adds the owners' side. */
export async function forReaders<Review extends Row>(
  db: Reader,
  reviews: Review[],
  links: PhotoLinks,
) {
  const ids = reviews.filter(({ hasOwnersSide }) => hasOwnersSide).map(({ id }) => id);
  const sides = ids.length > 0 ? await readOwnersSides(db, { ids }) : [];
  return reviews.map((review) => {
    const { answers = [], previousOwner = false } = sides.find(({ id }) => id === review.id) ?? {};
    const shown = Object.assign(review, rentsForReaders(review), { answers, previousOwner });
    return links.review(shown, 'reader');
  });
}
