import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { notFound, REVIEWS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, timeRank, toPage } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import type { PhotoLinks } from '../../infra/photo-links';
import { CARD_COLUMNS, readablePlace } from '../places/place-queries';
import { PHOTOS, REVIEW_COLUMNS } from './review-columns';

const publicReviews = (db: Db) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select(REVIEW_COLUMNS)
    .select([
      PHOTOS,
      'users.displayName',
      sql<number>`date_part('year', tenancy_start)`.as('tenancyStartYear'),
      sql<number | null>`date_part('year', tenancy_end)`.as('tenancyEndYear'),
      sql<string>`date_trunc('day', published_at)`.as('createdAt'),
      sql<string | null>`date_trunc('day', edited_at)`.as('editedAt'),
    ])
    .where(sql<boolean>`counted`);

const findPlaceWithReviews = prepare(
  (db, { placeId, lastAt, lastId }: Slots<{ placeId: string; lastAt?: Date; lastId?: string }>) => {
    let page = publicReviews(db)
      .select(timeRank('publishedAt'))
      .where('reviews.placeId', '=', sql.ref<string>('places.id'))
      .orderBy('publishedAt', 'desc')
      .orderBy('reviews.id', 'desc')
      .limit(pageLimit(REVIEWS_PER_PAGE));
    if (lastId)
      page = page.where(sql<boolean>`(published_at, reviews.id) < (${lastAt}, ${lastId})`);
    return readablePlace(db, placeId)
      .select(CARD_COLUMNS)
      .select(jsonArrayFrom(page).as('reviews'));
  },
);

async function readPlace(db: Db, links: PhotoLinks, placeId: string, cursor?: string) {
  const last = readCursor(cursor);
  const [place] = await findPlaceWithReviews(db, {
    placeId,
    lastAt: last && new Date(last.rank),
    lastId: last?.id,
  });
  if (!place) throw notFound();
  const reviews = place.reviews.map((review) => links.review(review, 'reader'));
  return { ...links.card(place), reviews: toPage(reviews, REVIEWS_PER_PAGE) };
}

export const getPlace: Handler<'getPlace'> = ({ db }, { id }, { links }) =>
  readPlace(db, links, id);

export const listPlaceReviews: Handler<'listPlaceReviews'> = async (
  { db },
  { id, cursor },
  { links },
) => (await readPlace(db, links, id, cursor)).reviews;
