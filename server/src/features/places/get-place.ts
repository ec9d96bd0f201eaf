import { sql, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  DAY,
  ISTANBUL_OFFSET,
  notFound,
  REVIEWS_PER_PAGE,
  type Api,
  type InputOf,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, toPage, type Position } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import { sealedCursors } from '../../infra/database/sealed-cursors';
import type { PhotoLinks } from '../../infra/photo-links';
import type { ReadServices } from '../../infra/services';
import { STORED_CARD, readablePlace } from './place-queries';
import { publicReviews } from './public-reviews';

type Criteria = { placeId: string; verified?: string } & Partial<Position>;

/** A place with one page of its reviews, in one round trip. */
const placeWithReviewsBy = (rank: Expression<number>) =>
  prepare((db, given: Slots<Criteria>) => {
    let page = publicReviews(db)
      .select(sql<number>`${rank}`.as('rank'))
      .where('reviews.placeId', '=', sql.ref<string>('places.id'))
      .orderBy('rank', 'desc')
      .orderBy('reviews.id', 'desc')
      .limit(pageLimit(REVIEWS_PER_PAGE));
    if (given.verified) page = page.where(sql<boolean>`verified`);
    if (given.id)
      page = page.where(sql<boolean>`(${rank}, reviews.id) < (${given.rank}::bigint, ${given.id})`);
    return readablePlace(db, given.placeId)
      .select(STORED_CARD)
      .select(jsonArrayFrom(page).as('reviews'));
  });

const SORTS = {
  newest: placeWithReviewsBy(sql.ref('reviews.newestRank')),
  // Votes first, then the day that readers see.
  helpful: placeWithReviewsBy(
    sql`helpful_count * 100000::bigint + (reviews.newest_rank + ${sql.lit(ISTANBUL_OFFSET)}) / ${sql.lit(DAY)}`,
  ),
};

async function readPlace(
  { db, secret }: ReadServices,
  links: PhotoLinks,
  { id, sort = 'newest', verified, cursor }: InputOf<Api['listPlaceReviews']>,
) {
  const cursors = sealedCursors(secret);
  const [place] = await SORTS[sort](db, { placeId: id, verified, ...cursors.read(cursor) });
  if (!place) throw notFound();
  const reviews = place.reviews.map((review) => links.review(review, 'reader'));
  return { ...links.card(place), reviews: toPage(reviews, REVIEWS_PER_PAGE, cursors.write) };
}

export const getPlace: Handler<'getPlace'> = (services, input, { links }) =>
  readPlace(services, links, input);

export const listPlaceReviews: Handler<'listPlaceReviews'> = async (services, input, { links }) =>
  (await readPlace(services, links, input)).reviews;
