import {
  AMOUNT_FACTS,
  averagesOf,
  bandOf,
  currentMonth,
  factCountsOf,
  factOf,
  highlightsOf,
  PHOTOS_IN_STRIP,
  quoteOf,
  rentsForReaders,
  sizeOf,
  STARS,
  totalsOf,
  yearOf,
  type Money,
} from '@rental/domain';
import { cardOf, type CardPlace } from './card';
import type { CountedReview } from './counted-reviews';

/** Of each kind of amount, the one from the latest tenancy, whoever posted last. */
function latestAmounts(reviews: CountedReview[]) {
  const tenancies = reviews.map((review) => {
    const { currency, rentYear, tenancyStart, tenancyEnd, publishedAt } = review;
    // A current tenant's figures are later than those of anyone who left in the same year.
    const year = rentYear ?? yearOf(currentMonth(new Date(publishedAt)));
    const end = tenancyEnd ?? `${year}-12-31`;
    return { currency, start: tenancyStart, end, ...rentsForReaders(review) };
  });
  function latest(
    when: 'start' | 'end',
    moneyOf: (tenancy: (typeof tenancies)[number]) => unknown,
  ) {
    const [last] = tenancies.filter(moneyOf).sort((a, b) => b[when].localeCompare(a[when]));
    return last && { year: yearOf(last[when]), ...(moneyOf(last) as Money) };
  }
  return {
    rent: latest('end', ({ rent, currency }) => rent && { amount: rent, currency }) ?? null,
    amounts: AMOUNT_FACTS.flatMap((fact) => {
      const amount = latest(factOf(fact).atStart ? 'start' : 'end', ({ facts }) => facts[fact]);
      return amount ? { fact, ...amount } : [];
    }),
  };
}

/** All that is stored about a place's published reviews: its own columns, and its row of totals. */
export function sumUpPlace(place: CardPlace, reviews: CountedReview[]) {
  const totals = totalsOf(reviews);
  const summary = {
    histogram: STARS.map((stars) => reviews.filter(({ overall }) => overall === stars).length),
    verifiedCount: reviews.filter(({ verified }) => verified).length,
    facts: factCountsOf(totals.answers, place.type),
    photos: reviews
      .flatMap(({ id, photos }) => photos.map((photo) => ({ ...photo, reviewId: id })))
      .slice(0, PHOTOS_IN_STRIP),
    ...latestAmounts(reviews),
  };
  const { rent } = summary;
  const scores = { reviewCount: reviews.length, ...averagesOf(totals) };
  const size = sizeOf(totals.answers, place.type);
  const card = cardOf({
    quote: quoteOf(reviews),
    facts: highlightsOf(totals.answers, place.type),
    size,
    rentBand: rent && { currency: rent.currency, year: rent.year, ...bandOf(rent.amount) },
    verified: summary.verifiedCount > 0,
    ...place,
    ...scores,
  });
  return {
    columns: {
      id: place.id,
      photoId: summary.photos[0]?.id ?? null,
      buildingId: place.buildingId,
      lastReviewedAt: reviews[0]?.publishedAt ?? null,
      size,
      card,
      ...scores,
    },
    totals: { placeId: place.id, summary, ...totals },
  };
}
