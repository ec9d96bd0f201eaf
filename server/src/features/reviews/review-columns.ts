import { expressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { RATING_NAMES } from '@rental/domain';
import type { Tables } from '../../infra/database/tables';
import type { PhotoLinks, StoredPhoto } from '../../infra/photo-links';
import { ADDRESS_COLUMNS } from '../places/place-queries';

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

const ofReview = expressionBuilder<Tables, 'reviews'>();

/** Pass the row through `links.review`, which adds the URLs. */
export const PHOTOS = jsonArrayFrom(
  ofReview
    .selectFrom('photos')
    .select(['photos.id', 'width', 'height'])
    .whereRef('photos.reviewId', '=', 'reviews.id')
    .orderBy('order'),
).as('photos');

export const PLACE = jsonObjectFrom(
  ofReview
    .selectFrom('places')
    .select(ADDRESS_COLUMNS)
    .whereRef('places.id', '=', 'reviews.placeId'),
)
  .$notNull()
  .as('place');

export const PROOF_STATE = jsonObjectFrom(
  ofReview
    .selectFrom('proofDocuments as proof')
    .select(['proof.id', 'proof.status', 'reason', 'sizeBytes', 'submittedAt', 'decidedAt'])
    .whereRef('proof.reviewId', '=', 'reviews.id'),
).as('proof');

interface Tenancy {
  tenancyStart: string;
  tenancyEnd: string | null;
}

const convertTenancy =
  (convert: (value: string) => string) =>
  <Review extends Tenancy>(review: Review): Review => ({
    ...review,
    tenancyStart: convert(review.tenancyStart),
    tenancyEnd: review.tenancyEnd && convert(review.tenancyEnd),
  });

/** A month is stored as its first day. */
export const withTenancyDates = convertTenancy((month) => `${month}-01`);
export const withTenancyMonths = convertTenancy((date) => date.slice(0, 7));

/** For its author or a moderator: with months, and photo links that work in any status. */
export const toInsiderView = <Review extends Tenancy & { photos: StoredPhoto[] }>(
  review: Review,
  links: PhotoLinks,
) => links.review(withTenancyMonths(review), 'insider');
