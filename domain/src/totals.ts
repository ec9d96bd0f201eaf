import type { Currency } from './amount';
import type { Facts } from './facts';
import { groupBy } from './group-by';
import { RATING_NAMES, type RatingName } from './rating';
import { middleOfBand, type Rent } from './rent-band';
import type { StarSums, Tally } from './tally';

const FEWEST_FOR_MEDIAN = 5;

/** What some reviews add up to. The totals of a whole are the sum of those of its parts. */
export interface Totals extends StarSums {
  answers: Tally;
  /** By currency, year and the middle of the band, as in `TRY 2026 21500`. */
  rents: Tally;
}

export const STAR_SUMS = ['reviews', ...RATING_NAMES] as const;
export const TOTALS = [...STAR_SUMS, 'answers', 'rents'] as const;

export function addTallies(tallies: Tally[]): Tally {
  const sums = new Map<string, number>();
  for (const tally of tallies)
    for (const name in tally) sums.set(name, (sums.get(name) ?? 0) + (tally[name] ?? 0));
  return Object.fromEntries(sums);
}

export function addTotals(parts: Totals[]): Totals {
  const sums = STAR_SUMS.map((name) => [name, parts.reduce((sum, part) => sum + part[name], 0)]);
  return {
    answers: addTallies(parts.map(({ answers }) => answers)),
    rents: addTallies(parts.map(({ rents }) => rents)),
    ...(Object.fromEntries(sums) as StarSums),
  };
}

type Review = Record<RatingName, number> & Rent & { facts: Facts };

function totalsOfOne(review: Review): Totals {
  const { facts, rent, currency, rentYear } = review;
  const chosen = Object.entries(facts).flatMap(([fact, answer]) =>
    typeof answer === 'string' ? `${fact}.${answer}` : [],
  );
  return {
    reviews: 1,
    answers: Object.fromEntries(chosen.map((name) => [name, 1])),
    rents: rent ? { [`${currency} ${rentYear} ${middleOfBand(rent)}`]: 1 } : {},
    ...review,
  };
}

export const totalsOf = (reviews: Review[]): Totals => addTotals(reviews.map(totalsOfOne));

export interface MedianRent {
  currency: Currency;
  year: number;
  median: number;
  count: number;
}

export const bandsOf = (rents: Tally) =>
  Object.entries(rents).map(([name, count]) => {
    const [currency, year, amount] = name.split(' ') as [Currency, string, string];
    return { name, currency, year: Number(year), amount: Number(amount), count };
  });

export function medianOf(bands: { amount: number; count: number }[]) {
  const ascending = [...bands].sort((a, b) => a.amount - b.amount);
  const count = ascending.reduce((sum, band) => sum + band.count, 0);
  const amountAt = (index: number) =>
    ascending.find((band) => (index -= band.count) < 0)?.amount ?? 0;
  return { median: (amountAt((count - 1) >> 1) + amountAt(count >> 1)) / 2, count };
}

/** For each currency and year with enough rents, in that order. */
export const medianRentsOf = (rents: Tally): MedianRent[] =>
  [...groupBy(bandsOf(rents), ({ currency, year }) => currency + year).values()]
    .map((bands) => ({ currency: bands[0].currency, year: bands[0].year, ...medianOf(bands) }))
    .filter(({ count }) => count >= FEWEST_FOR_MEDIAN)
    .sort((a, b) => a.currency.localeCompare(b.currency) || a.year - b.year);
