import type { Currency } from './amount';
import type { Facts, Size } from './facts';
import { groupBy } from './group-by';
import { RATING_NAMES, type RatingName } from './rating';
import { middleOfBand, type Rent } from './rent-band';
import { tallyOf, type StarSums, type Tally, type TallyText } from './tally';

const FEWEST_FOR_MEDIAN = 5;

/** What some reviews add up to. A whole has the sums of its parts' numbers, and their texts joined. */
export interface Totals extends StarSums {
  answers: TallyText;
  rents: TallyText;
  /** See `rentedBuildingOf`. */
  rentedBuildings: string;
}

export const STAR_SUMS = ['reviews', ...RATING_NAMES] as const;

export function starSumsOf(reviews: Record<RatingName, number>[]) {
  const sums = { reviews: reviews.length } as StarSums;
  for (const name of RATING_NAMES) sums[name] = reviews.reduce((sum, each) => sum + each[name], 0);
  return sums;
}

export const answersOf = (reviews: { facts: Facts }[]): Tally =>
  tallyOf(reviews, ({ facts }) =>
    Object.entries<unknown>(facts)
      .filter(([, answer]) => typeof answer === 'string')
      .map((entry) => entry.join('.')),
  );

/** By the place's size, the currency, the year and the middle of the band: `2+1 TRY 2026 21500`. */
export const rentsOf = (reviews: Rent[], size: Size | null): Tally =>
  tallyOf(reviews, ({ rent, currency, rentYear }) =>
    rent ? [`${size ?? '?'} ${currency} ${rentYear} ${middleOfBand(rent)}`] : [],
  );

export const bandsOf = (rents: Tally) =>
  [...rents].map(([name, count]) => {
    const [size, currency, year, amount] = name.split(' ') as [Size | '?', Currency, ...string[]];
    return { size, currency, year: Number(year), amount: Number(amount), count };
  });

export type RentBands = ReturnType<typeof bandsOf>;

export interface MedianRent {
  currency: Currency;
  year: number;
  median: number;
  count: number;
}

export function medianOf(bands: { amount: number; count: number }[]) {
  const ascending = [...bands].sort((a, b) => a.amount - b.amount);
  const count = ascending.reduce((sum, band) => sum + band.count, 0);
  const amountAt = (index: number) =>
    ascending.find((band) => (index -= band.count) < 0)?.amount ?? 0;
  return { median: (amountAt((count - 1) >> 1) + amountAt(count >> 1)) / 2, count };
}

/** For each currency and year with enough rents, in that order. */
export const medianRentsOf = (rents: RentBands): MedianRent[] =>
  [...groupBy(rents, ({ currency, year }) => currency + year).values()]
    .map((bands) => ({ currency: bands[0].currency, year: bands[0].year, ...medianOf(bands) }))
    .filter(({ count }) => count >= FEWEST_FOR_MEDIAN)
    .sort((a, b) => a.currency.localeCompare(b.currency) || a.year - b.year);
