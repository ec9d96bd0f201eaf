import { factOf, factsFor, sizeFactOf, type FactName, type Size } from './facts';
import type { PlaceType } from './place';
import type { RatingName } from './rating';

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
export type Tally = Map<string, number>;

export function tallyOf<Item>(items: Item[], namesOf: (item: Item) => string[]): Tally {
  const tally: Tally = new Map();
  for (const item of items)
    for (const name of namesOf(item)) tally.set(name, (tally.get(name) ?? 0) + 1);
  return tally;
}

/**
 * A tally as it is stored: `damp.yes=2;noise.no=1;`. A name may repeat, so joining texts adds them
 * up. Postgres does that for a whole district many times faster than it hands over JSON.
 */
export type TallyText = string;

export const writeTally = (tally: Tally): TallyText =>
  [...tally]
    .map(([name, count]) => `${name}=${count};`)
    .sort()
    .join('');

export function readTally(text: TallyText): Tally {
  const tally: Tally = new Map();
  for (let start = 0, end; (end = text.indexOf(';', start)) > 0; start = end + 1) {
    const equals = text.indexOf('=', start);
    const name = text.slice(start, equals);
    tally.set(name, (tally.get(name) ?? 0) + Number(text.slice(equals + 1, end)));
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

function countOf(tally: Tally, fact: FactName): FactCount {
  const { answers = [], headline } = factOf(fact);
  const counts = answers.map((answer) => tally.get(`${fact}.${answer}`) ?? 0);
  const shown = headline ? answers.indexOf(headline) : counts.indexOf(Math.max(...counts));
  const total = counts.reduce((sum, count) => sum + count, 0);
  return { fact, answer: answers[shown] ?? '', count: counts[shown] ?? 0, total };
}

/** A review keeps its answers when its place changes type, but only that type's facts are counted. */
export const factCountsOf = (tally: Tally, type: PlaceType): FactCount[] =>
  factsFor(type)
    .map((fact) => countOf(tally, fact))
    .filter(({ total }) => total > 0);

/** A place's rooms or floor area: the answer that most of its tenants gave. */
export function sizeOf(tally: Tally, type: PlaceType): Size | null {
  const { answer, total } = countOf(tally, sizeFactOf(type));
  return total > 0 ? (answer as Size) : null;
}
