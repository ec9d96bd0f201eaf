import type { Currency } from '../amount';
import { FACT_NAMES, factOf, type FactName } from '../facts';
import { groupBy } from '../group-by';
import { PLACE_TYPES, type PlaceType } from '../place';
import { averageOf, factCountsOf, type FactCount, type Tally } from '../tally';
import { addTotals, type Totals } from '../totals';

export const BUILDING_PROBLEMS = FACT_NAMES.filter(
  (name) => factOf(name).about === 'building' && factOf(name).problem,
);

interface Dues {
  amount: number;
  currency: Currency;
  year: number;
}

interface PooledPlace extends Totals {
  type: PlaceType;
  /** Its building, when an estate is pooled. */
  blockId: string | null;
  /** The latest that its tenants reported. */
  dues: Dues | null;
}

/** The answers that hold for the neighbours too, of those that the place's own page counts. */
const sharedAnswers = ({ answers, type }: PooledPlace): Tally =>
  Object.fromEntries(
    Object.entries(answers).filter(([name]) => {
      const { about, types } = factOf(name.split('.')[0] as FactName);
      return about === 'building' && types.includes(type);
    }),
  );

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
  const totals = addTotals(places.map((place) => ({ ...place, answers: sharedAnswers(place) })));
  const types = PLACE_TYPES.filter((type) => places.some((place) => place.type === type));
  const counts = types.flatMap((type) => factCountsOf(totals.answers, type));
  return {
    types,
    blockCount: new Set(places.flatMap(({ blockId }) => blockId ?? [])).size,
    placeCount: places.length,
    reviewedPlaceCount: places.filter(({ reviews }) => reviews > 0).length,
    reviewCount: totals.reviews,
    avgBuilding: averageOf(totals.building, totals.reviews),
    avgLocation: averageOf(totals.location, totals.reviews),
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
