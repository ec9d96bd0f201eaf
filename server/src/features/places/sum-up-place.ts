import {
  AMOUNT_FACTS,
  answersOf,
  averagesOf,
  bandOf,
  bandsOf,
  currentMonth,
  factCountsOf,
  factOf,
  highlightsOf,
  moneyOfBand,
  PHOTOS_IN_STRIP,
  quoteOf,
  rentedBuildingOf,
  rentsForReaders,
  rentsOf,
  sizeOf,
  STARS,
  starSumsOf,
  writeTally,
  yearOf,
  type Money,
} from '@rental/domain';
import { cardOf, type CardPlace } from './card';
import type { CountedReview } from './counted-reviews';

/** A current tenant's figures are later than those of anyone who left in the same year. */
const endOf = ({ tenancyEnd, rentYear, publishedAt }: CountedReview) =>
  tenancyEnd ?? `${rentYear ?? yearOf(currentMonth(new Date(publishedAt)))}-12-31`;

const startOf = ({ tenancyStart }: CountedReview) => tenancyStart;

/** The amounts of the latest of some tenancies, as readers get them. */
function latestOf([newest, ...others]: CountedReview[], dayOf: typeof endOf) {
  if (!newest) return undefined;
  const last = others.reduce((a, b) => (dayOf(b) > dayOf(a) ? b : a), newest);
  return { year: yearOf(dayOf(last)), ...rentsForReaders(last) };
}

/** Of each kind of amount, the one from the latest tenancy, whoever posted last. */
function latestAmounts(reviews: CountedReview[]) {
  const paying = reviews.filter(({ rent }) => rent);
  const last = latestOf(paying, endOf);
  return {
    rent: last?.rentBand ? { ...moneyOfBand(last.rentBand), year: last.year } : null,
    amounts: AMOUNT_FACTS.flatMap((fact) => {
      const telling = reviews.filter(({ facts }) => facts[fact]);
      const latest = latestOf(telling, factOf(fact).atStart ? startOf : endOf);
      return latest ? { fact, year: latest.year, ...(latest.facts[fact] as Money) } : [];
    }),
  };
}

/** All that is stored about a place's published reviews: its own columns, and its row of totals. */
export function sumUpPlace(place: CardPlace, reviews: CountedReview[]) {
  const starSums = starSumsOf(reviews);
  const answers = answersOf(reviews);
  const summary = {
    histogram: STARS.map((stars) => reviews.filter(({ overall }) => overall === stars).length),
    verifiedCount: reviews.filter(({ verified }) => verified).length,
    facts: factCountsOf(answers, place.type),
    photos: reviews
      .flatMap(({ id, photos }) => photos.map((photo) => ({ ...photo, reviewId: id })))
      .slice(0, PHOTOS_IN_STRIP),
    ...latestAmounts(reviews),
  };
  const { rent } = summary;
  const scores = { reviewCount: reviews.length, ...averagesOf(starSums) };
  const size = sizeOf(answers, place.type);
  const rents = rentsOf(reviews, size);
  const card = cardOf({
    quote: quoteOf(reviews),
    facts: highlightsOf(answers, place.type),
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
    totals: {
      placeId: place.id,
      summary,
      answers: writeTally(answers),
      rents: writeTally(rents),
      rentedBuildings: rentedBuildingOf(bandsOf(rents), place.buildingId),
      ...starSums,
    },
  };
}
