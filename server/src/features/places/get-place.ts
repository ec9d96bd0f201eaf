import { sql, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { notFound, REVIEWS_PER_PAGE, type Api, type InputOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { hiddenLimit, pageLimit, toPage, type Position } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import { sealedCursors } from '../../infra/database/sealed-cursors';
import type { PhotoLinks, StoredPhoto } from '../../infra/photo-links';
import type { ReadServices } from '../../infra/services';
import { STORED_CARD, readablePlace } from './place-queries';
import { forReaders, HELPFUL_RANK, publicReviews } from './public-reviews';

/** Null for the many places without a photo, which so cost no further lookup. */
const PHOTO_STRIP = sql<(StoredPhoto & { reviewId: string })[] | null>`
  case when photo_id is not null
  then (select summary -> 'photos' from place_totals where place_id = places.id) end`.as('photos');

/** Spelled as in the index `reviews_hidden`. */
const UNDER_REVIEW = sql<number>`(select count(*) from reviews
  where place_id = places.id and status = 'hidden' and not superseded)`.as('underReviewCount');

type Criteria = { placeId: string; verified?: string } & Partial<Position>;

/** A place with one page of its reviews, in one round trip. */
const placeWithReviewsBy = (rank: Expression<number>) =>
  prepare((db, given: Slots<Criteria>) => {
    let page = publicReviews(db)
      .select(sql<number>`${rank}`.as('rank'))
      .where('reviews.placeId', '=', sql.ref<string>('places.id'))
      .orderBy('rank', 'desc')
      .orderBy('reviews.id', 'desc')
      .limit(hiddenLimit(pageLimit(REVIEWS_PER_PAGE)));
    if (given.verified) page = page.where(sql<boolean>`verified`);
    if (given.id)
      page = page.where(sql<boolean>`(${rank}, reviews.id) < (${given.rank}::bigint, ${given.id})`);
    return readablePlace(db, given.placeId)
      .select(STORED_CARD)
      .select([PHOTO_STRIP, UNDER_REVIEW, jsonArrayFrom(page).as('reviews')]);
  });

const SORTS = {
  newest: placeWithReviewsBy(sql.ref('reviews.newestRank')),
  helpful: placeWithReviewsBy(HELPFUL_RANK),
};

async function readPlace(
  { db, secret }: ReadServices,
  links: PhotoLinks,
  { id, sort = 'newest', verified, cursor }: InputOf<Api['listPlaceReviews']>,
) {
  const cursors = sealedCursors(secret);
  const [place] = await SORTS[sort](db, { placeId: id, verified, ...cursors.read(cursor) });
  if (!place) throw notFound();
  return {
    ...links.card(place),
    underReviewCount: place.underReviewCount,
    photos: place.photos?.map((photo) => links.photo(photo, 'reader')) ?? [],
    reviews: toPage(await forReaders(db, place.reviews, links), REVIEWS_PER_PAGE, cursors.write),
  };
}

export const getPlace: Handler<'getPlace'> = (services, input, { links }) =>
  readPlace(services, links, input);

export const listPlaceReviews: Handler<'listPlaceReviews'> = async (services, input, { links }) =>
  (await readPlace(services, links, input)).reviews;
