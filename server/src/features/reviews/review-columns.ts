import { RATING_NAMES } from '@rental/domain';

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
    'verified',
    'helpfulCount',
  ] as const
).map((column) => `reviews.${column}` as const);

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
