import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../infra/database/tables';
import type { PhotoLinks, StoredPhoto } from '../../infra/photo-links';
import { ADDRESS_COLUMNS } from '../places/place-queries';

const ofReview = expressionBuilder<Tables, 'reviews'>();

export const PLACE = jsonObjectFrom(
  ofReview
    .selectFrom('places')
    .select(ADDRESS_COLUMNS)
    .whereRef('places.id', '=', 'reviews.placeId'),
)
  .$notNull()
  .as('place');

/** Of the review or claim whose id is in `column`. */
export const proofStateOf = (column: string) =>
  jsonObjectFrom(
    ofReview
      .selectFrom('proofDocuments as proof')
      .select(['proof.id', 'proof.status', 'reason', 'sizeBytes', 'submittedAt', 'decidedAt'])
      .where('proof.subjectId', '=', sql.ref<string>(column)),
  );

export const PROOF_STATE = proofStateOf('reviews.id').as('proof');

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
