import { FACT_NAMES, factOf, type FactName, type Facts } from './facts';
import { AVERAGE_OF, RATING_NAMES, type RatingName } from './rating';

/** Counts by name. Those of single reviews add up to a place's, a building's or a district's. */
export type Tally = Record<string, number>;

export const FEWEST_FOR_MEDIAN = 5;
const FEWEST_FOR_SETTLED_SCORE = 3;

export const isEarlyScore = (reviewCount: number): boolean =>
  reviewCount < FEWEST_FOR_SETTLED_SCORE;

/** Adds `more` into `total`, or with a sign of -1 takes it out. */
export function addTally(total: Tally, more: Tally, sign = 1): Tally {
  for (const name in more) {
    total[name] = (total[name] ?? 0) + sign * (more[name] ?? 0);
    if (total[name] === 0) delete total[name];
  }
  return total;
}

export type TalliedReview = Record<RatingName, number> & { facts: Facts };

export function tallyOf(reviews: TalliedReview[]): Tally {
  const tally: Tally = { reviews: reviews.length };
  const add = (name: string, amount: number) => (tally[name] = (tally[name] ?? 0) + amount);
  for (const review of reviews) {
    for (const name of RATING_NAMES) add(name, review[name]);
    for (const [fact, answer] of Object.entries(review.facts)) {
      if (typeof answer === 'string') add(`${fact}.${answer}`, 1);
    }
  }
  return tally;
}

export type Averages = Record<(typeof AVERAGE_OF)[RatingName], number | null>;

/** Exact means rounded half up, which multiplying before dividing keeps exact. */
export const averagesOf = ({ reviews, ...sums }: Tally) =>
  Object.fromEntries(
    RATING_NAMES.map((name) => [
      AVERAGE_OF[name],
      reviews ? Math.round(((sums[name] ?? 0) * 10) / reviews) / 10 : null,
    ]),
  ) as Averages;

export interface FactCount {
  fact: FactName;
  answer: string;
  /** How many gave that answer, of the `total` who answered. */
  count: number;
  total: number;
}

export const factCountsOf = (tally: Tally): FactCount[] =>
  FACT_NAMES.flatMap((fact) => {
    const { answers = [], headline } = factOf(fact);
    const countOf = (answer: string) => tally[`${fact}.${answer}`] ?? 0;
    const total = answers.reduce((sum, answer) => sum + countOf(answer), 0);
    if (total === 0) return [];
    const answer = headline ?? answers.reduce((a, b) => (countOf(b) > countOf(a) ? b : a));
    return { fact, answer, count: countOf(answer), total };
  });

/** For a tally whose names are amounts: how many there are, and their median if there are enough. */
export function medianOf(tally: Tally): { total: number; median: number | null } {
  const amounts = Object.keys(tally)
    .map(Number)
    .sort((a, b) => a - b);
  const total = Object.values(tally).reduce((sum, count) => sum + count, 0);
  function nth(position: number) {
    let seen = 0;
    return amounts.find((amount) => (seen += tally[amount] ?? 0) > position) ?? NaN;
  }
  const middle = (total - 1) / 2;
  return {
    total,
    median:
      total < FEWEST_FOR_MEDIAN ? null : (nth(Math.floor(middle)) + nth(Math.ceil(middle))) / 2,
  };
}
