import type { Currency } from '../amount';
import { FACT_NAMES, factOf, type FactName } from '../facts';
import { groupBy } from '../group-by';
import { PLACE_TYPES, type PlaceType } from '../place';
import {
  averageOf,
  factCountsOf,
  readTally,
  type FactCount,
  type StarSums,
  type Tally,
  type TallyText,
} from '../tally';

export const BUILDING_PROBLEMS = FACT_NAMES.filter(
  (name) => factOf(name).about === 'building' && factOf(name).problem,
);

interface Dues {
  amount: number;
  currency: Currency;
  year: number;
}

interface PooledPlace extends StarSums {
  answers: TallyText;
  type: PlaceType;
  /** Its building, when an estate is pooled. */
  blockId: string | null;
  /** The latest that its tenants reported. */
  dues: Dues | null;
}

/** The answers that hold for the neighbours too, of those that each place's own page counts. */
function sharedAnswers(places: PooledPlace[]) {
  const shared: Tally = new Map();
  for (const [type, alike] of groupBy(places, (place) => place.type)) {
    for (const [name, count] of readTally(alike.map(({ answers }) => answers).join(''))) {
      const { about, types } = factOf(name.slice(0, name.indexOf('.')) as FactName);
      if (about === 'building' && types.includes(type))
        shared.set(name, (shared.get(name) ?? 0) + count);
    }
  }
  return shared;
}

/** The middle one of the latest year's: with inflation, older dues say little of today's. */
function typicalDues(all: Dues[]): Dues | null {
  const [latest = []] = [...groupBy(all, ({ currency, year }) => currency + year).values()].sort(
    (a, b) =>
      b[0].year - a[0].year || b.length - a.length || a[0].currency.localeCompare(b[0].currency),
  );
  return latest.sort((a, b) => a.amount - b.amount)[latest.length >> 1] ?? null;
}

/** What the places of a building or an estate have in common. Each has an owner of its own. */
export function poolPlaces(places: PooledPlace[]) {
  const total = (name: keyof StarSums) => places.reduce((sum, place) => sum + place[name], 0);
  const answers = sharedAnswers(places);
  const types = PLACE_TYPES.filter((type) => places.some((place) => place.type === type));
  const counts = types.flatMap((type) => factCountsOf(answers, type));
  return {
    types,
    blockCount: new Set(places.flatMap(({ blockId }) => blockId ?? [])).size,
    placeCount: places.length,
    reviewedPlaceCount: places.filter(({ reviews }) => reviews > 0).length,
    reviewCount: total('reviews'),
    avgBuilding: averageOf(total('building'), total('reviews')),
    avgLocation: averageOf(total('location'), total('reviews')),
    dues: typicalDues(places.flatMap(({ dues }) => dues ?? [])),
    facts: [...new Map(counts.map((counted) => [counted.fact, counted])).values()],
  };
}

export type Pooled = ReturnType<typeof poolPlaces>;

/** The problems that anyone reported, commonest first. */
export const commonestProblems = (facts: FactCount[]): FactCount[] =>
  facts
    .filter(({ fact, count }) => factOf(fact).problem && count > 0)
    .sort((a, b) => b.count - a.count);
