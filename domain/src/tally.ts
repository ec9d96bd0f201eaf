import { factOf, factsFor, type FactName, type Facts } from './facts';
import type { PlaceType } from './place';
import type { RatingName } from './rating';

export const FEWEST_FOR_MEDIAN = 5;
const FEWEST_FOR_SETTLED_SCORE = 3;

export const isEarlyScore = (reviewCount: number): boolean =>
  reviewCount < FEWEST_FOR_SETTLED_SCORE;

/** The exact mean rounded half up, which multiplying before dividing keeps exact. */
export const averageOf = (stars: number, reviews: number): number | null =>
  reviews ? Math.round((stars * 10) / reviews) / 10 : null;

export type StarSums = Record<RatingName | 'reviews', number>;

export const averagesOf = ({ overall, owner, building, location, fees, reviews }: StarSums) => ({
  avgOverall: averageOf(overall, reviews),
  avgOwner: averageOf(owner, reviews),
  avgBuilding: averageOf(building, reviews),
  avgLocation: averageOf(location, reviews),
  avgFees: averageOf(fees, reviews),
});

/** How many gave each answer, by names such as `damp.yes`. */
export type Tally = Record<string, number>;

export function tallyOf(reviews: { facts: Facts }[]): Tally {
  const tally: Tally = Object.create(null) as Tally;
  for (const { facts } of reviews) {
    for (const [fact, answer] of Object.entries(facts)) {
      if (typeof answer !== 'string') continue;
      const name = `${fact}.${answer}`;
      tally[name] = (tally[name] ?? 0) + 1;
    }
  }
  return tally;
}

export interface FactCount {
  fact: FactName;
  answer: string;
  /** How many gave that answer, of the `total` who answered. */
  count: number;
  total: number;
}

/** A review keeps its answers when its place changes type, but only that type's facts are counted. */
export const factCountsOf = (tally: Tally, type: PlaceType): FactCount[] =>
  factsFor(type)
    .map((fact) => {
      const { answers = [], headline } = factOf(fact);
      const counts = answers.map((answer) => tally[`${fact}.${answer}`] ?? 0);
      const shown = headline ? answers.indexOf(headline) : counts.indexOf(Math.max(...counts));
      const total = counts.reduce((sum, count) => sum + count, 0);
      return { fact, answer: answers[shown] ?? '', count: counts[shown] ?? 0, total };
    })
    .filter(({ total }) => total > 0);
